import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Clock } from '@/domain/clock';
import { SECOND_MS } from '@/domain/durations';
import { usePorts } from '@/lib/ports';
import { patchHomeSummary } from '@/state/homeSummary';
import { api, queryClient } from '@/state/server';

// A whole time zone reaches midnight at once.
const SPREAD_MS = 10 * SECOND_MS;

/** The server gives a span, not a time, since the device's clock may be wrong. */
async function findNextMidnightMs(clock: Clock): Promise<number> {
  const { ms } = await api.progress.untilMidnight.query();
  return clock.now().getTime() + ms;
}

function startNewDay(): void {
  // This much is known offline too.
  patchHomeSummary({ todaySeconds: 0 });
  void queryClient.invalidateQueries();
}

/** Has the open screens read again at the learner's midnight, of which no event tells. */
export function useNewDay(): void {
  const { clock } = usePorts();
  const { data: midnightMs } = useQuery({
    queryKey: ['next midnight'],
    queryFn: () => findNextMidnightMs(clock),
  });

  useEffect(() => {
    if (midnightMs === undefined) return;
    const restOfDayMs = Math.max(0, midnightMs - clock.now().getTime());
    return clock.after(restOfDayMs + Math.random() * SPREAD_MS, startNewDay);
  }, [clock, midnightMs]);
}

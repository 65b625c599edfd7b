import { useMutation, useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';

import { SECOND_MS } from '@/domain/durations';
import { usePorts } from '@/lib/ports';
import type { BadgeCode } from '@/schemas/progress';
import { queryClient, trpc } from '@/state/server';

const SHOWN_FOR_MS = 4 * SECOND_MS;

/** Each new badge in turn, for a few seconds. One earned while the app was closed waits for it. */
export function useBadgeToCelebrate(): { code: BadgeCode | undefined; dismiss: () => void } {
  const { clock } = usePorts();
  const [shown, setShown] = useState<BadgeCode[]>([]);
  const { data: waiting } = useQuery(trpc.progress.newBadges.queryOptions());
  const { mutate: markCelebrated } = useMutation(
    trpc.progress.markCelebrated.mutationOptions({
      onSuccess: () => queryClient.invalidateQueries(trpc.progress.newBadges.queryFilter()),
    })
  );
  const code = waiting?.find((candidate) => !shown.includes(candidate));

  const dismiss = useCallback(() => {
    if (!code) return;
    setShown((before) => [...before, code]);
    markCelebrated({ code });
  }, [code, markCelebrated]);

  useEffect(() => {
    if (code) return clock.after(SHOWN_FOR_MS, dismiss);
  }, [clock, code, dismiss]);

  return { code, dismiss };
}

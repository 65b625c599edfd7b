import { useEffect, useState } from 'react';

import { SECOND_MS } from '@/domain/durations';
import { usePorts } from '@/lib/ports';

/** Redraws its caller every second, so keep that small. */
export function useNow(): Date {
  const { clock } = usePorts();
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => clock.every(SECOND_MS, () => setNow(clock.now())), [clock]);
  return now;
}

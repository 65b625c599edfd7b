import * as z from 'zod';

import { storedValue, useStoredValue } from '@/state/accountStorage';

import { useQueueResult } from './results';

const MAX_REMEMBERED = 500;

// A correction shows on many screens, each from a cache of its own that may be older than this.
const dismissedHere = storedValue('review.dismissed', z.array(z.string()), []);

export function useDismissal(correctionId: string) {
  const queueResult = useQueueResult();
  const isDismissed = useStoredValue({ get: () => dismissedHere.get().includes(correctionId) });

  function dismiss(): void {
    queueResult({ kind: 'dismissal', correctionId });
    // The queue has already said so if the device cannot save.
    dismissedHere
      .set([correctionId, ...dismissedHere.get()].slice(0, MAX_REMEMBERED))
      .catch(() => {});
  }

  return { isDismissed, dismiss };
}

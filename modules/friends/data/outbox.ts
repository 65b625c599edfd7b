import { storedValue, useStoredValue } from '@/state/accountStorage';

import { createOutbox, queueSchema } from '../logic/outbox';

export const outbox = createOutbox(storedValue('friends.outbox', queueSchema, []));

export function useUnsentCount(): number {
  return useStoredValue(outbox).length;
}

import * as z from 'zod';

import type { Cancel } from '@/domain/clock';
import { refusalBodySchema } from '@/lib/api/failure';
import { createListeners } from '@/lib/listeners';
import type { OutgoingMessage } from '@/schemas/friends';
import type { RefusalBody } from '@/schemas/refusal';
import type { StoredValue } from '@/state/accountStorage';

// With room for refusals, this stays under the 2 MB that Android can read back in one value.
const MAX_MESSAGES = 1000;
const MAX_JSON_UNITS = 400_000;

export const queueSchema = z.array(
  z.object({
    toId: z.string(),
    clientId: z.string(),
    text: z.string(),
    refusal: refusalBodySchema.optional(),
  })
);
export type QueuedMessage = z.infer<typeof queueSchema>[number];

/** The messages that the server has yet to confirm, oldest first. */
export interface Outbox {
  get: () => QueuedMessage[];
  isFull: () => boolean;
  /** Takes effect at once. The promise tells whether the device has also kept it. */
  add: (message: OutgoingMessage) => Promise<void>;
  remove: (clientId: string) => void;
  markRefused: (clientId: string, refusal: RefusalBody) => void;
  onChange: (listener: () => void) => Cancel;
}

export function createOutbox({ get, set }: StoredValue<QueuedMessage[]>): Outbox {
  const changes = createListeners<void>();
  const without = (clientId: string) => get().filter((queued) => queued.clientId !== clientId);

  function save(queue: QueuedMessage[]): Promise<void> {
    const saving = set(queue);
    changes.emit();
    return saving;
  }

  // If this is not kept, the message is sent again after a restart and gets the same answer.
  function settle(queue: QueuedMessage[]): void {
    save(queue).catch(() => {});
  }

  return {
    get,
    isFull: () => get().length >= MAX_MESSAGES || JSON.stringify(get()).length >= MAX_JSON_UNITS,
    add: ({ toId, clientId, text }) => save([...without(clientId), { toId, clientId, text }]),
    remove(clientId) {
      if (get().some((queued) => queued.clientId === clientId)) settle(without(clientId));
    },
    markRefused(clientId, { reason, values, message }) {
      const refusal = { reason, values, message };
      settle(
        get().map((queued) => (queued.clientId === clientId ? { ...queued, refusal } : queued))
      );
    },
    onChange: changes.add,
  };
}

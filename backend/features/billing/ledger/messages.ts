import { addMilliseconds } from 'date-fns/addMilliseconds';

import type { Sweep } from '@/backend/jobs';
import type { Platform } from '@/backend/platform';
import { MINUTE_MS, SECOND_MS } from '@/domain/durations';

import { announceBalance, noCredit, recordUsage, withLedger, type CreditUse } from './balance';
import { addToUsed, findGrantsExpiringAfter } from './grantStore';
import * as store from './reservationStore';
import { grantForMessage } from './rules';

/** A reservation that is still open after this long is taken to be left by a crash. */
export const RESERVATION_MS = 2 * MINUTE_MS;
const REFUNDS_PER_SWEEP = 500;

interface Reservation {
  id: string;
  use: CreditUse;
  clientId: string;
}

function sendOf(use: CreditUse, clientId: string) {
  return { userId: use.learnerId, sessionId: use.sessionId, clientId };
}

async function takeMessage({ db, clock }: Platform, learnerId: string) {
  const now = clock.now();
  const grant = grantForMessage(await findGrantsExpiringAfter(db, learnerId, now), now);
  if (!grant) throw noCredit();

  await addToUsed(db, grant.id, { messages: 1 });
  return { grantId: grant.id };
}

/**
 * Call before the model, so that two devices cannot both spend the last message. The retry of a
 * send whose server died gets the message that was reserved for it then.
 */
export function reserveMessage(
  platform: Platform,
  use: CreditUse,
  clientId: string
): Promise<Reservation> {
  const send = sendOf(use, clientId);

  return withLedger(platform, use.learnerId, async (tx) => {
    const refundAt = addMilliseconds(tx.clock.now(), RESERVATION_MS);
    const abandoned = await store.takeOver(tx.db, send, refundAt);
    if (abandoned) return { id: abandoned.id, use, clientId };

    const { grantId } = await takeMessage(tx, use.learnerId);
    const { id } = await store.insertReservation(tx.db, { ...send, grantId, refundAt });
    return { id, use, clientId };
  });
}

/**
 * Call in the transaction that stores the answer, so that there is one charge for each stored
 * answer. A reservation that was refunded meanwhile is charged afresh, or refused for no credit.
 */
export function settleMessage(platform: Platform, { use, clientId }: Reservation): Promise<void> {
  return withLedger(platform, use.learnerId, async (tx) => {
    const reserved = await store.deleteForSend(tx.db, sendOf(use, clientId));
    const { grantId } = reserved ?? (await takeMessage(tx, use.learnerId));

    await recordUsage(tx, use, { grantId, messages: 1 });
    await announceBalance(tx, use.learnerId);
  });
}

function refund(platform: Platform, learnerId: string, reservationId: string): Promise<void> {
  return withLedger(platform, learnerId, async (tx) => {
    const reserved = await store.deleteById(tx.db, reservationId);
    if (!reserved) return;

    await addToUsed(tx.db, reserved.grantId, { messages: -1 });
    await announceBalance(tx, learnerId);
  });
}

/** Does nothing to a reservation that is settled or refunded already. */
export function refundMessage(platform: Platform, { id, use }: Reservation): Promise<void> {
  return refund(platform, use.learnerId, id);
}

export const refundAbandonedMessages: Sweep = {
  name: 'refund abandoned messages',
  everyMs: 5 * SECOND_MS,
  async run(platform) {
    const overdue = await store.findOverdue(platform.db, platform.clock.now(), REFUNDS_PER_SWEEP);
    // One by one, since each needs its learner's lock.
    for (const { userId, id } of overdue) await refund(platform, userId, id);
  },
};

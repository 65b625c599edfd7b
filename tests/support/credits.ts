import { randomUUID } from 'node:crypto';

import { reserveMessage, settleMessage, spendSeconds } from '@/backend/features/billing';
import { inTransaction, type Platform } from '@/backend/platform';
import type { ProductId } from '@/domain/plans';
import type { Balance } from '@/schemas/billing';

import type { TestLearner, TestServer } from './server';

export async function receiptFor(learner: TestLearner, productId: ProductId): Promise<string> {
  const { body } = await learner.post('/dev/receipt', { productId });
  return (body as { receipt: string }).receipt;
}

/** Gives the billing summary after the purchase. */
export async function buy(learner: TestLearner, productId: ProductId = 'instant') {
  return learner.api.billing.redeem.mutate({ receipt: await receiptFor(learner, productId) });
}

/** Something to spend credit on, with no tutor session behind it. */
export function someUse(learner: { id: string }, kind: 'chat' | 'voice' = 'chat') {
  return { learnerId: learner.id, sessionId: randomUUID(), kind, lang: 'es' as const };
}

export function spendMessages(platform: Platform, use: ReturnType<typeof someUse>, count: number) {
  return inTransaction(platform, async (tx) => {
    for (let sent = 0; sent < count; sent += 1) {
      await settleMessage(tx, await reserveMessage(tx, use, randomUUID()));
    }
  });
}

/** Buys a pack and uses it down to `left`. What `left` does not name stays full. */
export async function leaveCredit(
  server: TestServer,
  learner: TestLearner,
  left: Partial<Balance>
) {
  const full = await buy(learner);
  const { voiceSeconds, messages } = { ...full, ...left };

  await spendSeconds(server.platform, someUse(learner, 'voice'), full.voiceSeconds - voiceSeconds);
  await spendMessages(server.platform, someUse(learner), full.messages - messages);
}

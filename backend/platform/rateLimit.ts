import { addMilliseconds } from 'date-fns/addMilliseconds';
import { eq, lte, sql } from 'drizzle-orm';

import { MINUTE_MS } from '@/domain/durations';

import { onlyRow } from '../db/rows';
import type { Sweep } from '../jobs/scheduler';
import type { Platform } from './platform';
import { tooFrequent } from './refusal';
import { fingerprint } from './secrets';
import { rateWindows } from './tables';

export interface RateLimit {
  name: string;
  max: number;
  perMs: number;
}

function keyOf(limit: RateLimit, subject: string): string {
  return `${limit.name}:${fingerprint(subject)}`;
}

/** Counts one use by `subject`, across all servers, and refuses once the window is full. */
export async function spendAllowance(
  { db, clock }: Platform,
  limit: RateLimit,
  subject: string
): Promise<void> {
  const now = clock.now();
  const key = keyOf(limit, subject);
  const hasEnded = lte(rateWindows.endsAt, now);

  const { uses, endsAt } = await db
    .insert(rateWindows)
    .values({ key, uses: 1, endsAt: addMilliseconds(now, limit.perMs) })
    .onConflictDoUpdate({
      target: rateWindows.key,
      set: {
        uses: sql`case when ${hasEnded} then 1 else ${rateWindows.uses} + 1 end`,
        endsAt: sql`case when ${hasEnded} then excluded.ends_at else ${rateWindows.endsAt} end`,
      },
    })
    .returning()
    .then(onlyRow);

  if (uses > limit.max) throw tooFrequent(endsAt.getTime() - now.getTime());
}

/** Takes back a use that came to nothing. */
export async function refundAllowance(
  { db }: Platform,
  limit: RateLimit,
  subject: string
): Promise<void> {
  // Refused tries are counted too, so the count may stand above the limit.
  const granted = sql`least(${rateWindows.uses}, ${limit.max})`;
  await db
    .update(rateWindows)
    .set({ uses: sql`greatest(${granted} - 1, 0)` })
    .where(eq(rateWindows.key, keyOf(limit, subject)));
}

export const forgetEndedWindows: Sweep = {
  name: 'forget ended rate windows',
  everyMs: 10 * MINUTE_MS,
  async run({ db, clock }) {
    await db.delete(rateWindows).where(lte(rateWindows.endsAt, clock.now()));
  },
};

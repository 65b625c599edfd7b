import { addMilliseconds } from 'date-fns/addMilliseconds';
import { lte, sql } from 'drizzle-orm';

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

/** Counts one use by `subject`, across all servers, and refuses once the window is full. */
export async function spendAllowance(
  { db, clock }: Platform,
  limit: RateLimit,
  subject: string
): Promise<void> {
  const now = clock.now();
  const key = `${limit.name}:${fingerprint(subject)}`;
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

export const forgetEndedWindows: Sweep = {
  name: 'forget ended rate windows',
  everyMs: 10 * MINUTE_MS,
  async run({ db, clock }) {
    await db.delete(rateWindows).where(lte(rateWindows.endsAt, clock.now()));
  },
};

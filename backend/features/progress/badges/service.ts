import type { Platform } from '@/backend/platform';
import { notify } from '@/backend/realtime';
import { TALLY_NAMES, type BadgeCode, type TallyName } from '@/schemas/progress';

import { changeProgress } from '../lock';
import { badgesReached, type Tally } from './rules';
import * as store from './store';

type Counts = Partial<Record<TallyName, number>>;

async function awardBadges(tx: Platform, learnerId: string, tallies: Tally[]): Promise<void> {
  const reached = badgesReached(tallies);
  if (reached.length === 0) return;

  const earned = await store.insertBadges(tx.db, learnerId, reached, tx.clock.now());
  for (const code of earned) notify(tx, learnerId, { type: 'badge.earned', code });
}

export async function countTowardBadges(
  tx: Platform,
  learnerId: string,
  counts: Counts
): Promise<void> {
  const all = TALLY_NAMES.map((name) => ({ name, total: counts[name] ?? 0 }));
  const changes = all.filter(({ total }) => total !== 0);
  if (changes.length === 0) return;

  await awardBadges(tx, learnerId, await store.increaseTallies(tx.db, learnerId, changes));
}

export async function countBestStreak(
  tx: Platform,
  learnerId: string,
  days: number
): Promise<void> {
  const best = await store.raiseTallyTo(tx.db, learnerId, { name: 'bestStreak', total: days });
  await awardBadges(tx, learnerId, best);
}

/** How other features report what a learner has done. Time and streaks come from practice. */
export function addToTallies(
  platform: Platform,
  learnerId: string,
  counts: Omit<Counts, 'seconds' | 'bestStreak'>
): Promise<void> {
  return changeProgress(platform, learnerId, (tx) => countTowardBadges(tx, learnerId, counts));
}

/** Earned, and not yet shown on any of the learner's devices. */
export async function badgesToCelebrate({ db }: Platform, learnerId: string): Promise<BadgeCode[]> {
  const earned = await store.findBadges(db, learnerId);
  return earned.filter((badge) => !badge.isCelebrated).map((badge) => badge.code);
}

import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';

import type { Platform } from '@/backend/platform';
import { notify } from '@/backend/realtime';
import type { Profile } from '@/schemas/accounts';
import type { Practice, TodaySummary } from '@/schemas/progress';

import { countBestStreak, countTowardBadges } from '../badges/service';
import { changeProgress } from '../lock';
import { dateAt, daysAfter, splitAtMidnight, startOf, type LocalDate } from './calendar';
import { countsTowardStreak, numberStreaks, secondsOf, streakOn } from './rules';
import * as store from './store';

const NO_PRACTICE: Practice = { aiSeconds: 0, peerSeconds: 0, aiMessages: 0 };

interface PracticeDone {
  learnerId: string;
  partner: 'tutor' | 'people';
  /** Whole seconds, which led up to `endedAt`. */
  seconds: number;
  /** What the learner sent to the tutor, at `endedAt`. */
  messages?: number;
  endedAt?: Date;
}

export async function todayOf({ db, clock }: Platform, { id, timezone }: Profile) {
  const now = clock.now();
  const date = dateAt(now, timezone);
  const { today, lastCounted } = await store.findTodayAndLastCounted(db, id, date);
  return { practice: today ?? NO_PRACTICE, streak: streakOn({ date, timezone }, lastCounted, now) };
}

export async function summariseToday(platform: Platform, learner: Profile): Promise<TodaySummary> {
  const { practice, streak } = await todayOf(platform, learner);
  return { streak, todaySeconds: secondsOf(practice) };
}

export function msUntilMidnight({ clock }: Platform, { timezone }: Profile): number {
  const now = clock.now();
  const tomorrow = daysAfter(dateAt(now, timezone), 1);
  return differenceInMilliseconds(startOf(tomorrow, timezone), now);
}

function asDays({ id, timezone }: Profile, done: PracticeDone, endedAt: Date) {
  const parts = splitAtMidnight(done.seconds, endedAt, timezone);

  return parts.map((part) => ({
    userId: id,
    date: part.date,
    timezone,
    aiSeconds: done.partner === 'tutor' ? part.seconds : 0,
    peerSeconds: done.partner === 'people' ? part.seconds : 0,
    aiMessages: part === parts.at(-1) ? done.messages : 0,
    nextDayEndsAt: startOf(daysAfter(part.date, 2), timezone),
  }));
}

// Later days may count already: after a journey west, or when time before midnight comes in late.
async function countDay(tx: Platform, learnerId: string, date: LocalDate): Promise<void> {
  const before = await store.findCountedDayBefore(tx.db, learnerId, date);
  const since = await store.findDays(tx.db, learnerId, date);
  const numbered = numberStreaks(before, since.filter(countsTowardStreak), tx.clock.now());

  await store.saveStreaks(tx.db, numbered);
  await countBestStreak(tx, learnerId, Math.max(...numbered.map((day) => day.streak)));
}

export function recordPractice(platform: Platform, done: PracticeDone): Promise<void> {
  const endedAt = done.endedAt ?? platform.clock.now();

  return changeProgress(platform, done.learnerId, async (tx, learner) => {
    const days = await store.addToDays(tx.db, asDays(learner, done, endedAt));
    const newlyCounted = days.find((day) => day.streak === 0 && countsTowardStreak(day));
    if (newlyCounted) await countDay(tx, learner.id, newlyCounted.date);

    await countTowardBadges(tx, learner.id, { seconds: done.seconds });
    notify(tx, learner.id, { type: 'progress.changed', today: await summariseToday(tx, learner) });
  });
}

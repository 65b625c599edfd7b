import * as z from 'zod';

import type { Balance } from './billing';

export const STREAK_MIN_SECONDS = 60;
export const STREAK_MIN_MESSAGES = 5;

/** The running totals that badges are measured by. */
export const TALLY_NAMES = [
  'sessions',
  'corrections',
  'lessons',
  'partners',
  'rooms',
  'seconds',
  'bestStreak',
] as const;
export type TallyName = (typeof TALLY_NAMES)[number];

export const BADGE_CODES = [
  'first_session',
  'corrections_100',
  'streak_7',
  'streak_30',
  'hours_1',
  'hours_10',
  'first_lesson',
  'lessons_10',
  'first_partner',
  'partners_10',
  'first_room',
  'rooms_10',
] as const;
export type BadgeCode = (typeof BADGE_CODES)[number];

export const celebratedSchema = z.object({ code: z.enum(BADGE_CODES) });

export interface Badge {
  code: BadgeCode;
  tally: TallyName;
  goal: number;
  /** At most `goal`. */
  reached: number;
  earnedAt: string | null;
}

export interface Practice {
  aiSeconds: number;
  peerSeconds: number;
  /** The learner's own. */
  aiMessages: number;
}

export interface PracticeWeek {
  /** The local date of its Monday. */
  startsOn: string;
  aiSeconds: number;
  peerSeconds: number;
}

export interface TodaySummary {
  streak: number;
  todaySeconds: number;
}

export interface HomeSummary extends TodaySummary {
  balance: Balance;
}

export interface ProgressSummary {
  streak: number;
  bestStreak: number;
  /** To one decimal. */
  hours: number;
  /** Either is enough. Null once today counts toward the streak. */
  todayNeeds: { seconds: number; messages: number } | null;
  /** Oldest first, ending with this week. */
  weeks: PracticeWeek[];
  badges: Badge[];
}

export type ProgressServerEvent =
  { type: 'progress.changed'; today: TodaySummary } | { type: 'badge.earned'; code: BadgeCode };

import { and, desc, eq, gte, lt, sql, sum, type SQL } from 'drizzle-orm';

import type { Database } from '@/backend/db/database';
import { preparedOnce } from '@/backend/db/prepared';
import type { PracticeWeek } from '@/schemas/progress';

import { practiceDays, type PracticeDay } from '../tables';
import type { LocalDate } from './calendar';

const { userId, date, aiSeconds, peerSeconds, aiMessages, nextDayEndsAt } = practiceDays;
const isCounted = sql`${practiceDays.streak} > 0`;

export function addToDays(
  db: Database,
  days: (typeof practiceDays.$inferInsert)[]
): Promise<PracticeDay[]> {
  return db
    .insert(practiceDays)
    .values(days)
    .onConflictDoUpdate({
      target: [userId, date],
      set: {
        aiSeconds: sql`${aiSeconds} + excluded.ai_seconds`,
        peerSeconds: sql`${peerSeconds} + excluded.peer_seconds`,
        aiMessages: sql`${aiMessages} + excluded.ai_messages`,
        nextDayEndsAt: sql`greatest(${nextDayEndsAt}, excluded.next_day_ends_at)`,
      },
    })
    .returning();
}

export async function saveStreaks(db: Database, days: PracticeDay[]): Promise<void> {
  await db
    .insert(practiceDays)
    .values(days)
    .onConflictDoUpdate({ target: [userId, date], set: { streak: sql`excluded.streak` } });
}

const todayAndLastCounted = preparedOnce((db) => {
  const isOwn = eq(userId, sql.placeholder('learnerId'));
  const ownDays = (which: SQL) => db.select().from(practiceDays).where(and(isOwn, which));

  return ownDays(eq(date, sql.placeholder('today')))
    .unionAll(ownDays(isCounted).orderBy(desc(date)).limit(1))
    .orderBy(date)
    .prepare('today_and_last_counted');
});

export async function findTodayAndLastCounted(db: Database, learnerId: string, today: LocalDate) {
  const days = await todayAndLastCounted(db).execute({ learnerId, today });
  return {
    today: days.find((day) => day.date === today),
    lastCounted: days.findLast((day) => day.streak > 0),
  };
}

export async function findCountedDayBefore(
  db: Database,
  learnerId: string,
  before: LocalDate
): Promise<PracticeDay | undefined> {
  const [day] = await db
    .select()
    .from(practiceDays)
    .where(and(eq(userId, learnerId), isCounted, lt(date, before)))
    .orderBy(desc(date))
    .limit(1);
  return day;
}

/** Oldest first: all of them, or those from a date on. */
export function findDays(
  db: Database,
  learnerId: string,
  from?: LocalDate
): Promise<PracticeDay[]> {
  return db
    .select()
    .from(practiceDays)
    .where(and(eq(userId, learnerId), from ? gte(date, from) : undefined))
    .orderBy(date);
}

/** Leaves out the weeks with no practice. */
export function sumByWeek(
  db: Database,
  learnerId: string,
  from: LocalDate
): Promise<PracticeWeek[]> {
  const startsOn = sql<LocalDate>`date_trunc('week', ${date}::timestamp)::date`;
  return db
    .select({
      startsOn,
      aiSeconds: sum(aiSeconds).mapWith(Number),
      peerSeconds: sum(peerSeconds).mapWith(Number),
    })
    .from(practiceDays)
    .where(and(eq(userId, learnerId), gte(date, from)))
    .groupBy(startsOn);
}

export async function deleteDaysOf(db: Database, learnerId: string): Promise<void> {
  await db.delete(practiceDays).where(eq(userId, learnerId));
}

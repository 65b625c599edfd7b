import { and, desc, eq, inArray, isNull, lte, notExists, sql, type SQL } from 'drizzle-orm';

import type { Database } from '@/backend/db/database';
import { onlyRow } from '@/backend/db/rows';
import { reservations } from '@/backend/features/billing/tables';
import type { AiSession } from '@/schemas/tutor';

import { aiSessions } from '../tables';

export type Session = typeof aiSessions.$inferSelect;

/** Every lookup names the owner too, so that knowing an id gives nothing away. */
interface SessionKey {
  id: string;
  userId: string;
}

const isOpen = isNull(aiSessions.endedAt);

function hasKey({ id, userId }: SessionKey) {
  return and(eq(aiSessions.id, id), eq(aiSessions.userId, userId));
}

export function toAiSession(session: Session): AiSession {
  return {
    id: session.id,
    kind: session.kind,
    lang: session.lang,
    level: session.level,
    explainLang: session.explainLang,
    situation: session.situation,
    lessonModuleId: session.lessonModuleId,
    startedAt: session.startedAt.toISOString(),
    endedAt: session.endedAt?.toISOString() ?? null,
    voiceSeconds: session.voiceSeconds,
    messageCount: session.messageCount,
  };
}

export function insertSession(
  db: Database,
  session: typeof aiSessions.$inferInsert
): Promise<Session> {
  return db.insert(aiSessions).values(session).returning().then(onlyRow);
}

export async function findSession(db: Database, key: SessionKey): Promise<Session | undefined> {
  const [session] = await db.select().from(aiSessions).where(hasKey(key));
  return session;
}

export async function lockSession(db: Database, key: SessionKey): Promise<Session | undefined> {
  const [session] = await db.select().from(aiSessions).where(hasKey(key)).for('no key update');
  return session;
}

export async function findOpenSessionLike(
  db: Database,
  wanted: Pick<Session, 'userId' | 'kind' | 'lang' | 'level' | 'situation'>
): Promise<Session | undefined> {
  const isAlike = and(
    eq(aiSessions.kind, wanted.kind),
    eq(aiSessions.lang, wanted.lang),
    eq(aiSessions.level, wanted.level),
    sql`${aiSessions.situation} is not distinct from ${wanted.situation}`
  );
  const [session] = await db
    .select()
    .from(aiSessions)
    .where(and(eq(aiSessions.userId, wanted.userId), isOpen, isAlike))
    .orderBy(desc(aiSessions.lastActiveAt))
    .limit(1);
  return session;
}

export function findSessionsOf(db: Database, userId: string): Promise<Session[]> {
  return db
    .select()
    .from(aiSessions)
    .where(eq(aiSessions.userId, userId))
    .orderBy(aiSessions.startedAt);
}

export async function updateSession(
  db: Database,
  key: SessionKey,
  changes: Partial<Session>
): Promise<Session | undefined> {
  const [session] = await db.update(aiSessions).set(changes).where(hasKey(key)).returning();
  return session;
}

export async function increaseVoiceSeconds(
  db: Database,
  id: string,
  { seconds, now }: { seconds: number; now: Date }
): Promise<void> {
  await db
    .update(aiSessions)
    .set({ voiceSeconds: sql`${aiSessions.voiceSeconds} + ${seconds}`, lastActiveAt: now })
    .where(eq(aiSessions.id, id));
}

export async function removeSession(db: Database, key: SessionKey): Promise<boolean> {
  const removed = await db.delete(aiSessions).where(hasKey(key)).returning({ id: aiSessions.id });
  return removed.length > 0;
}

export async function removeSessionsOf(db: Database, userId: string): Promise<void> {
  await db.delete(aiSessions).where(eq(aiSessions.userId, userId));
}

function idleSince(db: Database, cutoff: Date, condition: SQL) {
  const messagesOnTheirWay = db
    .select()
    .from(reservations)
    .where(
      and(eq(reservations.userId, aiSessions.userId), eq(reservations.sessionId, aiSessions.id))
    );
  const claimed = db
    .select({ id: aiSessions.id })
    .from(aiSessions)
    .where(and(condition, lte(aiSessions.lastActiveAt, cutoff), notExists(messagesOnTheirWay)))
    .for('update', { skipLocked: true });
  return inArray(aiSessions.id, claimed);
}

export async function removeUnusedSessions(db: Database, cutoff: Date): Promise<void> {
  await db.delete(aiSessions).where(idleSince(db, cutoff, eq(aiSessions.messageCount, 0)));
}

export async function endIdleSessions(db: Database, cutoff: Date): Promise<void> {
  await db
    .update(aiSessions)
    .set({ endedAt: aiSessions.lastActiveAt })
    .where(idleSince(db, cutoff, isOpen));
}

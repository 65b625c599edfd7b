import { and, desc, eq, inArray, lte, not, or, sql, type SQL } from 'drizzle-orm';

import type { Database } from '@/backend/db/database';
import type { PartnerFix } from '@/schemas/review';

import { personColumns } from '../../accounts';
import { profiles } from '../../accounts/tables';
import { blockedEitherWay } from '../../safety';
import { partnerFixes, type FixRow } from '../tables';

const FIXES_SHOWN_IN_CHAT = 200;
const OFFERS_SHOWN = 10;

const { id, chatId, seq, authorId, receiverId, state, createdAt, expiresAt } = partnerFixes;
const { lang, original, corrected, note } = partnerFixes;

type NewFix = typeof partnerFixes.$inferInsert;

function involves(learnerId: string) {
  return or(eq(authorId, learnerId), eq(receiverId, learnerId));
}

/** Gives false if the author has corrected that message before. */
export async function insertFix(db: Database, fix: NewFix): Promise<boolean> {
  const { rowCount } = await db.insert(partnerFixes).values(fix).onConflictDoNothing();
  return rowCount === 1;
}

export async function isStored(db: Database, fix: NewFix): Promise<boolean> {
  const isSamePlace = and(eq(chatId, fix.chatId), eq(seq, fix.seq), eq(authorId, fix.authorId));
  const isSameText = and(eq(corrected, fix.corrected), eq(note, fix.note));
  return (await db.$count(partnerFixes, and(isSamePlace, isSameText))) > 0;
}

function seenBy(db: Database, viewerId: string, where: SQL | undefined) {
  const stateForViewer = sql<PartnerFix['state']>`
    case when ${eq(authorId, viewerId)} then 'sent' else ${state}::text end`;

  return db
    .select({
      id,
      seq,
      lang,
      original,
      corrected,
      note,
      state: stateForViewer,
      author: personColumns,
    })
    .from(partnerFixes)
    .innerJoin(profiles, eq(profiles.id, authorId))
    .where(and(where, not(blockedEitherWay(viewerId, authorId))));
}

export function findFixesIn(db: Database, viewerId: string, chat: string): Promise<PartnerFix[]> {
  return seenBy(db, viewerId, and(eq(chatId, chat), involves(viewerId)))
    .orderBy(desc(seq), desc(authorId))
    .limit(FIXES_SHOWN_IN_CHAT);
}

export function findOfferedFixes(db: Database, learnerId: string): Promise<PartnerFix[]> {
  return seenBy(db, learnerId, and(eq(receiverId, learnerId), eq(state, 'offered')))
    .orderBy(desc(createdAt))
    .limit(OFFERS_SHOWN);
}

export async function lockFix(
  db: Database,
  learnerId: string,
  fixId: string
): Promise<FixRow | undefined> {
  const [fix] = await db
    .select()
    .from(partnerFixes)
    .where(and(eq(id, fixId), eq(receiverId, learnerId)))
    .for('no key update');
  return fix;
}

export async function markAdded(db: Database, fixId: string): Promise<void> {
  await db.update(partnerFixes).set({ state: 'added' }).where(eq(id, fixId));
}

export async function dismissFixes(db: Database, learnerId: string, ids: string[]): Promise<void> {
  await db
    .update(partnerFixes)
    .set({ state: 'dismissed' })
    .where(and(eq(receiverId, learnerId), inArray(id, ids)));
}

/** Newest first. */
export function lastFixesBetween(db: Database, oneId: string, otherId: string, limit: number) {
  const pair = [oneId, otherId];
  return db
    .select()
    .from(partnerFixes)
    .where(and(inArray(authorId, pair), inArray(receiverId, pair)))
    .orderBy(desc(createdAt))
    .limit(limit);
}

export function fixesGivenBy(db: Database, learnerId: string) {
  return db
    .select({ receiverId, corrected, note, createdAt })
    .from(partnerFixes)
    .where(eq(authorId, learnerId))
    .orderBy(createdAt);
}

export function fixesReceivedBy(db: Database, learnerId: string) {
  return db
    .select({ authorId, original, corrected, note, state, createdAt })
    .from(partnerFixes)
    .where(eq(receiverId, learnerId))
    .orderBy(createdAt);
}

export async function deleteFixesOf(db: Database, learnerId: string): Promise<void> {
  await db.delete(partnerFixes).where(involves(learnerId));
}

export async function deleteExpiredFixes(db: Database, now: Date): Promise<void> {
  await db.delete(partnerFixes).where(and(lte(expiresAt, now), sql`${state} <> 'added'`));
}

import { and, eq, inArray, or, sql } from 'drizzle-orm';

import type { Database } from '@/backend/db/database';

import { mistakes, reviewCards, type CardRow } from '../tables';

export type MistakeMade = { original: string; corrected: string } & (
  { correctionId: string } | { fixId: string }
);

/** A repeat joins its card and starts it over, however well it was known. */
export async function fileMistakes(
  db: Database,
  made: MistakeMade[],
  { userId, lang, dueAt, createdAt }: Pick<CardRow, 'userId' | 'lang' | 'dueAt' | 'createdAt'>
): Promise<void> {
  await db.execute(sql`
    with made as (
      select "correctionId", "fixId", mistake_key(original, corrected)
      from jsonb_to_recordset(${JSON.stringify(made)}::jsonb)
        as ("correctionId" uuid, "fixId" uuid, original text, corrected text)
    ), cards as (
      insert into review_cards (user_id, lang, mistake_key, due_at, slips, created_at)
      select ${userId}, ${lang}, mistake_key, ${dueAt}, count(*), ${createdAt}
      from made group by mistake_key order by mistake_key
      on conflict (user_id, lang, mistake_key) do update set
        due_at = least(review_cards.due_at, excluded.due_at),
        slips = review_cards.slips + excluded.slips,
        memory = null,
        is_mastered = false
      returning id, mistake_key
    )
    insert into mistakes (card_id, correction_id, fix_id)
    select id, "correctionId", "fixId" from made join cards using (mistake_key)
  `);
}

export function lockCards(db: Database, userId: string, ids: string[]): Promise<CardRow[]> {
  return db
    .select()
    .from(reviewCards)
    .where(and(eq(reviewCards.userId, userId), inArray(reviewCards.id, ids)))
    .orderBy(reviewCards.mistakeKey)
    .for('no key update');
}

export async function saveSchedules(db: Database, cards: CardRow[]): Promise<void> {
  await db
    .insert(reviewCards)
    .values(cards)
    .onConflictDoUpdate({
      target: reviewCards.id,
      set: {
        dueAt: sql`excluded.due_at`,
        round: sql`excluded.round`,
        memory: sql`excluded.memory`,
        isMastered: sql`excluded.is_mastered`,
        slips: sql`excluded.slips`,
      },
    });
}

/** All that share a card with one of these corrections or fixes. */
export function findRepeatsOf(db: Database, userId: string, ids: string[]) {
  const isNamed = or(inArray(mistakes.correctionId, ids), inArray(mistakes.fixId, ids));
  const cardIds = db
    .select({ id: reviewCards.id })
    .from(mistakes)
    .innerJoin(reviewCards, eq(reviewCards.id, mistakes.cardId))
    .where(and(eq(reviewCards.userId, userId), isNamed));
  return db.select().from(mistakes).where(inArray(mistakes.cardId, cardIds));
}

export async function deleteCards(db: Database, ids: string[]): Promise<void> {
  await db.delete(reviewCards).where(inArray(reviewCards.id, ids));
}

export async function deleteCardsOf(db: Database, userId: string): Promise<void> {
  await db.delete(reviewCards).where(eq(reviewCards.userId, userId));
}

import { and, desc, eq, inArray, ne, not, sql, type SQL } from 'drizzle-orm';

import type { Database } from '@/backend/db/database';
import { preparedOnce } from '@/backend/db/prepared';
import type { LangCode } from '@/domain/languages';
import { CARDS_HELD, type ReviewCard } from '@/schemas/review';

import type { PastMistake, Session } from '../../tutor';
import { aiMessages, corrections } from '../../tutor/tables';
import { mistakes, reviewCards } from '../tables';
import { inItsSentence, type CorrectedLine } from './sentence';

const STUBBORN_MISTAKES = 3;

type CardFace = Omit<ReviewCard, 'id' | 'lang' | 'dueAt' | 'round' | 'memory'>;

const latestMistake = sql<CardFace & { line: CorrectedLine }>`(
  select json_build_object(
    'correctionId', coalesce(correction.id, fix.id),
    'source', coalesce(line.input_mode::text, 'partner'),
    'original', coalesce(correction.original, fix.original),
    'corrected', coalesce(correction.corrected, fix.corrected),
    'reason', coalesce(correction.reason, fix.note),
    'reasonLang', line.reason_lang,
    'category', coalesce(correction.category, 'other'),
    'line', json_build_object(
      'text', coalesce(line.text, fix.original),
      'otherQuotes', array(
        select original from corrections
        where message_id = line.id and id <> correction.id and not dismissed
      )
    )
  )
  from mistakes
  left join corrections as correction on correction.id = mistakes.correction_id
  left join ai_messages as line on line.id = correction.message_id
  left join partner_fixes as fix on fix.id = mistakes.fix_id
  where mistakes.card_id = review_cards.id
  order by mistakes.seq desc
  limit 1
)`;

function toFace({ line, ...face }: CardFace & { line: CorrectedLine }): CardFace {
  return { ...face, ...inItsSentence(face, line) };
}

function soonestFirst(db: Database, where: SQL | undefined) {
  const { id, lang, dueAt, round, memory, isMastered, slips } = reviewCards;
  return db
    .select({ id, lang, dueAt, round, memory, isMastered, slips, face: latestMistake })
    .from(reviewCards)
    .where(where)
    .orderBy(dueAt, id);
}

export async function findNextCards(
  db: Database,
  userId: string,
  langs: LangCode[]
): Promise<ReviewCard[]> {
  const isWanted = and(eq(reviewCards.userId, userId), inArray(reviewCards.lang, langs));
  const rows = await soonestFirst(db, isWanted).limit(CARDS_HELD);

  return rows.map(({ id, lang, dueAt, round, memory, face }) => ({
    ...toFace(face),
    id,
    lang,
    round,
    memory,
    dueAt: dueAt.toISOString(),
  }));
}

export async function findAllCards(db: Database, userId: string) {
  const rows = await soonestFirst(db, eq(reviewCards.userId, userId));
  return rows.map(({ face, ...schedule }) => ({ ...toFace(face), ...schedule }));
}

// The words come from `corrections` alone, so what a partner wrote cannot reach the model.
const stubbornMistakes = preparedOnce((db) => {
  const { id, userId, lang, slips, createdAt, isMastered } = reviewCards;
  const earlier = db
    .select({ original: corrections.original, corrected: corrections.corrected })
    .from(mistakes)
    .innerJoin(corrections, eq(corrections.id, mistakes.correctionId))
    .innerJoin(aiMessages, eq(aiMessages.id, corrections.messageId))
    .where(and(eq(mistakes.cardId, id), ne(aiMessages.sessionId, sql.placeholder('id'))))
    .orderBy(desc(mistakes.seq))
    .limit(1)
    .as('earlier');
  const isInCourse = and(eq(userId, sql.placeholder('userId')), eq(lang, sql.placeholder('lang')));

  return db
    .select({ original: earlier.original, corrected: earlier.corrected })
    .from(reviewCards)
    .crossJoinLateral(earlier)
    .where(and(isInCourse, not(isMastered)))
    .orderBy(desc(slips), desc(createdAt))
    .limit(STUBBORN_MISTAKES)
    .prepare('stubborn_mistakes');
});

/** From other sessions only: Wren sees this one's, and a steady list keeps the prompt cached. */
export function findStubbornMistakes(db: Database, session: Session): Promise<PastMistake[]> {
  return stubbornMistakes(db).execute(session);
}

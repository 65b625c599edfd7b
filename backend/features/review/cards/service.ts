import { inTransaction, type Platform } from '@/backend/platform';
import type { LangCode } from '@/domain/languages';
import { languagesOf } from '@/domain/partnerLevel';
import type { Profile } from '@/schemas/accounts';
import type { DueCards, ReviewAnswer, ReviewResult } from '@/schemas/review';

import { dismissCorrections } from '../../tutor';
import { dismissFixes, findOfferedFixes } from '../fixes/store';
import { findNextCards } from './lists';
import { answered, dueAfter } from './rules';
import * as store from './store';

export async function addMistakes(
  { db, clock }: Platform,
  learner: Profile,
  lang: LangCode,
  made: store.MistakeMade[]
): Promise<void> {
  if (made.length === 0) return;

  const createdAt = clock.now();
  const dueAt = dueAfter(1, createdAt, learner.timezone);
  await store.fileMistakes(db, made, { userId: learner.id, lang, dueAt, createdAt });
}

/** Cards in a language that the learner has given up rest until it is taken up again. */
export async function listDue({ db, clock }: Platform, learner: Profile): Promise<DueCards> {
  const now = clock.now().toISOString();
  const [cards, offeredFixes] = await Promise.all([
    findNextCards(db, learner.id, languagesOf(learner)),
    findOfferedFixes(db, learner.id),
  ]);

  return {
    items: cards.filter((card) => card.dueAt <= now),
    upcoming: cards.filter((card) => card.dueAt > now),
    offeredFixes,
  };
}

/** A result for a card that is gone, or already answered, is passed over: a queue never sticks. */
export function recordResults(
  platform: Platform,
  learner: Profile,
  results: ReviewResult[]
): Promise<void> {
  const answers = results.filter((result) => result.kind === 'answer');
  const dismissedIds = results
    .filter((result) => result.kind === 'dismissal')
    .map((result) => result.correctionId);

  return inTransaction(platform, async (tx) => {
    if (answers.length > 0) await applyAnswers(tx, learner, answers);
    if (dismissedIds.length > 0) await dismiss(tx, learner.id, dismissedIds);
  });
}

async function applyAnswers({ db, clock }: Platform, learner: Profile, answers: ReviewAnswer[]) {
  const ids = answers.map((answer) => answer.cardId);
  const changed = (await store.lockCards(db, learner.id, ids)).flatMap((card) => {
    const answer = answers.find(({ cardId, round }) => cardId === card.id && round === card.round);
    return answer ? answered(card, answer, clock.now(), learner.timezone) : [];
  });
  if (changed.length > 0) await store.saveSchedules(db, changed);
}

/** A card goes whole: if the learner was right once, they were right each time. */
async function dismiss(tx: Platform, learnerId: string, ids: string[]): Promise<void> {
  const repeats = await store.findRepeatsOf(tx.db, learnerId, ids);
  const cardIds = repeats.map(({ cardId }) => cardId);
  const fixIds = repeats.flatMap(({ fixId }) => fixId ?? []);
  const correctionIds = repeats.flatMap(({ correctionId }) => correctionId ?? []);

  await store.deleteCards(tx.db, cardIds);
  await dismissFixes(tx.db, learnerId, [...ids, ...fixIds]);
  await dismissCorrections(tx, learnerId, correctionIds);
}

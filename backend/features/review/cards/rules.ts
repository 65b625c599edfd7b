import { max } from 'date-fns/max';
import { min } from 'date-fns/min';

import { scheduleAnswer } from '@/domain/reviewSchedule';
import type { ReviewAnswer } from '@/schemas/review';

import { dateAt, daysAfter, startOf } from '../../progress';
import type { PastMistake } from '../../tutor';
import type { CardRow } from '../tables';

const CONTEXT_CHARACTERS = 20;
const EXCERPT_CHARACTERS = 70;

/** Cards fall due at the learner's midnight, so last night's mistakes are there in the morning. */
export function dueAfter(days: number, from: Date, timezone: string): Date {
  return startOf(daysAfter(dateAt(from, timezone), days), timezone);
}

export function answered(
  card: CardRow,
  answer: ReviewAnswer,
  now: Date,
  timezone: string
): CardRow {
  // The device's clock is believed only between the card's falling due and now.
  const answeredAt = min([max([answer.answeredAt, card.dueAt]), now]);
  const { days, ...learned } = scheduleAnswer(card.memory, answer.isRight, answeredAt);

  return {
    ...card,
    ...learned,
    dueAt: dueAfter(days, answeredAt, timezone),
    round: card.round + 1,
    slips: answer.isRight ? card.slips : card.slips + 1,
  };
}

function firstWords(text: string): string {
  const kept = [...text].slice(0, EXCERPT_CHARACTERS).join('');
  return kept === text ? text : kept.replace(/\s\S*$/, '');
}

/** Only the words around the mistake, since a longer prompt delays Wren's first word. */
export function excerptOf(mistake: PastMistake): PastMistake {
  const original = [...mistake.original];
  const corrected = [...mistake.corrected];
  const firstChange = corrected.findIndex((character, index) => character !== original[index]);
  const sharedLength = firstChange === -1 ? corrected.length : firstChange;

  const earliest = Math.max(0, sharedLength - CONTEXT_CHARACTERS);
  const partWord = earliest === 0 ? 0 : original.slice(earliest, sharedLength).indexOf(' ') + 1;
  const excerpt = (characters: string[]) =>
    firstWords(characters.slice(earliest + partWord).join(''));
  return { original: excerpt(original), corrected: excerpt(corrected) };
}

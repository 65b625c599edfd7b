import * as z from 'zod';

import { ModelError } from '@/backend/ports/tutorModel';
import { isSameAnswer } from '@/domain/answers';
import type { Correction } from '@/schemas/corrections';

import { replacesText, selectCards } from './cards';
import { readEntries, type Entry } from './entries';
import { ENGLISH_NAMES } from './learner';
import { findJsonObject } from './output';
import { toPlainText } from './plainText';
import { salvageReply } from './reply';
import type { TurnInput } from './turnPrompt';

export interface TutorTurn {
  reply: string;
  corrections: Correction[];
  /** False when the model's verdict is missing, so that no cards does not mean no mistakes. */
  checked: boolean;
  /** The learner's text in the target language, when they wrote it in another. */
  howToSay: string | null;
  /** Whether the text does the job that a lesson set, whatever its mistakes. */
  doesTask?: boolean;
}

const givenTurnSchema = z.object({
  reply: z.string(),
  doesTask: z.boolean().optional().catch(undefined),
});
type GivenTurn = z.infer<typeof givenTurnSchema> & { corrections: Entry[] };

/** Reads a model's finished output. Output with no reply in it is a `ModelError`. */
export function readTurn(output: string, input: TurnInput): TutorTurn {
  const answer = findJsonObject(output);
  const given = givenTurnSchema.safeParse(answer).data;
  const corrections = readEntries(answer, input.learner.lang);
  const turn =
    given && corrections
      ? toCheckedTurn({ ...given, corrections }, input)
      : { reply: salvageReply(output), corrections: [], checked: false, howToSay: null };
  if (!turn.reply) throw new ModelError('unusable');
  return turn;
}

function toCheckedTurn(given: GivenTurn, { text, learner }: TurnInput): TutorTurn {
  const isForeign = ({ writtenIn }: Entry) =>
    writtenIn !== null && writtenIn !== ENGLISH_NAMES[learner.lang];
  const inTargetLanguage = given.corrections.filter((entry) => !isForeign(entry));
  const cards = selectCards(inTargetLanguage, text, learner);
  // A model may "fix" an answer that misses a lesson's task by writing one that does it.
  const isOwnAnswer = (card: Correction) => given.doesTask === false && replacesText(card, text);
  return {
    reply: toPlainText(given.reply),
    corrections: cards.filter((card) => !isOwnAnswer(card)),
    checked: true,
    howToSay: readHowToSay(given.corrections.filter(isForeign)),
    doesTask: given.doesTask,
  };
}

// The "fix" of a sentence in another language is its translation.
function readHowToSay(entries: readonly Entry[]): string | null {
  const translations = entries
    .filter(({ original, corrected }) => !isSameAnswer(original, corrected))
    .map(({ corrected }) => corrected);
  return toPlainText([...new Set(translations)].join(' ')) || null;
}

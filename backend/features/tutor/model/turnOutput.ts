import * as z from 'zod';

import { ModelError } from '@/backend/ports/tutorModel';
import { isSameAnswer } from '@/domain/answers';
import { correctionSchema, type Correction } from '@/schemas/corrections';

import { selectCards } from './cards';
import { ENGLISH_NAMES } from './learner';
import { findJsonObject } from './output';
import { toPlainText } from './plainText';
import { salvageReply } from './reply';
import type { TurnInput } from './turnPrompt';

export interface TutorTurn {
  reply: string;
  corrections: Correction[];
  /** False when only the reply could be saved, so that no cards does not mean no mistakes. */
  checked: boolean;
  /** The learner's text in the target language, when they wrote it in another. */
  howToSay: string | null;
  /** Whether the text does the job that a lesson set, whatever its mistakes. */
  doesTask?: boolean;
}

// Looser than what is asked for, because not every server holds a model to the schema.
const givenTurnSchema = z.object({
  reply: z.string(),
  doesTask: z.boolean().optional().catch(undefined),
  writtenIn: z.enum(ENGLISH_NAMES).nullable().catch(null),
  corrections: z.array(
    correctionSchema.extend({ category: correctionSchema.shape.category.catch('other') })
  ),
});
type GivenTurn = z.infer<typeof givenTurnSchema>;

/** Reads a model's finished output. Output with no reply in it is a `ModelError`. */
export function readTurn(output: string, input: TurnInput): TutorTurn {
  const given = givenTurnSchema.safeParse(findJsonObject(output));
  const turn = given.success
    ? toCheckedTurn(given.data, input)
    : { reply: salvageReply(output), corrections: [], checked: false, howToSay: null };
  if (!turn.reply) throw new ModelError('unusable');
  return turn;
}

function toCheckedTurn(given: GivenTurn, input: TurnInput): TutorTurn {
  const { text, learner } = input;
  const howToSay = readHowToSay(given, input);
  const corrections = howToSay ? [] : selectCards(given.corrections, text, learner.inputMode);
  const { reply, doesTask } = given;
  return { reply: toPlainText(reply), corrections, checked: true, howToSay, doesTask };
}

// The "correction" of a sentence in another language is its translation.
function readHowToSay(given: GivenTurn, { text, learner }: TurnInput): string | null {
  if (!given.writtenIn || given.writtenIn === ENGLISH_NAMES[learner.lang]) return null;
  const howToSay = toPlainText(given.corrections.map(({ corrected }) => corrected).join(' '));
  return howToSay && !isSameAnswer(howToSay, text) ? howToSay : null;
}

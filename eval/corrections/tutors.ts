import * as z from 'zod';

import { askForTurn, ENGLISH_NAMES, type LearnerContext } from '@/backend/features/tutor/model';
import { ModelError, type TutorModel } from '@/backend/ports/tutorModel';

import type { Card } from './edits';
import type { Sentence } from './sentences';

export interface Answer {
  reply: string;
  corrections: Card[];
}

/** Calls `onWords` whenever some of the reply could be shown. An unusable answer is a `ModelError`. */
export type Tutor = (model: TutorModel, sentence: Sentence, onWords: () => void) => Promise<Answer>;

const PLAIN_MAX_TOKENS = 900;
const REPLY_HAS_BEGUN = /"reply"\s*:\s*"[^"]/;
const plainAnswerSchema = z.object({
  reply: z.string(),
  corrections: z.array(
    z.object({ original: z.string(), corrected: z.string(), reason: z.string() })
  ),
});

/** The server's own turn, for a B1 learner with bilingual mode on. */
const askSaywren: Tutor = async (model, { lang, text }, onWords) => {
  const knownLang = lang === 'en' ? 'es' : 'en';
  const learner: LearnerContext = {
    lang,
    level: 'B1',
    interests: [],
    knownLangs: [knownLang],
    explainLang: knownLang,
    inputMode: 'typed',
  };
  const turn = await askForTurn(model, { learner, history: [], text, onDelta: onWords });
  if (!turn.checked) throw new ModelError('unusable');
  return turn;
};

/** One line of prompt. To be fair to it, it too is streamed and held to a schema. */
const askPlainly: Tutor = async (model, { lang, text }, onWords) => {
  const prompt = `You are a tutor of ${ENGLISH_NAMES[lang]}: reply to the learner and correct their mistakes, if any, as JSON {"reply", "corrections": [{"original", "corrected", "reason"}]}.`;
  const pieces = model.stream({
    task: 'plain',
    messages: [
      { role: 'system', content: prompt },
      { role: 'user', content: text },
    ],
    jsonSchema: z.toJSONSchema(plainAnswerSchema),
    maxTokens: PLAIN_MAX_TOKENS,
  });
  let output = '';
  for await (const piece of pieces) {
    output += piece;
    if (REPLY_HAS_BEGUN.test(output)) onWords();
  }
  return readPlainAnswer(output);
};

function readPlainAnswer(output: string): Answer {
  try {
    const { reply, corrections } = plainAnswerSchema.parse(JSON.parse(output));
    // Any app would hide a card that changes nothing, so those are not held against it.
    return { reply, corrections: corrections.filter((card) => card.original !== card.corrected) };
  } catch {
    throw new ModelError('unusable');
  }
}

export const TUTORS = { Saywren: askSaywren, Plain: askPlainly };

import * as z from 'zod';

import type { LangCode } from '@/domain/languages';
import { CORRECTION_CATEGORIES, correctionSchema } from '@/schemas/corrections';

import { describeLearner, ENGLISH_NAMES, type LearnerContext } from './learner';

export const NO_MISTAKE = 'none';

const { original, corrected, reason } = correctionSchema.shape;
const writtenIn = z.enum(ENGLISH_NAMES);
const category = z.enum([NO_MISTAKE, ...CORRECTION_CATEGORIES]);

/** A model reads a key as its last instruction. After "corrected" it polishes good sentences. */
export function fixKey(lang: LangCode): string {
  return `sameIn${ENGLISH_NAMES[lang]}WithGrammarErrorsFixed`;
}

/** What a model is asked to write of each sentence. */
export function entrySchema(learner: LearnerContext) {
  return z.object({
    original,
    // Asked anywhere else, a small model names the language of its own last words.
    writtenIn,
    [fixKey(learner.lang)]: corrected,
    category,
    // Naming the language just before the reason keeps a small model from drifting out of it.
    explainIn: z.enum([describeLearner(learner).explainIn]),
    reason,
  });
}

const looseEntrySchema = z.object({
  original,
  writtenIn: writtenIn.nullable().catch(null),
  corrected,
  category: category.catch('other'),
  reason,
});
export type Entry = z.infer<typeof looseEntrySchema>;

const looseEntriesSchema = z.array(looseEntrySchema);
const withListSchema = z.object({ corrections: z.array(z.looseObject({})) });

/** Also takes plain cards, because not every server holds a model to the schema. */
export function readEntries(answer: unknown, lang: LangCode): Entry[] | undefined {
  const listed = withListSchema.safeParse(answer).data?.corrections;
  const named = listed?.map((entry) => ({ corrected: entry[fixKey(lang)], ...entry }));
  return looseEntriesSchema.safeParse(named).data;
}

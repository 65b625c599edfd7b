import * as z from 'zod';

import { OPENERS } from '@/backend/features/tutor/model/openers';
import type { LangCode } from '@/domain/languages';

import { joinSentences, languageNameSchema } from '../languages';
import { ALL_STEPS } from '../modules';
import { PHRASEBOOK } from '../phrasebook';
import { CANNOT_TRANSLATE } from '../phrases';

const inputSchema = z.object({
  language: languageNameSchema,
  explainIn: languageNameSchema,
  line: z.string(),
});

export function respondToTranslation(input: unknown) {
  const { language, explainIn, line } = inputSchema.parse(input);
  const sources = knownPhrases(language);
  const meanings = knownPhrases(explainIn);
  const translated: string[] = [];

  let rest = line;
  while (rest !== '') {
    const matches = sources.filter((source) => rest.startsWith(source));
    const [longest] = matches.toSorted((one, other) => other.length - one.length);
    if (!longest) return { translation: CANNOT_TRANSLATE[explainIn] };
    translated.push(meanings[sources.indexOf(longest)] ?? '');
    rest = rest.slice(longest.length).trimStart();
  }
  return { translation: joinSentences(translated, explainIn) };
}

/** In the same order for every language. */
function knownPhrases(lang: LangCode): string[] {
  const { greeting, questions } = OPENERS[lang];
  const openers = [...greeting, ...Object.values(questions).flat()].map((line) => line.trim());
  const prompts = ALL_STEPS.map(({ prompt }) => prompt[lang]);
  return [...PHRASEBOOK.map((phrase) => phrase[lang]), ...openers, ...prompts];
}

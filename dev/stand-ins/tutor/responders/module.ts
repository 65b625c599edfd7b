import * as z from 'zod';

import { languageNameSchema } from '../languages';
import { MODULES } from '../modules';
import { ONLY_STARTERS } from '../phrases';
import { inKana } from './reading';

const inputSchema = z.object({
  language: languageNameSchema,
  explainIn: languageNameSchema,
  situation: z.string(),
});

export function respondToModule(input: unknown) {
  const { language, explainIn, situation } = inputSchema.parse(input);
  const module = MODULES.find(({ keywords }) => keywords.test(situation));
  if (!module) return { steps: [], problem: ONLY_STARTERS[explainIn] };

  const steps = module.steps.map(({ prompt, target }) => ({
    prompt: prompt[explainIn],
    target: target[language],
    kana: language === 'ja' ? inKana(target.ja) : undefined,
  }));
  return { steps, problem: '' };
}

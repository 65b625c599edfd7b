import * as z from 'zod';

import type { LangCode } from '@/domain/languages';

import { ALL_STEPS } from '../modules';
import { ONCE_MORE, REACTIONS } from '../phrases';
import { conversationInputSchema } from './conversation';
import { respondToTurn } from './turn';

const inputSchema = conversationInputSchema.extend({ task: z.string(), text: z.string() });

const SHARE_OF_WORDS_NEEDED = 0.5;

/** It understands nothing, so an answer does the task if it has half of the target's words. */
export function respondToLessonTurn(input: unknown) {
  const { language, task, text } = inputSchema.parse(input);
  const step = ALL_STEPS.find(({ prompt }) => Object.values(prompt).includes(task));
  const wanted = wordsOf(step?.target[language] ?? '', language);
  const said = wordsOf(text, language);
  const shared = wanted.filter((word) => said.includes(word));
  const doesTask = shared.length >= wanted.length * SHARE_OF_WORDS_NEEDED;

  const reply = (doesTask ? REACTIONS[0] : ONCE_MORE)[language];
  return { ...respondToTurn(input), reply, doesTask };
}

function wordsOf(text: string, lang: LangCode): string[] {
  const pieces = new Intl.Segmenter(lang, { granularity: 'word' }).segment(text.toLowerCase());
  return [...pieces].filter(({ isWordLike }) => isWordLike).map(({ segment }) => segment);
}

import * as z from 'zod';

import { ENGLISH_NAMES } from '@/backend/features/tutor/model';
import { isSameAnswer } from '@/domain/answers';
import type { LangCode } from '@/domain/languages';

import { guessLanguage, joinSentences } from '../languages';
import { findMistakes } from '../mistakes';
import { ANSWERS_TO_ANYTHING, CANNOT_TRANSLATE, EVERYDAY_PHRASES, REACTIONS } from '../phrases';
import { TOPICS } from '../topics';
import { conversationInputSchema } from './conversation';

const inputSchema = conversationInputSchema.extend({ text: z.string() });

const PHRASEBOOK = [
  ...EVERYDAY_PHRASES,
  ...ANSWERS_TO_ANYTHING,
  ...TOPICS.flatMap(({ question, answers }) => [question, ...answers]),
];

export function respondToTurn(input: unknown) {
  const { language, explainIn, knows, conversation, text } = inputSchema.parse(input);
  const writtenIn = guessLanguage(text, [language, ...knows]);
  const isInTarget = writtenIn === language;
  const howToSay = isInTarget ? '' : translate(text, writtenIn, language);

  const turn = conversation.filter((line) => line.learner).length;
  const reaction = howToSay === undefined ? CANNOT_TRANSLATE : inRotation(REACTIONS, turn);
  const { question } = inRotation(TOPICS, turn);
  return {
    reply: joinSentences([reaction[language], question[language]], language),
    writtenIn: ENGLISH_NAMES[writtenIn],
    corrections: isInTarget ? findMistakes(text, language, explainIn) : [],
    howToSay: howToSay ?? '',
  };
}

function translate(text: string, from: LangCode, to: LangCode): string | undefined {
  return PHRASEBOOK.find((phrase) => isSameAnswer(phrase[from], text))?.[to];
}

function inRotation<Item>(items: [Item, ...Item[]], turn: number): Item {
  return items[turn % items.length] ?? items[0];
}

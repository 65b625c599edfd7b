import * as z from 'zod';

import { ENGLISH_NAMES, fixKey } from '@/backend/features/tutor/model';
import { isSameAnswer } from '@/domain/answers';
import type { LangCode } from '@/domain/languages';
import type { Correction } from '@/schemas/corrections';

import { guessLanguage, joinSentences } from '../languages';
import { findMistakes } from '../mistakes';
import { PHRASEBOOK } from '../phrasebook';
import { CANNOT_TRANSLATE, REACTIONS } from '../phrases';
import { TOPICS } from '../topics';
import { conversationInputSchema } from './conversation';

const inputSchema = conversationInputSchema.extend({ text: z.string() });

export function respondToTurn(input: unknown) {
  const { language, explainIn, knows, conversation, text } = inputSchema.parse(input);
  const writtenIn = guessLanguage(text, [language, ...knows]);
  const isInTarget = writtenIn === language;
  const corrections = isInTarget
    ? findMistakes(text, language, explainIn)
    : translate(text, writtenIn, language);
  const isStumped = !isInTarget && corrections.length === 0;

  const turn = conversation.filter((line) => line.learner).length;
  const reaction = isStumped ? CANNOT_TRANSLATE : inRotation(REACTIONS, turn);
  const { question } = inRotation(TOPICS, turn);
  return {
    reply: joinSentences([reaction[language], question[language]], language),
    corrections: corrections.map(({ corrected, ...card }) => ({
      ...card,
      writtenIn: ENGLISH_NAMES[writtenIn],
      [fixKey(language)]: corrected,
    })),
  };
}

function translate(text: string, from: LangCode, to: LangCode): Correction[] {
  const phrase = PHRASEBOOK.find((known) => isSameAnswer(known[from], text));
  return phrase ? [{ original: text, corrected: phrase[to], reason: '', category: 'other' }] : [];
}

function inRotation<Item>(items: [Item, ...Item[]], turn: number): Item {
  return items[turn % items.length] ?? items[0];
}

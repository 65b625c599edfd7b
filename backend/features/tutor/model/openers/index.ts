import { createHash } from 'node:crypto';

import { isSuggestedInterest } from '@/domain/interests';
import type { LangCode } from '@/domain/languages';
import type { Level } from '@/domain/levels';

import type { LearnerContext } from '../learner';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { hi } from './hi';
import { ja } from './ja';
import type { Openers } from './types';
import { zh } from './zh';

export const OPENERS: Record<LangCode, Openers> = { en, es, hi, de, zh, fr, ja };
const BANDS: Record<Level, 0 | 1 | 2> = { A1: 0, A2: 0, B1: 1, B2: 1, C1: 2, C2: 2 };

type Audience = Pick<LearnerContext, 'lang' | 'level' | 'interests' | 'situation'>;

/** Wren's first line. The same `seed`, such as a session's id, always picks the same topic. */
export function chooseOpener(learner: Audience, seed: string): string {
  const { greeting, questions } = OPENERS[learner.lang];
  const band = BANDS[learner.level];
  return greeting[band] + questions[chooseTopic(learner, seed)][band];
}

function chooseTopic({ interests, situation }: Audience, seed: string): keyof Openers['questions'] {
  if (situation) return 'rolePlay';
  const topics = interests.filter(isSuggestedInterest);
  const draw = createHash('sha256').update(seed).digest().readUInt32BE();
  return topics[draw % topics.length] ?? 'general';
}

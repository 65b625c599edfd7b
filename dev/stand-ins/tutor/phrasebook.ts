import { PRAISE } from '@/backend/features/lessons/playing/rules';

import { ALL_STEPS } from './modules';
import {
  ANSWERS_TO_ANYTHING,
  CANNOT_TRANSLATE,
  EVERYDAY_PHRASES,
  ONCE_MORE,
  REACTIONS,
  type Phrase,
} from './phrases';
import { TOPICS } from './topics';

/** All that the stand-in can translate, apart from the openers. */
export const PHRASEBOOK: Phrase[] = [
  ...EVERYDAY_PHRASES,
  ...ANSWERS_TO_ANYTHING,
  ...TOPICS.flatMap(({ question, answers }) => [question, ...answers]),
  ...ALL_STEPS.map(({ target }) => target),
  ...REACTIONS,
  CANNOT_TRANSLATE,
  ONCE_MORE,
  PRAISE,
];

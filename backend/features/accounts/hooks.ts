import { defineHook } from '@/backend/platform';

interface AboutLearner {
  learnerId: string;
}

/** The account was just suspended or deleted: end what it has going, such as a call or a seat. */
export const accessEnded = defineHook<AboutLearner>();

/** A deleted account is being erased: remove or anonymise what is stored about it. */
export const erasingAccount = defineHook<AboutLearner>();

/** Answer with what is stored about the learner, as named sections of the export. */
export const exportingAccount = defineHook<AboutLearner, Record<string, unknown>>();

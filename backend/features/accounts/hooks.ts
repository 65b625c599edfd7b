import { defineHook } from '@/backend/platform';
import type { Profile } from '@/schemas/accounts';

interface AboutLearner {
  learnerId: string;
}

/** Someone is signing in to an account that has not been set up yet. */
export const admittingNewcomer = defineHook<Profile>();

/** What other people see of the learner has changed: the name, the picture or the mute. */
export const personChanged = defineHook<Profile>();

/** The account is about to be deleted. This is the last that anyone sees of its profile. */
export const deletingAccount = defineHook<Profile>();

/** The account was just suspended or deleted: end what it has going, such as a call or a seat. */
export const accessEnded = defineHook<AboutLearner>();

/** A deleted account is being erased: remove or anonymise what is stored about it. */
export const erasingAccount = defineHook<AboutLearner>();

/** Answer with what is stored about the learner, as named sections of the export. */
export const exportingAccount = defineHook<AboutLearner, Record<string, unknown>>();

import { lockUndeletedProfile, requireCourse } from '@/backend/features/accounts';
import { balanceOf, noCredit } from '@/backend/features/billing';
import { chooseExplainLang, refusingModelErrors } from '@/backend/features/tutor';
import {
  inTransaction,
  notFound,
  refundAllowance,
  Refusal,
  spendAllowance,
  type Platform,
  type RateLimit,
} from '@/backend/platform';
import { DAY_MS, HOUR_MS } from '@/domain/durations';
import type { LangCode } from '@/domain/languages';
import type { Profile } from '@/schemas/accounts';
import type { NewModule, Starter } from '@/schemas/lessons';

import { findModulesOf, insertModule, type Module } from '../modules/store';
import { askForModule } from './askForModule';
import type { ModuleBrief } from './prompt';
import type { WrittenStep } from './rules';

const NEW_MODULES: RateLimit = { name: 'new-modules', max: 10, perMs: DAY_MS };
// A build that fails is not one of the ten, but it is work for the model.
const BUILDS: RateLimit = { name: 'module-builds', max: 30, perMs: HOUR_MS };

/** Bounds the list, which is always read whole. */
const MAX_MODULES_PER_LANGUAGE = 300;

const STARTER_SITUATIONS: Record<Starter, string> = {
  food: 'ordering food',
  directions: 'asking directions',
  smallTalk: 'small talk',
  shopping: 'shopping',
  hotel: 'at a hotel',
  doctor: 'at the doctor',
  interview: 'a job interview',
  plans: 'making plans',
};

/** Free, for a learner who has any credit left. */
export async function createModule(
  platform: Platform,
  learner: Profile,
  request: NewModule
): Promise<Module> {
  const { lang, situation, starter } = request;
  const course = requireCourse(learner, lang);
  const explainLang = chooseExplainLang(learner, course, request.explainLang);
  await requireCreditAndRoom(platform, learner.id, lang);
  await spendAllowance(platform, BUILDS, learner.id);

  return withinDailyLimit(platform, learner.id, async () => {
    const steps = await writeSteps(platform, {
      ...course,
      promptLang: explainLang ?? lang,
      situation: starter ? STARTER_SITUATIONS[starter] : situation,
    });
    return inTransaction(platform, async (tx) => {
      // The account may have been deleted while the model wrote.
      if (!(await lockUndeletedProfile(tx.db, learner.id))) throw notFound();
      const module = { ...course, userId: learner.id, explainLang, situation, starter };
      return insertModule(tx.db, { ...module, lastPlayedAt: tx.clock.now() }, steps);
    });
  });
}

async function requireCreditAndRoom(platform: Platform, learnerId: string, lang: LangCode) {
  const { messages, voiceSeconds } = await balanceOf(platform, learnerId);
  if (messages === 0 && voiceSeconds === 0) throw noCredit();

  const modules = await findModulesOf(platform.db, learnerId, lang);
  if (modules.length >= MAX_MODULES_PER_LANGUAGE) {
    throw new Refusal('CONFLICT', 'lessons:refusals.listFull', { max: MAX_MODULES_PER_LANGUAGE });
  }
}

async function withinDailyLimit(
  platform: Platform,
  learnerId: string,
  build: () => Promise<Module>
): Promise<Module> {
  await spendAllowance(platform, NEW_MODULES, learnerId).catch((error: unknown) => {
    if (!(error instanceof Refusal)) throw error;
    throw new Refusal(error.code, 'lessons:refusals.dailyLimit', error.body.values);
  });
  try {
    return await build();
  } catch (error) {
    await refundAllowance(platform, NEW_MODULES, learnerId);
    throw error;
  }
}

async function writeSteps(platform: Platform, brief: ModuleBrief): Promise<WrittenStep[]> {
  const draft = await refusingModelErrors(platform, askForModule(platform.tutorModel, brief));
  switch (draft.status) {
    case 'valid':
      return draft.steps;
    case 'declined':
      throw new Refusal('UNPROCESSABLE_CONTENT', 'lessons:refusals.declined', {
        why: draft.reason,
      });
    case 'invalid':
      platform.logger.warn('the tutor model gave an invalid module twice');
      throw new Refusal('SERVICE_UNAVAILABLE', 'lessons:refusals.invalidModule');
  }
}

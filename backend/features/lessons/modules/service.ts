import { endSession } from '@/backend/features/tutor';
import { notFound, type Platform } from '@/backend/platform';
import type { LangCode } from '@/domain/languages';
import type { LessonModule, ModuleSummary } from '@/schemas/lessons';

import { findAttempts } from './attemptStore';
import * as store from './store';
import type { Module, ModuleKey } from './store';

function toSummary(module: Module): ModuleSummary {
  const { id, lang, level, situation, starter, state, currentStep, stepCount } = module;
  return { id, lang, level, situation, starter, state, currentStep, stepCount };
}

export async function listModules(
  { db }: Platform,
  learnerId: string,
  lang: LangCode
): Promise<ModuleSummary[]> {
  return (await store.findModulesOf(db, learnerId, lang)).map(toSummary);
}

export async function requireModule({ db }: Platform, key: ModuleKey): Promise<Module> {
  const module = await store.findModule(db, key);
  if (!module) throw notFound();
  return module;
}

/** The module as the app may know it. */
export async function presentModule({ db }: Platform, module: Module): Promise<LessonModule> {
  const steps = await store.findSteps(db, module.id);
  const attempts = await findAttempts(db, module.id);

  return {
    ...toSummary(module),
    promptLang: module.explainLang ?? module.lang,
    steps: steps.map(({ id, position, prompt, promptId, target }) => ({
      id,
      prompt,
      promptId,
      target: position < module.settledSteps ? target : undefined,
      attempts: attempts.filter(({ step }) => step === position).map(({ attempt }) => attempt),
    })),
  };
}

/** Its sessions stay in History. */
export async function deleteModule(platform: Platform, key: ModuleKey): Promise<void> {
  const removed = await store.removeModule(platform.db, key);
  if (removed?.sessionId) await endSession(platform, key.userId, removed.sessionId);
}

/** Holds the steps played so far. The learner's answers are exported with their sessions. */
export async function exportModules({ db }: Platform, learnerId: string) {
  const modules = await store.findModulesOf(db, learnerId);
  const settled = await store.findSettledSteps(db, learnerId);

  return modules.map((module) => ({
    ...toSummary(module),
    steps: settled
      .filter((step) => step.moduleId === module.id)
      .map(({ prompt, target }) => ({ prompt, target })),
  }));
}

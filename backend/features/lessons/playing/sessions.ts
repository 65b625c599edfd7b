import { findSession, startSession, type Session } from '@/backend/features/tutor';
import { Refusal, type Platform } from '@/backend/platform';
import type { Profile } from '@/schemas/accounts';
import type { AtStep } from '@/schemas/lessons';

import { updateModule, type Module } from '../modules/store';
import { withModule } from './moves';
import { isAt } from './rules';

export interface Sitting {
  module: Module;
  session: Session;
}

/** The session in which the step is played. A new one starts if the last has ended. */
export function openSitting(
  platform: Platform,
  learner: Profile,
  { id, step }: AtStep
): Promise<Sitting> {
  const userId = learner.id;

  return withModule(platform, { id, userId }, async (tx, module) => {
    if (!isAt(module, step)) throw new Refusal('CONFLICT', 'lessons:refusals.otherStep');

    const latest = module.sessionId && (await findSession(tx.db, { id: module.sessionId, userId }));
    if (latest && !latest.endedAt) return { module, session: latest };

    const session = await startSessionFor(tx, learner, module);
    const changes = { sessionId: session.id, answeredSeconds: 0 };
    return { module: await updateModule(tx.db, module, changes), session };
  });
}

function startSessionFor(tx: Platform, learner: Profile, module: Module): Promise<Session> {
  const { id: lessonModuleId, lang, explainLang, situation } = module;
  const isStillSpoken = explainLang === null || learner.spokenLangs.includes(explainLang);

  return startSession(tx, learner, {
    kind: 'lesson',
    lang,
    situation,
    lessonModuleId,
    explainLang: isStillSpoken ? explainLang : undefined,
  });
}

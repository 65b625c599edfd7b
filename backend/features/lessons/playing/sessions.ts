import { findSession, startSession, type Session } from '@/backend/features/tutor';
import { Refusal, type Platform } from '@/backend/platform';
import type { Profile } from '@/schemas/accounts';
import type { AtStep } from '@/schemas/lessons';

import { requireModule } from '../modules/service';
import { updateModule, type Module, type ModuleKey } from '../modules/store';
import { withModule } from './moves';
import { isAt } from './rules';

export interface Sitting {
  module: Module;
  session: Session;
}

/** The session in which the step is played. A new one starts if the last has ended. */
export async function openSitting(
  platform: Platform,
  learner: Profile,
  { id, step }: AtStep
): Promise<Sitting> {
  const module = await requireModule(platform, { id, userId: learner.id });
  if (!isAt(module, step)) throw new Refusal('CONFLICT', 'lessons:refusals.otherStep');
  return (await findSitting(platform, module)) ?? startSitting(platform, learner, module);
}

async function findSitting({ db }: Platform, module: Module): Promise<Sitting | undefined> {
  const { sessionId: id, userId } = module;
  const session = id && (await findSession(db, { id, userId }));
  return session && !session.endedAt ? { module, session } : undefined;
}

function startSitting(platform: Platform, learner: Profile, key: ModuleKey): Promise<Sitting> {
  return withModule(platform, key, async (tx, module) => {
    const startedMeanwhile = await findSitting(tx, module);
    if (startedMeanwhile) return startedMeanwhile;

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

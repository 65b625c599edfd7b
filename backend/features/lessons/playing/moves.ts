import { addToTallies } from '@/backend/features/progress';
import { endSession } from '@/backend/features/tutor';
import { inTransaction, notFound, type Platform } from '@/backend/platform';

import { removeAttempts } from '../modules/attemptStore';
import { lockModule, updateModule, type Module, type ModuleKey } from '../modules/store';
import { advance, restart, settle, type Place } from './rules';

/** Changes a module in one transaction, while no other device can. */
export function withModule<Result>(
  platform: Platform,
  key: ModuleKey,
  change: (tx: Platform, module: Module) => Promise<Result>
): Promise<Result> {
  return inTransaction(platform, async (tx) => {
    const module = await lockModule(tx.db, key);
    if (!module) throw notFound();
    return change(tx, module);
  });
}

async function moveTo({ db, clock }: Platform, module: Module, place: Place | null) {
  return place ? updateModule(db, module, { ...place, lastPlayedAt: clock.now() }) : module;
}

export function revealTarget(platform: Platform, key: ModuleKey, step: number): Promise<Module> {
  return withModule(platform, key, (tx, module) => moveTo(tx, module, settle(module, step)));
}

export async function leaveStep(platform: Platform, key: ModuleKey, step: number): Promise<Module> {
  const module = await withModule(platform, key, async (tx, before) => {
    const moved = await moveTo(tx, before, advance(before, step));
    const isFirstCompletion = moved.state === 'completed' && !moved.firstCompletedAt;
    if (!isFirstCompletion) return moved;

    await addToTallies(tx, key.userId, { lessons: 1 });
    return updateModule(tx.db, key, { firstCompletedAt: tx.clock.now() });
  });

  // After the commit, because a turn that is being saved locks its session before its module.
  if (module.state === 'completed' && module.sessionId) {
    await endSession(platform, key.userId, module.sessionId);
  }
  return module;
}

export function practiseAgain(platform: Platform, key: ModuleKey): Promise<Module> {
  return withModule(platform, key, async (tx, module) => {
    const start = restart(module);
    if (!start) return module;

    await removeAttempts(tx.db, module.id);
    await updateModule(tx.db, module, { sessionId: null });
    return moveTo(tx, module, start);
  });
}

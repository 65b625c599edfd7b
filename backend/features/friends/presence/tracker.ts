import { randomUUID } from 'node:crypto';

import { subMilliseconds } from 'date-fns/subMilliseconds';

import type { Sweep } from '@/backend/jobs';
import type { Platform } from '@/backend/platform';
import type { SocketHandlers } from '@/backend/realtime';
import { DAY_MS, HOUR_MS } from '@/domain/durations';

import { createKeepAlive } from '../../rooms';
import {
  deletePresences,
  deleteServersUnseenSince,
  insertPresences,
  vouchForServer,
} from './store';

/** Records who is connected here. Between comings and goings, one row vouches for all of them. */
export function trackPresence(platform: Platform): Pick<SocketHandlers, 'onOpen' | 'onClose'> {
  const { db, clock } = platform;
  const serverId = randomUUID();
  const socketCounts = new Map<string, number>();
  const unsavedIds = new Set<string>();
  let lastSave = Promise.resolve();

  async function saveChanges(): Promise<void> {
    const ids = [...unsavedIds];
    if (ids.length === 0) return;
    const arrivedIds = ids.filter((id) => socketCounts.has(id));
    const goneIds = ids.filter((id) => !socketCounts.has(id));
    unsavedIds.clear();

    try {
      await vouchForServer(db, serverId, clock.now());
      await insertPresences(db, serverId, arrivedIds);
      await deletePresences(db, serverId, goneIds);
    } catch (error) {
      for (const id of ids) unsavedIds.add(id);
      throw error;
    }
  }

  // One save at a time, so that a crowd which arrives during one is written by the next together.
  function save(): Promise<void> {
    lastSave = lastSave.then(saveChanges, saveChanges);
    return lastSave;
  }

  function countSocket(learnerId: string, change: 1 | -1): Promise<void> {
    const count = (socketCounts.get(learnerId) ?? 0) + change;
    if (count > 0) socketCounts.set(learnerId, count);
    else socketCounts.delete(learnerId);
    unsavedIds.add(learnerId);
    return save();
  }

  const keepAlive = createKeepAlive(platform, () =>
    vouchForServer(db, serverId, clock.now()).then(save)
  );

  return {
    onOpen({ id, learner }) {
      keepAlive.add(id);
      return countSocket(learner.id, 1);
    },
    onClose({ id, learner }) {
      keepAlive.remove(id);
      return countSocket(learner.id, -1);
    },
  };
}

export const forgetDeadServers: Sweep = {
  name: 'forget dead servers',
  everyMs: HOUR_MS,
  run: ({ db, clock }) => deleteServersUnseenSince(db, subMilliseconds(clock.now(), DAY_MS)),
};

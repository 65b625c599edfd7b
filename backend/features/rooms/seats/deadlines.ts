import { addMilliseconds } from 'date-fns/addMilliseconds';
import { subMilliseconds } from 'date-fns/subMilliseconds';

import type { Sweep } from '@/backend/jobs';
import { SECOND_MS } from '@/domain/durations';

import { UNVOUCHED_MS } from '../keepAlive';
import { changeRoom } from './change';
import { holdSeatsUnseenSince, roomsWithPassedDeadlines } from './store';

// It makes up the 20 s hold, and lets a server that only lost the database vouch again in time.
const LAST_CALL_MS = 10 * SECOND_MS;

export const enforceRoomDeadlines: Sweep = {
  name: 'enforce room deadlines',
  everyMs: SECOND_MS,
  async run(platform) {
    const now = platform.clock.now();
    const unseenSince = subMilliseconds(now, UNVOUCHED_MS);
    await holdSeatsUnseenSince(platform.db, unseenSince, addMilliseconds(now, LAST_CALL_MS));

    for (const { id } of await roomsWithPassedDeadlines(platform.db, now)) {
      await changeRoom(platform, id);
    }
  },
};

import { subMilliseconds } from 'date-fns/subMilliseconds';

import type { Sweep } from '@/backend/jobs';
import { inTransaction, type Platform } from '@/backend/platform';
import { DAY_MS, HOUR_MS, SECOND_MS } from '@/domain/durations';

import { announceOutcome, takeSecondLook } from './service';
import { deleteRequestsMadeBefore, expireRequests, requestsDueSecondLook } from './store';

const REQUEST_KEPT_MS = 30 * DAY_MS;

async function expireSearches(tx: Platform): Promise<void> {
  announceOutcome(tx, await expireRequests(tx.db, tx.clock.now()), { type: 'match.expired' });
}

export const enforceSearchDeadlines: Sweep = {
  name: 'enforce search deadlines',
  everyMs: SECOND_MS,
  async run(platform) {
    await inTransaction(platform, expireSearches);
    for (const seeker of await requestsDueSecondLook(platform.db, platform.clock.now())) {
      await takeSecondLook(platform, seeker);
    }
  },
};

export const forgetOldSearches: Sweep = {
  name: 'forget old searches',
  everyMs: HOUR_MS,
  run: ({ db, clock }) =>
    deleteRequestsMadeBefore(db, subMilliseconds(clock.now(), REQUEST_KEPT_MS)),
};

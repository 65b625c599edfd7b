import type { Feature } from '@/backend/platform';

import { accessEnded, erasingAccount, exportingAccount } from '../accounts';
import { matchingSocket } from './socket';
import { cancelRequestOfLearner, deleteRequestsMadeBy, requestsMadeBy } from './store';
import { enforceSearchDeadlines, forgetOldSearches } from './sweeps';

export const matchingFeature: Feature = {
  socket: matchingSocket,
  sweeps: [enforceSearchDeadlines, forgetOldSearches],
  listeners: [
    accessEnded.listen(async ({ db }, { learnerId }) => {
      await cancelRequestOfLearner(db, learnerId);
    }),
    exportingAccount.listen(async ({ db }, { learnerId }) => ({
      partnerSearches: await requestsMadeBy(db, learnerId),
    })),
    erasingAccount.listen(({ db }, { learnerId }) => deleteRequestsMadeBy(db, learnerId)),
  ],
};

export { matchingRouter } from './router';

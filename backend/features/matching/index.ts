import type { Feature } from '@/backend/platform';

import { matchingListeners } from './listeners';
import { matchingSocket } from './socket';
import { enforceSearchDeadlines, forgetOldSearches } from './sweeps';

export const matchingFeature: Feature = {
  socket: matchingSocket,
  sweeps: [enforceSearchDeadlines, forgetOldSearches],
  listeners: matchingListeners,
};

export { matchingRouter } from './router';

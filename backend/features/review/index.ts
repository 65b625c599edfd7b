import type { Feature } from '@/backend/platform';

import { forgetExpiredFixes } from './fixes/service';
import { reviewListeners } from './listeners';

export const reviewFeature: Feature = { sweeps: [forgetExpiredFixes], listeners: reviewListeners };

export { listDue, recordResults } from './cards/service';
export { suggestFix } from './fixes/service';
export { reviewRouter } from './router';

import type { Feature } from '@/backend/platform';

import { eraseProgress, exportProgress } from './leaving';

export const progressFeature: Feature = { listeners: [exportProgress, eraseProgress] };

export { addToTallies } from './badges/service';
export { recordPractice, standingOf } from './days/service';
export { progressRouter } from './router';

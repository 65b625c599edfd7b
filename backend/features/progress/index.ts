import type { Feature } from '@/backend/platform';

import { eraseProgress, exportProgress } from './listeners';

export const progressFeature: Feature = { listeners: [exportProgress, eraseProgress] };

export { addToTallies, badgesToCelebrate } from './badges/service';
export { markCelebrated } from './badges/store';
export { dateAt, daysAfter, mondayOf, recentMondays, startOf } from './days/calendar';
export { recordPractice, summariseToday } from './days/service';
export { progressRouter } from './router';

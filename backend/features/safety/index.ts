import type { Feature } from '@/backend/platform';

import { eraseSafetyRecords, exportSafetyRecords, forgetErasedTargets } from './privacy';

export const safetyFeature: Feature = {
  sweeps: [forgetErasedTargets],
  listeners: [exportSafetyRecords, eraseSafetyRecords],
};

export { blockedEitherWay, blocksAmong } from './blocks/store';
export { blockAdded, blockLifted, findingContacts, gatheringEvidence, type Block } from './hooks';
export { metSince, recordMeetings } from './meetings/store';
export { reportedEitherWay } from './reports/store';
export { safetyRouter } from './router';
export { requireUnmuted } from './standing';

import type { Feature } from '@/backend/platform';

import { carryStandingOver, forgetDepartures, noteDeparture } from './departures/service';
import { eraseSafetyRecords, exportSafetyRecords } from './listeners';

export const safetyFeature: Feature = {
  sweeps: [forgetDepartures],
  listeners: [exportSafetyRecords, eraseSafetyRecords, noteDeparture, carryStandingOver],
};

export { blockedEitherWay, blocksAmong } from './blocks/store';
export { closeCase, reinstate, unmute } from './cases/decisions';
export { lockCaseFile, type CaseFile } from './cases/file';
export { listQueue, type QueuedCase } from './cases/store';
export { blockAdded, blockLifted, findingContacts, gatheringEvidence, type Block } from './hooks';
export { metSince, recordMeetings } from './meetings/store';
export { addToRecord, listRecord, type RecordEntry } from './record/store';
export { fileReport } from './reports/service';
export { listReportsAgainst, reportedEitherWay, type FiledReport } from './reports/store';
export { safetyRouter } from './router';

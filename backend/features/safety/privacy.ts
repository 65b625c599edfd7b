import { addMilliseconds } from 'date-fns/addMilliseconds';

import type { Sweep } from '@/backend/jobs';
import { DAY_MS, HOUR_MS } from '@/domain/durations';

import { erasingAccount, exportingAccount } from '../accounts';
import { blocksMadeBy, deleteBlocksOf } from './blocks/store';
import { deleteMeetingsOf, meetingsOf } from './meetings/store';
import {
  deleteReportsDueBy,
  limitReportsAgainst,
  removeWordsOfReporter,
  reportsMadeBy,
} from './reports/store';

// A day short of the promised 30, which leaves time for the erasure and the sweep to run.
const EVIDENCE_KEPT_MS = 29 * DAY_MS;

export const exportSafetyRecords = exportingAccount.listen(async ({ db }, { learnerId }) => ({
  blockedPeople: await blocksMadeBy(db, learnerId),
  peopleMet: await meetingsOf(db, learnerId),
  reportsMade: await reportsMadeBy(db, learnerId),
}));

export const eraseSafetyRecords = erasingAccount.listen(async ({ db, clock }, { learnerId }) => {
  await deleteBlocksOf(db, learnerId);
  await deleteMeetingsOf(db, learnerId);
  await removeWordsOfReporter(db, learnerId);
  await limitReportsAgainst(db, learnerId, addMilliseconds(clock.now(), EVIDENCE_KEPT_MS));
});

export const forgetErasedTargets: Sweep = {
  name: 'forget reports against erased accounts',
  everyMs: HOUR_MS,
  run: ({ db, clock }) => deleteReportsDueBy(db, clock.now()),
};

import { erasingAccount, exportingAccount } from '../accounts';
import { blocksMadeBy, deleteBlocksOf } from './blocks/store';
import { deleteMeetingsOf, meetingsOf } from './meetings/store';
import { deleteNotice } from './notices/store';
import { removeNotesAbout } from './record/store';
import {
  deleteReviewedReportsAgainst,
  removeWordsOfReporter,
  reportsMadeBy,
} from './reports/store';

export const exportSafetyRecords = exportingAccount.listen(async ({ db }, { learnerId }) => ({
  blockedPeople: await blocksMadeBy(db, learnerId),
  peopleMet: await meetingsOf(db, learnerId),
  reportsMade: await reportsMadeBy(db, learnerId),
}));

/** Open reports against the account stay until they are reviewed, or its departure is forgotten. */
export const eraseSafetyRecords = erasingAccount.listen(async ({ db }, { learnerId }) => {
  await deleteBlocksOf(db, learnerId);
  await deleteMeetingsOf(db, learnerId);
  await deleteNotice(db, learnerId);
  await removeWordsOfReporter(db, learnerId);
  await deleteReviewedReportsAgainst(db, learnerId);
  await removeNotesAbout(db, [learnerId]);
});

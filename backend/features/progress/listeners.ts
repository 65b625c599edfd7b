import { erasingAccount, exportingAccount } from '../accounts';
import { deleteBadgesAndTalliesOf, findBadges, findTallies } from './badges/store';
import { deleteDaysOf, findDays } from './days/store';
import { holdProgress } from './lock';

export const exportProgress = exportingAccount.listen(async ({ db }, { learnerId }) => ({
  practiceDays: await findDays(db, learnerId),
  practiceTotals: await findTallies(db, learnerId),
  badges: await findBadges(db, learnerId),
}));

export const eraseProgress = erasingAccount.listen(async (tx, { learnerId }) => {
  await holdProgress(tx, learnerId);
  await deleteDaysOf(tx.db, learnerId);
  await deleteBadgesAndTalliesOf(tx.db, learnerId);
});

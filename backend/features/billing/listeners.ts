import { erasingAccount, exportingAccount } from '../accounts';
import { withLedger } from './ledger/balance';
import { deleteGrantsOf, findGrantsExpiringAfter } from './ledger/grantStore';
import { findAllUsage } from './ledger/usageStore';
import { anonymisePaymentsOf, findAllPayments } from './purchases/store';

export const exportBilling = exportingAccount.listen(async ({ db }, { learnerId }) => ({
  payments: await findAllPayments(db, learnerId),
  creditGrants: await findGrantsExpiringAfter(db, learnerId, new Date(0)),
  creditUsage: await findAllUsage(db, learnerId),
}));

export const eraseBilling = erasingAccount.listen((platform, { learnerId }) =>
  withLedger(platform, learnerId, async ({ db }) => {
    await deleteGrantsOf(db, learnerId);
    await anonymisePaymentsOf(db, learnerId);
  })
);

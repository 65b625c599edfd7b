import type { Feature } from '@/backend/platform';

import { eraseBilling, exportBilling } from './listeners';
import { announceExpiries } from './ledger/balance';
import { refundAbandonedMessages } from './ledger/messages';

export const billingFeature: Feature = {
  sweeps: [refundAbandonedMessages, announceExpiries],
  listeners: [exportBilling, eraseBilling],
};

export { balanceOf, noCredit } from './ledger/balance';
export { refundMessage, reserveMessage, settleMessage } from './ledger/messages';
export { secondsToTalk, spendSeconds } from './ledger/seconds';
export { validityFrom } from './purchases/rules';
export { grantPack, redeemReceipt } from './purchases/service';
export { billingRouter } from './router';
export { summariseBilling } from './summary';

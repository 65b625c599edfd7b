import { lazy } from 'react';

export const PaywallScreen = lazy(() => import('./ui/paywall/PaywallScreen'));

export { useBalance } from './data/balance';
export { useCreditSync } from './data/useCreditSync';
export { PaymentsScreen, UsageScreen } from './ui/subscription/historyScreens';
export { SubscriptionScreen } from './ui/subscription/SubscriptionScreen';

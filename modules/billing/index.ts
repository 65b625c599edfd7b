export { useBalance } from './data/balance';
export { useCreditSync } from './data/useCreditSync';
export { PaywallScreen } from './ui/paywall/PaywallScreen';
export { PaymentsScreen, UsageScreen } from './ui/subscription/historyScreens';
export { SubscriptionScreen } from './ui/subscription/SubscriptionScreen';

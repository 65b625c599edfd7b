export { HistoryScreen } from './ui/HistoryScreen';
export { SessionDetailScreen } from './ui/SessionDetailScreen';

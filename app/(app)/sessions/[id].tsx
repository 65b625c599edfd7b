export { SessionDetailScreen as default } from '@/modules/history';

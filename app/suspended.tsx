export { SuspendedScreen as default } from '@/modules/accounts';

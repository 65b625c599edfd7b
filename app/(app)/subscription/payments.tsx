export { PaymentsScreen as default } from '@/modules/billing';

export { UsageScreen as default } from '@/modules/billing';

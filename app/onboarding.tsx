export { FirstStepsScreen as default } from '@/modules/accounts';

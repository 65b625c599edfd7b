export { EditInterestsScreen as default } from '@/modules/settings';

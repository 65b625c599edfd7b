export { BlockedPeopleScreen as default } from '@/modules/safety';

export { RecentPeopleScreen as default } from '@/modules/safety';

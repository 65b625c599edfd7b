export { FriendsScreen as default } from '@/modules/friends';

export { DirectChatScreen as default } from '@/modules/friends';

export { RoomListScreen as default } from '@/modules/rooms';

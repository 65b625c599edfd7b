export { RoomScreen as default } from '@/modules/rooms';

export { NewRoomScreen as default } from '@/modules/rooms';

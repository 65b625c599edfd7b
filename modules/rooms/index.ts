export { NewRoomScreen } from './ui/list/NewRoomScreen';
export { RoomListScreen } from './ui/list/RoomListScreen';
export { RoomScreen } from './ui/room/RoomScreen';

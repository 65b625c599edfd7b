import { lazy } from 'react';

export { RoomListScreen } from './ui/list/RoomListScreen';

export const NewRoomScreen = lazy(() => import('./ui/list/NewRoomScreen'));
export const RoomScreen = lazy(() => import('./ui/room/RoomScreen'));

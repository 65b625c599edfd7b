import { lazy } from 'react';

import { afterCommunityRules } from '@/modules/safety';

export { RoomListScreen } from './ui/list/RoomListScreen';

export const NewRoomScreen = afterCommunityRules(lazy(() => import('./ui/list/NewRoomScreen')));
export const RoomScreen = afterCommunityRules(lazy(() => import('./ui/room/RoomScreen')));

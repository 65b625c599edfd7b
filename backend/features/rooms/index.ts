import type { Feature } from '@/backend/platform';

import { forgetOldRooms } from './directory/service';
import { roomListeners } from './listeners';
import { enforceRoomDeadlines } from './seats/deadlines';
import { roomSocket } from './socket';

export const roomsFeature: Feature = {
  socket: roomSocket,
  sweeps: [enforceRoomDeadlines, forgetOldRooms],
  listeners: roomListeners,
};

export { openPairRoom } from './directory/service';
export { createKeepAlive, UNVOUCHED_MS } from './keepAlive';
export { roomsRouter } from './router';
export { closeGroupRoom, declineReservedSeats } from './seats/service';

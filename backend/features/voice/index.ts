import { accessEnded } from '@/backend/features/accounts';
import { sessionClosed } from '@/backend/features/tutor';
import type { Feature } from '@/backend/platform';

import { closeDroppedMeters, closeMeter } from './meter/ending';
import { voiceSocket } from './socket';

export const voiceFeature: Feature = {
  socket: voiceSocket,
  sweeps: [closeDroppedMeters],
  listeners: [
    accessEnded.listen((platform, learner) => closeMeter(platform, learner, 'dropped')),
    sessionClosed.listen((platform, session) => closeMeter(platform, session, 'hungUp')),
  ],
};

export { voiceRouter } from './router';

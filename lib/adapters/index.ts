import { serverAddress } from '@/config/settings';
import { systemClock } from '@/domain/clock';
import type { Ports } from '@/lib/ports';
import { createRealtime } from '@/lib/realtime';

import { callAudio } from './callAudio';
import { network } from './network';
import { notifier } from './notifier';
import { recogniser } from './recogniser';
import { speaker } from './speaker';
import { tokenStore } from './tokenStore';

const socketUrl = serverAddress('/ws').replace(/^http/, 'ws');

/** The real thing behind each port, on this phone or in this browser. */
export const devicePorts: Ports = {
  callAudio,
  clock: systemClock,
  network,
  notifier,
  realtime: createRealtime({ clock: systemClock, openSocket: () => new WebSocket(socketUrl) }),
  recogniser,
  speaker,
  tokenStore,
};

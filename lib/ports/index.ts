import { createContext, use } from 'react';

import type { Clock } from '@/domain/clock';

import type { Billing } from './billing';
import type { CallAudio } from './callAudio';
import type { Network } from './network';
import type { Notifier } from './notifier';
import type { Realtime } from './realtime';
import type { Recogniser } from './recogniser';
import type { Speaker } from './speaker';
import type { TokenStore } from './tokenStore';

/** All that the app needs from outside itself. An entry point chooses what stands behind each. */
export interface Ports {
  /** Missing in a build with no store, where nothing can be bought. */
  billing?: Billing;
  callAudio: CallAudio;
  clock: Clock;
  network: Network;
  notifier: Notifier;
  realtime: Realtime;
  recogniser: Recogniser;
  speaker: Speaker;
  tokenStore: TokenStore;
}

export const PortsContext = createContext<Ports | null>(null);

export function usePorts(): Ports {
  const ports = use(PortsContext);
  if (!ports) throw new Error('usePorts needs a <Root> above it');
  return ports;
}

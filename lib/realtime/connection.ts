import type { Cancel, Clock } from '@/domain/clock';
import { SECOND_MS } from '@/domain/durations';
import type { RealtimeStatus } from '@/lib/ports/realtime';
import { CloseCode, type ServerEvent } from '@/schemas/socket';

import { openLink, type Link } from './link';

const FIRST_RETRY_MS = 250;
// A seat in a call is held for 20 s, so several tries must fit inside that.
const LONGEST_RETRY_MS = 3 * SECOND_MS;

interface ConnectionOptions {
  clock: Clock;
  openSocket: () => WebSocket;
  onStatus: (status: RealtimeStatus) => void;
  onEvent: (event: ServerEvent) => void;
  onFrame: (frame: Uint8Array) => void;
}

type Phase =
  | { name: 'stopped' }
  | { name: 'linked'; link: Link }
  | { name: 'waiting'; token: string; cancelRetry: Cancel };

/** Jittered, so that a restarted server is not met by every phone at the same instant. */
function retryDelayMs(failures: number): number {
  const ceilingMs = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** failures);
  return Math.round((ceilingMs * (1 + Math.random())) / 2);
}

/** Keeps a link open, replacing each one that is lost. */
export function createConnection(options: ConnectionOptions) {
  const { clock, onFrame } = options;
  let phase: Phase = { name: 'stopped' };
  let status: RealtimeStatus = 'closed';
  let failures = 0;

  function enter(next: Phase): void {
    if (phase.name === 'linked') phase.link.close();
    if (phase.name === 'waiting') phase.cancelRetry();
    phase = next;
  }

  function report(next: RealtimeStatus): void {
    if (next === status) return;
    status = next;
    options.onStatus(next);
  }

  function stop(reason: RealtimeStatus): void {
    enter({ name: 'stopped' });
    report(reason);
  }

  function open(token: string): void {
    const onLost = (closeCode?: number) => recover(token, closeCode);
    const link = openLink({ socket: options.openSocket(), clock, token, onEvent, onFrame, onLost });
    enter({ name: 'linked', link });
  }

  function onEvent(event: ServerEvent): void {
    if (event.type === 'ready') report('ready');
    // Not on `ready`: a link that is closed right after it must still back off.
    if (event.type === 'heartbeat') failures = 0;
    options.onEvent(event);
  }

  function recover(token: string, closeCode?: number): void {
    if (closeCode === CloseCode.signedOut) return stop('signedOut');
    if (closeCode === CloseCode.suspended) return stop('suspended');

    const cancelRetry = clock.after(retryDelayMs(failures), () => open(token));
    failures += 1;
    enter({ name: 'waiting', token, cancelRetry });
    report(status === 'ready' ? 'connecting' : 'down');
  }

  return {
    connect: (token: string) => {
      failures = 0;
      open(token);
      report('connecting');
    },
    disconnect: () => stop('closed'),
    skipWait: () => {
      if (phase.name === 'waiting') open(phase.token);
    },
    status: () => status,
    readyLink: () => (status === 'ready' && phase.name === 'linked' ? phase.link : null),
  };
}

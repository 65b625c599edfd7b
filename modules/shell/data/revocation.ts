import type { Cancel } from '@/domain/clock';
import { SECOND_MS } from '@/domain/durations';
import { cancelAll } from '@/lib/cancelAll';
import type { Ports } from '@/lib/ports';
import { onBackOnline } from '@/state/connectivity';
import { revokeEndedLogins } from '@/state/endedLogins';

// Signed out there is no socket, so nothing else would notice that the server is back.
const RETRY_EVERY_MS = 30 * SECOND_MS;

function tryRevoking(): Promise<void> {
  return revokeEndedLogins().catch(() => {});
}

/** Tells the server of each sign-out that it missed, whoever is signed in by then. */
export function keepRevokingEndedLogins({ clock, network }: Ports): Cancel {
  const tryNow = () => void tryRevoking();
  tryNow();
  return cancelAll(
    onBackOnline(tryNow),
    network.onChange(tryNow),
    clock.every(RETRY_EVERY_MS, tryRevoking)
  );
}

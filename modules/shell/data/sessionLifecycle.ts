import type { Cancel } from '@/domain/clock';
import { cancelAll } from '@/lib/cancelAll';
import type { Ports } from '@/lib/ports';
import type { SignedIn } from '@/schemas/accounts';
import { wipeAccountStorage } from '@/state/accountStorage';
import { signIn } from '@/state/session';
import { setSession, tokenOf, useSession } from '@/state/sessionStore';

import { watchConnectivity } from './connectivityWatch';
import { keepOfflineCache } from './offlineCache';
import { keepProfileFresh } from './profileSync';
import { keepRevokingEndedLogins } from './revocation';
import {
  forgetSavedSession,
  onAccountChangedInOtherTab,
  readSavedSession,
  rememberProfile,
} from './savedSession';

/** Starts all that runs for one account, and returns the way to end it. */
function beginAccount(ports: Ports, { token, profile }: SignedIn): Cancel {
  const { clock, realtime, tokenStore } = ports;
  void tokenStore.write(token);
  realtime.connect(token);
  return cancelAll(
    realtime.disconnect,
    keepOfflineCache(clock),
    keepProfileFresh(realtime, profile),
    watchConnectivity(ports)
  );
}

function followProfile({ realtime }: Ports, { token, profile }: SignedIn): void {
  void rememberProfile(profile);
  const isSuspensionLifted = realtime.status() === 'suspended' && profile.status === 'active';
  if (isSuspensionLifted) realtime.connect(token);
}

async function restore({ tokenStore }: Ports): Promise<void> {
  const saved = await readSavedSession(tokenStore);
  if (saved) await signIn(saved);
  else setSession({ status: 'signedOut' });
}

/** Restores the last session, then makes the device follow each sign-in and sign-out. */
export function runSession(ports: Ports): Cancel {
  let endAccount: Cancel | undefined;
  setSession({ status: 'restoring' });

  const stopFollowing = useSession.subscribe((session, previous) => {
    if (session.status === 'signedIn') followProfile(ports, session);
    if (tokenOf(session) === tokenOf(previous)) return;

    endAccount?.();
    endAccount = session.status === 'signedIn' ? beginAccount(ports, session) : undefined;
    if (session.status === 'signedOut') {
      void forgetSavedSession(ports.tokenStore);
      void wipeAccountStorage();
    }
  });

  // If the keychain cannot be read, signing in again finds the account's drafts as they were.
  restore(ports).catch(() => setSession({ status: 'signedOut' }));
  return cancelAll(
    () => endAccount?.(),
    stopFollowing,
    keepRevokingEndedLogins(ports),
    onAccountChangedInOtherTab(() => location.reload())
  );
}

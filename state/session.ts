import type { Profile, SignedIn } from '@/schemas/accounts';

import { openAccountStorage } from './accountStorage';
import { endLogin } from './endedLogins';
import { queryClient, trpc } from './server';
import { setSession, tokenOf, useSession } from './sessionStore';

export { useSession };

export async function signIn(signedIn: SignedIn): Promise<void> {
  await openAccountStorage(signedIn.profile.id);
  setSession({ status: 'signedIn', ...signedIn });
}

/** The device forgets the account at once, whether or not the server can be told. */
export function signOut(): void {
  const token = tokenOf(useSession.getState());
  if (token) endLogin(token).catch(() => {});
  setSession({ status: 'signedOut' });
}

export function setProfile(profile: Profile): void {
  const session = useSession.getState();
  if (session.status !== 'signedIn' || session.profile.id !== profile.id) return;
  // A read that is still on its way is older than this.
  void queryClient.cancelQueries(trpc.profile.get.queryFilter());
  queryClient.setQueryData(trpc.profile.get.queryKey(), profile);
}

export function refreshProfile(): Promise<void> {
  return queryClient.invalidateQueries(trpc.profile.get.queryFilter());
}

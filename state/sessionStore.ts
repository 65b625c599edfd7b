import { create } from 'zustand';

import type { Profile, SignedIn } from '@/schemas/accounts';

export type Session =
  { status: 'restoring' } | { status: 'signedOut' } | ({ status: 'signedIn' } & SignedIn);

export const useSession = create<Session>(() => ({ status: 'restoring' }));

export function setSession(session: Session): void {
  useSession.setState(session, true);
}

export function replaceProfile(profile: Profile): void {
  const session = useSession.getState();
  if (session.status === 'signedIn' && session.profile !== profile) {
    setSession({ ...session, profile });
  }
}

export function tokenOf(session: Session): string | null {
  return session.status === 'signedIn' ? session.token : null;
}

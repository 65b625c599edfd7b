import type { Profile } from '@/schemas/accounts';
import { useSession, type Session } from '@/state/sessionStore';

let lastSeen: Profile | undefined;

// A screen on its way out may be drawn once more after sign-out.
function latestProfile(session: Session): Profile | undefined {
  if (session.status === 'signedIn') lastSeen = session.profile;
  return lastSeen;
}

export function useProfile(): Profile {
  const profile = useSession(latestProfile);
  if (!profile) throw new Error('useProfile is for signed-in screens');
  return profile;
}

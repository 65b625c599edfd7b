import type { Session } from '@/state/sessionStore';

/** Which part of the app a session may see. */
type Stage = 'signedOut' | 'suspended' | 'onboarding' | 'inside';

export function stageOf(session: Session): Stage {
  if (session.status !== 'signedIn') return 'signedOut';
  if (session.profile.status !== 'active') return 'suspended';
  return session.profile.isOnboarded ? 'inside' : 'onboarding';
}

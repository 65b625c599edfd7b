import type { Profile } from '@/schemas/accounts';

import { Refusal } from './refusal';

export function requireSignedIn(profile: Profile | undefined): Profile {
  if (!profile) throw new Refusal('UNAUTHORIZED', 'server:refusals.signedOut');
  return profile;
}

export function requireActive(profile: Profile | undefined): Profile {
  const signedIn = requireSignedIn(profile);
  if (signedIn.status !== 'active') throw new Refusal('FORBIDDEN', 'server:refusals.suspended');
  return signedIn;
}

export function requireOnboarded(profile: Profile | undefined): Profile {
  const active = requireActive(profile);
  if (!active.isOnboarded) throw new Refusal('FORBIDDEN', 'server:refusals.profileNeeded');
  return active;
}

/** Guards whatever would carry a learner's words or pictures to other people. */
export function requireUnmuted({ isMuted }: Profile): void {
  if (isMuted) throw new Refusal('FORBIDDEN', 'safety:refusals.muted');
}

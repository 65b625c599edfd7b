import { useState } from 'react';

import type { Profile } from '@/schemas/accounts';
import { useSession } from '@/state/session';

export function useProfile(): Profile {
  const current = useSession((session) => (session.status === 'signedIn' ? session.profile : null));
  // A sheet or a screen on its way out may be drawn once more after sign-out.
  const [atMount] = useState(current);
  const profile = current ?? atMount;
  if (!profile) throw new Error('useProfile is for signed-in screens');
  return profile;
}

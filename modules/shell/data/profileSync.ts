import { QueryObserver } from '@tanstack/react-query';

import type { Cancel } from '@/domain/clock';
import { cancelAll } from '@/lib/cancelAll';
import type { Realtime } from '@/lib/ports/realtime';
import type { Profile } from '@/schemas/accounts';
import { queryClient, trpc } from '@/state/server';
import { refreshProfile, setProfile } from '@/state/session';
import { replaceProfile, setSession } from '@/state/sessionStore';

/** Keeps the session's profile as the server has it, and acts on the server's verdicts. */
export function keepProfileFresh(realtime: Realtime, lastKnown: Profile): Cancel {
  setProfile(lastKnown);
  const observer = new QueryObserver(queryClient, trpc.profile.get.queryOptions());

  return cancelAll(
    observer.subscribe(({ data }) => {
      if (data) replaceProfile(data);
    }),
    realtime.on('profile.changed', () => void refreshProfile()),
    realtime.onStatus((status) => {
      if (status === 'suspended') void refreshProfile();
      if (status === 'signedOut') setSession({ status: 'signedOut' });
    })
  );
}

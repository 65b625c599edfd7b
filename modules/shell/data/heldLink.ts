import { addEventListener, getLinkingURL } from 'expo-linking';
import { useRouter } from 'expo-router';
import { useEffect } from 'react';

import type { Cancel } from '@/domain/clock';
import { cancelAll } from '@/lib/cancelAll';
import { useSession } from '@/state/session';

import { destinationOf } from '../logic/links';
import { stageOf } from '../logic/stage';

let heldPath: string | null = null;

function holdIfOutside(url: string | null): void {
  if (stageOf(useSession.getState()) !== 'inside') heldPath = destinationOf(url) ?? heldPath;
}

/** Remembers a link that was opened before its screen could be. Call it before the restore ends. */
export function holdLinks(): Cancel {
  const launchUrl = getLinkingURL();
  const laterLinks = addEventListener('url', ({ url }) => holdIfOutside(url));
  return cancelAll(
    () => laterLinks.remove(),
    useSession.subscribe((session, previous) => {
      const isRestored = previous.status === 'restoring' && session.status !== 'restoring';
      if (isRestored) holdIfOutside(launchUrl);
    })
  );
}

export function useFollowHeldLink(): void {
  const router = useRouter();
  useEffect(() => {
    if (heldPath) router.navigate(heldPath);
    heldPath = null;
  }, [router]);
}

import { create } from 'zustand';

import type { Cancel } from '@/domain/clock';

export type Connectivity = 'online' | 'slow' | 'offline';

const useEvidence = create(() => ({ isReachable: true, isSlow: false }));

/** Requests, the socket and the device all report here, and the latest word stands. */
export function reportReachable(isReachable: boolean): void {
  useEvidence.setState({ isReachable });
}

export function reportSlow(isSlow: boolean): void {
  useEvidence.setState({ isSlow });
}

export function onBackOnline(listener: () => void): Cancel {
  return useEvidence.subscribe((now, before) => {
    if (now.isReachable && !before.isReachable) listener();
  });
}

export function useConnectivity(): Connectivity {
  return useEvidence(({ isReachable, isSlow }) => {
    if (!isReachable) return 'offline';
    return isSlow ? 'slow' : 'online';
  });
}

import { create } from 'zustand';

import type { Cancel } from '@/domain/clock';

type Connectivity = 'online' | 'slow' | 'failing' | 'offline';

const useEvidence = create(() => ({ isReachable: true, isSlow: false, isFailing: false }));

/** Requests, the socket and the device all report here, and the latest word stands. */
export function reportReachable(isReachable: boolean): void {
  useEvidence.setState({ isReachable });
}

export function reportSlow(isSlow: boolean): void {
  useEvidence.setState({ isSlow });
}

/** The server answers, but with faults in place of what an open screen asked for. */
export function reportFailing(isFailing: boolean): void {
  useEvidence.setState({ isFailing });
}

export function onBackOnline(listener: () => void): Cancel {
  return useEvidence.subscribe((now, before) => {
    if (now.isReachable && !before.isReachable) listener();
  });
}

export function useConnectivity(): Connectivity {
  return useEvidence(({ isReachable, isSlow, isFailing }) => {
    if (!isReachable) return 'offline';
    if (isFailing) return 'failing';
    return isSlow ? 'slow' : 'online';
  });
}

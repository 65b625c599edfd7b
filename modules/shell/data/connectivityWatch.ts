import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import type { Cancel } from '@/domain/clock';
import { SECOND_MS } from '@/domain/durations';
import { cancelAll } from '@/lib/cancelAll';
import type { Ports } from '@/lib/ports';
import { onBackOnline, reportReachable, reportSlow } from '@/state/connectivity';
import { queryClient } from '@/state/server';

const SLOW_AFTER_MS = 4 * SECOND_MS;

function catchUp(): void {
  void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
}

function watchSocket({ realtime }: Ports): Cancel {
  return cancelAll(
    realtime.on('heartbeat', () => reportReachable(true)),
    realtime.on('ready', () => {
      // No event told of what changed until now, so even a read on its way may be out of date.
      void queryClient.invalidateQueries();
      reportReachable(true);
    }),
    realtime.onStatus((status) => {
      if (status === 'down') reportReachable(false);
    })
  );
}

function watchNetwork({ network, realtime }: Ports): Cancel {
  return network.onChange((isConnected) => {
    // Having a network proves nothing: only an answer from the server counts as online.
    if (!isConnected) reportReachable(false);
    realtime.check();
  });
}

function watchForeground({ realtime }: Ports): Cancel {
  const subscription = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') realtime.check();
  });
  return () => subscription.remove();
}

function watchSlowReads({ clock }: Ports): Cancel {
  let cancelWait: Cancel | null = null;

  function settle(): void {
    cancelWait?.();
    cancelWait = null;
    reportSlow(false);
  }

  const stopWatching = queryClient.getQueryCache().subscribe(({ type }) => {
    if (type !== 'updated' && type !== 'removed') return;
    if (queryClient.isFetching() === 0) settle();
    else cancelWait ??= clock.after(SLOW_AFTER_MS, () => reportSlow(true));
  });
  return cancelAll(settle, stopWatching);
}

/** Tells online from slow from offline, and reads again what may have changed in a gap. */
export function watchConnectivity(ports: Ports): Cancel {
  return cancelAll(
    onBackOnline(catchUp),
    onBackOnline(ports.realtime.check),
    watchSocket(ports),
    watchNetwork(ports),
    watchForeground(ports),
    watchSlowReads(ports)
  );
}

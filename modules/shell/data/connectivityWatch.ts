import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import type { Cancel } from '@/domain/clock';
import { cancelAll } from '@/lib/cancelAll';
import type { Ports } from '@/lib/ports';
import { onBackOnline, reportReachable } from '@/state/connectivity';
import { queryClient } from '@/state/server';

import { watchFailedReads, watchSlowReads } from './readWatch';

function catchUp(): void {
  void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
}

/** Also what is on its way. An invalidation restarts such a read, but only joins a first one. */
async function rereadAll(): Promise<void> {
  const firstReads = queryClient
    .getQueryCache()
    .findAll({ fetchStatus: 'fetching', predicate: ({ state }) => state.data === undefined });
  await queryClient.invalidateQueries();
  await queryClient.invalidateQueries({ predicate: (query) => firstReads.includes(query) });
}

function watchSocket({ realtime }: Ports): Cancel {
  return cancelAll(
    realtime.on('heartbeat', () => reportReachable(true)),
    realtime.on('ready', () => {
      // No event told of what changed until now.
      void rereadAll();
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

/** Tells online from slow from offline, and reads again what may have changed in a gap. */
export function watchConnectivity(ports: Ports): Cancel {
  return cancelAll(
    onBackOnline(catchUp),
    onBackOnline(ports.realtime.check),
    watchSocket(ports),
    watchNetwork(ports),
    watchForeground(ports),
    watchSlowReads(ports),
    watchFailedReads(ports)
  );
}

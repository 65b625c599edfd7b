import { QueryClient } from '@tanstack/react-query';
import { createTRPCOptionsProxy } from '@trpc/tanstack-react-query';

import { settings } from '@/config/settings';
import { systemClock } from '@/domain/clock';
import { createClients, isServerFault, type Api } from '@/lib/api';

import { reportReachable } from './connectivity';
import { setSession, tokenOf, useSession } from './sessionStore';

const UNAUTHORIZED = 401;
const FORBIDDEN = 403;

const readToken = () => tokenOf(useSession.getState());

function onAnswer(status: number, sentToken: string | null): void {
  reportReachable(true);
  // A late answer to the last account's request says nothing about this one.
  if (sentToken === null || sentToken !== readToken()) return;
  if (status === UNAUTHORIZED) setSession({ status: 'signedOut' });
  if (status === FORBIDDEN) recheckStanding();
}

/** The account may have been suspended or muted since the profile was last read. */
function recheckStanding(): void {
  void queryClient.invalidateQueries(trpc.profile.get.queryFilter(), { cancelRefetch: false });
}

export const { api, http } = createClients({
  serverUrl: settings.serverUrl,
  clock: systemClock,
  readToken,
  onAnswer,
  onUnreachable: () => reportReachable(false),
});

export const queryClient = new QueryClient({
  defaultOptions: {
    // Offline, a call fails at once instead of pausing, so that a screen can say so.
    queries: {
      networkMode: 'always',
      retry: (failures, error) => failures < 1 && isServerFault(error),
      // What is collected also leaves the offline cache, which keeps its own bound.
      gcTime: Infinity,
    },
    mutations: { networkMode: 'always' },
  },
});

export const trpc = createTRPCOptionsProxy<Api>({ client: api, queryClient });

import { createTRPCClient, httpLink } from '@trpc/client';

import type { Api } from '@/backend/trpc/api';

import { openSocket } from './socket';

/** Talks to a server as the app does, signed in with `token` if there is one. */
export function clientOf(serverUrl: string, token = '') {
  const headers: Record<string, string> = token ? { authorization: `Bearer ${token}` } : {};

  return {
    token,
    headers,
    api: createTRPCClient<Api>({ links: [httpLink({ url: `${serverUrl}/trpc`, headers })] }),

    async post(path: string, json: unknown = {}) {
      const response = await fetch(serverUrl + path, {
        method: 'POST',
        headers: { ...headers, 'content-type': 'application/json' },
        body: JSON.stringify(json),
      });
      return { status: response.status, body: await response.json() };
    },

    async connect() {
      const socket = await openSocket(serverUrl);
      socket.send({ type: 'auth', token });
      await socket.next('ready');
      return socket;
    },
  };
}

/** For `expect(call).rejects.toMatchObject(refusal('billing:refusals.noCredit'))`. */
export function refusal(reason: string) {
  return { data: { refusal: { reason } } };
}

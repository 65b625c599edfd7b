import { createTRPCClient, httpBatchLink, httpLink, splitLink } from '@trpc/client';
import type { TRPCClient } from '@trpc/client';

import type { Api } from '@/backend/trpc/api';
import { MINUTE_MS, SECOND_MS } from '@/domain/durations';
import { MAX_CALLS_PER_BATCH } from '@/domain/limits';

import { RequestError } from './failure';
import { createTransport, type Transport, type TransportOptions } from './transport';

const READ_TIMEOUT_MS = 15 * SECOND_MS;
// A write may wait for a slow language model, or carry a photo.
const WRITE_TIMEOUT_MS = 3 * MINUTE_MS;

export type ApiClient = TRPCClient<Api>;

interface ClientOptions extends TransportOptions {
  serverUrl: string;
}

interface HttpOptions {
  json?: unknown;
  body?: BodyInit;
  timeoutMs?: number;
  signal?: AbortSignal;
}

function createProcedureClient(url: string, transport: Transport): ApiClient {
  function fetchWithin(timeoutMs: number) {
    return async (address: RequestInfo | URL, init?: RequestInit) => {
      // tRPC asks for the signature of `fetch`, and always passes a string.
      const { ok, body } = await transport(address as string, { ...init, timeoutMs });
      return { ok, json: () => Promise.resolve(body) };
    };
  }

  // A batch is as slow as its slowest call, so each mutation travels alone.
  const link = splitLink<Api>({
    condition: ({ type }) => type === 'query',
    true: httpBatchLink({
      url,
      maxItems: MAX_CALLS_PER_BATCH,
      fetch: fetchWithin(READ_TIMEOUT_MS),
    }),
    false: httpLink({ url, fetch: fetchWithin(WRITE_TIMEOUT_MS) }),
  });
  return createTRPCClient<Api>({ links: [link] });
}

/** `api` calls the tRPC procedures, and `http` the few plain routes beside them. */
export function createClients({ serverUrl, ...transportOptions }: ClientOptions) {
  const transport = createTransport(transportOptions);

  async function http<Reply = unknown>(
    method: 'GET' | 'POST' | 'PUT' | 'DELETE',
    path: string,
    { json, body, signal, timeoutMs = WRITE_TIMEOUT_MS }: HttpOptions = {}
  ): Promise<Reply> {
    const content =
      json === undefined
        ? { body }
        : { body: JSON.stringify(json), headers: { 'Content-Type': 'application/json' } };
    const answer = await transport(serverUrl + path, { method, signal, timeoutMs, ...content });
    if (!answer.ok) throw new RequestError({ kind: 'unexpected' });
    // Our own server's answers are trusted here as they are over tRPC.
    return answer.body as Reply;
  }

  return { api: createProcedureClient(`${serverUrl}/trpc`, transport), http };
}

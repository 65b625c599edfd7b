import * as z from 'zod';

import type { Clock } from '@/domain/clock';

import { refusalBodySchema, RequestError } from './failure';

export interface TransportOptions {
  clock: Clock;
  readToken: () => string | null;
  /** Told of each answer, with the token that its request carried. */
  onAnswer: (status: number, token: string | null) => void;
  onUnreachable: () => void;
}

interface Outgoing extends RequestInit {
  timeoutMs: number;
}

interface Answer {
  status: number;
  ok: boolean;
  body: unknown;
}

export type Transport = (url: string, request: Outgoing) => Promise<Answer>;

const refusedRequestSchema = z.object({ error: refusalBodySchema });

/** Throws on all but JSON: such a page is from a proxy or a Wi-Fi portal, not from our server. */
async function fetchJson(url: string, init: RequestInit): Promise<Answer> {
  const response = await fetch(url, init);
  const { status, ok } = response;
  const body: unknown = status === 204 ? null : await response.json();
  return { status, ok, body };
}

/** The one way out for HTTP: adds the token, bounds the wait, and names what went wrong. */
export function createTransport(options: TransportOptions): Transport {
  async function fetchInTime(url: string, { timeoutMs, signal, ...init }: Outgoing) {
    const attempt = new AbortController();
    const abort = () => attempt.abort();
    const cancelTimeout = options.clock.after(timeoutMs, abort);
    if (signal?.aborted) abort();
    signal?.addEventListener('abort', abort);
    try {
      return await fetchJson(url, { ...init, signal: attempt.signal });
    } catch (cause) {
      if (signal?.aborted) throw cause;
      options.onUnreachable();
      throw new RequestError({ kind: 'unreachable', isTimeout: attempt.signal.aborted }, { cause });
    } finally {
      cancelTimeout();
      signal?.removeEventListener('abort', abort);
    }
  }

  /** Not even an error comes back, since its handler may save the last account's text as a draft. */
  function dropIfReplaced(sentToken: string | null): Promise<never> | undefined {
    const token = options.readToken();
    const isReplaced = sentToken !== null && token !== null && token !== sentToken;
    return isReplaced ? new Promise(() => {}) : undefined;
  }

  return async (url, request) => {
    const token = options.readToken();
    const headers = new Headers(request.headers);
    if (token) headers.set('Authorization', `Bearer ${token}`);

    const answer = await fetchInTime(url, { ...request, headers }).finally(() =>
      dropIfReplaced(token)
    );
    options.onAnswer(answer.status, token);
    if (answer.ok) return answer;

    const refusal = refusedRequestSchema.safeParse(answer.body).data?.error;
    if (refusal) throw new RequestError({ kind: 'refusal', refusal });
    return answer;
  };
}

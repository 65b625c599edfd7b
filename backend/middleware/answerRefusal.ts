import { getHTTPStatusCodeFromError } from '@trpc/server/http';
import type { Context } from 'hono';

import { toRefusal } from '../platform';
import type { HttpEnv } from './requestScope';

export function answerRefusal(error: Error, c: Context<HttpEnv>): Response {
  const refusal = toRefusal(error, c.get('platform').logger);
  const { retryAfterSeconds } = refusal.body.values;

  return Response.json(
    { error: refusal.body },
    {
      status: getHTTPStatusCodeFromError(refusal),
      headers: retryAfterSeconds ? { 'Retry-After': String(retryAfterSeconds) } : {},
    }
  );
}

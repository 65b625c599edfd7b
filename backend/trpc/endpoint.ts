import { fetchRequestHandler } from '@trpc/server/adapters/fetch';
import type { Handler } from 'hono';

import { MAX_CALLS_PER_BATCH } from '@/domain/limits';

import { loginOfRequest } from '../features/accounts';
import type { HttpEnv } from '../middleware/requestScope';
import { api } from './api';

export const trpcEndpoint: Handler<HttpEnv> = async (c) => {
  const login = await loginOfRequest(c.get('platform'), c.req);

  return fetchRequestHandler({
    endpoint: '/trpc',
    req: c.req.raw,
    router: api,
    maxBatchSize: MAX_CALLS_PER_BATCH,
    createContext: () => ({ platform: c.get('platform'), caller: login?.profile }),
    responseMeta: () => ({ headers: new Headers({ 'Cache-Control': 'no-store' }) }),
  });
};

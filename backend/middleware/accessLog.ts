import type { MiddlewareHandler } from 'hono';

import type { HttpEnv } from './requestScope';

/** The query string is left out, because a tRPC query carries its input there. */
export const accessLog: MiddlewareHandler<HttpEnv> = async (c, next) => {
  const startedMs = performance.now();
  await next();

  const durationMs = Math.round(performance.now() - startedMs);
  const { method, path } = c.req;
  c.get('platform').logger.info({ method, path, status: c.res.status, durationMs }, 'request');
};

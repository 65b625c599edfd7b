import type { MiddlewareHandler } from 'hono';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';

import { tooFrequent } from '../platform/refusal';
import type { HttpEnv } from './requestScope';

/** Counted in memory, so that a flood is turned away before it reaches the database. */
export function floodGuard(requestsPerMinute: number): MiddlewareHandler<HttpEnv> {
  const limiter = new RateLimiterMemory({ points: requestsPerMinute, duration: 60 });

  return async (c, next) => {
    await limiter.consume(c.get('clientIp')).catch(({ msBeforeNext }: RateLimiterRes) => {
      throw tooFrequent(msBeforeNext);
    });
    await next();
  };
}

import type { HttpBindings } from '@hono/node-server';
import type { Context, MiddlewareHandler } from 'hono';

import type { Platform } from '../platform';

export interface HttpEnv {
  Bindings: HttpBindings;
  Variables: { platform: Platform; requestId: string; clientIp: string };
}

// Each proxy appends the address that it saw. Anything further left is the client's own claim.
function clientIpOf(c: Context<HttpEnv>, trustedProxies: number): string {
  const peer = c.env.incoming.socket.remoteAddress ?? 'unknown';
  if (trustedProxies === 0) return peer;
  return c.req.header('x-forwarded-for')?.split(',').at(-trustedProxies)?.trim() ?? peer;
}

/** Hands each request the platform, with a logger that carries the request's id. */
export function requestScope(platform: Platform): MiddlewareHandler<HttpEnv> {
  return (c, next) => {
    const logger = platform.logger.child({ requestId: c.get('requestId') });
    c.set('platform', { ...platform, logger });
    c.set('clientIp', clientIpOf(c, platform.settings.TRUSTED_PROXIES));
    return next();
  };
}

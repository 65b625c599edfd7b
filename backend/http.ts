import { Hono } from 'hono';
import { requestId } from 'hono/request-id';

import { accessLog } from './middleware/accessLog';
import { answerRefusal } from './middleware/answerRefusal';
import { bodyUpTo, MAX_JSON_BYTES } from './middleware/body';
import { browserPolicy } from './middleware/browserPolicy';
import { floodGuard } from './middleware/floodGuard';
import { requestScope, type HttpEnv } from './middleware/requestScope';
import { webApp } from './middleware/webApp';
import { notFound, type Platform } from './platform';
import { trpcEndpoint } from './trpc/endpoint';

export function createHttpApp(
  platform: Platform,
  featureRoutes: Hono<HttpEnv>[],
  webRoot: string | undefined
): Hono<HttpEnv> {
  const app = new Hono<HttpEnv>();

  app.use(requestId({ limitLength: 64 }));
  app.use(requestScope(platform));
  app.use(accessLog);
  app.use(browserPolicy);
  app.get('/health', (c) => c.json({ status: 'ok' }));
  app.get('/ready', (c) => {
    const status = platform.health.status();
    return c.json({ status }, status === 'ready' ? 200 : 503);
  });

  app.use(floodGuard(platform.settings.REQUESTS_PER_IP_MINUTE));
  for (const routes of featureRoutes) app.route('/', routes);
  // Even to find that a query has no body, the limit would build a whole `Request`, which is slow.
  app.get('/trpc/*', trpcEndpoint);
  app.all('/trpc/*', bodyUpTo(MAX_JSON_BYTES), trpcEndpoint);
  if (webRoot) app.route('/', webApp(webRoot));

  app.notFound((c) => answerRefusal(notFound(), c));
  app.onError(answerRefusal);
  return app;
}

import { Hono } from 'hono';
import { cors } from 'hono/cors';
import * as z from 'zod';

import { readBody } from '@/backend/middleware/body';
import type { HttpEnv } from '@/backend/middleware/requestScope';
import { parseInput } from '@/backend/platform/refusal';
import { SECOND_MS } from '@/domain/durations';
import { emailSchema } from '@/schemas/accounts';

import type { Mailbox } from './stand-ins/mailbox';
import { createStoreRoutes } from './stand-ins/store/routes';
import { TEST_LOGINS } from './testLogins';

const advanceSchema = z.object({ advanceSeconds: z.number().min(0).max(1e9) });

interface DevTools {
  mailbox: Mailbox;
  tutorIsStandIn: boolean;
  advance: (ms: number) => Promise<void>;
}

// Expo serves the dev app from another port of the same host.
const allowSameHost = cors({
  origin(origin, c) {
    const isSameHost = URL.parse(origin)?.hostname === new URL(c.req.url).hostname;
    return isSameHost ? origin : null;
  },
  maxAge: 600,
});

export function createDevRoutes({ mailbox, tutorIsStandIn, advance }: DevTools): Hono<HttpEnv> {
  const routes = new Hono<HttpEnv>();
  routes.use(allowSameHost);
  routes.route('/', createStoreRoutes());

  routes.get('/dev/info', (c) => c.json({ tutorIsStandIn }));
  routes.get('/dev/logins', (c) => c.json(Object.values(TEST_LOGINS)));
  routes.get('/dev/mail', (c) => {
    const address = parseInput(emailSchema, c.req.query('to'));
    return c.json(mailbox.mailTo(address));
  });
  routes.post('/dev/clock', async (c) => {
    const { advanceSeconds } = await readBody(c, advanceSchema);
    await advance(advanceSeconds * SECOND_MS);
    return c.json({ now: c.get('platform').clock.now() });
  });

  return routes;
}

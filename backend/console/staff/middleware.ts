import { getCookie } from 'hono/cookie';
import { createMiddleware } from 'hono/factory';
import { HTTPException } from 'hono/http-exception';

import type { HttpEnv } from '@/backend/middleware/requestScope';
import { fingerprint } from '@/backend/platform';

import { readForm } from '../inputs';
import { findModerator, type Moderator } from './service';

export const STAFF_COOKIE = 'saywren_staff';

export type StaffEnv = HttpEnv & { Variables: { moderator: Moderator } };

/** Evidence must not stay behind in a browser after its moderator has signed out. */
export const neverCached = createMiddleware<HttpEnv>(async (c, next) => {
  c.header('Cache-Control', 'no-store');
  await next();
});

export const staffOnly = createMiddleware<StaffEnv>(async (c, next) => {
  const moderator = await findModerator(c.get('platform'), getCookie(c, STAFF_COOKIE) ?? '');
  if (!moderator) return c.redirect('/console/sign-in', 303);

  if (c.req.method === 'POST') {
    const { formToken = '' } = await readForm(c.req);
    // Hashed first, so that the time of the comparison tells nothing.
    if (fingerprint(formToken) !== fingerprint(moderator.formToken)) throw new HTTPException(403);
  }
  c.set('moderator', moderator);
  return next();
});

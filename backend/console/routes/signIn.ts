import { Hono } from 'hono';
import { deleteCookie, setCookie } from 'hono/cookie';

import type { HttpEnv } from '@/backend/middleware/requestScope';
import { parseInput } from '@/backend/platform/refusal';
import { SECOND_MS } from '@/domain/durations';
import { emailSchema } from '@/schemas/accounts';
import { verifyCodeSchema } from '@/schemas/signIn';

import { readForm } from '../inputs';
import { problemOf } from '../problem';
import { STAFF_COOKIE, type StaffEnv } from '../staff/middleware';
import { openStaffLogin, sendStaffCode, STAFF_LOGIN_LIFETIME_MS } from '../staff/service';
import { deleteStaffLogin } from '../staff/store';
import { codePage, emailPage } from '../views/signIn';

const COOKIE_SCOPE = { path: '/console', httpOnly: true, sameSite: 'Strict' } as const;

export const signInRoutes = new Hono<HttpEnv>();

signInRoutes.get('/sign-in', (c) => c.html(emailPage({})));

signInRoutes.post('/sign-in', async (c) => {
  const form = await readForm(c.req);
  try {
    const email = parseInput(emailSchema, form.email);
    await sendStaffCode(c.get('platform'), email, c.get('clientIp'));
    return c.html(codePage({ email }));
  } catch (error) {
    const { status, message } = problemOf(c.get('platform'), error);
    return c.html(emailPage({ email: form.email, problem: message }), status);
  }
});

signInRoutes.post('/sign-in/code', async (c) => {
  const platform = c.get('platform');
  const form = await readForm(c.req);
  try {
    const token = await openStaffLogin(platform, parseInput(verifyCodeSchema, form));
    setCookie(c, STAFF_COOKIE, token, {
      ...COOKIE_SCOPE,
      secure: new URL(platform.settings.PUBLIC_URL).protocol === 'https:',
      maxAge: STAFF_LOGIN_LIFETIME_MS / SECOND_MS,
    });
    return c.redirect('/console', 303);
  } catch (error) {
    const { status, message } = problemOf(platform, error);
    return c.html(codePage({ email: form.email, problem: message }), status);
  }
});

export const signOutRoutes = new Hono<StaffEnv>().post('/sign-out', async (c) => {
  await deleteStaffLogin(c.get('platform').db, c.get('moderator').tokenHash);
  deleteCookie(c, STAFF_COOKIE, COOKIE_SCOPE);
  return c.redirect('/console/sign-in', 303);
});

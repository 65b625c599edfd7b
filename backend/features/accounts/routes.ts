import { Hono } from 'hono';
import { createMiddleware } from 'hono/factory';

import { bodyUpTo, MAX_JSON_BYTES, readBody } from '@/backend/middleware/body';
import type { HttpEnv } from '@/backend/middleware/requestScope';
import { notFound } from '@/backend/platform';
import { requireOnboarded } from '@/backend/platform/access';
import { AVATAR_MAX_BYTES, type Profile } from '@/schemas/accounts';
import { idSchema } from '@/schemas/common';
import {
  googleSignInSchema,
  revocationSchema,
  startSignInSchema,
  verifyCodeSchema,
} from '@/schemas/signIn';

import { replaceAvatar } from './avatars/service';
import { findAvatarImage } from './avatars/store';
import { redeemCode, sendCode } from './codes/service';
import { emailVerifiedByGoogle } from './logins/google';
import { closeLogin, loginOfRequest, openLogin, revokeLogin } from './logins/service';

const learnersOnly = createMiddleware<HttpEnv & { Variables: { learner: Profile } }>(
  async (c, next) => {
    const login = await loginOfRequest(c.get('platform'), c.req);
    c.set('learner', requireOnboarded(login?.profile));
    await next();
  }
);

export const accountRoutes = new Hono<HttpEnv>();

accountRoutes.use('/auth/*', bodyUpTo(MAX_JSON_BYTES));

accountRoutes.post('/auth/email/start', async (c) => {
  await sendCode(c.get('platform'), await readBody(c, startSignInSchema), c.get('clientIp'));
  return c.json({ sent: true });
});

accountRoutes.post('/auth/email/verify', async (c) => {
  const request = await readBody(c, verifyCodeSchema);
  await redeemCode(c.get('platform'), 'app', request);
  return c.json(await openLogin(c.get('platform'), request.email));
});

accountRoutes.post('/auth/google', async (c) => {
  const { idToken } = await readBody(c, googleSignInSchema);
  const email = await emailVerifiedByGoogle(c.get('platform'), idToken);
  return c.json(await openLogin(c.get('platform'), email));
});

accountRoutes.post('/auth/sign-out', async (c) => {
  const login = await loginOfRequest(c.get('platform'), c.req);
  if (login) await closeLogin(c.get('platform'), login);
  return c.json({ signedOut: true });
});

accountRoutes.post('/auth/revoke', async (c) => {
  const { tokenDigest } = await readBody(c, revocationSchema);
  await revokeLogin(c.get('platform'), tokenDigest);
  return c.json({ signedOut: true });
});

accountRoutes.put('/avatar', learnersOnly, bodyUpTo(AVATAR_MAX_BYTES), async (c) => {
  const upload = Buffer.from(await c.req.arrayBuffer());
  return c.json(await replaceAvatar(c.get('platform'), c.get('learner').id, upload));
});

accountRoutes.get('/avatars/:id', async (c) => {
  const id = idSchema.safeParse(c.req.param('id')).data;
  const image = id && (await findAvatarImage(c.get('platform').db, id));
  if (!image) throw notFound();

  return c.body(new Uint8Array(image), 200, {
    'Content-Type': 'image/webp',
    'Cache-Control': 'private, max-age=604800, immutable',
  });
});

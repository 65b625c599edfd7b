import sharp from 'sharp';

import { lastCodeFor } from '@/tests/support/console';
import { PROFILE_FORM } from '@/tests/support/server';
import { openSocket } from '@/tests/support/socket';

import { ALLOWED, event, forEveryone, mutation, MUTED, query, route } from '../rows';

const picture = () =>
  sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
    .png()
    .toBuffer();
const json = (body) => ({ body: JSON.stringify(body) });

export const rows = [
  route('GET', '/health', forEveryone(ALLOWED)),
  route('GET', '/ready', forEveryone(ALLOWED)),
  route('POST', '/auth/email/start', {
    input: ({ caller }) => json({ email: caller.email }),
    ...forEveryone(ALLOWED),
  }),
  route('POST', '/auth/email/verify', {
    async input({ server, owner, caller }) {
      await caller.post('/auth/email/start', { email: caller.email });
      return json({ email: owner.email, code: lastCodeFor(server, caller.email) });
    },
    ...forEveryone('accounts:refusals.codeNotValid'),
  }),
  route('POST', '/auth/google', {
    input: ({ caller }) => json({ idToken: caller.token }),
    ...forEveryone('accounts:refusals.googleNotValid'),
  }),
  route('POST', '/auth/sign-out', forEveryone(ALLOWED)),
  route('POST', '/auth/revoke', {
    input: () => json({ tokenDigest: '0'.repeat(64) }),
    ...forEveryone(ALLOWED),
  }),
  route('PUT', '/avatar', {
    input: async () => ({ body: await picture() }),
    stranger: ALLOWED,
    muted: MUTED,
  }),
  // An image cannot carry a token, so its address is the secret.
  route('GET', '/avatars/:id', {
    async input({ server, owner: { headers } }) {
      const upload = await fetch(`${server.url}/avatar`, {
        method: 'PUT',
        headers,
        body: await picture(),
      });
      return { param: (await upload.json()).avatarUrl.split('/').at(-1) };
    },
    ...forEveryone(ALLOWED),
  }),

  query('profile.get', { stranger: ALLOWED, suspended: ALLOWED }),
  mutation('profile.save', { input: () => PROFILE_FORM, stranger: ALLOWED }),
  mutation('profile.setPreferences', { stranger: ALLOWED }),
  mutation('profile.removeAvatar', { stranger: ALLOWED }),
  mutation('account.export', { stranger: ALLOWED }),
  mutation('account.delete', { input: () => ({ confirmation: 'DELETE' }), stranger: ALLOWED }),

  event('auth', {
    async input({ server, caller }) {
      await caller.socket.close();
      caller.socket = await openSocket(server.url);
      return {
        // Read when it is sent, by which time "nobody" has none.
        get token() {
          return caller.token;
        },
      };
    },
    stranger: ALLOWED,
  }),
  event('heartbeat', { stranger: ALLOWED }),
];

import { generateKeyPairSync } from 'node:crypto';

import { createLocalJWKSet, SignJWT, UnsecuredJWT } from 'jose';

import { startTestServer } from '@/tests/support/server';
import { serverForFile } from '@/tests/support/serverForFile';

const newKeys = () => generateKeyPairSync('rsa', { modulusLength: 2048 });
const google = newKeys();
const googleKeys = createLocalJWKSet({ keys: [{ ...google.publicKey.export({ format: 'jwk' }) }] });

const server = serverForFile({
  ports: { googleKeys },
  environment: { GOOGLE_CLIENT_IDS: 'web-client, ios-client' },
});

const claims = (changes = {}) => ({
  iss: 'https://accounts.google.com',
  aud: 'ios-client',
  exp: server.clock.now().getTime() / 1000 + 60,
  email: 'ana@example.com',
  email_verified: true,
  ...changes,
});
const sign = (payload, key = google.privateKey) =>
  new SignJWT(payload).setProtectedHeader({ alg: 'RS256' }).sign(key);
const signInWith = (idToken) => server.nobody.post('/auth/google', { idToken });

test('one verified address is one account, by code or by Google', async () => {
  const learner = await server.addLearner();
  const { body } = await signInWith(await sign(claims({ email: learner.email.toUpperCase() })));
  expect(body.profile).toEqual(learner.profile);
});

test.each([
  ['another issuer', { iss: 'https://example.com' }],
  ['another app', { aud: 'other-client' }],
  ['a past expiry', { exp: 1 }],
  ['no expiry', { exp: undefined }],
  ['an unverified address', { email_verified: false }],
  ['no address', { email: undefined }],
])('a token with %s is refused', async (_name, changes) => {
  const { status, body } = await signInWith(await sign(claims(changes)));
  expect([status, body.error.reason]).toEqual([401, 'accounts:refusals.googleNotValid']);
});

test('a token that Google did not sign is refused', async () => {
  const forged = [
    await sign(claims(), newKeys().privateKey),
    new UnsecuredJWT(claims()).encode(),
    'x',
  ];
  for (const token of forged) expect((await signInWith(token)).status).toBe(401);
});

test('a server with no client ids accepts no token', async () => {
  const unconfigured = await startTestServer({ ports: { googleKeys } });
  const { status } = await unconfigured.nobody.post('/auth/google', {
    idToken: await sign(claims()),
  });
  await unconfigured.stop();
  expect(status).toBe(401);
});

import { generateKeyPairSync } from 'node:crypto';

import { SignJWT } from 'jose';

import { expect, test } from './support';

const CLIENT_ID = 'saywren-e2e';
const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

test.use({
  profile: null,
  serverOptions: {
    environment: { GOOGLE_CLIENT_IDS: CLIENT_ID },
    ports: { googleKeys: () => publicKey },
  },
});

function idTokenFor(email, audience) {
  return new SignJWT({ email, email_verified: true })
    .setProtectedHeader({ alg: 'RS256' })
    .setIssuer('https://accounts.google.com')
    .setAudience(audience)
    .setExpirationTime('1h')
    .sign(privateKey);
}

test('Google signs in to the account with the same email, unless its token is for another app', async ({
  page,
  context,
  server,
  faults,
}) => {
  const { email } = await server.addLearner();
  let audience = 'another-app';
  // Answers in Google's place, so the request never leaves the browser.
  await context.route('https://accounts.google.com/**', async (route) => {
    const asked = new URL(route.request().url()).searchParams;
    const answer = new URLSearchParams({
      state: asked.get('state'),
      id_token: await idTokenFor(email, audience),
    });
    const body = `<script>location.replace('${asked.get('redirect_uri')}#${answer}')</script>`;
    await route.fulfill({ contentType: 'text/html', body });
  });

  await page.goto('/welcome');
  await page.getByRole('button', { name: 'Continue with Google' }).click();
  await expect(page.getByRole('alert')).toContainText('Google could not confirm this sign-in');

  audience = CLIENT_ID;
  await page.getByRole('button', { name: 'Continue with Google' }).click();
  await expect(page.getByRole('heading', { name: '¡Hola, Ana!' })).toBeVisible();

  const toGoogle = expect.stringContaining('Request: https://accounts.google.com/');
  expect(faults.splice(0)).toEqual([toGoogle, toGoogle]);
});

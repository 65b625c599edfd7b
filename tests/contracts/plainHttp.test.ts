import { secondsInDay } from 'date-fns/constants';

import { serverForFile } from '@/tests/support/serverForFile';

const server = serverForFile();

async function call(path, json, token) {
  const response = await fetch(server.url + path, {
    method: json ? 'POST' : 'GET',
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify(json),
  });
  const body = await response.json();
  return response.ok ? (body.result?.data ?? body) : { status: response.status };
}

test('a program with no client of ours goes from sign-in to deletion', async () => {
  const email = ' Ana@Example.COM ';
  await call('/auth/email/start', { email });
  const [{ text }] = await call('/dev/mail?to=ana@example.com');
  const { token } = await call('/auth/email/verify', { email, code: text.match(/\d{6}/)[0] });
  const trpc = (name, input) => call(`/trpc/${name}`, input, token);

  await trpc('profile.save', {
    displayName: 'Ana',
    spokenLangs: ['en'],
    learning: [{ lang: 'es', level: 'A2' }],
    interests: [],
    timezone: 'UTC',
    isAdult: true,
  });
  expect(await trpc('profile.get')).toMatchObject({ activeLang: 'es', status: 'active' });

  const { id: sessionId } = await trpc('tutor.start', { kind: 'chat', lang: 'es' });
  const send = (clientId) => trpc('tutor.send', { sessionId, clientId, text: 'Yo soy cansado' });
  expect(await send('unpaid')).toEqual({ status: 402 });

  await trpc('billing.redeem', await call('/dev/receipt', { productId: 'instant' }));
  for (const clientId of 'abcde') expect((await send(clientId)).corrections).toHaveLength(1);
  const { payments, ...summary } = await trpc('billing.summary');
  expect(summary).toMatchObject({
    voiceSeconds: 900,
    messages: 55,
    grants: [{ source: 'instant', usedMessages: 5, purchaseRef: payments[0].storeTxnId }],
  });
  expect(await trpc('progress.summary')).toMatchObject({ streak: 1, hours: 0 });

  await call('/dev/clock', { advanceSeconds: 7 * secondsInDay });
  expect(await trpc('billing.summary')).toMatchObject({ voiceSeconds: 0, messages: 0 });
  expect(await trpc('progress.summary')).toMatchObject({ streak: 0 });

  await trpc('account.delete', { confirmation: 'DELETE' });
  expect(await trpc('profile.get')).toEqual({ status: 401 });
});

import { once } from 'node:events';
import { createServer } from 'node:http';

import { createStoppedClock } from '@/dev/stand-ins/clock';
import { openLink } from '@/tests/e2e/support/link';
import { PROFILE_FORM } from '@/tests/support/server';
import { serverForFile } from '@/tests/support/serverForFile';

import { createClients, isRefusal, toFailure } from '..';

const server = serverForFile();
const clock = createStoppedClock();
let link;

beforeEach(async () => {
  link = await openLink(server.url);
});
afterEach(() => link.close());

function clientsFor(token, serverUrl = link.url) {
  const reports = { onAnswer: jest.fn(), onUnreachable: jest.fn() };
  return { ...reports, ...createClients({ serverUrl, clock, readToken: () => token, ...reports }) };
}

test('more queries than a batch holds are all answered', async () => {
  const { token, id } = await server.addLearner();
  const { api, onAnswer } = clientsFor(token);

  const profiles = await Promise.all(Array.from({ length: 25 }, () => api.profile.get.query()));
  expect(profiles.map((profile) => profile.id)).toEqual(Array(25).fill(id));
  expect(onAnswer).toHaveBeenCalledTimes(2);
});

test('a refusal keeps its reason, over tRPC and over plain HTTP', async () => {
  const { api, http } = clientsFor((await server.addLearner()).token);
  const caught = (error) => error;

  const overTrpc = await api.profile.save
    .mutate({ ...PROFILE_FORM, displayName: 'A' })
    .catch(caught);
  const overHttp = await http('POST', '/auth/email/start', { json: { email: 'ana@' } }).catch(
    caught
  );
  expect(isRefusal(overTrpc, 'accounts:refusals.nameLength')).toBe(true);
  expect(isRefusal(overHttp, 'accounts:refusals.emailNotValid')).toBe(true);
});

test('a token that the server does not know is reported with its 401', async () => {
  const { api, onAnswer } = clientsFor('expired');

  expect(await api.profile.get.query().catch(toFailure)).toMatchObject({ kind: 'refusal' });
  expect(onAnswer).toHaveBeenCalledWith(401, 'expired');
});

test('a cut link is unreachable at once, and a stalled one at its time limit', async () => {
  const { api, http, onUnreachable } = clientsFor(null);

  link.cut();
  expect(await api.profile.get.query().catch(toFailure)).toEqual({
    kind: 'unreachable',
    isTimeout: false,
  });

  link.stall();
  const stalled = http('GET', '/health', { timeoutMs: 10_000 }).catch(toFailure);
  await clock.advance(10_000);
  expect(await stalled).toEqual({ kind: 'unreachable', isTimeout: true });
  expect(onUnreachable).toHaveBeenCalledTimes(2);
});

test('a call that its caller gave up says nothing about the network', async () => {
  const { http, onUnreachable } = clientsFor(null);

  await expect(http('GET', '/health', { signal: AbortSignal.abort() })).rejects.toBeDefined();
  expect(onUnreachable).not.toHaveBeenCalled();
});

test('a Wi-Fi portal’s page is not taken for an answer', async () => {
  const portal = createServer((_request, response) => response.end('<h1>Hotel Wi-Fi</h1>'));
  await once(portal.listen(0, '127.0.0.1'), 'listening');
  const { api } = clientsFor(null, `http://127.0.0.1:${portal.address().port}`);

  const failure = await api.profile.get.query().catch(toFailure);
  portal.close();
  expect(failure).toMatchObject({ kind: 'unreachable' });
});

import { openPaidChat } from '@/tests/support/chat';
import { addPeer, ask, join, roomFound } from '@/tests/support/rooms';
import { serverForFile } from '@/tests/support/serverForFile';

import { createLogger } from '../platform/logger';

const server = serverForFile({
  environment: { METRICS_PORT: '0' },
  logger: createLogger('warn', { write() {} }),
});

async function readMetrics() {
  const response = await fetch(`http://127.0.0.1:${server.metricsPort}/metrics`);
  const samples = (await response.text()).matchAll(/^(\w\S*) (\S+)$/gm);
  return Object.fromEntries([...samples].map(([, name, value]) => [name, Number(value)]));
}

test('the metrics count sockets, rooms, waits, model calls and errors', async () => {
  const [ana, ben] = [await addPeer(server), await addPeer(server)];
  await ask(ana);
  await server.advance(4000);
  await ask(ben);
  for (const peer of [ana, ben]) await join(peer, await roomFound(peer));
  await (await ana.connect()).close();

  const chat = await openPaidChat(server);
  server.tutor.script({}, { status: 500 });
  await chat.send();
  await expect(chat.send()).rejects.toThrow();
  server.platform.inBackground(Promise.reject(new Error('unexpected')));

  expect(await readMetrics()).toMatchObject({
    saywren_sockets: 2,
    saywren_live_rooms: 1,
    'saywren_match_wait_seconds_count{outcome="matched"}': 2,
    'saywren_match_wait_seconds_sum{outcome="matched"}': 4,
    saywren_model_calls: 0,
    saywren_model_first_token_seconds_count: 1,
    'saywren_model_failures_total{failure="refused"}': 1,
    saywren_errors_total: 1,
    nodejs_eventloop_lag_p99_seconds: expect.any(Number),
  });
});

test('the public port has no metrics', async () => {
  expect((await fetch(`${server.url}/metrics`)).status).toBe(404);
});

import { createLocalBus } from '@/backend/adapters/localBus';
import { connectNatsBus } from '@/backend/adapters/natsBus';
import { eventually } from '@/tests/support/eventually';
import { hasNatsFor, startNats } from '@/tests/support/nats';
import { proxyNats } from '@/tests/support/proxies';

async function listen(bus, subject) {
  const heard = [];
  const stop = await bus.subscribe(subject, (message) => heard.push(message.toString()));
  return { heard, stop };
}

function keepsTheContract(openPair) {
  test('each subscriber of a subject gets each message once, in order, until it leaves', async () => {
    const [here, there] = await openPair();
    const [near, far, leaver, other] = await Promise.all([
      listen(here, 'room.1'),
      listen(there, 'room.1'),
      listen(there, 'room.1'),
      listen(there, 'room.2'),
    ]);
    const lines = Array.from({ length: 500 }, (_, index) => `línea ${index}`);

    leaver.stop();
    for (const line of lines) here.publish('room.1', Buffer.from(line));
    await eventually(() => far.heard.length >= lines.length);

    expect([near, far, leaver, other].map(({ heard }) => heard)).toEqual([lines, lines, [], []]);
  });
}

describe('the in-process bus', () => {
  keepsTheContract(() => Array(2).fill(createLocalBus()));
});

(hasNatsFor('the tests of the NATS bus') ? describe : describe.skip)('the NATS bus', () => {
  const opened = [];
  let nats;

  async function open(url, password = 'p%40ss') {
    opened.push(await connectNatsBus(url.replace('//', `//wren:${password}@`)));
    return opened.at(-1);
  }

  beforeAll(async () => (nats = await startNats('--user', 'wren', '--pass', 'p@ss')));
  afterAll(async () => {
    for (const thing of opened.reverse()) await thing.close();
    await nats.stop();
  });

  keepsTheContract(async () => [await open(nats.url), await open(nats.url)]);

  test('a wrong password is named as the cause, and not repeated', async () => {
    const { message } = await open(nats.url, 'secret').catch((error) => error);
    expect(message).toMatch(/^NATS at NATS_URL cannot be reached: .*Authorization/i);
    expect(message).not.toContain('secret');
  });

  test('after a cut both sides know of the gap, and subscriptions carry on', async () => {
    const link = await proxyNats(nats.url);
    opened.push(link);
    const [cutOff, other] = [await open(link.url), await open(nats.url)];
    const gaps = [];
    cutOff.onGap(() => gaps.push('cut off'));
    other.onGap(() => gaps.push('other'));
    const { heard } = await listen(cutOff, 'room.3');

    link.cut();
    await eventually(() => !cutOff.isConnected());
    await expect(listen(cutOff, 'room.4')).rejects.toThrow();
    link.restore();
    await eventually(() => gaps.includes('other'));
    other.publish('room.3', Buffer.from('back'));
    await eventually(() => heard.length > 0);

    expect([gaps, heard, cutOff.isConnected()]).toEqual([['cut off', 'other'], ['back'], true]);
  });
});

import fc from 'fast-check';
import { WebSocket } from 'ws';

import { createStoppedClock } from '@/dev/stand-ins/clock';
import { createRealtime } from '@/lib/realtime';
import { createTestDatabase } from '@/tests/support/database';
import { befriend } from '@/tests/support/friends';
import { startTestServer } from '@/tests/support/server';

import { withLatestPage, withMessages } from '../logic/chat';
import { startCourier } from '../logic/courier';
import { createOutbox, queueSchema } from '../logic/outbox';

const serverClock = createStoppedClock();
let database;
let server;
let ana;
let ben;

async function startServer() {
  server = await startTestServer({
    clock: serverClock,
    environment: { DATABASE_URL: database.url },
  });
}

/** The app's own queue, courier and socket client, over a disk that outlives them. */
function phoneOf(learner) {
  let disk = '[]';
  const phone = { ...learner, chat: [], refusals: 0, loses: () => false };

  function openSocket() {
    const socket = new WebSocket(`${server.url}/ws`);
    const emit = socket.emit.bind(socket);
    socket.emit = (name, ...rest) =>
      (name === 'message' && phone.loses(JSON.parse(rest[0]))) || emit(name, ...rest);
    phone.cutSocket = () => socket.terminate();
    return socket;
  }

  phone.launch = () => {
    let queue = queueSchema.parse(JSON.parse(disk));
    const clock = createStoppedClock();
    const realtime = createRealtime({ clock, openSocket });
    const outbox = createOutbox({
      get: () => queue,
      async set(next) {
        queue = next;
        disk = JSON.stringify(next);
      },
    });
    for (const type of ['dm.sent', 'dm.message']) {
      realtime.on(type, (message) => (phone.chat = withMessages(phone.chat, [message])));
    }
    realtime.on('refused', () => (phone.refusals += 1));
    const stopCourier = startCourier(outbox, { realtime, clock });

    Object.assign(phone, {
      clock,
      outbox,
      next: (type) => new Promise((resolve) => realtime.on(type, resolve)),
      goOnline: () => realtime.connect(learner.token),
      write: (to, text) => outbox.add({ toId: to.id, clientId: text, text }),
      quit() {
        stopCourier();
        realtime.disconnect();
      },
    });
    return phone;
  };
  return phone.launch();
}

const waitingOn = ({ outbox }) => outbox.get().filter(({ refusal }) => !refusal).length;

function emptied(phone) {
  return new Promise((resolve) => phone.outbox.onChange(() => waitingOn(phone) === 0 && resolve()));
}

/** What the phone shows once it has caught up and been scrolled to the top. */
async function textsFrom(sender, phone) {
  const { api } = await server.signIn(phone.email);
  const page = async (cursor) => (await api.dm.list.query({ userId: sender.id, cursor })).items;

  let chat = withLatestPage(phone.chat, await page());
  while (chat[0].seq > 1) chat = withMessages(chat, await page(String(chat[0].seq)));
  return chat.filter(({ fromId }) => fromId === sender.id).map(({ text }) => text);
}

beforeAll(async () => {
  database = await createTestDatabase();
  await startServer();
});
beforeEach(async () => {
  [ana, ben] = [phoneOf(await server.addLearner()), phoneOf(await server.addLearner())];
  await befriend(ana, ben);
});
afterEach(() => [ana, ben].forEach((phone) => phone.quit()));
afterAll(async () => {
  await server.stop();
  await database.drop();
});

test('uno, dos, tres, queued offline, arrive in order though the first send is slow', async () => {
  for (const text of ['uno', 'dos', 'tres']) await ana.write(ben, text);
  ana.quit();
  ana.launch().goOnline();
  await new Promise((resolve) => (ana.loses = ({ type }) => type === 'dm.sent' && !resolve()));
  expect(await textsFrom(ana, ben)).toEqual(['uno']);

  ana.loses = () => false;
  await Promise.all([emptied(ana), ana.clock.advance(5000)]);
  expect(await textsFrom(ana, ben)).toEqual(['uno', 'dos', 'tres']);
});

test('a refused message is marked, and does not hold up those behind it', async () => {
  await ana.write(await server.addLearner(), 'uno');
  await ana.write(ben, 'dos');
  ana.goOnline();
  await emptied(ana);

  expect(ana.outbox.get()).toMatchObject([
    { text: 'uno', refusal: { reason: 'friends:refusals.notFriends' } },
  ]);
  expect(await textsFrom(ana, ben)).toEqual(['dos']);
});

test("a long queue waits at the socket's limit and at the minute's, and goes on in order", async () => {
  const texts = [...Array(310).keys()].map(String);
  for (const text of texts) await ana.write(ben, text);
  ana.goOnline();

  for (const retryAfterSeconds of [10, 50]) {
    expect((await ana.next('refused')).values).toEqual({ retryAfterSeconds });
    await server.advance(retryAfterSeconds * 1000);
    for (let waited = 0; waited < retryAfterSeconds; waited += 5) {
      if (waited > 0) await ana.next('heartbeat');
      await ana.clock.advance(5000);
    }
  }
  await emptied(ana);

  expect(ana.refusals).toBe(2);
  expect(await textsFrom(ana, ben)).toEqual(texts);
});

test('the queue is full well before it outgrows one stored value', async () => {
  const text = '👨‍👩‍👧‍👦'.repeat(1000);
  for (let count = 0; !ana.outbox.isFull(); count += 1)
    await ana.outbox.add({ toId: ben.id, clientId: `${count}`, text });
  expect(Buffer.byteLength(JSON.stringify(ana.outbox.get()))).toBeLessThan(1_500_000);
});

test('1,000 messages each way arrive once and in order, through cuts, lost answers and restarts', async () => {
  const dice = fc.sample(fc.noBias(fc.nat(99)), { seed: 6, numRuns: 2000 });
  const texts = [...Array(1000).keys()].map(String);
  const faults = { lostAnswers: 0, cuts: 0, appRestarts: 0, serverRestarts: 0 };

  // Each message has its own die, so that the same faults strike however the two sides interleave.
  for (const [side, phone] of [ana, ben].entries()) {
    const struck = new Set();
    phone.loses = ({ type, text }) => {
      const die = dice[side * 1000 + Number(text)];
      if (type !== 'dm.sent' || die >= 9 || struck.has(text)) return false;
      struck.add(text);

      const fault = ['lostAnswers', 'cuts', 'appRestarts'][die % 3];
      faults[fault] += 1;
      // The answer gets through, so the cut falls on the next message while it is on its way.
      if (fault === 'cuts') return !setImmediate(phone.cutSocket);
      if (fault === 'appRestarts') {
        phone.quit();
        phone.launch().goOnline();
      }
      return true;
    };
    phone.goOnline();
  }

  async function runUntilAtMost(waiting) {
    while (waitingOn(ana) + waitingOn(ben) > waiting) {
      await Promise.all([
        ana.clock.advance(1000),
        ben.clock.advance(1000),
        serverClock.advance(1000),
      ]);
    }
  }

  for (const [index, text] of texts.entries()) {
    await Promise.all([ana.write(ben, text), ben.write(ana, text)]);
    await runUntilAtMost(40);
    if (index % 250 === 125) {
      await server.stop();
      await startServer();
      faults.serverRestarts += 1;
    }
  }
  await runUntilAtMost(0);

  expect(await textsFrom(ana, ben)).toEqual(texts);
  expect(await textsFrom(ben, ana)).toEqual(texts);
  expect(Math.min(faults.lostAnswers, faults.cuts, faults.appRestarts)).toBeGreaterThan(30);
  expect(faults.serverRestarts).toBe(4);
}, 180_000);

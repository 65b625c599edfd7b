import fc from 'fast-check';

import { startSession } from '@/backend/features/tutor';
import { DAY_MS, MINUTE_MS } from '@/domain/durations';
import { buy, leaveCredit } from '@/tests/support/credits';
import { serverForFile } from '@/tests/support/serverForFile';

import { meteredSeconds, seenAt } from '../meter/rules';
import { lockMeter } from '../meter/store';
import { dial, startCall, turn } from './calling';

const server = serverForFile();

const eventsOf = ({ socket }, type) => socket.unread.filter((event) => event.type === type);

test('it ticks each second, warns once at 30, and ends and saves the call at 0', async () => {
  const call = await startCall(server, { voiceSeconds: 40 });
  await call.stayFor(9);
  expect(eventsOf(call, 'credits.low')).toEqual([]);
  await call.stayFor(33);

  const ticks = eventsOf(call, 'voice.tick').map((tick) => tick.remainingSeconds);
  expect(ticks).toEqual(Array.from({ length: 40 }, (_, index) => 39 - index));
  expect(eventsOf(call, 'credits.low')).toMatchObject([{ remainingSeconds: 30 }]);
  expect(eventsOf(call, 'voice.ended')).toMatchObject([{ reason: 'outOfCredit' }]);
  expect(await call.transcript()).toMatchObject({ voiceSeconds: 40, endedAt: expect.any(String) });
  expect(await call.learner.api.home.summary.query()).toMatchObject({
    todaySeconds: 40,
    balance: { voiceSeconds: 0, messages: 60 },
  });
});

test('with a heartbeat every 5 s it still ticks each second, and charges only at a heartbeat', async () => {
  const call = await startCall(server, { voiceSeconds: 33 });
  await server.advance(4900);
  expect(await call.secondsLeft()).toBe(33);
  await server.advance(100);
  await call.socket.roundTrip();

  const ticks = eventsOf(call, 'voice.tick').map((tick) => tick.remainingSeconds);
  expect(ticks).toEqual([32, 31, 30, 29, 28]);
  expect(eventsOf(call, 'credits.low')).toMatchObject([{ remainingSeconds: 30 }]);
  expect(await call.secondsLeft()).toBe(28);
});

test('it runs from the grant that expires soonest into the next', async () => {
  const learner = await server.addLearner();
  await leaveCredit(server, learner, { voiceSeconds: 2 });
  await server.advance(DAY_MS);
  await buy(learner);

  await (await dial(server, learner)).stayFor(5);

  const { grants } = await learner.api.billing.summary.query();
  expect(grants.map((grant) => grant.usedSeconds).sort()).toEqual([3, 900]);
});

test('no call starts without credit, or on a chat or on the session of another', async () => {
  const [learner, other] = [await server.addLearner(), await startCall(server)];
  const reasonOf = async (options) =>
    (await (await dial(server, learner, options)).socket.next('refused')).reason;
  expect(await reasonOf()).toBe('billing:refusals.noCredit');

  await buy(learner);
  const chat = await learner.api.tutor.start.mutate({ kind: 'chat', lang: 'es' });
  expect(await reasonOf({ sessionId: chat.id })).toBe('voice:refusals.notACall');
  for (const type of ['voice.start', 'voice.rejoin']) {
    expect(await reasonOf({ type, sessionId: other.sessionId })).toBe('server:refusals.notFound');
  }
});

test('a paused call costs nothing and gets no turns', async () => {
  const call = await startCall(server);
  await call.stayFor(4);
  await call.send({ type: 'voice.pause' });
  await call.stayFor(3);
  await call.send(turn('Hola'));

  expect((await call.socket.next('refused')).reason).toBe('voice:refusals.paused');
  expect(await call.secondsLeft()).toBe(896);
});

test('the meter stands while the learner waits for the model, and runs once Wren speaks', async () => {
  const call = await startCall(server);
  await call.stayFor(2);
  const model = server.tutor.hold();
  await call.send(turn('Hola'));
  await call.stayFor(5);
  expect(await call.secondsLeft()).toBe(898);

  model.release();
  await call.socket.next('speech.done');
  await call.socket.roundTrip();
  await call.stayFor(3);
  expect(await call.secondsLeft()).toBe(895);
});

test('a call gets one turn for 2 metered seconds, whatever its device claims', async () => {
  const call = await startCall(server);
  await call.stayFor(5);
  await call.send({ type: 'voice.wait' });
  await call.stayFor(6);
  await call.send(turn('Uno', 'one'));
  await call.send(turn('Dos', 'two'));
  await call.send({ type: 'voice.start', sessionId: call.sessionId });
  await call.send(turn('Tres', 'three'));

  await call.socket.next('voice.answered', ({ clientId }) => clientId === 'two');
  expect(eventsOf(call, 'refused')).toMatchObject([
    { clientId: 'three', reason: 'voice:refusals.tooSoon' },
  ]);
});

test('a paused call outlasts a spell in the background, but not 15 minutes', async () => {
  const call = await startCall(server);
  await call.send({ type: 'voice.pause' });
  await server.advance(14 * MINUTE_MS);
  await call.socket.roundTrip();
  expect(eventsOf(call, 'voice.ended')).toEqual([]);

  await server.advance(MINUTE_MS);
  expect((await call.socket.next('voice.ended')).reason).toBe('dropped');
});

test('deleting the session ends its call', async () => {
  const call = await startCall(server);
  await call.learner.api.history.delete.mutate({ id: call.sessionId });
  await call.socket.next('voice.ended');
  await call.stayFor(2);
  expect(await call.secondsLeft()).toBe(900);
});

test('deleting the account leaves no meter behind', async () => {
  const { learner } = await startCall(server);
  await learner.api.account.delete.mutate({ confirmation: 'DELETE' });
  expect(await lockMeter(server.platform.db, learner.id)).toBeUndefined();
});

test("a lesson's microphone runs the same meter, and stopping it leaves the lesson open", async () => {
  const learner = await server.addLearner();
  await buy(learner);
  const lesson = await startSession(server.platform, learner.profile, {
    kind: 'lesson',
    lang: 'es',
  });
  const call = await dial(server, learner, { sessionId: lesson.id });
  await call.stayFor(3);
  await call.send({ type: 'voice.stop' });
  await call.socket.next('voice.ended');

  expect(await call.transcript()).toMatchObject({ voiceSeconds: 3, endedAt: null });
});

test('however a call is cut up by pauses, the seconds are those in which it ran', () => {
  const state = fc.constantFrom('running', 'waiting', 'paused');
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.nat(5000), state)), (steps) => {
      let meter = { state: 'running', meteredMs: 0, meteredUntil: new Date(0) };
      let [nowMs, ranMs] = [0, 0];
      for (const [elapsedMs, next] of steps) {
        nowMs += elapsedMs;
        if (meter.state === 'running') ranMs += elapsedMs;
        meter = seenAt(meter, new Date(nowMs), next);
      }
      expect(Math.abs(meteredSeconds(meter) * 1000 - ranMs)).toBeLessThanOrEqual(500);
    })
  );
});

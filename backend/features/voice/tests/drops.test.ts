import { clientOf } from '@/tests/support/client';
import { buy } from '@/tests/support/credits';
import { serverForFile } from '@/tests/support/serverForFile';
import { prepareServerProcesses } from '@/tests/support/serverProcess';

import { dial, learnerLines, startCall, turn } from './calling';

const server = serverForFile();

const rejoin = ({ learner, sessionId }) =>
  dial(server, learner, { type: 'voice.rejoin', sessionId });

describe('a server that is killed in mid-call', () => {
  let processes;
  beforeAll(async () => (processes = await prepareServerProcesses()));
  afterAll(() => processes.stopAll());
  const survivor = serverForFile();

  test('charges up to the last heartbeat, and another carries the call on whole', async () => {
    const { DATABASE_URL, TUTOR_URL } = survivor.platform.settings;
    const doomed = await processes.start({
      environment: { DATABASE_URL, TUTOR_URL },
      clockStoppedAt: survivor.clock.now(),
    });
    const learner = await survivor.addLearner();
    await buy(learner);
    const client = clientOf(doomed.url, learner.token);
    const advance = (ms) => Promise.all([doomed.ask({ advanceMs: ms }), survivor.advance(ms)]);

    const first = await dial({ advance }, { ...learner, ...client });
    await first.stayFor(6);
    await first.send(turn('Uno', 'one'));
    await first.socket.next('voice.answered');
    const model = survivor.tutor.hold();
    await first.send(turn('Dos', 'two'));
    await model.arrived;
    await doomed.stop('SIGKILL');
    await first.socket.closed;
    await survivor.advance(16_000);

    const { sessionId } = first;
    const second = await dial(survivor, learner, { type: 'voice.rejoin', sessionId });
    await second.send({ type: 'voice.resume' });
    await second.send(turn('Dos', 'two'));
    await second.socket.next('voice.answered');

    expect(await second.secondsLeft()).toBe(894);
    expect(learnerLines(await second.transcript())).toEqual(['Uno', 'Dos']);
  });
});

test('an app that goes silent is charged to its last heartbeat, and its call ends after 20 s', async () => {
  const call = await startCall(server);
  await call.stayFor(3);
  await server.advance(20_000);

  expect((await call.socket.next('voice.ended')).reason).toBe('dropped');
  expect(await call.transcript()).toMatchObject({ voiceSeconds: 3, endedAt: expect.any(String) });
  expect((await (await rejoin(call)).socket.next('voice.ended')).reason).toBe('dropped');
});

test('a socket that is cut rejoins the same call, and the gap is free', async () => {
  const call = await startCall(server);
  await call.stayFor(3);
  call.socket.raw.terminate();
  await server.advance(19_000);

  const back = await rejoin(call);
  await back.send({ type: 'voice.resume' });
  await back.stayFor(2);
  expect(await back.transcript()).toMatchObject({ voiceSeconds: 5, endedAt: null });
});

test('a turn that was under way at a drop is saved once, and spoken after the rejoin', async () => {
  const call = await startCall(server);
  await call.stayFor(4);
  const model = server.tutor.hold({ output: { reply: 'Muy bien.', corrections: [] } });
  await call.send(turn('Hola'));
  await model.arrived;
  call.socket.raw.terminate();

  const back = await rejoin(call);
  await back.send({ type: 'voice.resume' });
  await back.send(turn('Hola'));
  model.release();

  expect((await back.socket.next('speech.sentence')).text).toBe('Muy bien.');
  expect(learnerLines(await back.transcript())).toEqual(['Hola']);
});

test.each(['the same', 'another'])('a second device takes over, with %s session', async (which) => {
  const first = await startCall(server);
  const sessionId = which === 'another' ? undefined : first.sessionId;
  const second = await dial(server, first.learner, { sessionId });
  expect((await first.socket.next('voice.ended')).reason).toBe('takenOver');

  for (const type of ['voice.resume', 'voice.pause', 'voice.stop']) {
    await first.send({ type });
    await second.stayFor(1);
  }
  expect(await second.secondsLeft()).toBe(897);
});

test('devices that start at the same moment run one meter', async () => {
  const learner = await server.addLearner();
  await buy(learner);
  const calls = await Promise.all([1, 2, 3, 4].map(() => dial(server, learner)));

  await server.advance(3000);
  await Promise.all(calls.map(({ socket }) => socket.roundTrip()));
  expect(await calls[0].secondsLeft()).toBe(897);
});

test('a device that comes back from a drop does not take the call from the new one', async () => {
  const first = await startCall(server);
  first.socket.raw.terminate();
  const second = await dial(server, first.learner);

  await (await rejoin(first)).socket.next('voice.ended');
  await second.stayFor(1);
  expect(await second.secondsLeft()).toBe(899);
});

import { DAY_MS, HOUR_MS } from '@/domain/durations';
import { buy } from '@/tests/support/credits';

import { inCall, pickUp, restoreLink, server, wrenWillSay } from './calling';

async function expectHalt(phone, halt) {
  await phone.reaches(halt.status);
  expect(phone.phase()).toMatchObject(halt);
  expect(phone.recogniser.isListening()).toBe(false);
  expect(await phone.secondsChargedIn(2000)).toBe(0);
  expect(phone.callAudio.isOpen()).toBe(false);
}

async function idleFor(phone, ms) {
  phone.link.cut();
  await new Promise((resolve) => phone.realtime.onStatus(resolve));
  await server.advance(ms);
  await restoreLink(phone);
}

test('20 s of silence pause the call', async () => {
  const phone = await inCall();
  await phone.pass(18_500);
  expect(phone.phase().status).toBe('listening');
  await phone.pass(500);
  await expectHalt(phone, { status: 'paused', cause: 'silence' });
});

test('a microphone that is busy after the background gets Retry, and no charge', async () => {
  const phone = await inCall();
  phone.call.leave();
  await expectHalt(phone, { status: 'paused', cause: 'away' });

  phone.callAudio.microphone = 'busy';
  phone.call.comeBack();
  phone.call.connect();
  await expectHalt(phone, { status: 'blocked', obstacle: 'busy' });

  phone.callAudio.microphone = 'granted';
  phone.call.retry();
  await phone.reaches('listening');
});

test('a phone call stops the call', async () => {
  const phone = await inCall();
  phone.callAudio.interrupt('began');
  await expectHalt(phone, { status: 'blocked', obstacle: 'busy' });
});

test.each(['unknownLanguage', 'recognitionFailed'])(
  '%s keeps the words so far',
  async (obstacle) => {
    const phone = await inCall();
    phone.recogniser.hear('tengo un');
    phone.recogniser.end(obstacle);
    await expectHalt(phone, { status: 'blocked', obstacle });

    phone.call.retry();
    await phone.reaches('listening');
    await phone.sayTurn('gato');
    expect(await phone.savedTurns()).toEqual(['tengo un gato']);
  }
);

test('a model error is told, and Retry sends the same turn', async () => {
  const phone = await inCall();
  server.tutor.script({ status: 500 });
  await phone.sayTurn('tengo un gato');
  await expectHalt(phone, { status: 'failed', error: { reason: 'tutor:refusals.modelFailed' } });

  phone.call.retry();
  expect(await phone.savedTurns()).toEqual(['tengo un gato']);
});

test('a model error on the first half of a turn does not stop a learner who has gone on', async () => {
  const phone = await inCall();
  const model = server.tutor.hold({ status: 500 });
  await phone.sayTurn('tengo un gato');
  phone.recogniser.hear('y un');
  await phone.pass(100);
  model.release();
  await new Promise((resolve) => phone.realtime.on('voice.unanswered', resolve));

  await phone.sayTurn('perro');
  expect(phone.phase().status).not.toBe('failed');
  expect(await phone.savedTurns()).toEqual(['tengo un gato y un perro']);
});

test('a model that stalls after its first sentence is waited for uncharged', async () => {
  const phone = await inCall();
  server.tutor.script({ output: '{"reply":"Ya. ¿Y', ending: 'stall' });
  await phone.sayTurn('tengo un gato');
  await phone.reaches('speaking');
  await phone.pass(1000);
  phone.callAudio.run(5000);
  await phone.reaches('thinking');

  expect(await phone.secondsChargedIn(30_000)).toBe(0);
  await phone.reaches('failed');
});

test("when the speech server fails, the device's voice takes over", async () => {
  const phone = await inCall();
  server.speech.fault = 'refuse';
  wrenWillSay('Muy bien.');
  await phone.sayTurn('tengo un gato');
  await phone.wrenSpeaks();

  expect(await phone.savedTurns()).toEqual(['tengo un gato']);
  expect(phone.speaker.said).toEqual([{ text: 'Muy bien.', lang: 'es', rate: 1 }]);
  expect(phone.state().voice).toBe('fallback');
});

test('with no such voice either, the call stands, and Retry speaks the same answer', async () => {
  const phone = await inCall({ arrange: ({ speaker }) => (speaker.voices = []) });
  server.speech.fault = 'refuse';
  wrenWillSay('Qué gato tan raro.');
  await phone.sayTurn('tengo un gato');
  await expectHalt(phone, { status: 'blocked', obstacle: 'voiceFailed' });
  expect(await phone.savedTurns()).toEqual(['tengo un gato']);

  server.speech.fault = null;
  phone.call.retry();
  await phone.wrenSpeaks();
  expect(phone.state().exchanges).toMatchObject([{ reply: 'Qué gato tan raro.' }]);
});

test('no Chinese voice is said before any second is charged, and captions are a way on', async () => {
  const phone = await pickUp({ lang: 'zh', arrange: ({ speaker }) => (speaker.voices = ['en']) });
  await expectHalt(phone, { status: 'blocked', obstacle: 'noVoice' });
  expect(phone.state().session).toBeNull();

  phone.call.acceptCaptions();
  await phone.reaches('ready');
  phone.call.connect();
  await phone.until(() => phone.state().hasGreeted);
  expect(phone.phase().status).toBe('listening');
});

test('a speaker that never reports its end is given up on', async () => {
  const phone = await pickUp({ lang: 'zh' });
  phone.call.connect();
  await phone.wrenSpeaks();
  await phone.pass(1000);
  // The call's audio session is what makes the device's voice heard past an iPhone's silent switch.
  expect(phone.speaker.isSpeaking() && phone.callAudio.isOpen()).toBe(true);

  for (let second = 0; second < 30 && !phone.state().hasGreeted; second += 1)
    await phone.pass(1000);
  expect(phone.phase().status).toBe('listening');
  expect(phone.speaker.isSpeaking()).toBe(false);
});

test('so is streamed sound that never reports its end', async () => {
  const phone = await pickUp();
  phone.call.connect();
  await phone.wrenSpeaks();
  await phone.pass(15_000);
  expect(phone.phase().status).toBe('listening');
});

test('a drop rejoins the same call, and a turn that never arrived is sent again', async () => {
  const phone = await inCall();
  phone.recogniser.hear('tengo un gato');
  phone.link.cut();
  phone.call.endTurn();
  await expectHalt(phone, { status: 'reconnecting' });

  await restoreLink(phone);
  expect(await phone.savedTurns()).toEqual(['tengo un gato']);
});

test('a drop of 20 s ends the call', async () => {
  const phone = await inCall();
  phone.link.cut();
  await phone.reaches('reconnecting');
  await phone.pass(20_000);
  await expectHalt(phone, { status: 'ended', reason: 'dropped' });
});

test('a call that was left for an hour before its first turn is over', async () => {
  const phone = await inCall();
  phone.call.leave();
  await phone.pass(500);
  await idleFor(phone, HOUR_MS);

  await phone.until(() => phone.phase().status !== 'paused');
  expect(phone.phase()).toEqual({ status: 'ended', reason: 'dropped' });
});

test('a call that was refused for credit can start an hour later', async () => {
  const phone = await pickUp();
  await idleFor(phone, 7 * DAY_MS);
  phone.call.connect();
  await expectHalt(phone, { status: 'blocked', obstacle: 'noCredit' });

  await idleFor(phone, HOUR_MS);
  await buy(phone.learner);
  phone.call.connect();
  await phone.until(() => phone.phase().status !== 'connecting');
  expect(phone.state().session).not.toBeNull();
});

test('a call on a second device ends this one', async () => {
  const phone = await inCall();
  const { id } = await phone.learner.api.tutor.start.mutate({ kind: 'voice', lang: 'es' });
  (await phone.learner.connect()).send({ type: 'voice.start', sessionId: id });
  await expectHalt(phone, { status: 'ended', reason: 'takenOver' });
});

test.each([
  ['hanging up', (phone) => phone.call.hangUp()],
  ['leaving the screen', (phone) => phone.leaveScreen()],
])('%s turns the microphone off', async (_way, leave) => {
  const phone = await inCall();
  leave(phone);
  expect(phone.recogniser.isListening()).toBe(false);
  await expectHalt(phone, { status: 'ended', reason: 'hungUp' });
});

test('leaving while the call connects starts nothing', async () => {
  const phone = await pickUp();
  phone.realtime.on('voice.started', phone.leaveScreen);
  phone.call.connect();
  await expectHalt(phone, { status: 'ended', reason: 'hungUp' });
});

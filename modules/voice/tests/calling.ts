import { createStoppedClock } from '@/dev/stand-ins/clock';
import { openLink } from '@/tests/e2e/support/link';
import { buy } from '@/tests/support/credits';
import { openPhone } from '@/tests/support/phone';
import { serverForFile } from '@/tests/support/serverForFile';

const STEP_MS = 500;

/** It has no voice for Chinese. */
export const server = serverForFile({ environment: { SPEECH_VOICES: 'es=es,de=de' } });

const cleanUps = [];
afterEach(async () => {
  server.speech.fault = null;
  for (const cleanUp of cleanUps.splice(0)) await cleanUp();
});

/** A phone with Voice Practice open, whose clock moves only with the server's. */
export async function pickUp({ lang = 'es', mode = 'toggle', arrange = (_phone) => {} } = {}) {
  const learner = await server.addLearner({ learning: [{ lang, level: 'A2' }] });
  await buy(learner);
  const link = await openLink(server.url);
  const clock = createStoppedClock();
  const phone = await openPhone({ serverUrl: link.url, learner, clock, mode });
  let hasWholeSpeech = false;
  phone.realtime.on('speech.sentence', () => (hasWholeSpeech = false));
  phone.realtime.on('speech.done', () => (hasWholeSpeech = true));

  arrange(phone);
  const leaveScreen = phone.call.open();
  cleanUps.push(leaveScreen, phone.realtime.disconnect, link.close);
  await phone.until(() => phone.state().phase.status !== 'preparing');

  // Events are handled in order, so the refusal of an unknown one shows that the rest are done.
  async function catchUp() {
    let isCaughtUp = !phone.realtime.send({ type: 'unknown' });
    const stop = phone.realtime.on('refused', ({ eventType }) => {
      isCaughtUp ||= eventType === 'unknown';
    });
    await phone.until(() => isCaughtUp).finally(stop);
  }

  async function pass(ms) {
    for (let leftMs = ms; leftMs > 0; leftMs -= STEP_MS) {
      await catchUp();
      await server.clock.advance(Math.min(leftMs, STEP_MS));
      await clock.advance(Math.min(leftMs, STEP_MS));
    }
    await catchUp();
  }

  async function wrenSpeaks() {
    await phone.reaches('speaking');
    await phone.until(() => hasWholeSpeech);
  }

  return {
    ...phone,
    learner,
    link,
    leaveScreen,
    pass,
    wrenSpeaks,
    phase: () => phone.state().phase,
    said: () => phone.state().exchanges.map(({ said }) => said),
    async hearWrenOut() {
      await wrenSpeaks();
      phone.callAudio.run(30_000);
      await phone.until(() => phone.state().phase.status !== 'speaking');
    },
    async sayTurn(words) {
      phone.recogniser.hear(words);
      await pass(1250);
    },
    async savedTurns() {
      await phone.until(() => phone.state().exchanges.at(-1).saved);
      const { messages } = await learner.api.history.get.query({ id: phone.state().session.id });
      return messages.filter(({ role }) => role === 'user').map(({ text }) => text);
    },
    async secondsChargedIn(ms) {
      const left = async () => (await learner.api.billing.summary.query()).voiceSeconds;
      await catchUp();
      const before = await left();
      await pass(ms);
      return before - (await left());
    },
  };
}

/** The same, once Wren has greeted and the first turn has been paid for. */
export async function inCall(options) {
  const phone = await pickUp(options);
  phone.call.connect();
  await phone.wrenSpeaks();
  await phone.pass(2000);
  await phone.hearWrenOut();
  await phone.pass(1000);
  return phone;
}

export function wrenWillSay(reply) {
  server.tutor.script({ output: { reply, corrections: [] } });
}

export async function restoreLink(phone) {
  phone.link.restore();
  while (phone.realtime.status() !== 'ready') {
    phone.realtime.check();
    await phone.secondsChargedIn(0);
  }
}

import { createCallAudioStandIn } from '@/dev/stand-ins/callAudio';
import { createRecogniserStandIn } from '@/dev/stand-ins/recogniser';
import { SECOND_MS } from '@/domain/durations';
import { appLinksForFile } from '@/tests/support/appLink';
import { leaveCredit } from '@/tests/support/credits';
import { buildLesson } from '@/tests/support/lessons';
import { serverForFile } from '@/tests/support/serverForFile';

import { listenForAnswer } from '../logic/spokenAnswer';

const server = serverForFile();
const linkApp = appLinksForFile();

async function tapMicrophone({ voiceSeconds = 100, microphone = 'granted' } = {}) {
  const learner = await server.addLearner();
  await leaveCredit(server, learner, { voiceSeconds });
  const lesson = await buildLesson(learner);
  const app = await linkApp(server, learner);
  const recogniser = createRecogniserStandIn();
  const callAudio = Object.assign(createCallAudioStandIn(), { microphone });

  let onLive;
  const live = new Promise((resolve) => (onLive = resolve));
  const options = { lang: 'es', openSession: lesson.sessionId, onLive, onWords() {}, onLevel() {} };
  const listening = listenForAnswer({ ...app, recogniser, callAudio }, options);
  await Promise.race([live, listening.heard]);

  return {
    ...listening,
    app,
    recogniser,
    secondsUsed: async () => voiceSeconds - (await lesson.balance()).voiceSeconds,
    async wait(seconds) {
      for (let second = 0; second < seconds; second += 1) {
        await server.clock.advance(SECOND_MS);
        await app.clock.advance(SECOND_MS);
        await app.roundTrip();
      }
    },
  };
}

test('a pause for thought does not end the answer, and a longer silence does', async () => {
  const mic = await tapMicrophone();
  mic.recogniser.hear('hola');
  await mic.wait(3);
  mic.recogniser.hear('soy Ana');
  await mic.wait(4);

  expect(await mic.heard).toEqual({ words: 'hola soy Ana', setback: null });
  expect(mic.recogniser.isListening()).toBe(false);
  expect(await mic.secondsUsed()).toBe(7);
});

test('the quickest answer keeps the microphone open for the seconds that pay for it', async () => {
  const mic = await tapMicrophone();
  mic.recogniser.hear('sí');
  mic.finish();
  await mic.wait(1);
  expect(mic.recogniser.isListening()).toBe(true);
  await mic.wait(1);

  expect(await mic.heard).toEqual({ words: 'sí', setback: null });
  expect(await mic.secondsUsed()).toBe(2);
});

test('a microphone that hears nothing closes after 20 s', async () => {
  const mic = await tapMicrophone();
  await mic.wait(20);
  expect(await mic.heard).toEqual({ words: '', setback: 'nothingHeard' });
});

test.each([
  ['denied', { microphone: 'denied' }],
  ['noCredit', { voiceSeconds: 0 }],
])('%s: the microphone never opens', async (setback, situation) => {
  const mic = await tapMicrophone(situation);
  expect(await mic.heard).toEqual({ words: '', setback });
  expect(mic.recogniser.isListening()).toBe(false);
});

test.each([
  ['noCredit', (mic) => mic.wait(3)],
  ['interrupted', (mic) => mic.app.cut()],
  ['interrupted', (mic) => mic.interrupt()],
  ['busy', (mic) => mic.recogniser.end('busy')],
])('%s in mid-answer: the microphone closes and the words are kept', async (setback, happen) => {
  const mic = await tapMicrophone({ voiceSeconds: 3 });
  mic.recogniser.hear('hola soy');
  await happen(mic);

  expect(await mic.heard).toEqual({ words: 'hola soy', setback });
  expect(mic.recogniser.isListening()).toBe(false);
});

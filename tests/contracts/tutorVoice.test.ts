import { buffer } from 'node:stream/consumers';

import { createOpenAiTutorVoice } from '@/backend/adapters/openAiTutorVoice';
import { SpeechError } from '@/backend/ports/tutorVoice';
import { createStoppedClock } from '@/dev/stand-ins/clock';
import { startStandInSpeech } from '@/dev/stand-ins/speech';
import { createPcm16Reader } from '@/lib/audio/pcm';

const GREETINGS = {
  en: 'Good morning',
  es: 'Buenos días',
  hi: 'नमस्ते दोस्त',
  de: 'Guten Morgen',
  zh: '早上好',
  fr: 'Bonjour à tous',
  ja: 'おはようございます',
};

const clock = createStoppedClock();
let speech;
let voice;

beforeEach(async () => {
  speech = await startStandInSpeech();
  const voices = Object.fromEntries(Object.keys(GREETINGS).map((lang) => [lang, lang]));
  voice = createOpenAiTutorVoice({ url: speech.settings.SPEECH_URL, model: 'm', voices, clock });
});
afterEach(() => speech.close());

function speak(lang, signal = new AbortController().signal) {
  return buffer(voice.speak({ text: GREETINGS[lang], lang, speed: 1, signal }));
}

test.each(Object.keys(GREETINGS))('%s is spoken with its own voice, as PCM', async (lang) => {
  const samples = createPcm16Reader()(await speak(lang));

  expect(speech.requests).toMatchObject([{ voice: lang, input: GREETINGS[lang] }]);
  expect(samples.length / 24_000).toBeGreaterThan(0.4);
  expect(samples.some((sample) => sample > 0.1)).toBe(true);
});

test.each([
  ['refuse', 'answered 500'],
  ['drop', 'broke off'],
  ['mp3', 'not PCM'],
])('the fault "%s" is a SpeechError', async (fault, problem) => {
  speech.fault = fault;
  await expect(speak('es')).rejects.toThrow(problem);
});

test('a server that goes silent is given up on after 10 s', async () => {
  speech.fault = 'stall';
  const failure = speak('es').catch((error) => error);
  await clock.advance(10_000);
  expect(await failure).toEqual(new SpeechError('stalled'));
});

test('an abort ends the request', async () => {
  speech.fault = 'stall';
  await expect(speak('es', AbortSignal.abort())).rejects.toThrow(SpeechError);
});

import { ExpoSpeechRecognitionModule as library } from 'expo-speech-recognition';

import { createStoppedClock } from '@/dev/stand-ins/clock';
import { createRecogniserStandIn } from '@/dev/stand-ins/recogniser';
import { recogniser as phoneRecogniser } from '@/lib/adapters/recogniser';
import { recogniser as browserRecogniser } from '@/lib/adapters/recogniser.web';
import { startDictation } from '@/lib/speech/dictation';

// The library's native half, with the events that its source sends, and as late as it sends them.
jest.mock('expo-speech-recognition', () => {
  const events = new (jest.requireActual('node:events').EventEmitter)();
  const module = {
    options: null,
    isOn: false,
    isGranted: true,
    emit: (name, event) => events.emit(name, event),
    end(error) {
      module.isOn = false;
      setImmediate(() => {
        if (error) events.emit('error', { error });
        events.emit('end');
      });
    },
    addListener(name, listener) {
      events.on(name, listener);
      return { remove: () => events.off(name, listener) };
    },
    start: (options) => Object.assign(module, { options, isOn: true }),
    stop: () => module.end(),
    abort: () => module.end('aborted'),
    isRecognitionAvailable: () => true,
    getPermissionsAsync: async () => ({ granted: false }),
    requestPermissionsAsync: async () => ({ granted: module.isGranted }),
  };
  return { ExpoSpeechRecognitionModule: module };
});

const settle = () => new Promise((resolve) => setImmediate(() => setImmediate(resolve)));

function overLibrary(recogniser) {
  const errors = { busy: 'audio-capture', unknownLanguage: 'language-not-supported' };
  return {
    ...recogniser,
    isListening: () => library.isOn,
    hear: (transcript) => library.emit('result', { isFinal: false, results: [{ transcript }] }),
    end: (problem) => library.end(errors[problem] ?? 'no-speech'),
  };
}

describe.each([
  ["a phone's recogniser", () => overLibrary(phoneRecogniser)],
  ["a browser's recogniser", () => overLibrary(browserRecogniser)],
  ['the stand-in', createRecogniserStandIn],
])('%s', (_name, create) => {
  const recogniser = create();

  async function start() {
    const heard = { onResult: jest.fn(), onLevel: jest.fn(), onEnd: jest.fn() };
    const run = recogniser.start({ lang: 'de', ...heard });
    await settle();
    return { ...heard, ...run };
  }

  test('gives words as they come, and ends once after a stop', async () => {
    expect(await recogniser.prepare()).toBeNull();
    const run = await start();
    recogniser.hear('Guten Tag');
    run.stop();
    await settle();

    expect(run.onResult).toHaveBeenCalledWith('Guten Tag', false);
    expect(run.onEnd.mock.calls).toEqual([[null]]);
    expect(recogniser.isListening()).toBe(false);
  });

  test.each([null, 'busy', 'unknownLanguage'])('ends by itself with %s', async (problem) => {
    const run = await start();
    recogniser.end(problem);
    await settle();
    expect(run.onEnd.mock.calls).toEqual([[problem]]);
  });

  test('an aborted run says no more, and does not end the next', async () => {
    const first = await start();
    first.abort();
    const second = await start();
    recogniser.hear('Tee');

    expect([...first.onResult.mock.calls, ...first.onEnd.mock.calls]).toEqual([]);
    expect(second.onResult).toHaveBeenCalledTimes(1);
    expect(second.onEnd).not.toHaveBeenCalled();
    second.abort();
    expect(recogniser.isListening()).toBe(false);
  });

  test('one that keeps ending at once fails the dictation, and is not restarted for ever', async () => {
    const listeners = { onWords: jest.fn(), onLevel: jest.fn(), onProblem: jest.fn() };
    startDictation({ recogniser, clock: createStoppedClock() }, { lang: 'de', ...listeners });
    await settle();
    for (let count = 0; count < 3; count += 1) {
      recogniser.end();
      await settle();
    }
    expect(listeners.onProblem.mock.calls).toEqual([['recognitionFailed']]);
    expect(recogniser.isListening()).toBe(false);
  });
});

test('a phone that may not recognise speech says so', async () => {
  library.isGranted = false;
  expect(await phoneRecogniser.prepare()).toBe('denied');
});

test('listening keeps an iPhone in the mode that plays past its silent switch', async () => {
  const run = phoneRecogniser.start({ lang: 'zh', onResult() {}, onLevel() {}, onEnd() {} });
  await settle();
  run.abort();
  await settle();

  expect(library.options).toMatchObject({
    lang: 'zh-CN',
    iosCategory: { category: 'playAndRecord', mode: 'voiceChat' },
  });
});

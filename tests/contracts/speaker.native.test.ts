import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { createSpeakerStandIn } from '@/dev/stand-ins/speaker';
import { speaker as deviceSpeaker } from '@/lib/adapters/speaker';

jest.mock('expo-speech', () => {
  const speak = jest.fn();
  return {
    speak,
    stop: async () => speak.mock.lastCall?.[1].onStopped(),
    getAvailableVoicesAsync: async () => [{ language: 'es_MX' }, { language: 'zh-HK' }],
  };
});

const settle = () => new Promise(setImmediate);

describe.each([
  [
    "the device's speaker",
    { ...deviceSpeaker, finish: () => Speech.speak.mock.lastCall[1].onDone() },
  ],
  ['the stand-in', Object.assign(createSpeakerStandIn(), { voices: ['es'] })],
])('%s', (_name, speaker) => {
  test('knows its voices, and says nothing in a language that it lacks', async () => {
    expect(await speaker.hasVoice('es')).toBe(true);
    expect(await speaker.hasVoice('zh')).toBe(false);
    expect(await speaker.say('你好', { lang: 'zh', rate: 1 })).toBe(false);
  });

  test.each(['finish', 'stop'])('a line lasts until its %s', async (ending) => {
    const onSaid = jest.fn();
    const saying = speaker.say('Hola', { lang: 'es', rate: 1 }).then(onSaid);
    await settle();
    expect(onSaid).not.toHaveBeenCalled();

    speaker[ending]();
    await saying;
    expect(onSaid).toHaveBeenCalledWith(true);
  });
});

test('the language is named as each system understands it', async () => {
  void deviceSpeaker.say('Hola', { lang: 'es', rate: 0.7 });
  await settle();
  const language = Platform.OS === 'android' ? 'es' : 'es-MX';
  expect(Speech.speak.mock.lastCall).toMatchObject(['Hola', { language, rate: 0.7 }]);
});

test('a line that is stopped before it begins is never said', async () => {
  const saying = deviceSpeaker.say('Adiós', { lang: 'es', rate: 1 });
  deviceSpeaker.stop();
  await saying;
  expect(Speech.speak).not.toHaveBeenCalledWith('Adiós', expect.anything());
});

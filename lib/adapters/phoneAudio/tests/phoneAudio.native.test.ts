import { AppRegistry, Platform } from 'react-native';

import { createCallAudioStandIn } from '@/dev/stand-ins/callAudio';

import { phone, resetPhone } from './mockAudioApi';

const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation(() => {});

const mockAndroid = {
  isInPhoneCall: () => phone.refusesSession,
  enterCallMode: async () => (mockAndroid.isInCallMode = true),
  leaveCallMode: async () => (mockAndroid.isInCallMode = false),
  async startService(...args) {
    const [, provideTask] = registerTask.mock.calls.find(([name]) => name === 'OngoingCall');
    mockAndroid.service = args;
    void provideTask()().then(() => (mockAndroid.service = null));
  },
};

jest.mock('react-native-audio-api', () => jest.requireActual('./mockAudioApi'));
jest.mock('expo', () => ({ requireNativeModule: () => mockAndroid }));

// Loaded late, since it registers its task and asks for the native module at once.
const { callAudio } = jest.requireActual('../../callAudio');

const isAndroid = Platform.OS === 'android';
const settle = () => new Promise(setImmediate);
const forTutor = () => ({ sampleRateHz: 24_000, onInterruption: jest.fn() });
const forRoom = () => ({
  sampleRateHz: 16_000,
  onInterruption: jest.fn(),
  onCaptured: jest.fn(),
  notice: { title: 'In a call', text: 'Tap to return' },
});

function interrupt(type, shouldResume = false) {
  phone.interruptionListeners.forEach((listener) => listener({ type, shouldResume }));
  return settle();
}

function stillHeld() {
  const { recorder, context, isSessionActive, hasFocus, interruptionListeners } = phone;
  const { isInCallMode, service } = mockAndroid;
  const held = {
    recorder,
    context,
    isSessionActive,
    hasFocus,
    isInCallMode,
    service,
    listeners: interruptionListeners.size,
  };
  return Object.keys(held).filter((name) => held[name]);
}

beforeEach(resetPhone);
afterEach(async () => {
  await settle();
  expect(stillHeld()).toEqual([]);
});

const phoneDevice = () => ({
  ...callAudio,
  setMicrophone: (access) =>
    Object.assign(phone, {
      answer: access === 'denied' ? 'Denied' : 'Granted',
      isMicrophoneTaken: access === 'busy',
    }),
  speak: (samples) => phone.recorder?.deliver({ buffer: { getChannelData: () => samples } }),
  playOut: () => phone.context?.playOut() ?? [],
});

function standInDevice() {
  const standIn = createCallAudioStandIn();
  return {
    ...standIn,
    setMicrophone: (access) => (standIn.microphone = access),
    speak: (samples) => [standIn.say(samples), standIn.run(20)],
    playOut: () => [...standIn.run(20)].filter(Boolean),
  };
}

describe.each([
  ['the phone', phoneDevice],
  ['the stand-in', standInDevice],
])('%s', (_name, createDevice) => {
  test.each(['granted', 'denied', 'busy'])(
    'tells of a %s microphone, and plays in order',
    async (access) => {
      const [device, options, onPlayed] = [createDevice(), forRoom(), jest.fn()];
      device.setMicrophone(access);
      expect(await device.requestMicrophone()).toBe(access);

      const session = await device.open(options);
      const said = new Float32Array(320).fill(0.5);
      device.speak(said);
      expect(await session.microphone).toBe(access);
      expect(options.onCaptured.mock.calls).toEqual(access === 'granted' ? [[said]] : []);

      session.play(Float32Array.of(1, 0.25).subarray(1), onPlayed);
      session.play(Float32Array.of(0.5), onPlayed);
      expect(device.playOut()).toEqual([0.25, 0.5]);
      expect(onPlayed.mock.calls).toEqual([[false], [true]]);
      await session.close();
    }
  );

  test.each(['stopPlayback', 'close'])(
    'is silent after %s, and can be closed again',
    async (ending) => {
      const [device, onPlayed] = [createDevice(), jest.fn()];
      const session = await device.open(forTutor());
      session.play(Float32Array.of(0.5), onPlayed);
      await session[ending]();

      expect(device.playOut()).toEqual([]);
      expect(onPlayed).not.toHaveBeenCalled();
      await session.close();
    }
  );
});

test('Wren is heard with the silent switch on, and the microphone is left to the recogniser', async () => {
  const session = await callAudio.open(forTutor());
  expect(phone.sessionOptions).toMatchObject({
    iosCategory: 'playAndRecord',
    iosOptions: expect.arrayContaining(['defaultToSpeaker']),
  });
  expect([await session.microphone, phone.permission]).toEqual(['unused', 'Undetermined']);

  await callAudio.requestMicrophone();
  expect(stillHeld()).toEqual(['context', 'isSessionActive', 'hasFocus', 'listeners']);
  await session.close();
});

test('a room asks for echo cancellation, and on Android for a service that may record', async () => {
  const session = await callAudio.open(forRoom());
  expect(phone.sessionOptions.iosMode).toBe('voiceChat');
  expect(phone.context).toMatchObject({ sampleRate: 16_000, isEchoCancelled: true });
  expect(phone.recorder.options).toEqual({
    sampleRate: 16_000,
    bufferLength: 320,
    channelCount: 1,
  });
  expect([mockAndroid.isInCallMode, mockAndroid.service]).toEqual(
    isAndroid ? [true, ['In a call', 'Tap to return', true]] : [undefined, undefined]
  );
  await session.close();
});

test('a listener without the permission asks for no microphone service, which Android would refuse', async () => {
  phone.answer = 'Denied';
  const session = await callAudio.open(forRoom());
  expect(mockAndroid.service?.at(-1)).toBe(isAndroid ? false : undefined);
  await session.close();
});

test('a room gives way to a phone call, and comes back after it', async () => {
  const options = forRoom();
  const session = await callAudio.open(options);
  await interrupt('began');
  expect(phone.context.state).toBe('suspended');

  await interrupt('ended', true);
  expect(phone.context.state).toBe('running');
  expect(options.onInterruption.mock.calls).toEqual([['began'], ['ended']]);
  await session.close();
});

test.each([
  ['the system says not to resume', false, false],
  ['the sound cannot be had back', true, true],
])('a room stays interrupted when %s', async (_why, shouldResume, refusesToPlay) => {
  const options = forRoom();
  const session = await callAudio.open(options);
  phone.refusesToPlay = refusesToPlay;
  await interrupt('began');
  await interrupt('ended', shouldResume);

  expect(options.onInterruption.mock.calls).toEqual([['began']]);
  await session.close();
});

test("Android's recogniser taking the focus does not interrupt Wren, and a phone call does", async () => {
  const options = forTutor();
  const session = await callAudio.open(options);
  if (isAndroid) await Promise.all([interrupt('began'), interrupt('ended', true)]);

  phone.refusesSession = true;
  await interrupt('began');
  expect(options.onInterruption.mock.calls).toEqual([['began']]);
  await session.close();
});

test('a microphone that fails in mid-call is an interruption', async () => {
  const options = forRoom();
  const session = await callAudio.open(options);
  phone.recorder.fail({ message: 'Disconnected' });
  expect(options.onInterruption).toHaveBeenCalledWith('began');
  await session.close();
});

test('during a phone call the microphone is busy, and no session opens', async () => {
  phone.refusesSession = true;
  expect(await callAudio.requestMicrophone()).toBe('busy');
  await expect(callAudio.open(forRoom())).rejects.toThrow();
});

test('an opening that fails at its last step lets go of the microphone', async () => {
  phone.refusesToPlay = true;
  await expect(callAudio.open(forRoom())).rejects.toThrow();
  expect(phone.recorder).toBeNull();
});

test('a room entered while the last is still closing gets the microphone', async () => {
  const first = await callAudio.open(forRoom());
  void first.close();
  const second = await callAudio.open(forRoom());

  expect([await second.microphone, phone.isSessionActive]).toEqual(['granted', true]);
  await second.close();
});

import { setImmediate as settle } from 'node:timers/promises';

import { createCallAudioStandIn } from '@/dev/stand-ins/callAudio';
import { createListeners } from '@/lib/listeners';
import { stampSeat } from '@/schemas/audioFrame';

import { levelOf } from '../levels';
import { createRoomAudio } from '../roomAudio';
import { createSender } from '../sender';
import { join, strengthAt, tone } from './signals';

function enter(deviceState = {}) {
  const device = Object.assign(createCallAudioStandIn(), deviceState);
  const frames = createListeners();
  const realtime = {
    sendFrame: jest.fn(),
    bufferedBytes: () => 0,
    onFrame: (_, listener) => frames.add(listener),
  };
  const audio = createRoomAudio({ callAudio: device, realtime, notice: { title: '', text: '' } });

  return {
    device,
    realtime,
    audio,
    receive: frames.emit,
    /** How many frames went out for 100 ms of speech. */
    speak() {
      realtime.sendFrame.mockClear();
      device.say(tone(200, 100));
      device.run(100);
      return realtime.sendFrame.mock.calls.length;
    },
    hear(...voices) {
      const played = voices[0].map((_, index) => {
        voices.forEach((voice) => frames.emit(voice[index]));
        return join(device.run(10), device.run(10));
      });
      return join(...played.slice(1));
    },
  };
}

async function entered(deviceState) {
  const member = enter(deviceState);
  await settle();
  return member;
}

function voiceOf(seat, pitchHz, peak = 0.3) {
  const frames = [];
  createSender((frame) => frames.push(frame)).capture(tone(pitchHz, 220, { peak }));
  frames.forEach((frame) => stampSeat(frame, seat));
  return frames;
}

test('it starts muted, and sends only while unmuted', async () => {
  const { audio, speak } = await entered();
  expect(speak()).toBe(0);

  audio.setMuted(false);
  expect(speak()).toBe(5);
  expect(audio.getState()).toMatchObject({
    status: 'live',
    microphone: 'granted',
    isSpeaking: true,
  });

  audio.setMuted(true);
  expect(speak()).toBe(0);
  expect(audio.getState().isSpeaking).toBe(false);
});

test('speech is dropped, not queued, behind a socket that is not draining', async () => {
  const { audio, speak, realtime } = await entered();
  audio.setMuted(false);
  realtime.bufferedBytes = () => 10_000;
  expect(speak()).toBe(0);
});

test('two speakers are both heard, and shown as speaking until they stop', async () => {
  const { audio, hear, device } = await entered();
  const onChange = jest.fn();
  audio.subscribe(onChange);

  const heard = hear(voiceOf(1, 300), voiceOf(4, 700));
  expect(strengthAt(300, heard)).toBeCloseTo(0.3, 2);
  expect(strengthAt(700, heard)).toBeCloseTo(0.3, 2);
  expect(audio.getState().speakingSeats).toEqual([1, 4]);

  for (let block = 0; block < 20; block++) device.run(10);
  expect(audio.getState().speakingSeats).toEqual([]);
  expect(onChange).toHaveBeenCalledTimes(2);
});

test('seven loud speakers do not overflow', async () => {
  const { hear } = await entered();
  const heard = hear(...[1, 2, 3, 4, 5, 6, 7].map((seat) => voiceOf(seat, 100 * seat, 0.9)));
  expect(Math.max(...heard.map(Math.abs))).toBeLessThanOrEqual(1);
  expect(levelOf(heard)).toBeGreaterThan(0.3);
});

test('frames that come in one message are all played, and a scrap is ignored', async () => {
  const { audio, receive, device } = await entered();
  receive(new Uint8Array(9));
  receive(Buffer.concat([voiceOf(2, 300)[0], voiceOf(3, 300)[0]]));
  device.run(10);
  expect(audio.getState().speakingSeats).toEqual([2, 3]);
});

test('what a forgotten speaker had left to say is not played', async () => {
  const { audio, receive, device } = await entered();
  voiceOf(2, 300).forEach(receive);
  audio.forget(2);
  expect(levelOf(join(device.run(20), device.run(20)))).toBe(0);
});

test.each(['denied', 'busy', 'missing'])(
  'one still listens with a %s microphone',
  async (microphone) => {
    const { audio, hear, device, speak } = await entered({ microphone });
    audio.setMuted(false);
    expect(audio.getState()).toMatchObject({ status: 'live', microphone });
    expect(strengthAt(300, hear(voiceOf(1, 300)))).toBeCloseTo(0.3, 2);

    device.microphone = 'granted';
    await audio.retry();
    expect(speak()).toBe(5);
  }
);

test('during an interruption nothing is sent or played, and after it the call goes on', async () => {
  const { audio, hear, device, speak } = await entered();
  audio.setMuted(false);

  device.interrupt('began');
  expect(audio.getState().status).toBe('interrupted');
  expect([levelOf(hear(voiceOf(1, 300))), speak()]).toEqual([0, 0]);

  device.interrupt('ended');
  expect(speak()).toBe(5);
  expect(levelOf(hear(voiceOf(1, 300)))).toBeGreaterThan(0.1);
});

test('sound that is withheld at first can be had by retrying', async () => {
  const { audio, device } = await entered({ isWithheld: true });
  expect(audio.getState().status).toBe('interrupted');

  device.isWithheld = false;
  await audio.retry();
  expect(audio.getState().status).toBe('live');
});

test('the microphone is off after closing, even while opening or retrying', async () => {
  const opening = enter();
  await opening.audio.close();

  const retrying = await entered();
  await Promise.all([retrying.audio.retry(), retrying.audio.close()]);
  await retrying.audio.retry();

  expect([opening.device.isOpen(), retrying.device.isOpen()]).toEqual([false, false]);
});

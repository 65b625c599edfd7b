import fc from 'fast-check';

import { AUDIO_FRAME_MS, AUDIO_PAYLOAD_BYTES, writeAudioFrame } from '@/schemas/audioFrame';
import { smallTalk } from '@/tests/support/audio/speech';

import { createEncoder, decode } from '../codec';
import { FRAME_SAMPLES } from '../timing';
import { cut, join, noise, signalToNoiseDb, silence, strengthAt, tone } from './signals';

const encode = (samples) => cut(samples, FRAME_SAMPLES).map(createEncoder());
const roundTrip = (samples) => join(...encode(samples).map(decode));

test('speech takes under 64 kbit/s, with the channel byte and the WebSocket header', () => {
  const [payload] = encode(tone(200, AUDIO_FRAME_MS));
  const bytes = 8 + 1 + writeAudioFrame({ slot: 0, isPreRoll: false, payload }).length;
  expect((8 * bytes) / AUDIO_FRAME_MS).toBeLessThan(64);
});

test.each([1, 0.03])('speech at %d of full volume keeps 20 dB over the noise', async (volume) => {
  const speech = (await smallTalk(4000)).map((sample) => sample * volume);
  expect(signalToNoiseDb(speech, roundTrip(speech))).toBeGreaterThan(20);
});

test('it is wideband: 7 kHz comes through', () => {
  expect(strengthAt(7000, roundTrip(tone(7000, 500)))).toBeCloseTo(0.3, 1);
});

test('a sudden hiss after silence is followed from its first frame', () => {
  const hiss = noise(0.2, AUDIO_FRAME_MS);
  const heard = roundTrip(join(silence(100), hiss)).subarray(-FRAME_SAMPLES);
  expect(signalToNoiseDb(hiss, heard)).toBeGreaterThan(10);
});

test('a frame decodes without those before it', () => {
  const sound = tone(300, 200);
  const heard = decode(encode(sound).at(-1));
  expect(signalToNoiseDb(sound.subarray(-FRAME_SAMPLES), heard)).toBeGreaterThan(40);
});

test('any bytes at all decode to samples in range', () => {
  const payloads = fc.uint8Array({
    minLength: AUDIO_PAYLOAD_BYTES,
    maxLength: AUDIO_PAYLOAD_BYTES,
  });
  fc.assert(
    fc.property(payloads, (bytes) => decode(bytes).every((sample) => Math.abs(sample) <= 1))
  );
});

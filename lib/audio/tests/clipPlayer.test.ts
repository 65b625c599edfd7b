import fc from 'fast-check';

import { createCallAudioStandIn } from '@/dev/stand-ins/callAudio';

import { openClipPlayer } from '../clipPlayer';
import { levelOf } from '../levels';
import { cut } from './signals';

const ramp = Int16Array.from({ length: 240 }, (_, i) => (i - 120) * 273);
const tenMs = new Uint8Array(ramp.buffer);

async function setUp() {
  const device = createCallAudioStandIn();
  return { device, player: await openClipPlayer(device, { onInterruption() {} }) };
}

test('clips cut at any byte are played whole, in order and with no gap', async () => {
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 1, max: 500 }), async (size) => {
      const { device, player } = await setUp();
      const outcomes = cut(tenMs, size).map(player.enqueue);
      expect(device.run(10)).toEqual(Float32Array.from(ramp, (sample) => sample / 32768));
      expect(new Set(await Promise.all(outcomes))).toEqual(new Set(['played']));
    })
  );
});

test('stopping is silent at once, and tells which clips were played', async () => {
  const { device, player } = await setUp();
  const outcomes = [tenMs, tenMs, tenMs].map(player.enqueue);
  device.run(15);
  player.stop();

  expect(levelOf(device.run(20))).toBe(0);
  expect(await Promise.all(outcomes)).toEqual(['played', 'stopped', 'stopped']);
});

test('half a sample from before a stop does not garble the next clip', async () => {
  const { device, player } = await setUp();
  void player.enqueue(tenMs.subarray(0, 3));
  player.stop();
  void player.enqueue(tenMs);
  expect(device.run(10)[0]).toBe(ramp[0] / 32768);
});

test('closing ends the session, and settles clips from before and after', async () => {
  const { device, player } = await setUp();
  const before = player.enqueue(tenMs);
  await player.close();

  expect(device.isOpen()).toBe(false);
  expect([await before, await player.enqueue(tenMs)]).toEqual(['stopped', 'stopped']);
});

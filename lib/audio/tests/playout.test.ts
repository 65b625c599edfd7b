import { createCallAudioStandIn } from '@/dev/stand-ins/callAudio';

import { startPlayout } from '../playout';
import { BLOCK_MS, BLOCK_SAMPLES, ROOM_SAMPLE_RATE_HZ, SAMPLES_PER_MS } from '../timing';

async function setUp() {
  const device = createCallAudioStandIn();
  let leadMs = 0;
  startPlayout(await device.open({ sampleRateHz: ROOM_SAMPLE_RATE_HZ }), () => {
    leadMs += BLOCK_MS;
    return new Float32Array(BLOCK_SAMPLES).fill(1);
  });

  /** Counts the breaks on a device that lets the app run only once in `turnMs`. */
  function breaksIn(durationMs, turnMs) {
    let breaks = 0;
    for (let ms = 0; ms < durationMs; ms += turnMs) {
      const silentFrom = device.run(turnMs).indexOf(0);
      leadMs -= silentFrom < 0 ? turnMs : silentFrom / SAMPLES_PER_MS;
      if (silentFrom >= 0) breaks += 1;
    }
    return breaks;
  }
  return { breaksIn, leadMs: () => leadMs };
}

test('a prompt device is kept 20 ms ahead, and never runs dry', async () => {
  const { breaksIn, leadMs } = await setUp();
  expect(breaksIn(5000, 5)).toBe(0);
  expect(leadMs()).toBe(20);
});

test('a device that takes its sound in gulps gets a longer lead, and keeps it', async () => {
  const { breaksIn, leadMs } = await setUp();
  breaksIn(20_000, 45);
  expect(breaksIn(60_000, 45)).toBeLessThanOrEqual(2);
  expect(leadMs()).toBeLessThanOrEqual(70);
});

test('the lead that a busy moment added is given back', async () => {
  const { breaksIn, leadMs } = await setUp();
  breaksIn(500, 100);
  expect(leadMs()).toBeGreaterThan(50);
  expect(breaksIn(10_000, 5)).toBe(0);
  expect(leadMs()).toBe(20);
});

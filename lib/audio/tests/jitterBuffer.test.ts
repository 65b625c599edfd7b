import fc from 'fast-check';

import { SLOT_CYCLE } from '@/schemas/audioFrame';
import { alignSpeech, gapShare, medianDelayMs } from '@/tests/support/audio/alignment';
import { perfectLink, POOR_LINK, simulateLink, stalledLink } from '@/tests/support/audio/link';
import { smallTalk } from '@/tests/support/audio/speech';

import { createEncoder, decode } from '../codec';
import { createJitterBuffer } from '../jitterBuffer';
import { createLatenessTracker } from '../lateness';
import { levelOf } from '../levels';
import { BLOCK_SAMPLES, FRAME_SAMPLES, SAMPLES_PER_MS } from '../timing';
import { cut, join, steepestStep, tone } from './signals';
import { hearOver } from './simulatedCall';

async function talkOver(link, durationMs, maxDelayMs = 600) {
  const said = await smallTalk(durationMs);
  return alignSpeech(said, hearOver(link, said), maxDelayMs);
}

const after = (startMs, moments) => moments.filter(({ saidAtMs }) => saidAtMs >= startMs);
const payloads = cut(tone(200, 60), FRAME_SAMPLES).map(createEncoder());

test('a steady link adds nothing to the length of a frame', async () => {
  const moments = await talkOver(perfectLink, 6000);
  expect(medianDelayMs(moments)).toBeLessThan(25);
  expect(gapShare(moments)).toBeLessThan(0.002);
});

test.each([
  ['dropped', 170],
  ['resent', 420],
])('a poor link on which lost frames are %s has under 3%% of gaps', async (lostFrames, mostMs) => {
  const moments = await talkOver(simulateLink({ ...POOR_LINK, lostFrames }, 1), 30_000);
  expect(gapShare(moments)).toBeLessThan(0.03);
  expect(medianDelayMs(moments)).toBeLessThan(mostMs);
});

test('the measure of gaps sees speech that never came, and speech that was waited for', async () => {
  const withHoles = (sentAtMs) => (sentAtMs % 1000 < 200 ? null : sentAtMs);
  expect(gapShare(await talkOver(withHoles, 4000))).toBeGreaterThan(0.1);
  expect(gapShare(await talkOver(stalledLink(3000, 3400), 4000))).toBeGreaterThan(0.08);
});

test('within 2 s of the end of a 5 s stall, the delay is short again', async () => {
  const moments = after(8000, await talkOver(stalledLink(1000, 6000), 10_000, 5500));
  expect(gapShare(moments)).toBeLessThan(0.03);
  expect(Math.max(...moments.map(({ delayMs }) => delayMs))).toBeLessThan(100);
});

test('the delay comes down again when the link has calmed', async () => {
  const rough = simulateLink({ ...POOR_LINK, jitterMs: 100, lossShare: 0 }, 1);
  const moments = await talkOver(
    (sentAtMs) => (sentAtMs < 3000 ? rough(sentAtMs) : sentAtMs),
    28_000
  );
  expect(medianDelayMs(moments.slice(0, 2000))).toBeGreaterThan(180);
  expect(medianDelayMs(after(26_000, moments))).toBeLessThan(40);
});

test('lost frames are bridged, and a backlog worked off, with no click and no hole', () => {
  const link = (sentAtMs) => (sentAtMs % 400 === 0 ? null : Math.max(sentAtMs, 150));
  const said = tone(170, 3000);
  const heard = hearOver(link, said).subarray(200 * SAMPLES_PER_MS, said.length);

  expect(steepestStep(heard)).toBeLessThan(1.3 * steepestStep(said));
  expect(Math.min(...cut(heard, BLOCK_SAMPLES).map(levelOf))).toBeGreaterThan(0.6 * levelOf(said));
});

test('slots wrap round without a break, and a repeated frame is played once', () => {
  const buffer = createJitterBuffer();
  const heard = [SLOT_CYCLE - 1, 0, 1].flatMap((slot, index) => {
    buffer.push({ slot, isPreRoll: false, payload: payloads[index] });
    buffer.push({ slot, isPreRoll: false, payload: payloads[index] });
    return [buffer.pull(), buffer.pull()];
  });
  expect(join(...heard)).toEqual(join(...payloads.map(decode)));
});

test('an hour with a speaker whose clock is slow builds up no reserve', () => {
  const lateness = createLatenessTracker();
  let mostReserveMs = 0;
  for (let frame = 1; frame <= 180_000; frame++) {
    lateness.record({ extraWaitMs: frame % 2500 === 0 ? 10 : 0, isPreRoll: false });
    if (frame % 50 === 0) mostReserveMs = Math.max(mostReserveMs, lateness.wantedReserveMs());
  }
  expect(mostReserveMs).toBeLessThanOrEqual(10);
});

test('however frames come, the speaker is silent a second after the last', () => {
  const arrival = fc.record({
    step: fc.oneof(fc.nat(5), fc.nat(SLOT_CYCLE)),
    blocksWaited: fc.oneof({ weight: 9, arbitrary: fc.constant(0) }, fc.nat(60)),
    isPreRoll: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(arrival, { maxLength: 80, size: 'max' }), (arrivals) => {
      const buffer = createJitterBuffer();
      const pull = (blocks) => Array.from({ length: blocks }, buffer.pull).at(-1);
      let slot = 0;
      for (const { step, blocksWaited, isPreRoll } of arrivals) {
        pull(blocksWaited);
        slot = (slot + step) % SLOT_CYCLE;
        buffer.push({ slot, isPreRoll, payload: payloads[1] });
      }
      expect(levelOf(pull(100))).toBe(0);
    }),
    { numRuns: 40 }
  );
});

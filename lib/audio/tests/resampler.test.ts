import fc from 'fast-check';

import { levelOf } from '../levels';
import { createResampler } from '../resampler';
import { cut, join, noise, strengthAt, tone } from './signals';

const RATES = [
  [48_000, 16_000],
  [44_100, 16_000],
  [16_000, 44_100],
  [24_000, 48_000],
  [16_000, 16_000],
];

test.each(RATES)('from %d to %d Hz, a tone keeps its pitch, strength and length', (from, to) => {
  const output = createResampler(from, to)(tone(6000, 200, { rateHz: from }));
  expect(output).toHaveLength(to / 5);
  expect(strengthAt(6000, output, to)).toBeCloseTo(0.3, 2);
});

test('sound too high for the new rate is removed, not folded down', () => {
  const output = createResampler(48_000, 16_000)(tone(10_000, 200, { rateHz: 48_000 }));
  expect(levelOf(output.subarray(100))).toBeLessThan(0.001);
});

test('the result does not depend on where the stream is cut', () => {
  const input = noise(0.5, 30);
  fc.assert(
    fc.property(fc.constantFrom(...RATES), fc.integer({ min: 1, max: 300 }), (rates, length) => {
      const inPieces = join(...cut(input, length).map(createResampler(...rates)));
      expect(inPieces).toEqual(createResampler(...rates)(input));
    }),
    { numRuns: 25 }
  );
});

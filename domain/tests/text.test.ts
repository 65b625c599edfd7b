import { countCharacters } from '../text';

test('the longest emoji are one character each', () => {
  expect(countCharacters('👩🏽‍❤️‍💋‍👨🏿'.repeat(1000))).toBe(1000);
});

test('a letter under a heap of marks counts by its size, so that an input refuses it', () => {
  expect(countCharacters(`a${'\u0301'.repeat(70_000)}`)).toBeGreaterThan(1000);
});

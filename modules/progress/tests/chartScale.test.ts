import { scaleTopSeconds } from '../logic/chartScale';

test.each([
  [2, 10],
  [10, 10],
  [11, 30],
  [61, 120],
  [601, 720],
])('a longest week of %i minutes gets an axis of %i', (longest, top) => {
  expect(scaleTopSeconds(longest * 60)).toBe(top * 60);
});

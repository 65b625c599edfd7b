import { createStoppedClock } from '@/dev/stand-ins/clock';

import { createFormats } from '../formats';

const clock = createStoppedClock(new Date(2027, 2, 2, 0, 5));
const formatsIn = (locale) =>
  createFormats({ locale, clock, dayNames: { today: 'Today', yesterday: 'Yesterday' } });

test('a timer counts minutes, and never goes below zero', () => {
  expect([900, 14_400, 59.9, -3].map(formatsIn('en').timer)).toEqual([
    '15:00',
    '240:00',
    '0:59',
    '0:00',
  ]);
});

test('days turn at local midnight', () => {
  const moments = [new Date(2027, 2, 2, 0, 1), new Date(2027, 2, 1, 23, 59), '2027-02-28'];
  expect(moments.map(formatsIn('en').day)).toEqual(['Today', 'Yesterday', 'Feb 28, 2027']);
});

test('prices follow the currency’s minor unit, and numbers the language', () => {
  expect(formatsIn('en').money(499, 'USD')).toBe('$4.99');
  expect(formatsIn('en').money(499, 'JPY')).toBe('¥499');
  expect(formatsIn('de').number(1234.56, 1)).toBe('1.234,6');
});

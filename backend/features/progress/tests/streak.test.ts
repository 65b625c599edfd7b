import { serverForFile } from '@/tests/support/serverForFile';

import { travellerIn } from './traveller';

const server = serverForFile();

test.each([
  [[{ seconds: 59, messages: 4 }], 0],
  [[{ seconds: 60 }], 1],
  [[{ seconds: 0, messages: 5 }], 1],
  [[{ seconds: 30 }, { seconds: 30, partner: 'people' }], 1],
])('a day of %j gives a streak of %i', async (practice, streak) => {
  const ana = await travellerIn(server, 'UTC');
  await Promise.all(practice.map((done) => ana.practise('2027-03-01T12:00Z', done)));

  expect(await ana.streakAt('2027-03-01T12:00Z')).toBe(streak);
});

test('a streak stands until today is over, then starts afresh and leaves the best', async () => {
  const ana = await travellerIn(server, 'Asia/Kolkata');
  await ana.practise('2027-03-01T00:10+05:30');
  await ana.practise('2027-03-02T23:50+05:30');

  expect(await ana.streakAt('2027-03-03T23:59:59+05:30')).toBe(2);
  expect(await ana.streakAt('2027-03-04T00:00+05:30')).toBe(0);

  await ana.practise('2027-03-04T09:00+05:30');
  expect(await ana.summaryAt('2027-03-04T09:00+05:30')).toMatchObject({ streak: 1, bestStreak: 2 });
});

test('practice across midnight is split', async () => {
  const ana = await travellerIn(server, 'Europe/Berlin');
  await ana.practise('2027-03-02T00:00:30+01:00', { seconds: 100, messages: 1 });

  expect(await ana.days()).toMatchObject([
    { date: '2027-03-01', aiSeconds: 70, aiMessages: 0, streak: 1 },
    { date: '2027-03-02', aiSeconds: 30, aiMessages: 1, streak: 0 },
  ]);
});

test('time before midnight that is reported late still joins the days around it', async () => {
  const ana = await travellerIn(server, 'UTC');
  await ana.practise('2027-03-01T12:00Z');
  await ana.practise('2027-03-03T00:05Z');
  await ana.practise('2027-03-03T00:20Z', { partner: 'people', seconds: 30 * 60 });

  expect(await ana.streakAt('2027-03-03T00:20Z')).toBe(3);
});

test.each([
  ['23', '2027-03-27T12:00+01:00', '2027-03-29T00:00+02:00'],
  ['25', '2027-10-30T12:00+02:00', '2027-11-01T00:00+01:00'],
])(
  'a missed day of %s hours breaks the streak at its own midnight',
  async (_, practised, midnight) => {
    const ana = await travellerIn(server, 'Europe/Berlin');
    await ana.practise(practised);

    expect(await ana.streakAt(Date.parse(midnight) - 1)).toBe(1);
    expect(await ana.streakAt(midnight)).toBe(0);
  }
);

test('1, 2 and 3 March in Tokyo are still 3 in Los Angeles, with no day rewritten', async () => {
  const ana = await travellerIn(server, 'Asia/Tokyo');
  for (const day of [1, 2, 3]) await ana.practise(`2027-03-0${day}T09:00+09:00`);
  const before = await ana.days();

  await ana.moveTo('America/Los_Angeles');

  expect(await ana.days()).toEqual(before);
  expect(await ana.streakAt('2027-03-02T16:00-08:00')).toBe(3);
  await ana.practise('2027-03-04T23:00-08:00');
  expect(await ana.streakAt('2027-03-04T23:00-08:00')).toBe(4);
});

test.each([
  ['Wednesday 09:00', '2027-03-03T09:00+11:00', 2],
  ['Wednesday 23:00', '2027-03-03T23:00+11:00', 2],
  ['Thursday 09:00', '2027-03-04T09:00+11:00', 1],
])('Monday 21:00 in Los Angeles, then %s in Sydney', async (_, moment, streak) => {
  const ana = await travellerIn(server, 'America/Los_Angeles');
  await ana.practise('2027-03-01T21:00-08:00');
  await ana.moveTo('Australia/Sydney');
  await ana.practise(moment);

  expect(await ana.streakAt(moment)).toBe(streak);
});

test.each([
  ['Europe/Berlin', '2027-03-03T12:00+01:00'],
  ['Asia/Kolkata', '2027-03-03T12:00+05:30'],
])('a missed Tuesday is not excused by a move from London to %s', async (zone, wednesday) => {
  const ana = await travellerIn(server, 'Europe/London');
  await ana.practise('2027-03-01T12:00Z');
  await ana.moveTo(zone);

  expect(await ana.streakAt(wednesday)).toBe(0);
  await ana.practise(wednesday);
  expect(await ana.streakAt(wednesday)).toBe(1);
});

test('a move east takes no time away: the day lasts until it is over by the old clock', async () => {
  const ana = await travellerIn(server, 'Europe/London');
  await ana.practise('2027-03-01T12:00Z');
  await ana.moveTo('Asia/Tokyo');

  expect(await ana.streakAt('2027-03-03T08:00+09:00')).toBe(1);
  await ana.practise('2027-03-03T08:00+09:00');
  expect(await ana.streakAt('2027-03-04T20:00+09:00')).toBe(2);
});

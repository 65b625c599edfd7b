import fc from 'fast-check';

import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/durations';
import { serverForFile } from '@/tests/support/serverForFile';

import { splitAtMidnight, startOf } from '../days/calendar';
import { travellerIn } from './traveller';

const server = serverForFile();

// Both ends of the map, odd offsets, and clocks that change at midnight or by half an hour.
const ZONES = [
  'Europe/Berlin',
  'America/Los_Angeles',
  'America/Havana',
  'America/Santiago',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];
const CALENDARS = new Map(
  ZONES.map((timeZone) => [timeZone, new Intl.DateTimeFormat('sv', { timeZone })])
);
const YEAR_START_MS = Date.parse('2027-01-01');

const zones = fc.constantFrom(...ZONES);
const dateIn = (zone, ms) => CALENDARS.get(zone).format(ms);
const dayIn = (zone, ms) => Date.parse(dateIn(zone, ms)) / DAY_MS;

test.each(ZONES)('each day of a year in %s starts when its calendar turns', (zone) => {
  for (let day = 0; day < 365; day += 1) {
    const date = new Date(YEAR_START_MS + day * DAY_MS).toISOString().slice(0, 10);
    const startMs = startOf(date, zone).getTime();

    expect(dateIn(zone, startMs)).toBe(date);
    expect(dateIn(zone, startMs - 1)).not.toBe(date);
  }
});

test('each second of practice lands in the day in which it began', () => {
  const spans = [zones, fc.nat(365), fc.nat(100_000), fc.integer({ min: 1, max: 100 })];

  fc.assert(
    fc.property(...spans, (zone, day, msPastMidnight, seconds) => {
      const midnight = startOf(dateIn(zone, YEAR_START_MS + day * DAY_MS), zone);
      const endMs = midnight.getTime() + msPastMidnight;
      const parts = splitAtMidnight(seconds, new Date(endMs), zone);

      expect(parts.flatMap((part) => Array(part.seconds).fill(part.date))).toEqual(
        Array.from({ length: seconds }, (_, n) => dateIn(zone, endMs - (seconds - n) * SECOND_MS))
      );
    })
  );
});

/** The day between is missed once both clocks are past it, unless half of it or more was skipped. */
function follows(earlier, later, countedMs) {
  let startMs = later.ms;
  while (dayIn(later.zone, startMs - 15 * MINUTE_MS) === later.day) startMs -= 15 * MINUTE_MS;
  const byOldClock = [countedMs, startMs + 12 * HOUR_MS - 1].map((ms) => dayIn(earlier.zone, ms));
  return Math.min(later.day, ...byOldClock) <= earlier.day + 1;
}

/** Counts back from today through every visit that was ever made. */
function plainStreak(visits, now) {
  const on = (day) => visits.filter((visit) => visit.day === day);
  const fifthMessageOn = (day) => on(day).flatMap((visit) => Array(visit.messages).fill(visit))[4];
  const countedDays = [...new Set(visits.map(({ day }) => day))]
    .filter(fifthMessageOn)
    .sort((a, b) => b - a);

  let streak = 0;
  let firstAfter = now;
  let countedMs = now.ms;
  for (const day of countedDays) {
    if (!on(day).some((visit) => follows(visit, firstAfter, countedMs))) break;
    streak += 1;
    [firstAfter] = on(day);
    countedMs = fifthMessageOn(day).ms;
  }
  return streak;
}

const stop = fc.record({
  hoursLater: fc.noBias(fc.integer({ min: 1, max: 44 })),
  flyTo: fc.oneof(fc.constant(null), zones),
  messages: fc.constantFrom(5, 5, 5, 3, 0),
});
const journeys = [zones, fc.nat(365), fc.array(stop, { minLength: 6, maxLength: 14 })];

test('over any days and zones the streak equals a plain count', () =>
  fc.assert(
    fc.asyncProperty(...journeys, async (home, firstDay, stops) => {
      const traveller = await travellerIn(server, home);
      const visits = [];
      let zone = home;
      let ms = YEAR_START_MS + firstDay * DAY_MS;

      for (const { hoursLater, flyTo, messages } of stops) {
        ms += hoursLater * HOUR_MS;
        zone = flyTo ?? zone;
        const now = { ms, zone, messages, day: dayIn(zone, ms) };
        if (flyTo) await traveller.moveTo(flyTo);
        if (messages > 0) {
          await traveller.practise(ms, { seconds: 0, messages });
          visits.push(now);
        }
        expect(await traveller.streakAt(ms)).toBe(plainStreak(visits, now));
      }
    }),
    { numRuns: 40 }
  ));

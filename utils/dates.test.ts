import fc from 'fast-check';

import {
  dateArbitrary,
  instantArbitrary,
  SEEDED_RUN,
  timeZoneArbitrary,
} from '@/testing/date-arbitraries';
import { NOW } from '@/testing/fixtures';

import {
  addDays,
  areTimeZonesEquivalent,
  countDaysBetween,
  getLocalDate,
  getZonedInstant,
} from './dates';

test('the local date equals the ISO date that Intl reports for the zone', () => {
  fc.assert(
    fc.property(instantArbitrary, timeZoneArbitrary, (instant, timeZone) => {
      expect(getLocalDate(instant, timeZone)).toBe(instant.toLocaleDateString('sv', { timeZone }));
    }),
    SEEDED_RUN,
  );
});

test('a zoned instant shows the requested date and time in its zone', () => {
  fc.assert(
    fc.property(dateArbitrary, timeZoneArbitrary, (date, timeZone) => {
      const instant = getZonedInstant(date, '09:00', timeZone);

      expect(instant.toLocaleString('sv', { timeZone })).toBe(`${date} 09:00:00`);
    }),
    SEEDED_RUN,
  );
});

test.each(['Europe/Berlin', 'America/Santiago', 'America/Havana', 'Australia/Lord_Howe'])(
  'every date of a leap year starts at its zoned midnight in %s',
  (timeZone) => {
    for (let date = '2028-01-01'; date < '2029-01-01'; date = addDays(date, 1)) {
      const midnightMs = getZonedInstant(date, '00:00', timeZone).getTime();

      expect(getLocalDate(new Date(midnightMs - 1), timeZone)).toBe(addDays(date, -1));
      expect(getLocalDate(new Date(midnightMs), timeZone)).toBe(date);
    }
  },
);

test('a time skipped by daylight saving moves forward by the gap', () => {
  expect(getZonedInstant('2027-03-28', '02:30', 'Europe/Berlin')).toEqual(
    new Date('2027-03-28T03:30+02:00'),
  );
});

test('a time repeated by daylight saving gives its first occurrence', () => {
  expect(getZonedInstant('2027-10-31', '02:30', 'Europe/Berlin')).toEqual(
    new Date('2027-10-31T02:30+02:00'),
  );
});

test('countDaysBetween is the inverse of addDays', () => {
  fc.assert(
    fc.property(dateArbitrary, fc.integer({ min: -30_000, max: 30_000 }), (date, dayCount) => {
      expect(countDaysBetween(date, addDays(date, dayCount))).toBe(dayCount);
    }),
    SEEDED_RUN,
  );
});

test.each([
  ['Asia/Calcutta', 'Asia/Kolkata', true],
  ['Europe/Kiev', 'Europe/Kyiv', true],
  ['UTC', 'Etc/GMT', true],
  ['Europe/Berlin', 'Europe/Paris', true],
  ['Europe/London', 'UTC', false],
  ['America/Denver', 'America/Phoenix', false],
  ['Asia/Kolkata', 'Asia/Kathmandu', false],
])('equivalence of %s and %s is %s', (firstZone, secondZone, expected) => {
  expect(areTimeZonesEquivalent(firstZone, secondZone, new Date(NOW))).toBe(expected);
});

test("an unknown time zone gives the date in the phone's zone", () => {
  const phoneZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;

  expect(getLocalDate(NOW, 'Mars/Olympus')).toBe(getLocalDate(NOW, phoneZone));
});

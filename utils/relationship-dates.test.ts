import fc from 'fast-check';
import moment from 'moment';

import { dateArbitrary, SEEDED_RUN, timeZoneArbitrary } from '@/testing/date-arbitraries';

import { addDays, DATE_FORMAT, getLocalDate, getZonedInstant } from './dates';
import {
  calculateCountdown,
  calculateDaysTogether,
  calculateStartDateCountdown,
  findNextAnniversary,
  formatDaysLeft,
  listCelebrations,
  sortByNextOccurrence,
} from './relationship-dates';

const anniversaryArbitrary = fc.record({
  title: fc.string(),
  date: dateArbitrary,
  recursYearly: fc.boolean(),
});

function buildYearly(date: string, title = 'First date') {
  return { title, date, recursYearly: true };
}

function buildOneTime(date: string, title = 'Trip') {
  return { title, date, recursYearly: false };
}

/** The reference implementation: moment moves 29 February to the 28th when it adds years. */
function findOccurrenceWithMoment(date: string, today: string) {
  for (let yearCount = 0; ; yearCount += 1) {
    const occurrence = moment.utc(date).add(yearCount, 'years').format(DATE_FORMAT);
    if (occurrence >= today) return occurrence;
  }
}

describe('calculateDaysTogether', () => {
  test.each([
    ['2027-01-08', '2027-01-08T12:00Z', 'UTC', 1],
    ['2026-12-29', '2027-01-08T12:00Z', 'UTC', 11],
    ['2027-03-28', '2027-03-29T00:30+02:00', 'Europe/Berlin', 2],
    ['2027-10-31', '2027-10-31T23:30+01:00', 'Europe/Berlin', 1],
    ['2027-01-09', '2027-01-09T01:00+13:00', 'America/New_York', 1],
    ['2028-02-28', '2028-03-01T12:00Z', 'UTC', 3],
  ])('from %s, %s in %s is day %i', (startDate, now, timeZone, expected) => {
    expect(calculateDaysTogether(startDate, getLocalDate(now, timeZone))).toBe(expected);
  });

  test('is never below 1', () => {
    fc.assert(
      fc.property(dateArbitrary, dateArbitrary, (startDate, today) => {
        expect(calculateDaysTogether(startDate, today)).toBeGreaterThanOrEqual(1);
      }),
      SEEDED_RUN,
    );
  });

  test('increases by one at local midnight in every time zone', () => {
    const dayCountArbitrary = fc.integer({ min: 1, max: 20_000 });
    fc.assert(
      fc.property(dateArbitrary, dayCountArbitrary, timeZoneArbitrary, (date, dayCount, zone) => {
        const midnightMs = getZonedInstant(date, '00:00', zone).getTime();

        const dayCounts = [midnightMs - 1, midnightMs].map((instantMs) =>
          calculateDaysTogether(addDays(date, -dayCount), getLocalDate(new Date(instantMs), zone)),
        );

        expect(dayCounts).toEqual([dayCount, dayCount + 1]);
      }),
      SEEDED_RUN,
    );
  });
});

describe('calculateCountdown', () => {
  test.each([
    ['2027-02-01', 27],
    ['2028-02-01', 28],
    ['2027-02-28', 0],
    ['2027-03-01', 365],
    ['2100-02-01', 27],
  ])('on %s, an anniversary of 29 February is %i days away', (today, expected) => {
    expect(calculateCountdown(buildYearly('2024-02-29'), today).daysLeft).toBe(expected);
  });

  test('a yearly anniversary falls on its first occurrence on or after today', () => {
    fc.assert(
      fc.property(dateArbitrary, dateArbitrary, (date, today) => {
        expect(calculateCountdown(buildYearly(date), today).date).toBe(
          findOccurrenceWithMoment(date, today),
        );
      }),
      SEEDED_RUN,
    );
  });

  test('daysLeft is the distance from today to the occurrence', () => {
    fc.assert(
      fc.property(dateArbitrary, dateArbitrary, (date, today) => {
        const countdown = calculateCountdown(buildYearly(date), today);

        expect(addDays(today, countdown.daysLeft)).toBe(countdown.date);
      }),
      SEEDED_RUN,
    );
  });

  test('a one-time anniversary has a countdown on its date', () => {
    expect(calculateCountdown(buildOneTime('2027-01-08'), '2027-01-08').daysLeft).toBe(0);
  });

  test('a past one-time anniversary has no countdown', () => {
    expect(calculateCountdown(buildOneTime('2027-01-07'), '2027-01-08')).toBeNull();
  });
});

test.each([
  ['2027-01-08', '2027-01-08', { title: '1 year together', date: '2028-01-08', daysLeft: 365 }],
  ['2027-01-01', '2026-12-31', { title: '1 year together', date: '2028-01-01', daysLeft: 366 }],
  ['2021-05-07', '2027-05-07', { title: '6 years together', date: '2027-05-07', daysLeft: 0 }],
  ['2024-02-29', '2027-02-01', { title: '3 years together', date: '2027-02-28', daysLeft: 27 }],
])('the start date %s, on %s, counts down to %j', (startDate, today, expected) => {
  expect(calculateStartDateCountdown(startDate, today)).toEqual(expected);
});

describe('findNextAnniversary', () => {
  test('returns the smallest of all countdowns', () => {
    const listArbitrary = fc.array(anniversaryArbitrary);
    fc.assert(
      fc.property(dateArbitrary, listArbitrary, dateArbitrary, (startDate, list, today) => {
        const expectedDaysLeft = Math.min(
          calculateStartDateCountdown(startDate, today).daysLeft,
          ...list.map((item) => calculateCountdown(item, today)?.daysLeft ?? Infinity),
        );

        expect(findNextAnniversary(startDate, list, today).daysLeft).toBe(expectedDaysLeft);
      }),
      SEEDED_RUN,
    );
  });

  test("prefers the couple's own title to the derived one on the same date", () => {
    const anniversaries = [buildYearly('2021-05-07', 'Our day')];

    expect(findNextAnniversary('2021-05-07', anniversaries, '2027-01-08').title).toBe('Our day');
  });
});

test('sortByNextOccurrence puts the soonest first and past one-time anniversaries last', () => {
  const expected = [
    buildOneTime('2027-01-09'),
    buildYearly('2020-06-01'),
    buildYearly('2020-01-07'),
    buildOneTime('2026-12-01'),
    buildOneTime('2022-12-01'),
  ];

  expect(sortByNextOccurrence([...expected].reverse(), '2027-01-08')).toEqual(expected);
});

describe('listCelebrations', () => {
  test.each([
    [1, []],
    [99, []],
    [100, ['100 days together']],
    [101, []],
    [366, ['1 year together']],
    [700, ['700 days together']],
  ])('day %i celebrates %j', (dayCount, expected) => {
    expect(listCelebrations('2025-01-01', [], addDays('2025-01-01', dayCount - 1))).toEqual(
      expected,
    );
  });

  test('includes every anniversary of the day', () => {
    const anniversaries = [buildYearly('2022-01-08'), buildOneTime('2027-01-08')];

    expect(listCelebrations('2021-05-07', anniversaries, '2027-01-08')).toEqual([
      'First date',
      'Trip',
    ]);
  });
});

test.each([
  [0, 'today'],
  [1, 'tomorrow'],
  [27, 'in 27 days'],
])('formatDaysLeft(%i) is %j', (daysLeft, expected) => {
  expect(formatDaysLeft(daysLeft)).toBe(expected);
});

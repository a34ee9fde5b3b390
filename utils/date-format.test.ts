import { i18n } from '@lingui/core';

import { NOW, TODAY } from '@/testing/fixtures';

import {
  formatDate,
  formatRelativeDate,
  formatTime,
  formatTimeAgo,
  formatTimeZone,
  setUses24HourClock,
} from './date-format';

// The phone's defaults are British English and UTC-5.
beforeAll(() => {
  i18n.activate('en', ['en-GB']);
  const { DateTimeFormat } = Intl;
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(
      (locale, options) => new DateTimeFormat(locale, { timeZone: 'America/Bogota', ...options }),
    );
});

afterAll(() => jest.restoreAllMocks());

test.each([
  ['full', '7 May 2021'],
  ['dayMonth', '7 May'],
  ['monthYear', 'May 2021'],
] as const)('2021-05-07 in the %s style is %j at UTC-5', (style, expected) => {
  expect(formatDate('2021-05-07', style)).toBe(expected);
});

test.each([
  ['2027-01-07', 'Yesterday'],
  ['2027-01-08', 'Today'],
  ['2027-01-09', 'Tomorrow'],
  ['2027-01-01', '1 January'],
  ['2026-12-31', '31 December 2026'],
])('%s relative to 8 January 2027 is %j', (date, expected) => {
  expect(formatRelativeDate(date, TODAY)).toBe(expected);
});

test("a time is shown in the given zone instead of the phone's", () => {
  expect(formatTime(NOW, 'Asia/Kathmandu')).toBe('17:45');
});

test.each([
  ['2027-01-08T12:05:00Z', 'Just now'],
  ['2027-01-08T11:59:01Z', 'Just now'],
  ['2027-01-08T11:48:00Z', '12 minutes ago'],
  ['2027-01-08T09:00:00Z', '3 hours ago'],
])('%s at noon is %j', (instant, expected) => {
  expect(formatTimeAgo(instant, new Date(NOW))).toBe(expected);
});

test.each([
  ['America/New_York', 'New York'],
  ['America/Argentina/Buenos_Aires', 'Buenos Aires'],
  ['UTC', 'UTC'],
])('the time zone %s is shown as %j', (timeZone, expected) => {
  expect(formatTimeZone(timeZone)).toBe(expected);
});

describe("with the phone's 24-hour setting", () => {
  afterEach(() => setUses24HourClock(null));

  test.each([
    [true, /^0?0:05$/],
    [false, /^12:05\sam$/],
  ])('%s formats five past midnight as %s', (uses24HourClock, expectedTime) => {
    setUses24HourClock(uses24HourClock);

    expect(formatTime('2027-01-08T00:05Z', 'UTC')).toMatch(expectedTime);
  });
});

/** Calendar dates are `YYYY-MM-DD` strings, which have no time zone and sort as text. */
import { getFormatLocale } from './active-language';
import { findSupportedTimeZone } from './time-zones';

export const DATE_FORMAT = 'YYYY-MM-DD';
export const DAY_MS = 86_400_000;

const formatterCache = new Map<string, Intl.DateTimeFormat>();

/** Another phone can set a time zone that this one does not know. The phone's own then applies. */
function createDateFormatter(
  options: Intl.DateTimeFormatOptions,
  locale: string,
): Intl.DateTimeFormat {
  const timeZone = options.timeZone && findSupportedTimeZone(options.timeZone);
  return new Intl.DateTimeFormat(locale, { ...options, timeZone });
}

/** Constructing a formatter costs far more than using one. `locale` defaults to the app's. */
export function getDateFormatter(
  options: Intl.DateTimeFormatOptions,
  locale = getFormatLocale(),
): Intl.DateTimeFormat {
  const cacheKey = JSON.stringify([locale, options]);
  const formatter = formatterCache.get(cacheKey) ?? createDateFormatter(options, locale);
  formatterCache.set(cacheKey, formatter);
  return formatter;
}

/** Returns the wall-clock time of `timeZone` at `instantMs`, to the minute, as a UTC timestamp. */
function getWallClockMs(instantMs: number, timeZone: string): number {
  // Hermes has formatToParts bugs on iOS, so this parses the fixed en-US format.
  const text = getDateFormatter(
    {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      hour12: false,
    },
    'en-US',
  ).format(instantMs);
  const [month = 1, day = 1, year = 0, hour = 0, minute = 0] = text.split(/\D+/).map(Number);
  // hour12: false formats midnight as 24.
  return Date.UTC(year, month - 1, day, hour % 24, minute);
}

export function getLocalDate(instant: Date | string, timeZone: string): string {
  return new Date(getWallClockMs(new Date(instant).getTime(), timeZone)).toISOString().slice(0, 10);
}

/**
 * Returns the instant at which `timeZone` shows `time` (`HH:mm`) on `date`. A repeated time gives
 * its first occurrence, and a skipped time moves forward by the length of the gap.
 */
export function getZonedInstant(date: string, time: string, timeZone: string): Date {
  const wallClockMs = Date.parse(`${date}T${time}:00Z`);
  const applyOffsetAt = (sampleMs: number): number =>
    wallClockMs - (getWallClockMs(sampleMs, timeZone) - sampleMs);
  const withEarlierOffset = applyOffsetAt(wallClockMs - DAY_MS);
  const withLaterOffset = applyOffsetAt(wallClockMs + DAY_MS);
  const exactMs = [withEarlierOffset, withLaterOffset].find(
    (instantMs) => getWallClockMs(instantMs, timeZone) === wallClockMs,
  );
  return new Date(exactMs ?? withEarlierOffset);
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDaysBetween(fromDate: string, toDate: string): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;
}

/**
 * Returns whether both zones show the same time at `now` and in each week of the following year,
 * as the aliases Asia/Calcutta and Asia/Kolkata do.
 */
export function areTimeZonesEquivalent(firstZone: string, secondZone: string, now: Date): boolean {
  if (firstZone === secondZone) return true;
  const samplesMs = Array.from({ length: 53 }, (_, week) => now.getTime() + week * 7 * DAY_MS);
  return samplesMs.every(
    (sampleMs) => getWallClockMs(sampleMs, firstZone) === getWallClockMs(sampleMs, secondZone),
  );
}

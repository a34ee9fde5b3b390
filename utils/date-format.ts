/** Dates and times as text in the app's language, with the phone's region. */
import { i18n, type MessageDescriptor } from '@lingui/core';
import { msg, plural, t } from '@lingui/core/macro';

import { countDaysBetween, getDateFormatter } from './dates';
import { getDisplayNames } from './display-names';

const DATE_STYLES = {
  full: { day: 'numeric', month: 'long', year: 'numeric' },
  short: { day: 'numeric', month: 'short', year: 'numeric' },
  dayMonth: { day: 'numeric', month: 'long' },
  monthYear: { month: 'long', year: 'numeric' },
  weekday: { weekday: 'short', day: 'numeric', month: 'short' },
  weekdayName: { weekday: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const DAY_NAMES_BY_OFFSET: Record<number, MessageDescriptor> = {
  [-1]: msg`Yesterday`,
  0: msg`Today`,
  1: msg`Tomorrow`,
};

export function formatDate(date: string, style: keyof typeof DATE_STYLES = 'full'): string {
  return getDateFormatter({ ...DATE_STYLES[style], timeZone: 'UTC' }).format(new Date(date));
}

/** Returns "Today", "Yesterday", "Tomorrow", or the date, with its year if that differs. */
export function formatRelativeDate(date: string, today: string): string {
  const dayName = DAY_NAMES_BY_OFFSET[countDaysBetween(today, date)];
  if (dayName) return i18n._(dayName);
  const isSameYear = date.slice(0, 4) === today.slice(0, 4);
  return formatDate(date, isSameYear ? 'dayMonth' : 'full');
}

let hourCycle: 'h12' | 'h23' | undefined;

/** Intl ignores the phone's 24-hour setting. null leaves the choice to the locale. */
export function setUses24HourClock(uses24HourClock: boolean | null): void {
  if (uses24HourClock === null) hourCycle = undefined;
  else hourCycle = uses24HourClock ? 'h23' : 'h12';
}

export function formatTime(instant: Date | string, timeZone: string): string {
  return getDateFormatter({ hour: 'numeric', minute: '2-digit', hourCycle, timeZone }).format(
    new Date(instant),
  );
}

/** Returns text such as "12 minutes ago". An `instant` after `now` counts as `now`. */
export function formatTimeAgo(instant: Date | string, now: Date): string {
  const minuteCount = Math.floor((now.getTime() - new Date(instant).getTime()) / 60_000);
  if (minuteCount < 1) return t`Just now`;
  if (minuteCount < 60) return plural(minuteCount, { one: 'a minute ago', other: '# minutes ago' });
  const hourCount = Math.round(minuteCount / 60);
  if (hourCount < 24) return plural(hourCount, { one: 'an hour ago', other: '# hours ago' });
  const dayCount = Math.round(hourCount / 24);
  return plural(dayCount, { one: 'a day ago', other: '# days ago' });
}

/** Returns "New York" for `America/New_York`. */
export function formatTimeZone(timeZone: string): string {
  const city = timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ');
  return getDisplayNames().cities[timeZone] ?? city;
}

/** Dates and times as text in the phone's locale. */
import moment from 'moment';

import { countDaysBetween, getDateFormatter } from './dates';

const DATE_STYLES = {
  full: { day: 'numeric', month: 'long', year: 'numeric' },
  short: { day: 'numeric', month: 'short', year: 'numeric' },
  dayMonth: { day: 'numeric', month: 'long' },
  monthYear: { month: 'long', year: 'numeric' },
  weekday: { weekday: 'short', day: 'numeric', month: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const DAY_NAMES_BY_OFFSET: Record<number, string> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};

export function formatDate(date: string, style: keyof typeof DATE_STYLES = 'full'): string {
  return getDateFormatter({ ...DATE_STYLES[style], timeZone: 'UTC' }).format(new Date(date));
}

/** Returns "Today", "Yesterday", "Tomorrow", or the date, with its year if that differs. */
export function formatRelativeDate(date: string, today: string): string {
  const isSameYear = date.slice(0, 4) === today.slice(0, 4);
  return (
    DAY_NAMES_BY_OFFSET[countDaysBetween(today, date)] ??
    formatDate(date, isSameYear ? 'dayMonth' : 'full')
  );
}

export function formatTime(instant: Date | string, timeZone: string): string {
  return getDateFormatter({ hour: 'numeric', minute: '2-digit', timeZone }).format(
    new Date(instant),
  );
}

/** Returns text such as "12 minutes ago". An `instant` after `now` counts as `now`. */
export function formatTimeAgo(instant: Date | string, now: Date): string {
  return moment(now).diff(instant, 'minutes') < 1 ? 'Just now' : moment(instant).from(now);
}

/** Returns "New York" for `America/New_York`. */
export function formatTimeZone(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}

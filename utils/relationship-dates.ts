/** The day count and the countdowns. Home and the widgets both use this, so their numbers agree. */
import { plural, t } from '@lingui/core/macro';

import { countDaysBetween } from './dates';

const MILESTONE_INTERVAL_DAYS = 100;

export interface AnniversaryFields {
  title: string;
  date: string;
  recursYearly: boolean;
}

interface Countdown {
  title: string;
  /** The next occurrence, on or after today. */
  date: string;
  daysLeft: number;
}

export function getYear(date: string): number {
  return Number(date.slice(0, 4));
}

function isLeapYear(year: number): boolean {
  return year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
}

/** 29 February falls on 28 February in a common year. */
export function getOccurrenceInYear(date: string, year: number): string {
  const monthAndDay = date.slice(5);
  return `${year}-${monthAndDay === '02-29' && !isLeapYear(year) ? '02-28' : monthAndDay}`;
}

/** Whether `today` is the month and day of `date`, in a later year. */
export function isAnniversaryOf(date: string, today: string): boolean {
  return date < today && getOccurrenceInYear(date, getYear(today)) === today;
}

/** Returns the first yearly occurrence of `date` on or after `today`, from `firstYear` on. */
function findYearlyOccurrence(date: string, firstYear: number, today: string): string {
  const year = Math.max(firstYear, getYear(today));
  const occurrence = getOccurrenceInYear(date, year);
  return occurrence >= today ? occurrence : getOccurrenceInYear(date, year + 1);
}

/** The start date is day 1, also for a viewer whose `today` is still the day before it. */
export function calculateDaysTogether(startDate: string, today: string): number {
  return Math.max(1, countDaysBetween(startDate, today) + 1);
}

/** Returns null for a one-time anniversary that has passed. */
export function calculateCountdown(
  anniversary: AnniversaryFields,
  today: string,
): Countdown | null {
  const date = anniversary.recursYearly
    ? findYearlyOccurrence(anniversary.date, getYear(anniversary.date), today)
    : anniversary.date;
  if (date < today) return null;
  return { title: anniversary.title, date, daysLeft: countDaysBetween(today, date) };
}

/** The start date is a yearly anniversary from its first year on. */
export function calculateStartDateCountdown(startDate: string, today: string): Countdown {
  const date = findYearlyOccurrence(startDate, getYear(startDate) + 1, today);
  const yearCount = getYear(date) - getYear(startDate);
  const title = plural(yearCount, { one: '# year together', other: '# years together' });
  return { title, date, daysLeft: countDaysBetween(today, date) };
}

function listCountdowns(
  startDate: string,
  anniversaries: readonly AnniversaryFields[],
  today: string,
): Countdown[] {
  return [
    ...anniversaries.flatMap((anniversary) => calculateCountdown(anniversary, today) ?? []),
    calculateStartDateCountdown(startDate, today),
  ];
}

/** On a tie, the first of `anniversaries` wins, and the start date's anniversary comes last. */
export function findNextAnniversary(
  startDate: string,
  anniversaries: readonly AnniversaryFields[],
  today: string,
): Countdown {
  return listCountdowns(startDate, anniversaries, today).reduce((next, countdown) =>
    countdown.date < next.date ? countdown : next,
  );
}

/** Returns the soonest first, followed by the past one-time anniversaries, most recent first. */
export function sortByNextOccurrence<Anniversary extends AnniversaryFields>(
  anniversaries: readonly Anniversary[],
  today: string,
): Anniversary[] {
  const getDaysLeft = (anniversary: Anniversary): number =>
    calculateCountdown(anniversary, today)?.daysLeft ?? Number.MAX_SAFE_INTEGER;
  return [...anniversaries].sort(
    (first, second) =>
      getDaysLeft(first) - getDaysLeft(second) || countDaysBetween(first.date, second.date),
  );
}

/** Returns the title of each anniversary on `today`, and of the day count on every hundredth day. */
export function listCelebrations(
  startDate: string,
  anniversaries: readonly AnniversaryFields[],
  today: string,
): string[] {
  const titles = listCountdowns(startDate, anniversaries, today)
    .filter(({ daysLeft }) => daysLeft === 0)
    .map(({ title }) => title);
  const dayCount = calculateDaysTogether(startDate, today);
  if (dayCount % MILESTONE_INTERVAL_DAYS !== 0) return titles;
  return [...titles, plural(dayCount, { one: '# day together', other: '# days together' })];
}

/** Returns "today", "tomorrow", or text such as "in 37 days". */
export function formatDaysLeft(daysLeft: number): string {
  if (daysLeft === 0) return t({ message: 'today', context: 'countdown' });
  if (daysLeft === 1) return t({ message: 'tomorrow', context: 'countdown' });
  return plural(daysLeft, { one: 'in # day', other: 'in # days' });
}

import { selectOrdinal, t } from '@lingui/core/macro';

import { formatDate } from '@/utils/date-format';
import { addDays } from '@/utils/dates';
import { getOccurrenceInYear, getYear } from '@/utils/relationship-dates';

/** Runs from the start date, or an anniversary of it, to the day before the next one. */
export interface RelationshipYear {
  /** The first year is 1. */
  yearNumber: number;
  firstDate: string;
  lastDate: string;
}

export function getRelationshipYear(startDate: string, yearNumber: number): RelationshipYear {
  const nextCalendarYear = getYear(startDate) + yearNumber;
  return {
    yearNumber,
    firstDate: getOccurrenceInYear(startDate, nextCalendarYear - 1),
    lastDate: addDays(getOccurrenceInYear(startDate, nextCalendarYear), -1),
  };
}

/** Returns 1 also for a viewer whose `today` is still the day before `startDate`. */
export function getCurrentYearNumber(startDate: string, today: string): number {
  const hasReachedAnniversary = getOccurrenceInYear(startDate, getYear(today)) <= today;
  return Math.max(1, getYear(today) - getYear(startDate) + (hasReachedAnniversary ? 1 : 0));
}

export function formatYearTitle({ yearNumber }: RelationshipYear): string {
  return selectOrdinal(yearNumber, {
    1: 'Our first year',
    2: 'Our second year',
    3: 'Our third year',
    4: 'Our fourth year',
    5: 'Our fifth year',
    6: 'Our sixth year',
    7: 'Our seventh year',
    8: 'Our eighth year',
    9: 'Our ninth year',
    10: 'Our tenth year',
    one: 'Our #st year',
    two: 'Our #nd year',
    few: 'Our #rd year',
    other: 'Our #th year',
  });
}

export function formatYearRange(year: RelationshipYear): string {
  const firstDate = formatDate(year.firstDate, 'short');
  const lastDate = formatDate(year.lastDate, 'short');
  return t`${firstDate} to ${lastDate}`;
}

import { countDaysBetween } from './dates';

/** The start date is day 1, also for a viewer whose `today` is still the day before it. */
export function calculateDaysTogether(startDate: string, today: string): number {
  return Math.max(1, countDaysBetween(startDate, today) + 1);
}

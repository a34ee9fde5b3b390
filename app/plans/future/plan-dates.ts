import { formatDate } from '@/utils/date-format';
import { countDaysBetween } from '@/utils/dates';

import type { Plan } from './plan-status';

/** The year is omitted if it is that of `today`. */
export function formatTargetDate(targetDate: string, today: string): string {
  return formatDate(targetDate, targetDate.slice(0, 4) === today.slice(0, 4) ? 'dayMonth' : 'full');
}

/** Returns undefined for a plan that is undated, done or past its date. */
export function countDaysLeft({ status, targetDate }: Plan, today: string): number | undefined {
  if (!targetDate || status === 'done' || targetDate < today) return undefined;
  return countDaysBetween(today, targetDate);
}

import upperFirst from 'lodash/upperFirst';

import { getDateFormatter } from '@/utils/dates';

/** For a heading, so it has a capital also in languages that write months without one. */
export function formatMonthName(date: string): string {
  return upperFirst(getDateFormatter({ month: 'long', timeZone: 'UTC' }).format(new Date(date)));
}

import { t } from '@lingui/core/macro';

import type { ScheduledNotification } from '@/services/platform/notifications';
import { addDays, getZonedInstant } from '@/utils/dates';
import {
  type AnniversaryFields,
  calculateCountdown,
  calculateStartDateCountdown,
} from '@/utils/relationship-dates';

const REMINDER_TIME = '09:00';
const ADVANCE_DAYS = 7;

interface ReminderOptions {
  coupleId: string;
  startDate: string;
  anniversaries: readonly AnniversaryFields[];
  timeZone: string;
  today: string;
}

/**
 * Returns a reminder a week before, and one on, the next occurrence of each anniversary and of
 * `startDate`. Anniversaries on one date share them. A title is written content, so none is shown.
 */
export function buildAnniversaryReminders({
  coupleId,
  startDate,
  anniversaries,
  timeZone,
  today,
}: ReminderOptions): ScheduledNotification[] {
  const coupleDate = calculateStartDateCountdown(startDate, today).date;
  const otherDates = anniversaries.flatMap(
    (anniversary) => calculateCountdown(anniversary, today)?.date ?? [],
  );
  const data = { kind: 'anniversary', coupleId };
  return [...new Set([coupleDate, ...otherDates])].flatMap((date) => {
    const title =
      date === coupleDate
        ? t({ message: 'Your anniversary', context: 'notification' })
        : t({ message: 'One of your special days', context: 'notification' });
    return [
      {
        date: getZonedInstant(addDays(date, -ADVANCE_DAYS), REMINDER_TIME, timeZone),
        title,
        body: t({ message: "It's a week from today.", context: 'notification' }),
        data,
      },
      {
        date: getZonedInstant(date, REMINDER_TIME, timeZone),
        title,
        body: t({ message: "It's today.", context: 'notification' }),
        data,
      },
    ];
  });
}

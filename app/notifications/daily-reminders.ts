import { t } from '@lingui/core/macro';

import type { DailyQuestion } from '@/services/api/types';
import type { ScheduledNotification } from '@/services/platform/notifications';
import { addDays, getLocalDate, getZonedInstant } from '@/utils/dates';

interface ReminderOptions {
  coupleId: string;
  unansweredQuestions: DailyQuestion[];
  /** `HH:mm` in `timeZone`. */
  time: string;
  timeZone: string;
  now: Date;
}

/**
 * Returns the first instant in the question's day at which `timeZone` shows `time`. That day
 * follows the creating partner's time zone, so it can span two of the viewer's dates.
 */
function findReminderInstant(
  { startsAt, endsAt }: DailyQuestion,
  time: string,
  timeZone: string,
): Date | undefined {
  const firstDate = getLocalDate(startsAt, timeZone);
  return [firstDate, addDays(firstDate, 1)]
    .map((date) => getZonedInstant(date, time, timeZone))
    .find((instant) => new Date(startsAt) <= instant && instant < new Date(endsAt));
}

/** Returns one reminder for each question whose reminder time is after `now`. */
export function buildDailyReminders({
  coupleId,
  unansweredQuestions,
  time,
  timeZone,
  now,
}: ReminderOptions): ScheduledNotification[] {
  // Filtering first avoids a time zone conversion for every past day.
  const upcomingQuestions = unansweredQuestions.filter(({ endsAt }) => new Date(endsAt) > now);
  return upcomingQuestions.flatMap((question) => {
    const date = findReminderInstant(question, time, timeZone);
    if (!date || date <= now) return [];
    const { questionId, questionDate } = question;
    return {
      date,
      title: t({ message: "Today's question", context: 'notification' }),
      body: t({ message: "It's here whenever you have a minute.", context: 'notification' }),
      data: { kind: 'daily_reminder', coupleId, questionId, questionDate },
    };
  });
}

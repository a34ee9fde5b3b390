import { useEffect } from 'react';

import { useUser } from '@/hooks/use-account';
import { useAnswerIndex } from '@/hooks/use-answers';
import { useCoupleSession } from '@/hooks/use-couple-session';
import { useNotificationPermission } from '@/hooks/use-notification-permission';
import { useCachedItems } from '@/hooks/use-records';
import { useAdapters } from '@/hooks/use-services';
import { type StoredValue, useStoredValue } from '@/hooks/use-stored-value';

import { buildDailyReminders } from './daily-reminders';
import { getNotificationRoute } from './notification-route';

/** The kinds that ask the user to answer. */
const ANSWER_REQUEST_KINDS = new Set<unknown>([
  'your_turn',
  'custom_question',
  'reminder',
  'daily_reminder',
]);

/** `HH:mm` in the profile's time zone, or null while the reminder is off. */
export function useDailyReminderTime(): StoredValue<string> {
  return useStoredValue('daily-reminder-time');
}

/**
 * Keeps a reminder scheduled for each cached day ahead. An answer, even one that waits in the
 * outbox, cancels its reminder and dismisses the delivered notifications that ask for it.
 */
export function useDailyReminder(): void {
  const { notifications, clock } = useAdapters();
  const { coupleId } = useCoupleSession().scope;
  const { timeZone } = useUser();
  const { permission } = useNotificationPermission();
  const [time] = useDailyReminderTime();
  const schedule = useCachedItems('schedule');
  const { findAnswers, isLoading } = useAnswerIndex();

  useEffect(() => {
    if (time === undefined || !permission || !schedule || isLoading) return;
    if (time === null || permission !== 'granted') {
      void notifications.replaceScheduledNotifications([]);
      return;
    }
    const unansweredQuestions = schedule.filter((question) => !findAnswers(question).ownAnswer);
    void notifications.replaceScheduledNotifications(
      buildDailyReminders({ coupleId, unansweredQuestions, time, timeZone, now: clock.getNow() }),
    );
  }, [
    notifications,
    clock,
    coupleId,
    timeZone,
    permission,
    time,
    schedule,
    findAnswers,
    isLoading,
  ]);

  useEffect(() => {
    void notifications.dismissNotifications((data) => {
      const route = getNotificationRoute(data, coupleId);
      if (route?.name !== 'Question' || !ANSWER_REQUEST_KINDS.has(data.kind)) return false;
      return findAnswers(route.params).ownAnswer !== undefined;
    });
  }, [notifications, coupleId, findAnswers]);
}

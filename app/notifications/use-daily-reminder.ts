import { useEffect, useMemo } from 'react';

import { useUser } from '@/hooks/use-account';
import { useCoupleSession } from '@/hooks/use-couple-session';
import { useCachedItems, useRecords } from '@/hooks/use-records';
import { useAdapters } from '@/hooks/use-services';

import { buildDailyReminders } from './daily-reminders';
import { useNotificationPermission } from './use-notification-permission';
import { type StoredValue, useStoredValue } from './use-stored-value';

/** The kinds that ask the user to answer. */
const ANSWER_REQUEST_KINDS = ['your_turn', 'custom_question', 'reminder', 'daily_reminder'];

/** `HH:mm` in the profile's time zone, or null while the reminder is off. */
export function useDailyReminderTime(): StoredValue<string> {
  return useStoredValue('daily-reminder-time');
}

function buildQuestionKey(question: { questionId?: unknown; questionDate?: unknown }): string {
  return `${question.questionDate}/${question.questionId}`;
}

/** Includes answers that wait in the outbox. Returns undefined while the answers are read. */
function useAnsweredQuestionKeys(): Set<string> | undefined {
  const userId = useUser().id;
  const { records, isLoading } = useRecords('answers');
  return useMemo(() => {
    if (isLoading) return undefined;
    return new Set(records.filter((answer) => answer.userId === userId).map(buildQuestionKey));
  }, [records, isLoading, userId]);
}

/** Keeps a reminder scheduled for each cached day ahead, and leaves none for an answered one. */
export function useDailyReminder(): void {
  const { notifications, clock } = useAdapters();
  const { coupleId } = useCoupleSession().scope;
  const { timeZone } = useUser();
  const { permission } = useNotificationPermission();
  const [time] = useDailyReminderTime();
  const schedule = useCachedItems('schedule');
  const answeredKeys = useAnsweredQuestionKeys();

  useEffect(() => {
    if (time === undefined || !permission || !schedule || !answeredKeys) return;
    if (time === null || permission !== 'granted') {
      void notifications.replaceScheduledNotifications([]);
      return;
    }
    const unansweredQuestions = schedule.filter(
      (question) => !answeredKeys.has(buildQuestionKey(question)),
    );
    void notifications.replaceScheduledNotifications(
      buildDailyReminders({ coupleId, unansweredQuestions, time, timeZone, now: clock.getNow() }),
    );
  }, [notifications, clock, coupleId, timeZone, permission, time, schedule, answeredKeys]);

  useEffect(() => {
    if (!answeredKeys) return;
    void notifications.dismissNotifications(
      (data) =>
        ANSWER_REQUEST_KINDS.includes(String(data.kind)) &&
        answeredKeys.has(buildQuestionKey(data)),
    );
  }, [notifications, answeredKeys]);
}

import { useEffect } from 'react';

import { useUser } from '@/hooks/use-account';
import { useNewestAnswerIndex } from '@/hooks/use-answers';
import { useCoupleSession } from '@/hooks/use-couple-session';
import { useNotificationPermission } from '@/hooks/use-notification-permission';
import { useNewestItems } from '@/hooks/use-selections';
import { useAdapters } from '@/hooks/use-services';
import { useUserSetting } from '@/hooks/use-stored-value';

import { buildDailyReminders } from './daily-reminders';
import { getNotificationRoute } from './notification-route';

/** The kinds that ask the user to answer. */
const ANSWER_REQUEST_KINDS = new Set<unknown>([
  'your_turn',
  'custom_question',
  'reminder',
  'daily_reminder',
]);

interface ReminderSetting {
  isEnabled: boolean;
  /** `HH:mm` in the profile's time zone. It is kept while the reminder is off. */
  time: string;
}

const DEFAULT_SETTING: ReminderSetting = { isEnabled: false, time: '20:00' };

/** The setting is undefined while it is read. */
export function useDailyReminderSetting(): [
  setting: ReminderSetting | undefined,
  updateSetting: (changes: Partial<ReminderSetting>) => Promise<void>,
] {
  const [storedSetting, storeSetting] = useUserSetting<ReminderSetting>('daily-reminder');
  return [
    storedSetting === null ? DEFAULT_SETTING : storedSetting,
    (changes) => storeSetting({ ...DEFAULT_SETTING, ...storedSetting, ...changes }),
  ];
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
  const [setting] = useDailyReminderSetting();
  const schedule = useNewestItems('schedule');
  const { findAnswers, isLoading } = useNewestAnswerIndex();

  useEffect(() => {
    if (!setting || !permission || !schedule || isLoading) return;
    const { isEnabled, time } = setting;
    if (!isEnabled || permission !== 'granted') {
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
    setting,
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

import sortBy from 'lodash/sortBy';
import { useEffect, useMemo } from 'react';

import { useUser } from '@/hooks/use-account';
import { useNewestAnswerIndex } from '@/hooks/use-answers';
import { useCouple } from '@/hooks/use-couple';
import { useNotificationPermission } from '@/hooks/use-notification-permission';
import { useToday } from '@/hooks/use-now';
import { useAcceptedRecords } from '@/hooks/use-records';
import { useNewestItems } from '@/hooks/use-selections';
import { useAdapters } from '@/hooks/use-services';
import type { ScheduledNotification } from '@/services/platform/notifications';

import { buildAnniversaryReminders } from './anniversary-reminders';
import { buildDailyReminders } from './daily-reminders';
import { useAnniversaryReminderSetting, useDailyReminderSetting } from './use-reminder-settings';

/** iOS discards an app's scheduled notifications beyond this count. */
const MAX_SCHEDULED_COUNT = 64;

/** Returns undefined while loading. An answer that waits in the outbox counts as given. */
function useDailyReminders(): ScheduledNotification[] | undefined {
  const { clock } = useAdapters();
  const coupleId = useCouple().id;
  const { timeZone } = useUser();
  const [setting] = useDailyReminderSetting();
  const schedule = useNewestItems('schedule');
  const { findAnswers, isLoading } = useNewestAnswerIndex();

  return useMemo(() => {
    if (!setting || !schedule || isLoading) return undefined;
    const { isEnabled, time } = setting;
    if (!isEnabled) return [];
    const unansweredQuestions = schedule.filter((question) => !findAnswers(question).ownAnswer);
    const now = clock.getNow();
    return buildDailyReminders({ coupleId, unansweredQuestions, time, timeZone, now });
  }, [clock, coupleId, timeZone, setting, schedule, findAnswers, isLoading]);
}

/** Returns undefined while loading. */
function useAnniversaryReminders(): ScheduledNotification[] | undefined {
  const { id: coupleId, startDate } = useCouple();
  const { timeZone } = useUser();
  const today = useToday();
  const [setting] = useAnniversaryReminderSetting();
  const { records: anniversaries, isLoading } = useAcceptedRecords('anniversaries');

  return useMemo(() => {
    if (!setting || isLoading) return undefined;
    if (!setting.isEnabled) return [];
    return buildAnniversaryReminders({ coupleId, startDate, anniversaries, timeZone, today });
  }, [coupleId, startDate, timeZone, today, setting, anniversaries, isLoading]);
}

/** Keeps the soonest daily and anniversary reminders scheduled on the phone. */
export function useScheduledReminders(): void {
  const { notifications, clock } = useAdapters();
  const { permission } = useNotificationPermission();
  const dailyReminders = useDailyReminders();
  const anniversaryReminders = useAnniversaryReminders();

  useEffect(() => {
    if (!permission || !dailyReminders || !anniversaryReminders) return;
    const reminders = permission === 'granted' ? [...dailyReminders, ...anniversaryReminders] : [];
    const upcomingReminders = reminders.filter(({ date }) => date > clock.getNow());
    void notifications.replaceScheduledNotifications(
      sortBy(upcomingReminders, 'date').slice(0, MAX_SCHEDULED_COUNT),
    );
  }, [notifications, clock, permission, dailyReminders, anniversaryReminders]);
}

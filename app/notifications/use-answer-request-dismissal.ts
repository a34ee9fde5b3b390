import { useEffect } from 'react';

import { useNewestAnswerIndex } from '@/hooks/use-answers';
import { useCoupleSession } from '@/hooks/use-couple-session';
import { useAdapters } from '@/hooks/use-services';

import { getNotificationRoute } from './notification-route';

/** The kinds that ask the user to answer. */
const ANSWER_REQUEST_KINDS = new Set<unknown>([
  'your_turn',
  'custom_question',
  'reminder',
  'daily_reminder',
]);

/** Dismisses the delivered notifications that ask for an answer which the user has given. */
export function useAnswerRequestDismissal(): void {
  const { notifications } = useAdapters();
  const { coupleId } = useCoupleSession().scope;
  const { findAnswers } = useNewestAnswerIndex();

  useEffect(() => {
    void notifications.dismissNotifications((data) => {
      const route = getNotificationRoute(data, coupleId);
      if (route?.name !== 'Question' || !ANSWER_REQUEST_KINDS.has(data.kind)) return false;
      return findAnswers(route.params).ownAnswer !== undefined;
    });
  }, [notifications, coupleId, findAnswers]);
}

import { useEffect } from 'react';

import { useRouteOpener } from '@/app/notifications/use-route-opener';
import { useNewestItems } from '@/hooks/use-selections';
import { useAdapters } from '@/hooks/use-services';
import { findQuestionAt } from '@/utils/question-schedule';

/** Opens today's question after a tap on its widget. */
export function QuestionWidgetRouter(): null {
  const { widgets, clock } = useAdapters();
  const routeOpener = useRouteOpener();
  const schedule = useNewestItems('schedule');
  useEffect(() => {
    if (!routeOpener || !schedule) return;
    return widgets.addQuestionTapListener(() => {
      // The tap can arrive before the foreground event has moved the app to a new day.
      const question = findQuestionAt(schedule, clock.getNow());
      if (!question) return;
      const { questionId, questionDate } = question;
      routeOpener.openRoute({ name: 'Question', params: { questionId, questionDate } });
    });
  }, [widgets, clock, routeOpener, schedule]);
  return null;
}

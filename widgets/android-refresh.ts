import { addDays, getLocalDate, getZonedInstant } from '@/utils/dates';
import { findQuestionAt } from '@/utils/question-schedule';

import type { WidgetData } from './widget-content';

/** Returns the viewer's next midnight, or the end of the question's day if that is sooner. */
export function findNextRefreshInstant({ timeZone, questions }: WidgetData, now: Date): Date {
  const midnight = getZonedInstant(addDays(getLocalDate(now, timeZone), 1), '00:00', timeZone);
  const questionEnd = new Date(findQuestionAt(questions, now)?.endsAt ?? midnight);
  return questionEnd < midnight ? questionEnd : midnight;
}

import { useUser } from '@/hooks/use-account';
import { useCurrentQuestionDate } from '@/hooks/use-daily-questions';
import { useToday } from '@/hooks/use-now';
import { getLocalDate } from '@/utils/dates';

import type { QuestionRound } from './question-rounds';

interface ViewerCalendar {
  timeZone: string;
  today: string;
  currentQuestionDate: string;
}

/**
 * `questionDate` is in the creating partner's time zone. For the viewer, a custom question is from
 * the day it was asked, and a past daily question from the day on which it was open longest.
 */
export function getViewerDate(
  { questionDate, customQuestion, startsAt, endsAt }: QuestionRound,
  { timeZone, today, currentQuestionDate }: ViewerCalendar,
): string {
  if (customQuestion) return getLocalDate(customQuestion.createdAt, timeZone);
  if (questionDate >= currentQuestionDate || !startsAt || !endsAt) return today;
  return getLocalDate(new Date((Date.parse(startsAt) + Date.parse(endsAt)) / 2), timeZone);
}

/** Returns the date to show for `round`. */
export function useRoundDate(round: QuestionRound): string {
  return getViewerDate(round, {
    timeZone: useUser().timeZone,
    today: useToday(),
    currentQuestionDate: useCurrentQuestionDate(),
  });
}

import { useStore } from 'zustand';

import type { ScheduledQuestion } from '@/services/sync/collections';
import { findQuestionAt } from '@/utils/question-schedule';

import { useToday } from './use-now';
import { useNewestItems } from './use-selections';
import { useServices } from './use-services';

/** `question` is undefined if the cached schedule does not reach the current instant. */
export function useTodaysQuestion(): {
  question: ScheduledQuestion | undefined;
  isLoading: boolean;
} {
  const schedule = useNewestItems('schedule');
  const question = useStore(useServices().device, ({ now }) => findQuestionAt(schedule ?? [], now));
  return { question, isLoading: !schedule };
}

/** Returns the couple's current date. Beyond the cached schedule, it is the viewer's date. */
export function useCurrentQuestionDate(): string {
  const viewerDate = useToday();
  return useTodaysQuestion().question?.questionDate ?? viewerDate;
}

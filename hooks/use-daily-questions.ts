import { useStore } from 'zustand';

import type { ScheduledQuestion } from '@/services/sync/collections';

import { useToday } from './use-now';
import { useCachedItems } from './use-records';
import { useServices } from './use-services';

/** `question` is undefined if the cached schedule does not reach the current instant. */
export function useTodaysQuestion(): {
  question: ScheduledQuestion | undefined;
  isLoading: boolean;
} {
  const schedule = useCachedItems('schedule');
  const question = useStore(useServices().device, ({ now }) => {
    const latestQuestion = schedule?.find(({ startsAt }) => new Date(startsAt) <= now);
    return latestQuestion && now < new Date(latestQuestion.endsAt) ? latestQuestion : undefined;
  });
  return { question, isLoading: !schedule };
}

/** Returns the couple's current date. Beyond the cached schedule, it is the viewer's date. */
export function useCurrentQuestionDate(): string {
  const viewerDate = useToday();
  return useTodaysQuestion().question?.questionDate ?? viewerDate;
}

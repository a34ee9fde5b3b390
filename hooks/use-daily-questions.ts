import { useStore } from 'zustand';

import type { ScheduledQuestion } from '@/services/sync/collections';

import { useCachedItems } from './use-records';
import { useServices } from './use-services';

/** `question` is undefined if the cached schedule does not reach the current instant. */
export function useTodaysQuestion(): {
  question: ScheduledQuestion | undefined;
  isLoading: boolean;
} {
  const schedule = useCachedItems('schedule');
  const question = useStore(useServices().device, ({ now }) =>
    schedule?.find(({ startsAt, endsAt }) => new Date(startsAt) <= now && now < new Date(endsAt)),
  );
  return { question, isLoading: !schedule };
}

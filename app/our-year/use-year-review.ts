import { useMemo } from 'react';

import { useQuestionRounds } from '@/app/together/questions/use-question-rounds';
import { useUser } from '@/hooks/use-account';
import { useToday } from '@/hooks/use-now';
import { useDeliveredRecords } from '@/hooks/use-records';
import { useUnseenIds, useUnseenItems } from '@/hooks/use-unseen';

import type { RelationshipYear } from './relationship-years';
import { buildYearReview, type YearReview } from './year-review';

/** Returns undefined while the records are read from storage. */
export function useYearReview(year: RelationshipYear): YearReview | undefined {
  const { timeZone } = useUser();
  const today = useToday();
  const { rounds, isLoading: areRoundsLoading } = useQuestionRounds();
  const { isLoading: areUnseenItemsLoading } = useUnseenItems();
  const unseenMemoryIds = useUnseenIds('memories');
  const memories = useDeliveredRecords('memories');
  const gratitudes = useDeliveredRecords('gratitudes');
  const songs = useDeliveredRecords('songs');
  const plans = useDeliveredRecords('plans');
  const reactions = useDeliveredRecords('reactions');
  const isLoading =
    areRoundsLoading ||
    areUnseenItemsLoading ||
    [memories, gratitudes, songs, plans, reactions].some((collection) => collection.isLoading);

  return useMemo(() => {
    if (isLoading) return undefined;
    return buildYearReview(year, {
      rounds,
      memories: memories.records,
      gratitudes: gratitudes.records,
      songs: songs.records,
      plans: plans.records,
      reactions: reactions.records,
      unseenMemoryIds,
      timeZone,
      today,
    });
  }, [
    isLoading,
    year,
    rounds,
    memories,
    gratitudes,
    songs,
    plans,
    reactions,
    unseenMemoryIds,
    timeZone,
    today,
  ]);
}

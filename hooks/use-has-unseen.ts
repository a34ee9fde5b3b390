import { useMemo } from 'react';

import type { SeenCollection } from '@/services/api/types';
import { addDays } from '@/utils/dates';

import { useToday } from './use-now';
import { RECENT_DAY_COUNT } from './use-signals';
import { useUnseenItems } from './use-unseen';

/** The function tells whether any of `collections` has an unseen record, reply or reaction. */
export function useHasUnseen(): (...collections: SeenCollection[]) => boolean {
  const { items } = useUnseenItems();
  const today = useToday();
  return useMemo(() => {
    // No screen shows an older signal, so its dot could never be cleared.
    const firstSignalDate = addDays(today, -RECENT_DAY_COUNT);
    const unseenCollections = new Set(
      items
        .filter(
          ({ collection, createdAt }) => collection !== 'signals' || createdAt >= firstSignalDate,
        )
        .map(({ collection, targetCollection }) => targetCollection ?? collection),
    );
    return (...collections) => collections.some((collection) => unseenCollections.has(collection));
  }, [items, today]);
}

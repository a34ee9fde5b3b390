import { useMemo } from 'react';

import type { SeenCollection } from '@/services/api/types';

import { useUnseenItems } from './use-unseen';

/** The function tells whether any of `collections` has an unseen record, reply or reaction. */
export function useHasUnseen(): (...collections: SeenCollection[]) => boolean {
  const { items } = useUnseenItems();
  return useMemo(() => {
    const unseenCollections = new Set(
      items.map(({ collection, targetCollection }) => targetCollection ?? collection),
    );
    return (...collections) => collections.some((collection) => unseenCollections.has(collection));
  }, [items]);
}

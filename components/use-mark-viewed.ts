import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useMarkSeen, useUnseenIds } from '@/hooks/use-unseen';
import type { SeenCollection } from '@/services/api/types';

import { useIsScreenObscured } from './use-is-screen-visible';

/**
 * Marks the records that a screen shows as seen, while the screen is visible. If that cannot be
 * stored, they stay new.
 */
export function useMarkViewed(
  collection: SeenCollection,
  records: readonly ({ id: string } | undefined)[],
): void {
  const markSeen = useMarkSeen();
  const unseenIds = useUnseenIds(collection);
  const isActive = !useIsScreenObscured() && unseenIds.size > 0;
  // A string, so that the effect runs when the ids change and not on every render.
  const joinedIds = (isActive ? records : [])
    .flatMap((record) => (record && unseenIds.has(record.id) ? record.id : []))
    .join();
  // Unlike `useIsFocused`, this does not render the screen on each change of focus.
  useFocusEffect(
    useCallback(() => {
      if (joinedIds) markSeen(collection, joinedIds.split(',')).catch(() => undefined);
    }, [markSeen, collection, joinedIds]),
  );
}

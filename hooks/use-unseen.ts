/** What the viewer has not seen. It is the same on all of their phones, and private to them. */
import chunk from 'lodash/chunk';
import { useCallback, useMemo } from 'react';

import { MAX_SEEN_RECORD_COUNT } from '@/constants/limits';
import type { Schemas, SeenCollection, UnseenItem } from '@/services/api/types';
import { buildSeenMutation, type OutboxEntry } from '@/services/outbox/outbox-entry';

import { useCoupleSession, useOutboxEntries } from './use-couple-session';
import { useCachedItems } from './use-records';

function isSeenEntry({ operation }: OutboxEntry): boolean {
  return operation === 'seen';
}

function omitSeenItems(items: UnseenItem[], seenEntries: OutboxEntry[]): UnseenItem[] {
  if (seenEntries.length === 0) return items;
  const seenKeys = new Set(
    seenEntries.flatMap(({ fields }) => {
      const { collection, recordIds } = fields as Schemas['SeenRecords'];
      return recordIds.map((recordId) => `${collection}/${recordId}`);
    }),
  );
  return items.filter(({ collection, recordId }) => !seenKeys.has(`${collection}/${recordId}`));
}

/** Returns one item per unseen record, newest first, without reading any other collection. */
export function useUnseenItems(): { items: UnseenItem[]; isLoading: boolean } {
  const syncedItems = useCachedItems('unseenItems');
  const entries = useOutboxEntries(isSeenEntry);
  return useMemo(
    () => ({ items: omitSeenItems(syncedItems ?? [], entries), isLoading: !syncedItems }),
    [syncedItems, entries],
  );
}

/** A reveal has the id of the viewer's own answer. */
export function useUnseenIds(collection: SeenCollection): ReadonlySet<string> {
  const { items } = useUnseenItems();
  return useMemo(
    () =>
      new Set(
        items.filter((item) => item.collection === collection).map(({ recordId }) => recordId),
      ),
    [items, collection],
  );
}

/** The function queues one write for those of `recordIds` that are still unseen, if any. */
export function useMarkSeen(): (collection: SeenCollection, recordIds: string[]) => Promise<void> {
  const { cache, outbox } = useCoupleSession();
  return useCallback(
    async (collection, recordIds) => {
      const syncedItems = await cache.listItems('unseenItems');
      const requestedIds = new Set(recordIds);
      const unseenIds = omitSeenItems(syncedItems, outbox.entries.filter(isSeenEntry))
        .filter((item) => item.collection === collection && requestedIds.has(item.recordId))
        .map(({ recordId }) => recordId);
      for (const ids of chunk(unseenIds, MAX_SEEN_RECORD_COUNT)) {
        await outbox.enqueueMutation(buildSeenMutation(collection, ids));
      }
    },
    [cache, outbox],
  );
}

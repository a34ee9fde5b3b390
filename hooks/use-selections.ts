/** Reads of the cache for what is mounted at launch. Their cost does not grow with the years. */
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { applyPendingEntries, type LocalRecord } from '@/services/outbox/pending-records';
import type { Collection, SyncedRecord } from '@/services/sync/collections';
import type { CachedItem, CacheName } from '@/services/sync/record-cache';
import type { Selection } from '@/services/sync/selections';

import { useCoupleSession, useOutboxEntries } from './use-couple-session';

/** Returns the items of all `selections`. While those are read, it returns the previous ones. */
export function useSelectedItems<Name extends CacheName>(
  ...selections: Selection<Name>[]
): CachedItem<Name>[] | undefined {
  const { cache } = useCoupleSession();
  return useQuery({
    queryKey: cache.getSelectionQueryKey(selections),
    queryFn: () => cache.selectItems(selections),
    // Sync updates the data of every query that is in use.
    staleTime: Infinity,
    gcTime: 0,
    placeholderData: keepPreviousData,
  }).data as CachedItem<Name>[] | undefined;
}

export function useNewestItems<Name extends CacheName>(name: Name): CachedItem<Name>[] | undefined {
  return useSelectedItems({ name, kind: 'newest' });
}

/** Like `useRecords`, but limited to the newest synced records and the unsent ones. */
export function useNewestRecords<Name extends Collection>(
  name: Name,
): { records: LocalRecord<Name>[]; isLoading: boolean } {
  const { scope } = useCoupleSession();
  const syncedRecords = useNewestItems(name) as SyncedRecord<Name>[] | undefined;
  const entries = useOutboxEntries(({ target }) => target === name);
  return useMemo(() => {
    if (!syncedRecords) return { records: [], isLoading: true };
    const includedIds = new Set([
      ...syncedRecords.map(({ id }) => id),
      ...entries.filter(({ operation }) => operation === 'create').map(({ recordId }) => recordId),
    ]);
    const includedEntries = entries.filter(({ recordId }) => includedIds.has(recordId));
    return {
      records: applyPendingEntries<Name>(syncedRecords, includedEntries, scope),
      isLoading: false,
    };
  }, [syncedRecords, entries, scope]);
}

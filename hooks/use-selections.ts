/** Reads of the cache for what is mounted at launch. Their cost does not grow with the years. */
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { OutboxEntry } from '@/services/outbox/outbox-entry';
import { applyPendingEntries, type LocalRecord } from '@/services/outbox/pending-records';
import type { StorageScope } from '@/services/storage-keys';
import type { Collection, SyncedRecord } from '@/services/sync/collections';
import type { CachedItem, CacheName } from '@/services/sync/record-cache';
import type { Selection } from '@/services/sync/selections';
import { memoizeWeakly } from '@/utils/memoize-weakly';

import { useCoupleSession, useOutboxEntries } from './use-couple-session';
import { useSharedQuery } from './use-shared-query';

/** Returns the items of all `selections`. While those are read, it returns the previous ones. */
export function useSelectedItems<Name extends CacheName>(
  ...selections: Selection<Name>[]
): CachedItem<Name>[] | undefined {
  const query = useCoupleSession().queries.buildSelectionQuery(selections);
  const { data } = useQuery({ ...query, placeholderData: keepPreviousData });
  return data as CachedItem<Name>[] | undefined;
}

export function useNewestItems<Name extends CacheName>(name: Name): CachedItem<Name>[] | undefined {
  const { queries } = useCoupleSession();
  return useSharedQuery(queries.getNewestItemsQuery(name)) as CachedItem<Name>[] | undefined;
}

/** Callers with equal entries get the same array, so that they can share an index of it. */
const getNewestRecords = memoizeWeakly(
  <Name extends Collection>(
    records: SyncedRecord<Name>[],
    scope: StorageScope,
    ...entries: OutboxEntry[]
  ) => {
    const includedIds = new Set([
      ...records.map(({ id }) => id),
      ...entries.filter(({ operation }) => operation === 'create').map(({ recordId }) => recordId),
    ]);
    const includedEntries = entries.filter(({ recordId }) => includedIds.has(recordId));
    return applyPendingEntries<Name>(records, includedEntries, scope);
  },
);

/** Like `useRecords`, but limited to the newest synced records and the unsent ones. */
export function useNewestRecords<Name extends Collection>(
  name: Name,
): { records: LocalRecord<Name>[]; isLoading: boolean } {
  const { scope } = useCoupleSession();
  const syncedRecords = useNewestItems(name) as SyncedRecord<Name>[] | undefined;
  const entries = useOutboxEntries(({ target }) => target === name);
  return useMemo(
    () => ({
      records: syncedRecords ? getNewestRecords<Name>(syncedRecords, scope, ...entries) : [],
      isLoading: !syncedRecords,
    }),
    [syncedRecords, entries, scope],
  );
}

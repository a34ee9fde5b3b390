import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { OutboxEntry } from '@/services/outbox/outbox-entry';
import {
  applyPendingEntries,
  listAcceptedEntries,
  type LocalRecord,
} from '@/services/outbox/pending-records';
import type { StorageScope } from '@/services/storage-keys';
import type {
  Collection,
  CreateFields,
  SyncedRecord,
  UpdateFields,
  WritableCollection,
} from '@/services/sync/collections';
import type { CachedItem, CacheName } from '@/services/sync/record-cache';
import { pickChangedFields } from '@/utils/changed-fields';
import { memoizeWeakly } from '@/utils/memoize-weakly';

import { useCoupleSession, useOutboxEntries } from './use-couple-session';
import { useSharedQuery } from './use-shared-query';

/** Like `useCachedItems`, but on a new phone it returns the newest items before the others. */
export function useAvailableItems<Name extends CacheName>(
  name: Name,
): CachedItem<Name>[] | undefined {
  const { queries } = useCoupleSession();
  return useSharedQuery(queries.getCollectionQuery(name)) as CachedItem<Name>[] | undefined;
}

/** Returns a whole collection, newest first, or undefined until it has arrived and been read. */
export function useCachedItems<Name extends CacheName>(name: Name): CachedItem<Name>[] | undefined {
  const { cache } = useCoupleSession();
  const isPartial = useStore(cache.summary, ({ partialNames }) => partialNames.includes(name));
  const items = useAvailableItems(name);
  return isPartial ? undefined : items;
}

export interface LocalRecords<Name extends Collection> {
  /** Newest first. */
  records: LocalRecord<Name>[];
  isLoading: boolean;
}

/** Returns the synced records with the outbox applied on top. */
export function useRecords<Name extends Collection>(name: Name): LocalRecords<Name> {
  const entries = useOutboxEntries(({ target }) => target === name);
  return useRecordsWithEntries<Name>(useCachedItems(name), entries);
}

/** Leaves out what the server refused. It is for countdowns and totals, which show no badge. */
export function useAcceptedRecords<Name extends Collection>(name: Name): LocalRecords<Name> {
  const entries = useOutboxEntries(({ target }) => target === name);
  const acceptedEntries = useMemo(() => listAcceptedEntries(entries), [entries]);
  return useRecordsWithEntries<Name>(useCachedItems(name), acceptedEntries);
}

/** Returns the records as the server has them, except those that the viewer is deleting. */
export function useDeliveredRecords<Name extends Collection>(name: Name): LocalRecords<Name> {
  const entries = useOutboxEntries(
    ({ target, status, operation }) =>
      target === name && (status === 'acknowledged' || operation === 'delete'),
  );
  return useRecordsWithEntries<Name>(useCachedItems(name), entries);
}

/** Callers with equal entries get the same array, so that they can share an index of it. */
const getLocalRecords = memoizeWeakly(
  <Name extends Collection>(
    records: SyncedRecord<Name>[],
    scope: StorageScope,
    ...entries: OutboxEntry[]
  ) => applyPendingEntries<Name>(records, entries, scope),
);

/** Applies `entries` on top of `cachedItems`, which are undefined while they load. */
export function useRecordsWithEntries<Name extends Collection>(
  cachedItems: CachedItem<Name>[] | undefined,
  entries: OutboxEntry[],
): LocalRecords<Name> {
  const { scope } = useCoupleSession();
  const syncedRecords = cachedItems as SyncedRecord<Name>[] | undefined;
  return useMemo(
    () => ({
      records: syncedRecords ? getLocalRecords<Name>(syncedRecords, scope, ...entries) : [],
      isLoading: !syncedRecords,
    }),
    [syncedRecords, entries, scope],
  );
}

/** Each function resolves once its write is stored in the outbox. */
interface RecordWriter<Name extends WritableCollection> {
  /** Resolves to the new record's id. */
  createRecord: (fields: CreateFields<Name>) => Promise<string>;
  /**
   * Sends only the `values` that differ from `original`. Pass the record as it was when the editor
   * opened, so that an edit from another phone is merged or reported as a conflict.
   */
  updateRecord: (original: SyncedRecord<Name>, values: UpdateFields<Name>) => Promise<void>;
  deleteRecord: (recordId: string) => Promise<void>;
}

export function useRecordWriter<Name extends WritableCollection>(target: Name): RecordWriter<Name> {
  const { outbox } = useCoupleSession();
  return useMemo<RecordWriter<Name>>(
    () => ({
      async createRecord(fields) {
        const recordId = randomUUID();
        await outbox.enqueueMutation({ target, operation: 'create', recordId, fields });
        return recordId;
      },
      async updateRecord(original, values) {
        const fields = pickChangedFields(original, values);
        if (Object.keys(fields).length === 0) return;
        await outbox.enqueueMutation({
          target,
          operation: 'update',
          recordId: original.id,
          fields,
          baseRecord: original,
        });
      },
      deleteRecord: (recordId) =>
        outbox.enqueueMutation({ target, operation: 'delete', recordId, fields: {} }),
    }),
    [outbox, target],
  );
}

import { useMemo } from 'react';

import { applyPendingEntries, type LocalRecord } from '@/services/outbox/pending-records';
import type { Collection, SyncedRecord } from '@/services/sync/collections';

import { useCoupleSession, useOutboxEntries } from './use-couple-session';
import { useAvailableItems, useCachedItems } from './use-records';

/** Returns one record with the outbox applied. Only a missing one waits for the history. */
export function useRecord<Name extends Collection>(
  name: Name,
  recordId: string,
): { record: LocalRecord<Name> | undefined; isLoading: boolean } {
  const { scope } = useCoupleSession();
  const availableRecords = useAvailableItems(name) as SyncedRecord<Name>[] | undefined;
  const isComplete = useCachedItems(name) !== undefined;
  const entries = useOutboxEntries((entry) => entry.target === name && entry.recordId === recordId);
  const record = useMemo(() => {
    const syncedRecords = availableRecords?.filter(({ id }) => id === recordId);
    return syncedRecords && applyPendingEntries<Name>(syncedRecords, entries, scope)[0];
  }, [availableRecords, recordId, entries, scope]);
  return { record, isLoading: !record && !isComplete };
}

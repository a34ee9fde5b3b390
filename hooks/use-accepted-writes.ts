/** Text may say "shared" or "sent" only about what these hooks report. */
import { useMemo } from 'react';

import { hasContent } from '@/services/outbox/outbox-entry';
import { applyPendingEntries, getSyncStatus } from '@/services/outbox/pending-records';
import type { Collection, SyncedRecord } from '@/services/sync/collections';

import { useCoupleSession, useOutboxEntries } from './use-couple-session';
import { useAvailableItems } from './use-records';

/** Returns the record without its unsent writes, or undefined if the server does not have it. */
export function useAcceptedRecord<Name extends Collection>(
  name: Name,
  recordId: string,
): SyncedRecord<Name> | undefined {
  const { scope } = useCoupleSession();
  const syncedRecords = useAvailableItems(name) as SyncedRecord<Name>[] | undefined;
  const entries = useOutboxEntries(
    (entry) => entry.recordId === recordId && entry.status === 'acknowledged',
  );
  return useMemo(() => {
    const record = syncedRecords?.find(({ id }) => id === recordId);
    return applyPendingEntries<Name>(record ? [record] : [], entries, scope)[0];
  }, [syncedRecords, recordId, entries, scope]);
}

/**
 * Returns a function that resolves, once the record has no queued write, to whether the server
 * accepted its writes. That can take as long as the phone is offline.
 */
export function useWaitForAcceptance(): (recordId: string) => Promise<boolean> {
  const { outbox } = useCoupleSession();
  return (recordId) =>
    new Promise((resolve) => {
      const unsubscribe = outbox.state.subscribe(({ entries }) => {
        const recordEntries = entries.filter((entry) => entry.recordId === recordId);
        const status = getSyncStatus(recordEntries);
        if (status === 'pending') return;
        unsubscribe();
        // Deleting an unsent record removes its entries, or replaces them with the delete.
        resolve(status !== 'failed' && recordEntries.some(hasContent));
      });
    });
}

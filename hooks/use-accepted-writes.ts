/** Text may say "shared" or "sent" only about what these hooks report. */
import { useMemo } from 'react';

import {
  applyPendingEntries,
  getSyncStatus,
  type SyncStatus,
} from '@/services/outbox/pending-records';
import type { Collection, SyncedRecord } from '@/services/sync/collections';

import { useCoupleSession, useOutboxEntries } from './use-couple-session';
import { useCachedItems } from './use-records';

const ACCEPTANCE_TIMEOUT_MS = 2000;

/** Returns the record without its unsent writes, or undefined if the server does not have it. */
export function useAcceptedRecord<Name extends Collection>(
  name: Name,
  recordId: string,
): SyncedRecord<Name> | undefined {
  const { scope } = useCoupleSession();
  const syncedRecords = useCachedItems(name) as SyncedRecord<Name>[] | undefined;
  const entries = useOutboxEntries(
    (entry) => entry.recordId === recordId && entry.status === 'acknowledged',
  );
  return useMemo(() => {
    const record = syncedRecords?.find(({ id }) => id === recordId);
    return applyPendingEntries<Name>(record ? [record] : [], entries, scope)[0];
  }, [syncedRecords, recordId, entries, scope]);
}

/**
 * Returns a function that waits briefly for the server's answer to the writes of one record. It
 * resolves to `pending` if there is none by then.
 */
export function useWaitForAcceptance(): (recordId: string) => Promise<SyncStatus | 'accepted'> {
  const { outbox } = useCoupleSession();
  return (recordId) =>
    new Promise((resolve) => {
      const timer = setTimeout(() => stopWaiting('pending'), ACCEPTANCE_TIMEOUT_MS);
      const unsubscribe = outbox.state.subscribe(checkStatus);
      checkStatus();

      function checkStatus(): void {
        const status = getSyncStatus(outbox.entries.filter((entry) => entry.recordId === recordId));
        if (status !== 'pending') stopWaiting(status ?? 'accepted');
      }

      function stopWaiting(status: SyncStatus | 'accepted'): void {
        clearTimeout(timer);
        unsubscribe();
        resolve(status);
      }
    });
}

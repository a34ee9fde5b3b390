import { useEffect, useMemo } from 'react';

import { unwrapResponse } from '@/services/api/client';
import type { SyncedRecord } from '@/services/sync/collections';
import { addDays } from '@/utils/dates';

import { useAccount, useUser } from './use-account';
import { useCoupleSession } from './use-couple-session';
import { useToday } from './use-now';
import { useRecords } from './use-records';
import { useIsOnline } from './use-services';

type Signal = SyncedRecord<'signals'>;

/** Sync carries this many days of signals, but the cache keeps those that have since aged. */
export const RECENT_DAY_COUNT = 30;

/** Returns both partners' recent signals, newest first. */
export function useRecentSignals(): { signals: Signal[]; isLoading: boolean } {
  const { records, isLoading } = useRecords('signals');
  const today = useToday();
  const signals = useMemo(() => {
    const firstDate = addDays(today, -RECENT_DAY_COUNT);
    return records.filter(({ sentAt }) => sentAt >= firstDate);
  }, [records, today]);
  return { signals, isLoading };
}

/** A signal means "now", so it bypasses the outbox and is never retried. */
export function useCreateSignal(): (kind: Signal['kind'], pattern: number[]) => Promise<void> {
  const { api } = useAccount();
  const { sync } = useCoupleSession();

  return async (kind, pattern) => {
    await unwrapResponse(api.POST('/signals', { body: { kind, pattern } }));
    void sync.requestSync();
  };
}

/** Marks a received `signal` as seen. After a failure it stays new until it is opened again. */
export function useMarkSignalSeen({ id, senderId, seenAt }: Signal): void {
  const { api } = useAccount();
  const { sync } = useCoupleSession();
  const isOnline = useIsOnline();
  const isNew = senderId !== useUser().id && seenAt === null;
  useEffect(() => {
    if (!isNew || !isOnline) return;
    unwrapResponse(api.POST('/signals/{id}/seen', { params: { path: { id } } }))
      .then(() => sync.requestSync())
      .catch(() => undefined);
  }, [api, sync, id, isNew, isOnline]);
}

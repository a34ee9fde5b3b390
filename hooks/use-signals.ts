import { randomUUID } from 'expo-crypto';
import { useMemo, useRef } from 'react';

import { unwrapResponse } from '@/services/api/client';
import type { SyncedRecord } from '@/services/sync/collections';
import { addDays } from '@/utils/dates';

import { useAccount } from './use-account';
import { useCoupleSession } from './use-couple-session';
import { useToday } from './use-now';
import { useRecords } from './use-records';
import { useAdapters } from './use-services';

type Signal = SyncedRecord<'signals'>;

/** Sync carries this many days of signals, but the cache keeps those that have since aged. */
export const RECENT_DAY_COUNT = 30;

/** After this time, a tap means a new signal and not another try of an unconfirmed one. */
const RETRY_WINDOW_MS = 5 * 60_000;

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

/**
 * A signal means "now", so it bypasses the outbox. A failed request may have been applied, so the
 * user's next try of the same signal repeats its `Idempotency-Key`.
 */
export function useCreateSignal(): (kind: Signal['kind'], pattern: number[]) => Promise<void> {
  const { api } = useAccount();
  const { sync } = useCoupleSession();
  const { clock } = useAdapters();
  const unconfirmedRef = useRef<{ key: string; bodyJson: string; expiresAtMs: number }>(null);

  return async (kind, pattern) => {
    const body = { kind, pattern };
    const bodyJson = JSON.stringify(body);
    const nowMs = clock.getNow().getTime();
    if (
      unconfirmedRef.current?.bodyJson !== bodyJson ||
      unconfirmedRef.current.expiresAtMs < nowMs
    ) {
      unconfirmedRef.current = {
        key: randomUUID(),
        bodyJson,
        expiresAtMs: nowMs + RETRY_WINDOW_MS,
      };
    }
    const headers = { 'Idempotency-Key': unconfirmedRef.current.key };
    await unwrapResponse(api.POST('/signals', { body, headers }));
    unconfirmedRef.current = null;
    void sync.requestSync();
  };
}

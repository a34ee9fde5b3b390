import { useEffect, useMemo } from 'react';

import { useToast } from '@/components/toast';
import { useAccount, useUser } from '@/hooks/use-account';
import { useAsyncAction } from '@/hooks/use-async-action';
import { usePeople } from '@/hooks/use-couple';
import { useCoupleSession } from '@/hooks/use-couple-session';
import { useToday } from '@/hooks/use-now';
import { useRecords } from '@/hooks/use-records';
import { useAdapters, useIsOnline } from '@/hooks/use-services';
import { unwrapResponse } from '@/services/api/client';
import { describeError } from '@/services/api/error-messages';
import { hasErrorCode } from '@/services/api/errors';
import { addDays } from '@/utils/dates';

import type { Signal, SignalKind } from './signal-kinds';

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

interface SignalSender {
  /** Shows the outcome in a toast, and resolves to whether the signal was sent. */
  sendSignal: (pattern: number[]) => Promise<boolean>;
  isSending: boolean;
}

/** A signal means "now", so it bypasses the outbox and is never retried. */
export function useSignalSender(kind: SignalKind): SignalSender {
  const { api } = useAccount();
  const { sync } = useCoupleSession();
  const { haptics } = useAdapters();
  const { partner } = usePeople();
  const isOnline = useIsOnline();
  const showToast = useToast();

  const request = useAsyncAction(async (pattern: number[]) => {
    try {
      await unwrapResponse(api.POST('/signals', { body: { kind, pattern } }));
    } catch (error) {
      showToast(hasErrorCode(error, 'rate_limited') ? 'Slow down a little' : describeError(error));
      throw error;
    }
    haptics.playHaptic('light');
    showToast(`Sent to ${partner.displayName}`);
    void sync.requestSync();
  });

  async function sendSignal(pattern: number[]): Promise<boolean> {
    if (isOnline) return request.runAction(pattern);
    showToast("You're offline");
    return false;
  }

  return { sendSignal, isSending: request.isPending };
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

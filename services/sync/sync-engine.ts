import { Mutex } from 'async-mutex';
import { createStore } from 'zustand';

import type { Language } from '@/constants/languages';
import { type ApiClient, unwrapResponse } from '@/services/api/client';
import { ApiError, hasErrorCode } from '@/services/api/errors';
import type { SyncPage } from '@/services/api/types';
import type { Outbox } from '@/services/outbox/outbox';
import type { Clock } from '@/services/platform/clock';
import type { Recovery } from '@/services/recovery/recovery';

import { calculateRetryDelayMs } from './backoff';
import type { CacheName, RecordCache } from './record-cache';
import { syncSchedule } from './schedule-sync';

interface SyncEngineOptions {
  api: ApiClient;
  cache: RecordCache;
  outbox: Outbox;
  recovery: Recovery;
  clock: Clock;
  coupleId: string;
  /** Returns the language in which questions are fetched. */
  getLocale: () => Language;
  /** Called when the server reports no open couple, or another one. */
  onCoupleChanged: () => void;
}

interface SyncStatus {
  /** From 0 to 1. */
  progress: number;
  /** Why the last sync failed, or null. */
  error: unknown;
}

/** Brings the record cache up to date. One sync runs at a time. */
export class SyncEngine {
  readonly status = createStore<SyncStatus>(() => ({ progress: 0, error: null }));
  private readonly mutex = new Mutex();
  private readonly abortController = new AbortController();
  private queuedSync: Promise<void> | null = null;
  private failureCount = 0;
  private retryTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly options: SyncEngineOptions) {}

  /** Resolves when a sync that started after this call has ended. Failures go to `status`. */
  requestSync(): Promise<void> {
    this.queuedSync ??= this.mutex.runExclusive(() => {
      this.queuedSync = null;
      return this.runSync();
    });
    return this.queuedSync;
  }

  /** Discards any response in flight, and resolves once nothing more will be stored. */
  async stopSyncing(): Promise<void> {
    this.abortController.abort();
    clearTimeout(this.retryTimer);
    await this.mutex.waitForUnlock();
  }

  private async runSync(): Promise<void> {
    const { api, cache, outbox, recovery, clock, onCoupleChanged } = this.options;
    const { signal } = this.abortController;
    if (signal.aborted) return;
    clearTimeout(this.retryTimer);
    try {
      // Only a write that succeeded before this sync started is certain to be in its pages.
      const acknowledgedIds = outbox.listAcknowledgedIds();
      const { questionsDigest } = await this.syncRecords();
      await outbox.removeEntries(acknowledgedIds);
      const wording = { locale: this.options.getLocale(), digest: questionsDigest };
      await syncSchedule(api, cache, clock.getNow(), wording, signal);
      await recovery.compareWithServer();
      this.failureCount = 0;
      this.status.setState({ error: null });
    } catch (error) {
      if (signal.aborted) return;
      this.status.setState({ error });
      this.failureCount += 1;
      this.retryTimer = setTimeout(
        () => void this.requestSync(),
        calculateRetryDelayMs(this.failureCount),
      );
      if (hasErrorCode(error, 'not_paired', 'not_member', 'couple_suspended')) onCoupleChanged();
    }
  }

  /** Returns the last page. */
  private async syncRecords(): Promise<SyncPage> {
    const { cache, recovery } = this.options;
    const changedNames = new Set<CacheName>();
    try {
      let page: SyncPage;
      do {
        page = await this.fetchPage();
        if (page.isRolledBack) await recovery.takeSnapshot();
        for (const name of await cache.storePage(page)) changedNames.add(name);
        this.status.setState({ progress: page.progress });
      } while (page.hasMore);
      return page;
    } finally {
      // Publishing once per sync instead of per page avoids re-sorting during a long first sync.
      await cache.publishCollections(changedNames);
    }
  }

  private async fetchPage(): Promise<SyncPage> {
    const { api, cache, coupleId } = this.options;
    const query = { since: cache.getCursor() };
    const page = await unwrapResponse(
      api.GET('/sync', { params: { query }, signal: this.abortController.signal }),
    );
    if (page.coupleId !== coupleId) {
      throw new ApiError(
        403,
        'not_member',
        `coupleId=${page.coupleId} differs from the cached ${coupleId}`,
      );
    }
    return page;
  }
}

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
import { mergePages } from './page-changes';
import type { CacheName, RecordCache } from './record-cache';
import { syncSchedule } from './schedule-sync';

/** Each store rewrites the last chunk of every collection, which is more data than one page. */
const HISTORY_BATCH_PAGE_COUNT = 10;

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
  /** The share of the history that has arrived, from 0 to 1. */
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
  private hasNewRequest = false;
  private failureCount = 0;
  private retryTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly options: SyncEngineOptions) {}

  /** Resolves when a sync that started after this call has ended. Failures go to `status`. */
  requestSync(): Promise<void> {
    this.hasNewRequest = true;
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
    const { outbox, recovery, onCoupleChanged } = this.options;
    const { signal } = this.abortController;
    if (signal.aborted) return;
    clearTimeout(this.retryTimer);
    try {
      // Only a write that succeeded before this sync started is certain to be in its pages.
      const acknowledgedIds = outbox.listAcknowledgedIds();
      let lastPage = await this.syncRecords();
      while (this.getHistoryCursor()) {
        await this.syncSchedule(lastPage);
        lastPage = await this.syncHistoryBatch();
        if (this.hasNewRequest) lastPage = await this.syncRecords();
      }
      // Screens must see each acknowledgement before its entry is removed.
      if (acknowledgedIds.length > 0) outbox.publishEntries();
      await recovery.settleAcknowledgedEntries(acknowledgedIds);
      await this.syncSchedule(lastPage);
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
    const { cache } = this.options;
    const changedNames = new Set<CacheName>();
    this.hasNewRequest = false;
    try {
      let page: SyncPage;
      do {
        page = await this.fetchPage(cache.getCursor());
        for (const name of await this.storePage(page)) changedNames.add(name);
      } while (page.hasMore);
      return page;
    } finally {
      // Publishing once instead of per page avoids re-sorting after a long time offline.
      await cache.publishCollections(changedNames);
    }
  }

  /** Returns the last page. A new request ends the batch, so that new changes never wait. */
  private async syncHistoryBatch(): Promise<SyncPage> {
    const { cache } = this.options;
    const pages: SyncPage[] = [];
    let page: SyncPage;
    try {
      do {
        page = await this.fetchPage(pages.at(-1)?.cursor ?? this.getHistoryCursor());
        this.status.setState({ progress: page.progress, error: null });
        if (page.isFullSync) break;
        pages.push(page);
      } while (page.hasMore && pages.length < HISTORY_BATCH_PAGE_COUNT && !this.hasNewRequest);
    } finally {
      if (pages.length > 0)
        await cache.publishCollections(await cache.storeHistoryPage(pages.reduce(mergePages)));
    }
    if (page.isFullSync) await cache.publishCollections(await this.storePage(page));
    return page;
  }

  private syncSchedule({ questionsDigest }: SyncPage): Promise<void> {
    const { api, cache, clock, getLocale } = this.options;
    const wording = { locale: getLocale(), digest: questionsDigest };
    return syncSchedule(api, cache, clock.getNow(), wording, this.abortController.signal);
  }

  private getHistoryCursor(): string | null {
    return this.options.cache.summary.getState().historyCursor;
  }

  private async storePage(page: SyncPage): Promise<CacheName[]> {
    const { cache, recovery } = this.options;
    if (page.isRolledBack) await recovery.takeSnapshot();
    if (page.isFullSync) {
      await recovery.suspendOffer();
      this.status.setState({ progress: 0 });
    }
    return cache.storePage(page);
  }

  private async fetchPage(cursor: string | null): Promise<SyncPage> {
    const { api, coupleId } = this.options;
    const query = { since: cursor, recentFirst: true };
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

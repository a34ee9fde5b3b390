import { notifyManager, type QueryClient, replaceEqualDeep } from '@tanstack/react-query';
import { createStore } from 'zustand';

import { API_VERSION } from '@/services/api/api-version';
import type { Couple, DailyQuestion, Member, SyncPage } from '@/services/api/types';
import { type KeyValueStore, parseStoredJson } from '@/services/platform/storage';
import { buildScopePrefix, type StorageScope } from '@/services/storage-keys';

import { CacheCopy } from './cache-copy';
import type { CachedItem, CacheName } from './cached-items';
import { COLLECTIONS } from './collections';
import { listPartialNames } from './page-changes';
import type { Selection } from './selections';

export type { CachedItem, CacheName };

/**
 * An app skips the collections that it does not know, so its cursor is valid for no other set of
 * collections or fields. Release 0.1.0 stored no version.
 */
const CACHE_VERSION = [API_VERSION, ...COLLECTIONS].join();

const PAGE_NAMES: CacheName[] = ['photoPreviews', 'tombstones', ...COLLECTIONS];

/** The synced values that are not collections, and the position of the sync. */
interface CacheSummary {
  version: string;
  cursor: string | null;
  /** The position of the history, while a full sync is filling the inactive copy. */
  historyCursor: string | null;
  /** The copy that screens read. */
  activeCopy: 'first' | 'second';
  /** These hold only their newest items, until the history has arrived. */
  partialNames: CacheName[];
  couple: Couple | null;
  members: Member[];
  /** The time zone of the cached schedule. It is null until a first sync completes. */
  scheduleTimeZone: string | null;
  scheduleLocale?: string;
  /** The server's digest of all question wordings, when the schedule was fetched. */
  questionsDigest?: string;
}

const EMPTY_SUMMARY: CacheSummary = {
  version: CACHE_VERSION,
  cursor: null,
  historyCursor: null,
  activeCopy: 'first',
  partialNames: [],
  couple: null,
  members: [],
  scheduleTimeZone: null,
};

/** The phone's copy of a couple's records. Only the sync engine writes to it. */
export class RecordCache {
  readonly summary = createStore<CacheSummary>(() => EMPTY_SUMMARY);
  private readonly copies: Record<CacheSummary['activeCopy'], CacheCopy>;
  private readonly keyPrefix: string;
  private isUnreadable = false;

  constructor(
    private readonly store: KeyValueStore,
    private readonly queryClient: QueryClient,
    scope: StorageScope,
    onUnreadable: () => void,
  ) {
    this.keyPrefix = buildScopePrefix('cache', scope);
    // These are defaults so that they also apply to a query that `publishCollections` creates.
    queryClient.setQueryDefaults([this.keyPrefix, 'collections'], {
      gcTime: Infinity,
      // Unchanged records already keep their identity, and a deep comparison is linear in size.
      structuralSharing: false,
    });
    const markUnreadable = (): void => {
      this.isUnreadable = true;
      onUnreadable();
    };
    this.copies = {
      first: new CacheCopy(store, this.keyPrefix, markUnreadable),
      second: new CacheCopy(store, `${this.keyPrefix}second/`, markUnreadable),
    };
  }

  /** A cache of another version loses its cursor, and stays readable until the full sync. */
  async loadSummary(): Promise<void> {
    const json = await this.store.getItem(`${this.keyPrefix}summary`).catch(() => null);
    const summary = parseStoredJson<CacheSummary>(json) ?? EMPTY_SUMMARY;
    const cursor = summary.version === CACHE_VERSION ? summary.cursor : null;
    this.summary.setState({ ...summary, version: CACHE_VERSION, cursor });
  }

  /** Returns null if the next sync must be a full one. */
  getCursor(): string | null {
    return this.isUnreadable ? null : this.summary.getState().cursor;
  }

  stopStoringSelections(): void {
    for (const copy of Object.values(this.copies)) copy.selectionStore.stopStoring();
  }

  getQueryKey(name: CacheName): string[] {
    return [this.keyPrefix, 'collections', name];
  }

  getSelectionQueryKey(selections: Selection[]): unknown[] {
    return [this.keyPrefix, 'selections', ...selections];
  }

  /** Returns a collection, newest first. The first call reads it from storage. */
  async listItems<Name extends CacheName>(name: Name): Promise<CachedItem<Name>[]> {
    return (await this.getCopy(name).listItems(name)) as CachedItem<Name>[];
  }

  async findItem<Name extends CacheName>(
    name: Name,
    id: string,
  ): Promise<CachedItem<Name> | undefined> {
    return (await this.getCopy(name).findItem(name, id)) as CachedItem<Name> | undefined;
  }

  async selectItems<Name extends CacheName>(
    selections: Selection<Name>[],
  ): Promise<CachedItem<Name>[]> {
    const results = selections.map((selection) =>
      this.getCopy(selection.name).selectItems(selection),
    );
    return (await Promise.all(results)).flat() as CachedItem<Name>[];
  }

  /** Stores the records of `page` before its cursor, and returns the changed collections. */
  async storePage(page: SyncPage): Promise<CacheName[]> {
    if (!page.isFullSync) return this.applyPage(page, {});

    const keepsRecords = this.isComplete() && !page.isRolledBack && !page.hasMore;
    await this.updateSummary({ cursor: null, historyCursor: null, scheduleLocale: undefined });
    await this.inactiveCopy.clearCollections({ keepsSchedule: true });
    if (!keepsRecords) await this.clearRecords();
    if (keepsRecords && !page.historyCursor) return this.storeHistoryPage(page);
    await this.applyPage(page, {
      historyCursor: page.historyCursor ?? null,
      partialNames: keepsRecords ? [] : listPartialNames(page),
    });
    return PAGE_NAMES;
  }

  /** Fills the inactive copy. The last page activates it, and returns the changed collections. */
  async storeHistoryPage(page: SyncPage): Promise<CacheName[]> {
    const { couple, activeCopy } = this.summary.getState();
    await this.inactiveCopy.storeRecords(page, couple);
    if (this.isUnreadable) return [];
    if (page.hasMore) {
      await this.updateSummary({ ...this.readDetails(page), historyCursor: page.cursor });
      return [];
    }
    await this.updateSummary({
      ...this.readDetails(page),
      cursor: page.cursor,
      historyCursor: null,
      activeCopy: activeCopy === 'first' ? 'second' : 'first',
    });
    // The new copy must be published in any case. The next full sync removes what remains.
    await this.inactiveCopy.clearCollections({ keepsSchedule: true }).catch(() => undefined);
    return PAGE_NAMES;
  }

  async storeSchedule(questions: DailyQuestion[]): Promise<void> {
    await this.getCopy('schedule').storeChanges(
      'schedule',
      questions.map((question) => ({ ...question, id: question.questionDate })),
      [],
    );
  }

  async updateSummary(changes: Partial<CacheSummary>): Promise<void> {
    const summary = { ...this.summary.getState(), ...changes };
    await this.store.setItem(`${this.keyPrefix}summary`, JSON.stringify(summary));
    this.summary.setState(summary);
  }

  /** Makes the stored state of `names` visible to screens, in one render. */
  async publishCollections(names: Iterable<CacheName>): Promise<void> {
    const changedNames = new Set(names);
    const collectionReads = Array.from(changedNames, async (name) => ({
      queryKey: this.getQueryKey(name),
      items: await this.listItems(name),
    }));
    const selectionReads = this.listQueriedSelections()
      .filter((selections) => selections.some(({ name }) => changedNames.has(name)))
      .map(async (selections) => ({
        queryKey: this.getSelectionQueryKey(selections),
        items: await this.selectItems(selections),
      }));
    const results = await Promise.all([...collectionReads, ...selectionReads]);
    notifyManager.batch(() => {
      for (const { queryKey, items } of results) this.queryClient.setQueryData(queryKey, items);
    });
  }

  private listQueriedSelections(): Selection[][] {
    const queryKeyPrefix = this.getSelectionQueryKey([]);
    return this.queryClient
      .getQueriesData({ queryKey: queryKeyPrefix })
      .map(([queryKey]) => queryKey.slice(queryKeyPrefix.length) as Selection[]);
  }

  private get activeCopy(): CacheCopy {
    return this.copies[this.summary.getState().activeCopy];
  }

  private get inactiveCopy(): CacheCopy {
    return this.activeCopy === this.copies.first ? this.copies.second : this.copies.first;
  }

  /** The schedule is in no sync page, so it stays in the first copy. */
  private getCopy(name: CacheName): CacheCopy {
    return name === 'schedule' ? this.copies.first : this.activeCopy;
  }

  private isComplete(): boolean {
    const { scheduleTimeZone, partialNames } = this.summary.getState();
    return scheduleTimeZone !== null && partialNames.length === 0 && !this.isUnreadable;
  }

  /** Pages of the history repeat these. A new identity would render every mounted screen. */
  private readDetails(page: SyncPage): Pick<CacheSummary, 'couple' | 'members'> {
    const { couple, members } = this.summary.getState();
    return {
      couple: replaceEqualDeep(couple, page.couple ?? couple),
      members: replaceEqualDeep(members, page.members.length > 0 ? page.members : members),
    };
  }

  private async applyPage(page: SyncPage, changes: Partial<CacheSummary>): Promise<CacheName[]> {
    const changedNames = await this.activeCopy.storeRecords(page, this.summary.getState().couple);
    await this.updateSummary({ ...this.readDetails(page), cursor: page.cursor, ...changes });
    return changedNames;
  }

  private async clearRecords(): Promise<void> {
    await this.updateSummary({ scheduleTimeZone: null });
    for (const copy of Object.values(this.copies)) {
      await copy.clearCollections({ keepsSchedule: false });
    }
    this.isUnreadable = false;
  }
}

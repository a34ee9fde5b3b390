import type { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand';

import { API_VERSION } from '@/services/api/api-version';
import type { Couple, DailyQuestion, Member, SyncPage } from '@/services/api/types';
import {
  type KeyValueStore,
  parseStoredJson,
  removeItemsByPrefix,
} from '@/services/platform/storage';
import { buildScopePrefix, type StorageScope } from '@/services/storage-keys';

import { ChunkedCollection } from './chunked-collection';
import {
  type Collection,
  COLLECTIONS,
  getDefinition,
  hasDefinition,
  type ScheduledQuestion,
  type SyncedRecord,
} from './collections';
import { listDeletedIds, listReplacedPhotoKeys } from './page-changes';
import { applySelection, type Selection, SelectionStore } from './selections';

type CachedItems = { [Name in Collection]: SyncedRecord<Name> } & {
  schedule: ScheduledQuestion;
  /** `id` is the photo's key. */
  photoPreviews: Omit<SyncPage['photoPreviews'][number], 'key'> & { id: string };
  /** Kept so that recovery from a restore never brings a deleted record back. */
  tombstones: SyncPage['tombstones'][number];
};
export type CacheName = keyof CachedItems;
export type CachedItem<Name extends CacheName = CacheName> = CachedItems[Name];

/**
 * An app skips the collections that it does not know, so its cursor is valid for no other set of
 * collections or fields. Release 0.1.0 stored no version.
 */
const CACHE_VERSION = [API_VERSION, ...COLLECTIONS].join();

/** The synced values that are not collections, and the position of the sync. */
interface CacheSummary {
  version: string;
  cursor: string | null;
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
  couple: null,
  members: [],
  scheduleTimeZone: null,
};

function normalizeItems(name: CacheName, items: CachedItem[]): CachedItem[] {
  const normalizeRecord = hasDefinition(name) && getDefinition(name).normalizeRecord;
  return normalizeRecord ? (items.map(normalizeRecord) as CachedItem[]) : items;
}

function sortNewestFirst(items: CachedItem[]): CachedItem[] {
  const getSortKey = (item: CachedItem): string => ('createdAt' in item ? item.createdAt : item.id);
  return items.sort((first, second) => {
    const [firstKey, secondKey] = [getSortKey(first), getSortKey(second)];
    if (firstKey === secondKey) return first.id < second.id ? 1 : -1;
    return firstKey < secondKey ? 1 : -1;
  });
}

/** The phone's copy of a couple's records. Only the sync engine writes to it. */
export class RecordCache {
  readonly summary = createStore<CacheSummary>(() => EMPTY_SUMMARY);
  readonly selectionStore: SelectionStore;
  private readonly collections = new Map<
    CacheName,
    Promise<ChunkedCollection<CachedItem> | null>
  >();
  private readonly keyPrefix: string;
  private isUnreadable = false;

  constructor(
    private readonly store: KeyValueStore,
    private readonly queryClient: QueryClient,
    scope: StorageScope,
    private readonly onUnreadable: () => void,
  ) {
    this.keyPrefix = buildScopePrefix('cache', scope);
    this.selectionStore = new SelectionStore(store, `${this.keyPrefix}selections/`);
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

  getQueryKey(name: CacheName): string[] {
    return [this.keyPrefix, name];
  }

  getSelectionQueryKey(selections: Selection[]): unknown[] {
    return [this.keyPrefix, 'selections', ...selections];
  }

  /** Returns a collection, newest first. The first call reads it from storage. */
  async listItems<Name extends CacheName>(name: Name): Promise<CachedItem<Name>[]> {
    const collection = await this.openCollection(name);
    return sortNewestFirst(
      normalizeItems(name, collection?.listItems() ?? []),
    ) as CachedItem<Name>[];
  }

  /** Reads a collection only if the selection has no stored result. */
  async selectItems<Name extends CacheName>(
    selections: Selection<Name>[],
  ): Promise<CachedItem<Name>[]> {
    const results = selections.map(async (selection) => {
      const items = await this.selectionStore.readResult(selection);
      return items ? normalizeItems(selection.name, items) : this.computeSelection(selection);
    });
    return (await Promise.all(results)).flat() as CachedItem<Name>[];
  }

  /** Stores the records of `page` before its cursor, and returns the changed collections. */
  async storePage(page: SyncPage): Promise<CacheName[]> {
    if (page.isFullSync) await this.clearCollections();
    const changedNames: CacheName[] = [];
    if (await this.storePhotoPreviews(page)) changedNames.push('photoPreviews');
    for (const name of COLLECTIONS) {
      const deletedIds = listDeletedIds(page, name);
      // A server of another version can lack a collection.
      const records = page[name] ?? [];
      if (records.length === 0 && deletedIds.length === 0) continue;
      await this.storeChanges(name, records, deletedIds);
      changedNames.push(name);
    }
    if (page.tombstones.length > 0) await this.storeChanges('tombstones', page.tombstones, []);
    const summary = this.summary.getState();
    await this.updateSummary({
      cursor: page.cursor,
      couple: page.couple ?? summary.couple,
      members: page.members.length > 0 ? page.members : summary.members,
    });
    return page.isFullSync ? ['photoPreviews', ...COLLECTIONS] : changedNames;
  }

  async storeSchedule(questions: DailyQuestion[]): Promise<void> {
    await this.storeChanges(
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

  /** Makes the stored state of `names` visible to screens. */
  async publishCollections(names: Iterable<CacheName>): Promise<void> {
    const changedNames = new Set(names);
    for (const name of changedNames) {
      this.queryClient.setQueryData(this.getQueryKey(name), await this.listItems(name));
    }
    const queryKeyPrefix = this.getSelectionQueryKey([]);
    for (const [queryKey] of this.queryClient.getQueriesData({ queryKey: queryKeyPrefix })) {
      const selections = queryKey.slice(queryKeyPrefix.length) as Selection[];
      if (!selections.some(({ name }) => changedNames.has(name))) continue;
      this.queryClient.setQueryData(queryKey, await this.selectItems(selections));
    }
  }

  private async computeSelection(selection: Selection): Promise<CachedItem[]> {
    const collection = await this.openCollection(selection.name);
    if (!collection) return [];
    // No await lies between the read and the write, so a later change always removes the result.
    const items = applySelection(selection, sortNewestFirst(collection.listItems()));
    await this.selectionStore.storeResult(selection, items);
    return normalizeItems(selection.name, items);
  }

  /** Must precede storing the records of `page`. Returns whether anything changed. */
  private async storePhotoPreviews(page: SyncPage): Promise<boolean> {
    const previews = (page.photoPreviews ?? []).map(({ key, ...rest }) => ({ id: key, ...rest }));
    const replacedKeys = await listReplacedPhotoKeys(page, this.summary.getState().couple, (name) =>
      this.openCollection(name),
    );
    if (previews.length === 0 && replacedKeys.length === 0) return false;
    await this.storeChanges('photoPreviews', previews, replacedKeys);
    return true;
  }

  private async storeChanges(
    name: CacheName,
    items: CachedItem[],
    deletedIds: string[],
  ): Promise<void> {
    const collection = await this.openCollection(name);
    try {
      await collection?.applyChanges(items, deletedIds);
    } catch (error) {
      // Memory is now ahead of storage, so the next use reads storage again.
      this.collections.delete(name);
      throw error;
    }
    // An interruption before this line leaves the cursor behind, so the next sync repeats it.
    await this.selectionStore.removeResults(name);
  }

  private async clearCollections(): Promise<void> {
    await this.updateSummary({ cursor: null, scheduleTimeZone: null });
    await removeItemsByPrefix(this.store, `${this.keyPrefix}chunks/`);
    this.collections.clear();
    await removeItemsByPrefix(this.store, `${this.keyPrefix}selections/`);
    this.isUnreadable = false;
  }

  private openCollection(name: CacheName): Promise<ChunkedCollection<CachedItem> | null> {
    const collection = this.collections.get(name) ?? this.readCollection(name);
    this.collections.set(name, collection);
    return collection;
  }

  /** Resolves to null for unreadable chunks, which stay in place until a full sync clears them. */
  private async readCollection(name: CacheName): Promise<ChunkedCollection<CachedItem> | null> {
    const collection = new ChunkedCollection<CachedItem>(
      this.store,
      `${this.keyPrefix}chunks/${name}/`,
    );
    try {
      await collection.loadChunks();
      return collection;
    } catch {
      this.isUnreadable = true;
      this.onUnreadable();
      return null;
    }
  }
}

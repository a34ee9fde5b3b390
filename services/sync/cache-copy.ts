import type { Couple, SyncPage } from '@/services/api/types';
import {
  type KeyValueStore,
  listKeysByPrefix,
  removeItemsByPrefix,
} from '@/services/platform/storage';

import { type CachedItem, type CacheName, normalizeItems, sortNewestFirst } from './cached-items';
import { ChunkedCollection } from './chunked-collection';
import { COLLECTIONS, getDefinition } from './collections';
import { listDeletedIds, listReplacedPhotoKeys } from './page-changes';
import { applySelection, type Selection, SelectionStore } from './selections';

/** One stored copy of the collections, with the results of its selections. */
export class CacheCopy {
  readonly selectionStore: SelectionStore;
  private readonly collections = new Map<
    CacheName,
    Promise<ChunkedCollection<CachedItem> | null>
  >();

  constructor(
    private readonly store: KeyValueStore,
    private readonly keyPrefix: string,
    private readonly onUnreadable: () => void,
  ) {
    this.selectionStore = new SelectionStore(store, `${keyPrefix}selections/`);
  }

  async listItems(name: CacheName): Promise<CachedItem[]> {
    const collection = await this.openCollection(name);
    return normalizeItems(name, sortNewestFirst(collection?.listItems() ?? []));
  }

  async findItem(name: CacheName, id: string): Promise<CachedItem | undefined> {
    const item = (await this.openCollection(name))?.findItem(id);
    return item && normalizeItems(name, [item])[0];
  }

  /** Reads a collection only if the selection has no stored result. */
  async selectItems(selection: Selection): Promise<CachedItem[]> {
    const items = await this.selectionStore.readResult(selection);
    return items ? normalizeItems(selection.name, items) : this.computeSelection(selection);
  }

  /** Returns the changed collections. */
  async storeRecords(page: SyncPage, cachedCouple: Couple | null): Promise<CacheName[]> {
    const changedNames: CacheName[] = [];
    if (await this.storePhotoPreviews(page, cachedCouple)) changedNames.push('photoPreviews');
    for (const name of COLLECTIONS) {
      const deletedIds = listDeletedIds(page, name);
      // A server of another version can lack a collection.
      const records = page[name] ?? [];
      if (records.length === 0 && deletedIds.length === 0) continue;
      await this.storeChanges(name, records, deletedIds);
      changedNames.push(name);
    }
    // Each record that the user sees deletes an unseen item, which no phone can create again.
    const { route } = getDefinition('unseenItems');
    const tombstones = page.tombstones.filter(({ collection }) => collection !== route);
    if (tombstones.length === 0) return changedNames;
    await this.storeChanges('tombstones', tombstones, []);
    return [...changedNames, 'tombstones'];
  }

  async storeChanges(name: CacheName, items: CachedItem[], deletedIds: string[]): Promise<void> {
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

  async clearCollections({ keepsSchedule }: { keepsSchedule: boolean }): Promise<void> {
    // A read in progress would take a removed chunk for a corrupt one.
    await Promise.all(this.collections.values());
    const keys = await listKeysByPrefix(this.store, `${this.keyPrefix}chunks/`);
    const isKept = (key: string): boolean =>
      keepsSchedule && key.startsWith(`${this.keyPrefix}chunks/schedule/`);
    await this.store.multiRemove(keys.filter((key) => !isKept(key)));
    this.collections.clear();
    await removeItemsByPrefix(this.store, `${this.keyPrefix}selections/`);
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
  private async storePhotoPreviews(page: SyncPage, cachedCouple: Couple | null): Promise<boolean> {
    const previews = (page.photoPreviews ?? []).map(({ key, ...rest }) => ({ id: key, ...rest }));
    const replacedKeys = await listReplacedPhotoKeys(page, cachedCouple, (name) =>
      this.openCollection(name),
    );
    if (previews.length === 0 && replacedKeys.length === 0) return false;
    await this.storeChanges('photoPreviews', previews, replacedKeys);
    return true;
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
      this.onUnreadable();
      return null;
    }
  }
}

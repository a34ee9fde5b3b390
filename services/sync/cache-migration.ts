/** Converts the cache of release 0.1.0, which stays on screen until the first full sync. */
import { RENAMED_COLLECTIONS, replaceAnswerId } from '@/services/outbox/migrations';
import type { Fields } from '@/services/outbox/outbox-entry';
import { type KeyValueStore, parseStoredJson } from '@/services/platform/storage';
import { buildScopePrefix, type StorageScope } from '@/services/storage-keys';

import { ChunkedCollection } from './chunked-collection';

type StoredRecord = Fields & { id: string };

async function openCollection(
  store: KeyValueStore,
  scope: StorageScope,
  name: string,
): Promise<ChunkedCollection<StoredRecord>> {
  const collection = new ChunkedCollection<StoredRecord>(
    store,
    `${buildScopePrefix('cache', scope)}chunks/${name}/`,
  );
  await collection.loadChunks();
  return collection;
}

async function copyRenamedCollections(store: KeyValueStore, scope: StorageScope): Promise<void> {
  for (const [oldName, name] of Object.entries(RENAMED_COLLECTIONS)) {
    const records = (await openCollection(store, scope, oldName)).listItems();
    const collection = await openCollection(store, scope, name);
    await collection.applyChanges(records.map(replaceAnswerId) as StoredRecord[]);
  }
}

/** It can be repeated after an interruption, and does nothing once the summary has a version. */
export async function migrateCache(store: KeyValueStore, scope: StorageScope): Promise<void> {
  const summaryKey = `${buildScopePrefix('cache', scope)}summary`;
  const summary = parseStoredJson<Fields>(await store.getItem(summaryKey));
  if (!summary || summary.version) return;
  await copyRenamedCollections(store, scope);
  await store.setItem(summaryKey, JSON.stringify({ ...summary, version: 'migrated' }));
}

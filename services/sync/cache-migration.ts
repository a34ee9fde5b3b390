/** Converts the cache of release 0.1.0, which stays on screen until the first full sync. */
import { MAX_SEEN_RECORD_COUNT } from '@/constants/limits';
import { RENAMED_COLLECTIONS, replaceAnswerId } from '@/services/outbox/migrations';
import type { Outbox } from '@/services/outbox/outbox';
import { buildSeenMutation, type Fields } from '@/services/outbox/outbox-entry';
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

/** Keeps as new what the release showed as new. */
async function addUnseenItems(store: KeyValueStore, scope: StorageScope): Promise<void> {
  const { userId, coupleId } = scope;
  const predicates: Record<string, (record: Fields) => unknown> = {
    answers: (answer) => answer.userId === userId && answer.revealedAt && !answer.revealSeenAt,
    memories: (memory) => memory.isCapsule && !memory.isSealed,
    signals: (signal) =>
      signal.kind === 'heartbeat' && signal.senderId !== userId && !signal.seenAt,
  };
  const items = await openCollection(store, scope, 'unseenItems');
  for (const [collection, isUnseen] of Object.entries(predicates)) {
    const records = (await openCollection(store, scope, collection)).listItems().filter(isUnseen);
    const fields = { coupleId, collection, targetCollection: null, targetId: null };
    await items.applyChanges(
      records.map(({ id, createdAt }) => ({ ...fields, id, recordId: id, createdAt })),
    );
  }
}

/** Sends the server the release's list of opened capsules, which only the phone had. */
export async function migrateOpenedCapsules(
  store: KeyValueStore,
  scope: StorageScope,
  outbox: Outbox,
): Promise<void> {
  const key = `${buildScopePrefix('cache', scope)}opened-capsules`;
  const capsuleIds = parseStoredJson<string[]>(await store.getItem(key));
  if (!capsuleIds) return;
  await outbox.enqueueMutation(
    buildSeenMutation('memories', capsuleIds.slice(-MAX_SEEN_RECORD_COUNT)),
  );
  await store.removeItem(key);
}

/** It can be repeated after an interruption, and does nothing once the summary has a version. */
export async function migrateCache(store: KeyValueStore, scope: StorageScope): Promise<void> {
  const summaryKey = `${buildScopePrefix('cache', scope)}summary`;
  const summary = parseStoredJson<Fields>(await store.getItem(summaryKey));
  if (!summary || summary.version) return;
  await copyRenamedCollections(store, scope);
  await addUnseenItems(store, scope);
  await store.setItem(summaryKey, JSON.stringify({ ...summary, version: 'migrated' }));
}

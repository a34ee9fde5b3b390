import type { QueryClient } from '@tanstack/react-query';

import type { Language } from '@/constants/languages';
import type { ApiClient } from '@/services/api/client';
import { migrateSingleFund } from '@/services/fund-migration/storage';
import { DraftStore } from '@/services/outbox/draft-store';
import { Outbox } from '@/services/outbox/outbox';
import { OutboxSender } from '@/services/outbox/outbox-sender';
import { listReferencedPhotoKeys } from '@/services/outbox/photo-keys';
import { PhotoQueue } from '@/services/outbox/photo-queue';
import type { PlatformAdapters } from '@/services/platform/adapters';
import { Recovery } from '@/services/recovery/recovery';
import type { SnapshotOwner } from '@/services/recovery/snapshot';
import type { StorageScope } from '@/services/storage-keys';
import { migrateCache, migrateOpenedCapsules } from '@/services/sync/cache-migration';
import { CacheQueries } from '@/services/sync/cache-queries';
import { RecordCache } from '@/services/sync/record-cache';
import { SyncEngine } from '@/services/sync/sync-engine';

/** The cache, outbox and sync of one user in one couple. */
export interface CoupleSession {
  scope: StorageScope;
  cache: RecordCache;
  queries: CacheQueries;
  outbox: Outbox;
  drafts: DraftStore;
  photos: PhotoQueue;
  sender: OutboxSender;
  sync: SyncEngine;
  recovery: Recovery;
}

interface CoupleSessionOptions {
  adapters: Pick<PlatformAdapters, 'keyValueStore' | 'fileStore' | 'clock'>;
  api: ApiClient;
  queryClient: QueryClient;
  scope: StorageScope;
  owner: SnapshotOwner;
  isOnline: () => boolean;
  getLocale: () => Language;
  onCoupleChanged: () => void;
}

/** Reads local storage only, so it works offline. */
export async function openCoupleSession({
  adapters,
  api,
  queryClient,
  scope,
  owner,
  isOnline,
  getLocale,
  onCoupleChanged,
}: CoupleSessionOptions): Promise<CoupleSession> {
  const { keyValueStore, fileStore, clock } = adapters;
  const { coupleId } = scope;
  const requestSync = (): void => void sync.requestSync();

  await migrateSingleFund(keyValueStore, scope);
  // A cache that cannot be converted is replaced by the full sync that follows any upgrade.
  await migrateCache(keyValueStore, scope).catch(() => undefined);
  const cache = new RecordCache(keyValueStore, queryClient, scope, requestSync);
  const outbox = new Outbox(keyValueStore, scope, clock);
  const drafts = new DraftStore(keyValueStore, scope);
  await Promise.all([cache.loadSummary(), outbox.loadEntries(), drafts.loadDrafts()]);
  // If storage is full, the next launch tries again.
  await migrateOpenedCapsules(keyValueStore, scope, outbox).catch(() => undefined);

  const photos = new PhotoQueue(api, fileStore, scope, outbox, drafts);
  await photos.deleteUnusedFiles(await photos.listStoredKeys());
  outbox.state.subscribe((_state, previousState) => {
    void photos.deleteUnusedFiles(previousState.entries.flatMap(listReferencedPhotoKeys));
  });

  const recovery = new Recovery({ adapters, api, owner, scope, cache, outbox, drafts, photos });
  const sync = new SyncEngine({
    api,
    cache,
    outbox,
    recovery,
    clock,
    coupleId,
    getLocale,
    onCoupleChanged,
  });
  const sender = new OutboxSender({ api, cache, outbox, photos, sync, coupleId, isOnline });
  const queries = new CacheQueries(cache);
  return { scope, cache, queries, outbox, drafts, photos, sender, sync, recovery };
}

export async function closeCoupleSession({ cache, sender, sync }: CoupleSession): Promise<void> {
  cache.stopStoringSelections();
  await Promise.all([sender.stopSending(), sync.stopSyncing()]);
}

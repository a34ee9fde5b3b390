/** The outbox entries, drafts, queued photos and snapshots that outlive a couple session. */
import { type ApiClient, unwrapResponse } from '@/services/api/client';
import type { User } from '@/services/api/types';
import { migrateSingleFund } from '@/services/fund-migration/storage';
import { DraftStore } from '@/services/outbox/draft-store';
import { readOutboxEntries } from '@/services/outbox/outbox';
import { isSealedCapsule, type OutboxEntry } from '@/services/outbox/outbox-entry';
import { getOwnText } from '@/services/outbox/own-text';
import type { PlatformAdapters } from '@/services/platform/adapters';
import {
  type KeyValueStore,
  listKeysByPrefix,
  removeItemsByPrefix,
} from '@/services/platform/storage';
import { listSnapshots, type SnapshotOwner } from '@/services/recovery/snapshot';
import {
  buildPhotoDirectory,
  buildScopePrefix,
  buildUserPrefix,
  parseCoupleId,
  QUEUED_PHOTO_DIRECTORY,
  type StorageScope,
} from '@/services/storage-keys';

type StorageAdapters = Pick<PlatformAdapters, 'keyValueStore' | 'fileStore'>;

/** Returns one scope for each couple in which `userId` has unsent work on this phone. */
export async function listUnsentScopes(
  { keyValueStore, fileStore }: StorageAdapters,
  userId: string,
): Promise<StorageScope[]> {
  const keyLists = await Promise.all([
    listKeysByPrefix(keyValueStore, buildUserPrefix('outbox', userId)),
    listKeysByPrefix(keyValueStore, buildUserPrefix('drafts', userId)),
    listKeysByPrefix(keyValueStore, buildUserPrefix('recovery', userId)),
    fileStore.listFilePaths(`${QUEUED_PHOTO_DIRECTORY}/${userId}`),
  ]);
  const coupleIds = new Set(keyLists.flat().map(parseCoupleId));
  return Array.from(coupleIds, (coupleId) => ({ userId, coupleId }));
}

export async function deleteUnsentWork(
  { keyValueStore, fileStore }: StorageAdapters,
  scopes: StorageScope[],
): Promise<void> {
  for (const scope of scopes) {
    await removeItemsByPrefix(keyValueStore, buildScopePrefix('outbox', scope));
    await removeItemsByPrefix(keyValueStore, buildScopePrefix('drafts', scope));
    await removeItemsByPrefix(keyValueStore, buildScopePrefix('recovery', scope));
    await fileStore.deleteDirectory(buildPhotoDirectory(scope));
  }
}

/** Includes what `owner` left under a user id that a restore removed. */
export async function deleteRetainedWork(
  adapters: StorageAdapters,
  owner: SnapshotOwner,
): Promise<void> {
  const snapshots = await listSnapshots(adapters.keyValueStore, owner);
  await deleteUnsentWork(
    adapters,
    snapshots.map(({ summary }) => summary.scope),
  );
}

/** A couple is purged if it is neither active nor dissolved, and no restore removed it. */
export async function deleteWorkOfPurgedCouples(
  adapters: StorageAdapters,
  api: ApiClient,
  user: User,
): Promise<void> {
  const scopes = await listUnsentScopes(adapters, user.id);
  const inactiveScopes = scopes.filter(({ coupleId }) => coupleId !== user.coupleId);
  const owner = { serverUrl: api.serverUrl, email: user.email };
  const snapshots = await listSnapshots(adapters.keyValueStore, owner);
  const unmatchedSnapshots = snapshots.filter(({ summary }) => summary.isCoupleMissing);
  if (inactiveScopes.length === 0 && unmatchedSnapshots.length === 0) return;
  // The user is read twice, because a couple can be dissolved or restored between two requests.
  const userBefore = await unwrapResponse(api.GET('/me'));
  const dissolvedCouples = await unwrapResponse(api.GET('/me/dissolved-couples'));
  const userAfter = await unwrapResponse(api.GET('/me'));
  const existingIds = [
    userBefore.coupleId,
    ...dissolvedCouples.map(({ id }) => id),
    userAfter.coupleId,
  ];
  const keptIds = new Set(existingIds);
  for (const snapshot of unmatchedSnapshots) {
    const { coupleId } = snapshot.summary.scope;
    if (existingIds.includes(coupleId)) await snapshot.updateSummary({ isCoupleMissing: false });
    keptIds.add(coupleId);
  }
  const purgedScopes = inactiveScopes.filter(({ coupleId }) => !keptIds.has(coupleId));
  await deleteUnsentWork(adapters, purgedScopes);
}

/** Omits each `baseRecord`, which is the couple's data, and the contents of a sealed capsule. */
function listEntryTexts(entries: OutboxEntry[]): string[] {
  const sealedIds = entries.filter(isSealedCapsule).map(({ recordId }) => recordId);
  return entries
    .filter(({ status }) => status !== 'acknowledged')
    .map(({ target, recordId, fields, baseRecord }) => {
      const visibleFields = sealedIds.includes(recordId) ? { title: fields.title } : fields;
      return getOwnText(target, visibleFields, { ...baseRecord });
    });
}

/** Returns what the user typed in `scope` and the server has not confirmed. */
export async function readUnsentTexts(
  store: KeyValueStore,
  scope: StorageScope,
): Promise<string[]> {
  await migrateSingleFund(store, scope);
  const drafts = new DraftStore(store, scope);
  const [entries] = await Promise.all([readOutboxEntries(store, scope), drafts.loadDrafts()]);
  const texts = [...listEntryTexts(entries), ...drafts.listTexts()];
  return texts.filter((text) => text.trim() !== '');
}

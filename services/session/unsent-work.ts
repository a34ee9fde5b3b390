/** The outbox entries, drafts and queued photos that outlive a couple session. */
import { type ApiClient, unwrapResponse } from '@/services/api/client';
import type { User } from '@/services/api/types';
import { DraftStore } from '@/services/outbox/draft-store';
import { readOutboxEntries } from '@/services/outbox/outbox';
import { isSealedCapsule, joinTextFields, type OutboxEntry } from '@/services/outbox/outbox-entry';
import type { PlatformAdapters } from '@/services/platform/adapters';
import {
  type KeyValueStore,
  listKeysByPrefix,
  removeItemsByPrefix,
} from '@/services/platform/storage';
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
    await fileStore.deleteDirectory(buildPhotoDirectory(scope));
  }
}

/** A couple is purged if the server reports it as neither active nor dissolved. */
export async function deleteWorkOfPurgedCouples(
  adapters: StorageAdapters,
  api: ApiClient,
  user: User,
): Promise<void> {
  const scopes = await listUnsentScopes(adapters, user.id);
  const inactiveScopes = scopes.filter(({ coupleId }) => coupleId !== user.coupleId);
  if (inactiveScopes.length === 0) return;
  // The user is read twice, because a couple can be dissolved or restored between two requests.
  const userBefore = await unwrapResponse(api.GET('/me'));
  const dissolvedCouples = await unwrapResponse(api.GET('/me/dissolved-couples'));
  const userAfter = await unwrapResponse(api.GET('/me'));
  const existingIds = [
    userBefore.coupleId,
    ...dissolvedCouples.map(({ id }) => id),
    userAfter.coupleId,
  ];
  const purgedScopes = inactiveScopes.filter(({ coupleId }) => !existingIds.includes(coupleId));
  await deleteUnsentWork(adapters, purgedScopes);
}

/** Omits each `baseRecord`, which is the couple's data, and the contents of a sealed capsule. */
function listEntryTexts(entries: OutboxEntry[]): string[] {
  const sealedIds = entries.filter(isSealedCapsule).map(({ recordId }) => recordId);
  return entries
    .filter(({ status }) => status !== 'acknowledged')
    .map(({ target, recordId, fields }) =>
      joinTextFields({
        target,
        fields: sealedIds.includes(recordId) ? { title: fields.title } : fields,
      }),
    );
}

/** Returns what the user typed in `scope` and the server has not confirmed. */
export async function readUnsentTexts(
  store: KeyValueStore,
  scope: StorageScope,
): Promise<string[]> {
  const drafts = new DraftStore(store, scope);
  const [entries] = await Promise.all([readOutboxEntries(store, scope), drafts.loadDrafts()]);
  const texts = [...listEntryTexts(entries), ...drafts.listTexts()];
  return texts.filter((text) => text.trim() !== '');
}

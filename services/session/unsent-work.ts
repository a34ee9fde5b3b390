/** The outbox entries, drafts and queued photos that outlive a couple session. */
import { DraftStore, FORM_DRAFT_PREFIX } from '@/services/outbox/draft-store';
import { readOutboxEntries } from '@/services/outbox/outbox';
import { type Fields, listTextFields, type OutboxEntry } from '@/services/outbox/outbox-entry';
import type { PlatformAdapters } from '@/services/platform/adapters';
import {
  type KeyValueStore,
  listKeysByPrefix,
  parseStoredJson,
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

function joinTextFields(fields: Fields): string {
  return listTextFields(fields)
    .map(([, text]) => text)
    .join('\n');
}

/** Omits each `baseRecord`, which is the couple's data, and the contents of a sealed capsule. */
function listEntryTexts(entries: OutboxEntry[]): string[] {
  const sealedIds = entries
    .filter(({ fields, status }) => fields.isCapsule === true && status !== 'failed')
    .map(({ recordId }) => recordId);
  return entries
    .filter(({ status }) => status !== 'acknowledged')
    .map(({ recordId, fields }) =>
      joinTextFields(sealedIds.includes(recordId) ? { title: fields.title } : fields),
    );
}

function listDraftTexts(draftsByKey: Record<string, string>): string[] {
  return Object.entries(draftsByKey).map(([draftKey, draft]) =>
    draftKey.startsWith(FORM_DRAFT_PREFIX)
      ? joinTextFields(parseStoredJson<Fields>(draft) ?? {})
      : draft,
  );
}

/** Returns what the user typed in `scope` and the server has not confirmed. */
export async function readUnsentTexts(
  store: KeyValueStore,
  scope: StorageScope,
): Promise<string[]> {
  const drafts = new DraftStore(store, scope);
  const [entries] = await Promise.all([readOutboxEntries(store, scope), drafts.loadDrafts()]);
  const texts = [...listEntryTexts(entries), ...listDraftTexts(drafts.state.getState())];
  return texts.filter((text) => text.trim() !== '');
}

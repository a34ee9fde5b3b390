/** What a sync page removes from the cache. */
import type { Couple, SyncPage } from '@/services/api/types';

import { type Collection, COLLECTIONS, getDefinition } from './collections';

type CachedFields = Record<string, unknown>;
type OpenCollection = (
  name: Collection,
) => Promise<{ findItem(id: string): CachedFields | undefined } | null>;

export function listDeletedIds(page: SyncPage, name: Collection): string[] {
  return page.tombstones
    .filter(({ collection }) => collection === getDefinition(name).route)
    .map(({ id }) => id);
}

/** Returns the photo keys of the cached records that `page` replaces or deletes. */
export async function listReplacedPhotoKeys(
  page: SyncPage,
  cachedCouple: Couple | null,
  openCollection: OpenCollection,
): Promise<string[]> {
  const photoKeys = page.couple ? listPhotoKeys('couple', cachedCouple) : [];
  for (const name of COLLECTIONS.filter((candidate) => getDefinition(candidate).photoFields)) {
    const ids = [...(page[name] ?? []).map(({ id }) => id), ...listDeletedIds(page, name)];
    if (ids.length === 0) continue;
    const collection = await openCollection(name);
    photoKeys.push(...ids.flatMap((id) => listPhotoKeys(name, collection?.findItem(id))));
  }
  return photoKeys;
}

function listPhotoKeys(name: Collection | 'couple', record?: CachedFields | null): string[] {
  const { photoFields = [] } = getDefinition(name);
  return photoFields.flatMap((field) => record?.[field]).filter((key) => typeof key === 'string');
}

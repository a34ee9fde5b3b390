/** What a sync page replaces or removes, and what it leaves out. */
import partition from 'lodash/partition';

import type { Couple, SyncPage } from '@/services/api/types';

import type { CacheName } from './cached-items';
import { type Collection, COLLECTIONS, getDefinition } from './collections';

type CachedFields = Record<string, unknown>;
type OpenCollection = (
  name: Collection,
) => Promise<{ findItem(id: string): CachedFields | undefined } | null>;

/** Home and today's question read these in full. */
const EARLY_COLLECTIONS: Collection[] = [
  'anniversaries',
  'signals',
  'unseenItems',
  'comments',
  'reactions',
];

export function listDeletedIds(page: SyncPage, name: Collection): string[] {
  return page.tombstones
    .filter(({ collection }) => collection === getDefinition(name).route)
    .map(({ id }) => id);
}

function listChangedIds(page: SyncPage, name: Collection): string[] {
  return [...(page[name] ?? []).map(({ id }) => id), ...listDeletedIds(page, name)];
}

/** Returns one page that has the effect of two consecutive ones. */
export function mergePages(earlier: SyncPage, later: SyncPage): SyncPage {
  const replacedKeys = later.couple ? listPhotoKeys('couple', earlier.couple) : [];
  const collections = COLLECTIONS.map((name) => {
    const changedIds = new Set(listChangedIds(later, name));
    const earlierRecords: { id: string }[] = earlier[name] ?? [];
    const [replaced, unchanged] = partition(earlierRecords, ({ id }) => changedIds.has(id));
    replacedKeys.push(...replaced.flatMap((record) => listPhotoKeys(name, record)));
    return [name, [...unchanged, ...(later[name] ?? [])]] as const;
  });
  const previews = (earlier.photoPreviews ?? []).filter(({ key }) => !replacedKeys.includes(key));
  const { couple, members } = later.couple ? later : earlier;
  return {
    ...later,
    ...Object.fromEntries(collections),
    couple,
    members,
    tombstones: [...earlier.tombstones, ...later.tombstones],
    photoPreviews: [...previews, ...(later.photoPreviews ?? [])],
  };
}

/**
 * All collections beyond Home's count as partial together. Otherwise a gift idea, for example,
 * could take its wish for deleted.
 */
export function listPartialNames({ historyCursor, partialCollections }: SyncPage): CacheName[] {
  if (!historyCursor) return [];
  const isPartial = (name: Collection): boolean =>
    !EARLY_COLLECTIONS.includes(name) || partialCollections.includes(getDefinition(name).route);
  return [...COLLECTIONS.filter(isPartial), 'schedule'];
}

/** Returns the photo keys of the cached records that `page` replaces or deletes. */
export async function listReplacedPhotoKeys(
  page: SyncPage,
  cachedCouple: Couple | null,
  openCollection: OpenCollection,
): Promise<string[]> {
  const photoKeys = page.couple ? listPhotoKeys('couple', cachedCouple) : [];
  for (const name of COLLECTIONS.filter((candidate) => getDefinition(candidate).photoFields)) {
    const ids = listChangedIds(page, name);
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

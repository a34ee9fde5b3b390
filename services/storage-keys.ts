/** Stored couple data is keyed by user and couple, so no other account or couple reads it. */
export interface StorageScope {
  userId: string;
  coupleId: string;
}

export type StorageArea = 'cache' | 'outbox' | 'drafts';

export const QUEUED_PHOTO_DIRECTORY = 'queued-photos';

export function buildScopePrefix(area: StorageArea, { userId, coupleId }: StorageScope): string {
  return `${area}/${userId}/${coupleId}/`;
}

export function buildPhotoDirectory({ userId, coupleId }: StorageScope): string {
  return `${QUEUED_PHOTO_DIRECTORY}/${userId}/${coupleId}`;
}

/** Stored couple data is keyed by user and couple, so no other account or couple reads it. */
export interface StorageScope {
  userId: string;
  coupleId: string;
}

type StorageArea = 'cache' | 'outbox' | 'drafts' | 'settings' | 'recovery';

export const QUEUED_PHOTO_DIRECTORY = 'queued-photos';

export function buildUserPrefix(area: StorageArea, userId: string): string {
  return `${area}/${userId}/`;
}

export function buildScopePrefix(area: StorageArea, { userId, coupleId }: StorageScope): string {
  return `${buildUserPrefix(area, userId)}${coupleId}/`;
}

/** The draft of an unpaired user, which has no couple to be keyed by. */
export function buildFirstAnswerKey(userId: string): string {
  return `first-answer/${userId}`;
}

export function buildPhotoDirectory({ userId, coupleId }: StorageScope): string {
  return `${QUEUED_PHOTO_DIRECTORY}/${userId}/${coupleId}`;
}

/** `key` is a key under `buildScopePrefix`, or a path under `buildPhotoDirectory`. */
export function parseCoupleId(key: string): string {
  const [, , coupleId = ''] = key.split('/');
  return coupleId;
}

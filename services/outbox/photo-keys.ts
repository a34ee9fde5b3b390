/** Finds and replaces the keys of photos that are not uploaded yet. */
import { QUEUED_PHOTO_DIRECTORY } from '@/services/storage-keys';
import { getDefinition } from '@/services/sync/collections';

import type { Fields, Mutation, OutboxEntry } from './outbox-entry';

/** Until it is uploaded, a photo's key is the relative path of its file. */
export function isLocalPhotoKey(photoKey: unknown): photoKey is string {
  return typeof photoKey === 'string' && photoKey.startsWith(`${QUEUED_PHOTO_DIRECTORY}/`);
}

export function listLocalPhotoKeys({
  target,
  fields,
}: Pick<Mutation, 'target' | 'fields'>): string[] {
  const { photoFields = [] } = getDefinition(target);
  return photoFields.flatMap((name) => fields[name]).filter(isLocalPhotoKey);
}

export function listBasePhotoKeys({ target, baseRecord }: Mutation): string[] {
  return listLocalPhotoKeys({ target, fields: { ...baseRecord } });
}

/** Includes the photos of `baseRecord`, which screens show if the partner deletes the record. */
export function listReferencedPhotoKeys({ target, fields, baseRecord }: Mutation): string[] {
  return listLocalPhotoKeys({ target, fields: { ...baseRecord, ...fields } });
}

export function findPhotoToUpload(entry: OutboxEntry): string | undefined {
  return listLocalPhotoKeys(entry).find((localKey) => !entry.uploadedKeys[localKey]);
}

/** Returns `fields` with the server's key in place of each local key that has been uploaded. */
export function replaceLocalPhotoKeys(
  { target, uploadedKeys }: OutboxEntry,
  fields: Fields,
): Fields {
  const replaceKey = (photoKey: unknown): unknown =>
    isLocalPhotoKey(photoKey) ? (uploadedKeys[photoKey] ?? photoKey) : photoKey;
  const replacedFields = { ...fields };
  for (const name of getDefinition(target).photoFields ?? []) {
    const value = fields[name];
    if (value)
      replacedFields[name] = Array.isArray(value) ? value.map(replaceKey) : replaceKey(value);
  }
  return replacedFields;
}

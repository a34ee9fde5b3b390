import { randomUUID } from 'expo-crypto';
import omit from 'lodash/omit';

import { getDefinition } from '@/services/sync/collections';

import type { Fields, Mutation, OutboxEntry } from './outbox-entry';
import { isLocalPhotoKey } from './photo-keys';

/**
 * Returns the create of a new record with the content that the update `entry` would have left.
 * Only photos whose files are on this phone are kept, because an upload attaches to one record.
 */
export function buildCopyMutation({
  target,
  fields,
  baseRecord,
  createdAt,
}: OutboxEntry): Mutation {
  const { authorField = [], photoFields = [], buildServerFields } = getDefinition(target);
  const copiedFields: Fields = omit(
    { ...baseRecord, ...fields },
    ['id', 'coupleId', 'createdAt', 'syncStatus'],
    authorField,
    Object.keys(buildServerFields?.(createdAt) ?? {}),
  );
  for (const name of photoFields) {
    const value = copiedFields[name];
    if (Array.isArray(value)) copiedFields[name] = value.filter(isLocalPhotoKey);
    else if (!isLocalPhotoKey(value)) copiedFields[name] = null;
  }
  return { target, operation: 'create', recordId: randomUUID(), fields: copiedFields };
}

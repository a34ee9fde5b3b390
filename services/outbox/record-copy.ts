import { randomUUID } from 'expo-crypto';
import omit from 'lodash/omit';

import { getDefinition, pickWritableFields } from '@/services/sync/collections';

import type { Mutation } from './outbox-entry';
import { isLocalPhotoKey } from './photo-keys';

/**
 * Returns the create of a new record with the content that an update would have left.
 * Only photos whose files are on this phone are kept, because an upload attaches to one record.
 */
export function buildCopyMutation({ target, fields, baseRecord }: Mutation): Mutation {
  const record = omit({ ...baseRecord, ...fields }, 'syncStatus');
  const copiedFields = pickWritableFields(target, record);
  for (const name of getDefinition(target).photoFields ?? []) {
    const value = copiedFields[name];
    if (Array.isArray(value)) copiedFields[name] = value.filter(isLocalPhotoKey);
    else if (!isLocalPhotoKey(value)) copiedFields[name] = null;
  }
  return { target, operation: 'create', recordId: randomUUID(), fields: copiedFields };
}

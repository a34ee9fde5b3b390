import { randomUUID } from 'expo-crypto';
import omit from 'lodash/omit';

import { getDefinition, pickWritableFields } from '@/services/sync/collections';
import { NO_CURRENCY } from '@/utils/money';

import type { Fields, Mutation } from './outbox-entry';
import { isLocalPhotoKey } from './photo-keys';

/** Returns the fields that create `record` again, with only the photos that pass `isPhotoKept`. */
export function buildCreateFields(
  target: Mutation['target'],
  record: Fields,
  isPhotoKept: (photoKey: unknown) => boolean,
): Fields {
  const fields = pickWritableFields(target, omit(record, 'syncStatus'));
  for (const name of getDefinition(target).photoFields ?? []) {
    const value = fields[name];
    if (Array.isArray(value)) fields[name] = value.filter(isPhotoKept);
    else if (!isPhotoKept(value)) fields[name] = null;
  }
  // A price from release 0.1.0 can lack the currency that a create requires.
  if (fields.price) fields.currency ??= NO_CURRENCY;
  return fields;
}

/**
 * Returns the create of a new record with the content that an update would have left.
 * Only photos whose files are on this phone are kept, because an upload attaches to one record.
 */
export function buildCopyMutation({ target, fields, baseRecord }: Mutation): Mutation {
  const copiedFields = buildCreateFields(target, { ...baseRecord, ...fields }, isLocalPhotoKey);
  return { target, operation: 'create', recordId: randomUUID(), fields: copiedFields };
}

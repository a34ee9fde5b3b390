/** Combines an edit with the user's later edits, and with those from other phones. */
import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';

import { MAX_PHOTO_COUNT } from '@/constants/limits';
import { getDefinition } from '@/services/sync/collections';

import type { Fields, Mutation, OutboxEntry } from './outbox-entry';
import { replaceLocalPhotoKeys } from './photo-keys';

interface RebasedEdit {
  /** Can be written without erasing another edit. */
  mergedFields: Fields;
  /** The user must choose between these and the server's values. */
  conflictingFields: Fields;
}

export function getFieldGroup(
  { target }: Pick<Mutation, 'target'>,
  name: string,
): readonly string[] {
  return getDefinition(target).fieldGroups?.find((group) => group.includes(name)) ?? [name];
}

function isUnconditional({ target, fields }: Mutation): boolean {
  return isEqual(fields, getDefinition(target).unconditionalEdit);
}

/** Returns the changed fields of `edit`, and the rest of their groups as the user saw them. */
export function getWrittenFields(edit: Mutation): Fields {
  if (isUnconditional(edit)) return edit.fields;
  const names = Object.keys(edit.fields).flatMap((name) => getFieldGroup(edit, name));
  return { ...pick(edit.baseRecord, names), ...edit.fields };
}

/** Returns what the server must still hold for `edit` to apply. */
export function getExpectedValues(edit: Mutation): Fields {
  const baseValues: Fields = { ...edit.baseRecord };
  return isUnconditional(edit) ? {} : pick(baseValues, Object.keys(getWrittenFields(edit)));
}

/** Each field keeps the base value from before its first change. */
export function mergeLaterEdit(entry: OutboxEntry, edit: Mutation): OutboxEntry {
  const laterBase = omit(edit.baseRecord, Object.keys(getWrittenFields(entry)));
  return {
    ...entry,
    status: 'queued',
    fields: { ...entry.fields, ...edit.fields },
    ...(entry.operation === 'update' && { baseRecord: { ...entry.baseRecord, ...laterBase } }),
  };
}

/** Applies the additions, removals and choice of cover in the field `name` to `serverKeys`. */
function mergePhotoKeys(entry: OutboxEntry, name: string, serverKeys: string[]): string[] {
  const getServerKey = (key: string): string => entry.uploadedKeys[key] ?? key;
  const listKeys = (fields: Fields): string[] => (fields[name] ?? []) as string[];
  const baseKeys = listKeys({ ...entry.baseRecord }).map(getServerKey);
  const replacedKeys = (entry.replacedFields ?? []).flatMap(listKeys).map(getServerKey);
  const editedKeys = listKeys(entry.fields).map(getServerKey);

  const removedKeys = [...baseKeys, ...replacedKeys].filter((key) => !editedKeys.includes(key));
  const keptKeys = serverKeys.filter((key) => !removedKeys.includes(key));
  // An added photo keeps its local key, in case it must be uploaded again.
  const addedKeys = listKeys(entry.fields).filter(
    (key) => ![...baseKeys, ...serverKeys].includes(getServerKey(key)),
  );
  const newCoverKey = baseKeys.length > 0 && editedKeys[0] !== baseKeys[0] ? editedKeys[0] : null;
  return sortBy([...keptKeys, ...addedKeys], (key) => getServerKey(key) !== newCoverKey);
}

/** Splits an update that the server refused, by how its fields compare with `serverRecord`. */
export function rebaseEdit(entry: OutboxEntry, serverRecord: Fields): RebasedEdit {
  const writtenFields = getWrittenFields(entry);
  const baseValues = replaceLocalPhotoKeys(entry, getExpectedValues(entry));
  const editedValues = replaceLocalPhotoKeys(entry, writtenFields);
  const replacedVersions = (entry.replacedFields ?? []).map((fields) => ({
    ...baseValues,
    ...replaceLocalPhotoKeys(entry, fields),
  }));
  const seenVersions = [baseValues, ...replacedVersions, editedValues];

  const mergedFields: Fields = {};
  const conflictingFields: Fields = {};
  for (const [name, value] of Object.entries(writtenFields)) {
    const areEqual = (first: Fields, second: Fields): boolean =>
      getFieldGroup(entry, name).every((member) => isEqual(first[member], second[member]));
    const isPhotoList =
      Array.isArray(value) && getDefinition(entry.target).photoFields?.includes(name);

    if (!(name in baseValues) || seenVersions.some((seen) => areEqual(seen, serverRecord))) {
      mergedFields[name] = value;
    } else if (isPhotoList) {
      const photoKeys = mergePhotoKeys(entry, name, serverRecord[name] as string[]);
      if (photoKeys.length <= MAX_PHOTO_COUNT) mergedFields[name] = photoKeys;
      else conflictingFields[name] = value;
    } else if (!areEqual(editedValues, baseValues)) {
      conflictingFields[name] = value;
    }
  }
  return { mergedFields, conflictingFields };
}

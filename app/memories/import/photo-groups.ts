import { randomUUID } from 'expo-crypto';
import difference from 'lodash/difference';
import orderBy from 'lodash/orderBy';
import sumBy from 'lodash/sumBy';

import { MAX_PHOTO_COUNT } from '@/constants/limits';

/** The photos that become one memory. */
export interface PhotoGroup {
  /** Becomes the memory's id, so that submitting a group twice creates one memory. */
  id: string;
  /** Empty until the user types one. */
  title: string;
  happenedOn: string | null;
  photoKeys: string[];
  isIncluded: boolean;
}

export type DatedPhotoGroup = PhotoGroup & { happenedOn: string };
export type GroupValues = Pick<DatedPhotoGroup, 'title' | 'happenedOn'> & { omittedKeys: string[] };

function buildGroup(happenedOn: string | null, photoKeys: string[]): PhotoGroup {
  return { id: randomUUID(), title: '', happenedOn, photoKeys, isIncluded: true };
}

export function hasDate(group: PhotoGroup): group is DatedPhotoGroup {
  return group.happenedOn !== null;
}

export function listIncludedGroups(groups: PhotoGroup[]): DatedPhotoGroup[] {
  return groups.filter(hasDate).filter(({ isIncluded }) => isIncluded);
}

export function countPhotos(groups: PhotoGroup[]): number {
  return sumBy(groups, ({ photoKeys }) => photoKeys.length);
}

/** Latest date first, and undated groups last. */
export function sortGroups(groups: PhotoGroup[]): PhotoGroup[] {
  return orderBy(groups, ({ happenedOn }) => happenedOn ?? '', 'desc');
}

export function updateGroup(
  groups: PhotoGroup[],
  groupId: string,
  changes: Partial<PhotoGroup>,
): PhotoGroup[] {
  return groups.map((group) => (group.id === groupId ? { ...group, ...changes } : group));
}

/** Adds the photo to a group of its date that has room, or to a new one. */
export function addPhoto(
  groups: PhotoGroup[],
  photoKey: string,
  date: string | null,
): PhotoGroup[] {
  const group = groups.find(
    ({ happenedOn, photoKeys }) => happenedOn === date && photoKeys.length < MAX_PHOTO_COUNT,
  );
  if (!group) return [...groups, buildGroup(date, [photoKey])];
  return updateGroup(groups, group.id, { photoKeys: [...group.photoKeys, photoKey] });
}

/**
 * The photos of `omittedKeys` move to a group of their own. Undated ones still ask for a date,
 * and dated ones are left out.
 */
export function editGroup(
  groups: PhotoGroup[],
  groupId: string,
  { omittedKeys, ...values }: GroupValues,
): PhotoGroup[] {
  return groups.flatMap((group) => {
    if (group.id !== groupId) return group;
    const photoKeys = difference(group.photoKeys, omittedKeys);
    const editedGroup = { ...group, ...values, photoKeys, isIncluded: true };
    if (omittedKeys.length === 0) return editedGroup;
    return [
      editedGroup,
      { ...buildGroup(group.happenedOn, omittedKeys), isIncluded: !hasDate(group) },
    ];
  });
}

import zip from 'lodash/zip';

/** Returns the first item of every list, then the second of every list, and so on. */
export function interleaveLists<Item>(lists: Item[][]): Item[] {
  return zip(...lists)
    .flat()
    .filter((item) => item !== undefined);
}

import {
  createStore,
  del,
  delMany,
  get,
  getMany,
  keys,
  set,
  setMany,
  type UseStore,
} from 'idb-keyval';

import type { KeyValueStore } from '@/services/platform/storage';

/** localStorage holds about 5 MB, which is too little for ten years of records. */
export class IndexedDbStore implements KeyValueStore {
  private readonly store: UseStore;

  constructor(databaseName: string) {
    this.store = createStore(databaseName, 'items');
  }

  async getItem(key: string): Promise<string | null> {
    return (await get<string>(key, this.store)) ?? null;
  }

  setItem(key: string, value: string): Promise<void> {
    return set(key, value, this.store);
  }

  removeItem(key: string): Promise<void> {
    return del(key, this.store);
  }

  getAllKeys(): Promise<string[]> {
    return keys<string>(this.store);
  }

  async multiGet(itemKeys: readonly string[]): Promise<[string, string | null][]> {
    const values = await getMany<string | undefined>([...itemKeys], this.store);
    return itemKeys.map((key, index) => [key, values[index] ?? null]);
  }

  multiSet(items: [string, string][]): Promise<void> {
    return setMany(items, this.store);
  }

  multiRemove(itemKeys: readonly string[]): Promise<void> {
    return delMany([...itemKeys], this.store);
  }
}

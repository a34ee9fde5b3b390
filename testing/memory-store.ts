import type { KeyValueStore } from '@/services/platform/storage';

const MAX_VALUE_BYTES = 2 * 1024 * 1024;

/** Like AsyncStorage on Android, it refuses a value over 2 MB. */
export class MemoryStore implements KeyValueStore {
  readonly items = new Map<string, string>();

  async getItem(key: string) {
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    if (Buffer.byteLength(value) > MAX_VALUE_BYTES) throw new Error(`key=${key} exceeds 2 MB`);
    this.items.set(key, value);
  }

  async removeItem(key: string) {
    this.items.delete(key);
  }

  async getAllKeys() {
    return [...this.items.keys()];
  }

  async multiGet(keys: readonly string[]) {
    return keys.map((key) => [key, this.items.get(key) ?? null] as const);
  }

  async multiSet(items: [string, string][]) {
    for (const [key, value] of items) await this.setItem(key, value);
  }

  async multiRemove(keys: readonly string[]) {
    for (const key of keys) this.items.delete(key);
  }
}

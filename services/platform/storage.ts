export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStore extends SecureStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(items: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export async function listKeysByPrefix(store: KeyValueStore, prefix: string): Promise<string[]> {
  return (await store.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** Returns the values under `prefix`, keyed by the rest of their key. */
export async function readItemsByPrefix(
  store: KeyValueStore,
  prefix: string,
): Promise<Map<string, string>> {
  const items = await store.multiGet(await listKeysByPrefix(store, prefix));
  return new Map(items.map(([key, value]) => [key.slice(prefix.length), value ?? '']));
}

export async function removeItemsByPrefix(store: KeyValueStore, prefix: string): Promise<void> {
  await store.multiRemove(await listKeysByPrefix(store, prefix));
}

/** Returns null for a missing or corrupt value. */
export function parseStoredJson<Value>(json: string | null): Value | null {
  try {
    return JSON.parse(json ?? 'null') as Value | null;
  } catch {
    return null;
  }
}

import type { ApiUser } from './test-server';
import { SessionStorage } from '../../services/session/session-storage';
import { MemoryStore } from '../../testing/memory-store';

/** Describes the database that the stand-in `new IndexedDbStore(name)` opens. */
function describeDatabase(name: string, { items }: MemoryStore) {
  const records = Array.from(items, ([key, value]) => ({ key, value }));
  return {
    name,
    version: 1,
    stores: [{ name: 'items', autoIncrement: false, indexes: [], records }],
  };
}

/** Returns the `storageState` of a browser that has just signed in as `user`, with no cache. */
export async function createSignedInState({ server, email }: ApiUser) {
  const session = await server.signIn(email, 'Browser preview');
  const credentials = { serverUrl: server.url, token: session.token };
  const stores = { keyValueStore: new MemoryStore(), secureStorage: new MemoryStore() };
  await new SessionStorage(stores).writeSession(credentials, await session.callApi('GET', '/me'));
  const indexedDB = [
    describeDatabase('key-value', stores.keyValueStore),
    describeDatabase('secure', stores.secureStorage),
  ];
  return { cookies: [], origins: [{ origin: server.url, localStorage: [], indexedDB }] };
}

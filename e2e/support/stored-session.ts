import type { Page } from '@playwright/test';

import type { ApiUser } from './test-server';
import { SessionStorage } from '../../services/session/session-storage';
import { MemoryStore } from '../../testing/memory-store';

/** Runs in the page, and creates the database that the stand-in `new IndexedDbStore(name)` opens. */
function createDatabase({ name, items }: { name: string; items: [string, string][] }) {
  return new Promise<void>((resolve, reject) => {
    const request = indexedDB.open(name);
    request.onupgradeneeded = () => {
      const store = request.result.createObjectStore('items');
      for (const [key, value] of items) store.put(value, key);
    };
    request.onsuccess = () => resolve(request.result.close());
    request.onerror = () => reject(request.error);
  });
}

/** Fills the empty storage of `page` as if it had just signed in as `user`, with no cache. */
export async function storeSession(page: Page, { server, email }: ApiUser) {
  const session = await server.signIn(email, 'Browser preview');
  const credentials = { serverUrl: server.url, token: session.token };
  const stores = { keyValueStore: new MemoryStore(), secureStorage: new MemoryStore() };
  await new SessionStorage(stores).writeSession(credentials, await session.callApi('GET', '/me'));
  await page.evaluate(createDatabase, {
    name: 'key-value',
    items: [...stores.keyValueStore.items],
  });
  await page.evaluate(createDatabase, { name: 'secure', items: [...stores.secureStorage.items] });
}

/**
 * The storage of two phones, written by release 0.1.0 at `NOW` against its own server. Never edit
 * the JSON files. Each text that the phone's user may not see starts with "HIDDEN".
 */
import { applyPendingEntries } from '@/services/outbox/pending-records';

import { TestEnvironment } from '../test-environment';

/** Has every collection, every kind of draft and outbox entry, and a synced fund in euros. */
export { default as ESTABLISHED_COUPLE } from './established-couple.json';
/** Has app lock on, and a fund in yen that exists only in its outbox. */
export { default as NEW_COUPLE } from './new-couple.json';

/** Returns an offline phone with the storage of `fixture`. Its server has the couple, but no records. */
export function createUpgradedEnvironment(fixture) {
  const environment = new TestEnvironment();
  const { adapters, api, network } = environment;
  for (const storeName of ['keyValueStore', 'secureStorage']) {
    for (const [key, value] of Object.entries(fixture[storeName])) {
      adapters[storeName].items.set(key, value);
    }
  }
  for (const path of fixture.filePaths) adapters.fileStore.paths.add(path);

  const { userId, coupleId } = fixture.scope;
  const summary = JSON.parse(fixture.keyValueStore[`cache/${userId}/${coupleId}/summary`]);
  api.user = JSON.parse(fixture.keyValueStore['session/user']);
  api.partner = summary.members.find(({ id }) => id !== userId);
  api.couple = summary.couple;
  network.setOnline(false);
  return environment;
}

/** Returns the records of `name` as a screen gets them. */
export async function listLocalRecords({ cache, outbox, scope }, name: string) {
  const entries = outbox.entries.filter(({ target }) => target === name);
  return applyPendingEntries(await cache.listItems(name), entries, scope);
}

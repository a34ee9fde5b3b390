import {
  createUpgradedEnvironment,
  ESTABLISHED_COUPLE,
  NEW_COUPLE,
} from '@/testing/release-storage';

import { migrateSingleFund } from './storage';

function createStore(fixture) {
  return createUpgradedEnvironment(fixture).adapters.keyValueStore;
}

/** Returns a view of `store` that fails after `writeCount` writes. */
function limitWrites(store, writeCount: number) {
  let remainingCount = writeCount;
  return Object.assign(Object.create(store), {
    setItem: (key, value) =>
      remainingCount-- > 0 ? store.setItem(key, value) : Promise.reject(new Error('Interrupted')),
  });
}

describe.each([
  ['an established couple', ESTABLISHED_COUPLE],
  ['a new couple', NEW_COUPLE],
])('the storage of %s', (_name, fixture) => {
  test.each([...Array(13).keys()])(
    'is the same after an interruption at write %i',
    async (writeCount) => {
      const [store, expectedStore] = [createStore(fixture), createStore(fixture)];
      await migrateSingleFund(expectedStore, fixture.scope);
      await migrateSingleFund(limitWrites(store, writeCount), fixture.scope).catch(() => undefined);

      await migrateSingleFund(store, fixture.scope);

      expect(store.items).toEqual(expectedStore.items);
    },
  );
});

test("a contribution that outlived a sign-out joins the fund with the couple's id", async () => {
  const store = createStore(ESTABLISHED_COUPLE);
  const { scope } = ESTABLISHED_COUPLE;
  await store.removeItem(`cache/${scope.userId}/${scope.coupleId}/summary`);

  await migrateSingleFund(store, scope);

  const json = [...store.items.values()].find((value) => value.includes('Queued contribution'));
  expect(JSON.parse(json).fields).toMatchObject({ amount: '25.5', fundId: scope.coupleId });
});

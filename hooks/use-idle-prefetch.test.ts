import { act, screen } from '@testing-library/react-native';

import { renderCoupleHook } from '@/testing/render-couple-hook';
import { TestEnvironment } from '@/testing/test-environment';

import { useIdlePrefetch } from './use-idle-prefetch';

const NAMES = ['songs', 'wishItems'] as const;

let session;

function runIdleCallback() {
  const [callback] = jest.mocked(requestIdleCallback).mock.lastCall;
  return act(async () => callback(undefined));
}

function listPrefetchedNames() {
  const { cache, services } = session;
  return NAMES.filter((name) => services.queryClient.getQueryData(cache.getQueryKey(name)));
}

beforeEach(async () => {
  const environment = new TestEnvironment();
  // A full sync publishes every collection, so only a later launch has any left to read.
  await (await environment.startCoupleSession()).services.stopServices();
  session = await environment.restoreCoupleSession();
  await renderCoupleHook(session, () => useIdlePrefetch(NAMES));
});

test('nothing is read before an idle period', () => {
  expect(listPrefetchedNames()).toEqual([]);
});

test('each idle period reads one collection', async () => {
  await runIdleCallback();
  expect(listPrefetchedNames()).toEqual(['songs']);

  await runIdleCallback();
  expect(listPrefetchedNames()).toEqual(['songs', 'wishItems']);
});

test('nothing is read after the screen has unmounted', async () => {
  await screen.unmount();

  await runIdleCallback();

  expect(listPrefetchedNames()).toEqual([]);
});

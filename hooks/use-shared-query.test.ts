import { act, waitFor } from '@testing-library/react-native';

import { renderCoupleHook } from '@/testing/render-couple-hook';
import { TestEnvironment } from '@/testing/test-environment';

import { useSharedQuery } from './use-shared-query';

const DEFAULT_GC_TIME_MS = 5 * 60_000;

let environment;
let session;

function useSongs() {
  return useSharedQuery(session.queries.getCollectionQuery('songs'));
}

function useSongsAndThrow() {
  useSongs();
  throw new Error('The render failed');
}

function syncNewSong() {
  environment.api.addRecord('songs', { title: 'Harvest Moon' });
  return session.sync.requestSync();
}

beforeEach(async () => {
  jest.useFakeTimers({ advanceTimers: true });
  environment = new TestEnvironment();
  session = await environment.startCoupleSession();
});

afterEach(() => jest.useRealTimers());

test('a caller still receives changes after another has unmounted', async () => {
  const firstCaller = await renderCoupleHook(session, useSongs);
  const secondCaller = await renderCoupleHook(session, useSongs);
  await firstCaller.unmount();

  await act(syncNewSong);

  await waitFor(() => expect(secondCaller.result.current).toHaveLength(1));
});

test('a collection stays current after a render that was never committed', async () => {
  await expect(renderCoupleHook(session, useSongsAndThrow)).rejects.toThrow('The render failed');
  await jest.advanceTimersByTimeAsync(DEFAULT_GC_TIME_MS);
  await syncNewSong();

  const { result } = await renderCoupleHook(session, useSongs);

  expect(result.current).toHaveLength(1);
});

import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

import { runTransfer } from './transfer';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

const CONNECTION_ERROR = new Error('Connection lost');
const activeTags = new Set();
const appStateListeners = new Set<(state: string) => void>();

function setAppState(state) {
  AppState.currentState = state;
  for (const listener of appStateListeners) listener(state);
}

async function failInBackground() {
  setAppState('background');
  throw CONNECTION_ERROR;
}

beforeEach(() => {
  appStateListeners.clear();
  setAppState('active');
  jest.mocked(activateKeepAwakeAsync).mockImplementation(async (tag) => void activeTags.add(tag));
  jest.mocked(deactivateKeepAwake).mockImplementation(async (tag) => void activeTags.delete(tag));
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

test('the screen stays awake during a transfer, also after another one ends', async () => {
  const activeTagCount = await runTransfer(async () => {
    await runTransfer(async () => null);
    return activeTags.size;
  });

  expect(activeTagCount).toBe(1);
});

test('the screen can lock again after a failed transfer', async () => {
  await runTransfer(() => Promise.reject(CONNECTION_ERROR)).catch(() => null);

  expect(activeTags.size).toBe(0);
});

test('a failure in the foreground is reported', async () => {
  await expect(runTransfer(() => Promise.reject(CONNECTION_ERROR))).rejects.toBe(CONNECTION_ERROR);
});

test('a transfer that failed in the background starts again only when the app returns', async () => {
  const startTransfer = jest
    .fn(async () => AppState.currentState)
    .mockImplementationOnce(failInBackground);
  const transfer = runTransfer(startTransfer);
  await new Promise((resolve) => setTimeout(resolve));

  setAppState('active');

  expect(await transfer).toBe('active');
});

test('a transfer that is cancelled in the background ends without a return to the app', async () => {
  const abortController = new AbortController();
  const transfer = runTransfer(failInBackground, abortController.signal);
  await new Promise((resolve) => setTimeout(resolve));

  abortController.abort();

  await expect(transfer).rejects.toBe(CONNECTION_ERROR);
});

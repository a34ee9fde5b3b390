import { setImmediate as flushPromises } from 'node:timers/promises';

import { FakeAppLock } from '@/dev/stand-ins/app-lock';
import { PreferenceStore } from '@/services/preferences';
import { MemoryStore } from '@/testing/memory-store';

import { AppLockController } from './app-lock-controller';

const TIMEOUT_MS = 60_000;

let appLock;
let controller;
let nowMs;

async function launchApp(preferenceChanges = {}) {
  const preferences = new PreferenceStore(new MemoryStore());
  await preferences.updatePreferences({
    isAppLockEnabled: true,
    appLockTimeoutMs: TIMEOUT_MS,
    ...preferenceChanges,
  });
  const clock = { getNow: () => new Date(nowMs), getTimeZone: () => 'UTC' };
  controller = new AppLockController({ appLock, clock }, preferences);
  controller.startMonitoring();
  await flushPromises();
}

async function backgroundApp(durationMs: number) {
  appLock.emitVisibility(false);
  nowMs += durationMs;
  appLock.emitVisibility(true);
  await flushPromises();
}

function getStatus() {
  return controller.state.getState().status;
}

beforeEach(() => {
  nowMs = 0;
  appLock = new FakeAppLock();
  jest.spyOn(appLock, 'authenticateUser');
});

test('a disabled lock never prompts', async () => {
  await launchApp({ isAppLockEnabled: false });

  await backgroundApp(TIMEOUT_MS);

  expect(appLock.authenticateUser).not.toHaveBeenCalled();
});

test('the screens are covered as soon as the app is in the background', async () => {
  await launchApp();

  appLock.emitVisibility(false);

  expect(getStatus()).toBe('covered');
});

test.each([
  { appLockTimeoutMs: TIMEOUT_MS, elapsedMs: TIMEOUT_MS - 1, expectedStatus: 'unlocked' },
  { appLockTimeoutMs: TIMEOUT_MS, elapsedMs: TIMEOUT_MS, expectedStatus: 'locked' },
  { appLockTimeoutMs: TIMEOUT_MS, elapsedMs: -1, expectedStatus: 'locked' },
  { appLockTimeoutMs: 0, elapsedMs: 0, expectedStatus: 'locked' },
])(
  'a return after $elapsedMs ms with a timeout of $appLockTimeoutMs ms is $expectedStatus',
  async ({ appLockTimeoutMs, elapsedMs, expectedStatus }) => {
    await launchApp({ appLockTimeoutMs });
    appLock.isAuthenticationAccepted = false;

    await backgroundApp(elapsedMs);

    expect(getStatus()).toBe(expectedStatus);
  },
);

test('briefly leaving a locked app does not unlock it', async () => {
  appLock.isAuthenticationAccepted = false;
  await launchApp();

  await backgroundApp(1);

  expect(getStatus()).toBe('locked');
});

describe.each([
  { isAccepted: true, expectedStatus: 'unlocked' },
  { isAccepted: false, expectedStatus: 'locked' },
])(
  'a prompt that backgrounds the app and resolves to $isAccepted',
  ({ isAccepted, expectedStatus }) => {
    test.each(['before', 'after'])(
      'is not repeated if the app returns %s the result',
      async (order) => {
        appLock.authenticateUser.mockImplementationOnce(async () => {
          appLock.emitVisibility(false);
          if (order === 'before') appLock.emitVisibility(true);
          return isAccepted;
        });

        await launchApp({ appLockTimeoutMs: 0 });
        if (order === 'after') appLock.emitVisibility(true);
        await flushPromises();

        expect(appLock.authenticateUser).toHaveBeenCalledTimes(1);
        expect(getStatus()).toBe(expectedStatus);
      },
    );
  },
);

test('a phone whose passcode was removed unlocks', async () => {
  appLock.isEnrolled = false;

  await launchApp();

  expect(getStatus()).toBe('unlocked');
});

test('an error of the prompt leaves the app locked', async () => {
  appLock.authenticateUser.mockRejectedValueOnce(new Error('MissingActivity'));

  await launchApp();

  expect(getStatus()).toBe('locked');
});

test('the prompt works again after an error', async () => {
  appLock.authenticateUser.mockRejectedValueOnce(new Error('MissingActivity'));
  await launchApp();

  expect(await controller.authenticateUser()).toBe(true);
});

import * as LocalAuthentication from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { AppState, Platform } from 'react-native';

import { nativeAppLock } from './app-lock';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: jest.requireActual('expo-local-authentication').SecurityLevel,
  getEnrolledLevelAsync: jest.fn(),
}));
jest.mock('expo-screen-capture');

beforeEach(() => jest.clearAllMocks());

test.each([
  ['NONE', false],
  ['SECRET', true],
  ['BIOMETRIC_STRONG', true],
])('with security level %s, isAvailable is %s', async (levelName, expected) => {
  jest
    .mocked(LocalAuthentication.getEnrolledLevelAsync)
    .mockResolvedValue(LocalAuthentication.SecurityLevel[levelName]);

  expect(await nativeAppLock.isAvailable()).toBe(expected);
});

test.each([
  ['ios', true, 'enableAppSwitcherProtectionAsync'],
  ['ios', false, 'disableAppSwitcherProtectionAsync'],
  ['android', true, 'preventScreenCaptureAsync'],
  ['android', false, 'allowScreenCaptureAsync'],
])('on %s, setTaskSwitcherCover(%s) calls %s', async (platform, isEnabled, functionName) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await nativeAppLock.setTaskSwitcherCover(isEnabled);

  expect(jest.mocked(ScreenCapture)[functionName]).toHaveBeenCalledTimes(1);
});

test('the inactive state of the Face ID prompt is not reported as the background', () => {
  const listener = jest.fn();
  nativeAppLock.addVisibilityListener(listener);
  const [, emitState] = jest.mocked(AppState.addEventListener).mock.lastCall;

  for (const state of ['inactive', 'active', 'inactive', 'background']) emitState(state);

  expect(listener.mock.calls).toEqual([[true], [false]]);
});

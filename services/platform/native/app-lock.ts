import * as LocalAuthentication from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';

import type { AppLock } from '../app-lock';

export const nativeAppLock: AppLock = {
  isAvailable: async () =>
    (await LocalAuthentication.getEnrolledLevelAsync()) !== LocalAuthentication.SecurityLevel.NONE,
  authenticateUser: async () =>
    (await LocalAuthentication.authenticateAsync({ promptMessage: 'Unlock Twinleaf' })).success,
  setTaskSwitcherCover: (isEnabled) =>
    isEnabled ? ScreenCapture.preventScreenCaptureAsync() : ScreenCapture.allowScreenCaptureAsync(),
};

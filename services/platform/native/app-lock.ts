import { t } from '@lingui/core/macro';
import * as LocalAuthentication from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { AppState, Platform } from 'react-native';

import type { AppLock } from '../app-lock';

const MAX_BLUR_INTENSITY = 1;

export const nativeAppLock: AppLock = {
  // isEnrolledAsync would be false on a phone that has a passcode and no biometrics.
  isAvailable: async () =>
    (await LocalAuthentication.getEnrolledLevelAsync()) !== LocalAuthentication.SecurityLevel.NONE,

  authenticateUser: async () =>
    (await LocalAuthentication.authenticateAsync({ promptMessage: t`Unlock Twinleaf` })).success,

  setTaskSwitcherCover(isEnabled) {
    if (Platform.OS === 'ios') {
      return isEnabled
        ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
        : ScreenCapture.disableAppSwitcherProtectionAsync();
    }
    // This sets FLAG_SECURE, which blanks the task switcher's preview and also blocks screenshots.
    return isEnabled
      ? ScreenCapture.preventScreenCaptureAsync()
      : ScreenCapture.allowScreenCaptureAsync();
  },

  addVisibilityListener(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS reports `inactive` during the Face ID prompt, permission alerts and Control Centre.
      if (state !== 'inactive') listener(state === 'active');
    });
    return () => subscription.remove();
  },
};

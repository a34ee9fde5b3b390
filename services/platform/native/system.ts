import { modelName } from 'expo-device';
import { openSettings, openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';
import { Appearance, AppState } from 'react-native';

import type { System } from '../system';

export const nativeSystem: System = {
  deviceName: modelName,
  openSettings,

  async openUrl(url) {
    await openURL(url);
  },

  async openBrowser(url) {
    await openBrowserAsync(url);
  },

  setColorScheme(colorScheme) {
    Appearance.setColorScheme(colorScheme === 'system' ? 'unspecified' : colorScheme);
  },

  addForegroundListener(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
};

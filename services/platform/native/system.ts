import { modelName } from 'expo-device';
import { openSettings, openURL } from 'expo-linking';
import { AppState } from 'react-native';

import type { System } from '../system';

export const nativeSystem: System = {
  deviceName: modelName,
  openSettings,

  async openUrl(url) {
    await openURL(url);
  },

  addForegroundListener(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
};

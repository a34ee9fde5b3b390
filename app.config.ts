import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.twinleaf';

const config: ExpoConfig = {
  name: 'Twinleaf',
  slug: 'twinleaf',
  scheme: 'twinleaf',
  version: '0.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APPLICATION_ID,
    // The cache holds private records, which must not be copied to a cloud backup.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#FFF7F9',
    },
  },
  plugins: [
    './plugins/with-async-storage-size',
    '@react-native-community/datetimepicker',
    'expo-font',
    'expo-localization',
    'expo-secure-store',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#2C6AA3' }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: '#FFF7F9',
        dark: { backgroundColor: '#17161F' },
      },
    ],
  ],
};

export default config;

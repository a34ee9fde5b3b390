import type { ExpoConfig } from 'expo/config';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';

import { findFirebaseFiles } from './plugins/firebase-files';
import { buildPrivacyManifest } from './plugins/privacy-manifest';
import WIDGET_NAMES from './widgets/widget-names.json';

type Plugins = NonNullable<ExpoConfig['plugins']>;

const APPLICATION_ID = 'app.twinleaf';
const FACE_ID_PURPOSE = 'Twinleaf uses Face ID to unlock the app when you turn on the app lock.';
const QUESTION_WIDGET_DESCRIPTION = 'The question of the day. Your answers stay in the app.';

const isDevelopmentBuild = process.env.APP_VARIANT === 'development';
const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const androidMapsKey = process.env.ANDROID_MAPS_API_KEY;
const firebaseFiles = findFirebaseFiles();
const hasFirebase = firebaseFiles !== null;

if (apiUrl && !apiUrl.startsWith('https://') && !isDevelopmentBuild) {
  throw new Error(`EXPO_PUBLIC_API_URL=${apiUrl} must use https unless APP_VARIANT=development`);
}

// `false` removes a purpose string that the plugin adds by default.
const permissionPlugins: Plugins = [
  './plugins/with-minimal-android-permissions',
  [
    'expo-image-picker',
    {
      photosPermission:
        'Twinleaf uses the photos you choose for your memories, vision board and profile.',
      cameraPermission:
        'Twinleaf uses the camera when you take a photo for a memory, your vision board or your profile.',
      microphonePermission: false,
    },
  ],
  [
    'expo-location',
    {
      locationWhenInUsePermission:
        'Twinleaf uses your location only when you ask it to pin a memory where you are.',
      locationAlwaysAndWhenInUsePermission: false,
      locationAlwaysPermission: false,
      // The library links Core Motion, so App Store Connect refuses an upload without this.
      motionUsagePermission: 'Twinleaf uses no motion data, and never asks for it.',
    },
  ],
  ['expo-local-authentication', { faceIDPermission: FACE_ID_PURPOSE }],
  ['expo-secure-store', { faceIDPermission: FACE_ID_PURPOSE }],
];

const androidWidgetDefaults = {
  minHeight: '110dp',
  targetCellHeight: 2,
  resizeMode: 'horizontal',
  // Android's shortest period.
  updatePeriodMillis: 30 * 60_000,
} as const;

const widgetPlugins: Plugins = [
  './plugins/with-widget-privacy-manifest',
  './plugins/with-widget-refresh',
  './plugins/with-work-manager-version',
  [
    'expo-widgets',
    {
      bundleIdentifier: `${APPLICATION_ID}.widgets`,
      groupIdentifier: `group.${APPLICATION_ID}`,
      widgets: [
        {
          name: WIDGET_NAMES.ios.dayCount,
          displayName: 'Days together',
          description: 'Your days together, and your next anniversary.',
          ios: {
            supportedFamilies: ['systemSmall', 'systemMedium', 'accessoryCircular'],
            // iOS 16 adds no margins, so the layout sets its own on every version.
            contentMarginsDisabled: true,
          },
        },
        {
          name: WIDGET_NAMES.ios.question,
          displayName: 'Daily question',
          description: QUESTION_WIDGET_DESCRIPTION,
          ios: { supportedFamilies: ['systemMedium'], contentMarginsDisabled: true },
        },
      ],
    },
  ],
  [
    'react-native-android-widget',
    {
      fonts: [
        './node_modules/@expo-google-fonts/fraunces/600SemiBold/Fraunces_600SemiBold.ttf',
        './node_modules/@expo-google-fonts/nunito/800ExtraBold/Nunito_800ExtraBold.ttf',
      ],
      widgets: [
        {
          ...androidWidgetDefaults,
          name: WIDGET_NAMES.android.small,
          label: 'Days together',
          description: 'Your days together.',
          minWidth: '110dp',
          targetCellWidth: 2,
          previewImage: './assets/widget-preview-small.png',
        },
        {
          ...androidWidgetDefaults,
          name: WIDGET_NAMES.android.medium,
          label: 'Next anniversary',
          description: 'Your days together, and your next anniversary.',
          minWidth: '250dp',
          targetCellWidth: 4,
          previewImage: './assets/widget-preview-medium.png',
        },
        {
          ...androidWidgetDefaults,
          name: WIDGET_NAMES.android.question,
          label: 'Daily question',
          description: QUESTION_WIDGET_DESCRIPTION,
          minWidth: '250dp',
          targetCellWidth: 4,
          previewImage: './assets/widget-preview-question.png',
        },
      ],
    } satisfies WithAndroidWidgetsParams,
  ],
];

// Static frameworks work only when CocoaPods, not Swift Package Manager, installs Firebase.
const firebasePlugins: Plugins = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
];

const iosBuildProperties = {
  // An app built with the iOS 27 SDK crashes at launch without the scene lifecycle.
  enableSceneSupport: true,
  ...(hasFirebase && {
    useFrameworks: 'static',
    forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'],
  }),
};

const config: ExpoConfig = {
  name: 'Twinleaf',
  slug: 'twinleaf',
  scheme: 'twinleaf',
  version: '0.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    googleServicesFile: firebaseFiles?.ios,
    infoPlist: {
      // On Android, only the debug build type's manifest allows HTTP.
      NSAppTransportSecurity: { NSAllowsLocalNetworking: isDevelopmentBuild },
      // The share sheet's "Save Image" requires this.
      NSPhotoLibraryAddUsageDescription:
        'Twinleaf uses this to add a photo to your library when you choose to save it.',
    },
    privacyManifests: buildPrivacyManifest({ hasFirebase }),
  },
  android: {
    package: APPLICATION_ID,
    // The cache holds private records, which must not be copied to a cloud backup.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#FFF7F9',
    },
    googleServicesFile: firebaseFiles?.android,
  },
  extra: { hasAndroidMapsKey: Boolean(androidMapsKey), hasFirebase },
  plugins: [
    './plugins/with-async-storage-size',
    './plugins/with-backup-exclusion',
    '@react-native-community/datetimepicker',
    ['expo-build-properties', { ios: iosBuildProperties }],
    'expo-font',
    'expo-localization',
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
    ['react-native-maps', { androidGoogleMapsApiKey: androidMapsKey }],
    ...permissionPlugins,
    ...widgetPlugins,
    ...(hasFirebase ? firebasePlugins : []),
  ],
};

export default config;

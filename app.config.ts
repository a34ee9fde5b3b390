import type { ExpoConfig } from 'expo/config';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';

import { findFirebaseFiles } from './plugins/firebase-files';
import { purposes, widgets } from './plugins/native-strings.json';
import { buildPrivacyManifest } from './plugins/privacy-manifest';
import WIDGET_NAMES from './widgets/widget-names.json';

type Plugins = NonNullable<ExpoConfig['plugins']>;

const APPLICATION_ID = 'app.twinleaf';
const LANGUAGES = ['en', 'es', 'de', 'zh-Hans'];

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
      photosPermission: purposes.NSPhotoLibraryUsageDescription.en,
      cameraPermission: purposes.NSCameraUsageDescription.en,
      microphonePermission: false,
    },
  ],
  [
    'expo-location',
    {
      locationWhenInUsePermission: purposes.NSLocationWhenInUseUsageDescription.en,
      locationAlwaysAndWhenInUsePermission: false,
      locationAlwaysPermission: false,
      // The library links Core Motion, so App Store Connect refuses an upload without this.
      motionUsagePermission: purposes.NSMotionUsageDescription.en,
    },
  ],
  ['expo-local-authentication', { faceIDPermission: purposes.NSFaceIDUsageDescription.en }],
  ['expo-secure-store', { faceIDPermission: purposes.NSFaceIDUsageDescription.en }],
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
          displayName: widgets.day_count_name.en,
          description: widgets.anniversary_description.en,
          ios: {
            supportedFamilies: ['systemSmall', 'systemMedium', 'accessoryCircular'],
            // iOS 16 adds no margins, so the layout sets its own on every version.
            contentMarginsDisabled: true,
          },
        },
        {
          name: WIDGET_NAMES.ios.question,
          displayName: widgets.question_name.en,
          description: widgets.question_description.en,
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
          label: '@string/day_count_name',
          description: '@string/day_count_description',
          minWidth: '110dp',
          targetCellWidth: 2,
          previewImage: './assets/widget-preview-small.png',
        },
        {
          ...androidWidgetDefaults,
          name: WIDGET_NAMES.android.medium,
          label: '@string/anniversary_name',
          description: '@string/anniversary_description',
          minWidth: '250dp',
          targetCellWidth: 4,
          previewImage: './assets/widget-preview-medium.png',
        },
        {
          ...androidWidgetDefaults,
          name: WIDGET_NAMES.android.question,
          label: '@string/question_name',
          description: '@string/question_description',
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
  version: '0.2.0',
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
      NSPhotoLibraryAddUsageDescription: purposes.NSPhotoLibraryAddUsageDescription.en,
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
    ['./plugins/with-localization', { languages: LANGUAGES }],
    '@react-native-community/datetimepicker',
    ['expo-build-properties', { ios: iosBuildProperties }],
    'expo-font',
    ['expo-localization', { supportedLocales: LANGUAGES }],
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

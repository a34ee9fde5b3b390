/** Checks what `expo prebuild` generates. Run it with `node .ci/check-native-projects.mjs`. */
import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';

import { NativeProject } from './native-project.mjs';
import linguiConfig from '../lingui.config.js';

const INFO_PLIST = 'ios/Twinleaf/Info.plist';
const ANDROID_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const APP_DELEGATE = 'ios/Twinleaf/AppDelegate.swift';
const WIDGET_SOURCE_DIRECTORY = 'android/app/src/main/java/app/twinleaf/widget';
const ANDROID_WIDGETS = ['DaysTogether', 'NextAnniversary', 'TodaysQuestion'];
const PLATFORMS = ['ios', 'android'];

function listFirebaseLibraries(project, platform) {
  const names = project.listLinkedLibraries(platform).map(({ name }) => name);
  return names.filter((name) => name.startsWith('@react-native-firebase/')).sort();
}

function readPurposeStrings(project) {
  const pattern = /<key>NS(\w+)UsageDescription<\/key>\s*<string>(.*?)<\/string>/g;
  const matches = [...project.readFile(INFO_PLIST).matchAll(pattern)];
  // expo-dev-client adds LocalNetwork, and a build phase that removes it from release builds.
  const { LocalNetwork, ...purposeStrings } = Object.fromEntries(
    matches.map(([, name, text]) => [name, text]),
  );
  return purposeStrings;
}

function assertIncludesText(strings, expectedText) {
  assert(expectedText && strings.includes(expectedText), `${expectedText} is not in ${strings}`);
}

function assertSceneLifecycle(project) {
  assert.match(project.readFile(INFO_PLIST), /UIApplicationSceneManifest.*EXExpoAppSceneDelegate/s);
  // The scene delegate starts React Native with the app delegate's factory.
  assert.match(project.readFile(APP_DELEGATE), /ExpoReactNativeFactoryProvider/);
  assert.doesNotMatch(project.readFile(APP_DELEGATE), /startReactNative/);
}

describe('a release build without settings', () => {
  const project = new NativeProject();
  after(() => project.removeDirectory());

  test('uses the iOS scene lifecycle', () => assertSceneLifecycle(project));

  test('excludes the document directory from iOS backups', () => {
    assert.match(
      project.readFile(APP_DELEGATE),
      /didFinishLaunching[^}]*isExcludedFromBackup = true/,
    );
  });

  test('has an iOS widget extension target', () => {
    assert.match(
      project.readFile('ios/Twinleaf.xcodeproj/project.pbxproj'),
      /name = ExpoWidgetsTarget;[^}]*productType = "com.apple.product-type.app-extension"/,
    );
  });

  test('offers the small, medium and Lock Screen widgets on iOS', () => {
    assert.match(
      project.readFile('ios/ExpoWidgetsTarget/DaysTogether.swift'),
      /\[\.systemSmall, \.systemMedium, \.accessoryCircular\]/,
    );
  });

  test('offers the question widget in the medium size on iOS', () => {
    assert.match(
      project.readFile('ios/ExpoWidgetsTarget/TodaysQuestion.swift'),
      /\[\.systemMedium\]/,
    );
  });

  for (const target of ['Twinleaf', 'ExpoWidgetsTarget']) {
    test(`bundles one privacy manifest with ${target}`, () => {
      assert.deepEqual(
        project.listIosResources(target).filter((name) => name.endsWith('.xcprivacy')),
        ['PrivacyInfo.xcprivacy'],
      );
    });

    test(`declares no tracking, and the App Group's UserDefaults, for ${target}`, () => {
      const manifest = project.readFile(`ios/${target}/PrivacyInfo.xcprivacy`);

      assert.match(manifest, /<key>NSPrivacyTracking<\/key>\s*<false\/>/);
      assert.match(manifest, /<string>1C8F\.1<\/string>/);
    });

    test(`puts ${target} in the App Group`, () => {
      assert.match(
        project.readFile(`ios/${target}/${target}.entitlements`),
        /<string>group\.app\.twinleaf<\/string>/,
      );
    });
  }

  test('has an unexported receiver for each Android widget and for their alarm', async () => {
    const { application } = await project.readAndroidManifest();

    assert.deepEqual(
      application[0].receiver.map(({ $ }) => [$['android:name'], $['android:exported']]),
      [...ANDROID_WIDGETS, 'WidgetRefreshReceiver'].map((name) => [`.widget.${name}`, 'false']),
    );
  });

  test('sets an inexact alarm for the Android widgets', () => {
    assert.match(
      project.readFile(`${WIDGET_SOURCE_DIRECTORY}/ScheduledWidgetProvider.java`),
      /^package app\.twinleaf\.widget;.*WidgetRefreshReceiver\.class.*\.setWindow\(/s,
    );
  });

  for (const name of ANDROID_WIDGETS) {
    test(`refreshes the Android widget ${name} with the alarm`, () => {
      assert.match(
        project.readFile(`${WIDGET_SOURCE_DIRECTORY}/${name}.java`),
        /extends ScheduledWidgetProvider/,
      );
      assert.match(
        project.readFile(`${WIDGET_SOURCE_DIRECTORY}/WidgetRefreshReceiver.java`),
        new RegExp(`"${name}"`),
      );
    });

    test(`refreshes the Android widget ${name} every 30 minutes`, () => {
      assert.match(
        project.readFile(`android/app/src/main/res/xml/widgetprovider_${name.toLowerCase()}.xml`),
        /updatePeriodMillis="1800000"/,
      );
    });
  }

  test('requests only the expected iOS permissions', () => {
    assert.deepEqual(Object.keys(readPurposeStrings(project)).sort(), [
      'Camera',
      'FaceID',
      'LocationWhenInUse',
      'Motion',
      'PhotoLibrary',
      'PhotoLibraryAdd',
    ]);
  });

  test('has no default iOS purpose string', () => {
    for (const text of Object.values(readPurposeStrings(project))) {
      assert.match(text, /^Twinleaf uses /);
    }
  });

  for (const language of linguiConfig.locales) {
    const { purposes, widgets } = JSON.parse(project.readFile('plugins/native-strings.json'));

    test(`has every iOS purpose string in ${language}`, () => {
      const strings = project.readFile(
        `ios/Twinleaf/Supporting/${language}.lproj/InfoPlist.strings`,
      );

      for (const name of Object.keys(readPurposeStrings(project))) {
        assertIncludesText(strings, purposes[`NS${name}UsageDescription`][language]);
      }
    });

    test(`has the iOS widget picker's text in ${language}`, () => {
      const strings = project.readFile(
        `ios/ExpoWidgetsTarget/${language}.lproj/Localizable.strings`,
      );

      for (const texts of Object.values(widgets)) assertIncludesText(strings, texts[language]);
    });

    test(`has the Android widget picker's text in ${language}`, () => {
      const qualifier = `b+${language.replace('-', '+')}`;
      const strings = project.readFile(`android/app/src/main/res/values-${qualifier}/strings.xml`);

      for (const texts of Object.values(widgets)) assertIncludesText(strings, texts[language]);
    });
  }

  test('bundles a strings file per language with the iOS widget extension', () => {
    const names = project.listIosResources('ExpoWidgetsTarget');

    assert.equal(
      names.filter((name) => name === 'Localizable.strings').length,
      linguiConfig.locales.length,
    );
  });

  test('describes each Android widget with a localized string', () => {
    const strings = project.readFile('android/app/src/main/res/values/strings.xml');

    for (const name of ANDROID_WIDGETS) {
      assert.match(strings, new RegExp(`"widget_${name.toLowerCase()}_description"[^>]*>@string/`));
    }
  });

  test('has no iOS background mode', () => {
    assert.doesNotMatch(project.readFile(INFO_PLIST), /UIBackgroundModes/);
  });

  test('requests only the expected Android permissions', async () => {
    assert.deepEqual(await project.listAndroidPermissions(), [
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.DETECT_SCREEN_CAPTURE',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('requests storage access only up to Android 9', () => {
    assert.match(
      project.readFile(ANDROID_MANIFEST),
      /WRITE_EXTERNAL_STORAGE" android:maxSdkVersion="28" tools:replace="android:maxSdkVersion"/,
    );
  });

  test('allows no HTTP on iOS', () => {
    assert.doesNotMatch(project.readFile(INFO_PLIST), /<key>NSAllows\w+<\/key>\s*<true\/>/);
  });

  test('allows no HTTP on Android', () => {
    assert.doesNotMatch(project.readFile(ANDROID_MANIFEST), /usesCleartextTraffic="true"/);
  });

  for (const platform of PLATFORMS) {
    test(`does not link Firebase on ${platform}`, () => {
      assert.deepEqual(listFirebaseLibraries(project, platform), []);
    });
  }
});

describe('a development build with Firebase and a maps key', () => {
  const project = new NativeProject({
    settings: { APP_VARIANT: 'development', ANDROID_MAPS_API_KEY: 'test-maps-key' },
    files: { 'google-services.json': '{}', 'GoogleService-Info.plist': '<plist><dict/></plist>' },
  });
  after(() => project.removeDirectory());

  test('uses the iOS scene lifecycle', () => assertSceneLifecycle(project));

  test('builds static frameworks on iOS', () => {
    const properties = JSON.parse(project.readFile('ios/Podfile.properties.json'));

    assert.equal(properties['ios.useFrameworks'], 'static');
  });

  test('declares crash data in the privacy manifest', () => {
    assert.match(project.readFile('ios/Twinleaf/PrivacyInfo.xcprivacy'), /TypeCrashData/);
  });

  test('allows HTTP on the local network on iOS', () => {
    assert.match(project.readFile(INFO_PLIST), /<key>NSAllowsLocalNetworking<\/key>\s*<true\/>/);
  });

  test('allows HTTP on Android', () => {
    assert.match(
      project.readFile('android/app/src/debug/AndroidManifest.xml'),
      /usesCleartextTraffic="true"/,
    );
  });

  test('passes the maps key to Android', () => {
    assert.match(project.readFile(ANDROID_MANIFEST), /geo\.API_KEY" android:value="test-maps-key"/);
  });

  test('starts Firebase on iOS', () => {
    assert.match(project.readFile(APP_DELEGATE), /FirebaseApp\.configure\(\)/);
  });

  test('applies the Crashlytics Gradle plugin', () => {
    assert.match(
      project.readFile('android/app/build.gradle'),
      /com\.google\.firebase\.crashlytics/,
    );
  });

  for (const platform of PLATFORMS) {
    test(`links Firebase on ${platform}`, () => {
      assert.deepEqual(listFirebaseLibraries(project, platform), [
        '@react-native-firebase/app',
        '@react-native-firebase/crashlytics',
      ]);
    });
  }
});

/** Checks what `expo prebuild` generates. Run it with `node .ci/check-native-projects.mjs`. */
import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';

import { NativeProject } from './native-project.mjs';

const INFO_PLIST = 'ios/Twinleaf/Info.plist';
const ANDROID_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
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

describe('a release build without settings', () => {
  const project = new NativeProject();
  after(() => project.removeDirectory());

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

  for (const target of ['Twinleaf', 'ExpoWidgetsTarget']) {
    test(`puts ${target} in the App Group`, () => {
      assert.match(
        project.readFile(`ios/${target}/${target}.entitlements`),
        /<string>group\.app\.twinleaf<\/string>/,
      );
    });
  }

  test('has a receiver for each Android widget', async () => {
    const { application } = await project.readAndroidManifest();

    assert.deepEqual(
      application[0].receiver.map(({ $ }) => $['android:name']),
      ['.widget.DaysTogether', '.widget.NextAnniversary'],
    );
  });

  for (const name of ['daystogether', 'nextanniversary']) {
    test(`refreshes the Android widget ${name} every 30 minutes`, () => {
      assert.match(
        project.readFile(`android/app/src/main/res/xml/widgetprovider_${name}.xml`),
        /updatePeriodMillis="1800000"/,
      );
    });
  }

  test('requests only the expected iOS permissions', () => {
    assert.deepEqual(Object.keys(readPurposeStrings(project)).sort(), [
      'Camera',
      'FaceID',
      'LocationWhenInUse',
      'PhotoLibrary',
    ]);
  });

  test('has no default iOS purpose string', () => {
    for (const text of Object.values(readPurposeStrings(project))) {
      assert.match(text, /^Twinleaf uses /);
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
    assert.match(project.readFile('ios/Twinleaf/AppDelegate.swift'), /FirebaseApp\.configure\(\)/);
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

/* global __dirname */
const fs = require('node:fs');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withFinalizedMod } = require('expo/config-plugins');

const WIDGET_NAMES = Object.values(require('../widgets/widget-names.json').android);

const TEMPLATE_DIRECTORY = path.join(__dirname, 'widget-refresh');
const RECEIVER_NAME = '.widget.WidgetRefreshReceiver';

function addReceiver(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.receiver ??= [];
  if (!application.receiver.some(({ $ }) => $['android:name'] === RECEIVER_NAME)) {
    application.receiver.push({
      $: { 'android:name': RECEIVER_NAME, 'android:exported': 'false' },
    });
  }
  return config;
}

function writeJavaSources(config) {
  const packageName = `${config.android.package}.widget`;
  const outputDirectory = path.join(
    config.modRequest.platformProjectRoot,
    'app/src/main/java',
    ...packageName.split('.'),
  );
  for (const fileName of fs.readdirSync(TEMPLATE_DIRECTORY)) {
    const source = fs
      .readFileSync(path.join(TEMPLATE_DIRECTORY, fileName), 'utf8')
      .replace('{{packageName}}', packageName)
      .replace('{{widgetNames}}', WIDGET_NAMES.map((name) => `"${name}"`).join(', '));
    fs.writeFileSync(path.join(outputDirectory, fileName), source);
  }
  // These replace the empty providers that react-native-android-widget's plugin has generated.
  for (const widgetName of WIDGET_NAMES) {
    fs.writeFileSync(
      path.join(outputDirectory, `${widgetName}.java`),
      `package ${packageName};\n\npublic class ${widgetName} extends ScheduledWidgetProvider {}\n`,
    );
  }
  return config;
}

/** Redraws the Android widgets with an inexact alarm when their day ends. */
module.exports = function withWidgetRefresh(config) {
  return withFinalizedMod(withAndroidManifest(config, addReceiver), ['android', writeJavaSources]);
};

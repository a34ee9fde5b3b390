const fs = require('node:fs');
const path = require('node:path');

const {
  AndroidConfig,
  IOSConfig,
  withStringsXml,
  withXcodeProject,
} = require('expo/config-plugins');
const mapValues = require('lodash/mapValues');

const { purposes, widgets } = require('./native-strings.json');
const { addWidgetResource, WIDGET_TARGET_NAME } = require('./widget-target');

/** SwiftUI looks up a widget's English name and description in the extension's own bundle. */
function withIosWidgetStrings(config, languages) {
  return withXcodeProject(config, (projectConfig) => {
    const { modResults: project, modRequest } = projectConfig;
    for (const language of languages) {
      const groupName = `${WIDGET_TARGET_NAME}/${language}.lproj`;
      const directory = path.join(modRequest.platformProjectRoot, groupName);
      const lines = Object.values(widgets).map(
        (texts) => `${JSON.stringify(texts.en)} = ${JSON.stringify(texts[language])};\n`,
      );
      fs.mkdirSync(directory, { recursive: true });
      fs.writeFileSync(path.join(directory, 'Localizable.strings'), lines.join(''));
      IOSConfig.XcodeUtils.ensureGroupRecursively(project, groupName);
      addWidgetResource(project, `${language}.lproj/Localizable.strings`, groupName);
    }
    return projectConfig;
  });
}

function withDefaultAndroidStrings(config) {
  return withStringsXml(config, (stringsConfig) => {
    const items = Object.entries(widgets).map(([name, texts]) =>
      AndroidConfig.Resources.buildResourceItem({ name, value: texts.en }),
    );
    stringsConfig.modResults = AndroidConfig.Strings.setStringItem(items, stringsConfig.modResults);
    return stringsConfig;
  });
}

/**
 * Localizes the text that the system shows: purpose strings and the widget pickers. Mods run in
 * reverse order, so list this before expo-widgets.
 */
module.exports = function withLocalization(config, { languages }) {
  config.locales = Object.fromEntries(
    languages.map((language) => [
      language,
      { ios: mapValues(purposes, language), android: mapValues(widgets, language) },
    ]),
  );
  return withDefaultAndroidStrings(withIosWidgetStrings(config, languages));
};

const fs = require('node:fs');
const path = require('node:path');

const { withXcodeProject } = require('expo/config-plugins');

const { addWidgetResource, WIDGET_TARGET_NAME } = require('./widget-target');

const FILE_NAME = 'PrivacyInfo.xcprivacy';

/**
 * Copies the app's privacy manifest into the widget extension, which is an executable of its own
 * that reads UserDefaults. Mods run in reverse order, so list this before expo-widgets.
 */
module.exports = function withWidgetPrivacyManifest(config) {
  return withXcodeProject(config, (projectConfig) => {
    const { modResults: project, modRequest } = projectConfig;
    fs.copyFileSync(
      path.join(modRequest.platformProjectRoot, modRequest.projectName, FILE_NAME),
      path.join(modRequest.platformProjectRoot, WIDGET_TARGET_NAME, FILE_NAME),
    );
    addWidgetResource(project, FILE_NAME);
    return projectConfig;
  });
};

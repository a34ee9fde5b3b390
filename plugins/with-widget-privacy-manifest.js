const fs = require('node:fs');
const path = require('node:path');

const { IOSConfig, withXcodeProject } = require('expo/config-plugins');

const TARGET_NAME = 'ExpoWidgetsTarget';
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
      path.join(modRequest.platformProjectRoot, TARGET_NAME, FILE_NAME),
    );
    const targetUuid = project.findTargetKey(TARGET_NAME);
    if (!project.buildPhase('Resources', targetUuid)) {
      project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetUuid);
    }
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      project,
      targetUuid,
      groupName: TARGET_NAME,
      filepath: FILE_NAME,
      isBuildFile: true,
    });
    return projectConfig;
  });
};

const { IOSConfig } = require('expo/config-plugins');

const WIDGET_TARGET_NAME = 'ExpoWidgetsTarget';

/** Bundles `filepath`, relative to the iOS widget extension's directory, with that extension. */
function addWidgetResource(project, filepath, groupName = WIDGET_TARGET_NAME) {
  const targetUuid = project.findTargetKey(WIDGET_TARGET_NAME);
  if (!project.buildPhase('Resources', targetUuid)) {
    project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetUuid);
  }
  IOSConfig.XcodeUtils.addResourceFileToGroup({
    project,
    targetUuid,
    groupName,
    filepath,
    isBuildFile: true,
  });
}

module.exports = { addWidgetResource, WIDGET_TARGET_NAME };

const path = require('node:path');

const { getConfig } = require('expo/config');

module.exports = ({ projectRoot }) => {
  const { _internal, ...appConfig } = getConfig(path.dirname(projectRoot)).exp;
  // Native projects are generated from the root, to which the icon and plugin paths are relative.
  return {
    ...appConfig,
    icon: undefined,
    android: { ...appConfig.android, adaptiveIcon: undefined },
    plugins: [],
    platforms: ['ios', 'android', 'web'],
  };
};

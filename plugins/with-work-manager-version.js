const { withAppBuildGradle } = require('expo/config-plugins');

const DEPENDENCY_BLOCK = `
dependencies {
    implementation("androidx.work:work-runtime-ktx:2.8.1")
}
`;

/**
 * expo-widgets brings work-runtime-ktx 2.7.1 and react-native-android-widget brings work-runtime
 * 2.8.1. Both hold the same classes, which fails the build: https://github.com/expo/expo/issues/49890
 */
module.exports = function withWorkManagerVersion(config) {
  return withAppBuildGradle(config, (gradleConfig) => {
    const { modResults } = gradleConfig;
    if (!modResults.contents.includes(DEPENDENCY_BLOCK)) modResults.contents += DEPENDENCY_BLOCK;
    return gradleConfig;
  });
};

const { withAppBuildGradle } = require('expo/config-plugins');

const DEPENDENCY = 'implementation("androidx.work:work-runtime:2.12.0")';

/**
 * WorkManager runs the Android widgets' tasks. react-native-android-widget 0.22 declares 2.8.1;
 * its releases for Expo SDK 58 (0.26 and later) use this version and need no such plugin.
 */
module.exports = function withWorkManagerVersion(config) {
  return withAppBuildGradle(config, (modConfig) => {
    if (!modConfig.modResults.contents.includes(DEPENDENCY)) {
      modConfig.modResults.contents += `\ndependencies {\n    ${DEPENDENCY}\n}\n`;
    }
    return modConfig;
  });
};

const { withAppBuildGradle } = require('expo/config-plugins');

const DEPENDENCY = 'androidx.work:work-runtime-ktx:2.8.1';

/**
 * expo-widgets depends on work-runtime-ktx 2.7.1 and react-native-android-widget on work-runtime
 * 2.8.1. Both define the same classes, which fails Gradle's duplicate class check. The ktx artifact
 * is empty from 2.8 on. See https://github.com/expo/expo/issues/49890.
 */
module.exports = function withAlignedWorkManager(config) {
  return withAppBuildGradle(config, (mod) => {
    if (!mod.modResults.contents.includes(DEPENDENCY)) {
      mod.modResults.contents += `\ndependencies {\n    implementation("${DEPENDENCY}")\n}\n`;
    }
    return mod;
  });
};

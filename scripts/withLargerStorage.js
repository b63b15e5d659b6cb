const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Android's AsyncStorage refuses writes past 6 MB unless the build raises the limit. */
module.exports = (config, { megabytes }) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      String(megabytes),
    );
    return gradle;
  });

const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Raises Android's 6 MB AsyncStorage limit, so that a full query cache cannot block the send queue. */
module.exports = function withAsyncStorageSize(config, { sizeMegabytes }) {
  return withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeMegabytes),
    );
    return modConfig;
  });
};

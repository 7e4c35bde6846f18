const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

// Android's default of 6 MB would be full at about 8,000 captures.
module.exports = (appConfig) =>
  withGradleProperties(appConfig, (config) => {
    config.modResults =
      AndroidConfig.BuildProperties.updateAndroidBuildProperty(
        config.modResults,
        "AsyncStorage_db_size_in_MB",
        "64",
      );
    return config;
  });

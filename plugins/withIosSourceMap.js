const { withXcodeProject } = require('expo/config-plugins');

/** Has Hermes write its debug information to a source map instead of the release bundle, as it does on Android. */
module.exports = function withIosSourceMap(config) {
  return withXcodeProject(config, (modConfig) => {
    modConfig.modResults.addBuildProperty('SOURCEMAP_FILE', '"$(DERIVED_FILE_DIR)/main.jsbundle.map"', 'Release');
    return modConfig;
  });
};

const { withXcodeProject } = require("expo/config-plugins");

/** Lists the app's languages in the Xcode project, for the watch target's .lproj directories. */
module.exports = function withKnownRegions(config) {
  return withXcodeProject(config, (projectConfig) => {
    for (const language of Object.keys(config.locales)) projectConfig.modResults.addKnownRegion(language);
    return projectConfig;
  });
};

const { withInfoPlist } = require("expo/config-plugins");

/** expo-task-manager adds the `fetch` background mode, which Taival does not use. */
module.exports = function withoutBackgroundFetch(config) {
  return withInfoPlist(config, (plistConfig) => {
    const infoPlist = plistConfig.modResults;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes.filter((mode) => mode !== "fetch");
    return plistConfig;
  });
};

const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push("mbtiles");
// The whole icon set is an optional dependency of Paper. The app has its own subset, and uses no Paper icon.
config.resolver.blockList.push(/@expo[\\/]vector-icons[\\/]MaterialCommunityIcons\.js$/);

module.exports = config;

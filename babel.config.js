module.exports = {
  presets: ["babel-preset-expo"],
  // Leaves Paper's unused components out of release bundles.
  env: { production: { plugins: ["react-native-paper/babel"] } },
};

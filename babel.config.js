module.exports = {
  presets: ["babel-preset-expo"],
  // Imports each Paper component from its own file, so that a release leaves out the unused ones.
  env: { production: { plugins: ["react-native-paper/babel"] } },
};

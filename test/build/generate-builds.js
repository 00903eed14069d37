const { execSync } = require("node:child_process");

/** Generates android/, ios/ and dist/, which the tests in this directory inspect. No platform SDK is needed. */
module.exports = function generateBuilds(globalConfig) {
  const options = {
    cwd: globalConfig.rootDir,
    stdio: "inherit",
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", NODE_ENV: "production" },
  };
  execSync("npx expo prebuild --no-install", options);
  execSync("npx expo export --platform ios --platform android --source-maps", options);
};

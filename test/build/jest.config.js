module.exports = {
  ...require("../corpus/jest.config"),
  displayName: "build",
  testMatch: ["<rootDir>/test/build/**/*.test.ts"],
  globalSetup: "<rootDir>/test/build/generate-builds.js",
};

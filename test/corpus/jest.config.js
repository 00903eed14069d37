const { projects } = require("../../jest.config");

module.exports = {
  ...projects[0],
  displayName: "corpus",
  testMatch: ["<rootDir>/test/corpus/**/*.test.ts"],
  testPathIgnorePatterns: ["/node_modules/"],
  testTimeout: 600_000,
};

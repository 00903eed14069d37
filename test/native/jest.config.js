module.exports = {
  ...require("../corpus/jest.config"),
  displayName: "native",
  testMatch: ["<rootDir>/test/native/**/*.test.ts"],
};

const path = require("node:path");
const { createTransformer } = require("babel-jest");

const SOURCE_DIRECTORY = path.join(__dirname, "../src");

function isAppSource(filename) {
  return filename.startsWith(SOURCE_DIRECTORY) && !filename.includes("__tests__");
}

// Tests run the React Compiler's output, as the phone does.
module.exports = createTransformer({
  configFile: false,
  presets: [["babel-preset-expo", { "react-compiler": { sources: isAppSource } }]],
  caller: { name: "metro", bundler: "metro", platform: "ios", engine: "hermes", supportsReactCompiler: true },
});

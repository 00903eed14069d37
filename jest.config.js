const ES_MODULE_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "@?expo",
  "@exodus",
  "@mapbox",
  "@maplibre",
  "@miblanchard",
  "clipper2-ts",
  "d3-",
  "encoding-sniffer",
  "flatbush",
  "flatqueue",
  "geojson-vt",
  "geolib",
  "internmap",
  "jotai",
  "lineclip",
  "p-limit",
  "pbf",
  "saxen",
  "standard-navigation",
  "suncalc",
  "yocto-queue",
];

const TRANSFORMER = "<rootDir>/test/jest-transformer.js";

const sharedOptions = {
  rootDir: __dirname,
  clearMocks: true,
  restoreMocks: true,
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/src/$1",
    "^@dev/(.*)$": "<rootDir>/dev/$1",
    "^@test/(.*)$": "<rootDir>/test/$1",
  },
  modulePathIgnorePatterns: ["<rootDir>/output/", "<rootDir>/benchmarks/"],
  transform: { "\\.[jt]sx?$": TRANSFORMER, "\\.mjs$": TRANSFORMER },
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join("|")}))`, "@react-native/babel-preset"],
};

/** Rules, storage and services: plain Node, without React Native. */
const logicProject = {
  ...sharedOptions,
  displayName: "logic",
  // Looking up a global is slow in Jest's sandbox, and the simulations use these two millions of times.
  sandboxInjectedGlobals: ["Math", "Number"],
  testMatch: ["**/*.test.ts"],
  testPathIgnorePatterns: ["/node_modules/", "<rootDir>/src/platform/", "<rootDir>/test/(corpus|build|native)/"],
};

/** Components, the whole app and the platform adapters. */
const appProject = {
  ...sharedOptions,
  displayName: "app",
  preset: "jest-expo",
  testMatch: ["**/*.test.tsx", "<rootDir>/src/platform/**/*.test.ts"],
  setupFiles: ["<rootDir>/test/jest-setup.tsx"],
  setupFilesAfterEnv: ["<rootDir>/test/unmount-after-each.ts"],
};

module.exports = { projects: [logicProject, appProject], testTimeout: 120_000 };

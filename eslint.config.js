const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const boundaries = require("eslint-plugin-boundaries");
const jestPlugin = require("eslint-plugin-jest");
const typescriptEslint = require("typescript-eslint");

const SHARED_LAYERS = ["domain", "ports", "constants", "utils"];

/** The directories of src/, and what each may import. docs/architecture.md describes them. */
const ALLOWED_IMPORTS = {
  app: ["components", "hooks", "services", "atoms", "storage", "i18n", "assets", ...SHARED_LAYERS],
  components: ["hooks", "services", "atoms", "i18n", "assets", ...SHARED_LAYERS],
  hooks: ["services", "atoms", "i18n", ...SHARED_LAYERS],
  services: ["atoms", "storage", "i18n", ...SHARED_LAYERS],
  atoms: ["i18n", ...SHARED_LAYERS],
  storage: SHARED_LAYERS,
  platform: ["assets", ...SHARED_LAYERS],
  ports: ["domain"],
  i18n: ["domain"],
  domain: ["constants", "utils"],
  constants: [],
  assets: [],
  utils: [],
};

const TEST_FILES = ["**/__tests__/**", "test/**"];

const layerRules = {
  files: ["src/**/*.{ts,tsx}"],
  ignores: TEST_FILES,
  plugins: { boundaries },
  settings: {
    "boundaries/elements": [
      ...Object.keys(ALLOWED_IMPORTS).map((type) => ({ type, pattern: `src/${type}`, partialMatch: false })),
      ...["dev", "test"].map((type) => ({ type, pattern: type, partialMatch: false })),
    ],
  },
  rules: {
    "boundaries/dependencies": [
      "error",
      {
        default: "disallow",
        policies: Object.entries(ALLOWED_IMPORTS)
          .filter(([, types]) => types.length > 0)
          .map(([type, types]) => ({ from: { element: { type } }, allow: { to: { element: { types } } } })),
      },
    ],
  },
};

/** Mistakes that work in Node and in the browser preview, and fail only on a phone. */
const phoneRules = {
  files: ["src/**/*.{ts,tsx}"],
  ignores: [...TEST_FILES, "src/platform/**"],
  rules: {
    "no-console": ["error", { allow: ["warn"] }],
    "no-restricted-globals": [
      "error",
      ...["setTimeout", "setInterval"].map((name) => ({
        name,
        message: "JS timers stop in the background. Use the scheduler.",
      })),
      { name: "fetch", message: "Use the Network port." },
      ...["window", "document", "Buffer"].map((name) => ({ name, message: "Not available on a phone." })),
    ],
    "no-restricted-properties": [
      "error",
      { object: "Date", property: "now", message: "Use the Clock port." },
      { object: "AbortSignal", property: "timeout", message: "Use scheduler.runWithTimeout." },
      { property: "formatToParts", message: "Hermes lacks it on iOS." },
      { property: "toSorted", message: "Hermes may lack it. Sort a copy." },
      ...["RelativeTimeFormat", "ListFormat", "Segmenter", "Locale", "DisplayNames", "DurationFormat"].map(
        (property) => ({ object: "Intl", property, message: "Hermes lacks it." }),
      ),
    ],
  },
};

module.exports = defineConfig([
  { ignores: ["**/.expo/", "**/output/", "android/", "ios/", "dist/"] },
  expoConfig,
  {
    settings: { "import/resolver": { typescript: { project: "tsconfig.json" } } },
    rules: {
      eqeqeq: "error",
      "no-nested-ternary": "error",
      "no-restricted-imports": ["error", { name: "zod", message: "It bundles every locale. Import zod/v3." }],
      // tsc checks imports, without parsing every dependency a second time.
      "import/default": "off",
      "import/export": "off",
      "import/named": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": "off",
    },
  },
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    files: ["**/*.{ts,tsx}"],
    languageOptions: { parserOptions: { project: "./tsconfig.json", tsconfigRootDir: __dirname } },
    rules: {
      ...Object.assign({}, ...typescriptEslint.configs.recommendedTypeChecked.map((config) => config.rules)),
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/no-deprecated": "error",
      "@typescript-eslint/no-empty-object-type": ["error", { allowInterfaces: "with-single-extends" }],
      "@typescript-eslint/no-namespace": ["error", { allowDeclarations: true }],
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
      "@typescript-eslint/switch-exhaustiveness-check": ["error", { considerDefaultExhaustiveForUnions: true }],
      // An implementation of an asynchronous port may have nothing to await.
      "@typescript-eslint/require-await": "off",
    },
  },
  // The peers' types are installed only by `npm run benchmark`.
  { files: ["benchmarks/**"], extends: [typescriptEslint.configs.disableTypeChecked] },
  layerRules,
  phoneRules,
  {
    files: TEST_FILES,
    extends: [jestPlugin.configs["flat/recommended"], jestPlugin.configs["flat/style"]],
    rules: {
      "jest/expect-expect": ["error", { assertFunctionNames: ["expect", "expect*"] }],
      // Jest's asymmetric matchers and requireActual are typed as `any`, and mocked methods are passed to `expect`.
      "@typescript-eslint/no-unsafe-assignment": "off",
      "@typescript-eslint/no-unsafe-return": "off",
      "@typescript-eslint/unbound-method": "off",
    },
  },
]);

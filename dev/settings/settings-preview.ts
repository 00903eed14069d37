import type { FeaturePreview, Scenario } from "@dev/browser/feature-preview";

const SETTINGS: Scenario = { screen: { name: "Settings" } };

export const settingsPreview: FeaturePreview = {
  scenarios: {
    settings: { ...SETTINGS, settings: { autoPauseKmh: 1 } },
    "settings-coordinates": { ...SETTINGS, interactions: ["coordinate-format"] },
    "settings-server": { ...SETTINGS, isFreshInstall: true, interactions: ["router-url"] },
    "settings-server-invalid": {
      ...SETTINGS,
      interactions: ["tile-source-url", { testId: "server-address", text: "my map server" }],
    },
    "settings-server-unreachable": {
      ...SETTINGS,
      configure: ({ adapters }) => adapters.network.setOnline(false),
      interactions: ["router-url", { testId: "server-address", text: "router.test" }, "server-test"],
    },
    "settings-about": { screen: { name: "About" } },
  },
};

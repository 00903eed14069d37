import { en } from "@/i18n/locales/en";
import { createScenarios } from "@dev/browser/create-scenarios";
import type { FeaturePreview, Scenario } from "@dev/browser/feature-preview";
import { replyWithStatus } from "@dev/regions/fake-tile-source";
import { FAKE_ROUTER_URL, type FakeValhallaServer, startFakeValhallaServer } from "@dev/routing/fake-valhalla-server";

const SETTINGS: Scenario = { screen: { name: "Settings" } };
const LICENCES: Scenario = { screen: { name: "Licences" } };

function createServerTestScenario(behaviour: FakeValhallaServer["behaviour"]): Scenario {
  return {
    ...SETTINGS,
    isClockStopped: true,
    configure: ({ adapters }) => (startFakeValhallaServer(adapters.network).behaviour = behaviour),
    interactions: ["router-url", "server-test"],
  };
}

function createServerStatusScenario(status: number): Scenario {
  return {
    ...createServerTestScenario("ok"),
    configure: ({ adapters }) => adapters.network.servers.set(FAKE_ROUTER_URL, replyWithStatus(status)),
  };
}

export const settingsPreview: FeaturePreview = {
  scenarios: {
    settings: { ...SETTINGS, settings: { autoPauseKmh: 1 } },
    "settings-navigation": { ...SETTINGS, interactions: [{ scrollToTestId: "router-url" }] },
    ...createScenarios("settings-difficulty", en.settings.difficulty.grades, (grade) => ({
      ...SETTINGS,
      settings: { maxHikingDifficulty: Number(grade) },
      interactions: [{ scrollToTestId: "voice-switch" }],
    })),
    "settings-no-servers": { ...SETTINGS, isFreshInstall: true, interactions: [{ scrollToTestId: "tile-source-url" }] },
    "settings-app": { ...SETTINGS, interactions: [{ scrollToTestId: "open-about" }] },
    "settings-wifi-tablet": {
      ...SETTINGS,
      deviceName: "wifi-tablet",
      interactions: [{ scrollToTestId: "tile-source-url" }],
    },
    "settings-coordinates": { ...SETTINGS, interactions: ["coordinate-format"] },
    "settings-server": { ...SETTINGS, isFreshInstall: true, interactions: ["router-url"] },
    "settings-server-invalid": {
      ...SETTINGS,
      interactions: ["tile-source-url", { testId: "server-address", text: "my map server" }],
    },
    "settings-server-testing": createServerTestScenario("stall"),
    "settings-server-working": createServerTestScenario("ok"),
    "settings-server-unreachable": createServerTestScenario("refuse"),
    "settings-server-refused": createServerStatusScenario(403),
    "settings-server-error": createServerStatusScenario(503),
    "settings-server-unexpected-reply": createServerTestScenario("invalidReply"),
    "settings-about": { screen: { name: "About" } },
    "settings-credits": { screen: { name: "About" }, interactions: [{ scrollToTestId: "open-licences" }] },
    "settings-licences": LICENCES,
    "settings-licence-text": { ...LICENCES, interactions: ["licence-@mapbox/vector-tile"] },
    "settings-licence-several-texts": { ...LICENCES, interactions: ["licence-@expo-google-fonts/inter"] },
    "settings-licence-long-name": { ...LICENCES, interactions: ["licence-@react-native-async-storage/async-storage"] },
    "settings-licence-no-text": {
      ...LICENCES,
      // The virtualised list mounts its last rows only after scrolling.
      interactions: [
        { scrollToTestId: "licence-d3-array" },
        { scrollToTestId: "licence-geolib" },
        { scrollToTestId: "licence-react-native" },
        "licence-truncate-utf8-bytes",
      ],
    },
  },
};

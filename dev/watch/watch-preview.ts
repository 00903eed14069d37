import type { WatchState } from "@/domain/watch/watch-state";
import type { FeaturePreview, Scenario } from "@dev/browser/feature-preview";
import { DEVICE_PROFILES } from "@dev/simulation/fake-device";
import { WatchPanelSection } from "./watch-panel-section";

const SHOW_PANEL = [{ scrollToTestId: "watch-panel" }];

function createStateScenario(state: WatchState): Scenario {
  return {
    tab: "Devices",
    isFreshInstall: true,
    configure: ({ adapters }) => adapters.watchLink.setState(state),
    interactions: SHOW_PANEL,
  };
}

export const watchPreview: FeaturePreview = {
  configure: ({ adapters }) => adapters.watchLink.setState("reachable"),
  PanelSection: WatchPanelSection,
  scenarios: {
    "watch-not-paired": createStateScenario("notPaired"),
    "watch-app-not-installed": createStateScenario("appNotInstalled"),
    "watch-not-reachable": createStateScenario("notReachable"),
    "watch-reachable": createStateScenario("reachable"),
    "watch-tablet": {
      tab: "Devices",
      configure: ({ adapters }) => (adapters.device.profile = DEVICE_PROFILES.tablet),
      interactions: SHOW_PANEL,
    },
  },
};

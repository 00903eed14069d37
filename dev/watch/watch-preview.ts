import type { WatchState } from "@/domain/watch/watch-state";
import type { WatchLink } from "@/ports/watch-link";
import type { FeaturePreview, Scenario } from "@dev/browser/feature-preview";
import { recordHelsinkiWalk } from "@dev/dashboard/helsinki-walk";
import { WatchOverlay } from "./watch-overlay";
import { WatchPanelSection } from "./watch-panel-section";

const PANEL: Scenario = { tab: "Devices", deviceName: "phone", interactions: [{ scrollToTestId: "watch-panel" }] };
const FACE: Scenario = { deviceName: "phone", Overlay: WatchOverlay };
const RUNNING_FACE: Scenario = { ...FACE, prepare: (app) => recordHelsinkiWalk(app, 8) };

function createStateScenario(state: WatchState, system: WatchLink["system"] = "watchOs"): Scenario {
  return {
    ...PANEL,
    isFreshInstall: true,
    configure: ({ adapters }) => Object.assign(adapters.watchLink, { state, system }),
  };
}

export const watchPreview: FeaturePreview = {
  configure: ({ adapters }) => adapters.watchLink.setState("reachable"),
  PanelSection: WatchPanelSection,
  scenarios: {
    "watch-not-paired": createStateScenario("notPaired"),
    "watch-not-paired-wear-os": createStateScenario("notPaired", "wearOs"),
    "watch-app-not-installed": createStateScenario("appNotInstalled"),
    "watch-app-not-installed-wear-os": createStateScenario("appNotInstalled", "wearOs"),
    "watch-not-reachable": createStateScenario("notReachable"),
    "watch-reachable": createStateScenario("reachable"),
    "watch-tablet": { ...PANEL, deviceName: "tablet" },

    "watch-face-idle": FACE,
    "watch-face-running": RUNNING_FACE,
    "watch-face-paused": { ...RUNNING_FACE, interactions: ["watch-button-pause"] },
    "watch-face-reset": { ...RUNNING_FACE, interactions: ["watch-button-reset"] },
    "watch-face-no-fix": { ...FACE, configure: ({ walker }) => (walker.hasSignal = false) },
    "watch-face-not-reachable": { ...FACE, configure: ({ adapters }) => adapters.watchLink.setState("notReachable") },
  },
};

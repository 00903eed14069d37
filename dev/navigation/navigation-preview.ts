import { routeLineAtom } from "@/atoms/navigation-atoms";
import type { FeaturePreview } from "@dev/browser/feature-preview";
import type { SimulatedApp } from "@dev/simulation/simulated-app";
import { applyDrift } from "@dev/simulation/walker";
import { GUIDANCE_SCENARIOS } from "./guidance-scenarios";
import { INSTRUCTION_SCENARIOS } from "./instruction-scenarios";
import { NAVIGATE_SCENARIOS } from "./navigate-scenarios";
import { NavigationPanelSection } from "./navigation-panel-section";
import { SAMPLE_RECENTS } from "./sample-destinations";
import { followGuidance } from "./start-guidance";

function followNewRoute(app: SimulatedApp): void {
  if (!app.runtime.store.get(routeLineAtom)) return;
  // A new route starts where the drift has led, so the walker is now really there.
  applyDrift(app.walker);
  followGuidance(app);
}

export const navigationPreview: FeaturePreview = {
  scenarios: { ...NAVIGATE_SCENARIOS, ...GUIDANCE_SCENARIOS, ...INSTRUCTION_SCENARIOS },
  connectApp: (app) => app.runtime.store.sub(routeLineAtom, () => followNewRoute(app)),
  async addSampleData({ runtime }) {
    for (const destination of SAMPLE_RECENTS) runtime.destinations.completeSelection(destination);
  },
  PanelSection: NavigationPanelSection,
};

import type { FeaturePreview } from "@dev/browser/feature-preview";
import { FAKE_ROUTER_URL, startFakeValhallaServer } from "./fake-valhalla-server";
import { RouterPanelSection } from "./router-panel-section";

/** Walks inside the sample region use the real on-device router. Drives and other areas reach the fake server. */
export const routingPreview: FeaturePreview = {
  scenarios: {},
  settings: { routerUrl: FAKE_ROUTER_URL },
  configure: ({ adapters }) => void startFakeValhallaServer(adapters.network),
  PanelSection: RouterPanelSection,
};

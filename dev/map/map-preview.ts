import type { FeaturePreview } from "@dev/browser/feature-preview";
import { createBrowserMapRenderer } from "./browser-map-renderer";

export const mapPreview: FeaturePreview = {
  createAdapters: ({ adapters }) => ({ mapRenderer: createBrowserMapRenderer(adapters) }),
  scenarios: {
    "map-position": { tab: "Map" },
    "map-base": { tab: "Map", isFreshInstall: true },
  },
};

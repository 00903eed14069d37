import type { FeaturePreview } from "@dev/browser/feature-preview";

export const dashboardPreview: FeaturePreview = {
  scenarios: { "helsinki-walk": {}, "fresh-install": { isFreshInstall: true } },
};

import type { FeaturePreview } from "@dev/browser/feature-preview";

// SKELETON
export const routingPreview: FeaturePreview = { scenarios: {} };

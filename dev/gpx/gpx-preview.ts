import type { FeaturePreview } from "@dev/browser/feature-preview";

// SKELETON
export const gpxPreview: FeaturePreview = { scenarios: {} };

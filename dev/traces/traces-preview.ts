import type { FeaturePreview } from "@dev/browser/feature-preview";

// SKELETON
export const tracesPreview: FeaturePreview = { scenarios: {} };

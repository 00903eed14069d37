import type { FeaturePreview } from "@dev/browser/feature-preview";

// SKELETON
export const watchPreview: FeaturePreview = { scenarios: {} };

import type { FeaturePreview } from "@dev/browser/feature-preview";

// SKELETON
export const settingsPreview: FeaturePreview = { scenarios: {} };

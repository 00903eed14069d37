import type { FeaturePreview } from "@dev/browser/feature-preview";
import { ReceiverPanel } from "./receiver-panel";

/** The trip's states are among the Dashboard's scenarios. */
export const tripPreview: FeaturePreview = { scenarios: {}, PanelSection: ReceiverPanel };

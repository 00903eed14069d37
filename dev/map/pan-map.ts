import type { Drag } from "@dev/browser/feature-preview";

export const PAN_MAP: Drag = { dragTestId: "loaded-map", startFraction: 0.6, endFraction: 0.4 };

import type { MapRenderer } from "@/ports/map-renderer";

// SKELETON
export function createMapRenderer(): MapRenderer {
  return {} as MapRenderer;
}

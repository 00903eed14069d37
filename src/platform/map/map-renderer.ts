import type { MapRenderer } from "@/ports/map-renderer";
import { installMapAssets } from "./install-map-assets";
import { NativeMapView } from "./native-map-view";

export function createMapRenderer(): MapRenderer {
  return { MapView: NativeMapView, isPressSupported: true, prepareAssets: installMapAssets };
}

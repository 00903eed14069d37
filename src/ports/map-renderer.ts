import type { ComponentType } from "react";
import type { Coordinates } from "@/domain/geo/coordinates";
import type { MapCamera, MapViewport } from "@/domain/map/camera";
import type { MapAssets } from "@/domain/map/map-assets";
import type { MapStyle } from "@/domain/map/style/map-style";
import type { OverlayFeatures } from "@/domain/map/style/overlay-layers";

/** `mapStyle`, `camera` and each value of `overlays` are applied when their identity changes. */
export interface MapViewProps {
  mapStyle: MapStyle;
  overlays: OverlayFeatures;
  /** Null leaves the camera to the user. */
  camera: MapCamera | null;
  /** Allows panning and zooming. Gestures never rotate or tilt the map. */
  isInteractive: boolean;
  onGestureStart?: () => void;
  onViewportChange: (viewport: MapViewport) => void;
  /** Called for a long press, and for a tap that is not on a waypoint. */
  onPress?: (point: Coordinates) => void;
  onWaypointPress?: (waypointId: string) => void;
}

export interface MapRenderer {
  /** Fills its parent. */
  MapView: ComponentType<MapViewProps>;
  /** False when `onPress` is never called. */
  isPressSupported: boolean;
  /** Makes the bundled base, glyphs and icons readable by `MapView`. */
  prepareAssets: () => Promise<MapAssets>;
}

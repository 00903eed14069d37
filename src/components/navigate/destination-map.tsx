import { useRef } from "react";
import { FollowingMap } from "@/components/map/following-map";
import { MAP_CAPTIONS_INSET, MAP_PIN_INSET } from "@/components/map/map-layout";
import { MapPanel } from "@/components/map/map-panel";
import { getLineBounds } from "@/domain/geo/bounds";
import type { Coordinates } from "@/domain/geo/coordinates";
import { POSITION_ZOOM } from "@/domain/map/camera";
import { createLabelledFeatures, createPointFeatures } from "@/domain/map/overlay-features";
import type { Destination } from "@/domain/navigation/destination";
import { useLiveOverlays } from "@/hooks/use-live-overlays";
import { usePositionZoom } from "@/hooks/use-position-zoom";
import { useRuntime } from "@/hooks/use-runtime";

const CAMERA_PADDING = { top: MAP_PIN_INSET, right: 20, bottom: MAP_CAPTIONS_INSET, left: 20 };

/** Fits below a banner on the smallest phone. */
const MIN_HEIGHT = 120;

interface Props {
  destinations: Destination[];
  onPress?: (point: Coordinates, zoom: number) => void;
}

/** The position and `destinations` together, so that a wrong match shows before the user sets off. */
export function DestinationMap({ destinations, onPress }: Props) {
  const { isPressSupported } = useRuntime().map;
  const shownZoomRef = useRef(POSITION_ZOOM);
  const { overlays, fix, routeLine, activeTraceBounds } = useLiveOverlays();
  const points = fix ? [fix, ...destinations] : destinations;
  const [firstPoint = null] = points;
  const zoom = usePositionZoom(firstPoint, Boolean(activeTraceBounds ?? routeLine));
  const bounds = points.length > 1 ? getLineBounds(points) : null;
  const pins =
    destinations.length > 1 ? createLabelledFeatures(destinations) : createPointFeatures(destinations[0] ?? null);
  return (
    <MapPanel minHeight={MIN_HEIGHT}>
      <FollowingMap
        target={bounds ? { kind: "bounds", bounds } : firstPoint && { kind: "point", point: firstPoint, zoom }}
        cameraPadding={CAMERA_PADDING}
        overlays={destinations.length > 0 ? { ...overlays, destination: pins } : overlays}
        onViewportChange={(viewport) => (shownZoomRef.current = viewport.zoom)}
        onPress={onPress && isPressSupported ? (point) => onPress(point, shownZoomRef.current) : undefined}
      />
    </MapPanel>
  );
}

import { FollowingMap } from "@/components/map/following-map";
import { MAP_CAPTIONS_INSET, MAP_PIN_INSET } from "@/components/map/map-layout";
import { MapPanel } from "@/components/map/map-panel";
import { getLineBounds } from "@/domain/geo/bounds";
import { createPointFeatures } from "@/domain/map/overlay-features";
import type { Destination } from "@/domain/navigation/destination";
import { useLiveOverlays } from "@/hooks/use-live-overlays";

const CAMERA_PADDING = { top: MAP_PIN_INSET, right: 20, bottom: MAP_CAPTIONS_INSET, left: 20 };

/** The position and `destination` together, so that a wrong match shows before the user sets off. */
export function DestinationMap({ destination }: { destination: Destination }) {
  const { overlays, fix } = useLiveOverlays();
  const bounds = getLineBounds(fix ? [fix, destination] : [destination]);
  return (
    <MapPanel>
      <FollowingMap
        target={bounds && { kind: "bounds", bounds }}
        cameraPadding={CAMERA_PADDING}
        overlays={{ ...overlays, destination: createPointFeatures(destination) }}
      />
    </MapPanel>
  );
}

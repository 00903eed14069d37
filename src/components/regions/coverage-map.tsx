import { MapCanvas } from "@/components/map/map-canvas";
import { MAP_CAPTIONS_INSET } from "@/components/map/map-layout";
import { MapPanel } from "@/components/map/map-panel";
import { type Bounds, getLineBounds } from "@/domain/geo/bounds";
import type { Coordinates } from "@/domain/geo/coordinates";
import { NO_INSETS } from "@/domain/map/camera";
import { createRegionAreaFeatures } from "@/domain/map/overlay-features";

const CAMERA_PADDING = { ...NO_INSETS, bottom: MAP_CAPTIONS_INSET };

/** Points are joined the short way round, so an edge of 180° or more needs points between its corners. */
const EDGE_FRACTIONS = [0, 1 / 3, 2 / 3, 1];

function createOutline([west, south, east, north]: Bounds): Coordinates[] {
  const createEdge = (lat: number) => EDGE_FRACTIONS.map((fraction) => ({ lat, lon: west + fraction * (east - west) }));
  return [...createEdge(south), ...createEdge(north).reverse(), { lat: south, lon: west }];
}

interface Props {
  installedAreas: Bounds[];
  incompleteAreas: Bounds[];
}

/** The outlines of the offline maps, which show any gap between them. */
export function CoverageMap({ installedAreas, incompleteAreas }: Props) {
  const areas = [
    ...installedAreas.map((bounds) => ({ bounds, isInstalled: true })),
    ...incompleteAreas.map((bounds) => ({ bounds, isInstalled: false })),
  ];
  const bounds = getLineBounds(areas.flatMap((area) => createOutline(area.bounds)));
  return (
    <MapPanel>
      <MapCanvas
        target={bounds && { kind: "bounds", bounds }}
        cameraPadding={CAMERA_PADDING}
        detailNotice="none"
        overlays={{ regionAreas: createRegionAreaFeatures(areas) }}
      />
    </MapPanel>
  );
}

import type { FeatureCollection } from "geojson";
import { useCallback } from "react";
import type { Bounds } from "@/domain/geo/bounds";
import { createWaypointFeatures } from "@/domain/map/overlay-features";
import { getWaypointArea } from "@/domain/waypoints/map-area";
import { useRuntime } from "./use-runtime";
import { useStableValue } from "./use-stable-value";
import { useStoredQuery } from "./use-stored-query";

/** The waypoints to draw on a map that shows `visibleBounds`. Null loads none. */
export function useWaypointOverlay(visibleBounds: Bounds | null): FeatureCollection {
  const { waypoints } = useRuntime();
  const area = useStableValue(visibleBounds && getWaypointArea(visibleBounds));
  const loadWaypoints = useCallback(async () => (area ? waypoints.listMapWaypoints(area) : []), [waypoints, area]);
  const { value } = useStoredQuery(waypoints, loadWaypoints);
  return createWaypointFeatures(value ?? []);
}

import { useCallback, useState } from "react";
import { lastKnownFixAtom } from "@/atoms/location-atoms";
import { type Coordinates, getDistanceM } from "@/domain/geo/coordinates";
import { MAX_LISTED_WAYPOINT_COUNT } from "@/domain/waypoints/waypoint";
import { useLiveValue } from "./use-live-value";
import { useRuntime } from "./use-runtime";
import { useStoredQuery } from "./use-stored-query";

/** Sorting at every fix would let rows swap under the user's finger. */
const RESORT_DISTANCE_M = 50;

function useSortOrigin(): Coordinates | null {
  const fix = useLiveValue(lastKnownFixAtom);
  const [origin, setOrigin] = useState(fix);
  if (fix && (!origin || getDistanceM(origin, fix) > RESORT_DISTANCE_M)) setOrigin(fix);
  return origin;
}

/** The nearest waypoints that match `searchText`. The query's value names the text that it answers. */
export function useWaypointList(searchText: string) {
  const { waypoints } = useRuntime();
  const origin = useSortOrigin();
  const loadList = useCallback(async () => {
    const matches = await waypoints.searchWaypoints({ searchText, origin, limit: MAX_LISTED_WAYPOINT_COUNT + 1 });
    const isTruncated = matches.length > MAX_LISTED_WAYPOINT_COUNT;
    return { searchText, items: matches.slice(0, MAX_LISTED_WAYPOINT_COUNT), isTruncated };
  }, [waypoints, searchText, origin]);
  return useStoredQuery(waypoints, loadList);
}

export type WaypointListQuery = ReturnType<typeof useWaypointList>;

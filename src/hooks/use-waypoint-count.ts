import { useRuntime } from "./use-runtime";
import { useStoredQuery } from "./use-stored-query";

/** Undefined until it has been read. */
export function useWaypointCount(): number | undefined {
  const { waypoints } = useRuntime();
  return useStoredQuery(waypoints, waypoints.countWaypoints).value;
}

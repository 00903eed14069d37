import type { Waypoint } from "@/domain/waypoints/waypoint";
import type { SimulatedApp } from "@dev/simulation/simulated-app";

/** Every stored waypoint, in the order in which they were added. */
export function listWaypoints({ runtime }: SimulatedApp): Promise<Waypoint[]> {
  return runtime.waypoints.searchWaypoints({ searchText: "", origin: null, limit: Number.MAX_SAFE_INTEGER });
}

import { waypointsAtom } from "@/atoms/waypoint-atoms";
import type { Coordinates } from "@/domain/geo/coordinates";
import type { ServiceContext } from "@/services/service-context";
import { listWaypoints } from "@/storage/waypoint-repository";

export interface WaypointService {
  /** For a service that has written waypoints in a transaction of its own. */
  reloadWaypoints: () => Promise<void>;
  markCurrentPosition: () => Promise<void>;
  markMapPoint: (point: Coordinates) => Promise<void>;
  /** Opens the waypoint's sheet above the current screen. */
  openWaypoint: (waypointId: string | null) => void;
}

// SKELETON
export async function createWaypointService({ store, database }: ServiceContext): Promise<WaypointService> {
  const reloadWaypoints = async () => store.set(waypointsAtom, await listWaypoints(database));
  await reloadWaypoints();
  return { reloadWaypoints, markCurrentPosition: async () => {}, markMapPoint: async () => {}, openWaypoint() {} };
}

import type { Coordinates } from "@/domain/geo/coordinates";
import type { Settings } from "@/domain/settings/settings";
import { MAX_SNAP_DISTANCE_M } from "../raw-route";
import type { RouteOrigin } from "../route";

/** Below this speed, the user may be walking to the car or reversing it. */
const MIN_HEADING_SPEED_MPS = 3;

/** `routerUrl` may have a path prefix, a query such as an API key, and the `/route` of a pasted example. */
export function getEndpointUrl(routerUrl: string, endpoint: "route" | "status"): string {
  const [, baseUrl = "", query = ""] = /^([^?#]*)(\?[^#]*)?/.exec(routerUrl) ?? [];
  const serviceUrl = baseUrl.replace(/\/+$/, "").replace(/([^/])\/route$/, "$1");
  return `${serviceUrl}/${endpoint}${query}`;
}

/** Valhalla's `heading` is the preferred direction of departure, in whole degrees from north. */
function getHeadingOption({ speedMps = null, courseDeg = null }: RouteOrigin) {
  const isDriving = speedMps !== null && speedMps >= MIN_HEADING_SPEED_MPS;
  return isDriving && courseDeg !== null ? { heading: Math.round(courseDeg) % 360 } : {};
}

export function createRouteRequest(
  from: RouteOrigin,
  to: Coordinates,
  mode: Settings["travelMode"],
  maxHikingDifficulty: number,
) {
  // Without `search_cutoff`, Valhalla snaps to a way up to 35 km away and reports success.
  const createLocation = ({ lat, lon }: Coordinates) => ({ lat, lon, search_cutoff: MAX_SNAP_DISTANCE_M[mode] });
  return {
    locations: [{ ...createLocation(from), ...(mode === "drive" && getHeadingOption(from)) }, createLocation(to)],
    costing: mode === "walk" ? "pedestrian" : "auto",
    // Valhalla's default of 1 excludes mountain paths.
    ...(mode === "walk" && { costing_options: { pedestrian: { max_hiking_difficulty: maxHikingDifficulty } } }),
    // Maneuvers without text, because the app words its own instructions.
    directions_type: "maneuvers",
  };
}

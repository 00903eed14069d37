import type { Coordinates } from "@/domain/geo/coordinates";
import type { Settings } from "@/domain/settings/settings";
import { MAX_SNAP_DISTANCE_M } from "../raw-route";

/** `routerUrl` may have a path prefix, a query such as an API key, and the `/route` of a pasted example. */
export function getEndpointUrl(routerUrl: string, endpoint: "route" | "status"): string {
  const [, baseUrl = "", query = ""] = /^([^?#]*)(\?[^#]*)?/.exec(routerUrl) ?? [];
  const serviceUrl = baseUrl.replace(/\/+$/, "").replace(/([^/])\/route$/, "$1");
  return `${serviceUrl}/${endpoint}${query}`;
}

export function createRouteRequest(
  from: Coordinates,
  to: Coordinates,
  mode: Settings["travelMode"],
  maxHikingDifficulty: number,
) {
  return {
    // Without `search_cutoff`, Valhalla snaps to a way up to 35 km away and reports success.
    locations: [from, to].map(({ lat, lon }) => ({ lat, lon, search_cutoff: MAX_SNAP_DISTANCE_M[mode] })),
    costing: mode === "walk" ? "pedestrian" : "auto",
    // Valhalla's default of 1 excludes mountain paths.
    ...(mode === "walk" && { costing_options: { pedestrian: { max_hiking_difficulty: maxHikingDifficulty } } }),
    // Maneuvers without text, because the app words its own instructions.
    directions_type: "maneuvers",
  };
}

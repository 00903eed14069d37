import { type Bounds, extendBounds } from "@/domain/geo/bounds";
import { type Coordinates, getBearingDeg } from "@/domain/geo/coordinates";
import type { Settings } from "@/domain/settings/settings";
import { clamp } from "@/utils/clamp";
import type { CameraTarget } from "./camera";

const GUIDANCE_ZOOMS: Record<Settings["travelMode"], number> = { walk: 16.5, drive: 15 };

/** At the walking zoom, a line this far behind the position is still in view on the smallest phone. */
const VISIBLE_DISTANCE_M = 20;
/** Farther out, the paths that lead back to the line are not drawn. */
const MIN_OFF_ROUTE_ZOOM = 13;

/** The direction in which the route sets off, or north without a route. */
export function getInitialCourseDeg(routeLine: Coordinates[] | null): number {
  const [start, next] = routeLine ?? [];
  return start && next ? getBearingDeg(start, next) : 0;
}

interface GuidanceSubjects {
  position: Coordinates | null;
  courseDeg: number;
  routeBounds: Bounds | null;
  /** 0 on the route. */
  distanceToRouteM: number;
  travelMode: Settings["travelMode"];
}

/** Each camera stands in for the other when its own subject is missing. */
export function getGuidanceTarget(
  camera: "courseUp" | "overview",
  { position, courseDeg, routeBounds, distanceToRouteM, travelMode }: GuidanceSubjects,
): CameraTarget | null {
  if (!position) return routeBounds && { kind: "bounds", bounds: routeBounds };
  if (camera === "overview" && routeBounds) return { kind: "bounds", bounds: extendBounds(routeBounds, position) };
  const routeZoom = GUIDANCE_ZOOMS.walk - Math.log2(distanceToRouteM / VISIBLE_DISTANCE_M);
  const zoom = clamp(routeZoom, MIN_OFF_ROUTE_ZOOM, GUIDANCE_ZOOMS[travelMode]);
  return { kind: "course", point: position, zoom, courseDeg };
}

import { type Bounds, extendBounds } from "@/domain/geo/bounds";
import { type Coordinates, getBearingDeg } from "@/domain/geo/coordinates";
import type { Settings } from "@/domain/settings/settings";
import type { CameraTarget } from "./camera";

const GUIDANCE_ZOOMS: Record<Settings["travelMode"], number> = { walk: 16.5, drive: 15 };

/** The direction in which the route sets off, or north without a route. */
export function getInitialCourseDeg(routeLine: Coordinates[] | null): number {
  const [start, next] = routeLine ?? [];
  return start && next ? getBearingDeg(start, next) : 0;
}

interface GuidanceSubjects {
  position: Coordinates | null;
  courseDeg: number;
  routeBounds: Bounds | null;
  travelMode: Settings["travelMode"];
}

/** Each camera stands in for the other when its own subject is missing. */
export function getGuidanceTarget(
  camera: "courseUp" | "overview",
  { position, courseDeg, routeBounds, travelMode }: GuidanceSubjects,
): CameraTarget | null {
  if (!position) return routeBounds && { kind: "bounds", bounds: routeBounds };
  if (camera === "overview" && routeBounds) return { kind: "bounds", bounds: extendBounds(routeBounds, position) };
  return { kind: "course", point: position, zoom: GUIDANCE_ZOOMS[travelMode], courseDeg };
}

import { normalizeBearingDeg } from "@/domain/geo/angles";
import type { Settings } from "@/domain/settings/settings";

export const METRES_PER_UNIT = { m: 1, ft: 0.3048, km: 1000, mi: 1609.344, nmi: 1852 };

export type LengthUnit = keyof typeof METRES_PER_UNIT;

export const KMH_PER_MPS = 3.6;

export const MPS_PER_UNIT: Record<Settings["speedUnit"], number> = {
  kmh: 1 / KMH_PER_MPS,
  mph: METRES_PER_UNIT.mi / 3600,
  knots: METRES_PER_UNIT.nmi / 3600,
  mps: 1,
};

export type LongDistanceUnit = "km" | "mi" | "nmi";

/** Distance follows the speed unit. `short` is for distances such as that to the next turn. */
export const DISTANCE_UNITS: Record<Settings["speedUnit"], { long: LongDistanceUnit; short: LengthUnit }> = {
  kmh: { long: "km", short: "m" },
  mph: { long: "mi", short: "ft" },
  knots: { long: "nmi", short: "m" },
  mps: { long: "km", short: "m" },
};

// prettier-ignore
const COMPASS_POINTS = [
  "N", "NNE", "NE", "ENE", "E", "ESE", "SE", "SSE", "S", "SSW", "SW", "WSW", "W", "WNW", "NW", "NNW",
];

export function getCompassPoint(courseDeg: number): string {
  const sectorIndex = Math.round((normalizeBearingDeg(courseDeg) / 360) * COMPASS_POINTS.length);
  return COMPASS_POINTS[sectorIndex] ?? "N";
}

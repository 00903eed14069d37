import { normalizeSignedAngleDeg } from "@/domain/geo/angles";
import { MAX_SPEED_MPS } from "@/domain/trip/sample";
import type { Fix } from "./fix";

const MAX_HORIZONTAL_ACCURACY_M = 50;
/** From below the Dead Sea to above any airliner. */
const ALTITUDE_RANGE_M = { min: -1000, max: 20_000 };

/** Null for NaN too. */
function keepInRange(value: number | null, min: number, max: number): number | null {
  return value !== null && value >= min && value <= max ? value : null;
}

/** Null when the position or time is invalid. Any other invalid field becomes null. */
export function sanitizeFix(fix: Fix): Fix | null {
  const isOnEarth = Math.abs(fix.lat) <= 90 && Math.abs(fix.lon) <= 180;
  // Receivers report (0, 0) when they have no position.
  const isPlaceholder = fix.lat === 0 && fix.lon === 0;
  const hasAccuracy = Number.isFinite(fix.hAccM) && fix.hAccM >= 0;
  if (!isOnEarth || isPlaceholder || !hasAccuracy || !Number.isFinite(fix.ts)) return null;

  const courseDeg = keepInRange(fix.courseDeg, 0, 360);
  return {
    lat: fix.lat,
    lon: normalizeSignedAngleDeg(fix.lon),
    altM: keepInRange(fix.altM, ALTITUDE_RANGE_M.min, ALTITUDE_RANGE_M.max),
    speedMps: keepInRange(fix.speedMps, 0, MAX_SPEED_MPS),
    courseDeg: courseDeg === 360 ? 0 : courseDeg,
    hAccM: fix.hAccM,
    vAccM: keepInRange(fix.vAccM, 0, Number.MAX_VALUE),
    ts: Math.round(fix.ts),
  };
}

export function isWeakFix(fix: Fix): boolean {
  return fix.hAccM > MAX_HORIZONTAL_ACCURACY_M;
}

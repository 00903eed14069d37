/** The equivalent angle in [0, 360). */
export function normalizeBearingDeg(angleDeg: number): number {
  return ((angleDeg % 360) + 360) % 360;
}

/** The equivalent angle in [-180, 180). An angle that is already in range is returned without rounding error. */
export function normalizeSignedAngleDeg(angleDeg: number): number {
  return angleDeg >= -180 && angleDeg < 180 ? angleDeg : normalizeBearingDeg(angleDeg + 180) - 180;
}

export const RADIANS_PER_DEGREE = Math.PI / 180;

/** The equivalent of `lon` that is nearest to `referenceLon`. It may be outside ±180. */
export function unwrapLongitude(lon: number, referenceLon: number): number {
  return Math.abs(lon - referenceLon) <= 180 ? lon : referenceLon + normalizeSignedAngleDeg(lon - referenceLon);
}

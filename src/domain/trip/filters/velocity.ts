import { RADIANS_PER_DEGREE } from "@/domain/geo/angles";
import type { Sample } from "../sample";

export interface Velocity {
  eastMps: number;
  northMps: number;
}

/** Null unless `sample` has both a speed and a course. A speed of exactly 0 can mean that none was measured. */
export function getReportedVelocity({ speedMps, courseDeg }: Sample): Velocity | null {
  if (!speedMps || courseDeg === null) return null;
  const courseRad = courseDeg * RADIANS_PER_DEGREE;
  return { eastMps: speedMps * Math.sin(courseRad), northMps: speedMps * Math.cos(courseRad) };
}

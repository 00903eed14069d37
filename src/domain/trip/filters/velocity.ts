import { RADIANS_PER_DEGREE } from "@/domain/geo/angles";
import type { Sample } from "../sample";

export interface Velocity {
  eastMps: number;
  northMps: number;
}

export const ZERO_VELOCITY: Velocity = { eastMps: 0, northMps: 0 };

/** Null unless `sample` has both a speed and a course. */
export function getReportedVelocity({ speedMps, courseDeg }: Sample): Velocity | null {
  if (speedMps === null || courseDeg === null) return null;
  const courseRad = courseDeg * RADIANS_PER_DEGREE;
  return { eastMps: speedMps * Math.sin(courseRad), northMps: speedMps * Math.cos(courseRad) };
}

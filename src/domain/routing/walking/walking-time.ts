import { KMH_PER_MPS } from "@/domain/units/units";
import type { Way } from "./way";

const LEVEL_SPEED_KMH = 4.8;
/** For T1 to T6. The tiles hold no elevation, so each speed includes the climbing that is typical of its grade. */
const GRADE_SPEEDS_KMH = [4, 3, 2.4, 1.8, 1.2, 0.8];
const STAIRS_SPEED_KMH = 2;
const FERRY_SPEED_KMH = 12;

function getSpeedKmh({ kind, grade }: Way): number {
  if (kind === "ferry") return FERRY_SPEED_KMH;
  const speedKmh = GRADE_SPEEDS_KMH[grade - 1] ?? LEVEL_SPEED_KMH;
  return kind === "stairs" ? Math.min(speedKmh, STAIRS_SPEED_KMH) : speedKmh;
}

export function getWalkingTimeMs(way: Way, lengthM: number): number {
  const speedMps = getSpeedKmh(way) / KMH_PER_MPS;
  return (lengthM / speedMps) * 1000;
}

import { useState } from "react";
import { type Coordinates, getDistanceM } from "@/domain/geo/coordinates";

const MIN_MOVE_M = 50;

/** Follows `point` in steps of `MIN_MOVE_M`, so that GPS noise at a region's edge does not switch the map back and forth. */
export function useStablePoint<Point extends Coordinates | null>(point: Point): Point {
  const [stablePoint, setStablePoint] = useState(point);
  const hasMoved = point && stablePoint ? getDistanceM(point, stablePoint) >= MIN_MOVE_M : point !== stablePoint;
  if (hasMoved) setStablePoint(point);
  return stablePoint;
}

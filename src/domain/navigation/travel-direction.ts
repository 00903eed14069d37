import { getSegmentLengthM, interpolateVertex, type LineVertex } from "@/domain/geo/line";

const WRONG_WAY_DISTANCE_M = 40;
const RECOVERY_DISTANCE_M = 15;
const MIN_JUMP_M = 15;

export interface TravelDirection {
  isWrongWay: boolean;
  /** The farthest progress reached in the current direction. */
  turningPointM: number;
}

export function createTravelDirection(progressM: number): TravelDirection {
  return { isWrongWay: false, turningPointM: progressM };
}

/** True when progress has changed by far more than the distance between its two points explains. */
export function isProgressJump(vertices: readonly LineVertex[], fromProgressM: number, toProgressM: number): boolean {
  const directM = getSegmentLengthM(
    interpolateVertex(vertices, fromProgressM),
    interpolateVertex(vertices, toProgressM),
  );
  return Math.abs(toProgressM - fromProgressM) > directM + MIN_JUMP_M;
}

/** Detects travel against the line's direction, which the distance from the line cannot show. */
export function updateTravelDirection(
  { isWrongWay, turningPointM }: TravelDirection,
  previousProgressM: number,
  progressM: number,
  hAccM: number,
): TravelDirection {
  // Two consecutive fixes must agree, so that one outlier changes nothing.
  const minProgressM = Math.min(previousProgressM, progressM);
  const maxProgressM = Math.max(previousProgressM, progressM);
  if (minProgressM > turningPointM + (isWrongWay ? RECOVERY_DISTANCE_M : 0)) return createTravelDirection(minProgressM);

  // The turning point and the current position can each be wrong by hAccM.
  const thresholdM = isWrongWay ? 0 : WRONG_WAY_DISTANCE_M + 2 * hAccM;
  if (maxProgressM < turningPointM - thresholdM) return { isWrongWay: true, turningPointM: maxProgressM };
  return { isWrongWay, turningPointM };
}

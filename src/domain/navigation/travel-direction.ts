const WRONG_WAY_DISTANCE_M = 40;
const RECOVERY_DISTANCE_M = 15;

export interface TravelDirection {
  isWrongWay: boolean;
  /** The farthest progress reached in the current direction. */
  turningPointM: number;
}

export function createTravelDirection(progressM: number): TravelDirection {
  return { isWrongWay: false, turningPointM: progressM };
}

/** Detects travel against the line's direction, which the distance from the line cannot show. */
export function updateTravelDirection(
  { isWrongWay, turningPointM }: TravelDirection,
  previousProgressM: number,
  progressM: number,
  hAccM: number,
): TravelDirection {
  // The turning point and the current position can each be wrong by hAccM.
  const thresholdM = WRONG_WAY_DISTANCE_M + 2 * hAccM;
  const isNewPass = Math.abs(progressM - previousProgressM) > WRONG_WAY_DISTANCE_M;
  if (isNewPass || progressM > turningPointM + (isWrongWay ? RECOVERY_DISTANCE_M : 0)) {
    return createTravelDirection(progressM);
  }
  if (progressM < turningPointM - (isWrongWay ? 0 : thresholdM)) return { isWrongWay: true, turningPointM: progressM };
  return { isWrongWay, turningPointM };
}

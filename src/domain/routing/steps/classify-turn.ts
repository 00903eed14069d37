import type { Maneuver } from "../route";

/** Directions are measured over this distance, so that a kink in the last metres before a junction is no turn. */
export const DIRECTION_SAMPLE_M = 15;

const MIN_SLIGHT_TURN_DEG = 25;
export const MIN_FULL_TURN_DEG = 50;
const MIN_SHARP_TURN_DEG = 130;
const MIN_U_TURN_DEG = 170;

/** Right turns are positive. */
export function classifyTurn(turnDeg: number): Maneuver {
  const magnitudeDeg = Math.abs(turnDeg);
  const isRight = turnDeg > 0;
  if (magnitudeDeg < MIN_SLIGHT_TURN_DEG) return "continue";
  if (magnitudeDeg < MIN_FULL_TURN_DEG) return isRight ? "slightRight" : "slightLeft";
  if (magnitudeDeg < MIN_SHARP_TURN_DEG) return isRight ? "right" : "left";
  if (magnitudeDeg < MIN_U_TURN_DEG) return isRight ? "sharpRight" : "sharpLeft";
  return "uTurn";
}

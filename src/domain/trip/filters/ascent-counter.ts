const MIN_REVERSAL_M = 3;
const ACCURACY_FACTOR = 2;

export interface AscentCounter {
  /** The last counted altitude. */
  anchorM: number;
  trend: "level" | "rising" | "falling";
  ascentM: number;
  descentM: number;
}

/** A change of direction counts once it passes the threshold. The rest of that slope then counts to its very end. */
export function countAscent(counter: AscentCounter, altM: number, vAccM: number): AscentCounter {
  const changeM = altM - counter.anchorM;
  const trend = changeM > 0 ? "rising" : "falling";
  const thresholdM = Math.max(MIN_REVERSAL_M, ACCURACY_FACTOR * vAccM);
  if (trend !== counter.trend && Math.abs(changeM) < thresholdM) return counter;
  return {
    anchorM: altM,
    trend,
    ascentM: counter.ascentM + Math.max(changeM, 0),
    descentM: counter.descentM + Math.max(-changeM, 0),
  };
}

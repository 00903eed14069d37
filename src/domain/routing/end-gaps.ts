/** An off-path leg must not replace more than this of a way that is too difficult: it would cross the same terrain. */
export const MAX_SHORTFALL_M = 50;

/** The straight legs from the origin to the first way, and from the last way to the destination. */
export interface EndGaps {
  startGapM: number;
  endGapM: number;
}

export function getLongestGapM({ startGapM, endGapM }: EndGaps): number {
  return Math.max(startGapM, endGapM);
}

/** True when `gaps` is clearly shorter at either end. A null `baseline` stands for no route at all. */
export function isCloserToEnds(gaps: EndGaps, baseline: EndGaps | null): boolean {
  if (!baseline) return true;
  return Math.max(baseline.startGapM - gaps.startGapM, baseline.endGapM - gaps.endGapM) > MAX_SHORTFALL_M;
}

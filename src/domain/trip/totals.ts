import type { RunningTotals } from "@/domain/traces/trace";

/** What a segment, a trace and a trip each measure. */
export interface Totals extends RunningTotals {
  maxSpeedMps: number;
  altMaxM: number | null;
  altMinM: number | null;
}

export const ZERO_TOTALS: Totals = {
  distanceM: 0,
  movingMs: 0,
  ascentM: 0,
  descentM: 0,
  maxSpeedMps: 0,
  altMaxM: null,
  altMinM: null,
};

export function addTotals(a: Totals, b: Totals): Totals {
  return {
    distanceM: a.distanceM + b.distanceM,
    movingMs: a.movingMs + b.movingMs,
    ascentM: a.ascentM + b.ascentM,
    descentM: a.descentM + b.descentM,
    maxSpeedMps: Math.max(a.maxSpeedMps, b.maxSpeedMps),
    altMaxM: a.altMaxM === null ? b.altMaxM : Math.max(a.altMaxM, b.altMaxM ?? a.altMaxM),
    altMinM: a.altMinM === null ? b.altMinM : Math.min(a.altMinM, b.altMinM ?? a.altMinM),
  };
}

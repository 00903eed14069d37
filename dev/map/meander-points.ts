import type { TracePoint } from "@/domain/traces/trace";

/** Point `seq` of an endless winding walk, logged once a second. */
export function createMeanderPoint(seq: number): TracePoint {
  return {
    seq,
    segment: 0,
    lat: 65 + seq * 1e-5,
    lon: 24 + Math.sin(seq / 20) * 3e-4 + Math.sin(seq / 700) * 1e-2,
    altM: 300,
    ts: seq * 1000,
    speedMps: 1.3,
    hAccM: 5,
    vAccM: 5,
    distanceM: seq * 1.3,
    movingMs: seq * 1000,
    ascentM: 0,
    descentM: 0,
  };
}

import type { TracePoint } from "@/domain/traces/trace";

export function createTracePoint(fields: Partial<TracePoint>): TracePoint {
  const measurements = { altM: null, ts: null, speedMps: null, hAccM: null, vAccM: null };
  const totals = { distanceM: 0, movingMs: 0, ascentM: 0, descentM: 0 };
  return { seq: 0, segment: 0, lat: 68, lon: 24, ...measurements, ...totals, ...fields };
}

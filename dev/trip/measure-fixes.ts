import type { Fix } from "@/domain/location/fix";
import { INITIAL_FIX_PIPELINE, processFix } from "@/domain/location/fix-pipeline";
import { DEFAULT_SETTINGS } from "@/domain/settings/settings";
import type { TracePoint } from "@/domain/traces/trace";
import { reduceTrip, type TripSettings } from "@/domain/trip/reduce-trip";
import type { Trip } from "@/domain/trip/trip";
import { INITIAL_TRIP_STATE, selectTrip } from "@/domain/trip/trip-state";

/** The trip after `fixes`, from the pure rules alone. It is much faster than `replayFixes`, which also stores it. */
export function measureFixes(
  fixes: readonly Fix[],
  changedSettings: Partial<TripSettings> = {},
): Trip & { points: TracePoint[] } {
  const settings = { ...DEFAULT_SETTINGS, ...changedSettings };
  const startedAt = fixes[0]?.ts ?? 0;
  const start = { type: "start", timeMs: startedAt, startedAt, traceId: "trace", traceName: "Trace" } as const;
  let { state } = reduceTrip(INITIAL_TRIP_STATE, start, settings);
  let pipeline = INITIAL_FIX_PIPELINE;
  const points: TracePoint[] = [];

  for (const fix of fixes) {
    const processed = processFix(pipeline, fix, { timeMs: fix.ts, monotonicMs: fix.ts });
    pipeline = processed.pipeline;
    if (processed.result.type !== "accepted") continue;
    const update = reduceTrip(state, { type: "fix", accepted: processed.result.accepted }, settings);
    state = update.state;
    points.push(...update.points);
  }
  return { ...selectTrip(state, points.length), points };
}

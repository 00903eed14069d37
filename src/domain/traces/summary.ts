import { type LongDistanceUnit, METRES_PER_UNIT } from "@/domain/units/units";
import { createOverviewBuilder, type OverviewVertex } from "./overview";
import { createProfileBuilder, type ProfileSample } from "./profile";
import { createSplitBuilder, type Split } from "./splits";
import type { Endpoints, RunningTotals, Trace, TracePoint } from "./trace";

/** All that the screens draw of a trace. Its size is bounded however many points the trace has. */
export interface TraceSummary {
  segments: OverviewVertex[][];
  profile: ProfileSample[];
  splits: Record<LongDistanceUnit, Split[]>;
}

export interface TraceDetail extends TraceSummary {
  trace: Trace;
}

/**
 * The running totals at the trace's start and end. A recording also counts the time before its first point and after
 * its last, whereas a trimmed trace starts and ends exactly at a point.
 */
function getTotalsRange(trace: Trace, { firstPoint, lastPoint }: Endpoints): [RunningTotals, RunningTotals] {
  const durationMs = trace.durationMs ?? 0;
  const startMs = Math.max(lastPoint.movingMs - durationMs, 0);
  return [
    { ...firstPoint, movingMs: startMs },
    {
      distanceM: firstPoint.distanceM + trace.distanceM,
      movingMs: startMs + durationMs,
      ascentM: firstPoint.ascentM + trace.ascentM,
      descentM: firstPoint.descentM + trace.descentM,
    },
  ];
}

/** `addPoints` takes every point between the `endpoints`, in order and one page at a time. */
export function createSummaryBuilder(trace: Trace, endpoints: Endpoints) {
  const [start, end] = getTotalsRange(trace, endpoints);
  const overview = createOverviewBuilder();
  const profile = createProfileBuilder(trace, endpoints);
  const kmSplits = createSplitBuilder(start, end, METRES_PER_UNIT.km);
  const miSplits = createSplitBuilder(start, end, METRES_PER_UNIT.mi);
  const nmiSplits = createSplitBuilder(start, end, METRES_PER_UNIT.nmi);

  function addPoints(points: TracePoint[]): void {
    overview.addPoints(points);
    for (const builder of [profile, kmSplits, miSplits, nmiSplits]) points.forEach(builder.addPoint);
  }

  function getSummary(): TraceSummary {
    return {
      segments: overview.getSegments(),
      profile: profile.getSamples(),
      splits: { km: kmSplits.getSplits(), mi: miSplits.getSplits(), nmi: nmiSplits.getSplits() },
    };
  }

  return { addPoints, getSummary };
}

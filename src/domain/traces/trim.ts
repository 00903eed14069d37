import { createTraceMeter } from "@/domain/trip/trace-meter";
import { clamp } from "@/utils/clamp";
import type { OverviewVertex } from "./overview";
import { clampAltitudeM, type Endpoints, type SeqRange, subtractTotals, type Trace } from "./trace";

export type TrimHandle = keyof SeqRange;

/** Moves one end of `keptRange` as near to `seq` as it can go within `fullRange` while keeping 2 points. */
export function moveTrimHandle(keptRange: SeqRange, handle: TrimHandle, seq: number, fullRange: SeqRange): SeqRange {
  const minSeq = handle === "firstSeq" ? fullRange.firstSeq : keptRange.firstSeq + 1;
  const maxSeq = handle === "firstSeq" ? keptRange.lastSeq - 1 : fullRange.lastSeq;
  return { ...keptRange, [handle]: clamp(Math.round(seq), minSeq, maxSeq) };
}

/** The totals of the part of `trace` between the `endpoints`. */
export function getTrimmedTotals(trace: Trace, { firstPoint, lastPoint }: Endpoints) {
  const { movingMs, ...totals } = subtractTotals(lastPoint, firstPoint);
  return { ...totals, durationMs: trace.durationMs === null ? null : movingMs };
}

/**
 * Measures, from the points that a trim keeps, the fields of a trace that running totals cannot give.
 * The trip computer's filters do it, so that a spike that they once rejected does not become an extreme.
 */
export function createTrimStatisticsBuilder(trace: Trace) {
  let firstTimeMs: number | null = null;
  let lastTimeMs: number | null = null;
  const meter = createTraceMeter(({ ts }) => {
    firstTimeMs ??= ts;
    lastTimeMs = ts ?? lastTimeMs;
  });

  function finishStatistics(): Partial<Trace> {
    const { pointCount, maxSpeedMps, altMaxM, altMinM } = meter.finishTrace();
    // A recording was measured from every fix, not only from the stored ones, so its extremes remain the limits.
    return {
      pointCount,
      maxSpeedMps: Math.min(maxSpeedMps, trace.maxSpeedMps),
      altMaxM: altMaxM === null ? null : clampAltitudeM(altMaxM, trace),
      altMinM: altMinM === null ? null : clampAltitudeM(altMinM, trace),
      createdAt: firstTimeMs ?? trace.createdAt,
      endedAt: lastTimeMs ?? trace.endedAt,
    };
  }

  return { addPoint: meter.addPoint, finishStatistics };
}

/** The part of an overview between two of its trace's points, which need not be vertices of the overview. */
export function sliceSegments(
  segments: OverviewVertex[][],
  start: OverviewVertex,
  end: OverviewVertex,
): OverviewVertex[][] {
  if (start.seq >= end.seq) return [];
  return segments
    .map((segment) => [
      ...(isWithinSegment(segment, start.seq) ? [start] : []),
      ...segment.filter(({ seq }) => seq > start.seq && seq < end.seq),
      ...(isWithinSegment(segment, end.seq) ? [end] : []),
    ])
    .filter((segment) => segment.length > 0);
}

function isWithinSegment(segment: OverviewVertex[], seq: number): boolean {
  const [first, last] = [segment[0], segment.at(-1)];
  return first !== undefined && last !== undefined && first.seq <= seq && seq <= last.seq;
}

import { max, min } from "d3-array";
import type { OverviewVertex } from "./overview";
import { type Endpoints, type SeqRange, subtractTotals, type Trace, type TracePoint } from "./trace";

export type TrimHandle = keyof SeqRange;

/** Moves one end of `keptRange` as near to `seq` as it can go within `fullRange` while keeping 2 points. */
export function moveTrimHandle(keptRange: SeqRange, handle: TrimHandle, seq: number, fullRange: SeqRange): SeqRange {
  const minSeq = handle === "firstSeq" ? fullRange.firstSeq : keptRange.firstSeq + 1;
  const maxSeq = handle === "firstSeq" ? keptRange.lastSeq - 1 : fullRange.lastSeq;
  return { ...keptRange, [handle]: Math.min(Math.max(Math.round(seq), minSeq), maxSeq) };
}

/** The totals of the part of `trace` between the `endpoints`. */
export function getTrimmedTotals(trace: Trace, { firstPoint, lastPoint }: Endpoints) {
  const { movingMs, ...totals } = subtractTotals(lastPoint, firstPoint);
  return { ...totals, durationMs: trace.durationMs === null ? null : movingMs };
}

/** Collects, from the points that a trim keeps, the fields of a trace that running totals cannot give. */
export function createTrimStatisticsBuilder(trace: Trace) {
  let pointCount = 0;
  let maxSpeedMps = 0;
  let altMaxM: number | undefined;
  let altMinM: number | undefined;
  let firstTimeMs: number | undefined;
  let lastTimeMs: number | undefined;

  function addPoints(points: TracePoint[]): void {
    const altitudes = points.map((point) => point.altM);
    const times = points.map((point) => point.ts).filter((ts) => ts !== null);
    pointCount += points.length;
    maxSpeedMps = Math.max(maxSpeedMps, max(points, (point) => point.speedMps) ?? 0);
    altMaxM = max([altMaxM, ...altitudes], (altM) => altM);
    altMinM = min([altMinM, ...altitudes], (altM) => altM);
    firstTimeMs ??= times[0];
    lastTimeMs = times.at(-1) ?? lastTimeMs;
  }

  function getStatistics() {
    return {
      pointCount,
      maxSpeedMps,
      altMaxM: altMaxM ?? null,
      altMinM: altMinM ?? null,
      createdAt: firstTimeMs ?? trace.createdAt,
      endedAt: lastTimeMs ?? trace.endedAt,
    };
  }

  return { addPoints, getStatistics };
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

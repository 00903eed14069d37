import { sum } from "d3-array";
import type { Coordinates } from "@/domain/geo/coordinates";
import { simplifyLine, simplifySegments } from "@/domain/geo/simplify-segments";
import type { TracePoint } from "./trace";

export const MAX_OVERVIEW_VERTEX_COUNT = 2000;

/** Below the receiver's own error, so that a day's walk is drawn without visible loss. */
const INITIAL_TOLERANCE_M = 1;
const TOLERANCE_GROWTH_FACTOR = 1.5;

export interface OverviewVertex extends Coordinates {
  seq: number;
}

/** Reduces any number of points to `MAX_OVERVIEW_VERTEX_COUNT`, raising the tolerance only as far as that needs. */
export function createOverviewBuilder() {
  let segments: OverviewVertex[][] = [];
  let toleranceM = INITIAL_TOLERANCE_M;
  let lastSegmentNumber: number | undefined;

  /** `points` are consecutive and belong to one segment. */
  function appendSegmentPoints(points: TracePoint[]): void {
    const vertices = simplifyLine(points, toleranceM).map(({ seq, lat, lon }) => ({ seq, lat, lon }));
    const segmentNumber = points[0]?.segment;
    if (segmentNumber === lastSegmentNumber) segments.at(-1)?.push(...vertices);
    else segments.push(vertices);
    lastSegmentNumber = segmentNumber;
  }

  function addPoints(points: TracePoint[]): void {
    let startIndex = 0;
    points.forEach((point, index) => {
      if (points[index + 1]?.segment === point.segment) return;
      appendSegmentPoints(points.slice(startIndex, index + 1));
      startIndex = index + 1;
    });
    while (sum(segments, (segment) => segment.length) > MAX_OVERVIEW_VERTEX_COUNT) {
      toleranceM *= TOLERANCE_GROWTH_FACTOR;
      segments = simplifySegments(segments, toleranceM);
    }
  }

  return { addPoints, getSegments: () => segments };
}

import { sum } from "d3-array";
import simplify from "simplify-js";
import { type Coordinates, getDistanceM } from "@/domain/geo/coordinates";
import { projectToPlane } from "@/domain/geo/local-plane";
import type { TracePoint } from "./trace";

export const MAX_OVERVIEW_VERTEX_COUNT = 2000;

/** Below the receiver's own error, so that a day's walk is drawn without visible loss. */
const INITIAL_TOLERANCE_M = 1;
const TOLERANCE_GROWTH_FACTOR = 1.5;

/** Douglas-Peucker is quadratic in the worst case, so it runs on this many edges at a time. */
const WINDOW_SIZE = 200;

export interface OverviewVertex extends Coordinates {
  seq: number;
}

function simplifyLine<Vertex extends Coordinates>(line: Vertex[], toleranceM: number): Vertex[] {
  const keptVertices = line.slice(0, 1);
  for (let offset = 0, origin = line[0]; origin; offset += WINDOW_SIZE, origin = line[offset]) {
    const vertices = line.slice(offset, offset + WINDOW_SIZE + 1);
    keptVertices.push(...simplifyWindow(origin, vertices, toleranceM).slice(1));
  }
  return keptVertices;
}

function simplifyWindow<Vertex extends Coordinates>(origin: Coordinates, vertices: Vertex[], toleranceM: number) {
  const planePoints = vertices.map((vertex) => {
    const { x, y } = projectToPlane(origin, vertex);
    return { x, y, vertex };
  });
  // simplify returns a subset of the objects that it receives.
  return (simplify(planePoints, toleranceM, true) as typeof planePoints).map(({ vertex }) => vertex);
}

/** Gaps under `toleranceM` are closed, because a trace with very many segments could not be bounded otherwise. */
export function simplifySegments<Vertex extends Coordinates>(segments: Vertex[][], toleranceM: number): Vertex[][] {
  const joinedSegments: Vertex[][] = [];
  for (const segment of segments) {
    const previousSegment = joinedSegments.at(-1) ?? [];
    const [gapStart, gapEnd] = [previousSegment.at(-1), segment[0]];
    if (gapStart && gapEnd && getDistanceM(gapStart, gapEnd) <= toleranceM) previousSegment.push(...segment);
    else joinedSegments.push([...segment]);
  }
  return joinedSegments.map((segment) => simplifyLine(segment, toleranceM));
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

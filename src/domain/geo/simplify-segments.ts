import simplify from "simplify-js";
import { type Coordinates, getDistanceM } from "./coordinates";
import { projectToPlane } from "./local-plane";

/** Douglas-Peucker is quadratic in the worst case, so it runs on this many edges at a time. */
const WINDOW_SIZE = 200;

export function simplifyLine<Vertex extends Coordinates>(line: Vertex[], toleranceM: number): Vertex[] {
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

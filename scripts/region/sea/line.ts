import { pairs, sum } from "d3-array";
import type { Bounds } from "@/domain/geo/bounds";
import { getPlanarDistanceM } from "@/domain/geo/local-plane";

export type Position = [lon: number, lat: number];

/** At least two positions. As in OpenStreetMap, the sea is to the right of a coastline. */
export type Line = Position[];

export function createClockwiseRing([west, south, east, north]: Bounds): Line {
  // prettier-ignore
  return [[west, south], [west, north], [east, north], [east, south], [west, south]];
}

export function getEndpoints(line: Line): { start: Position; end: Position } {
  const [start, end] = [line[0], line.at(-1)];
  if (!start || !end) throw new RangeError("line must not be empty");
  return { start, end };
}

export function isRing(line: Line): boolean {
  const { start, end } = getEndpoints(line);
  return start[0] === end[0] && start[1] === end[1];
}

export function getLengthM(line: Line): number {
  const points = line.map(([lon, lat]) => ({ lat, lon }));
  return sum(pairs(points), ([from, to]) => getPlanarDistanceM(from, to));
}

/** Positive when `position` is to the left of the line through `from` and `to`. */
function getCrossProduct(from: Position, to: Position, position: Position): number {
  return (to[0] - from[0]) * (position[1] - from[1]) - (to[1] - from[1]) * (position[0] - from[0]);
}

/** Positive for an anticlockwise ring, which is an island. */
export function getSignedAreaDeg2(ring: Line): number {
  const { start } = getEndpoints(ring);
  return sum(pairs(ring), ([from, to]) => getCrossProduct(from, to, start)) / 2;
}

/** Touching `line` does not count. */
export function doesSegmentCross(from: Position, to: Position, line: Line): boolean {
  return line.some((vertex, index) => {
    const nextVertex = line[index + 1] ?? vertex;
    return (
      getCrossProduct(from, to, vertex) * getCrossProduct(from, to, nextVertex) < 0 &&
      getCrossProduct(vertex, nextVertex, from) * getCrossProduct(vertex, nextVertex, to) < 0
    );
  });
}

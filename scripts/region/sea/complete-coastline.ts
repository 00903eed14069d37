import { cross, sort } from "d3-array";
import type { Bounds } from "@/domain/geo/bounds";
import { joinLines } from "./join-lines";
import { doesSegmentCross, getEndpoints, getLengthM, type Line, type Position } from "./line";

/** A longer gap is usually a land border, and a straight line across it could put mapped land under water. */
const MAX_GAP_M = 5000;

/** The nearest position on the edge of `bounds`, due north, east, south or west, that no obstacle hides if possible. */
function findEdgePosition(position: Position, obstacles: Line[], [west, south, east, north]: Bounds): Position {
  const [lon, lat] = position;
  if (lon === west || lon === east || lat === south || lat === north) return position;

  // prettier-ignore
  const edgePositions: [Position, ...Position[]] = [[lon, north], [east, lat], [lon, south], [west, lat]];
  edgePositions.sort((a, b) => getLengthM([position, a]) - getLengthM([position, b]));
  const isReachable = (target: Position) => !obstacles.some((line) => doesSegmentCross(position, target, line));
  return edgePositions.find(isReachable) ?? edgePositions[0];
}

/** Segments from the end of a line to the start of one, where that is shorter than taking both to the edge. */
function createGapSegments(openLines: Line[], obstacles: Line[], bounds: Bounds): Line[] {
  const measureEndpoint = (position: Position) => ({
    position,
    edgeDistanceM: getLengthM([position, findEdgePosition(position, obstacles, bounds)]),
  });
  const ends = new Set(openLines.map((line) => measureEndpoint(getEndpoints(line).end)));
  const starts = new Set(openLines.map((line) => measureEndpoint(getEndpoints(line).start)));
  const gaps = cross(ends, starts)
    .map(([end, start]) => ({ end, start, lengthM: getLengthM([end.position, start.position]) }))
    .filter(({ end, start, lengthM }) => lengthM < Math.min(MAX_GAP_M, end.edgeDistanceM + start.edgeDistanceM));

  const segments: Line[] = [];
  for (const { end, start } of sort(gaps, (gap) => gap.lengthM)) {
    // One line stays open. A short mainland coast would otherwise become an island, with sea all around it.
    if (ends.size === 1) break;
    if (!ends.has(end) || !starts.has(start)) continue;
    ends.delete(end);
    starts.delete(start);
    segments.push([end.position, start.position]);
  }
  return segments;
}

/**
 * Adds straight segments where an extract's coastline stops inside `bounds`, as it does at a missing node or at the
 * border along which the extract was cut. Joined, the result has only rings and lines from edge to edge.
 */
export function completeCoastline(lines: Line[], bounds: Bounds): Line[] {
  const coastline = [...lines, ...createGapSegments(joinLines(lines).openLines, lines, bounds)];
  for (const { start, end } of joinLines(coastline).openLines.map(getEndpoints)) {
    const edgeStart = findEdgePosition(start, coastline, bounds);
    if (edgeStart !== start) coastline.push([edgeStart, start]);
    const edgeEnd = findEdgePosition(end, coastline, bounds);
    if (edgeEnd !== end) coastline.push([end, edgeEnd]);
  }
  return coastline;
}

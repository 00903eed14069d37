import { greatest, least, pairs, sort } from "d3-array";
import type { Bounds } from "@/domain/geo/bounds";
import { joinLines } from "./join-lines";
import { createClockwiseRing, getEndpoints, getLengthM, getSignedAreaDeg2, type Line, type Position } from "./line";

const FULL_TURN_RAD = 2 * Math.PI;

/** Seen from the middle of `bounds`, so it increases clockwise along the edge. */
function getBearingRad([lon, lat]: Position, [west, south, east, north]: Bounds): number {
  return Math.atan2(lon - (west + east) / 2, lat - (south + north) / 2);
}

/** The edge of `bounds`, clockwise from `from` to `to`. */
function traceEdge(from: Position, to: Position, bounds: Bounds): Line {
  const getTurnRad = (position: Position) =>
    (getBearingRad(position, bounds) - getBearingRad(from, bounds) + FULL_TURN_RAD) % FULL_TURN_RAD;
  const corners = createClockwiseRing(bounds).slice(1);
  return [from, ...sort(corners, getTurnRad).filter((corner) => getTurnRad(corner) < getTurnRad(to)), to];
}

/** Each endpoint of `lines`, paired with the next one clockwise. */
function listEndpointPairs(lines: Line[], bounds: Bounds) {
  const endpoints = sort(
    lines.flatMap((line) => [
      { line, isEnd: false, position: getEndpoints(line).start },
      { line, isEnd: true, position: getEndpoints(line).end },
    ]),
    ({ position }) => getBearingRad(position, bounds),
  );
  return pairs([...endpoints, ...endpoints.slice(0, 1)]);
}

/** The sea is to the right of each line, so it follows the edge clockwise from the end of one to the start of the next. */
function closeAlongEdge(lines: Line[], bounds: Bounds): Line[] {
  const endpointPairs = listEndpointPairs(lines, bounds);

  // Two ends or two starts in a row disagree on what lies between them. The longer line is the more reliable.
  const conflictingLines = endpointPairs.flatMap(([a, b]) => (a.isEnd === b.isEnd ? [a.line, b.line] : []));
  const rejectedLine = least(conflictingLines, getLengthM);
  if (rejectedLine) {
    const otherLines = lines.filter((line) => line !== rejectedLine);
    return closeAlongEdge(otherLines, bounds);
  }

  const edgeLines = endpointPairs.filter(([a]) => a.isEnd).map(([a, b]) => traceEdge(a.position, b.position, bounds));
  return joinLines([...lines, ...edgeLines]).rings;
}

/** Turns the result of `completeCoastline` into rings: clockwise around sea, and anticlockwise around islands. */
export function closeCoastline(coastline: Line[], bounds: Bounds): Line[] {
  const { rings, openLines } = joinLines(coastline);
  if (openLines.length > 0) return [...rings, ...closeAlongEdge(openLines, bounds)];

  const largestAreaDeg2 = greatest(rings.map(getSignedAreaDeg2), Math.abs) ?? 0;
  const isSurroundedBySea = largestAreaDeg2 > 0;
  return isSurroundedBySea ? [...rings, createClockwiseRing(bounds)] : rings;
}

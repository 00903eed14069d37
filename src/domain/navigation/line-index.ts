import { range } from "d3-array";
import Flatbush from "flatbush";
import { normalizeSignedAngleDeg, RADIANS_PER_DEGREE } from "@/domain/geo/angles";
import { getLineBounds } from "@/domain/geo/bounds";
import type { Coordinates } from "@/domain/geo/coordinates";
import { getVertex, type LineVertex } from "@/domain/geo/line";
import { getMetresPerLonDegree, projectToPlane } from "@/domain/geo/local-plane";
import { projectLatitude } from "@/domain/geo/mercator";
import { clamp } from "@/utils/clamp";

/** The R-tree holds one box per chunk of consecutive segments, which keeps it quick to build. */
const SEGMENTS_PER_CHUNK = 8;
const NEAREST_CHUNK_COUNT = 8;
const MAX_INDEXED_LAT = 89.9;

/** The point at which one pass of the line comes closest to a position. */
export interface Projection {
  progressM: number;
  /** The distance from the position to that point. */
  offsetM: number;
  /** The line's direction at that point, in [-180, 180]. */
  bearingDeg: number;
}

export interface LineIndex {
  /** One projection for each time that the line passes within `radiusM` of `position`, in order of `progressM`. */
  findProjections: (position: Coordinates, radiusM: number) => Projection[];
  /** Projections onto the nearest parts of the line, however far away they are. Never empty. */
  findNearestProjections: (position: Coordinates) => Projection[];
}

/** In degrees of longitude. Mercator keeps angles, so the nearest box is also the nearest on the ground. */
function getMercatorY(lat: number): number {
  return projectLatitude(clamp(lat, -MAX_INDEXED_LAT, MAX_INDEXED_LAT)) / RADIANS_PER_DEGREE;
}

function projectOntoSegment(position: Coordinates, start: Coordinates, end: Coordinates) {
  const from = projectToPlane(position, start);
  const to = projectToPlane(position, end);
  const deltaX = to.x - from.x;
  const deltaY = to.y - from.y;
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  const unclampedFraction = squaredLength === 0 ? 0 : -(from.x * deltaX + from.y * deltaY) / squaredLength;
  const fraction = clamp(unclampedFraction, 0, 1);
  return { fraction, deltaX, deltaY, offsetM: Math.hypot(from.x + fraction * deltaX, from.y + fraction * deltaY) };
}

/**
 * The local minima of the distance from `position` along the chunks. A minimum lies on a segment along which the
 * distance stops falling, or at the end of a run of chunks along which it is still falling.
 */
function projectOntoChunks(vertices: readonly LineVertex[], position: Coordinates, chunkIndices: number[]) {
  const segmentIndices = chunkIndices
    .sort((a, b) => a - b)
    .flatMap((chunkIndex) =>
      range(chunkIndex * SEGMENTS_PER_CHUNK, Math.min((chunkIndex + 1) * SEGMENTS_PER_CHUNK, vertices.length - 1)),
    );

  const minima: Projection[] = [];
  let wasApproaching = true;
  segmentIndices.forEach((segmentIndex, listIndex) => {
    const start = getVertex(vertices, segmentIndex);
    const end = getVertex(vertices, segmentIndex + 1);
    const { fraction, deltaX, deltaY, offsetM } = projectOntoSegment(position, start, end);
    const isEndOfRun = segmentIndices[listIndex + 1] !== segmentIndex + 1;
    if ((fraction > 0 || wasApproaching) && (fraction < 1 || isEndOfRun)) {
      const progressM = start.progressM + fraction * (end.progressM - start.progressM);
      minima.push({ progressM, offsetM, bearingDeg: Math.atan2(deltaX, deltaY) / RADIANS_PER_DEGREE });
    }
    wasApproaching = fraction === 1 || isEndOfRun;
  });
  return minima;
}

/** `vertices` must have at least two elements. */
export function createLineIndex(vertices: readonly LineVertex[]): LineIndex {
  const originLon = getVertex(vertices, 0).lon;
  /** Relative to the line's start, so that it is continuous across the antimeridian. */
  const getX = (lon: number) => normalizeSignedAngleDeg(lon - originLon);

  const tree = new Flatbush(Math.ceil((vertices.length - 1) / SEGMENTS_PER_CHUNK));
  for (let index = 0; index < vertices.length - 1; index += SEGMENTS_PER_CHUNK) {
    const bounds = getLineBounds(vertices.slice(index, index + SEGMENTS_PER_CHUNK + 1));
    if (!bounds) continue;
    const [west, south, east, north] = bounds;
    tree.add(getX(west), getMercatorY(south), getX(west) + east - west, getMercatorY(north));
  }
  tree.finish();

  return {
    findProjections(position, radiusM) {
      const x = getX(position.lon);
      const y = getMercatorY(position.lat);
      const radius = radiusM / getMetresPerLonDegree(position.lat);
      const chunkIndices = tree.search(x - radius, y - radius, x + radius, y + radius);
      return projectOntoChunks(vertices, position, chunkIndices).filter(({ offsetM }) => offsetM <= radiusM);
    },
    findNearestProjections(position) {
      const chunkIndices = tree.neighbors(getX(position.lon), getMercatorY(position.lat), NEAREST_CHUNK_COUNT);
      return projectOntoChunks(vertices, position, chunkIndices);
    },
  };
}

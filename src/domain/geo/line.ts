import { bisector, range } from "d3-array";
import { normalizeSignedAngleDeg } from "@/domain/geo/angles";
import { type Coordinates, getBearingDeg, getDistanceM, offsetCoordinates } from "@/domain/geo/coordinates";
import { getPlanarDistanceM } from "@/domain/geo/local-plane";

/**
 * Up to this length, a planar distance is within 0.1 % of the haversine distance and far cheaper, and a planar segment
 * is within 0.5 m of the great circle at latitudes up to 80°.
 */
export const MAX_PLANAR_DISTANCE_M = 2000;

/** `progressM` and `ascentM` accumulate from the start of the line. */
export interface LineVertex extends Coordinates {
  progressM: number;
  ascentM: number;
}

const progressBisector = bisector((vertex: LineVertex) => vertex.progressM);

export function getSegmentLengthM(from: Coordinates, to: Coordinates): number {
  const planarDistanceM = getPlanarDistanceM(from, to);
  return planarDistanceM <= MAX_PLANAR_DISTANCE_M ? planarDistanceM : getDistanceM(from, to);
}

export function appendVertex(vertices: LineVertex[], point: Coordinates, ascentM = 0): void {
  const previous = vertices[vertices.length - 1];
  const progressM = previous ? previous.progressM + getSegmentLengthM(previous, point) : 0;
  vertices.push({ lat: point.lat, lon: point.lon, progressM, ascentM });
}

export function createVertices(points: readonly Coordinates[]): LineVertex[] {
  const vertices: LineVertex[] = [];
  for (const point of points) appendVertex(vertices, point);
  return vertices;
}

/** The vertices strictly between `start` and `end` that divide their great circle into planar segments. */
export function createGreatCircleVertices(start: LineVertex, end: LineVertex): LineVertex[] {
  const lengthM = end.progressM - start.progressM;
  const segmentCount = Math.ceil(lengthM / MAX_PLANAR_DISTANCE_M);
  const bearingDeg = getBearingDeg(start, end);
  return range(1, segmentCount).map((index) => {
    const fraction = index / segmentCount;
    return {
      ...offsetCoordinates(start, fraction * lengthM, bearingDeg),
      progressM: start.progressM + fraction * lengthM,
      ascentM: start.ascentM + fraction * (end.ascentM - start.ascentM),
    };
  });
}

export function getVertex(vertices: readonly LineVertex[], index: number): LineVertex {
  const vertex = vertices[index];
  if (!vertex) throw new RangeError(`index must be between 0 and ${vertices.length - 1}, received ${index}`);
  return vertex;
}

export function getLastVertex(vertices: readonly LineVertex[]): LineVertex {
  return getVertex(vertices, vertices.length - 1);
}

export function getLineLengthM(vertices: readonly LineVertex[]): number {
  return getLastVertex(vertices).progressM;
}

/** The index of the first vertex beyond `progressM`, or the vertex count when there is none. */
export function findNextVertexIndex(vertices: readonly LineVertex[], progressM: number): number {
  return progressBisector.right(vertices, progressM);
}

/** The point at `progressM`, which is clamped to the line. */
export function interpolateVertex(vertices: readonly LineVertex[], progressM: number): LineVertex {
  const endIndex = findNextVertexIndex(vertices, progressM);
  const start = vertices[endIndex - 1];
  const end = vertices[endIndex];
  if (!start) return getVertex(vertices, 0);
  if (!end) return start;

  const fraction = (progressM - start.progressM) / (end.progressM - start.progressM);
  return {
    lat: start.lat + fraction * (end.lat - start.lat),
    lon: normalizeSignedAngleDeg(start.lon + fraction * normalizeSignedAngleDeg(end.lon - start.lon)),
    progressM,
    ascentM: start.ascentM + fraction * (end.ascentM - start.ascentM),
  };
}

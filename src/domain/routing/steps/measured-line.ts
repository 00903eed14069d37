import { RADIANS_PER_DEGREE } from "@/domain/geo/angles";
import type { Coordinates } from "@/domain/geo/coordinates";
import { createVertices, getLineLengthM, getVertex, interpolateVertex } from "@/domain/geo/line";
import { projectToPlane } from "@/domain/geo/local-plane";

/** A polyline whose points are addressed by their offset: the distance along it from its start. */
export interface MeasuredLine {
  totalM: number;
  getOffsetM: (index: number) => number;
  /** The bearing from one offset to another, in [-180, 180]. */
  getDirectionDeg: (startOffsetM: number, endOffsetM: number) => number;
}

export function measureLine(polyline: readonly Coordinates[]): MeasuredLine {
  const vertices = createVertices(polyline);

  function getDirectionDeg(startOffsetM: number, endOffsetM: number): number {
    const { x, y } = projectToPlane(interpolateVertex(vertices, startOffsetM), interpolateVertex(vertices, endOffsetM));
    return Math.atan2(x, y) / RADIANS_PER_DEGREE;
  }

  return {
    totalM: getLineLengthM(vertices),
    getOffsetM: (index) => getVertex(vertices, index).progressM,
    getDirectionDeg,
  };
}

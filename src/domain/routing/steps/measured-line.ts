import { bisectRight } from "d3-array";
import { normalizeSignedAngleDeg, RADIANS_PER_DEGREE } from "@/domain/geo/angles";
import { type Coordinates, getDistanceM } from "@/domain/geo/coordinates";
import { projectToPlane } from "@/domain/geo/local-plane";

/** A polyline whose points are addressed by their offset: the distance along it from its start. */
export interface MeasuredLine {
  totalM: number;
  getOffsetM: (index: number) => number;
  /** The bearing from one offset to another, in [-180, 180]. */
  getDirectionDeg: (startOffsetM: number, endOffsetM: number) => number;
}

export function measureLine(polyline: readonly Coordinates[]): MeasuredLine {
  let totalM = 0;
  const offsetsM = polyline.map((point, index) => {
    const previousPoint = polyline[index - 1];
    return previousPoint ? (totalM += getDistanceM(previousPoint, point)) : 0;
  });

  function getOffsetM(index: number): number {
    return offsetsM[index] ?? totalM;
  }

  function interpolatePoint(offsetM: number): Coordinates {
    const index = Math.max(0, bisectRight(offsetsM, offsetM) - 1);
    const start = polyline[index];
    const end = polyline[index + 1];
    if (!start) throw new RangeError("polyline must have at least one point");
    if (!end || offsetM <= 0) return start;

    const fraction = (offsetM - getOffsetM(index)) / (getOffsetM(index + 1) - getOffsetM(index));
    return {
      lat: start.lat + (end.lat - start.lat) * fraction,
      lon: start.lon + normalizeSignedAngleDeg(end.lon - start.lon) * fraction,
    };
  }

  function getDirectionDeg(startOffsetM: number, endOffsetM: number): number {
    const { x, y } = projectToPlane(interpolatePoint(startOffsetM), interpolatePoint(endOffsetM));
    return Math.atan2(x, y) / RADIANS_PER_DEGREE;
  }

  return { totalM, getOffsetM, getDirectionDeg };
}

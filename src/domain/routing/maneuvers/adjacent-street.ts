import { least } from "d3-array";
import { RADIANS_PER_DEGREE } from "@/domain/geo/angles";
import { type EdgePosition, findNearbyPositions } from "../graph/edge-index";
import type { Edge, YieldOrAbort } from "../graph/graph";
import { getGridBearingDeg, getPoint, getPointAlong, interpolateGridPoint } from "../graph/grid";
import type { Traversal } from "../search/path";
import { isRoad } from "../walking/way";

const MIN_PAVEMENT_LENGTH_M = 15;
const PAVEMENT_SAMPLE_M = 40;
const MAX_PAVEMENT_OFFSET_M = 18;
const MAX_PAVEMENT_DEVIATION_DEG = 15;

function isParallel({ edge, segmentIndex }: EdgePosition, bearingDeg: number): boolean {
  const streetDeg = getGridBearingDeg(
    getPoint(edge.linePoints, segmentIndex),
    getPoint(edge.linePoints, segmentIndex + 1),
  );
  const deviation = Math.abs(Math.sin((streetDeg - bearingDeg) * RADIANS_PER_DEGREE));
  return deviation <= Math.sin(MAX_PAVEMENT_DEVIATION_DEG * RADIANS_PER_DEGREE);
}

/** The name of the street whose pavement the traversal is, or null when no named street runs beside it. */
export async function findAdjacentStreetName(
  { edge, points }: Traversal,
  yieldOrAbort: YieldOrAbort,
): Promise<string | null> {
  const start = getPoint(points, 0);
  const end = getPointAlong(points, PAVEMENT_SAMPLE_M / edge.tile.metresPerUnit);
  const query = {
    target: interpolateGridPoint(start, end, 0.5),
    maxDistanceM: MAX_PAVEMENT_OFFSET_M,
    isCandidate: ({ way }: Edge) => way.name !== null && isRoad(way) && way.level === edge.way.level,
  };
  const streets = await findNearbyPositions(edge.tile, query, yieldOrAbort);
  const parallelStreets = streets.filter((street) => isParallel(street, getGridBearingDeg(start, end)));
  return least(parallelStreets, ({ distanceM }) => distanceM)?.edge.way.name ?? null;
}

export function mayBeUnnamedPavement({ edge: { way }, lengthM }: Traversal): boolean {
  return way.name === null && way.kind === "footway" && lengthM >= MIN_PAVEMENT_LENGTH_M;
}

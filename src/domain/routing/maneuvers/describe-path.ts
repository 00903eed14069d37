import type { Coordinates } from "@/domain/geo/coordinates";
import type { YieldOrAbort } from "../graph/graph";
import { getPoint, unprojectFromGrid } from "../graph/grid";
import type { RawManeuver, RawRoute } from "../raw-route";
import { getHardestGrade, type Traversal } from "../search/path";
import { getWalkingTimeMs } from "../walking/walking-time";
import { findAdjacentStreetName, mayBeUnnamedPavement } from "./adjacent-street";
import { describeJunction } from "./describe-junction";

const MIN_END_TRAVERSAL_M = 1;
const TRAVERSALS_PER_SLICE = 25;

/** An end that snaps onto a junction touches one of its ways, which the walker never uses. */
function trimEnds(traversals: Traversal[]): Traversal[] {
  const trimmed = traversals.filter(
    ({ lengthM }, index) => lengthM >= MIN_END_TRAVERSAL_M || (index > 0 && index < traversals.length - 1),
  );
  return trimmed.length > 0 ? trimmed : traversals;
}

export async function describePath(path: Traversal[], yieldOrAbort: YieldOrAbort): Promise<RawRoute> {
  const traversals = trimEnds(path);
  const polyline: Coordinates[] = [];
  const maneuvers: RawManeuver[] = [];
  let startName = null;
  let elapsedMs = 0;
  let incoming: Traversal | null = null;

  for (const traversal of traversals) {
    if (maneuvers.length % TRAVERSALS_PER_SLICE === 0) await yieldOrAbort();

    const { edge, points } = traversal;
    const streetName = mayBeUnnamedPavement(traversal) ? await findAdjacentStreetName(traversal, yieldOrAbort) : null;
    const name = edge.way.name ?? streetName ?? edge.way.trailName;
    if (incoming) {
      const index = polyline.length - 1;
      const maneuver = describeJunction(incoming, traversal);
      maneuvers.push({ maneuver, startIndex: index, endIndex: index, elapsedMs, name, exitNumber: null });
    } else if (edge.way.kind === "ferry") {
      maneuvers.push({ maneuver: "ferry", startIndex: 0, endIndex: 0, elapsedMs, name, exitNumber: null });
    } else {
      startName = name;
    }
    for (let index = incoming ? 1 : 0; index < points.length; index += 1) {
      polyline.push(unprojectFromGrid(getPoint(points, index)));
    }
    elapsedMs += getWalkingTimeMs(edge.way, traversal.lengthM);
    incoming = traversal;
  }

  return {
    polyline,
    startName,
    maneuvers,
    durationMs: elapsedMs,
    hardestGrade: getHardestGrade(traversals) || null,
  };
}

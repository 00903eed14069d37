import { sum } from "d3-array";
import type { Coordinates } from "@/domain/geo/coordinates";
import type { YieldOrAbort } from "../graph/graph";
import { unprojectFromGrid } from "../graph/grid";
import type { RawManeuver, RawRoute } from "../raw-route";
import { getHardestGrade, type Traversal } from "../search/path";
import { getWalkingTimeMs } from "../walking/walking-time";
import { describeJunction } from "./describe-junction";
import { nameTraversal } from "./name-traversal";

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

  for (const [traversalIndex, traversal] of traversals.entries()) {
    if (traversalIndex % TRAVERSALS_PER_SLICE === 0) await yieldOrAbort();

    const name = await nameTraversal(traversal, yieldOrAbort);
    const incoming = traversals[traversalIndex - 1];
    if (incoming) {
      const index = polyline.length - 1;
      const maneuver = describeJunction(incoming, traversal);
      maneuvers.push({ maneuver, startIndex: index, endIndex: index, name, exitNumber: null });
    } else {
      startName = name;
    }
    polyline.push(...traversal.points.slice(incoming ? 1 : 0).map(unprojectFromGrid));
  }

  return {
    polyline,
    startName,
    maneuvers,
    durationMs: sum(traversals, ({ edge, lengthM }) => getWalkingTimeMs(edge.way, lengthM)),
    hardestGrade: getHardestGrade(traversals) || null,
  };
}

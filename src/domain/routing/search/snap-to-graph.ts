import { least } from "d3-array";
import { type EdgePosition, findNearbyPositions } from "../graph/edge-index";
import type { Edge, GraphSource } from "../graph/graph";
import { getMetresPerUnit, getTileAddress, type GridPoint } from "../graph/grid";
import { MAX_SNAP_DISTANCE_M } from "../raw-route";

/** A small radius comes first, so that a point beside a way loads no tile but its own. */
const SEARCH_RADII_M = [20, 100, 500, MAX_SNAP_DISTANCE_M.walk];

/** A person who appears to be on a tunnel or a ferry line is on the ground above it or the shore beside it. */
function isOnSurface({ way }: Edge): boolean {
  return way.level >= 0 && way.kind !== "ferry";
}

/** The nearest position on an edge for which `isUsable` holds, or null when none is within the snap distance. */
export async function snapToGraph(
  source: GraphSource,
  target: GridPoint,
  isUsable: (edge: Edge) => boolean,
): Promise<EdgePosition | null> {
  const isCandidate = (edge: Edge) => isOnSurface(edge) && isUsable(edge);

  for (const maxDistanceM of SEARCH_RADII_M) {
    const radius = maxDistanceM / getMetresPerUnit(target);
    const northWest = getTileAddress({ x: target.x - radius, y: target.y - radius });
    const southEast = getTileAddress({ x: target.x + radius, y: target.y + radius });
    const positionsByTile: EdgePosition[][] = [];
    for (let y = northWest.y; y <= southEast.y; y += 1) {
      for (let x = northWest.x; x <= southEast.x; x += 1) {
        const tile = await source.loadTile({ zoom: northWest.zoom, x, y });
        const query = { target, maxDistanceM, isCandidate };
        positionsByTile.push(await findNearbyPositions(tile, query, source.yieldOrAbort));
      }
    }
    const nearest = least(positionsByTile.flat(), ({ distanceM }) => distanceM);
    if (nearest) return nearest;
  }
  return null;
}

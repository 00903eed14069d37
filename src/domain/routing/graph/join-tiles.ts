import { normalizeSignedAngleDeg, RADIANS_PER_DEGREE } from "@/domain/geo/angles";
import type { TileAddress } from "@/domain/regions/region";
import { getBorderSide } from "./clip-line";
import type { Edge, GraphNode, TileGraph } from "./graph";
import { getGridBearingDeg, getPoint, getTileCenter } from "./grid";

/**
 * Both tiles usually hold the same segment and compute the same crossing. The tile builder shortens a segment that is
 * longer than a tile, and rounding its new end moves the crossing by up to these amounts.
 */
const MAX_SIDEWAYS_OFFSET_UNITS = 2.5;
const MAX_BORDER_OFFSET_UNITS = 200;
const MAX_DEVIATION_DEG = 2;

/** The tile that `edge` continues into at `borderNode`. */
export function getNeighbourAddress(borderNode: GraphNode, { tile }: Edge): TileAddress {
  const center = getTileCenter(tile.address);
  return {
    zoom: tile.address.zoom,
    x: tile.address.x + getBorderSide(borderNode.point.x - center.x),
    y: tile.address.y + getBorderSide(borderNode.point.y - center.y),
  };
}

function getOutwardBearingDeg(borderNode: GraphNode, { start, linePoints, startIndex, endIndex }: Edge): number {
  const innerPoint = getPoint(linePoints, start === borderNode ? startIndex + 1 : endIndex - 1);
  return getGridBearingDeg(innerPoint, borderNode.point);
}

/** The border node of `neighbour` at which `edge` continues, or null where the data ends. */
export function findContinuation(borderNode: GraphNode, edge: Edge, neighbour: TileGraph): GraphNode | null {
  const bearingDeg = getOutwardBearingDeg(borderNode, edge);
  const { x, y } = borderNode.point;
  let nearestNode = null;
  let nearestUnits = MAX_BORDER_OFFSET_UNITS;

  for (const candidate of neighbour.borderNodes) {
    // Along one border, one of the two differences is 0.
    const offsetUnits = Math.abs(candidate.point.x - x) + Math.abs(candidate.point.y - y);
    if (offsetUnits >= nearestUnits) continue;
    const candidateEdge = candidate.firstEdge;
    if (candidateEdge?.way.level !== edge.way.level) continue;

    const deviationDeg = normalizeSignedAngleDeg(getOutwardBearingDeg(candidate, candidateEdge) + 180 - bearingDeg);
    const offsetAngleDeg = getGridBearingDeg(borderNode.point, candidate.point) - bearingDeg;
    const sidewaysUnits = offsetUnits * Math.sin(offsetAngleDeg * RADIANS_PER_DEGREE);
    if (Math.abs(deviationDeg) <= MAX_DEVIATION_DEG && Math.abs(sidewaysUnits) <= MAX_SIDEWAYS_OFFSET_UNITS) {
      nearestNode = candidate;
      nearestUnits = offsetUnits;
      if (offsetUnits === 0) break;
    }
  }
  return nearestNode;
}

import Flatbush from "flatbush";
import type { Edge, TileGraph, YieldOrAbort } from "./graph";
import { getDistanceUnits, getPoint, type GridPoint, interpolateGridPoint } from "./grid";
import { processInBatches } from "./process-in-batches";

/** The point of an edge that is nearest to a target. */
export interface EdgePosition {
  edge: Edge;
  /** `point` lies between `edge.linePoints[segmentIndex]` and the next one. */
  segmentIndex: number;
  point: GridPoint;
  distanceM: number;
}

interface NearbyQuery {
  target: GridPoint;
  maxDistanceM: number;
  isCandidate: (edge: Edge) => boolean;
}

/** Built on first use, because a search passes through most tiles without looking anything up in them. */
const indexesByTile = new WeakMap<TileGraph, Flatbush>();

function addBoundingBox(index: Flatbush, { linePoints, startIndex, endIndex }: Edge): void {
  let { x: minX, y: minY } = getPoint(linePoints, startIndex);
  let maxX = minX;
  let maxY = minY;
  for (let pointIndex = startIndex + 1; pointIndex <= endIndex; pointIndex += 1) {
    const { x, y } = getPoint(linePoints, pointIndex);
    if (x < minX) minX = x;
    if (y < minY) minY = y;
    if (x > maxX) maxX = x;
    if (y > maxY) maxY = y;
  }
  index.add(minX, minY, maxX, maxY);
}

async function buildIndex(tile: TileGraph, yieldOrAbort: YieldOrAbort): Promise<Flatbush> {
  const index = new Flatbush(tile.edges.length);
  await processInBatches(tile.edges, yieldOrAbort, (edge) => addBoundingBox(index, edge));
  await yieldOrAbort();
  index.finish();
  indexesByTile.set(tile, index);
  return index;
}

function projectOntoSegment(target: GridPoint, start: GridPoint, end: GridPoint): GridPoint {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const fraction = ((target.x - start.x) * deltaX + (target.y - start.y) * deltaY) / (deltaX ** 2 + deltaY ** 2);
  if (fraction >= 1) return end;
  return fraction > 0 ? interpolateGridPoint(start, end, fraction) : start;
}

function projectOntoEdge(target: GridPoint, edge: Edge): EdgePosition {
  const { linePoints: points, startIndex, endIndex, tile } = edge;
  let nearest = { edge, segmentIndex: startIndex, point: edge.start.point, distanceM: Infinity };
  for (let segmentIndex = startIndex; segmentIndex < endIndex; segmentIndex += 1) {
    const point = projectOntoSegment(target, getPoint(points, segmentIndex), getPoint(points, segmentIndex + 1));
    const distanceM = getDistanceUnits(target, point) * tile.metresPerUnit;
    if (distanceM < nearest.distanceM) nearest = { edge, segmentIndex, point, distanceM };
  }
  return nearest;
}

/** The candidate edges of `tile` within `maxDistanceM` of `target`, in no particular order. */
export async function findNearbyPositions(
  tile: TileGraph,
  { target, maxDistanceM, isCandidate }: NearbyQuery,
  yieldOrAbort: YieldOrAbort,
): Promise<EdgePosition[]> {
  if (tile.edges.length === 0) return [];

  const index = indexesByTile.get(tile) ?? (await buildIndex(tile, yieldOrAbort));
  const radius = maxDistanceM / tile.metresPerUnit;
  const positions: EdgePosition[] = [];
  for (const edgeIndex of index.search(target.x - radius, target.y - radius, target.x + radius, target.y + radius)) {
    const edge = tile.edges[edgeIndex];
    if (edge && isCandidate(edge)) positions.push(projectOntoEdge(target, edge));
  }
  return positions.filter(({ distanceM }) => distanceM <= maxDistanceM);
}

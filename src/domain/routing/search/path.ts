import type { EdgePosition } from "../graph/edge-index";
import { getEdgePoints } from "../graph/edges";
import type { Edge, GraphNode } from "../graph/graph";
import { getDistanceUnits, getLengthUnits, getPoint, type GridPoint } from "../graph/grid";

/** An edge as it is walked. The first and the last of a path cover only a part of their edge. */
export interface Traversal {
  edge: Edge;
  /** 1 in the edge's own direction, -1 against it. */
  direction: number;
  /** In walking order. */
  points: GridPoint[];
  lengthM: number;
}

function createTraversal(edge: Edge, direction: number, pointsInEdgeOrder: GridPoint[]): Traversal {
  const points = direction > 0 ? pointsInEdgeOrder : [...pointsInEdgeOrder].reverse();
  return { edge, direction, points, lengthM: getLengthUnits(points) * edge.tile.metresPerUnit };
}

export function traverseEdge(edge: Edge, direction: number): Traversal {
  const points = getEdgePoints(edge);
  return { edge, direction, points: direction > 0 ? points : points.reverse(), lengthM: edge.lengthM };
}

/** From `position` to the node that lies in `direction`. */
export function traverseFromPosition({ edge, segmentIndex, point }: EdgePosition, direction: number): Traversal {
  const points =
    direction > 0
      ? [point, ...edge.linePoints.slice(segmentIndex + 1, edge.endIndex + 1)]
      : [...edge.linePoints.slice(edge.startIndex, segmentIndex + 1), point];
  return createTraversal(edge, direction, points);
}

/** Between two positions on one edge. */
export function traverseBetweenPositions(from: EdgePosition, to: EdgePosition): Traversal {
  const segmentStart = getPoint(from.edge.linePoints, from.segmentIndex);
  const order =
    to.segmentIndex - from.segmentIndex ||
    getDistanceUnits(segmentStart, to.point) - getDistanceUnits(segmentStart, from.point);
  const [first, last] = order >= 0 ? [from, to] : [to, from];
  const innerPoints = from.edge.linePoints.slice(first.segmentIndex + 1, last.segmentIndex + 1);
  return createTraversal(from.edge, order >= 0 ? 1 : -1, [first.point, ...innerPoints, last.point]);
}

export function reverseTraversal({ edge, direction, points, lengthM }: Traversal): Traversal {
  return { edge, direction: -direction, points: points.slice().reverse(), lengthM };
}

/** The node of the traversal's edge that lies ahead. */
export function getNodeAhead({ edge, direction }: Pick<Traversal, "edge" | "direction">): GraphNode {
  return direction > 0 ? edge.end : edge.start;
}

/** The hardest SAC grade of `traversals`, or 0 when none is graded. */
export function getHardestGrade(traversals: Traversal[]): number {
  return traversals.reduce((grade, { edge }) => Math.max(grade, edge.way.grade), 0);
}

import FlatQueue from "flatqueue";
import type { EdgePosition } from "../graph/edge-index";
import type { Edge, GraphNode } from "../graph/graph";
import { getDistanceUnits } from "../graph/grid";
import { getTransitionCost } from "../walking/walking-costs";
import { getNodeAhead, type Traversal, traverseEdge, traverseFromPosition } from "./path";

/** No long walk is straight. Expecting a detour saves tiles, at the risk of missing a slightly cheaper path. */
const LONG_WALK = { minDistanceM: 3000, detourFactor: 1.2 };

/** The cheapest known way to `node`, which arrives along `edge`. */
export interface Label {
  node: GraphNode;
  edge: Edge;
  direction: number;
  cost: number;
  previous: Label | null;
  /** True once it has been expanded, or replaced by a cheaper label. */
  isClosed: boolean;
}

interface FrontierOptions {
  origin: EdgePosition;
  goal: EdgePosition;
  /** 1 when the walker moves away from `origin`, -1 when the search runs backwards from the destination. */
  travelDirection: number;
  maxGrade: number;
  /** Called after a node has received its first label or a cheaper one. */
  onLabel: (label: Label) => void;
}

export type Frontier = ReturnType<typeof createFrontier>;

export function isWrongWay({ way }: Edge, direction: number): boolean {
  return way.onewayDirection === -direction;
}

/** One half of a bidirectional A* search. */
export function createFrontier({ origin, goal, travelDirection, maxGrade, onLabel }: FrontierOptions) {
  const labels = new Map<GraphNode, Label>();
  const queue = new FlatQueue<Label>();
  const metresPerUnit = Math.min(origin.edge.tile.metresPerUnit, goal.edge.tile.metresPerUnit);
  const isLongWalk = getDistanceUnits(origin.point, goal.point) * metresPerUnit >= LONG_WALK.minDistanceM;
  const costPerUnit = isLongWalk ? metresPerUnit * LONG_WALK.detourFactor : metresPerUnit;

  /** The two frontiers' estimates for a node add up to 0, so their priorities add up to a whole path's cost. */
  function estimateCost({ point }: GraphNode): number {
    return ((getDistanceUnits(point, goal.point) - getDistanceUnits(point, origin.point)) * costPerUnit) / 2;
  }

  function updateLabelIfCheaper(
    node: GraphNode,
    edge: Edge,
    direction: number,
    cost: number,
    previous: Label | null,
  ): void {
    const oldLabel = labels.get(node);
    if (cost >= (oldLabel?.cost ?? Infinity) || oldLabel?.isClosed) return;
    if (oldLabel) oldLabel.isClosed = true;

    const label = { node, edge, direction, cost, previous, isClosed: false };
    labels.set(node, label);
    queue.push(label, cost + estimateCost(node));
    onLabel(label);
  }

  function labelOrigin(): void {
    for (const direction of [1, -1]) {
      if (isWrongWay(origin.edge, direction * travelDirection)) continue;
      const traversal = traverseFromPosition(origin, direction);
      updateLabelIfCheaper(
        getNodeAhead(traversal),
        origin.edge,
        direction,
        traversal.lengthM * origin.edge.way.costPerMetre,
        null,
      );
    }
  }

  /** `continuation` is the same point as `label.node`, in the next tile. */
  function crossBorder({ edge, direction, cost, previous }: Label, continuation: GraphNode): void {
    updateLabelIfCheaper(continuation, edge, direction, cost, previous);
  }

  function expandLabel(label: Label): void {
    const { node } = label;
    for (const edge of node.edges) {
      const direction = edge.start === node ? 1 : -1;
      if (edge === label.edge || edge.way.grade > maxGrade || isWrongWay(edge, direction * travelDirection)) continue;

      const entryCost = node.barrierCost + getTransitionCost(label.edge.way, edge.way);
      const cost = label.cost + entryCost + edge.lengthM * edge.way.costPerMetre;
      updateLabelIfCheaper(direction > 0 ? edge.end : edge.start, edge, direction, cost, label);
    }
  }

  /** From `origin` to `lastLabel.node`. */
  function tracePath(lastLabel: Label): Traversal[] {
    const traversals: Traversal[] = [];
    let label = lastLabel;
    for (; label.previous; label = label.previous) traversals.push(traverseEdge(label.edge, label.direction));
    traversals.push(traverseFromPosition(origin, label.direction));
    return traversals.reverse();
  }

  return { labels, queue, labelOrigin, crossBorder, expandLabel, tracePath };
}

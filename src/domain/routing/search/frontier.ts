import FlatQueue from "flatqueue";
import type { EdgePosition } from "../graph/edge-index";
import { getNextEdge } from "../graph/edges";
import type { Edge, GraphNode, TileGraph } from "../graph/graph";
import { getDistanceUnits } from "../graph/grid";
import { getTransitionCost } from "../walking/walking-costs";
import type { Label, LabelStore, TileLabels } from "./label-store";
import { getNodeAhead, type Traversal, traverseEdge, traverseFromPosition } from "./path";

/** No long walk is straight. Expecting a detour saves tiles, at the risk of missing a slightly cheaper path. */
const LONG_WALK = { minDistanceM: 3000, detourFactor: 1.2 };

interface FrontierOptions {
  origin: EdgePosition;
  goal: EdgePosition;
  /** 1 when the walker moves away from `origin`, -1 when the search runs backwards from the destination. */
  travelDirection: number;
  maxGrade: number;
  labelStore: LabelStore;
  /** Called after a node that both frontiers have reached has received a new label. */
  onMeeting: (forwardLabel: Label, backwardLabel: Label) => void;
}

export function isAgainstOneway({ way }: Edge, direction: number): boolean {
  return way.onewayDirection === -direction;
}

/** One half of a bidirectional A* search. */
export function createFrontier({ origin, goal, travelDirection, maxGrade, labelStore, onMeeting }: FrontierOptions) {
  const reachedNodes: GraphNode[] = [];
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
    tileLabels: TileLabels,
  ): void {
    const labels = travelDirection > 0 ? tileLabels.forward : tileLabels.backward;
    const oldLabel = labels[node.index];
    if (cost >= (oldLabel?.cost ?? Infinity) || oldLabel?.isClosed) return;
    if (oldLabel) oldLabel.isClosed = true;
    else reachedNodes.push(node);

    const label = { node, edge, direction, cost, previous, isClosed: false, tileLabels };
    labels[node.index] = label;
    queue.push(label, cost + estimateCost(node));

    const forwardLabel = tileLabels.forward[node.index];
    const backwardLabel = tileLabels.backward[node.index];
    if (forwardLabel && backwardLabel) onMeeting(forwardLabel, backwardLabel);
  }

  function labelOrigin(): void {
    for (const direction of [1, -1]) {
      if (isAgainstOneway(origin.edge, direction * travelDirection)) continue;
      const traversal = traverseFromPosition(origin, direction);
      updateLabelIfCheaper(
        getNodeAhead(traversal),
        origin.edge,
        direction,
        traversal.lengthM * origin.edge.way.costPerMetre,
        null,
        labelStore.getTileLabels(origin.edge.tile),
      );
    }
  }

  /** `continuation` is the same point as `label.node`, in the tile `neighbour`. */
  function crossBorder(
    { edge, direction, cost, previous }: Label,
    continuation: GraphNode,
    neighbour: TileGraph,
  ): void {
    updateLabelIfCheaper(continuation, edge, direction, cost, previous, labelStore.getTileLabels(neighbour));
  }

  function expandLabel(label: Label): void {
    const { node, edge: incomingEdge, tileLabels } = label;
    for (let edge = node.firstEdge; edge; edge = getNextEdge(node, edge)) {
      if (edge === incomingEdge) continue;
      const { way } = edge;
      const direction = edge.start === node ? 1 : -1;
      if (way.grade > maxGrade || isAgainstOneway(edge, direction * travelDirection)) continue;

      // Most edges continue the same way, which has no transition cost.
      const entryCost = node.barrierCost + (way === incomingEdge.way ? 0 : getTransitionCost(incomingEdge.way, way));
      const cost = label.cost + entryCost + edge.lengthM * way.costPerMetre;
      updateLabelIfCheaper(direction > 0 ? edge.end : edge.start, edge, direction, cost, label, tileLabels);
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

  return { reachedNodes, queue, labelOrigin, crossBorder, expandLabel, tracePath };
}

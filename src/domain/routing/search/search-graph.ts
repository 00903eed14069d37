import type { EdgePosition } from "../graph/edge-index";
import type { GraphNode, GraphSource } from "../graph/graph";
import { findContinuation, getNeighbourAddress } from "../graph/join-tiles";
import { createFrontier, type Frontier, isWrongWay, type Label } from "./frontier";
import { reverseTraversal, type Traversal, traverseBetweenPositions } from "./path";

const NODES_PER_SLICE = 250;

type SearchResult =
  | { isFound: true; traversals: Traversal[] }
  /** `reachableNodes` are all the nodes that can be reached from one of the ends. */
  | { isFound: false; reachableNodes: GraphNode[] };

function getLowestPriority({ queue }: Frontier): number {
  return queue.peekValue() ?? Infinity;
}

function findDirectTraversal(start: EdgePosition, end: EdgePosition): Traversal | null {
  if (start.edge !== end.edge) return null;
  const traversal = traverseBetweenPositions(start, end);
  return isWrongWay(start.edge, traversal.direction) ? null : traversal;
}

/**
 * Bidirectional A*, which loads a tile when a frontier reaches its border. Searching from both ends detects a
 * cut-off destination after its few nodes, where a forward search would first exhaust the region.
 */
export async function searchGraph(
  source: GraphSource,
  start: EdgePosition,
  end: EdgePosition,
  maxGrade: number,
): Promise<SearchResult> {
  const forward: Frontier = createFrontier({
    origin: start,
    goal: end,
    travelDirection: 1,
    maxGrade,
    onLabel: (label) => updateBestMeeting(label, backward.labels.get(label.node)),
  });
  const backward: Frontier = createFrontier({
    origin: end,
    goal: start,
    travelDirection: -1,
    maxGrade,
    onLabel: (label) => updateBestMeeting(forward.labels.get(label.node), label),
  });
  const directTraversal = findDirectTraversal(start, end);
  let bestCost = directTraversal ? directTraversal.lengthM * start.edge.way.costPerMetre : Infinity;
  let meeting: { forwardLabel: Label; backwardLabel: Label } | undefined;

  function updateBestMeeting(forwardLabel?: Label, backwardLabel?: Label): void {
    if (!forwardLabel || !backwardLabel) return;
    const cost = forwardLabel.cost + forwardLabel.node.barrierCost + backwardLabel.cost;
    if (cost >= bestCost) return;
    bestCost = cost;
    meeting = { forwardLabel, backwardLabel };
  }

  forward.labelOrigin();
  backward.labelOrigin();
  for (let nodeCount = 0; getLowestPriority(forward) + getLowestPriority(backward) < bestCost; nodeCount += 1) {
    if (nodeCount % NODES_PER_SLICE === 0) await source.yieldOrAbort();

    // Growing both at the same rate makes the smaller network run out first.
    const frontier = forward.labels.size <= backward.labels.size ? forward : backward;
    const label = frontier.queue.pop();
    if (!label || label.isClosed) continue;
    label.isClosed = true;

    const { node, edge } = label;
    if (node.isOnBorder && node.edges.includes(edge)) {
      const continuation = findContinuation(node, edge, await source.loadTile(getNeighbourAddress(node, edge)));
      if (continuation) frontier.crossBorder(label, continuation);
    } else {
      frontier.expandLabel(label);
    }
  }

  if (meeting) {
    const secondHalf = backward.tracePath(meeting.backwardLabel).map(reverseTraversal).reverse();
    return { isFound: true, traversals: [...forward.tracePath(meeting.forwardLabel), ...secondHalf] };
  }
  if (directTraversal) return { isFound: true, traversals: [directTraversal] };
  return { isFound: false, reachableNodes: [...(forward.queue.length === 0 ? forward : backward).labels.keys()] };
}

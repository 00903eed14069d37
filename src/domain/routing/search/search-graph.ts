import type { EdgePosition } from "../graph/edge-index";
import type { GraphNode, GraphSource } from "../graph/graph";
import { findContinuation, getNeighbourAddress } from "../graph/join-tiles";
import { createFrontier, isAgainstOneway } from "./frontier";
import { createLabelStore, type Label } from "./label-store";
import { reverseTraversal, type Traversal, traverseBetweenPositions } from "./path";

const NODES_PER_SLICE = 250;

type SearchResult =
  | { isFound: true; traversals: Traversal[] }
  /** `reachableNodes` are all the nodes that can be reached from one of the ends. */
  | { isFound: false; reachableNodes: GraphNode[] };

function findDirectTraversal(start: EdgePosition, end: EdgePosition): Traversal | null {
  if (start.edge !== end.edge) return null;
  const traversal = traverseBetweenPositions(start, end);
  return isAgainstOneway(start.edge, traversal.direction) ? null : traversal;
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
  const sharedOptions = { maxGrade, labelStore: createLabelStore(), onMeeting: updateBestMeeting };
  const forward = createFrontier({ origin: start, goal: end, travelDirection: 1, ...sharedOptions });
  const backward = createFrontier({ origin: end, goal: start, travelDirection: -1, ...sharedOptions });
  const directTraversal = findDirectTraversal(start, end);
  let bestCost = directTraversal ? directTraversal.lengthM * start.edge.way.costPerMetre : Infinity;
  let meeting: { forwardLabel: Label; backwardLabel: Label } | undefined;

  function updateBestMeeting(forwardLabel: Label, backwardLabel: Label): void {
    const cost = forwardLabel.cost + forwardLabel.node.barrierCost + backwardLabel.cost;
    if (cost >= bestCost) return;
    bestCost = cost;
    meeting = { forwardLabel, backwardLabel };
  }

  function canImprove(): boolean {
    return (forward.queue.peekValue() ?? Infinity) + (backward.queue.peekValue() ?? Infinity) < bestCost;
  }

  forward.labelOrigin();
  backward.labelOrigin();
  for (let nodeCount = 0; canImprove(); nodeCount += 1) {
    if (nodeCount % NODES_PER_SLICE === 0) await source.yieldOrAbort();

    // Growing both at the same rate makes the smaller network run out first.
    const frontier = forward.reachedNodes.length <= backward.reachedNodes.length ? forward : backward;
    const label = frontier.queue.pop();
    if (!label || label.isClosed) continue;
    label.isClosed = true;

    const { node, edge } = label;
    if (node.isOnBorder && node.firstEdge === edge) {
      const address = getNeighbourAddress(node, edge);
      const neighbour = source.getLoadedTile(address) ?? (await source.loadTile(address));
      const continuation = findContinuation(node, edge, neighbour);
      if (continuation) frontier.crossBorder(label, continuation, neighbour);
    } else {
      frontier.expandLabel(label);
    }
  }

  if (meeting) {
    const secondHalf = backward.tracePath(meeting.backwardLabel).map(reverseTraversal).reverse();
    return { isFound: true, traversals: [...forward.tracePath(meeting.forwardLabel), ...secondHalf] };
  }
  if (directTraversal) return { isFound: true, traversals: [directTraversal] };
  return { isFound: false, reachableNodes: (forward.queue.length === 0 ? forward : backward).reachedNodes };
}

import { least } from "d3-array";
import { normalizeSignedAngleDeg, RADIANS_PER_DEGREE } from "@/domain/geo/angles";
import { listEdges } from "../graph/edges";
import type { Edge } from "../graph/graph";
import { getGridBearingDeg, getPoint, getPointAlong } from "../graph/grid";
import type { Maneuver } from "../route";
import { getNodeAhead, reverseTraversal, type Traversal, traverseEdge } from "../search/path";
import { classifyTurn, DIRECTION_SAMPLE_M, MIN_FULL_TURN_DEG } from "../steps/classify-turn";
import { isRoad } from "../walking/way";

/** A way that turns this much more than the route is not mistaken for it. */
const MIN_DISTINCT_TURN_DEG = 25;

/** A kerb or a doorstep needs no instruction. */
const MIN_STAIRS_LENGTH_M = 5;

const MAX_PARALLEL_SEPARATION_M = 15;
const SAME_LENGTH_TOLERANCE_M = 0.001;

function getDepartureBearingDeg({ edge, points }: Traversal): number {
  return getGridBearingDeg(getPoint(points, 0), getPointAlong(points, DIRECTION_SAMPLE_M / edge.tile.metresPerUnit));
}

/** Overlapping regions, or a square drawn along a street, put a second edge on the same ground. */
function isDuplicateEdge(edge: Edge, other: Edge): boolean {
  if (Math.abs(edge.lengthM - other.lengthM) >= SAME_LENGTH_TOLERANCE_M) return false;
  return edge === other || [edge.start, edge.end].every((node) => node === other.start || node === other.end);
}

/** The other ways out of the junction. Someone who follows a road does not mistake a path or a driveway for it. */
function findAlternatives(incoming: Traversal, outgoing: Traversal): Traversal[] {
  const node = getNodeAhead(incoming);
  const edges = listEdges(node);
  if (edges.length <= 2) return [];

  const incomingWay = incoming.edge.way;
  const outgoingWay = outgoing.edge.way;
  const isFollowingRoad = isRoad(incomingWay) && isRoad(outgoingWay) && incomingWay.name === outgoingWay.name;
  return edges
    .filter((edge) => !isDuplicateEdge(edge, incoming.edge) && !isDuplicateEdge(edge, outgoing.edge))
    .filter((edge) => !isFollowingRoad || isRoad(edge.way))
    .map((edge) => traverseEdge(edge, edge.start === node ? 1 : -1));
}

function getChordBearingDeg({ points }: Traversal): number {
  return getGridBearingDeg(getPoint(points, 0), getPoint(points, points.length - 1));
}

/** Pavements and cycle tracks fork and rejoin all along a street, and it does not matter which one is taken. */
function isParallelPavement(alternative: Traversal, outgoing: Traversal): boolean {
  const isInTown = [alternative, outgoing].some(({ edge }) => ["footway", "crossing"].includes(edge.way.kind));
  const divergenceDeg = getChordBearingDeg(alternative) - getChordBearingDeg(outgoing);
  const separationM = alternative.lengthM * Math.abs(Math.sin(divergenceDeg * RADIANS_PER_DEGREE));
  return isInTown && separationM < MAX_PARALLEL_SEPARATION_M;
}

/** What to do between two consecutive traversals. It is `continue` wherever there is no choice, however the way bends. */
export function describeJunction(incoming: Traversal, outgoing: Traversal): Maneuver {
  const { kind } = outgoing.edge.way;
  if (kind !== incoming.edge.way.kind) {
    if (kind === "ferry" || (kind === "stairs" && outgoing.lengthM >= MIN_STAIRS_LENGTH_M)) return kind;
  }

  const alternatives = findAlternatives(incoming, outgoing);
  if (alternatives.length === 0) return "continue";

  const approachDeg = getDepartureBearingDeg(reverseTraversal(incoming)) + 180;
  const getTurnDeg = (traversal: Traversal) => normalizeSignedAngleDeg(getDepartureBearingDeg(traversal) - approachDeg);
  const turnDeg = getTurnDeg(outgoing);
  if (Math.abs(turnDeg) >= MIN_FULL_TURN_DEG) return classifyTurn(turnDeg);

  const branches = alternatives.filter((alternative) => !isParallelPavement(alternative, outgoing));
  const alternativeDeg = least(branches.map(getTurnDeg), (angleDeg) => Math.abs(angleDeg)) ?? 180;
  if (Math.abs(alternativeDeg) - Math.abs(turnDeg) >= MIN_DISTINCT_TURN_DEG) return "continue";
  return turnDeg > alternativeDeg ? "keepRight" : "keepLeft";
}

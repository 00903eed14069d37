import type { Coordinates } from "@/domain/geo/coordinates";
import { type EndGaps, getLongestGapM, isCloserToEnds, MAX_SHORTFALL_M } from "../end-gaps";
import { listEdges } from "../graph/edges";
import type { Edge, GraphSource } from "../graph/graph";
import { projectToGrid } from "../graph/grid";
import { RoutingError } from "../route";
import { MAX_GRADE } from "../walking/describe-way";
import { getHardestGrade, type Traversal } from "./path";
import { searchGraph } from "./search-graph";
import { snapToGraph } from "./snap-to-graph";

/** A network this small that leads nowhere else is a mapping fragment, such as a platform or a courtyard path. */
const MAX_FRAGMENT_NODE_COUNT = 100;
const MAX_SNAP_ATTEMPTS = 20;

interface Path extends EndGaps {
  traversals: Traversal[];
}

interface PathRequest {
  source: GraphSource;
  from: Coordinates;
  to: Coordinates;
}

async function findPathWithinGrade({ source, from, to }: PathRequest, maxGrade: number): Promise<Path | null> {
  const fragmentEdges = new Set<Edge>();
  const isUsable = (edge: Edge) => edge.way.grade <= maxGrade && !fragmentEdges.has(edge);

  for (let attempt = 0; attempt < MAX_SNAP_ATTEMPTS; attempt += 1) {
    const start = await snapToGraph(source, projectToGrid(from), isUsable);
    const end = start && (await snapToGraph(source, projectToGrid(to), isUsable));
    if (!start || !end) return null;

    const result = await searchGraph(source, start, end, maxGrade);
    if (result.isFound) return { traversals: result.traversals, startGapM: start.distanceM, endGapM: end.distanceM };
    if (result.reachableNodes.length > MAX_FRAGMENT_NODE_COUNT) return null;
    for (const edge of result.reachableNodes.flatMap(listEdges)) fragmentEdges.add(edge);
  }
  return null;
}

/** The easiest path that gets closer to the ends than `permittedPath`, or null when none does. */
async function findHarderPath(request: PathRequest, permittedPath: Path | null, maxGrade: number) {
  let harderPath: (Path & { grade: number }) | null = null;
  for (let trialGrade = MAX_GRADE; trialGrade > maxGrade; trialGrade = harderPath.grade - 1) {
    const path = await findPathWithinGrade(request, trialGrade);
    if (!path || !isCloserToEnds(path, permittedPath)) break;
    harderPath = { ...path, grade: Math.max(maxGrade + 1, getHardestGrade(path.traversals)) };
  }
  return harderPath;
}

/** The cheapest path within `maxGrade`. Rejects with `RoutingError`. */
export async function findWalkingPath(request: PathRequest, maxGrade: number): Promise<Traversal[]> {
  const path = await findPathWithinGrade(request, maxGrade);
  if (path && getLongestGapM(path) <= MAX_SHORTFALL_M) return path.traversals;

  const harderPath = await findHarderPath(request, path, maxGrade);
  if (harderPath) {
    const { grade, startGapM, endGapM } = harderPath;
    const message = `requiredGrade ${grade} exceeds maxGrade ${maxGrade}`;
    throw new RoutingError("tooDifficult", message, grade, { startGapM, endGapM });
  }
  if (!path) throw new RoutingError("noRoute", "no walkable way connects from and to");
  return path.traversals;
}

import { sum } from "d3-array";
import type { TileAddress } from "@/domain/regions/region";
import type { Way } from "../walking/way";
import { decodeTile, type TileContent, type WayLine } from "./decode-tile";
import type { GraphNode, TileGraph, YieldOrAbort } from "./graph";
import { getLengthUnits, getMetresPerUnit, getPoint, getTileCenter, type GridPoint, TILE_UNITS } from "./grid";
import { createPointCounter } from "./point-counter";
import { processInBatches } from "./process-in-batches";

const CELL_COUNT = TILE_UNITS * TILE_UNITS;

type RegisteredLine = WayLine & { start: GraphNode; end: GraphNode };

function getOrCreateNode(nodes: Map<number, GraphNode>, key: number, point: GridPoint): GraphNode {
  let node = nodes.get(key);
  if (!node) {
    node = { point, edges: [], barrierCost: 0, isOnBorder: false };
    nodes.set(key, node);
  }
  return node;
}

/** Regions that overlap or adjoin hold the same tile, each with some or all of its ways. */
async function mergeLines(contents: TileContent[], yieldOrAbort: YieldOrAbort): Promise<WayLine[]> {
  if (contents.length <= 1) return contents[0]?.lines ?? [];

  const linesByShape = new Map<string, WayLine>();
  for (const { lines } of contents) {
    await processInBatches(lines, yieldOrAbort, (line) => {
      linesByShape.set(`${line.way.level} ${line.points.map(({ x, y }) => `${x},${y}`).join(" ")}`, line);
    });
  }
  return [...linesByShape.values()];
}

/** Tiles hold no OSM node ids, so ways are joined where they have a point in the same grid cell. */
function createGraphBuilder(address: TileAddress, pointCount: number) {
  const metresPerUnit = getMetresPerUnit(getTileCenter(address));
  const tile: TileGraph = { address, metresPerUnit, edges: [], borderNodes: [], pointCount: 0 };
  const lines: RegisteredLine[] = [];
  const { countPoint, mayBeShared } = createPointCounter(pointCount);
  /** At barriers and the ends of ways, by cell. Only these join different levels. */
  const endNodes = new Map<number, GraphNode>();
  /** By cell and level, because a bridge and the road below it can share a cell. */
  const innerNodes = new Map<number, GraphNode>();

  function getCell({ x, y }: GridPoint): number {
    return (y % TILE_UNITS) * TILE_UNITS + (x % TILE_UNITS);
  }

  function getEndNode(point: GridPoint): GraphNode {
    // Only a border crossing has a fractional coordinate.
    if (!Number.isInteger(point.x) || !Number.isInteger(point.y)) {
      const borderNode = { point, edges: [], barrierCost: 0, isOnBorder: true };
      tile.borderNodes.push(borderNode);
      return borderNode;
    }
    countPoint(point);
    return getOrCreateNode(endNodes, getCell(point), point);
  }

  function getInnerNode(point: GridPoint, level: number): GraphNode {
    const cell = getCell(point);
    return endNodes.get(cell) ?? getOrCreateNode(innerNodes, cell + level * CELL_COUNT, point);
  }

  function registerBarrier({ point, cost }: TileContent["barriers"][number]): void {
    getEndNode(point).barrierCost = cost;
  }

  function registerLine({ way, points }: WayLine): void {
    const lastIndex = points.length - 1;
    points.forEach((point, index) => {
      if (index > 0 && index < lastIndex) countPoint(point);
    });
    lines.push({ way, points, start: getEndNode(getPoint(points, 0)), end: getEndNode(getPoint(points, lastIndex)) });
  }

  function addEdge(start: GraphNode, end: GraphNode, points: GridPoint[], way: Way): void {
    const edge = { start, end, points, lengthM: getLengthUnits(points) * metresPerUnit, way, tile };
    tile.edges.push(edge);
    tile.pointCount += points.length;
    start.edges.push(edge);
    end.edges.push(edge);
  }

  function splitIntoEdges({ way, points, start, end }: RegisteredLine): void {
    let edgeStart = start;
    let edgeStartIndex = 0;
    points.forEach((point, index) => {
      if (index === 0 || index === points.length - 1 || !mayBeShared(point)) return;
      const node = getInnerNode(point, way.level);
      addEdge(edgeStart, node, points.slice(edgeStartIndex, index + 1), way);
      edgeStart = node;
      edgeStartIndex = index;
    });
    addEdge(edgeStart, end, edgeStartIndex === 0 ? points : points.slice(edgeStartIndex), way);
  }

  return { tile, lines, registerBarrier, registerLine, splitIntoEdges };
}

/** `tileVersions` holds the tile's bytes from each region that has it. */
export async function buildTileGraph(
  address: TileAddress,
  tileVersions: Uint8Array[],
  yieldOrAbort: YieldOrAbort,
): Promise<TileGraph> {
  const contents: TileContent[] = [];
  for (const tileBytes of tileVersions) contents.push(await decodeTile(tileBytes, address, yieldOrAbort));
  const lines = await mergeLines(contents, yieldOrAbort);

  const pointCount = sum(lines, ({ points }) => points.length);
  const builder = createGraphBuilder(address, pointCount);
  for (const { barriers } of contents) barriers.forEach(builder.registerBarrier);
  await processInBatches(lines, yieldOrAbort, builder.registerLine);
  await processInBatches(builder.lines, yieldOrAbort, builder.splitIntoEdges);
  return builder.tile;
}

import { sum } from "d3-array";
import type { TileAddress } from "@/domain/regions/region";
import { decodeTile, type TileContent, type WayLine } from "./decode-tile";
import { linkEdge } from "./edges";
import type { Edge, GraphNode, TileGraph, YieldOrAbort } from "./graph";
import { getDistanceUnits, getMetresPerUnit, getPoint, getTileCenter, type GridPoint, TILE_UNITS } from "./grid";
import { createPointCounter } from "./point-counter";
import { processInBatches } from "./process-in-batches";

const CELL_COUNT = TILE_UNITS * TILE_UNITS;
/** Reduces a grid coordinate to its offset in the tile. */
const TILE_OFFSET_MASK = TILE_UNITS - 1;

type RegisteredLine = WayLine & { start: GraphNode; end: GraphNode };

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
  const tile: TileGraph = { address, metresPerUnit, edges: [], borderNodes: [], nodeCount: 0, pointCount: 0 };
  const lines: RegisteredLine[] = [];
  const { countPoint, mayBeShared } = createPointCounter(pointCount);
  /** At barriers and the ends of ways, by cell. Only these join different levels. */
  const endNodes = new Map<number, GraphNode>();
  /** By cell and level, because a bridge and the road below it can share a cell. */
  const innerNodes = new Map<number, GraphNode>();

  function getCell({ x, y }: GridPoint): number {
    return (y & TILE_OFFSET_MASK) * TILE_UNITS + (x & TILE_OFFSET_MASK);
  }

  function createNode(point: GridPoint, isOnBorder: boolean): GraphNode {
    const node = { index: tile.nodeCount, point, firstEdge: null, barrierCost: 0, isOnBorder };
    tile.nodeCount += 1;
    if (isOnBorder) tile.borderNodes.push(node);
    return node;
  }

  function getOrCreateNode(nodes: Map<number, GraphNode>, key: number, point: GridPoint): GraphNode {
    let node = nodes.get(key);
    if (!node) {
      node = createNode(point, false);
      nodes.set(key, node);
    }
    return node;
  }

  function getEndNode(point: GridPoint): GraphNode {
    // Only a border crossing has a fractional coordinate.
    if (!Number.isInteger(point.x) || !Number.isInteger(point.y)) return createNode(point, true);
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
    for (let index = 1; index < lastIndex; index += 1) countPoint(getPoint(points, index));
    lines.push({ way, points, start: getEndNode(getPoint(points, 0)), end: getEndNode(getPoint(points, lastIndex)) });
  }

  function addEdge(edge: Edge): void {
    tile.edges.push(edge);
    tile.pointCount += edge.endIndex - edge.startIndex + 1;
    linkEdge(edge);
  }

  function splitIntoEdges(line: RegisteredLine): void {
    const { way, points: linePoints } = line;
    const lastIndex = linePoints.length - 1;
    let { start } = line;
    let startIndex = 0;
    let previousPoint = start.point;
    let lengthUnits = 0;

    for (let endIndex = 1; endIndex <= lastIndex; endIndex += 1) {
      const point = getPoint(linePoints, endIndex);
      lengthUnits += getDistanceUnits(previousPoint, point);
      previousPoint = point;
      if (endIndex < lastIndex && !mayBeShared(point)) continue;

      const end = endIndex < lastIndex ? getInnerNode(point, way.level) : line.end;
      const lengthM = lengthUnits * metresPerUnit;
      addEdge({ start, end, nextAtStart: null, nextAtEnd: null, linePoints, startIndex, endIndex, lengthM, way, tile });
      start = end;
      startIndex = endIndex;
      lengthUnits = 0;
    }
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

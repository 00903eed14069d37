import type { TileAddress } from "@/domain/regions/region";
import { isInsideTile } from "./clip-line";
import { decodeTile, type TileContent, type WayLine } from "./decode-tile";
import type { Checkpoint, GraphNode, TileGraph } from "./graph";
import { getLengthUnits, getMetresPerUnit, getPoint, getTileCentre, type GridPoint, TILE_UNITS } from "./grid";
import { processInBatches } from "./process-in-batches";

const CELL_COUNT = TILE_UNITS * TILE_UNITS;

/** What is at a grid cell: a point along one line, points along several, or a line's end. */
type CellUse = "single" | "shared" | "end";

/** Regions that overlap or adjoin hold the same tile, each with some or all of its ways. */
async function mergeLines(contents: TileContent[], passCheckpoint: Checkpoint): Promise<WayLine[]> {
  if (contents.length <= 1) return contents[0]?.lines ?? [];

  const linesByShape = new Map<string, WayLine>();
  for (const { lines } of contents) {
    await processInBatches(lines, passCheckpoint, (line) => {
      linesByShape.set(`${line.way.level} ${line.points.map(({ x, y }) => `${x},${y}`).join(" ")}`, line);
    });
  }
  return [...linesByShape.values()];
}

/** Tiles hold no OSM node ids, so ways are joined where they have a point in the same grid cell. */
function createGraphBuilder(address: TileAddress) {
  const centre = getTileCentre(address);
  const metresPerUnit = getMetresPerUnit(centre);
  const tile: TileGraph = { address, metresPerUnit, edges: [], borderNodes: [], pointCount: 0 };
  const cellUses = new Map<number, CellUse>();
  const barrierCosts = new Map<number, number>();
  const nodes = new Map<number, GraphNode>();

  function getCell({ x, y }: GridPoint): number {
    return (y - address.y * TILE_UNITS) * TILE_UNITS + (x - address.x * TILE_UNITS);
  }

  function registerBarrier({ point, cost }: TileContent["barriers"][number]): void {
    if (!isInsideTile(point, centre)) return;
    barrierCosts.set(getCell(point), cost);
    cellUses.set(getCell(point), "single");
  }

  function registerLine({ points }: WayLine): void {
    points.forEach((point, index) => {
      const cell = getCell(point);
      if (index > 0 && index < points.length - 1) {
        const use = cellUses.get(cell);
        if (use !== "end") cellUses.set(cell, use ? "shared" : "single");
      } else if (isInsideTile(point, centre)) {
        cellUses.set(cell, "end");
      }
    });
  }

  function getNode(point: GridPoint, level: number): GraphNode {
    if (!isInsideTile(point, centre)) {
      const borderNode = { point, edges: [], barrierCost: 0, isOnBorder: true };
      tile.borderNodes.push(borderNode);
      return borderNode;
    }

    // Levels meet only where a way ends. Elsewhere a bridge and the road below it merely share a cell.
    const cell = getCell(point);
    const key = level === 0 || cellUses.get(cell) === "end" ? cell : cell + level * CELL_COUNT;
    let node = nodes.get(key);
    if (!node) {
      node = { point, edges: [], barrierCost: barrierCosts.get(key) ?? 0, isOnBorder: false };
      nodes.set(key, node);
    }
    return node;
  }

  function splitIntoEdges({ way, points: linePoints }: WayLine): void {
    let startIndex = 0;
    let start = getNode(getPoint(linePoints, 0), way.level);
    for (let index = 1; index < linePoints.length; index += 1) {
      const point = getPoint(linePoints, index);
      if (index < linePoints.length - 1 && cellUses.get(getCell(point)) === "single") continue;

      const end = getNode(point, way.level);
      const points = linePoints.slice(startIndex, index + 1);
      const edge = { start, end, points, lengthM: getLengthUnits(points) * metresPerUnit, way, tile };
      tile.edges.push(edge);
      tile.pointCount += points.length;
      start.edges.push(edge);
      end.edges.push(edge);
      start = end;
      startIndex = index;
    }
  }

  return { tile, registerBarrier, registerLine, splitIntoEdges };
}

/** `tileVersions` holds the tile's bytes from each region that has it. */
export async function buildTileGraph(
  address: TileAddress,
  tileVersions: Uint8Array[],
  passCheckpoint: Checkpoint,
): Promise<TileGraph> {
  const contents: TileContent[] = [];
  for (const tileBytes of tileVersions) contents.push(await decodeTile(tileBytes, address, passCheckpoint));
  const lines = await mergeLines(contents, passCheckpoint);

  const builder = createGraphBuilder(address);
  for (const { barriers } of contents) barriers.forEach(builder.registerBarrier);
  await processInBatches(lines, passCheckpoint, builder.registerLine);
  await processInBatches(lines, passCheckpoint, builder.splitIntoEdges);
  return builder.tile;
}

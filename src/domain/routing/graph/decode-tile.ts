import type { VectorTileFeature } from "@mapbox/vector-tile";
import { range } from "d3-array";
import type { TileAddress } from "@/domain/regions/region";
import { POINT_FEATURE_TYPE } from "@/domain/regions/tile-data";
import { describeWay } from "../walking/describe-way";
import { getBarrierCost } from "../walking/walking-costs";
import type { Tags, Way } from "../walking/way";
import { clipLine } from "./clip-line";
import type { YieldOrAbort } from "./graph";
import { getPoint, getTileCenter, type GridPoint, TILE_UNITS } from "./grid";
import { processInBatches } from "./process-in-batches";
import { readRoutingLayer } from "./read-routing-layer";

export interface WayLine {
  way: Way;
  points: GridPoint[];
}

export interface TileContent {
  /** The walkable ways, clipped to the tile. */
  lines: WayLine[];
  barriers: { point: GridPoint; cost: number }[];
}

/** Moves `points` in place from tile to grid coordinates. Returns false when any of them is outside the tile. */
function moveToGrid(points: GridPoint[], { x, y }: TileAddress): boolean {
  const offsetX = x * TILE_UNITS;
  const offsetY = y * TILE_UNITS;
  let isInside = true;
  for (let index = 0; index < points.length; index += 1) {
    const point = getPoint(points, index);
    isInside &&= point.x >= 0 && point.y >= 0 && point.x < TILE_UNITS && point.y < TILE_UNITS;
    point.x += offsetX;
    point.y += offsetY;
  }
  return isInside;
}

export async function decodeTile(
  tileBytes: Uint8Array,
  address: TileAddress,
  yieldOrAbort: YieldOrAbort,
): Promise<TileContent> {
  const content: TileContent = { lines: [], barriers: [] };
  const layer = await readRoutingLayer(tileBytes, yieldOrAbort);
  if (!layer) return content;

  function addBarrier(feature: VectorTileFeature): void {
    const cost = getBarrierCost(feature.properties as Tags);
    const point = feature.loadGeometry()[0]?.[0];
    if (point && cost > 0 && moveToGrid([point], address)) content.barriers.push({ point, cost });
  }

  function addLine(way: Way, points: GridPoint[]): void {
    if (points.length < 2) return;
    if (moveToGrid(points, address)) content.lines.push({ way, points });
    else for (const part of clipLine(points, getTileCenter(address))) content.lines.push({ way, points: part });
  }

  function addWay(feature: VectorTileFeature): void {
    const way = describeWay(feature.properties as Tags);
    if (way) feature.loadGeometry().forEach((points) => addLine(way, points));
  }

  await processInBatches(range(layer.length), yieldOrAbort, (index) => {
    const feature = layer.feature(index);
    if (feature.type === POINT_FEATURE_TYPE) addBarrier(feature);
    else addWay(feature);
  });
  return content;
}

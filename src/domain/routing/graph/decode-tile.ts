import type { VectorTileFeature } from "@mapbox/vector-tile";
import { range } from "d3-array";
import type { TileAddress } from "@/domain/regions/region";
import { POINT_FEATURE_TYPE } from "@/domain/regions/tile-data";
import { describeWay } from "../walking/describe-way";
import { getBarrierCost } from "../walking/walking-costs";
import type { Tags, Way } from "../walking/way";
import { clipLine } from "./clip-line";
import type { YieldOrAbort } from "./graph";
import { getTileCenter, type GridPoint, TILE_UNITS } from "./grid";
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
  const size = TILE_UNITS;
  let isInside = true;
  for (const point of points) {
    isInside &&= point.x >= 0 && point.y >= 0 && point.x < size && point.y < size;
    point.x += x * size;
    point.y += y * size;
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

  function addWay(feature: VectorTileFeature): void {
    const way = describeWay(feature.properties as Tags);
    if (!way) return;
    for (const line of feature.loadGeometry()) {
      if (line.length < 2) continue;
      const isInside = moveToGrid(line, address);
      if (isInside) content.lines.push({ way, points: line });
      else content.lines.push(...clipLine(line, getTileCenter(address)).map((points) => ({ way, points })));
    }
  }

  await processInBatches(range(layer.length), yieldOrAbort, (index) => {
    const feature = layer.feature(index);
    if (feature.type === POINT_FEATURE_TYPE) addBarrier(feature);
    else addWay(feature);
  });
  return content;
}

import { VectorTileFeature, VectorTileLayer } from "@mapbox/vector-tile";
import { range } from "d3-array";
import { PbfReader } from "pbf";
import type { TileAddress } from "@/domain/regions/region";
import { describeWay } from "../walking/describe-way";
import { getBarrierCost } from "../walking/walking-costs";
import type { Tags, Way } from "../walking/way";
import { clipLine } from "./clip-line";
import type { Checkpoint } from "./graph";
import { getTileCentre, type GridPoint, TILE_UNITS } from "./grid";
import { processInBatches } from "./process-in-batches";

const ROUTING_LAYER_NAME = "routing";

/** Field numbers in the vector tile specification. */
const TILE_LAYER_FIELD = 3;
const LAYER_NAME_FIELD = 1;

export interface WayLine {
  way: Way;
  points: GridPoint[];
}

export interface TileContent {
  /** The walkable ways, clipped to the tile. */
  lines: WayLine[];
  barriers: { point: GridPoint; cost: number }[];
}

function readLayerName(layerBytes: Uint8Array): string | null {
  const reader = new PbfReader(layerBytes);
  for (let field = reader.nextField(); field !== 0; field = reader.nextField()) {
    if (field === LAYER_NAME_FIELD) return reader.readString();
  }
  return null;
}

/** `VectorTile` would also decode the strings of every layer that the map draws. */
function findRoutingLayer(tileBytes: Uint8Array): VectorTileLayer | null {
  const reader = new PbfReader(tileBytes);
  for (let field = reader.nextField(); field !== 0; field = reader.nextField()) {
    if (field !== TILE_LAYER_FIELD) continue;
    const layerBytes = reader.readBytes();
    if (readLayerName(layerBytes) === ROUTING_LAYER_NAME) return new VectorTileLayer(new PbfReader(layerBytes));
  }
  return null;
}

export async function decodeTile(
  tileBytes: Uint8Array,
  address: TileAddress,
  passCheckpoint: Checkpoint,
): Promise<TileContent> {
  const content: TileContent = { lines: [], barriers: [] };
  const layer = findRoutingLayer(tileBytes);
  if (!layer) return content;

  const centre = getTileCentre(address);
  const moveToGrid = ({ x, y }: GridPoint) => ({ x: address.x * TILE_UNITS + x, y: address.y * TILE_UNITS + y });

  function addBarrier(feature: VectorTileFeature): void {
    const cost = getBarrierCost(feature.properties as Tags);
    const point = feature.loadGeometry()[0]?.[0];
    if (point && cost > 0) content.barriers.push({ point: moveToGrid(point), cost });
  }

  function addWay(feature: VectorTileFeature): void {
    const way = describeWay(feature.properties as Tags);
    if (!way) return;
    for (const line of feature.loadGeometry()) {
      for (const points of clipLine(line.map(moveToGrid), centre)) content.lines.push({ way, points });
    }
  }

  await processInBatches(range(layer.length), passCheckpoint, (index) => {
    const feature = layer.feature(index);
    if (VectorTileFeature.types[feature.type] === "Point") addBarrier(feature);
    else addWay(feature);
  });
  return content;
}

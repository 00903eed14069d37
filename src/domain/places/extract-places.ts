import type { VectorTile, VectorTileFeature } from "@mapbox/vector-tile";
import { tileToBBOX } from "@mapbox/tilebelt";
import type { TileAddress } from "@/domain/regions/region";
import { POINT_FEATURE_TYPE } from "@/domain/regions/tile-data";
import { truncateName } from "@/domain/text/name";
import type { IndexedPlace, PlaceKind } from "./place";
import { getDistanceFactor } from "./place-ranking";

type Properties = VectorTileFeature["properties"];

const LAYER_KINDS: Record<string, PlaceKind> = {
  place: "settlement",
  mountain_peak: "peak",
  water_name: "water",
  waterway: "water",
  poi: "poi",
  park: "poi",
  transportation_name: "street",
  housenumber: "address",
};

/** By `subclass`, or by `class` in layers that have none. */
const KIND_OVERRIDES = new Map<string, PlaceKind>([
  ["alpine_hut", "hut"],
  ["wilderness_hut", "hut"],
  ["shelter", "hut"],
  ["spring", "water"],
  ["drinking_water", "water"],
  ["waterfall", "water"],
  ["island", "poi"],
  ["islet", "poi"],
  ["locality", "poi"],
]);

/** Points with one name are merged within a cell of this grid, about 100 m at zoom 14; lines within the whole tile. */
const CELLS_PER_TILE_SIDE = 16;
const FEATURES_PER_SLICE = 100;

function readText(properties: Properties, key: string): string | null {
  const value = properties[key];
  return value === undefined ? null : truncateName(String(value)) || null;
}

function readName(properties: Properties, kind: PlaceKind): string | null {
  if (kind !== "address") return readText(properties, "name") ?? readText(properties, "name:latin");
  const street = readText(properties, "street");
  const houseNumber = readText(properties, "housenumber");
  return street && houseNumber && `${street} ${houseNumber}`;
}

/** A feature's middle vertex as a fraction of the tile. Vertices in the tile's buffer belong to its neighbour. */
function findAnchor(feature: VectorTileFeature): { x: number; y: number } | null {
  const { extent } = feature;
  const vertices = feature
    .loadGeometry()
    .flat()
    .filter(({ x, y }) => x >= 0 && x <= extent && y >= 0 && y <= extent);
  const vertex = vertices[Math.floor(vertices.length / 2)];
  return vertex ? { x: vertex.x / extent, y: vertex.y / extent } : null;
}

function readPlace(feature: VectorTileFeature, layerKind: PlaceKind, { zoom, x, y }: TileAddress) {
  const { properties } = feature;
  const name = readName(properties, layerKind);
  const anchor = name && findAnchor(feature);
  if (!name || !anchor) return null;

  const featureClass = String(properties.subclass ?? properties.class);
  const kind = KIND_OVERRIDES.get(featureClass) ?? layerKind;
  const [lon, , , lat] = tileToBBOX([x + anchor.x, y + anchor.y, zoom]);
  const cell = [anchor.x, anchor.y].map((fraction) => Math.floor(fraction * CELLS_PER_TILE_SIDE));
  const place: IndexedPlace = {
    kind,
    name,
    nameEn: readText(properties, "name:en") ?? readText(properties, "name_en"),
    nameFi: readText(properties, "name:fi"),
    nameLatin: readText(properties, "name:latin"),
    distanceFactor: getDistanceFactor(kind, featureClass),
    lat,
    lon,
  };
  return { place, mergeKey: [kind, name, ...(feature.type === POINT_FEATURE_TYPE ? cell : [])].join() };
}

/** The named features of a tile in the OpenMapTiles schema. */
export async function extractPlaces(
  tile: VectorTile,
  address: TileAddress,
  yieldIfDue: () => Promise<void>,
): Promise<IndexedPlace[]> {
  const places = new Map<string, IndexedPlace>();
  for (const [layerName, layerKind] of Object.entries(LAYER_KINDS)) {
    const layer = tile.layers[layerName];
    if (!layer) continue;
    for (let index = 0; index < layer.length; index += 1) {
      if (index % FEATURES_PER_SLICE === 0) await yieldIfDue();
      const result = readPlace(layer.feature(index), layerKind, address);
      if (result) places.set(result.mergeKey, result.place);
    }
  }
  return [...places.values()];
}

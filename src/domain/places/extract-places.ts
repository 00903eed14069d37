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

/** As a fraction of the tile. */
interface Anchor {
  x: number;
  y: number;
}

type TextReader = (value: Properties[string] | undefined) => string | null;

/** Caches its results, because a street's name recurs in each of its ways and addresses. */
function createTextReader(): TextReader {
  const texts = new Map<Properties[string], string>();
  return (value) => {
    if (value === undefined) return null;
    let text = texts.get(value);
    if (text === undefined) {
      text = truncateName(String(value));
      texts.set(value, text);
    }
    return text || null;
  };
}

function readName(properties: Properties, kind: PlaceKind, readText: TextReader): string | null {
  if (kind !== "address") return readText(properties.name) ?? readText(properties["name:latin"]);
  const street = readText(properties.street);
  const houseNumber = street && readText(properties.housenumber);
  return houseNumber && `${street} ${houseNumber}`;
}

/** A feature's middle vertex. Vertices in the tile's buffer belong to its neighbour. */
function findAnchor(feature: VectorTileFeature): Anchor | null {
  const { extent } = feature;
  const vertices = feature
    .loadGeometry()
    .flat()
    .filter(({ x, y }) => x >= 0 && x <= extent && y >= 0 && y <= extent);
  const vertex = vertices[Math.floor(vertices.length / 2)];
  return vertex ? { x: vertex.x / extent, y: vertex.y / extent } : null;
}

/** An anchor on the tile's far edge is in an extra row or column. */
function getCellIndex({ x, y }: Anchor): number {
  return Math.floor(y * CELLS_PER_TILE_SIDE) * (CELLS_PER_TILE_SIDE + 1) + Math.floor(x * CELLS_PER_TILE_SIDE);
}

/** The named features of a tile in the OpenMapTiles schema. */
export async function extractPlaces(
  tile: VectorTile,
  { zoom, x, y }: TileAddress,
  yieldIfDue: () => Promise<void>,
): Promise<IndexedPlace[]> {
  const places = new Map<string, IndexedPlace>();
  const readText = createTextReader();

  function addPlace(feature: VectorTileFeature, layerKind: PlaceKind): void {
    const { properties } = feature;
    const name = readName(properties, layerKind, readText);
    const anchor = name && findAnchor(feature);
    if (!name || !anchor) return;

    const featureClass = String(properties.subclass ?? properties.class);
    const kind = KIND_OVERRIDES.get(featureClass) ?? layerKind;
    const [lon, , , lat] = tileToBBOX([x + anchor.x, y + anchor.y, zoom]);
    const cellIndex = feature.type === POINT_FEATURE_TYPE ? getCellIndex(anchor) : null;
    places.set(`${kind},${cellIndex},${name}`, {
      kind,
      name,
      nameEn: readText(properties["name:en"]) ?? readText(properties.name_en),
      nameFi: readText(properties["name:fi"]),
      nameLatin: readText(properties["name:latin"]),
      distanceFactor: getDistanceFactor(kind, featureClass),
      lat,
      lon,
    });
  }

  for (const [layerName, layerKind] of Object.entries(LAYER_KINDS)) {
    const layer = tile.layers[layerName];
    if (!layer) continue;
    for (let index = 0; index < layer.length; index += 1) {
      if (index % FEATURES_PER_SLICE === 0) await yieldIfDue();
      addPlace(layer.feature(index), layerKind);
    }
  }
  return [...places.values()];
}

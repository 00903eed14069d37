import { cross, range } from "d3-array";
import { gzipSync } from "fflate";
import type { Feature } from "geojson";
import GeoJSONVT from "geojson-vt";
import { fromGeojsonVt } from "vt-pbf";
import { BASE_MAX_ZOOM } from "@/domain/map/map-assets";
import type { TileAddress } from "@/domain/regions/region";
import { createMbtiles } from "@dev/regions/create-mbtiles";
import { fillClockwiseRings } from "../region/sea/fill-rings";
import { createClockwiseRing } from "../region/sea/line";
import { readWorldFeatures } from "./world-features";

const TILE_EXTENT = 4096;
const TILE_BUFFER = 64;
const POLYGON_FEATURE_TYPE = 3;

function createTileIndex(allFeatures: Feature[], zoom: number): GeoJSONVT {
  const features = allFeatures.filter(({ properties }) => (properties?.minZoom ?? 0) <= zoom);
  return new GeoJSONVT({ type: "FeatureCollection", features }, { extent: TILE_EXTENT, buffer: TILE_BUFFER });
}

/** The part of a tile that is not land. The style's background is land, so that a map does not open blue. */
function createSeaLayer(landIndex: GeoJSONVT, { zoom, x, y }: TileAddress) {
  const [min, max] = [-TILE_BUFFER, TILE_EXTENT + TILE_BUFFER];
  const landRings =
    landIndex
      .getTile(zoom, x, y)
      ?.features.flatMap((feature) => (feature.type === POLYGON_FEATURE_TYPE ? feature.geometry : [])) ?? [];
  const polygons = fillClockwiseRings([createClockwiseRing([min, min, max, max]), ...landRings], 0);
  return { features: polygons.map((geometry) => ({ type: POLYGON_FEATURE_TYPE, geometry, tags: {} })) };
}

/** The world from zoom 0 to `BASE_MAX_ZOOM`, as the bytes of an MBTiles file. */
export function buildBaseTiles(): Promise<Uint8Array> {
  const { land, ...otherLayers } = readWorldFeatures();

  const tiles = range(BASE_MAX_ZOOM + 1).flatMap((zoom) => {
    const landIndex = createTileIndex(land, zoom);
    const otherIndexes = Object.entries(otherLayers).map(([name, features]) => ({
      name,
      index: createTileIndex(features, zoom),
    }));
    return cross(range(2 ** zoom), range(2 ** zoom), (x, y) => {
      const layers = [
        ["sea", createSeaLayer(landIndex, { zoom, x, y })] as const,
        ...otherIndexes.map(({ name, index }) => [name, index.getTile(zoom, x, y)] as const),
      ].filter(([, layer]) => layer?.features.length);
      // @types/vt-pbf declares tile indexes where the function takes tiles.
      const tileBytes = fromGeojsonVt(Object.fromEntries(layers) as never, { version: 2 });
      return { zoom, x, y, data: gzipSync(tileBytes, { level: 9, mtime: 0 }) };
    });
  });

  return createMbtiles(tiles, {
    name: "Taival base",
    format: "pbf",
    minzoom: "0",
    maxzoom: String(BASE_MAX_ZOOM),
    bounds: "-180,-85.0511,180,85.0511",
    attribution: "Natural Earth, GeoNames",
    json: JSON.stringify({ vector_layers: ["sea", ...Object.keys(otherLayers)].map((id) => ({ id, fields: {} })) }),
  });
}

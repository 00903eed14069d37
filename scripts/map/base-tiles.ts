import { cross, range } from "d3-array";
import { gzipSync } from "fflate";
import GeoJSONVT from "geojson-vt";
import initSqlJs from "sql.js";
import { fromGeojsonVt } from "vt-pbf";
import { BASE_MAX_ZOOM } from "@/domain/map/map-assets";
import { flipTileRow } from "@/domain/regions/tile-pyramid";
import { readWorldFeatures } from "./world-features";

const SCHEMA = `
  CREATE TABLE metadata (name TEXT, value TEXT);
  CREATE TABLE tiles (zoom_level INTEGER, tile_column INTEGER, tile_row INTEGER, tile_data BLOB);
  CREATE UNIQUE INDEX tile_index ON tiles (zoom_level, tile_column, tile_row);`;

/** The world from zoom 0 to `BASE_MAX_ZOOM`, as the bytes of an MBTiles file. */
export async function buildBaseTiles(): Promise<Uint8Array> {
  const layers = Object.entries(readWorldFeatures());
  const database = new (await initSqlJs()).Database();
  database.exec(SCHEMA);

  const metadata = {
    name: "Taival base",
    format: "pbf",
    minzoom: "0",
    maxzoom: String(BASE_MAX_ZOOM),
    bounds: "-180,-85.0511,180,85.0511",
    attribution: "Natural Earth, GeoNames",
    json: JSON.stringify({ vector_layers: layers.map(([id]) => ({ id, fields: {} })) }),
  };
  for (const row of Object.entries(metadata)) database.run("INSERT INTO metadata VALUES (?, ?)", row);

  for (const zoom of range(BASE_MAX_ZOOM + 1)) {
    const tileIndexes = layers.map(([name, allFeatures]) => {
      const features = allFeatures.filter(({ properties }) => (properties?.minZoom ?? 0) <= zoom);
      return { name, index: new GeoJSONVT({ type: "FeatureCollection", features }) };
    });
    for (const [x, y] of cross(range(2 ** zoom), range(2 ** zoom))) {
      const tileLayers = tileIndexes
        .map(({ name, index }) => [name, index.getTile(zoom, x, y)] as const)
        .filter(([, tile]) => tile?.features.length);
      if (tileLayers.length === 0) continue;
      const tile = fromGeojsonVt(Object.fromEntries(tileLayers), { version: 2 });
      const tileData = gzipSync(tile, { level: 9, mtime: 0 });
      database.run("INSERT INTO tiles VALUES (?, ?, ?, ?)", [zoom, x, flipTileRow(y, zoom), tileData]);
    }
  }
  return database.export();
}

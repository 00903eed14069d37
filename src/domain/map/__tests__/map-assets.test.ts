import { readFileSync } from "node:fs";
import path from "node:path";
import { pointToTile } from "@mapbox/tilebelt";
import { VectorTile } from "@mapbox/vector-tile";
import { cross, range } from "d3-array";
import { gunzipSync, strFromU8, unzipSync } from "fflate";
import { PbfReader } from "pbf";
import type { Coordinates } from "@/domain/geo/coordinates";
import { WAYPOINT_KINDS } from "@/domain/waypoints/waypoint-symbols";
import { readTileData } from "@/storage/mbtiles-repository";
import { BASE_STYLE_OPTIONS, WORLD_TILE_SOURCE } from "@dev/map/map-fixtures";
import { openSqlJsDatabase } from "@dev/simulation/sql-js-database";
import { createOnlineSource } from "../detail-sources";
import { BASE_MAX_ZOOM, MAP_FONTS } from "../map-assets";
import { createMapStyle } from "../style/map-style";
import { LANDMARK_POI_TYPES, OVERNIGHT_POI_TYPES, SERVICE_POI_TYPES } from "../style/poi-types";

const HELSINKI = { lat: 60.17, lon: 24.94 };
const ASSET_DIRECTORY = path.join(__dirname, "../../../assets/map");
const baseTiles = readFileSync(path.join(ASSET_DIRECTORY, "base.mbtiles"));
const archive = readFileSync(path.join(ASSET_DIRECTORY, "style-resources.zip"));
const resources = unzipSync(archive);

const style = createMapStyle({ ...BASE_STYLE_OPTIONS, detailSources: [createOnlineSource(WORLD_TILE_SOURCE, true)] });
const layerProperties = [...style.specification.layers, ...style.overlayLayers].map(
  ({ layout, paint }): Record<string, unknown> => ({ ...layout, ...paint }),
);

async function readTileAt({ lat, lon }: Coordinates): Promise<VectorTile> {
  const [x, y, zoom] = pointToTile(lon, lat, BASE_MAX_ZOOM);
  const data = await readTileData(await openSqlJsDatabase(baseTiles), { zoom, x, y });
  return new VectorTile(new PbfReader(gunzipSync(data ?? new Uint8Array())));
}

it("is under 5 MB in total", () => {
  expect(baseTiles.length + archive.length).toBeLessThan(5_000_000);
});

it("has every base layer that the style draws", async () => {
  const expectedNames = style.specification.layers.flatMap((layer) =>
    layer.type !== "background" && layer.source === "base" ? [layer["source-layer"]] : [],
  );

  expect(new Set(Object.keys((await readTileAt(HELSINKI)).layers))).toEqual(new Set(expectedNames));
});

it("fills a tile in the open ocean with sea", async () => {
  const { sea } = (await readTileAt({ lat: -45, lon: -130 })).layers;

  expect(sea?.feature(0).bbox()).toEqual([-64, -64, 4160, 4160]);
});

it("has the Caspian Sea, which is a hole in a continent that crosses the antimeridian", async () => {
  expect((await readTileAt({ lat: 44, lon: 50 })).layers).toHaveProperty("sea");
});

it("has no sea in an inland tile", async () => {
  expect((await readTileAt({ lat: 45, lon: 95 })).layers).not.toHaveProperty("sea");
});

it("names countries in English and Finnish", async () => {
  const { country } = (await readTileAt(HELSINKI)).layers;
  const countries = range(country?.length ?? 0).map((index) => country?.feature(index).properties);

  expect(countries).toContainEqual(expect.objectContaining({ "name:en": "Estonia", "name:fi": "Viro" }));
});

it("has all 256 glyph ranges of each font", () => {
  const expectedPaths = cross(
    Object.values(MAP_FONTS),
    range(0, 65_536, 256),
    (font, start) => `fonts/${font}/${start}-${start + 255}.pbf`,
  );

  expect(expectedPaths.filter((expectedPath) => !resources[expectedPath]?.length)).toEqual([]);
});

it("is never asked for MapLibre's default font", () => {
  expect(layerProperties.filter((properties) => properties["text-field"] && !properties["text-font"])).toEqual([]);
});

it.each(["light", "light@2x", "dark", "dark@2x"])("has every icon and pattern in the %s sprite", (spriteName) => {
  const expectedNames = [
    ...layerProperties
      .map((properties) => properties["icon-image"] ?? properties["fill-pattern"] ?? properties["line-pattern"])
      .filter((name) => typeof name === "string"),
    ...[...OVERNIGHT_POI_TYPES, ...LANDMARK_POI_TYPES, ...SERVICE_POI_TYPES].map(({ icon }) => icon),
    ...WAYPOINT_KINDS.map((kind) => `waypoint-${kind}`),
  ];

  const spriteIndex = JSON.parse(strFromU8(resources[`sprites/${spriteName}.json`] ?? new Uint8Array())) as object;

  expect(Object.keys(spriteIndex)).toEqual(expect.arrayContaining(expectedNames));
});

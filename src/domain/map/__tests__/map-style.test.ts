import { validateStyleMin } from "@maplibre/maplibre-gl-style-spec";
import { BASE_STYLE_OPTIONS, createRegion, WORLD_TILE_SOURCE } from "@dev/map/map-fixtures";
import { createOnlineSource, createRegionSource, type DetailSource } from "../detail-sources";
import { NO_FEATURES } from "../overlay-features";
import { MAP_COLORS } from "../style/map-colors";
import { createMapStyle } from "../style/map-style";
import { getAnchorId, OVERLAY_IDS } from "../style/overlay-layers";

const VECTOR_REGION = createRegionSource(createRegion({ id: "vector" }), "/regions/vector.mbtiles");
const RASTER_REGION = createRegionSource(createRegion({ id: "raster", format: "raster" }), "/regions/raster.mbtiles");
const ONLINE_SOURCE = createOnlineSource(WORLD_TILE_SOURCE, true);

function createStyle(...detailSources: DetailSource[]) {
  return createMapStyle({ ...BASE_STYLE_OPTIONS, detailSources });
}

function listLayerIds(...detailSources: DetailSource[]): string[] {
  return createStyle(...detailSources).specification.layers.map(({ id }) => id);
}

function expectDrawingOrder(layerIds: string[], expectedIds: string[]): void {
  expect(layerIds.filter((id) => expectedIds.includes(id))).toEqual(expectedIds);
}

it.each(["light", "dark"] as const)("follows the style specification in the %s theme, overlays included", (theme) => {
  const detailSources = [ONLINE_SOURCE, VECTOR_REGION, RASTER_REGION];
  const { specification, overlayLayers } = createMapStyle({ ...BASE_STYLE_OPTIONS, theme, detailSources });
  const overlaySources = OVERLAY_IDS.map((id) => [id, { type: "geojson", data: NO_FEATURES }] as const);

  const errors = validateStyleMin({
    ...specification,
    sources: { ...specification.sources, ...Object.fromEntries(overlaySources) },
    layers: [...specification.layers, ...overlayLayers],
  });

  expect(errors).toEqual([]);
});

it("has no network address without a tile source", () => {
  expect(JSON.stringify(createStyle(VECTOR_REGION, RASTER_REGION))).not.toMatch(/https?:/);
});

it("has an anchor for each overlay layer, in the same order", () => {
  expectDrawingOrder(listLayerIds(VECTOR_REGION), createStyle(VECTOR_REGION).overlayLayers.map(getAnchorId));
});

it.each(["light", "dark"] as const)("has the colour of land in the %s theme until tiles load", (theme) => {
  const [bottomLayer] = createMapStyle({ ...BASE_STYLE_OPTIONS, theme }).specification.layers;

  expect(bottomLayer?.paint).toEqual({ "background-color": MAP_COLORS[theme].land });
});

it("draws the base's sea at every zoom", () => {
  const seaLayer = createStyle().specification.layers.find(({ id }) => id === "base/sea");

  expect([seaLayer?.minzoom, seaLayer?.maxzoom]).toEqual([0, undefined]);
});

it("paints land between the base and a working tile source", () => {
  expectDrawingOrder(listLayerIds(ONLINE_SOURCE), ["base/lake", "online/land", "online/water"]);
});

it("draws the base's names above a region's sea and below its names", () => {
  expectDrawingOrder(listLayerIds(VECTOR_REGION), [
    "region-vector/water",
    "base/city",
    "base/uncovered-city",
    "base/country",
    "region-vector/town",
  ]);
});

describe("the base's cities at close zooms", () => {
  function getCityFilter(source: DetailSource) {
    const { layers } = createStyle(source).specification;
    return layers.filter((layer) => layer.type === "symbol").find(({ id }) => id === "base/uncovered-city")?.filter;
  }

  it("are hidden inside a source that labels them", () => {
    expect(getCityFilter(ONLINE_SOURCE)).toEqual([
      "all",
      ["!", ["within", expect.objectContaining({ type: "Polygon" })]],
    ]);
  });

  it.each([
    ["is failing", { isAvailable: false }],
    ["has no tiles at those zooms", { minZoom: 13 }],
  ])("stay inside a source that %s", (_description, changes) => {
    expect(getCityFilter({ ...ONLINE_SOURCE, ...changes })).toBeUndefined();
  });
});

it("leaves the base visible under a failing tile source", () => {
  expect(listLayerIds(createOnlineSource(WORLD_TILE_SOURCE, false))).not.toContain("online/land");
});

it("draws the roads of overlapping sources above the forests of both", () => {
  const expectedIds = ["online/forest", "region-vector/forest", "online/minor-road", "region-vector/minor-road"];

  expectDrawingOrder(listLayerIds(ONLINE_SOURCE, VECTOR_REGION), expectedIds);
});

it("draws street names above the route and below the position", () => {
  expectDrawingOrder(listLayerIds(VECTOR_REGION), ["route-anchor", "region-vector/road-name", "position-dot-anchor"]);
});

it("draws the base's names above the route", () => {
  expectDrawingOrder(listLayerIds(), ["route-anchor", "base/city"]);
});

it("draws a raster region above vector labels and below the route", () => {
  const expectedIds = ["region-vector/town", "region-raster/raster", "route-anchor"];

  expectDrawingOrder(listLayerIds(RASTER_REGION, VECTOR_REGION), expectedIds);
});

it("draws the outlines of regions below every label and raster map", () => {
  const { layers } = createStyle(ONLINE_SOURCE, VECTOR_REGION, RASTER_REGION).specification;
  const textLayerIds = layers.filter(({ type }) => type === "symbol" || type === "raster").map(({ id }) => id);

  expectDrawingOrder(
    layers.map(({ id }) => id),
    ["regionAreas-outline-anchor", ...textLayerIds],
  );
});

it("tints regions above a raster map, which hides their outlines", () => {
  expectDrawingOrder(listLayerIds(RASTER_REGION), ["region-raster/raster", "regionAreas-tint-anchor"]);
});

it("does not clip a region that crosses the antimeridian", () => {
  const { sources } = createStyle({ ...VECTOR_REGION, bounds: [177, -19, 182, -16] }).specification;

  expect(sources[VECTOR_REGION.id]).not.toHaveProperty("bounds");
});

import { createExpression, type Feature, featureFilter } from "@maplibre/maplibre-gl-style-spec";
import type { Language } from "@/domain/settings/language";
import { createLabelLayers } from "../style/label-layers";
import { MAP_COLORS } from "../style/map-colors";
import { createTerrainLayers } from "../style/terrain-layers";
import { createTransportLayers } from "../style/transport-layers";

const GLOBALS = { zoom: 16 };
const COLORS = MAP_COLORS.light;
const LAYERS = [
  ...createTerrainLayers(COLORS),
  ...createTransportLayers(COLORS),
  ...createLabelLayers(COLORS, "en", "m"),
];

function listMatchingLayerIds(sourceLayer: string, type: Feature["type"], properties: Feature["properties"]): string[] {
  return LAYERS.filter((layer) => layer["source-layer"] === sourceLayer)
    .filter(({ filter }) => featureFilter(filter, "filter").filter(GLOBALS, { type, properties }))
    .map(({ id }) => id);
}

function getPeakLabel(properties: Feature["properties"], language: Language, altitudeUnit: "m" | "ft"): unknown {
  const layer = createLabelLayers(COLORS, language, altitudeUnit).find(({ id }) => id === "peak");
  const expression = createExpression(layer?.type === "symbol" && layer.layout?.["text-field"], "text-field");
  if (expression.result === "error") throw new Error(`text-field must parse: ${JSON.stringify(expression.value)}`);
  return expression.value.evaluate(GLOBALS, { type: "Point", properties });
}

it.each([
  [{ subclass: "path" }, "easy-trail"],
  [{ subclass: "path", sac_scale: "hiking" }, "easy-trail"],
  [{ subclass: "footway", surface: "unpaved" }, "easy-trail"],
  [{ subclass: "path", sac_scale: "mountain_hiking" }, "mountain-trail"],
  [{ subclass: "footway", sac_scale: "demanding_mountain_hiking" }, "mountain-trail"],
  [{ subclass: "path", sac_scale: "alpine_hiking" }, "alpine-trail"],
  [{ subclass: "path", sac_scale: "difficult_alpine_hiking" }, "alpine-trail"],
  [{ subclass: "via_ferrata", sac_scale: "mountain_hiking" }, "alpine-trail"],
  [{ subclass: "footway" }, "pavement"],
  [{ subclass: "path", surface: "paved" }, "pavement"],
  [{ subclass: "footway", footway: "sidewalk" }, "sidewalk"],
])("draws a path with %j only as %s", (attributes, expectedId) => {
  const layerIds = listMatchingLayerIds("transportation", "LineString", { class: "path", ...attributes });

  expect(layerIds.filter((id) => !id.endsWith("-casing"))).toEqual([expectedId]);
});

it("draws water along the coastline of a region that has no sea polygons", () => {
  expect(listMatchingLayerIds("waterway", "LineString", { class: "coastline" })).toContain("coastal-water");
});

it.each([
  ["wood", "forest"],
  ["rock", "rock"],
  ["ice", "glacier"],
  ["wetland", "wetland"],
])("draws land cover of class %s as %s", (className, expectedId) => {
  expect(listMatchingLayerIds("landcover", "Polygon", { class: className })).toContain(expectedId);
});

it.each(["alpine_hut", "wilderness_hut", "shelter", "spring"])("marks a point of subclass %s", (subclass) => {
  expect(listMatchingLayerIds("poi", "Point", { subclass })).toHaveLength(1);
});

it("gives a road a casing", () => {
  expect(listMatchingLayerIds("transportation", "LineString", { class: "minor" })).toEqual([
    "minor-road-casing",
    "minor-road",
  ]);
});

it("hides indoor corridors", () => {
  expect(
    listMatchingLayerIds("transportation", "LineString", { class: "path", subclass: "footway", indoor: 1 }),
  ).toEqual([]);
});

it.each([
  ["m", "Háldi\n1324\u00A0m"],
  ["ft", "Háldi\n4344\u00A0ft"],
] as const)("labels a peak with its height in %s", (altitudeUnit, expectedLabel) => {
  expect(getPeakLabel({ name: "Háldi", ele: 1324 }, "en", altitudeUnit)).toBe(expectedLabel);
});

it("prefers the name in the app's language", () => {
  expect(getPeakLabel({ name: "Háldi", "name:fi": "Halti" }, "fi", "m")).toBe("Halti");
});

it("prefers a Latin spelling to a script that the fonts lack", () => {
  expect(getPeakLabel({ name: "富士山", "name:latin": "Fuji" }, "fi", "m")).toBe("Fuji");
});

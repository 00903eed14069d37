import { type Expression, interpolateByZoom, matchAttribute, matchClass, matchGeometry } from "./expressions";
import { createFillLayer, createLineLayer, type LayerTemplate, selectFeatures } from "./layer-builders";
import type { MapColors } from "./map-colors";

const BUILT_UP_CLASSES = ["residential", "commercial", "retail", "industrial", "railway", "school", "hospital"];
const IS_ABOVE_GROUND: Expression = ["!=", ["get", "brunnel"], "tunnel"];
const IS_INTERMITTENT: Expression = ["==", ["get", "intermittent"], 1];

function selectLandcover(className: string, minZoom = 0) {
  return selectFeatures("landcover", minZoom, matchClass(className));
}

function createLandLayers(colors: MapColors): LayerTemplate[] {
  const selectGrass = (...subclasses: string[]) =>
    selectFeatures("landcover", 0, matchAttribute("subclass", subclasses));
  return [
    createFillLayer("built-up", selectFeatures("landuse", 0, matchClass(...BUILT_UP_CLASSES)), colors.builtUp),
    createFillLayer("farmland", selectLandcover("farmland"), colors.farmland),
    createFillLayer("grass", selectLandcover("grass"), colors.grass),
    createFillLayer("scrub", selectGrass("scrub", "heath"), colors.scrub),
    createFillLayer("park", selectGrass("park", "garden", "golf_course"), colors.park),
    createFillLayer("pitch", selectFeatures("landuse", 12, matchClass("pitch", "stadium", "cemetery")), colors.park),
    createFillLayer("forest", selectLandcover("wood"), colors.forest),
    createFillLayer("sand", selectLandcover("sand"), colors.sand),
    createFillLayer("rock", selectLandcover("rock"), colors.rock),
    { id: "rock-pattern", type: "fill", ...selectLandcover("rock", 12), paint: { "fill-pattern": "rock-pattern" } },
    createFillLayer("wetland", selectLandcover("wetland"), colors.wetland),
    {
      id: "wetland-pattern",
      type: "fill",
      ...selectLandcover("wetland", 11),
      paint: { "fill-pattern": "wetland-pattern" },
    },
    createFillLayer("glacier", selectLandcover("ice"), colors.glacier),
    createLineLayer("glacier-outline", selectLandcover("ice", 10), { color: colors.glacierOutline, width: 1 }),
    createLineLayer("protected-area", selectFeatures("park", 9, matchGeometry("Polygon")), {
      color: colors.protectedArea,
      width: interpolateByZoom({ 9: 1, 16: 5 }),
      opacity: 0.3,
    }),
  ];
}

function createWaterLayers(colors: MapColors): LayerTemplate[] {
  const isStream = matchClass("stream", "ditch", "drain");
  const streamOptions = { color: colors.waterway, width: interpolateByZoom({ 12: 0.6, 14: 1.1, 18: 3.5 }) };
  return [
    createLineLayer(
      "stream",
      selectFeatures("waterway", 12, isStream, IS_ABOVE_GROUND, ["!", IS_INTERMITTENT]),
      streamOptions,
    ),
    createLineLayer("intermittent-stream", selectFeatures("waterway", 13, isStream, IS_ABOVE_GROUND, IS_INTERMITTENT), {
      ...streamOptions,
      dashes: [5, 2],
    }),
    createLineLayer(
      "river",
      selectFeatures("waterway", 8, matchClass("river", "canal", "coastline"), IS_ABOVE_GROUND),
      {
        color: colors.waterway,
        width: interpolateByZoom({ 8: 0.8, 13: 2, 18: 7 }),
      },
    ),
    createFillLayer("water", selectFeatures("water", 0, IS_ABOVE_GROUND), colors.water),
  ];
}

/** Everything below the roads. */
export function createTerrainLayers(colors: MapColors): LayerTemplate[] {
  const countryBoundaries = selectFeatures(
    "boundary",
    0,
    ["==", ["get", "admin_level"], 2],
    ["!=", ["get", "maritime"], 1],
  );
  return [
    // A region that version 1.0.0 built may have only a coastline, with the sea to its right.
    {
      id: "coastal-water",
      type: "line",
      ...selectFeatures("waterway", 9, matchClass("coastline")),
      layout: { "line-join": "round" },
      paint: { "line-color": colors.water, "line-width": 16, "line-offset": 4, "line-blur": 8 },
    },
    ...createLandLayers(colors),
    ...createWaterLayers(colors),
    {
      id: "cliff",
      type: "line",
      ...selectFeatures("mountain_peak", 13, matchClass("cliff")),
      paint: { "line-pattern": "cliff", "line-width": interpolateByZoom({ 13: 6, 16: 10 }) },
    },
    // A wide, faint band cannot be mistaken for a trail.
    createLineLayer("country-boundary", countryBoundaries, {
      color: colors.boundary,
      width: interpolateByZoom({ 6: 1.5, 10: 2, 13: 4, 16: 8 }),
      opacity: interpolateByZoom({ 8: 0.7, 10: 0.5, 13: 0.35 }),
    }),
    createLineLayer("runway", selectFeatures("aeroway", 10, matchClass("runway"), matchGeometry("LineString")), {
      color: colors.buildingOutline,
      width: interpolateByZoom({ 10: 1.5, 18: 60 }),
    }),
    createFillLayer(
      "pedestrian-area",
      selectFeatures("transportation", 13, matchGeometry("Polygon"), matchClass("path", "pier"), IS_ABOVE_GROUND),
      colors.pedestrianArea,
    ),
    createFillLayer("building", selectFeatures("building", 13), colors.building),
    createLineLayer("building-outline", selectFeatures("building", 15), { color: colors.buildingOutline, width: 0.7 }),
  ];
}

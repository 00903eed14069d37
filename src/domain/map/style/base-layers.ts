import type { Polygon } from "geojson";
import type { Language } from "@/domain/settings/language";
import { type Expression, getLocalizedName, interpolateByZoom } from "./expressions";
import {
  createFillLayer,
  createLabelLayer,
  createLineLayer,
  type FeatureSelection,
  type LayerTemplate,
  selectFeatures,
} from "./layer-builders";
import type { MapColors } from "./map-colors";

/** The base's rivers and borders can be kilometres out, which would mislead at a walking scale. */
const LINE_MAX_ZOOM = 10;

/** From this zoom, the base's coast and lakes are visibly wrong beside detail, which therefore covers the whole base. */
export const BASE_COVER_MIN_ZOOM = 9;

/** Above this zoom, a city is wider than the screen. */
const CITY_MAX_ZOOM = 12;

function createCityLayer(id: string, selection: FeatureSelection, colors: MapColors, language: Language) {
  return createLabelLayer(id, selection, {
    text: getLocalizedName(language),
    size: interpolateByZoom({ 3: 11, 7: ["match", ["get", "minZoom"], 3, 16, 13] }),
    color: colors.label,
    haloColor: colors.halo,
    layout: {
      "symbol-sort-key": ["get", "minZoom"],
      "icon-image": "city",
      "text-anchor": "bottom",
      "text-offset": [0, -0.6],
      "text-padding": 6,
    },
  });
}

/** The bundled world. Its areas have no `maxzoom`, so they show wherever detail is missing. */
export function createBaseLayers(colors: MapColors): LayerTemplate[] {
  return [
    createFillLayer("sea", selectFeatures("sea", 0), colors.water),
    createLineLayer(
      "river",
      { ...selectFeatures("river", 3), maxzoom: LINE_MAX_ZOOM },
      {
        color: colors.water,
        width: interpolateByZoom({ 3: 0.8, 9: 2.5 }),
      },
    ),
    createFillLayer("lake", selectFeatures("lake", 0), colors.water),
    createLineLayer(
      "border",
      { ...selectFeatures("border", 0), maxzoom: LINE_MAX_ZOOM },
      {
        color: colors.boundary,
        width: interpolateByZoom({ 0: 0.5, 6: 1.2 }),
      },
    ),
  ];
}

/**
 * These lie above detail, whose land and sea would hide parts of them. From `BASE_COVER_MIN_ZOOM`, the cities inside
 * `coveredAreas` are left to the detail's own labels.
 */
export function createBaseLabelLayers(colors: MapColors, language: Language, coveredAreas: Polygon[]): LayerTemplate[] {
  const uncoveredConditions = coveredAreas.map((area): Expression => ["!", ["within", area]]);
  const uncoveredCities = selectFeatures("city", BASE_COVER_MIN_ZOOM, ...uncoveredConditions);
  return [
    createCityLayer("city", { ...selectFeatures("city", 3), maxzoom: BASE_COVER_MIN_ZOOM }, colors, language),
    createCityLayer("uncovered-city", { ...uncoveredCities, maxzoom: CITY_MAX_ZOOM }, colors, language),
    createLabelLayer(
      "country",
      { ...selectFeatures("country", 1), maxzoom: 7 },
      {
        text: getLocalizedName(language),
        size: interpolateByZoom({ 1: 10, 6: 15 }),
        color: colors.minorLabel,
        haloColor: colors.halo,
        font: "bold",
        layout: { "symbol-sort-key": ["get", "minZoom"], "text-transform": "uppercase", "text-letter-spacing": 0.1 },
      },
    ),
  ];
}

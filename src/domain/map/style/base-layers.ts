import type { Language } from "@/domain/settings/language";
import { getLocalizedName, interpolateByZoom } from "./expressions";
import {
  createFillLayer,
  createLabelLayer,
  createLineLayer,
  type LayerTemplate,
  selectFeatures,
} from "./layer-builders";
import type { MapColors } from "./map-colors";

/** The base's rivers and borders can be kilometres out, which would mislead at a walking scale. */
const LINE_MAX_ZOOM = 10;

/** From this zoom, the base's coast and lakes are visibly wrong beside detail, which therefore covers the whole base. */
export const BASE_COVER_MIN_ZOOM = 9;

/** Above this zoom, a region's own label no longer displaces the base's, which the region's edge would cut in two. */
const CITY_MAX_ZOOM = 12;

function createCityLayer(id: string, minZoom: number, maxZoom: number, colors: MapColors, language: Language) {
  return createLabelLayer(
    id,
    { ...selectFeatures("city", minZoom), maxzoom: maxZoom },
    {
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
    },
  );
}

/** The bundled world. Its areas have no `maxzoom`, so they show wherever detail is missing. */
export function createBaseLayers(colors: MapColors, language: Language): LayerTemplate[] {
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
    createCityLayer("covered-city", BASE_COVER_MIN_ZOOM, CITY_MAX_ZOOM, colors, language),
  ];
}

/** For zooms below `BASE_COVER_MIN_ZOOM`. They lie above detail, whose sea and forests would hide parts of them. */
export function createBaseLabelLayers(colors: MapColors, language: Language): LayerTemplate[] {
  return [
    createCityLayer("city", 3, BASE_COVER_MIN_ZOOM, colors, language),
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

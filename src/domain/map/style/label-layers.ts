import { groups } from "d3-array";
import type { Language } from "@/domain/settings/language";
import type { Settings } from "@/domain/settings/settings";
import { METRES_PER_UNIT } from "@/domain/units/units";
import {
  type Expression,
  getLocalizedName,
  interpolateByZoom,
  matchAttribute,
  matchClass,
  matchGeometry,
} from "./expressions";
import { createLabelLayer, type LayerTemplate, selectFeatures } from "./layer-builders";
import type { MapColors } from "./map-colors";
import { LANDMARK_POI_TYPES, OVERNIGHT_POI_TYPES, type PoiType, SERVICE_POI_TYPES } from "./poi-types";

const BY_RANK = { "symbol-sort-key": ["to-number", ["get", "rank"]] as Expression };
const ALONG_LINE = { "symbol-placement": "line", "text-pitch-alignment": "viewport", "text-max-angle": 35 } as const;

function createPoiLayers(id: string, poiTypes: PoiType[], colors: MapColors, name: Expression): LayerTemplate[] {
  const layers = groups(poiTypes, (type) => type.minZoom).map(([minZoom, types]) => {
    const mapSubclass = (getValue: (type: PoiType) => string, defaultValue: string) =>
      types.reduce<Expression | string>(
        (fallback, type) => ["match", ["get", "subclass"], type.subclasses, getValue(type), fallback],
        defaultValue,
      );
    const subclasses = types.flatMap((type) => type.subclasses);
    return createLabelLayer(
      `${id}-z${minZoom}`,
      selectFeatures("poi", minZoom, matchAttribute("subclass", subclasses)),
      {
        text: ["step", ["zoom"], "", 12, name],
        size: 11,
        color: mapSubclass((type) => colors[type.color], colors.label),
        haloColor: colors.halo,
        layout: {
          ...BY_RANK,
          "icon-image": mapSubclass((type) => type.icon, ""),
          "icon-padding": 4,
          "text-variable-anchor": ["bottom", "top", "left", "right"],
          "text-radial-offset": 1.2,
          "text-justify": "auto",
          "text-optional": true,
        },
      },
    );
  });
  return layers.reverse();
}

function createPeakLayers(
  colors: MapColors,
  name: Expression,
  altitudeUnit: Settings["altitudeUnit"],
): LayerTemplate[] {
  const altitude: Expression = ["round", ["/", ["to-number", ["get", "ele"], 0], METRES_PER_UNIT[altitudeUnit]]];
  const text: Expression = [
    "case",
    ["has", "ele"],
    ["concat", name, ["case", ["==", name, ""], "", "\n"], ["to-string", altitude], `\u00A0${altitudeUnit}`],
    name,
  ];
  const createLayer = (icon: string, minZoom: number, condition: Expression) =>
    createLabelLayer(icon, selectFeatures("mountain_peak", minZoom, condition), {
      text,
      size: interpolateByZoom({ 10: 10.5, 14: 12 }),
      color: colors.terrainLabel,
      haloColor: colors.halo,
      layout: {
        // By rank, then by height: one rank outweighs any difference in metres.
        "symbol-sort-key": ["-", ["*", 10_000, BY_RANK["symbol-sort-key"]], ["to-number", ["get", "ele"], 0]],
        "icon-image": icon,
        "text-anchor": "top",
        "text-offset": [0, 0.65],
        "text-padding": interpolateByZoom({ 10: 14, 13: 4 }),
      },
    });
  return [createLayer("saddle", 13, matchClass("saddle")), createLayer("peak", 9, matchClass("peak", "volcano"))];
}

/** In ascending priority: the renderer places the labels of the last layer first. */
export function createLabelLayers(
  colors: MapColors,
  language: Language,
  altitudeUnit: Settings["altitudeUnit"],
): LayerTemplate[] {
  const name = getLocalizedName(language);
  const minor = { text: name, size: 11, color: colors.minorLabel, haloColor: colors.halo };
  const water = { ...minor, color: colors.waterLabel, font: "italic" } as const;
  const settlement = { ...minor, color: colors.label, layout: { ...BY_RANK, "text-padding": 4 } };
  const isPath = matchClass("path", "track");
  return [
    createLabelLayer("house-number", selectFeatures("housenumber", 17), {
      ...minor,
      text: ["get", "housenumber"],
      size: 10,
    }),
    createLabelLayer(
      "locality",
      selectFeatures("place", 14, matchClass("locality", "isolated_dwelling", "farm", "islet")),
      {
        ...minor,
        font: "italic",
        layout: { "text-padding": 16 },
      },
    ),
    createLabelLayer("protected-area-name", selectFeatures("park", 9, matchGeometry("Point")), {
      ...water,
      color: colors.natureLabel,
    }),
    createLabelLayer("waterway-name", selectFeatures("waterway", 12), { ...water, layout: ALONG_LINE }),
    createLabelLayer("water-line-name", selectFeatures("water_name", 0, matchGeometry("LineString")), {
      ...water,
      size: 12,
      layout: ALONG_LINE,
    }),
    createLabelLayer("water-name", selectFeatures("water_name", 0, matchGeometry("Point")), { ...water, size: 12 }),
    createLabelLayer("path-name", selectFeatures("transportation_name", 14, isPath), {
      ...minor,
      color: colors.terrainLabel,
      layout: { ...ALONG_LINE, "text-offset": [0, 0.8] },
    }),
    ...createPoiLayers("service", SERVICE_POI_TYPES, colors, name),
    createLabelLayer("road-name", selectFeatures("transportation_name", 13, ["!", isPath]), {
      ...minor,
      size: interpolateByZoom({ 13: 10, 18: 13 }),
      layout: ALONG_LINE,
    }),
    createLabelLayer(
      "district",
      {
        ...selectFeatures("place", 12, matchClass("hamlet", "suburb", "quarter", "neighbourhood", "island")),
        maxzoom: 17,
      },
      { ...settlement, color: colors.minorLabel, size: interpolateByZoom({ 12: 11.5, 15: 14 }) },
    ),
    ...createPoiLayers("landmark", LANDMARK_POI_TYPES, colors, name),
    ...createPeakLayers(colors, name, altitudeUnit),
    ...createPoiLayers("overnight", OVERNIGHT_POI_TYPES, colors, name),
    createLabelLayer(
      "village",
      { ...selectFeatures("place", 9, matchClass("village")), maxzoom: 16 },
      { ...settlement, size: interpolateByZoom({ 10: 12, 14: 16 }) },
    ),
    createLabelLayer(
      "town",
      { ...selectFeatures("place", 0, matchClass("city", "town")), maxzoom: 15 },
      { ...settlement, font: "bold", size: interpolateByZoom({ 6: 12, 10: 15, 14: 19 }) },
    ),
  ];
}

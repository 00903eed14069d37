import { type Expression, interpolateByZoom, matchAttribute, matchClass, matchGeometry } from "./expressions";
import { createLineLayer, type LayerTemplate, selectFeatures } from "./layer-builders";
import type { MapColors } from "./map-colors";

/** Dash and gap lengths in line widths; a track is solid. Each kind differs in pattern as well as in colour. */
export const TRAIL_DASHES = {
  easyTrail: [4, 1.5],
  mountainTrail: [2.2, 1.3],
  alpineTrail: [1, 1.2],
  track: undefined,
};

const IS_TUNNEL: Expression = ["==", ["get", "brunnel"], "tunnel"];
const IS_SIDEWALK: Expression = ["any", ["has", "footway"], ["==", ["get", "subclass"], "platform"]];
const IS_MOUNTAIN_GRADE = matchAttribute("sac_scale", ["mountain_hiking", "demanding_mountain_hiking"]);
const IS_ALPINE_GRADE: Expression = [
  "any",
  matchAttribute("sac_scale", ["alpine_hiking", "demanding_alpine_hiking", "difficult_alpine_hiking"]),
  ["==", ["get", "subclass"], "via_ferrata"],
];
/** Any other way of class `path` is a pavement. */
const IS_TRAIL: Expression = [
  "any",
  ["has", "sac_scale"],
  ["all", matchAttribute("subclass", ["path", "bridleway", "via_ferrata"]), ["!=", ["get", "surface"], "paved"]],
  ["all", ["==", ["get", "subclass"], "footway"], ["==", ["get", "surface"], "unpaved"]],
];
const IS_PAVEMENT: Expression = ["all", matchClass("path"), ["!", IS_TRAIL]];
const IS_PEDESTRIAN_STREET: Expression = ["==", ["get", "subclass"], "pedestrian"];

interface RoadType {
  id: string;
  condition: Expression;
  color: "pavement" | "minorRoad" | "mainRoad" | "majorRoad";
  /** The road appears at the lowest zoom listed. */
  widthsByZoom: Record<number, number>;
}

/** In drawing order. */
const ROAD_TYPES: RoadType[] = [
  { id: "sidewalk", condition: ["all", IS_PAVEMENT, IS_SIDEWALK], color: "pavement", widthsByZoom: { 16: 1.2, 19: 6 } },
  {
    id: "pavement",
    condition: ["all", IS_PAVEMENT, ["!", IS_SIDEWALK]],
    color: "pavement",
    widthsByZoom: { 14: 0.8, 16: 1.8, 19: 7 },
  },
  {
    id: "service-road",
    condition: ["any", matchClass("service", "busway", "pier"), IS_PEDESTRIAN_STREET],
    color: "minorRoad",
    widthsByZoom: { 13: 0.6, 16: 3.5, 19: 16 },
  },
  { id: "minor-road", condition: matchClass("minor"), color: "minorRoad", widthsByZoom: { 11: 0.5, 14: 2.6, 19: 30 } },
  {
    id: "main-road",
    condition: matchClass("secondary", "tertiary"),
    color: "mainRoad",
    widthsByZoom: { 9: 1, 14: 4.2, 19: 36 },
  },
  {
    id: "major-road",
    condition: matchClass("motorway", "trunk", "primary"),
    color: "majorRoad",
    widthsByZoom: { 6: 0.6, 10: 2.2, 14: 5, 19: 40 },
  },
];

function selectWays(minZoom: number, ...conditions: Expression[]) {
  const isOutdoors: Expression = ["!=", ["get", "indoor"], 1];
  return selectFeatures("transportation", minZoom, matchGeometry("LineString"), isOutdoors, ...conditions);
}

function createRoadLayers(colors: MapColors): LayerTemplate[] {
  const roads = ROAD_TYPES.map(({ id, condition, color, widthsByZoom }) => {
    const selection = selectWays(Number(Object.keys(widthsByZoom)[0]), condition, ["!", IS_TUNNEL]);
    const casingWidths = Object.entries(widthsByZoom).map(([zoom, width]) => [zoom, width * 1.05 + 1.1] as const);
    return {
      casing: createLineLayer(`${id}-casing`, selection, {
        color: colors[`${color}Casing`],
        width: interpolateByZoom(Object.fromEntries(casingWidths)),
      }),
      line: createLineLayer(id, selection, { color: colors[color], width: interpolateByZoom(widthsByZoom) }),
    };
  });
  // With every casing below every line, roads merge at junctions.
  return [...roads.map(({ casing }) => casing), ...roads.map(({ line }) => line)];
}

function createTrailLayers(colors: MapColors): LayerTemplate[] {
  const width = interpolateByZoom({ 11: 0.9, 13: 1.3, 16: 1.7, 19: 3.5 });
  const selectTrails = (...conditions: Expression[]) => selectWays(11, matchClass("path"), IS_TRAIL, ...conditions);
  const getOptions = (kind: keyof typeof TRAIL_DASHES) => ({ color: colors[kind], width, dashes: TRAIL_DASHES[kind] });
  return [
    createLineLayer("trail-casing", selectWays(13, ["any", matchClass("track"), IS_TRAIL]), {
      color: colors.trailCasing,
      width: interpolateByZoom({ 13: 2.8, 16: 3.8, 19: 7 }),
      opacity: 0.6,
    }),
    createLineLayer("track", selectWays(12, matchClass("track")), getOptions("track")),
    createLineLayer(
      "easy-trail",
      selectTrails(["!", IS_MOUNTAIN_GRADE], ["!", IS_ALPINE_GRADE]),
      getOptions("easyTrail"),
    ),
    createLineLayer(
      "mountain-trail",
      selectTrails(IS_MOUNTAIN_GRADE, ["!", IS_ALPINE_GRADE]),
      getOptions("mountainTrail"),
    ),
    createLineLayer("alpine-trail", selectTrails(IS_ALPINE_GRADE), getOptions("alpineTrail")),
  ];
}

export function createTransportLayers(colors: MapColors): LayerTemplate[] {
  const roadTunnels = selectWays(
    11,
    IS_TUNNEL,
    matchClass("motorway", "trunk", "primary", "secondary", "tertiary", "minor"),
  );
  const selectRailways = (minZoom: number) => selectWays(minZoom, matchClass("rail"), ["!", IS_TUNNEL]);
  return [
    createLineLayer("ferry", selectWays(9, matchClass("ferry")), {
      color: colors.waterway,
      width: 1.2,
      dashes: [5, 4],
    }),
    createLineLayer("road-tunnel", roadTunnels, {
      color: colors.railway,
      width: interpolateByZoom({ 11: 1, 19: 12 }),
      dashes: [1.5, 1],
      opacity: 0.4,
    }),
    ...createTrailLayers(colors),
    ...createRoadLayers(colors),
    createLineLayer("steps", selectWays(15, ["==", ["get", "subclass"], "steps"], ["!", IS_TUNNEL]), {
      color: colors.railway,
      width: interpolateByZoom({ 15: 2, 19: 7 }),
      dashes: [0.4, 0.5],
    }),
    createLineLayer("tramway", selectWays(14, matchClass("transit"), ["!", IS_TUNNEL]), {
      color: colors.railway,
      width: interpolateByZoom({ 14: 0.4, 19: 1.5 }),
      opacity: 0.7,
    }),
    createLineLayer("railway", selectRailways(8), {
      color: colors.railway,
      width: interpolateByZoom({ 8: 0.7, 14: 2, 19: 5 }),
    }),
    createLineLayer("railway-dashes", selectRailways(14), {
      color: colors.land,
      width: interpolateByZoom({ 14: 1, 19: 3 }),
      dashes: [6, 6],
    }),
    createLineLayer("aerialway", selectWays(12, matchClass("aerialway")), {
      color: colors.minorLabel,
      width: 1,
      dashes: [12, 2, 2, 2],
    }),
  ];
}

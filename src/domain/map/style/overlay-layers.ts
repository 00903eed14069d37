import type { FeatureCollection } from "geojson";
import { MAP_FONTS } from "@/domain/map/map-assets";
import type { Expression } from "./expressions";
import { createLineLayer, type LayerTemplate } from "./layer-builders";
import type { MapColors } from "./map-colors";

/** In drawing order. Each is one GeoJSON source. */
export const OVERLAY_IDS = [
  "regionAreas",
  "dimmedTrace",
  "storedTrace",
  "route",
  "offPathRoute",
  "activeTraceHistory",
  "activeTraceTail",
  "traceEnds",
  "waypoints",
  "cursor",
  "position",
  "destination",
  "droppedPin",
] as const;

export type OverlayId = (typeof OVERLAY_IDS)[number];
export type OverlayFeatures = Partial<Record<OverlayId, FeatureCollection>>;
export type OverlayLayer = LayerTemplate & { source: OverlayId };
type SymbolLayer = Extract<OverlayLayer, { type: "symbol" }>;

const CASING_WIDTH = 2;

/** Below this zoom, nearby waypoints overlap, and one's name would appear under another's icon. */
const WAYPOINT_NAME_MIN_ZOOM = 11;

/** The style has a hidden layer of this id, below which a renderer inserts `layer`. */
export function getAnchorId(layer: OverlayLayer): string {
  return `${layer.id}-anchor`;
}

/** Every casing lies below every line, so that `sources` join without a seam. */
function createCasedLines(sources: OverlayId[], color: string, width: number, colors: MapColors): OverlayLayer[] {
  const casingOptions = { color: colors.overlayCasing, width: width + 2 * CASING_WIDTH };
  return [
    ...sources.map((source) => ({ source, ...createLineLayer(`${source}-casing`, {}, casingOptions) })),
    ...sources.map((source) => ({ source, ...createLineLayer(source, {}, { color, width }) })),
  ];
}

function createIconLayer(source: OverlayId, icon: string | Expression, anchor: "center" | "bottom"): SymbolLayer {
  return {
    id: source,
    source,
    type: "symbol",
    layout: { "icon-image": icon, "icon-anchor": anchor, "icon-allow-overlap": true },
  };
}

function addLabels(layer: SymbolLayer, text: Expression, color: string, colors: MapColors): SymbolLayer {
  return {
    ...layer,
    layout: {
      ...layer.layout,
      "text-field": text,
      // The Android bridge reads any array that starts with a string as an expression.
      "text-font": ["literal", [MAP_FONTS.bold]],
      "text-size": 12,
      "text-anchor": "top",
      "text-offset": [0, layer.layout?.["icon-anchor"] === "center" ? 1.15 : 0.2],
      "text-optional": true,
    },
    paint: { "text-color": color, "text-halo-color": colors.halo, "text-halo-width": 1.5 },
  };
}

function getDotPaint(color: string, strokeColor: string) {
  return { "circle-radius": 8, "circle-color": color, "circle-stroke-width": 3, "circle-stroke-color": strokeColor };
}

function getHaloPaint(color: string) {
  return { "circle-radius": 18, "circle-color": color, "circle-opacity": 0.2 };
}

function createPositionLayers(colors: MapColors): OverlayLayer[] {
  const selectPart = (part: string) => ({
    id: `position-${part}`,
    source: "position" as const,
    filter: ["==", ["get", "part"], part] as Expression,
  });
  return [
    { ...selectPart("accuracy"), type: "fill", paint: { "fill-color": colors.position, "fill-opacity": 0.15 } },
    { ...selectPart("dot"), id: "position-halo", type: "circle", paint: getHaloPaint(colors.position) },
    {
      ...selectPart("course"),
      type: "symbol",
      layout: {
        "icon-image": "course",
        "icon-rotate": ["get", "courseDeg"],
        "icon-rotation-alignment": "map",
        "icon-pitch-alignment": "viewport",
        "icon-size": 1.25,
        "icon-allow-overlap": true,
        "icon-ignore-placement": true,
      },
    },
    { ...selectPart("dot"), type: "circle", paint: getDotPaint(colors.position, colors.positionRing) },
    { ...selectPart("stale-dot"), type: "circle", paint: getDotPaint(colors.inactive, colors.positionRing) },
  ];
}

/** The outline lies below all text, and so below raster maps. The tint shows a region's extent on those too. */
export function createRegionAreaLayers(colors: MapColors): { outline: OverlayLayer; tint: OverlayLayer } {
  const source = "regionAreas";
  const color: Expression = ["case", ["get", "isInstalled"], colors.storedTrace, colors.inactive];
  return {
    outline: { source, ...createLineLayer("regionAreas-outline", {}, { color, width: 2 }) },
    tint: { source, id: "regionAreas-tint", type: "fill", paint: { "fill-color": color, "fill-opacity": 0.08 } },
  };
}

export function createLineOverlayLayers(colors: MapColors): OverlayLayer[] {
  return [
    ...createCasedLines(["dimmedTrace"], colors.inactive, 2.5, colors),
    ...createCasedLines(["storedTrace"], colors.storedTrace, 5, colors),
    ...createCasedLines(["route"], colors.route, 9, colors),
    {
      id: "route-direction",
      source: "route",
      type: "symbol",
      layout: {
        "symbol-placement": "line",
        "symbol-spacing": 60,
        "icon-image": "route-direction",
        "icon-allow-overlap": true,
        "icon-ignore-placement": true,
      },
    },
    {
      source: "offPathRoute",
      ...createLineLayer("offPathRoute", {}, { color: colors.route, width: 6, dashes: [1.5, 1] }),
    },
    ...createCasedLines(["activeTraceHistory", "activeTraceTail"], colors.activeTrace, 5, colors),
  ];
}

export function createMarkerOverlayLayers(colors: MapColors): OverlayLayer[] {
  const waypointName: Expression = ["step", ["zoom"], "", WAYPOINT_NAME_MIN_ZOOM, ["get", "name"]];
  return [
    createIconLayer("traceEnds", ["get", "icon"], "center"),
    addLabels(createIconLayer("waypoints", ["get", "icon"], "center"), waypointName, colors.waypoint, colors),
    { id: "cursor-halo", source: "cursor", type: "circle", paint: getHaloPaint(colors.accent) },
    { id: "cursor", source: "cursor", type: "circle", paint: getDotPaint(colors.accent, colors.overlayCasing) },
    ...createPositionLayers(colors),
    addLabels(createIconLayer("destination", "destination", "bottom"), ["get", "name"], colors.accent, colors),
    createIconLayer("droppedPin", "dropped-pin", "bottom"),
  ];
}

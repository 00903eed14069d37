import type { LayerSpecification, SourceSpecification, StyleSpecification } from "@maplibre/maplibre-gl-style-spec";
import type { Feature } from "geojson";
import type { DetailSource } from "@/domain/map/detail-sources";
import { BASE_MAX_ZOOM, type MapAssets } from "@/domain/map/map-assets";
import { createBoundsPolygon } from "@/domain/map/overlay-features";
import type { Language } from "@/domain/settings/language";
import type { Settings } from "@/domain/settings/settings";
import { BASE_COVER_MIN_ZOOM, createBaseLabelLayers, createBaseLayers } from "./base-layers";
import { createLabelLayers } from "./label-layers";
import type { LayerTemplate } from "./layer-builders";
import { MAP_COLORS, type MapColors, type MapTheme } from "./map-colors";
import {
  createLineOverlayLayers,
  createMarkerOverlayLayers,
  createRegionAreaLayers,
  getAnchorId,
  type OverlayLayer,
} from "./overlay-layers";
import { createTerrainLayers } from "./terrain-layers";
import { createTransportLayers } from "./transport-layers";

const RASTER_TILE_SIZE = 256;

export interface MapStyleOptions {
  assets: MapAssets;
  theme: MapTheme;
  language: Language;
  altitudeUnit: Settings["altitudeUnit"];
  /** In drawing order. */
  detailSources: DetailSource[];
}

export interface MapStyle {
  specification: StyleSpecification;
  /** In drawing order. They are not in `specification`, because a change to that reloads the whole map. */
  overlayLayers: OverlayLayer[];
}

function createSource({ format, location, bounds, minZoom, maxZoom }: DetailSource): SourceSpecification {
  const [west, , east] = bounds;
  // MapLibre clamps `bounds` to ±180, which would cut off a source that crosses the antimeridian.
  const range = { minzoom: minZoom, maxzoom: maxZoom, ...(west >= -180 && east <= 180 && { bounds }) };
  return format === "vector"
    ? { type: "vector", ...location, ...range }
    : { type: "raster", ...location, ...range, tileSize: RASTER_TILE_SIZE };
}

function createCoverageFeature(source: DetailSource): Feature {
  return { type: "Feature", properties: { sourceId: source.id }, geometry: createBoundsPolygon(source.bounds) };
}

/** OpenMapTiles has sea polygons but no land polygons, so land is painted over the base. */
function createLandCover({ id, minZoom }: DetailSource, colors: MapColors): LayerSpecification {
  return {
    id: `${id}/land`,
    type: "fill",
    source: "coverage",
    minzoom: Math.max(minZoom, BASE_COVER_MIN_ZOOM),
    filter: ["==", ["get", "sourceId"], id],
    // An antialiased edge would show as a line between the region's sea and the base's.
    paint: { "fill-color": colors.land, "fill-antialias": false },
  };
}

/** Sources alternate within each template, so where two overlap, neither's forest covers the other's roads. */
function assignSources(templates: LayerTemplate[], sourceIds: string[]): LayerSpecification[] {
  return templates.flatMap((template) =>
    sourceIds.map((source) => ({ ...template, id: `${source}/${template.id}`, source })),
  );
}

function createAnchor(layer: OverlayLayer): LayerSpecification {
  return { id: getAnchorId(layer), type: "background", layout: { visibility: "none" } };
}

export function createMapStyle({ assets, theme, language, altitudeUnit, detailSources }: MapStyleOptions): MapStyle {
  const colors = MAP_COLORS[theme];
  const vectorSources = detailSources.filter(({ format }) => format === "vector");
  const vectorSourceIds = vectorSources.map(({ id }) => id);
  const availableSources = vectorSources.filter(({ isAvailable }) => isAvailable);
  const coveredAreas = availableSources
    .filter(({ minZoom }) => minZoom <= BASE_COVER_MIN_ZOOM)
    .map(({ bounds }) => createBoundsPolygon(bounds));
  const regionAreas = createRegionAreaLayers(colors);
  const lineOverlays = createLineOverlayLayers(colors);
  const markerOverlays = createMarkerOverlayLayers(colors);

  const lineAnchors = [regionAreas.tint, ...lineOverlays].map(createAnchor);
  const labels = [
    ...assignSources(createBaseLabelLayers(colors, language, coveredAreas), ["base"]),
    ...assignSources(createLabelLayers(colors, language, altitudeUnit), vectorSourceIds),
  ];
  const rasters = detailSources
    .filter(({ format }) => format === "raster")
    .map(({ id }): LayerSpecification => ({ id: `${id}/raster`, type: "raster", source: id }));

  const specification: StyleSpecification = {
    version: 8,
    glyphs: `${assets.resourcesUrl}fonts/{fontstack}/{range}.pbf`,
    sprite: `${assets.resourcesUrl}sprites/${theme}`,
    transition: { duration: 0 },
    sources: {
      base: { type: "vector", url: assets.baseTilesUrl, maxzoom: BASE_MAX_ZOOM },
      coverage: {
        type: "geojson",
        data: { type: "FeatureCollection", features: vectorSources.map(createCoverageFeature) },
      },
      ...Object.fromEntries(detailSources.map((source) => [source.id, createSource(source)])),
    },
    layers: [
      // This is all that shows until the first tiles have loaded.
      { id: "land", type: "background", paint: { "background-color": colors.land } },
      ...assignSources(createBaseLayers(colors), ["base"]),
      ...availableSources.map((source) => createLandCover(source, colors)),
      ...assignSources([...createTerrainLayers(colors), ...createTransportLayers(colors)], vectorSourceIds),
      createAnchor(regionAreas.outline),
      // Street names stay readable on a route, except that a raster map, which has its own labels, must cover ours.
      ...(rasters.length > 0 ? [...labels, ...rasters, ...lineAnchors] : [...lineAnchors, ...labels]),
      ...markerOverlays.map(createAnchor),
    ],
  };
  return { specification, overlayLayers: [regionAreas.outline, regionAreas.tint, ...lineOverlays, ...markerOverlays] };
}

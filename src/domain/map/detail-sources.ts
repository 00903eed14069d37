import { sort } from "d3-array";
import {
  type Bounds,
  containsPoint,
  doBoundsIntersect,
  extendBounds,
  getBoundsAreaDeg2,
  getDistanceToBoundsDeg,
} from "@/domain/geo/bounds";
import type { Coordinates } from "@/domain/geo/coordinates";
import type { Region } from "@/domain/regions/region";
import { doesCoverageIntersect, type TileCoverage } from "@/domain/regions/tile-coverage";
import type { TileSource } from "@/domain/regions/tile-source";
import { BASE_MAX_ZOOM } from "./map-assets";

/** Each vector source adds a copy of every detail layer to the style. */
export const MAX_DRAWN_REGION_COUNT = 8;

/** A user who zooms out until a region fills less of the view than this is looking at its surroundings. */
const MIN_REGION_VIEW_FRACTION = 0.25;

/** The lowest zoom for which the base has no tiles of its own. */
export const DETAIL_MIN_ZOOM = BASE_MAX_ZOOM + 1;

/** MapLibre draws 256-pixel raster tiles from this far below their own zoom. */
const MAX_UNDERZOOM = 1.5;

const BASE_CREDIT = "Natural Earth, GeoNames";
const VECTOR_SCHEMA_CREDIT = "© OpenMapTiles © OpenStreetMap contributors";

/** An installed region or the configured tile source. */
export interface DetailSource extends Pick<Region, "id" | "format" | "bounds" | "minZoom" | "maxZoom" | "attribution"> {
  location: { url: string } | { tiles: string[]; scheme: "xyz" | "tms" };
  /** False while the tile source fails. Tiles that the renderer has cached are still drawn. */
  isAvailable: boolean;
}

type Tileset = Pick<Region, "format" | "bounds" | "minZoom">;

export type MissingDetailCause = "notCovered" | "tileSourceNotAllowed" | "tileSourceFailing" | "zoomTooLow";

export interface MapFocus {
  center: Coordinates;
  zoom: number;
  /** The visible area, when the user has moved the map there. Null while the map follows something. */
  browsedBounds: Bounds | null;
}

export function createRegionSource(region: Region, filePath: string): DetailSource {
  const { id, format, bounds, minZoom, maxZoom, attribution } = region;
  const location = { url: `mbtiles://${encodeURI(filePath)}` };
  return { id: `region-${id}`, format, bounds, minZoom, maxZoom, attribution, location, isAvailable: true };
}

export function createOnlineSource(tileSource: TileSource, isAvailable: boolean): DetailSource {
  const { urlTemplate, scheme, format, bounds, minZoom, maxZoom, attribution } = tileSource;
  const location = { tiles: [urlTemplate], scheme };
  return { id: "online", format, bounds, minZoom, maxZoom, attribution, location, isAvailable };
}

/** The regions nearest to `center`, from the largest to the smallest, so that a local map covers a national one. */
export function selectDrawnRegions(regions: Region[], center: Coordinates): Region[] {
  const nearestRegions = sort(regions, ({ bounds }) => getDistanceToBoundsDeg(bounds, center));
  return sort(
    nearestRegions.slice(0, MAX_DRAWN_REGION_COUNT),
    ({ bounds }) => -getBoundsAreaDeg2(bounds),
    ({ id }) => id,
  );
}

function isDrawnAtZoom({ format, minZoom }: Tileset, zoom: number): boolean {
  return zoom >= minZoom - (format === "raster" ? MAX_UNDERZOOM : 0);
}

/** The middle of a fitted trace can lie beyond a border that the trace only bends around, so all its bounds count. */
export function hasRegionData(
  regionBounds: Bounds,
  coverage: TileCoverage | undefined,
  center: Coordinates,
  fittedBounds: Bounds | null,
): boolean {
  if (!containsPoint(regionBounds, center)) return false;
  return !coverage || doesCoverageIntersect(coverage, fittedBounds ?? extendBounds(null, center));
}

function doesRegionCover(region: Region, { center, zoom, browsedBounds }: MapFocus): boolean {
  if (!containsPoint(region.bounds, center)) return false;
  if (!browsedBounds) return true;
  const fillsView = getBoundsAreaDeg2(region.bounds) >= MIN_REGION_VIEW_FRACTION * getBoundsAreaDeg2(browsedBounds);
  return fillsView && isDrawnAtZoom(region, zoom);
}

/** A tile request tells the server where the user is, so a map that follows anything inside a region makes none. */
export function isTileSourceNeeded(regions: Region[], focus: MapFocus): boolean {
  return focus.zoom >= DETAIL_MIN_ZOOM && !regions.some((region) => doesRegionCover(region, focus));
}

/** Null when one of the available `tilesets` is drawn at `focus`, or the base is enough. */
export function getMissingDetailCause(
  tilesets: Tileset[],
  { center, zoom }: MapFocus,
  isTileSourceFailing: boolean,
): MissingDetailCause | null {
  const localTilesets = tilesets.filter(({ bounds }) => containsPoint(bounds, center));
  if (zoom < DETAIL_MIN_ZOOM || localTilesets.some((tileset) => isDrawnAtZoom(tileset, zoom))) return null;
  if (localTilesets.length > 0) return "zoomTooLow";
  return isTileSourceFailing ? "tileSourceFailing" : "notCovered";
}

export function getCredit(sources: DetailSource[], visibleBounds: Bounds, zoom: number): string {
  const credits = sources
    .filter((source) => isDrawnAtZoom(source, zoom))
    .filter(({ bounds, isAvailable }) => isAvailable && doBoundsIntersect(bounds, visibleBounds))
    .map(({ attribution, format }) => attribution || (format === "vector" ? VECTOR_SCHEMA_CREDIT : BASE_CREDIT));
  if (credits.length === 0 || zoom < DETAIL_MIN_ZOOM) credits.push(BASE_CREDIT);
  return [...new Set(credits)].join(" · ");
}

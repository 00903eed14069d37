import { z } from "zod/v3";
import { WORLD_BOUNDS } from "@/domain/geo/bounds";
import { parseAttribution } from "./attribution";
import { declaredBoundsSchema } from "./declared-bounds";
import { assertSupportedLayers, layerNamesSchema } from "./mbtiles-metadata";
import type { Region, TileAddress } from "./region";
import { MAX_TILE_ZOOM } from "./region-limits";
import { isRoutableTileset, ROUTING_PROFILE } from "./routing-profile";
import { flipTileRow } from "./tile-pyramid";

export interface TileSource extends Pick<
  Region,
  "format" | "bounds" | "minZoom" | "maxZoom" | "attribution" | "isRoutable"
> {
  /** An absolute HTTP(S) URL that contains `{z}`, `{x}` and `{y}`. */
  urlTemplate: string;
  scheme: "xyz" | "tms";
}

export type TileStatus = "served" | "empty" | "failed";

const zoomSchema = z
  .number()
  .int()
  .min(0)
  .transform((zoom) => Math.min(zoom, MAX_TILE_ZOOM));

/** TileJSON requires a client to treat an invalid optional value as absent. */
const tileJsonSchema = z.object({
  tiles: z.tuple([z.string().includes("{z}").includes("{x}").includes("{y}")]).rest(z.string()),
  scheme: z.enum(["xyz", "tms"]).catch("xyz"),
  format: z.string().catch(""),
  vector_layers: layerNamesSchema.catch([]),
  minzoom: zoomSchema.catch(0),
  maxzoom: zoomSchema.catch(MAX_TILE_ZOOM),
  bounds: declaredBoundsSchema.catch(WORLD_BOUNDS),
  attribution: z.string().catch(""),
  [ROUTING_PROFILE.metadataKey]: z.coerce.string().catch(""),
});

function resolveUrlTemplate(template: string, tileSourceUrl: string): string {
  const url = template.includes("://") ? template : new URL(template, tileSourceUrl).href;
  if (!/^https?:\/\//.test(url)) throw new TypeError(`tiles[0] must be an HTTP(S) URL, received ${template}`);
  return url.replace(/%7B([xyz])%7D/g, "{$1}");
}

/** Throws when `text`, the reply from `tileSourceUrl`, is not usable TileJSON. */
export function parseTileJson(text: string, tileSourceUrl: string): TileSource {
  const tileJson = tileJsonSchema.parse(JSON.parse(text));
  const { tiles, scheme, bounds, minzoom: minZoom, maxzoom: maxZoom } = tileJson;
  if (minZoom > maxZoom) throw new RangeError(`minzoom must be at most maxzoom ${maxZoom}, received ${minZoom}`);

  const layerNames = tileJson.vector_layers;
  if (layerNames.length > 0) assertSupportedLayers(layerNames);

  const isVector = layerNames.length > 0 || /^(pbf|mvt)$/.test(tileJson.format) || /\.(pbf|mvt)(\?|$)/.test(tiles[0]);
  const format = isVector ? "vector" : "raster";
  return {
    urlTemplate: resolveUrlTemplate(tiles[0], tileSourceUrl),
    scheme,
    format,
    bounds,
    minZoom,
    maxZoom,
    attribution: parseAttribution(tileJson.attribution),
    isRoutable: isRoutableTileset({ format, minZoom, maxZoom }, tileJson[ROUTING_PROFILE.metadataKey]),
  };
}

export function getTileUrl({ urlTemplate, scheme }: TileSource, { zoom, x, y }: TileAddress): string {
  return urlTemplate
    .replaceAll("{z}", String(zoom))
    .replaceAll("{x}", String(x))
    .replaceAll("{y}", String(scheme === "tms" ? flipTileRow(y, zoom) : y));
}

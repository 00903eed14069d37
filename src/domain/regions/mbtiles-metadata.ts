import { z } from "zod/v3";
import { type Bounds, clipBounds, spansAllLongitudes } from "@/domain/geo/bounds";
import { truncateName } from "@/domain/text/name";
import { parseJson } from "@/utils/parse-json";
import { parseAttribution } from "./attribution";
import { declaredBoundsSchema } from "./declared-bounds";
import type { RegionDescription } from "./region";
import { RegionError } from "./region-error";
import { isRoutableTileset, ROUTING_PROFILE } from "./routing-profile";
import { getRegionFormat, type TileEncoding } from "./tile-data";
import type { TilePyramid } from "./tile-pyramid";

export type MbtilesMetadata = Record<string, string>;

/** Marks a downloaded region. Every tile of its bounds was requested, so each one that it lacks is empty. */
export const DOWNLOAD_METADATA_KEY = "taival_download";

/** What a file's tiles show it to be. `bounds` encloses the tiles at `maxZoom`. */
export interface TilesetSummary extends TilePyramid {
  encoding: TileEncoding;
}

/** Other schemas share names such as `water` and `landcover`, but none of these. */
const OPENMAPTILES_LAYER_NAMES = ["transportation", "place", "poi", "water_name", "mountain_peak"];

/** Reads the names from `vector_layers`, which MBTiles and TileJSON have in common. */
export const layerNamesSchema = z.array(z.object({ id: z.string() }).transform((layer) => layer.id));

const jsonRowSchema = z.object({ vector_layers: layerNamesSchema });

export function assertSupportedLayers(layerNames: string[]): void {
  if (!layerNames.some((layerName) => OPENMAPTILES_LAYER_NAMES.includes(layerName))) {
    throw new RegionError("unsupportedSchema", `layerNames must follow OpenMapTiles, received ${layerNames.join()}`);
  }
}

/** Empty when the optional `json` row is missing or invalid. */
export function listDeclaredLayerNames(metadata: MbtilesMetadata): string[] {
  return jsonRowSchema.safeParse(parseJson(metadata.json ?? "")).data?.vector_layers ?? [];
}

/** Declared bounds are more exact than whole tiles, but many tools omit them or declare the whole world. */
function chooseBounds(boundsText: string | undefined, tileBounds: Bounds): Bounds {
  const bounds = declaredBoundsSchema.safeParse(boundsText?.split(",").map(Number)).data;
  return bounds && !spansAllLongitudes(bounds) && clipBounds(tileBounds, bounds) ? bounds : tileBounds;
}

export function describeTileset(
  fileName: string,
  metadata: MbtilesMetadata,
  { encoding, bounds, minZoom, maxZoom }: TilesetSummary,
): Omit<RegionDescription, "id"> {
  const tileset = { format: getRegionFormat(encoding), minZoom, maxZoom };
  const isRoutable = isRoutableTileset(tileset, metadata[ROUTING_PROFILE.metadataKey]);
  // Other tools write their own name, such as "OpenMapTiles", into every file.
  const names = [isRoutable ? metadata.name : "", fileName.replace(/\.mbtiles$/i, ""), metadata.name];
  return {
    ...tileset,
    isRoutable,
    name: names.map((name) => truncateName(name ?? "")).find(Boolean) ?? "MBTiles",
    bounds: chooseBounds(metadata.bounds, bounds),
    attribution: parseAttribution(metadata.attribution ?? ""),
  };
}

/**
 * The only rows that MapLibre gets to read. It would request any `tiles` URL that a file's own metadata names, and it
 * throws in native code on a malformed number.
 */
export function createMetadata(region: RegionDescription, encoding: TileEncoding): MbtilesMetadata {
  return {
    name: region.name,
    format: encoding,
    bounds: region.bounds.map((degrees) => degrees.toFixed(6)).join(),
    minzoom: String(region.minZoom),
    maxzoom: String(region.maxZoom),
  };
}

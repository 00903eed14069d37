import { hasBytesAt } from "@/utils/bytes";
import { GZIP_SIGNATURE } from "@/utils/gzip";
import type { Region } from "./region";

/** The values of the `format` row in MBTiles metadata. */
export type TileEncoding = "pbf" | "png" | "jpg" | "webp";

export const TILE_MEDIA_TYPES: Record<TileEncoding, string> = {
  pbf: "application/vnd.mapbox-vector-tile",
  png: "image/png",
  jpg: "image/jpeg",
  webp: "image/webp",
};

export const TILE_SIGNATURE_BYTES = 12;
/** The `type` of a point feature in a vector tile. */
export const POINT_FEATURE_TYPE = 1;
/** The Protocol Buffers key of a vector tile's only field, `layers`. */
const LAYERS_FIELD_KEY = 0x1a;

const SIGNATURES: { encoding: TileEncoding; bytes: number[]; offset?: number }[] = [
  { encoding: "pbf", bytes: GZIP_SIGNATURE },
  { encoding: "pbf", bytes: [LAYERS_FIELD_KEY] },
  { encoding: "png", bytes: [0x89, 0x50, 0x4e, 0x47] },
  { encoding: "jpg", bytes: [0xff, 0xd8, 0xff] },
  { encoding: "webp", bytes: [0x57, 0x45, 0x42, 0x50], offset: 8 },
];

export function detectTileEncoding(data: Uint8Array): TileEncoding | null {
  return SIGNATURES.find(({ bytes, offset = 0 }) => hasBytesAt(data, offset, bytes))?.encoding ?? null;
}

export function getRegionFormat(encoding: TileEncoding): Region["format"] {
  return encoding === "pbf" ? "vector" : "raster";
}

import { VectorTile } from "@mapbox/vector-tile";
import { PbfReader } from "pbf";
import { isGzip } from "@/utils/gzip";
import type { Region } from "./region";
import { RegionError } from "./region-error";
import { MAX_TILE_BYTES } from "./region-limits";
import { detectTileEncoding, getRegionFormat } from "./tile-data";

const GZIP_FLAGS = { offset: 3, maxValue: 0x1f };
const GZIP_LENGTH_FIELD_BYTES = 4;

/** Rejects when `data` is corrupt or truncated. It may stop once its result is longer than `maxByteCount`. */
export type GzipDecompressor = (data: Uint8Array, maxByteCount: number) => Promise<Uint8Array>;

export function assertTileSize(sizeBytes: number): void {
  if (sizeBytes > MAX_TILE_BYTES) {
    throw new RegionError("tileTooLarge", `a tile must have at most ${MAX_TILE_BYTES} bytes, received ${sizeBytes}`);
  }
}

/** Android's gzip reader ignores reserved flags and joins concatenated streams. MapLibre's does neither. */
async function decompressStrictly(data: Uint8Array, decompressGzip: GzipDecompressor): Promise<Uint8Array> {
  const view = new DataView(data.buffer, data.byteOffset, data.length);
  const flags = view.getUint8(GZIP_FLAGS.offset);
  if (flags > GZIP_FLAGS.maxValue) throw new Error(`gzip flags must have no reserved bits, received ${flags}`);

  const bytes = await decompressGzip(data, MAX_TILE_BYTES);
  assertTileSize(bytes.length);
  const lastStreamBytes = view.getUint32(data.length - GZIP_LENGTH_FIELD_BYTES, true);
  if (bytes.length !== lastStreamBytes) {
    throw new Error(`data must be one gzip stream of ${lastStreamBytes} bytes, received ${bytes.length}`);
  }
  return bytes;
}

/** Rejects unless `data` is an intact tile in `format`. Resolves to the decoded vector tile, or null for an image. */
export async function verifyTile(
  data: Uint8Array,
  format: Region["format"],
  decompressGzip: GzipDecompressor,
): Promise<VectorTile | null> {
  assertTileSize(data.length);
  const encoding = detectTileEncoding(data);
  if (!encoding || getRegionFormat(encoding) !== format) {
    throw new RegionError("damaged", `data must be a ${format} tile, received encoding ${encoding}`);
  }
  if (format === "raster") return null;

  try {
    const bytes = isGzip(data) ? await decompressStrictly(data, decompressGzip) : data;
    const reader = new PbfReader(bytes);
    const tile = new VectorTile(reader);
    if (reader.pos !== bytes.length) throw new Error(`layers must end at ${bytes.length}, received ${reader.pos}`);
    return tile;
  } catch (error) {
    throw error instanceof RegionError ? error : new RegionError("damaged", String(error));
  }
}

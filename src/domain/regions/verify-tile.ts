import { VectorTile } from "@mapbox/vector-tile";
import { Z_NO_FLUSH, Z_OK, Z_STREAM_END, zlibInflate, zlibInflateInit2, ZStream } from "pako";
import { PbfReader } from "pbf";
import { concatenateBytes } from "@/utils/bytes";
import { isGzip } from "@/utils/gzip";
import type { Region } from "./region";
import { RegionError } from "./region-error";
import { MAX_TILE_BYTES } from "./region-limits";
import { detectTileEncoding, getRegionFormat } from "./tile-data";

/** The largest window, 15, plus 16 for the gzip header and trailer. */
const GZIP_WINDOW_BITS = 31;
const OUTPUT_CHUNK_BYTES = 65_536;

export function assertTileSize(sizeBytes: number): void {
  if (sizeBytes > MAX_TILE_BYTES) {
    throw new RegionError("tileTooLarge", `a tile must have at most ${MAX_TILE_BYTES} bytes, received ${sizeBytes}`);
  }
}

/** pako is a port of zlib, so it rejects the same data on which MapLibre would throw in native code. */
async function inflateTile(data: Uint8Array, yieldIfDue: () => Promise<void>): Promise<Uint8Array> {
  const stream = new ZStream();
  stream.input = data;
  stream.avail_in = data.length;

  // Limiting the output of each step, not its input, bounds the time that a highly compressed tile takes.
  const chunks: Uint8Array[] = [];
  let status = zlibInflateInit2(stream, GZIP_WINDOW_BITS);
  while (status === Z_OK) {
    stream.output = new Uint8Array(OUTPUT_CHUNK_BYTES);
    stream.next_out = 0;
    stream.avail_out = OUTPUT_CHUNK_BYTES;
    status = zlibInflate(stream, Z_NO_FLUSH);
    chunks.push(stream.output.subarray(0, stream.next_out));
    assertTileSize(stream.total_out);
    await yieldIfDue();
  }
  if (status !== Z_STREAM_END) throw new Error(`data must be valid gzip, received status ${status} ${stream.msg}`);
  if (stream.avail_in > 0) throw new Error(`data must be one gzip stream, received ${stream.avail_in} more bytes`);
  return concatenateBytes(chunks);
}

/** Rejects unless `data` is an intact tile in `format`. Resolves to the decoded vector tile, or null for an image. */
export async function verifyTile(
  data: Uint8Array,
  format: Region["format"],
  yieldIfDue: () => Promise<void>,
): Promise<VectorTile | null> {
  assertTileSize(data.length);
  const encoding = detectTileEncoding(data);
  if (!encoding || getRegionFormat(encoding) !== format) {
    throw new RegionError("damaged", `data must be a ${format} tile, received encoding ${encoding}`);
  }
  if (format === "raster") return null;

  try {
    const bytes = isGzip(data) ? await inflateTile(data, yieldIfDue) : data;
    // Downloaded tiles are not compressed, so nothing has yielded for them yet.
    await yieldIfDue();
    const reader = new PbfReader(bytes);
    const tile = new VectorTile(reader);
    if (reader.pos !== bytes.length) throw new Error(`layers must end at ${bytes.length}, received ${reader.pos}`);
    return tile;
  } catch (error) {
    throw error instanceof RegionError ? error : new RegionError("damaged", String(error));
  }
}

import { VectorTile } from "@mapbox/vector-tile";
import { Gunzip } from "fflate";
import { PbfReader } from "pbf";
import { concatenateBytes } from "@/utils/bytes";
import { createChecksum } from "@/utils/checksum";
import { GZIP_TRAILER_BYTES, isGzip } from "@/utils/gzip";
import type { Region } from "./region";
import { RegionError } from "./region-error";
import { MAX_TILE_BYTES } from "./region-limits";
import { detectTileEncoding, getRegionFormat } from "./tile-data";

const GZIP_FLAGS = { offset: 3, maxValue: 0x1f };
const INFLATE_CHUNK_BYTES = 16_384;

export function assertTileSize(sizeBytes: number): void {
  if (sizeBytes > MAX_TILE_BYTES) {
    throw new RegionError("tileTooLarge", `a tile must have at most ${MAX_TILE_BYTES} bytes, received ${sizeBytes}`);
  }
}

/** MapLibre throws in native code on a wrong gzip checksum or flag, both of which fflate ignores. */
async function inflateAndVerify(data: Uint8Array, yieldIfDue: () => Promise<void>): Promise<Uint8Array> {
  const flags = data[GZIP_FLAGS.offset] ?? 0;
  if (flags > GZIP_FLAGS.maxValue) throw new Error(`gzip flags must have no reserved bits, received ${flags}`);

  const trailer = new DataView(data.buffer, data.byteOffset + data.length - GZIP_TRAILER_BYTES);
  const [expectedCrc, expectedBytes] = [trailer.getUint32(0, true), trailer.getUint32(4, true)];
  const chunks: Uint8Array[] = [];
  const checksum = createChecksum();
  const gunzip = new Gunzip((chunk) => {
    chunks.push(chunk);
    checksum.addBytes(chunk);
  });

  for (let offset = 0; offset < data.length; offset += INFLATE_CHUNK_BYTES) {
    const endOffset = offset + INFLATE_CHUNK_BYTES;
    gunzip.push(data.subarray(offset, endOffset), endOffset >= data.length);
    assertTileSize(checksum.getByteCount());
    await yieldIfDue();
  }
  if (checksum.finishCrc() !== expectedCrc || checksum.getByteCount() !== expectedBytes) {
    throw new Error(`gzip data must match CRC-32 ${expectedCrc} and length ${expectedBytes}`);
  }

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
    const bytes = isGzip(data) ? await inflateAndVerify(data, yieldIfDue) : data;
    const reader = new PbfReader(bytes);
    const tile = new VectorTile(reader);
    if (reader.pos !== bytes.length) throw new Error(`layers must end at ${bytes.length}, received ${reader.pos}`);
    return tile;
  } catch (error) {
    throw error instanceof RegionError ? error : new RegionError("damaged", String(error));
  }
}

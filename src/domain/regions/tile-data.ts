import { VectorTile } from "@mapbox/vector-tile";
import { Gunzip, gunzipSync, ZipPassThrough } from "fflate";
import { PbfReader } from "pbf";
import type { Region } from "./region";
import { RegionError } from "./region-error";
import { MAX_TILE_BYTES } from "./region-limits";

/** The values of the `format` row in MBTiles metadata. */
export type TileEncoding = "pbf" | "png" | "jpg" | "webp";

export const TILE_MEDIA_TYPES: Record<TileEncoding, string> = {
  pbf: "application/vnd.mapbox-vector-tile",
  png: "image/png",
  jpg: "image/jpeg",
  webp: "image/webp",
};

export const TILE_SIGNATURE_BYTES = 12;
const GZIP_SIGNATURE = [0x1f, 0x8b];
const GZIP_FLAGS = { offset: 3, maxValue: 0x1f };
const GZIP_TRAILER_BYTES = 8;
const INFLATE_CHUNK_BYTES = 16_384;
/** The Protocol Buffers key of a vector tile's only field, `layers`. */
const LAYERS_FIELD_KEY = 0x1a;

const SIGNATURES: { encoding: TileEncoding; bytes: number[]; offset?: number }[] = [
  { encoding: "pbf", bytes: GZIP_SIGNATURE },
  { encoding: "pbf", bytes: [LAYERS_FIELD_KEY] },
  { encoding: "png", bytes: [0x89, 0x50, 0x4e, 0x47] },
  { encoding: "jpg", bytes: [0xff, 0xd8, 0xff] },
  { encoding: "webp", bytes: [0x57, 0x45, 0x42, 0x50], offset: 8 },
];

function hasSignature(data: Uint8Array, bytes: number[], offset = 0): boolean {
  return bytes.every((byte, index) => data[offset + index] === byte);
}

export function detectTileEncoding(data: Uint8Array): TileEncoding | null {
  return SIGNATURES.find(({ bytes, offset }) => hasSignature(data, bytes, offset))?.encoding ?? null;
}

export function getRegionFormat(encoding: TileEncoding): Region["format"] {
  return encoding === "pbf" ? "vector" : "raster";
}

/** For tiles that `verifyTile` has accepted. */
export function decompressTile(data: Uint8Array): Uint8Array {
  return hasSignature(data, GZIP_SIGNATURE) ? gunzipSync(data) : data;
}

export function checkTileSize(sizeBytes: number): void {
  if (sizeBytes > MAX_TILE_BYTES) {
    throw new RegionError("tileTooLarge", `a tile must have at most ${MAX_TILE_BYTES} bytes, received ${sizeBytes}`);
  }
}

/** MapLibre throws in native code on a wrong gzip checksum or flag, both of which fflate ignores. */
async function inflateAndVerify(data: Uint8Array, yieldIfDue: () => Promise<void>): Promise<Uint8Array> {
  const flags = data[GZIP_FLAGS.offset] ?? 0;
  if (flags > GZIP_FLAGS.maxValue) throw new Error(`gzip flags must have no reserved bits, received ${flags}`);

  const trailer = new DataView(data.buffer, data.byteOffset + data.length - GZIP_TRAILER_BYTES);
  const [expectedCrc, expectedBytes] = [trailer.getInt32(0, true), trailer.getUint32(4, true)];
  const chunks: Uint8Array[] = [];
  // A zip entry is fflate's public way to compute a CRC-32.
  const entry = new ZipPassThrough("tile");
  entry.ondata = (_error, chunk) => chunks.push(chunk);
  const gunzip = new Gunzip((chunk, isFinal) => entry.push(chunk, isFinal));

  for (let offset = 0; offset < data.length; offset += INFLATE_CHUNK_BYTES) {
    const endOffset = offset + INFLATE_CHUNK_BYTES;
    gunzip.push(data.subarray(offset, endOffset), endOffset >= data.length);
    checkTileSize(entry.size);
    await yieldIfDue();
  }
  if (entry.crc !== expectedCrc || entry.size !== expectedBytes) {
    throw new Error(`gzip data must match CRC-32 ${expectedCrc} and length ${expectedBytes}`);
  }

  const output = new Uint8Array(entry.size);
  let outputOffset = 0;
  for (const chunk of chunks) {
    output.set(chunk, outputOffset);
    outputOffset += chunk.length;
  }
  return output;
}

/** Rejects unless `data` is an intact tile in `format`. Resolves to the decoded vector tile, or null for an image. */
export async function verifyTile(
  data: Uint8Array,
  format: Region["format"],
  yieldIfDue: () => Promise<void>,
): Promise<VectorTile | null> {
  checkTileSize(data.length);
  const encoding = detectTileEncoding(data);
  if (!encoding || getRegionFormat(encoding) !== format) {
    throw new RegionError("damaged", `data must be a ${format} tile, received encoding ${encoding}`);
  }
  if (format === "raster") return null;

  try {
    const bytes = hasSignature(data, GZIP_SIGNATURE) ? await inflateAndVerify(data, yieldIfDue) : data;
    const reader = new PbfReader(bytes);
    const tile = new VectorTile(reader);
    if (reader.pos !== bytes.length) throw new Error(`layers must end at ${bytes.length}, received ${reader.pos}`);
    return tile;
  } catch (error) {
    throw error instanceof RegionError ? error : new RegionError("damaged", String(error));
  }
}

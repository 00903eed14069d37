import { VectorTileLayer } from "@mapbox/vector-tile";
import { Gunzip } from "fflate";
import { PbfReader } from "pbf";
import { concatenateBytes } from "@/utils/bytes";
import { GZIP_HEADER_BYTES, isGzip } from "@/utils/gzip";
import type { YieldOrAbort } from "./graph";

const ROUTING_LAYER_NAME = "routing";

/** Field numbers in the vector tile specification. */
const TILE_LAYER_FIELD = 3;
const LAYER_NAME_FIELD = 1;
/** A field's key and length. A layer with any feature is longer. */
const MAX_FIELD_HEADER_BYTES = 6;

/** A 0 byte, then the length and its complement as little-endian 16-bit numbers (RFC 1951, 3.2.4). */
const STORED_BLOCK_HEADER_BYTES = 5;
const INFLATE_CHUNK_BYTES = 4096;

function readLayerName(layerBytes: Uint8Array): string | null {
  const reader = new PbfReader(layerBytes);
  for (let field = reader.nextField(); field !== 0; field = reader.nextField()) {
    if (field === LAYER_NAME_FIELD) return reader.readString();
  }
  return null;
}

/** `tileStart` may end in the middle of a layer. */
export function findRoutingLayer(tileStart: Uint8Array): VectorTileLayer | null {
  const reader = new PbfReader(tileStart);
  while (reader.pos + MAX_FIELD_HEADER_BYTES < tileStart.length && reader.nextField() === TILE_LAYER_FIELD) {
    const layerLength = reader.readVarint();
    const layerBytes = tileStart.subarray(reader.pos, (reader.pos += layerLength));
    if (layerBytes.length === layerLength && readLayerName(layerBytes) === ROUTING_LAYER_NAME) {
      return new VectorTileLayer(new PbfReader(layerBytes));
    }
  }
  return null;
}

/** Most layers fit in one block, which then needs no copy. */
function appendChunk(bytes: Uint8Array, chunk: Uint8Array): Uint8Array {
  return bytes.length === 0 ? chunk : concatenateBytes([bytes, chunk]);
}

/** The content of the uncompressed deflate blocks at the start of a gzip stream. */
function readStoredBlocks(gzipBytes: Uint8Array): Uint8Array {
  const view = new DataView(gzipBytes.buffer, gzipBytes.byteOffset, gzipBytes.length);
  let content: Uint8Array = gzipBytes.subarray(0, 0);
  let offset = GZIP_HEADER_BYTES;
  while (gzipBytes[offset] === 0) {
    const blockStart = offset + STORED_BLOCK_HEADER_BYTES;
    offset = blockStart + view.getUint16(offset + 1, true);
    content = appendChunk(content, gzipBytes.subarray(blockStart, offset));
  }
  return content;
}

async function inflateRoutingLayer(gzipBytes: Uint8Array, yieldOrAbort: YieldOrAbort): Promise<VectorTileLayer | null> {
  let tileStart: Uint8Array = new Uint8Array();
  const gunzip = new Gunzip((chunk) => (tileStart = appendChunk(tileStart, chunk)));
  for (let offset = 0; offset < gzipBytes.length; offset += INFLATE_CHUNK_BYTES) {
    const endOffset = offset + INFLATE_CHUNK_BYTES;
    gunzip.push(gzipBytes.subarray(offset, endOffset), endOffset >= gzipBytes.length);
    await yieldOrAbort();
    const layer = findRoutingLayer(tileStart);
    if (layer) return layer;
  }
  return null;
}

/**
 * Inflating in JavaScript would be the largest part of a cold search, so the region builder writes the `routing` layer
 * first and uncompressed. A tile that was compressed again, by a server for example, is inflated up to the layer's end.
 */
export async function readRoutingLayer(
  tileData: Uint8Array,
  yieldOrAbort: YieldOrAbort,
): Promise<VectorTileLayer | null> {
  if (!isGzip(tileData)) return findRoutingLayer(tileData);
  return findRoutingLayer(readStoredBlocks(tileData)) ?? inflateRoutingLayer(tileData, yieldOrAbort);
}

import { VectorTileLayer } from "@mapbox/vector-tile";
import { Gunzip } from "fflate";
import { PbfReader } from "pbf";
import type { Checkpoint } from "./graph";

const ROUTING_LAYER_NAME = "routing";

/** Field numbers in the vector tile specification. */
const TILE_LAYER_FIELD = 3;
const LAYER_NAME_FIELD = 1;
/** A field's key and length. A layer with any feature is longer. */
const MAX_FIELD_HEADER_BYTES = 6;

const GZIP_FIRST_BYTE = 0x1f;
const INFLATE_CHUNK_BYTES = 6144;

function readLayerName(layerBytes: Uint8Array): string | null {
  const reader = new PbfReader(layerBytes);
  for (let field = reader.nextField(); field !== 0; field = reader.nextField()) {
    if (field === LAYER_NAME_FIELD) return reader.readString();
  }
  return null;
}

/** `tileStart` may end in the middle of a layer. */
function findLayer(tileStart: Uint8Array): VectorTileLayer | null {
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

function concatenateBytes(first: Uint8Array, second: Uint8Array): Uint8Array {
  const bytes = new Uint8Array(first.length + second.length);
  bytes.set(first);
  bytes.set(second, first.length);
  return bytes;
}

/** Inflates `storedTile` only up to the end of the `routing` layer, which the region builder writes first. */
export async function readRoutingLayer(
  storedTile: Uint8Array,
  passCheckpoint: Checkpoint,
): Promise<VectorTileLayer | null> {
  if (storedTile[0] !== GZIP_FIRST_BYTE) return findLayer(storedTile);

  let tileStart: Uint8Array = new Uint8Array();
  const gunzip = new Gunzip((chunk) => (tileStart = concatenateBytes(tileStart, chunk)));
  for (let offset = 0; offset < storedTile.length; offset += INFLATE_CHUNK_BYTES) {
    const endOffset = offset + INFLATE_CHUNK_BYTES;
    gunzip.push(storedTile.subarray(offset, endOffset), endOffset >= storedTile.length);
    await passCheckpoint();
    const layer = findLayer(tileStart);
    if (layer) return layer;
  }
  return null;
}

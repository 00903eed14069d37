import { gunzipSync } from "fflate";
import { createChecksum } from "@/utils/checksum";
import { GZIP_TRAILER_BYTES } from "@/utils/gzip";

/** Stands in for the native module. Like Android's, it checks the trailer but not the header's reserved flags. */
export async function decompressGzip(data: Uint8Array, maxByteCount: number): Promise<Uint8Array> {
  const trailer = new DataView(data.buffer, data.byteOffset + data.length - GZIP_TRAILER_BYTES);
  const [expectedCrc, expectedByteCount] = [trailer.getUint32(0, true), trailer.getUint32(4, true)];
  // fflate stops when `out` is full.
  const bytes = gunzipSync(data, { out: new Uint8Array(Math.min(expectedByteCount, maxByteCount) + 1) });
  if (bytes.length > maxByteCount) return bytes;

  const checksum = createChecksum();
  checksum.addBytes(bytes);
  if (checksum.finishCrc() !== expectedCrc || bytes.length !== expectedByteCount) {
    throw new Error(`data must match CRC-32 ${expectedCrc} and length ${expectedByteCount}`);
  }
  return bytes;
}

import { hasBytesAt } from "./bytes";

export const GZIP_SIGNATURE = [0x1f, 0x8b];
/** Without the optional fields. */
export const GZIP_HEADER_BYTES = 10;

export function isGzip(bytes: Uint8Array): boolean {
  return hasBytesAt(bytes, 0, GZIP_SIGNATURE);
}

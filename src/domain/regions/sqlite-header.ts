import { RegionError } from "./region-error";

export const SQLITE_HEADER_BYTES = 100;

const SIGNATURE = "SQLite format 3\0";
const OFFSETS = { pageSize: 16, changeCounter: 24, pageCount: 28, pageCountValidFor: 92 };
/** Stored as 1, because it does not fit in the 16-bit field. */
const MAX_PAGE_BYTES = 65_536;

/** Rejects a wrong or truncated file before any of it is copied. */
export function assertSqliteHeader(header: Uint8Array, sizeBytes: number): void {
  if (String.fromCharCode(...header.subarray(0, SIGNATURE.length)) !== SIGNATURE) {
    throw new RegionError("notMbtiles", "header must start with the SQLite signature");
  }
  if (header.length < SQLITE_HEADER_BYTES) {
    throw new RegionError("truncated", `header must have ${SQLITE_HEADER_BYTES} bytes, received ${header.length}`);
  }

  const view = new DataView(header.buffer, header.byteOffset);
  const pageBytes = view.getUint16(OFFSETS.pageSize) === 1 ? MAX_PAGE_BYTES : view.getUint16(OFFSETS.pageSize);
  const isPageCountValid = view.getUint32(OFFSETS.changeCounter) === view.getUint32(OFFSETS.pageCountValidFor);
  const pageCount = isPageCountValid ? view.getUint32(OFFSETS.pageCount) : Math.ceil(sizeBytes / pageBytes);
  if (sizeBytes < pageCount * pageBytes) {
    throw new RegionError("truncated", `sizeBytes must be at least ${pageCount * pageBytes}, received ${sizeBytes}`);
  }
}

/** A month of 1 Hz logging is 2.7 million points, or at most 1 GB of GPX. */
export const IMPORT_LIMITS = {
  fileSizeGB: 4,
  unzippedSizeGB: 40,
  zipEntryCount: 50_000,
  traceCount: 20_000,
  pointsPerTrace: 20_000_000,
  waypointCount: 50_000,
  /** A backup holds the waypoints of every earlier import. */
  zipWaypointCount: 1_000_000,
  elementDepth: 64,
  /** Characters between two start tags, all of which the parser has to buffer. */
  textLength: 2_000_000,
};

export const BYTES_PER_GB = 1e9;

type ImportLimit = keyof typeof IMPORT_LIMITS;

export type ImportErrorCode =
  | ImportLimit
  | "unreadable"
  | "empty"
  | "notGpx"
  | "truncated"
  | "malformed"
  | "missingCoordinate"
  | "invalidLatitude"
  | "invalidLongitude"
  | "invalidAltitude"
  | "ambiguousAltitude"
  | "nothingToImport"
  | "damagedZip"
  | "unsupportedZip"
  | "zipWithoutGpx"
  | "storage";

/** Why a file cannot be imported. `code` selects the text that the user sees, which may quote `value`. */
export class ImportError extends Error {
  readonly code: ImportErrorCode;
  readonly value: string | number;

  constructor(code: ImportErrorCode, message: string, value: string | number = "") {
    super(message);
    this.code = code;
    this.value = value;
  }
}

export function assertWithinLimit(limit: ImportLimit, value: number): void {
  const maxValue = IMPORT_LIMITS[limit];
  if (value > maxValue) {
    throw new ImportError(limit, `${limit} must be at most ${maxValue}, received ${value}`, maxValue);
  }
}

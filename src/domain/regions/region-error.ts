export type RegionFailure =
  | "notMbtiles"
  | "truncated"
  | "damaged"
  | "fileTooLarge"
  | "tileTooLarge"
  | "noTiles"
  | "unsupportedFormat"
  | "unsupportedSchema"
  | "storageFull"
  | "fileAccess"
  | "noTileSource"
  | "unreachable"
  | "refused"
  | "serverError"
  | "unexpectedReply"
  | "sourceChanged"
  | "outsideCoverage";

export class RegionError extends Error {
  constructor(
    readonly failure: RegionFailure,
    message: string,
  ) {
    super(message);
  }
}

/** SQLite and the file system report their error codes only as message text. */
export function getRegionFailure(error: unknown): RegionFailure {
  if (error instanceof RegionError) return error.failure;
  const message = String(error);
  if (/disk is full|no space left|enough space|ENOSPC/i.test(message)) return "storageFull";
  if (/malformed|not a database/i.test(message)) return "damaged";
  if (/no such (table|column)/i.test(message)) return "notMbtiles";
  return "fileAccess";
}

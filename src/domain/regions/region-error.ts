import type { ServerFailure } from "@/domain/settings/server-url";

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
  | ServerFailure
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

/** The failure's message asks the user to correct the tile source in Settings. */
export function isFixableInSettings(failure: RegionFailure): boolean {
  return failure === "noTileSource" || failure === "refused" || failure === "unexpectedReply";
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

import { IMPORT_LIMITS } from "./import-error";

/** The importer counts a text's length in whole slices, so it can overcount by a few of them. */
const TEXT_LENGTH_MARGIN = 100_000;

/** An import accepts every backup that is within these. */
export const BACKUP_LIMITS = {
  traceCount: IMPORT_LIMITS.traceCount,
  pointsPerTrace: IMPORT_LIMITS.pointsPerTrace,
  waypointCount: IMPORT_LIMITS.zipWaypointCount,
  /** A point deflates to under 40 bytes, so this refuses at once what would reach `fileSizeGB` after hours. */
  pointCount: 100_000_000,
  /** Characters of one `wpt` element. */
  waypointLength: IMPORT_LIMITS.textLength - TEXT_LENGTH_MARGIN,
  fileSizeGB: IMPORT_LIMITS.fileSizeGB,
  unzippedSizeGB: IMPORT_LIMITS.unzippedSizeGB,
  /** Before compression. A zip without Zip64 records stores sizes in 32 bits. */
  entrySizeGB: 4,
};

type BackupLimit = keyof typeof BACKUP_LIMITS;

/** `limit` selects the text that the user sees, which may name `itemName`. */
export class BackupLimitError extends Error {
  constructor(
    readonly limit: BackupLimit,
    value: number,
    readonly itemName: string,
  ) {
    super(`${limit} must be at most ${BACKUP_LIMITS[limit]}, received ${value}`);
  }
}

/** `itemName` names the trace, waypoint or entry that `value` belongs to. */
export function assertWithinBackupLimit(limit: BackupLimit, value: number, itemName = ""): void {
  if (value > BACKUP_LIMITS[limit]) throw new BackupLimitError(limit, value, itemName);
}

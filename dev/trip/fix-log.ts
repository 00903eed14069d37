import Papa from "papaparse";
import type { Fix } from "@/domain/location/fix";

const REQUIRED_COLUMNS = ["ts", "lat", "lon"];
/** Assumed for logs that were converted from NMEA or GPX, which give no accuracy. */
const DEFAULT_HORIZONTAL_ACCURACY_M = 5;

function parseNumber(text: string | undefined): number | null {
  return text?.trim() ? Number(text) : null;
}

/**
 * Reads a CSV file with the columns `ts,lat,lon,altM,speedMps,courseDeg,hAccM,vAccM`. `ts` is in ISO 8601, and an empty
 * field is unknown. A malformed value becomes NaN, so that the app's own validation has to deal with it.
 */
export function parseFixLog(text: string): Fix[] {
  const { data: rows, meta } = Papa.parse<Partial<Record<keyof Fix, string>>>(text, {
    header: true,
    skipEmptyLines: true,
  });
  const missingColumns = REQUIRED_COLUMNS.filter((column) => !meta.fields?.includes(column));
  if (missingColumns.length > 0) throw new Error(`fix log lacks the columns ${missingColumns.join(", ")}`);

  return rows.map((row) => ({
    ts: Date.parse(row.ts ?? ""),
    lat: parseNumber(row.lat) ?? NaN,
    lon: parseNumber(row.lon) ?? NaN,
    altM: parseNumber(row.altM),
    speedMps: parseNumber(row.speedMps),
    courseDeg: parseNumber(row.courseDeg),
    hAccM: parseNumber(row.hAccM) ?? DEFAULT_HORIZONTAL_ACCURACY_M,
    vAccM: parseNumber(row.vAccM),
  }));
}

/** Longer than any gap in one recording. */
const MAX_INTERVAL_MS = 7 * 24 * 3_600_000;
/** A longer step back in time is a clock correction, not a late row. */
const MAX_REORDERING_MS = 60_000;

export interface ScheduledFix {
  fix: Fix;
  /** When the fix arrives, counted from the first row. */
  offsetMs: number;
  /** How far the device's clock is corrected just before that. */
  clockShiftMs: number;
}

/** Rows arrive as far apart as their times are. A row whose time is corrupt or out of order takes no time to arrive. */
export function scheduleFixes(fixes: readonly Fix[], startTimeMs: number): ScheduledFix[] {
  let clockMs = startTimeMs;
  let offsetMs = 0;
  return fixes.map((fix, index) => {
    const intervalMs = fix.ts - clockMs;
    const nextTs = fixes[index + 1]?.ts ?? fix.ts;
    const isOutlier = Number.isNaN(intervalMs) || Math.abs(nextTs - clockMs) < Math.abs(nextTs - fix.ts);
    const isLate = intervalMs < 0 && intervalMs >= -MAX_REORDERING_MS;
    if (isOutlier || isLate) return { fix, offsetMs, clockShiftMs: 0 };

    clockMs = fix.ts;
    if (intervalMs < 0 || intervalMs > MAX_INTERVAL_MS) return { fix, offsetMs, clockShiftMs: intervalMs };
    offsetMs += intervalMs;
    return { fix, offsetMs, clockShiftMs: 0 };
  });
}

export function getStartTimeMs(fixes: readonly Fix[]): number {
  const firstFix = fixes.find((fix) => Number.isFinite(fix.ts));
  if (!firstFix) throw new Error(`fix log must have a row with a valid ts, received ${fixes.length} rows without one`);
  return firstFix.ts;
}

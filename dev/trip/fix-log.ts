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
  // Papa Parse assumes that every line ends as the first one does.
  const normalizedText = text.replaceAll("\r\n", "\n");
  const { data: rows, meta } = Papa.parse<Partial<Record<keyof Fix, string>>>(normalizedText, {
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

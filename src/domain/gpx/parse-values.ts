import { normalizeSignedAngleDeg } from "@/domain/geo/angles";
import { isPlausibleAltitude, isPlausibleTime } from "./gpx-content";
import { ImportError, type ImportErrorCode } from "./import-error";

const MAX_QUOTED_LENGTH = 30;
const TIME_PATTERN =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d)(?::(\d\d)(?:[.,](\d+))?)? ?(?:Z|UTC|([+-]\d\d)(?::?(\d\d))?)?$/i;
/** The format for which `Date.parse` is specified. It checks the ranges, since Hermes would accept a 13th month. */
const NORMALIZED_TIME_PATTERN =
  /^\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])T(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d{3})?(?:Z|[+-]\d\d:\d\d)$/;

function createValueError(code: ImportErrorCode, requirement: string, text: string): ImportError {
  const value = text.trim().slice(0, MAX_QUOTED_LENGTH);
  return new ImportError(code, `${requirement}, received ${JSON.stringify(value)}`, value);
}

/** NaN unless all of `text` is a number. Some programs write their locale's decimal comma and minus sign. */
function parseLocalizedDecimal(text: string): number {
  return Number(text.replace(",", ".").replace("\u2212", "-"));
}

function parseCoordinate(text: string, maxDeg: number, code: ImportErrorCode): number {
  const valueDeg = Number(text) || parseLocalizedDecimal(text);
  // Number("") is 0.
  if (valueDeg === 0 && text.trim() === "") throw new ImportError("missingCoordinate", "lat and lon are required");
  if (valueDeg >= -maxDeg && valueDeg <= maxDeg) return valueDeg;
  throw createValueError(code, `coordinate must be between -${maxDeg} and ${maxDeg}`, text);
}

export function parseLatitude(text: string): number {
  return parseCoordinate(text, 90, "invalidLatitude");
}

export function parseLongitude(text: string): number {
  return normalizeSignedAngleDeg(parseCoordinate(text, 180, "invalidLongitude"));
}

/** For `text` that `Number` converts to NaN or 0. Null when it has no digit. */
function parseLocalizedAltitude(text: string, hasDecimalCommas: boolean): number | null {
  if (!hasDecimalCommas && text.includes(",") && /^\s*[1-9],\d{3}\s*$/.test(text)) {
    throw createValueError("ambiguousAltitude", "ele must not contain a possible thousands separator", text);
  }
  const altM = parseLocalizedDecimal(text);
  if (!altM && !/\d/.test(text)) return null;
  if (Number.isNaN(altM)) throw createValueError("invalidAltitude", "ele must be a number", text);
  return altM;
}

/** Null for an altitude that is blank, a word such as "NaN", or a placeholder value. */
export function parseAltitude(text: string, hasDecimalCommas: boolean): number | null {
  const altM = Number(text) || parseLocalizedAltitude(text, hasDecimalCommas);
  return isPlausibleAltitude(altM) ? altM : null;
}

function normalizeTime(text: string): string {
  const match = TIME_PATTERN.exec(text.trim());
  if (!match) return "";
  const [, date, hoursAndMinutes, seconds = "00", fraction = "", zoneHours = "+00", zoneMinutes = "00"] = match;
  return `${date}T${hoursAndMinutes}:${seconds}.${fraction.padEnd(3, "0").slice(0, 3)}${zoneHours}:${zoneMinutes}`;
}

/** Unix milliseconds, or null for a corrupt time. A time without a zone is UTC, as the GPX schema says. */
export function parseTime(text: string): number | null {
  const isNormalized = NORMALIZED_TIME_PATTERN.test(text);
  const normalizedText = isNormalized ? text : normalizeTime(text);
  if (!isNormalized && !NORMALIZED_TIME_PATTERN.test(normalizedText)) return null;
  const timeMs = Date.parse(normalizedText);
  return isPlausibleTime(timeMs) ? timeMs : null;
}

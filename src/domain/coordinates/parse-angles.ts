import type { ParsedCoordinates } from "./parsed-coordinates";

const NUMBER_PATTERN = /[+-]?\d+(?:\.\d+)?\s*[°'"]?/g;
const HEMISPHERE_PATTERN = /[NSEW]/;
const UNIT_MARKS = ["°", "'", '"'];

/** Beside decimal points, a comma is a decimal mark only if something else splits the pair, or three digits follow it. */
function hasMixedDecimalMarks(text: string): boolean {
  const adjoinsDecimalNumber = /\d,\d+\.\d|\d\.\d+,\d/.test(text);
  return !adjoinsDecimalNumber && /[NSEW].+[NSEW]|[;/]|, |\d,\d{3}/.test(text);
}

/** A comma between digits is a decimal mark, unless the text has decimal points or nothing else separates the pair. */
function replaceDecimalCommas(text: string): string {
  if (/\d\.\d/.test(text) && !hasMixedDecimalMarks(text)) return text;
  return text.replace(/^([+-]?\d+,\d{3,}),([+-]?\d+,\d{3,})$/, "$1 $2").replace(/(\d),(?=\d)/g, "$1.");
}

/** Splits at the hemisphere letters, the separator or the second degree sign, or else in the middle. */
function splitPair(text: string): string[] {
  const boundaries = [
    /^([NSEW][^NSEW]+)([NSEW][^NSEW]+)$/,
    /^([^NSEW]+[NSEW])([^NSEW]+[NSEW])$/,
    /^([^,;/]+)[,;/]([^,;/]+)$/,
    /^([^°]+°.*?)\s+(\S+\s*°.*)$/,
  ];
  const match = boundaries.map((boundary) => boundary.exec(text)).find(Boolean);
  if (match) return match.slice(1);

  const numbers = text.match(NUMBER_PATTERN) ?? [];
  if (numbers.length % 2 !== 0 || HEMISPHERE_PATTERN.test(text)) return [];
  return [numbers.slice(0, numbers.length / 2).join(" "), numbers.slice(numbers.length / 2).join(" ")];
}

/** Degrees, minutes and seconds in that order, with a sign only on the first and a fraction only on the last. */
function isWellFormedAngle(parts: string[]): boolean {
  return (
    parts.length >= 1 &&
    parts.length <= UNIT_MARKS.length &&
    parts.every((part, index) => /[\d\s]$/.test(part) || part.at(-1) === UNIT_MARKS[index]) &&
    parts.slice(1).every((part) => /^\d/.test(part)) &&
    parts.slice(0, -1).every((part) => !part.includes("."))
  );
}

interface Angle {
  /** NaN when the minutes or seconds are 60 or more. */
  valueDeg: number;
  axis: "lat" | "lon" | null;
}

function parseAngle(text: string): Angle | null {
  const parts = text.match(NUMBER_PATTERN) ?? [];
  const hemisphere = HEMISPHERE_PATTERN.exec(text)?.[0];
  const hasMinusSign = text.includes("-");
  if (!isWellFormedAngle(parts) || (hasMinusSign && (hemisphere || !parts[0]?.startsWith("-")))) return null;

  const [degrees = 0, minutes = 0, seconds = 0] = parts.map((part) => Math.abs(parseFloat(part)));
  const magnitudeDeg = minutes < 60 && seconds < 60 ? degrees + minutes / 60 + seconds / 3600 : NaN;
  if (!hemisphere) return { valueDeg: hasMinusSign ? -magnitudeDeg : magnitudeDeg, axis: null };
  return {
    valueDeg: "SW".includes(hemisphere) ? -magnitudeDeg : magnitudeDeg,
    axis: "NS".includes(hemisphere) ? "lat" : "lon",
  };
}

/** Rewrites "LAT -33.9 LON 18.4" as "S33.9 E18.4". */
function replaceAxisLabels(text: string): string {
  return text
    .replace(/LAT(?:ITUDE)?\.?\s*(-?)(?=[\d\s.,;/°'"]+(?:$|L))/, (_label, sign) => (sign ? "S" : "N"))
    .replace(/(?:LONGITUDE|LONG|LON|LNG)\.?\s*(-?)(?=[\d\s.,;/°'"]+(?:$|[NS]\d))/, (_label, sign) => (sign ? "W" : "E"))
    .replace(/(?:LATITUDE|LAT|LONGITUDE|LONG|LON)\.?(?=[\d\s.,°'"]*[NSEW])/g, "")
    .trim();
}

/** A comma between digits that splits the numbers unevenly, as in "68,07 24.05", can be a decimal mark too. */
function hasAmbiguousComma(text: string): boolean {
  const [firstCount, secondCount] = splitPair(text).map((half) => half.match(NUMBER_PATTERN)?.length);
  return /\d,\d/.test(text) && firstCount !== secondCount;
}

function parseAnglePair(text: string): ParsedCoordinates {
  const hasRepeatedPoint = /\.\d*\./.test(text);
  // Such a dash can be a separator or a minus sign.
  const hasAmbiguousDash = /\d-|-\s/.test(text);
  const isAmbiguous = hasRepeatedPoint || hasAmbiguousDash || hasAmbiguousComma(text);
  const [first, second] = isAmbiguous ? [] : splitPair(text).map(parseAngle);
  if (!first || !second || (first.axis !== null && first.axis === second.axis)) return { error: "ambiguous" };

  const [lat, lon] =
    first.axis === "lon" || second.axis === "lat"
      ? [second.valueDeg, first.valueDeg]
      : [first.valueDeg, second.valueDeg];
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { coordinates: { lat, lon } } : { error: "outOfRange" };
}

/** Decimal degrees, degrees and minutes, or DMS. Without hemisphere letters, latitude comes first. */
export function parseAngles(upperCaseText: string): ParsedCoordinates | null {
  const text = replaceDecimalCommas(replaceAxisLabels(upperCaseText));
  const hasWords = /[^\d\sNSEW.,;/°'"+-]|[NSEW]{2}/.test(text);
  const isPostcodeOrRoadNumber = /^[NSEW]?\s?\d+(?:[ -]\d+)?$/.test(text);
  if (hasWords || isPostcodeOrRoadNumber) return null;

  const result = parseAnglePair(text);
  // At most two integers, as in the street address "100 N 200 E".
  const canBeAddress = !/[.°]/.test(text) && (text.match(NUMBER_PATTERN)?.length ?? 0) <= 2;
  return "error" in result && (canBeAddress || !/\d/.test(text)) ? null : result;
}

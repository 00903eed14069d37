import { normalizeSignedAngleDeg } from "@/domain/geo/angles";
import type { Coordinates } from "@/domain/geo/coordinates";
import type { Trace, TracePoint } from "@/domain/traces/trace";
import { roundNumber } from "@/utils/round";
import { formatPointDetails, formatTraceDetails } from "./backup-details";
import { type GpxWaypoint, isPlausibleAltitude, isPlausibleTime } from "./gpx-content";

/** A backup adds the extensions that restore a trace's dates and totals. */
export type GpxFormat = "standard" | "backup";

/** 0.1 mm and 1 mm, as GPSBabel writes. */
const COORDINATE_DIGITS = 9;
const ALTITUDE_DIGITS = 3;

const XML_ESCAPES: Record<string, string> = { "&": "&amp;", "<": "&lt;", ">": "&gt;", "\r": "&#13;" };
/** XML 1.0 cannot represent these, not even as character references. */
const FORBIDDEN_CHARACTERS = /[^\t\n\r\u0020-\ufffd]/g;

export const GPX_END = "</gpx>\n";
export const TRACK_END = `</trkseg>\n</trk>\n${GPX_END}`;

export function formatGpxStart(format: GpxFormat): string {
  const namespace = format === "backup" ? ' xmlns:taival="urn:taival:gpx:1"' : "";
  return (
    '<?xml version="1.0" encoding="UTF-8"?>\n' +
    `<gpx version="1.1" creator="Taival" xmlns="http://www.topografix.com/GPX/1/1"${namespace}>\n`
  );
}

function formatTextElement(name: string, text: string): string {
  const escapedText = text.replace(FORBIDDEN_CHARACTERS, "").replace(/[&<>\r]/g, (match) => XML_ESCAPES[match] ?? "");
  return escapedText && `<${name}>${escapedText}</${name}>`;
}

function formatDegrees(valueDeg: number): string {
  const roundedDeg = roundNumber(valueDeg, COORDINATE_DIGITS);
  // Below 1e-6, `String` writes an exponent, which xsd:decimal forbids.
  return Math.abs(roundedDeg) < 1e-6 ? roundedDeg.toFixed(COORDINATE_DIGITS).replace(/\.?0+$/, "") : String(roundedDeg);
}

function formatPosition({ lat, lon }: Coordinates): string {
  const lonText = formatDegrees(normalizeSignedAngleDeg(lon));
  // The schema excludes 180, which rounding can reach.
  return `lat="${formatDegrees(lat)}" lon="${lonText === "180" ? "-180" : lonText}"`;
}

function formatAltitudeAndTime(altM: number | null, timeMs: number | null): string {
  const altitude = isPlausibleAltitude(altM) ? `<ele>${roundNumber(altM, ALTITUDE_DIGITS)}</ele>` : "";
  return isPlausibleTime(timeMs) ? `${altitude}<time>${new Date(timeMs).toISOString()}</time>` : altitude;
}

export function formatWaypoint(waypoint: GpxWaypoint): string {
  const children = [
    formatAltitudeAndTime(waypoint.altM, waypoint.createdAt),
    formatTextElement("name", waypoint.name),
    formatTextElement("desc", waypoint.note),
    formatTextElement("sym", waypoint.symbol),
  ];
  return `<wpt ${formatPosition(waypoint)}>${children.join("")}</wpt>\n`;
}

function formatExtension(name: string, text: string): string {
  return `<extensions><taival:${name}>${text}</taival:${name}></extensions>`;
}

/** A trace's document is this text, then its points a page at a time, then `TRACK_END`. */
export function formatTrackStart(trace: Trace, format: GpxFormat): string {
  const extensions = format === "backup" ? formatExtension("traceDetails", formatTraceDetails(trace)) : "";
  return `${formatGpxStart(format)}<trk>\n${formatTextElement("name", trace.name)}${extensions}\n<trkseg>\n`;
}

/** Returns a function to call with each consecutive page of one trace's points. */
export function createPointFormatter(format: GpxFormat): (points: readonly TracePoint[]) => string {
  let lastSegment: number | null = null;

  function formatPoint(point: TracePoint): string {
    const segmentBreak = lastSegment === null || lastSegment === point.segment ? "" : "</trkseg>\n<trkseg>\n";
    lastSegment = point.segment;
    const extensions = format === "backup" ? formatExtension("pointDetails", formatPointDetails(point)) : "";
    const children = formatAltitudeAndTime(point.altM, point.ts) + extensions;
    return `${segmentBreak}<trkpt ${formatPosition(point)}>${children}</trkpt>\n`;
  }

  return (points) => points.map(formatPoint).join("");
}

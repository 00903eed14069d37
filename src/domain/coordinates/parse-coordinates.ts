import { parseAngles } from "./parse-angles";
import { parseMgrs, parseTm35fin, parseUtm } from "./parse-grids";
import type { ParsedCoordinates } from "./parsed-coordinates";

export type { CoordinateError } from "./parsed-coordinates";

const MAX_TEXT_LENGTH = 100;

/** Upper case with ASCII marks and single spaces, and without the name of the coordinate system. */
function normalizeText(text: string): string {
  return text
    .toUpperCase()
    .replace(/[º˚]/g, "°")
    .replace(/[′’‘´`]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/[−–]/g, "-")
    .replace(/\b(?:(?:ETRS-?)?TM35FIN|WGS ?84|UTM|MGRS|ZONE)\b/g, "")
    .replace(/[\s()[\]:=\u200b-\u200f\u202a-\u202e]+/g, " ")
    .replace(/^ | ?[.,;]? ?$/g, "");
}

function parseText(text: string): ParsedCoordinates | null {
  const normalizedText = normalizeText(text);
  if (normalizedText.length > MAX_TEXT_LENGTH) return null;
  return (
    parseMgrs(normalizedText) ?? parseUtm(normalizedText) ?? parseTm35fin(normalizedText) ?? parseAngles(normalizedText)
  );
}

/** In a URL a comma always separates, and a third number is the altitude. */
function parseUrlPair(text: string): ParsedCoordinates | null {
  const [, lat, lon] = /^(-?[\d.]+), ?(-?[\d.]+)(?:,-?[\d.]+)?$/.exec(text) ?? [];
  return lat && lon ? parseAngles(`${lat}; ${lon}`) : null;
}

/** RFC 5870, and Android's `geo:0,0?q=lat,lon(label)`. */
function parseGeoUrl(url: string): ParsedCoordinates | null {
  const [, path = "", queryString] = /^geo:([^;?]*)[^?]*\??(.*)$/i.exec(url) ?? [];
  const query = new URLSearchParams(queryString).get("q") ?? "";
  const [, queryPair = "", queryLabel] = /^(.*?)\s*(?:\((.*)\))?$/.exec(query) ?? [];

  const queryResult = parseUrlPair(queryPair);
  if (queryResult) return { ...queryResult, ...(queryLabel && { label: queryLabel }) };
  const isPlaceholder = /^[0.]+,[0.]+$/.test(path);
  const pathResult = isPlaceholder ? null : parseUrlPair(path);
  return pathResult && { ...pathResult, ...(query && { label: queryLabel ?? query }) };
}

/** Null when `text` does not look like coordinates, and so should be searched for as an address. */
export function parseCoordinates(text: string): ParsedCoordinates | null {
  const trimmedText = text.trim();
  return /^geo:/i.test(trimmedText) ? parseGeoUrl(trimmedText) : parseText(trimmedText);
}

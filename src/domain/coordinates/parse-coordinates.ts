import { parseAngles } from "./parse-angles";
import { parseMgrs, parseTm35fin, parseUtm } from "./parse-grids";
import { parseGeoUrl, parseMapUrl } from "./parse-links";
import type { ParsedCoordinates } from "./parsed-coordinates";

export type { CoordinateError } from "./parsed-coordinates";

const MAX_TEXT_LENGTH = 100;

const SYSTEM_NAME_PATTERN = /\b(?:(?:ETRS(?:89)?-?)?TM35FIN|ETRS-?89|EUREF-FIN|WGS[ -]?84|UTM|MGRS|ZONE)\b/g;
const CAPTION_PATTERN = /\b(?:GPS|COORDINATES|KOORDINAATIT)\b|-?TASOKOORDINAATIT/g;

const FINNISH_HEMISPHERES: Record<string, string> = { P: "N", E: "S", I: "E", L: "W" };

/** Upper case with ASCII marks and single spaces, and without captions or the name of the coordinate system. */
function normalizeText(text: string): string {
  return text
    .toUpperCase()
    .replace(/[º˚*]/g, "°")
    .replace(/[′’‘´`]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/[−–]/g, "-")
    .replace(SYSTEM_NAME_PATTERN, "")
    .replace(CAPTION_PATTERN, "")
    .replace(/[\s()[\]:=~@\u200b-\u200f\u202a-\u202e]+/g, " ")
    .replace(/^ | ?[.,;]? ?$/g, "");
}

/** E is south in Finnish, so letters are translated only when the longitude's letter is Finnish too. */
function translateFinnishHemispheres(text: string): string {
  const letters = text.replace(/[^A-Z]/g, "");
  if (!/^(?:[PE][IL]|[IL][PE])$/.test(letters)) return text;
  return text.replace(/[PEIL]/g, (letter) => FINNISH_HEMISPHERES[letter] ?? letter);
}

function translateFinnishLabels(text: string): string {
  return text
    .replace(/N ?\/ ?LAT/, "N")
    .replace(/E ?\/ ?LON/, "E")
    .replace(/LEVEYS(?:ASTE|PIIRI)?/, "LAT")
    .replace(/PITUUS(?:ASTE|PIIRI)?/, "LON");
}

function parseText(text: string): ParsedCoordinates | null {
  const normalizedText = translateFinnishLabels(normalizeText(text));
  if (normalizedText.length > MAX_TEXT_LENGTH) return null;
  // After a zone number, E, L and P are latitude bands.
  const englishText = translateFinnishHemispheres(normalizedText);
  return parseMgrs(normalizedText) ?? parseUtm(normalizedText) ?? parseTm35fin(englishText) ?? parseAngles(englishText);
}

/** Null when `text` does not look like coordinates, and so should be searched for as an address. */
export function parseCoordinates(text: string): ParsedCoordinates | null {
  const trimmedText = text.trim();
  return parseGeoUrl(trimmedText) ?? parseMapUrl(trimmedText) ?? parseText(trimmedText);
}

import { toPoint } from "mgrs";
import type { Coordinates } from "@/domain/geo/coordinates";
import type { ParsedCoordinates } from "./parsed-coordinates";
import { type UtmPoint, isInsideTm35fin, isInsideUtm, TM35FIN_ZONE, unprojectFromUtm } from "./projections";

const BANDS = "CDEFGHJKLMNPQRSTUVWX";
const BAND_HEIGHT_DEG = 8;
/** A rounded or coarse reference can fall just outside the band or zone that it names. */
const EDGE_TOLERANCE_DEG = 0.1;
const MAX_ZONE_NUMBER = 60;
const MAX_EASTING_M = 1_000_000;

/** Metres, optionally grouped in thousands. P and I are the Finnish letters for north and east. */
const METRES = String.raw`(\d{4,8}|(?:\d )?\d{2,3} \d{3})(\.\d+|,\d{1,3})? ?M?`;
const GRID_POINT_PATTERN = new RegExp(`^([NEPIXY])? ?${METRES} ?([NE])?[ ,;/]+[NEPIXY]? ?${METRES} ?[NE]?$`);

function isInsideBand({ lat }: Coordinates, band: string): boolean {
  const southLat = -80 + BANDS.indexOf(band) * BAND_HEIGHT_DEG;
  const northLat = band === "X" ? 84 : southLat + BAND_HEIGHT_DEG;
  return lat >= southLat - EDGE_TOLERANCE_DEG && lat <= northLat + EDGE_TOLERANCE_DEG;
}

function parseMetres(wholePart = "", fraction = ""): number {
  return Number(wholePart.replaceAll(" ", "") + fraction.replace(",", "."));
}

/** The easting comes first, unless a letter or the size of the first number shows that it is the northing. */
function parseUtmPoint(text: string): UtmPoint | null {
  const match = GRID_POINT_PATTERN.exec(text);
  if (!match) return null;
  const [, prefix, firstWholePart, firstFraction, suffix, secondWholePart, secondFraction] = match;
  const firstM = parseMetres(firstWholePart, firstFraction);
  const secondM = parseMetres(secondWholePart, secondFraction);
  const isNorthingFirst = firstM >= MAX_EASTING_M || (prefix ?? suffix) === "N";
  return isNorthingFirst ? { eastingM: secondM, northingM: firstM } : { eastingM: firstM, northingM: secondM };
}

/** "35V 385700 6672126". The letter is a latitude band, but people also write N or S for the hemisphere. */
export function parseUtm(text: string): ParsedCoordinates | null {
  const [, zoneText, letter, gridText = ""] = /^(\d{1,2}) ?(NORTH|SOUTH|[C-HJ-NP-X])[ ,;]*(.+)$/.exec(text) ?? [];
  if (!letter) return null;
  const isSouthern = letter < "N" || letter.startsWith("S");
  // Google Earth ends a southern northing with S.
  const utmPoint = parseUtmPoint(gridText.replace(isSouthern ? / NORTH$|S$/ : / NORTH$/, ""));
  if (!utmPoint) return null;
  const zoneNumber = Number(zoneText);
  if (zoneNumber < 1 || zoneNumber > MAX_ZONE_NUMBER || utmPoint.eastingM >= MAX_EASTING_M)
    return { error: "outOfRange" };

  const northern = unprojectFromUtm(utmPoint, { zoneNumber, isSouthern: false });
  const southern = unprojectFromUtm(utmPoint, { zoneNumber, isSouthern: true });
  if (letter === "S" && isInsideBand(northern, "S")) {
    return gridText.endsWith(" NORTH") ? { coordinates: northern } : { error: "ambiguousHemisphere" };
  }

  const isHemisphere = letter.startsWith("N") || letter.startsWith("S");
  const coordinates = isSouthern ? southern : northern;
  const isValid = isHemisphere ? isInsideUtm(coordinates) : isInsideBand(coordinates, letter);
  return isValid ? { coordinates } : { error: "outOfRange" };
}

/** "35V LG 85700 72126". The result is the centre of the square. */
export function parseMgrs(text: string): ParsedCoordinates | null {
  const [, zoneText, band, eastingText = "", northingText] =
    /^(\d{1,2}) ?([C-HJ-NP-X]) ?[A-HJ-NP-Z][A-HJ-NP-V] ?(\d{2,10})(?: (\d{2,5}))?$/.exec(text) ?? [];
  const digitCount = eastingText.length + (northingText?.length ?? 0);
  if (!band || digitCount < 4) return null;
  if (digitCount % 2 !== 0 || (northingText && northingText.length !== eastingText.length))
    return { error: "ambiguous" };
  if (Number(zoneText) < 1 || Number(zoneText) > MAX_ZONE_NUMBER) return { error: "outOfRange" };

  try {
    const [lon, lat] = toPoint(text.replaceAll(" ", ""));
    return isInsideBand({ lat, lon }, band) && isInsideZone(lon, Number(zoneText))
      ? { coordinates: { lat, lon } }
      : { error: "outOfRange" };
  } catch {
    // mgrs throws for square letters that do not exist.
    return { error: "outOfRange" };
  }
}

/** The widest zones, around Svalbard, reach 6° from their central meridian. */
function isInsideZone(lon: number, zoneNumber: number): boolean {
  return Math.abs(lon - (zoneNumber * 6 - 183)) <= 6 + EDGE_TOLERANCE_DEG;
}

/** "N 6672126 E 385700". It is the only supported grid without a zone, and the label says how the text was read. */
export function parseTm35fin(text: string): ParsedCoordinates | null {
  const utmPoint = parseUtmPoint(text);
  if (!utmPoint) return null;
  const coordinates = unprojectFromUtm(utmPoint, TM35FIN_ZONE);
  return isInsideTm35fin(coordinates) ? { coordinates, label: `ETRS-TM35FIN ${text}` } : { error: "missingZone" };
}

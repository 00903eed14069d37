import { forward } from "mgrs";
import type { Coordinates } from "@/domain/geo/coordinates";
import type { Settings } from "@/domain/settings/settings";
import { getGridZone, isInsideTm35fin, isInsideUtm, projectToUtm, TM35FIN_ZONE } from "./projections";

type CoordinateFormat = Settings["coordinateFormat"];

interface FormattedCoordinates {
  /** Decimal degrees where the requested grid does not cover the position. */
  format: CoordinateFormat;
  lines: [string, string];
  text: string;
}

function formatDecimalDegrees(angleDeg: number): string {
  return `${angleDeg.toFixed(5)}°`;
}

/** Rounds before splitting, so that 59.9996′ carries into the degrees. */
function formatDegreesMinutes(angleDeg: number): string {
  const thousandthsOfMinute = Math.round(angleDeg * 60_000);
  const minutes = (thousandthsOfMinute % 60_000) / 1000;
  return `${Math.floor(thousandthsOfMinute / 60_000)}° ${minutes.toFixed(3).padStart(6, "0")}′`;
}

function formatDegreesMinutesSeconds(angleDeg: number): string {
  const tenthsOfSecond = Math.round(angleDeg * 36_000);
  const minutes = String(Math.floor(tenthsOfSecond / 600) % 60).padStart(2, "0");
  const seconds = ((tenthsOfSecond % 600) / 10).toFixed(1).padStart(4, "0");
  return `${Math.floor(tenthsOfSecond / 36_000)}° ${minutes}′ ${seconds}″`;
}

const ANGLE_FORMATTERS = {
  decimalDegrees: formatDecimalDegrees,
  degreesMinutes: formatDegreesMinutes,
  degreesMinutesSeconds: formatDegreesMinutesSeconds,
};

function formatAngles({ lat, lon }: Coordinates, format: keyof typeof ANGLE_FORMATTERS): FormattedCoordinates {
  const formatAngle = ANGLE_FORMATTERS[format];
  const latText = `${formatAngle(Math.abs(lat))} ${lat < 0 ? "S" : "N"}`;
  const lonText = `${formatAngle(Math.abs(lon))} ${lon < 0 ? "W" : "E"}`;
  return { format, lines: [latText, lonText], text: `${latText}, ${lonText}` };
}

function formatUtm(coordinates: Coordinates): [string, string] {
  const zone = getGridZone(coordinates);
  const { eastingM, northingM } = projectToUtm(coordinates, zone);
  // Band S, at 32° to 40° N, is easily taken for the southern hemisphere.
  const hemisphereNote = zone.band === "S" ? " (north)" : "";
  return [
    `${zone.zoneNumber}${zone.band} ${Math.round(eastingM)} E`,
    `${northingM.toFixed().padStart(7, "0")} N${hemisphereNote}`,
  ];
}

function formatMgrs({ lat, lon }: Coordinates): [string, string] {
  const reference = forward([lon, lat], 5);
  return [
    `${reference.slice(0, -12)} ${reference.slice(-12, -10)}`,
    `${reference.slice(-10, -5)} ${reference.slice(-5)}`,
  ];
}

function formatTm35fin(coordinates: Coordinates): [string, string] {
  const { eastingM, northingM } = projectToUtm(coordinates, TM35FIN_ZONE);
  return [`N ${Math.round(northingM)}`, `E ${Math.round(eastingM)}`];
}

const GRIDS = {
  utm: { isInside: isInsideUtm, formatLines: formatUtm },
  mgrs: { isInside: isInsideUtm, formatLines: formatMgrs },
  tm35fin: { isInside: isInsideTm35fin, formatLines: formatTm35fin },
};

/** The text has decimal points in every language, so that other apps accept it when it is pasted. */
export function formatCoordinates(coordinates: Coordinates, format: CoordinateFormat): FormattedCoordinates {
  if (format !== "utm" && format !== "mgrs" && format !== "tm35fin") return formatAngles(coordinates, format);
  if (!GRIDS[format].isInside(coordinates)) return formatAngles(coordinates, "decimalDegrees");
  const lines = GRIDS[format].formatLines(coordinates);
  return { format, lines, text: lines.join(" ") };
}

import { forward } from "mgrs";
import proj4 from "proj4";
import type { Coordinates } from "@/domain/geo/coordinates";

export interface UtmPoint {
  eastingM: number;
  northingM: number;
}

export interface UtmZone {
  zoneNumber: number;
  isSouthern: boolean;
}

/** EPSG:3067 is UTM zone 35 widened to all of Finland. Its datum, ETRS89, is within a metre of WGS 84. */
export const TM35FIN_ZONE: UtmZone = { zoneNumber: 35, isSouthern: false };

/** The area of use of EPSG:3067. */
export function isInsideTm35fin({ lat, lon }: Coordinates): boolean {
  return lat >= 58.84 && lat <= 70.1 && lon >= 19.08 && lon <= 31.59;
}

export function isInsideUtm({ lat }: Coordinates): boolean {
  return lat >= -80 && lat <= 84;
}

/** The UTM zone and latitude band, with the exceptions for Norway and Svalbard. */
export function getGridZone({ lat, lon }: Coordinates): UtmZone & { band: string } {
  // With no digits, an MGRS reference is the zone number, the band and two letters.
  const reference = forward([lon, lat], 0);
  return { zoneNumber: parseInt(reference, 10), band: reference.slice(-3, -2), isSouthern: lat < 0 };
}

function createConverter({ zoneNumber, isSouthern }: UtmZone) {
  return proj4(`+proj=utm +zone=${zoneNumber} +datum=WGS84${isSouthern ? " +south" : ""}`);
}

export function projectToUtm({ lat, lon }: Coordinates, zone: UtmZone): UtmPoint {
  const { x, y } = createConverter(zone).forward({ x: lon, y: lat });
  return { eastingM: x, northingM: y };
}

export function unprojectFromUtm({ eastingM, northingM }: UtmPoint, zone: UtmZone): Coordinates {
  const { x, y } = createConverter(zone).inverse({ x: eastingM, y: northingM });
  return { lat: y, lon: x };
}

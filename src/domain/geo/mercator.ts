import { RADIANS_PER_DEGREE } from "./angles";

/** The latitude at which a square Web Mercator map ends. */
export const MAX_MERCATOR_LAT = 85.051129;

/** The distance north of the equator on a map whose width is 2π. It is infinite at the poles. */
export function projectLatitude(lat: number): number {
  return Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE));
}

export function unprojectLatitude(mercatorY: number): number {
  return Math.atan(Math.sinh(mercatorY)) / RADIANS_PER_DEGREE;
}

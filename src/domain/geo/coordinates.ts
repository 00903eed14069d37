import { computeDestinationPoint, getDistance, getGreatCircleBearing } from "geolib";

/** WGS 84 degrees. */
export interface Coordinates {
  lat: number;
  lon: number;
}

/** The sphere on which geolib measures distances. */
export const EARTH_RADIUS_M = 6_378_137;

/** geolib rounds distances to whole metres unless its `accuracy` argument is 0. */
const UNROUNDED_ACCURACY = 0;

/** Haversine distance. geolib searches each argument for its keys, and tries `lat` and `lng` first. */
export function getDistanceM(from: Coordinates, to: Coordinates): number {
  return getDistance({ lat: from.lat, lng: from.lon }, { lat: to.lat, lng: to.lon }, UNROUNDED_ACCURACY);
}

/** Initial great-circle bearing in [0, 360), clockwise from true north. */
export function getBearingDeg(from: Coordinates, to: Coordinates): number {
  return getGreatCircleBearing([from.lon, from.lat], [to.lon, to.lat]);
}

export function offsetCoordinates(origin: Coordinates, distanceM: number, bearingDeg: number): Coordinates {
  const { latitude, longitude } = computeDestinationPoint(
    [origin.lon, origin.lat],
    distanceM,
    bearingDeg,
    EARTH_RADIUS_M,
  );
  return { lat: latitude, lon: longitude };
}

import { range } from "d3-array";
import { type Coordinates, offsetCoordinates } from "@/domain/geo/coordinates";
import type { WalkOptions } from "./generate-trace";
import { createVaryingSpeed } from "./sample-traces";

const HETTA: Coordinates = { lat: 68.3848, lon: 23.6334 };
const LEG_LENGTH_M = 100;
const LEG_COUNT = 2500;

/** An invented, winding 250 km that takes just over five days, so over 432,000 points at an `intervalSec` of 1. */
export function createLongTrek(intervalSec: number): WalkOptions {
  let position = HETTA;
  const path = range(LEG_COUNT).map((index) => {
    const bearingDeg = 310 + 65 * Math.sin(index / 190) + 45 * Math.sin(index / 37) + 30 * Math.sin(index / 4.3);
    position = offsetCoordinates(position, LEG_LENGTH_M, bearingDeg);
    return position;
  });
  return {
    path,
    intervalSec,
    getSpeedMps: createVaryingSpeed(2),
    getAltitudeM: (_position, distanceM) =>
      680 - 220 * Math.cos(distanceM / 47_000) + 110 * Math.sin(distanceM / 7300) + 35 * Math.sin(distanceM / 1900),
  };
}

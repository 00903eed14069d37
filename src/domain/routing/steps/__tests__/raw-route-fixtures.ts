import { type Coordinates, offsetCoordinates } from "@/domain/geo/coordinates";
import type { RawManeuver, RawRoute } from "../../raw-route";
import { classifyTurn } from "../classify-turn";

export const START = { lat: 60, lon: 25 };

/** A turn, and the leg that follows it. A bend is a turn that the router does not report. */
export interface Leg extends Partial<Pick<RawManeuver, "maneuver" | "name">> {
  turnDeg: number;
  lengthM: number;
  isBend?: boolean;
}

/** Heads north from `start` for `firstLegM`, then follows `legs`. */
export function createRawRoute(firstLegM: number, legs: Leg[], start = START): RawRoute & { end: Coordinates } {
  let end = offsetCoordinates(start, firstLegM, 0);
  let bearingDeg = 0;
  const polyline = [start, end];
  const maneuvers: RawManeuver[] = [];
  for (const { turnDeg, lengthM, isBend, maneuver = classifyTurn(turnDeg), name = null } of legs) {
    const index = polyline.length - 1;
    if (!isBend) maneuvers.push({ maneuver, name, startIndex: index, endIndex: index, elapsedMs: 0, exitNumber: null });
    bearingDeg += turnDeg;
    end = offsetCoordinates(end, lengthM, bearingDeg);
    polyline.push(end);
  }
  return { polyline, maneuvers, startName: "Kaivokatu", durationMs: 0, hardestGrade: null, end };
}

import type { Position } from "expo-location/next";
import type { Fix } from "@/domain/location/fix";
import { getGeoidHeightM } from "./geoid";

/** Android's task omits the unknown fields that its watcher sets to null. */
export type ReportedPosition = Pick<Position, "coordinates" | "timestamp"> & Partial<Position>;

/** Null without a horizontal accuracy, which is how iOS marks invalid coordinates. */
export function convertPosition(position: ReportedPosition): Fix | null {
  const { horizontalAccuracy = null, altitude = null } = position;
  if (horizontalAccuracy === null) return null;

  const coordinates = { lat: position.coordinates.latitude, lon: position.coordinates.longitude };
  return {
    ...coordinates,
    altM: position.mslAltitude ?? (altitude === null ? null : altitude - getGeoidHeightM(coordinates)),
    speedMps: position.speed ?? null,
    courseDeg: position.heading ?? null,
    hAccM: horizontalAccuracy,
    vAccM: position.verticalAccuracy ?? null,
    ts: Math.round(position.timestamp),
  };
}

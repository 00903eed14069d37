import type { Coordinates } from "@/domain/geo/coordinates";

/** The message for the user is `trek.coordinateErrors.<error>`. */
export type CoordinateError = "ambiguous" | "outOfRange";

export type ParsedCoordinates = { coordinates: Coordinates; label?: string } | { error: CoordinateError };

// SKELETON
/** Null when `text` does not look like coordinates, and so should be searched for as an address. */
export function parseCoordinates(_text: string): ParsedCoordinates | null {
  return null;
}

import type { Coordinates } from "@/domain/geo/coordinates";

/** The message for the user is `trek.coordinateErrors.<error>`. */
export type CoordinateError = "ambiguous" | "ambiguousHemisphere" | "missingZone" | "outOfRange" | "unreadableLink";

export type ParsedCoordinates = { coordinates: Coordinates; label?: string } | { error: CoordinateError };

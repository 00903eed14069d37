import type { Coordinates } from "@/domain/geo/coordinates";

export interface Destination extends Coordinates {
  label: string;
  source: "map" | "address" | "contact" | "waypoint" | "coordinates";
}

import type { Coordinates } from "@/domain/geo/coordinates";

export type PlaceKind = "settlement" | "peak" | "hut" | "water" | "street" | "address" | "poi";

export interface Place extends Coordinates {
  label: string;
  kind: PlaceKind;
}

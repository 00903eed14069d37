import type { Coordinates } from "@/domain/geo/coordinates";

export const PLACE_KINDS = ["settlement", "peak", "hut", "water", "street", "address", "poi"] as const;

export type PlaceKind = (typeof PLACE_KINDS)[number];

export interface Place extends Coordinates {
  label: string;
  kind: PlaceKind;
}

/** A place as the search index holds it. */
export interface IndexedPlace extends Coordinates {
  kind: PlaceKind;
  /** Each of the other names is null when the tile lacks it. */
  name: string;
  nameEn: string | null;
  nameFi: string | null;
  nameLatin: string | null;
  /** Ranking multiplies the distance to the place by this, so a prominent place has a small factor. */
  distanceFactor: number;
}

/** The local name comes first. */
export function listPlaceNames({ name, nameEn, nameFi, nameLatin }: IndexedPlace): string[] {
  if (nameEn === null && nameFi === null && nameLatin === null) return [name];
  return [...new Set([name, nameEn, nameFi, nameLatin])].filter((text) => text !== null);
}

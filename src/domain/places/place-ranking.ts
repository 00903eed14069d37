import { getDistanceM } from "@/domain/geo/coordinates";
import type { Language } from "@/domain/settings/language";
import { type IndexedPlace, listPlaceNames, type Place, type PlaceKind } from "./place";
import { matchesTerms } from "./search-terms";

export const MAX_RESULT_COUNT = 10;

/** Results are ordered by distance, multiplied by the factors of the match and of the place. */
export const MATCH_FACTORS = { wholeName: 1, namePrefix: 20, wordPrefixes: 50 };

/** Added in quadrature to each distance, so that among places within a short walk the better match wins. */
export const BASE_DISTANCE_M = 1000;

const KIND_FACTORS: Record<PlaceKind, number> = {
  settlement: 2,
  peak: 2,
  hut: 2,
  water: 3,
  street: 3,
  address: 3,
  poi: 6,
};
const SETTLEMENT_FACTORS = new Map([
  ["city", 0.2],
  ["town", 0.5],
  ["village", 1],
]);

/** A street or a river has an entry in each tile that it crosses, and a tile is up to 2.4 km wide. */
const MERGE_RADII_M: Partial<Record<PlaceKind, number>> = { street: 2500, water: 2500 };
const DEFAULT_MERGE_RADIUS_M = 150;

export interface PlaceMatch extends IndexedPlace {
  /** Lower is better. Costs from different regions are comparable. */
  cost: number;
}

export function getDistanceFactor(kind: PlaceKind, featureClass: string): number {
  return SETTLEMENT_FACTORS.get(featureClass) ?? KIND_FACTORS[kind];
}

function isSamePlace(a: IndexedPlace, b: IndexedPlace): boolean {
  const mergeRadiusM = MERGE_RADII_M[a.kind] ?? DEFAULT_MERGE_RADIUS_M;
  return a.kind === b.kind && a.name === b.name && getDistanceM(a, b) <= mergeRadiusM;
}

/** The name in the app's language, unless the user typed one of the other names. */
function chooseLabel(place: IndexedPlace, terms: string[], language: Language): string {
  const preferredName = (language === "fi" ? place.nameFi : place.nameEn) ?? place.name;
  return [preferredName, ...listPlaceNames(place)].find((name) => matchesTerms(name, terms)) ?? preferredName;
}

export function selectBestPlaces(matches: PlaceMatch[], terms: string[], language: Language): Place[] {
  const sortedMatches = [...matches].sort((a, b) => a.cost - b.cost || a.name.length - b.name.length);
  return sortedMatches
    .filter((match, index) => sortedMatches.findIndex((other) => isSamePlace(match, other)) === index)
    .slice(0, MAX_RESULT_COUNT)
    .map((match) => ({ label: chooseLabel(match, terms, language), kind: match.kind, lat: match.lat, lon: match.lon }));
}

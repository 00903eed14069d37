import { splitGeoUrl } from "@/domain/coordinates/parse-links";
import { type Coordinates, getDistanceM } from "@/domain/geo/coordinates";
import type { Place } from "@/domain/places/place";
import { MAX_RESULT_COUNT } from "@/domain/places/place-ranking";
import { normalizeSearchText } from "@/domain/text/search-text";
import type { Waypoint } from "@/domain/waypoints/waypoint";
import type { Destination } from "./destination";

/** Two sources can put one address at opposite ends of a building. */
const DUPLICATE_DISTANCE_M = 100;

/** "Kaivokatu 1, 00100 Helsinki" becomes the label "Kaivokatu 1" and the detail "00100 Helsinki". */
export function toAddressDestination({ label: address, lat, lon }: Coordinates & { label: string }): Destination {
  const [label = address, ...otherParts] = address.split(/,\s*/);
  return { label, detail: otherParts.join(", ") || undefined, lat, lon, source: "address" };
}

export function toPlaceDestination({ label, kind, lat, lon }: Place): Destination {
  return { label, lat, lon, source: "place", placeKind: kind };
}

export function toWaypointDestination({ name, lat, lon }: Waypoint): Destination {
  return { label: name, lat, lon, source: "waypoint" };
}

function isSameMatch(a: Destination, b: Destination): boolean {
  return normalizeSearchText(a.label) === normalizeSearchText(b.label) && getDistanceM(a, b) <= DUPLICATE_DISTANCE_M;
}

/** At most 10 matches without duplicates. Each list keeps at least half of them when it has that many. */
export function mergeMatches(
  firstMatches: readonly Destination[],
  secondMatches: readonly Destination[],
): Destination[] {
  const newMatches = secondMatches.filter((match) => !firstMatches.some((other) => isSameMatch(match, other)));
  const firstCount = Math.max(MAX_RESULT_COUNT / 2, MAX_RESULT_COUNT - newMatches.length);
  return [...firstMatches.slice(0, firstCount), ...newMatches].slice(0, MAX_RESULT_COUNT);
}

/** What to search for when `text` holds no coordinates: a `geo:` URL's `q` parameter, or else `text` itself. */
export function getSearchQuery(text: string): string {
  return (splitGeoUrl(text)?.query ?? text).trim();
}

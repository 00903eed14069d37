import { type DestinationSearch, destinationSearchAtom, EMPTY_SEARCH } from "@/atoms/destination-atoms";
import { languageAtom } from "@/atoms/device-atoms";
import { lastKnownFixAtom } from "@/atoms/location-atoms";
import { settingsAtom } from "@/atoms/settings-atoms";
import { formatCoordinates } from "@/domain/coordinates/format-coordinates";
import { parseCoordinates } from "@/domain/coordinates/parse-coordinates";
import type { ParsedCoordinates } from "@/domain/coordinates/parsed-coordinates";
import type { Destination } from "@/domain/navigation/destination";
import {
  getSearchQuery,
  mergeMatches,
  toAddressDestination,
  toPlaceDestination,
  toWaypointDestination,
} from "@/domain/navigation/destination-matches";
import { MAX_RESULT_COUNT } from "@/domain/places/place-ranking";
import { MIN_QUERY_LENGTH } from "@/domain/places/search-terms";
import { type Geocoder, GeocodingError, type GeocodingFailure } from "@/ports/geocoder";
import type { PlaceService } from "@/services/places/place-service";
import type { ServiceContext } from "@/services/service-context";
import type { WaypointService } from "@/services/waypoints/waypoint-service";
import { logError } from "@/utils/log-error";

const GEOCODING_TIMEOUT_MS = 10_000;

export interface SearchDependencies {
  geocoder: Geocoder;
  places: PlaceService;
  waypoints: WaypointService;
}

interface DestinationSearcher {
  /** Lists what the device itself knows. Nothing is sent. */
  suggestMatches: (text: string) => Promise<void>;
  /** Also asks the geocoder. Resolves to the matches, or to none when a newer search has replaced this one. */
  searchMatches: (text: string) => Promise<Destination[]>;
}

export function createDestinationSearcher(
  { store, scheduler, network }: ServiceContext,
  { geocoder, places, waypoints }: SearchDependencies,
): DestinationSearcher {
  async function findWaypointMatches(searchText: string): Promise<Destination[]> {
    const origin = store.get(lastKnownFixAtom);
    const foundWaypoints = await waypoints
      .searchWaypoints({ searchText, origin, limit: MAX_RESULT_COUNT })
      .catch(logError);
    return (foundWaypoints ?? []).map(toWaypointDestination);
  }

  /** A waypoint's name, such as a date, can look like malformed coordinates. */
  async function findCoordinateMatches(parsed: ParsedCoordinates, searchText: string): Promise<Destination[]> {
    if ("error" in parsed) return findWaypointMatches(searchText.trim());
    const { text } = formatCoordinates(parsed.coordinates, store.get(settingsAtom).coordinateFormat);
    const naming = parsed.label ? { label: parsed.label, detail: text } : { label: text };
    return [{ ...parsed.coordinates, ...naming, source: "coordinates" }];
  }

  async function findLocalMatches(query: string): Promise<Destination[]> {
    if (query.length < MIN_QUERY_LENGTH) return [];
    const [waypointMatches, foundPlaces] = await Promise.all([
      findWaypointMatches(query),
      places.searchPlaces(query, store.get(lastKnownFixAtom)).catch(logError),
    ]);
    return mergeMatches(waypointMatches, (foundPlaces ?? []).map(toPlaceDestination));
  }

  async function findAddresses(query: string): Promise<{ matches: Destination[]; failure: GeocodingFailure | null }> {
    try {
      const addresses = await scheduler.runWithTimeout(GEOCODING_TIMEOUT_MS, () => {
        const reply = geocoder.search(query, store.get(languageAtom));
        // Offline, Android's geocoder never answers. The check runs beside it, because iOS can take 5 s to answer that.
        const replyIfOnline = network.isOnline().then((isOnline) => {
          if (!isOnline) throw new GeocodingError("noConnection", "network is offline");
          return reply;
        });
        return Promise.race([reply, replyIfOnline]);
      });
      return { matches: addresses.map(toAddressDestination), failure: null };
    } catch (error) {
      return { matches: [], failure: error instanceof GeocodingError ? error.failure : "noConnection" };
    }
  }

  /** Returns a function that applies the search's result, and says whether the search was still the latest. */
  function beginSearch(search: DestinationSearch): (result: Partial<DestinationSearch>) => boolean {
    store.set(destinationSearchAtom, search);
    return (result) => {
      const isLatest = store.get(destinationSearchAtom) === search;
      if (isLatest) store.set(destinationSearchAtom, { ...search, ...result });
      return isLatest;
    };
  }

  return {
    async suggestMatches(text) {
      // The previous matches stay until the new ones are ready, so that the list does not flicker.
      const finishSearch = beginSearch({ ...EMPTY_SEARCH, text, matches: store.get(destinationSearchAtom).matches });
      const parsed = parseCoordinates(text);
      finishSearch({
        matches: await (parsed ? findCoordinateMatches(parsed, text) : findLocalMatches(getSearchQuery(text))),
      });
    },

    async searchMatches(text) {
      const parsed = parseCoordinates(text);
      if (parsed) {
        const finishSearch = beginSearch({ ...store.get(destinationSearchAtom), text });
        const matches = await findCoordinateMatches(parsed, text);
        const coordinateError = "error" in parsed && matches.length === 0 ? parsed.error : null;
        return finishSearch({ state: "finished", matches, failure: null, coordinateError }) ? matches : [];
      }

      const query = getSearchQuery(text);
      if (query === "") {
        store.set(destinationSearchAtom, EMPTY_SEARCH);
        return [];
      }
      const previousSearch = store.get(destinationSearchAtom);
      const suggestions = previousSearch.text === text ? previousSearch.matches : [];
      const finishSearch = beginSearch({ ...EMPTY_SEARCH, text: query, state: "searching", matches: suggestions });
      const [addresses, localMatches] = await Promise.all([findAddresses(query), findLocalMatches(query)]);
      const matches = mergeMatches(addresses.matches, localMatches);
      const failure = addresses.failure ?? (matches.length === 0 ? "noMatch" : null);
      return finishSearch({ state: "finished", matches, failure }) ? matches : [];
    },
  };
}

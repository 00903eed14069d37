import { languageAtom } from "@/atoms/device-atoms";
import { installedRegionsAtom } from "@/atoms/region-atoms";
import { type Coordinates, getDistanceM } from "@/domain/geo/coordinates";
import type { Place } from "@/domain/places/place";
import { type PlaceMatch, selectBestPlaces } from "@/domain/places/place-ranking";
import {
  MIN_QUERY_LENGTH,
  removeApartmentTerms,
  splitAtSettlement,
  splitSearchTerms,
} from "@/domain/places/search-terms";
import type { RegionService } from "@/services/regions/region-service";
import type { ServiceContext } from "@/services/service-context";
import { findPlaceMatches } from "@/storage/place-index-repository";
import { logError } from "@/utils/log-error";

const MAX_TERM_COUNT = 10;
const SETTLEMENT_RADIUS_M = 20_000;

export interface PlaceService {
  /** Up to 10 matches from installed regions, ranked by match and by distance from `near`. */
  searchPlaces: (text: string, near: Coordinates | null) => Promise<Place[]>;
}

export function createPlaceService({ store }: ServiceContext, { regions }: { regions: RegionService }): PlaceService {
  async function searchRegion(regionId: string, terms: string[], near: Coordinates | null): Promise<PlaceMatch[]> {
    try {
      return await findPlaceMatches(await regions.getPlaceIndex(regionId), terms, near);
    } catch (error) {
      // One unreadable index must not hide the matches of the other regions.
      logError(error);
      return [];
    }
  }

  async function searchByTerms(terms: string[], near: Coordinates | null): Promise<Place[]> {
    if (terms.join("").length < MIN_QUERY_LENGTH) return [];
    const matches = await Promise.all(store.get(installedRegionsAtom).map(({ id }) => searchRegion(id, terms, near)));
    return selectBestPlaces(matches.flat(), terms, store.get(languageAtom));
  }

  async function searchByName(text: string, near: Coordinates | null): Promise<Place[]> {
    const terms = splitSearchTerms(text).slice(0, MAX_TERM_COUNT);
    const places = await searchByTerms(terms, near);
    const buildingTerms = removeApartmentTerms(terms);
    if (buildingTerms.join() === terms.join()) return places;
    // Terms match by prefix, so "5 B" also finds "50 B".
    const houseNumber = buildingTerms.at(-1);
    const hasBuilding = places.some(({ label }) => label.match(/\d+/g)?.some((number) => number === houseNumber));
    return hasBuilding ? places : searchByTerms(buildingTerms, near);
  }

  /** For "Aleksanterinkatu 15, 00100 Helsinki". Tiles do not say which town an address is in, but distance does. */
  async function searchInSettlement(text: string, near: Coordinates | null): Promise<Place[]> {
    const { name, settlement: postcodeAndSettlement } = splitAtSettlement(text);
    if (name === "") return [];
    const candidates = await searchByName(postcodeAndSettlement.replace(/\S*\d\S*/g, ""), near);
    const settlement = candidates.find((place) => place.kind === "settlement");
    if (!settlement) return [];
    const places = await searchByName(name, settlement);
    return places.filter((place) => getDistanceM(place, settlement) <= SETTLEMENT_RADIUS_M);
  }

  return {
    async searchPlaces(text, near) {
      const places = await searchByName(text, near);
      return places.length > 0 ? places : searchInSettlement(text, near);
    },
  };
}

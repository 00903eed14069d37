import type { Coordinates } from "@/domain/geo/coordinates";
import type { Place } from "@/domain/places/place";
import type { RegionService } from "@/services/regions/region-service";
import type { ServiceContext } from "@/services/service-context";

export interface PlaceService {
  /** Up to 10 matches from installed regions, ranked by match and by distance from `near`. */
  searchPlaces: (text: string, near: Coordinates | null) => Promise<Place[]>;
}

// SKELETON
export function createPlaceService(_context: ServiceContext, _dependencies: { regions: RegionService }): PlaceService {
  return { searchPlaces: async () => [] };
}

import type { WatchLink } from "@/ports/watch-link";
import type { LocationService } from "@/services/location/location-service";
import type { TripService } from "@/services/trip/trip-service";
import type { ServiceContext } from "@/services/service-context";

export interface WatchService {}

// SKELETON
export function createWatchService(
  _context: ServiceContext,
  _dependencies: { watchLink: WatchLink; location: LocationService; trip: TripService },
): WatchService {
  return {};
}

import type { Announcer } from "@/ports/announcer";
import type { Router } from "@/ports/router";
import type { LocationService } from "@/services/location/location-service";
import type { ServiceContext } from "@/services/service-context";

export interface NavigationService {}

// SKELETON
export async function createNavigationService(
  _context: ServiceContext,
  _dependencies: { location: LocationService; router: Router; announcer: Announcer },
): Promise<NavigationService> {
  return {};
}

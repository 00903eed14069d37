import type { GlassesTransport } from "@/ports/glasses-transport";
import type { LocationService } from "@/services/location/location-service";
import type { ServiceContext } from "@/services/service-context";

export interface GlassesService {}

// SKELETON
export async function createGlassesService(
  _context: ServiceContext,
  _dependencies: { glassesTransport: GlassesTransport; location: LocationService },
): Promise<GlassesService> {
  return {};
}

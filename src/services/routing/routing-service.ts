import { RoutingError } from "@/domain/routing/route";
import type { Router } from "@/ports/router";
import type { RegionService } from "@/services/regions/region-service";
import type { ServiceContext } from "@/services/service-context";

export interface RoutingService extends Router {
  /** Sends no position. `unexpectedReply`: something answered, but not a Valhalla server. */
  testServer: (routerUrl: string) => Promise<"ok" | "unreachable" | "unexpectedReply">;
}

// SKELETON
export function createRoutingService(
  _context: ServiceContext,
  _dependencies: { regions: RegionService },
): RoutingService {
  return {
    route: () => Promise.reject(new RoutingError("notConfigured", "routerUrl is empty")),
    testServer: async () => "unreachable",
  };
}

import type { RegionService } from "@/services/regions/region-service";
import type { ServiceContext } from "@/services/service-context";
import { createValhallaRouter, type ValhallaRouter } from "./valhalla-router";

export type RoutingService = ValhallaRouter;

export function createRoutingService(
  context: ServiceContext,
  _dependencies: { regions: RegionService },
): RoutingService {
  return createValhallaRouter(context);
}

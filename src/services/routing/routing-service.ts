import type { Coordinates } from "@/domain/geo/coordinates";
import { MAX_FEATURE_DISTANCE_M } from "@/domain/routing/map-data";
import { type Route, RoutingError } from "@/domain/routing/route";
import type { Router } from "@/ports/router";
import type { RegionService } from "@/services/regions/region-service";
import type { ServiceContext } from "@/services/service-context";
import { logError } from "@/utils/log-error";
import { createOfflineRouter } from "./offline-router";
import { createValhallaRouter, type ValhallaRouter } from "./valhalla-router";

type RoutingService = Router & Pick<ValhallaRouter, "testServer">;

/** Any other error means that a region's file is damaged, or was deleted during the search. */
function convertToRoutingError(error: unknown): RoutingError {
  if (error instanceof RoutingError) return error;
  logError(error);
  return new RoutingError("noRoute", `reading a region failed: ${String(error)}`);
}

function hasLongOffPathLeg({ steps }: Route): boolean {
  return steps.some(({ isOffPath, distanceM }) => isOffPath && distanceM > MAX_FEATURE_DISTANCE_M);
}

/** Walks inside installed regions are routed on the device, and everything else by the server. */
export function createRoutingService(
  context: Pick<ServiceContext, "store" | "clock" | "scheduler" | "network">,
  { regions }: { regions: Pick<RegionService, "readStoredTile"> },
): RoutingService {
  const offlineRouter = createOfflineRouter(context, regions);
  const serverRouter = createValhallaRouter(context);

  /** A failure can mean that the route has to leave the regions, and a long off-path leg that their data has ended. */
  async function isServerNeeded(
    result: Route | RoutingError,
    ends: Coordinates[],
    signal?: AbortSignal,
  ): Promise<boolean> {
    if (result instanceof RoutingError) {
      if (result.failure !== "tooDifficult") return true;
    } else if (!hasLongOffPathLeg(result)) {
      return false;
    }
    try {
      return !(await offlineRouter.hasMapData(ends, signal));
    } catch (error) {
      signal?.throwIfAborted();
      logError(error);
      return false;
    }
  }

  return {
    testServer: serverRouter.testServer,

    async route(from, to, mode, lang, signal) {
      const requestFromServer = () => serverRouter.route(from, to, mode, lang, signal);
      if (mode !== "walk" || ![from, to].every(offlineRouter.coversPoint)) return requestFromServer();

      const deviceResult = await offlineRouter.findWalkingRoute(from, to, lang, signal).catch((error: unknown) => {
        signal?.throwIfAborted();
        return convertToRoutingError(error);
      });
      if (await isServerNeeded(deviceResult, [from, to], signal)) {
        try {
          return await requestFromServer();
        } catch {
          // If the server cannot help, the device's route or reason is the useful one.
          signal?.throwIfAborted();
        }
      }
      if (deviceResult instanceof RoutingError) throw deviceResult;
      return deviceResult;
    },
  };
}

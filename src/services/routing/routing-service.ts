import { RoutingError } from "@/domain/routing/route";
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

/** Walks inside installed regions are routed on the device, and everything else by the server. */
export function createRoutingService(
  context: Pick<ServiceContext, "store" | "clock" | "scheduler" | "network">,
  { regions }: { regions: Pick<RegionService, "readStoredTile"> },
): RoutingService {
  const offlineRouter = createOfflineRouter(context, regions);
  const serverRouter = createValhallaRouter(context);

  return {
    testServer: serverRouter.testServer,

    async route(from, to, mode, lang, signal) {
      const requestFromServer = () => serverRouter.route(from, to, mode, lang, signal);
      if (mode !== "walk" || ![from, to].every(offlineRouter.coversPoint)) return requestFromServer();

      try {
        return await offlineRouter.findWalkingRoute(from, to, lang, signal);
      } catch (error) {
        signal?.throwIfAborted();
        const offlineError = convertToRoutingError(error);
        if (offlineError.failure === "tooDifficult") throw offlineError;
        // The route may have to leave the regions. If the server cannot help, the device's reason is the useful one.
        return requestFromServer().catch(() => {
          signal?.throwIfAborted();
          throw offlineError;
        });
      }
    },
  };
}

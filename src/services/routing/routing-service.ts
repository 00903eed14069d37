import { max } from "d3-array";
import { settingsAtom } from "@/atoms/settings-atoms";
import { type Route, RoutingError } from "@/domain/routing/route";
import type { Router } from "@/ports/router";
import type { RegionService } from "@/services/regions/region-service";
import type { ServiceContext } from "@/services/service-context";
import { logError } from "@/utils/log-error";
import { createOfflineRouter } from "./offline-router";
import { createValhallaRouter, type ValhallaRouter } from "./valhalla-router";

/** A longer leg off the paths can mean that the region's data has ended, as it does at a national border. */
const MAX_OFF_PATH_M = 200;

type RoutingService = Router & Pick<ValhallaRouter, "testServer">;

/** Any other error means that a region's file is damaged, or was deleted during the search. */
function convertToRoutingError(error: unknown): RoutingError {
  if (error instanceof RoutingError) return error;
  logError(error);
  return new RoutingError("noRoute", `reading a region failed: ${String(error)}`);
}

/** The longest leg that follows no path. It is infinite when no route was found. */
function getOffPathM(result: Route | RoutingError): number {
  if (result instanceof RoutingError) return result.offPathM ?? Infinity;
  return max(result.steps, ({ isOffPath, distanceM }) => (isOffPath ? distanceM : 0)) ?? 0;
}

/** Walks inside installed regions are routed on the device, and everything else by the server. */
export function createRoutingService(
  context: Pick<ServiceContext, "store" | "clock" | "scheduler" | "network">,
  { regions }: { regions: Pick<RegionService, "readStoredTile"> },
): RoutingService {
  const { store, network } = context;
  const offlineRouter = createOfflineRouter(context, regions);
  const serverRouter = createValhallaRouter(context);

  async function isServerAvailable(): Promise<boolean> {
    return store.get(settingsAtom).routerUrl !== "" && (await network.isOnline());
  }

  return {
    testServer: serverRouter.testServer,

    async route(from, to, mode, lang, { signal, confirmServerUse } = {}) {
      const requestFromServer = () => serverRouter.route(from, to, mode, lang, { signal });
      if (mode !== "walk" || ![from, to].every(offlineRouter.coversPoint)) return requestFromServer();

      function convertFailure(error: unknown): RoutingError {
        signal?.throwIfAborted();
        return convertToRoutingError(error);
      }

      const deviceResult = await offlineRouter.findWalkingRoute(from, to, lang, signal).catch(convertFailure);
      if (getOffPathM(deviceResult) > MAX_OFF_PATH_M && (await isServerAvailable()) && (await confirmServerUse?.())) {
        const serverResult = await requestFromServer().catch(convertFailure);
        const isServerBetter = getOffPathM(serverResult) < getOffPathM(deviceResult);
        if (isServerBetter && !(serverResult instanceof RoutingError)) return serverResult;
      }
      if (deviceResult instanceof RoutingError) throw deviceResult;
      return deviceResult;
    },
  };
}

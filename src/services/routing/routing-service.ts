import { installedRegionsAtom } from "@/atoms/region-atoms";
import { settingsAtom } from "@/atoms/settings-atoms";
import { containsPoint } from "@/domain/geo/bounds";
import type { Coordinates } from "@/domain/geo/coordinates";
import { type EndGaps, getLongestGapM, isCloserToEnds } from "@/domain/routing/end-gaps";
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

type RoutingResult = Route | RoutingError;

/** Any other error means that a region's file is damaged, or was deleted during the search. */
function convertToRoutingError(error: unknown): RoutingError {
  if (error instanceof RoutingError) return error;
  logError(error);
  return new RoutingError("noRoute", `reading a region failed: ${String(error)}`);
}

/** Null when no route was found at any grade. */
function getEndGaps(result: RoutingResult): EndGaps | null {
  if (result instanceof RoutingError) return result.endGaps;
  const [firstStep] = result.steps;
  return { startGapM: firstStep?.isOffPath ? firstStep.distanceM : 0, endGapM: result.endGapM };
}

function isRouteIncomplete(result: RoutingResult): boolean {
  const gaps = getEndGaps(result);
  return !gaps || getLongestGapM(gaps) > MAX_OFF_PATH_M;
}

/** A server ends its route silently before a path that is too difficult, so it must not do worse at either end. */
function chooseResult(deviceResult: RoutingResult, serverResult: RoutingResult): RoutingResult {
  const deviceGaps = getEndGaps(deviceResult);
  const serverGaps = getEndGaps(serverResult);
  if (!deviceGaps) return serverResult;
  const isServerBetter =
    serverGaps && isCloserToEnds(serverGaps, deviceGaps) && !isCloserToEnds(deviceGaps, serverGaps);
  return isServerBetter ? serverResult : deviceResult;
}

/** Walks inside installed regions are routed on the device, and everything else by the server. */
export function createRoutingService(
  context: Pick<ServiceContext, "store" | "clock" | "scheduler" | "network">,
  { regions }: { regions: Pick<RegionService, "readStoredTile"> },
): RoutingService {
  const { store, network } = context;
  const offlineRouter = createOfflineRouter(context, regions);
  const serverRouter = createValhallaRouter(context);

  const isServerSet = () => store.get(settingsAtom).routerUrl !== "";

  async function isServerAvailable(): Promise<boolean> {
    return isServerSet() && (await network.isOnline());
  }

  /** Unlike `coversPoint`, it includes regions that are not routable. */
  function isInsideRegion(point: Coordinates): boolean {
    return store.get(installedRegionsAtom).some(({ bounds }) => containsPoint(bounds, point));
  }

  return {
    testServer: serverRouter.testServer,

    async route(from, to, mode, lang, { signal, confirmServerUse, isOnDevice = false } = {}) {
      const requestFromServer = () => serverRouter.route(from, to, mode, lang, { signal });
      if (mode !== "walk") return requestFromServer();

      if (!isOnDevice && ![from, to].every(offlineRouter.coversPoint)) {
        const isDeclined = isServerSet() && [from, to].every(isInsideRegion) && !(await confirmServerUse?.());
        if (isDeclined) throw new RoutingError("noRoute", "the region is not routable, and server use was declined");
        return requestFromServer();
      }

      function convertFailure(error: unknown): RoutingError {
        signal?.throwIfAborted();
        return convertToRoutingError(error);
      }

      let result = await offlineRouter.findWalkingRoute(from, to, lang, signal).catch(convertFailure);
      if (isRouteIncomplete(result) && (await isServerAvailable()) && (await confirmServerUse?.())) {
        result = chooseResult(result, await requestFromServer().catch(convertFailure));
      }
      if (result instanceof RoutingError) throw result;
      return result;
    },
  };
}

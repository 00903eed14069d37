import { strFromU8 } from "fflate";
import { settingsAtom } from "@/atoms/settings-atoms";
import { MAX_SNAP_DISTANCE_M } from "@/domain/routing/raw-route";
import { RoutingError } from "@/domain/routing/route";
import { assertSnapDistances, isStatusReply, parseRouteReply } from "@/domain/routing/valhalla/valhalla-reply";
import { createRouteRequest, getEndpointUrl } from "@/domain/routing/valhalla/valhalla-request";
import { getStatusFailure, type ServerTestResult } from "@/domain/settings/server-url";
import type { Router } from "@/ports/router";
import type { ServiceContext } from "@/services/service-context";
import { parseJson } from "@/utils/parse-json";
import { buildRoute } from "./build-route";

const REQUEST_TIMEOUT_MS = 10_000;

export interface ValhallaRouter extends Router {
  /** Sends no position. */
  testServer: (routerUrl: string) => Promise<ServerTestResult>;
}

export function createValhallaRouter({
  store,
  clock,
  scheduler,
  network,
}: Pick<ServiceContext, "store" | "clock" | "scheduler" | "network">): ValhallaRouter {
  /** One attempt. `network.isOnline` is not consulted, because a server on the local network needs no internet. */
  async function requestJson(url: string, jsonBody?: unknown, parentSignal?: AbortSignal) {
    const sendRequest = (signal: AbortSignal) => network.sendRequest({ url, jsonBody, signal });
    try {
      const { status, body } = await scheduler.runWithTimeout(REQUEST_TIMEOUT_MS, sendRequest, parentSignal);
      return { status, body: parseJson(strFromU8(body)) };
    } catch (error) {
      parentSignal?.throwIfAborted();
      throw new RoutingError("noConnection", `request to the router failed: ${String(error)}`);
    }
  }

  return {
    async route(from, to, mode, lang, { signal } = {}) {
      const { routerUrl, maxHikingDifficulty } = store.get(settingsAtom);
      if (routerUrl === "") throw new RoutingError("notConfigured", "routerUrl is empty");

      const request = createRouteRequest(from, to, mode, maxHikingDifficulty);
      const { status, body } = await requestJson(getEndpointUrl(routerUrl, "route"), request, signal);
      const rawRoute = parseRouteReply(status, body);
      assertSnapDistances(rawRoute, from, to, MAX_SNAP_DISTANCE_M[mode]);
      return { ...buildRoute(rawRoute, { from, to, lang, fetchedAt: clock.getTimeMs() }), isFromServer: true };
    },

    testServer(routerUrl) {
      return requestJson(getEndpointUrl(routerUrl, "status")).then(
        ({ status, body }) => (isStatusReply(status, body) ? "ok" : getStatusFailure(status)),
        () => "unreachable",
      );
    },
  };
}

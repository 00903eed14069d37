import { languageAtom } from "@/atoms/device-atoms";
import { rerouteStateAtom } from "@/atoms/navigation-atoms";
import { getDistanceM } from "@/domain/geo/coordinates";
import type { Fix } from "@/domain/location/fix";
import type { Guidance } from "@/domain/navigation/guidance";
import { createRoutePlan, type GuidancePlan } from "@/domain/navigation/guidance-plan";
import { isDeclinedRoute, isRerouteNeeded } from "@/domain/navigation/reroute-rules";
import { RoutingError } from "@/domain/routing/route";
import type { Router } from "@/ports/router";
import type { ServiceContext } from "@/services/service-context";
import { logError } from "@/utils/log-error";

const MIN_REROUTE_INTERVAL_MS = 30_000;

/** A walker gets time to hear the corrective turn and take it. A driver cannot turn on the spot. */
const REROUTE_DELAY_MS = { walk: 10_000, drive: 0 };

/** Near where the last request gave the same route again, another one would too. */
const MIN_RETRY_DISTANCE_M = 50;

interface Rerouter {
  /** Requests a new route when one is due, and abandons the request when the user has rejoined the old one. */
  checkGuidance: (guidance: Guidance, fix: Fix) => void;
  cancelReroute: () => void;
}

export function createRerouter(
  { store, clock }: ServiceContext,
  router: Router,
  onRerouted: (plan: GuidancePlan) => void,
): Rerouter {
  let controller: AbortController | null = null;
  let neededSinceMs: number | null = null;
  let declinedRouteFix: Fix | null = null;
  // The previous process may have made a request just before it ended.
  let lastRequestMs = clock.getMonotonicMs();

  function cancelReroute(): void {
    controller?.abort();
    controller = null;
    neededSinceMs = null;
    declinedRouteFix = null;
    store.set(rerouteStateAtom, "none");
  }

  async function requestRoute({ plan, navState }: Guidance, fix: Fix): Promise<void> {
    const { destination, travelMode } = plan;
    controller = new AbortController();
    const { signal } = controller;
    // A reroute can run in the background, where no prompt is possible, so `plan.isFromServer` decides.
    const isFromServer = plan.kind === "route" && plan.isFromServer === true;
    store.set(rerouteStateAtom, "routing");
    try {
      const route = await router.route(fix, destination, travelMode, store.get(languageAtom), {
        signal,
        isOnDevice: !isFromServer,
        confirmServerUse: () => Promise.resolve(isFromServer),
      });
      if (signal.aborted) return;
      if (isDeclinedRoute(route, navState, fix)) {
        if (navState.state === "active") declinedRouteFix = fix;
        store.set(rerouteStateAtom, "none");
      } else {
        onRerouted(createRoutePlan(route, destination, travelMode));
      }
    } catch (error) {
      if (signal.aborted) return;
      if (!(error instanceof RoutingError)) logError(error);
      store.set(rerouteStateAtom, "failed");
    }
  }

  return {
    cancelReroute,
    checkGuidance(guidance, fix) {
      const { plan, navState } = guidance;
      if (!isRerouteNeeded(plan, navState)) return cancelReroute();
      if (declinedRouteFix && getDistanceM(declinedRouteFix, fix) < MIN_RETRY_DISTANCE_M) return;

      const nowMs = clock.getMonotonicMs();
      neededSinceMs ??= nowMs;
      const isDue =
        nowMs - neededSinceMs >= REROUTE_DELAY_MS[plan.travelMode] && nowMs - lastRequestMs >= MIN_REROUTE_INTERVAL_MS;
      if (!isDue || store.get(rerouteStateAtom) === "routing") return;
      lastRequestMs = nowMs;
      void requestRoute(guidance, fix);
    },
  };
}

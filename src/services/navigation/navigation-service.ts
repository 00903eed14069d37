import { selectedDestinationAtom } from "@/atoms/destination-atoms";
import { languageAtom } from "@/atoms/device-atoms";
import { liveFixAtom } from "@/atoms/location-atoms";
import { type RouteRequest, routeRequestAtom } from "@/atoms/navigation-atoms";
import { noticeAtom } from "@/atoms/notice-atoms";
import { settingsAtom } from "@/atoms/settings-atoms";
import { tripAtom, tripRecoveryAtom } from "@/atoms/trip-atoms";
import type { Fix } from "@/domain/location/fix";
import type { Destination } from "@/domain/navigation/destination";
import { createRoutePlan, createStraightLinePlan, type GuidancePlan } from "@/domain/navigation/guidance-plan";
import { removeSideTrips } from "@/domain/navigation/side-trips";
import type { TraceDirection } from "@/domain/navigation/trace-plan";
import { RoutingError } from "@/domain/routing/route";
import { i18n } from "@/i18n";
import { TimeoutError } from "@/services/scheduler/scheduler";
import { createYielder } from "@/services/scheduler/yielder";
import type { ServiceContext } from "@/services/service-context";
import { subscribeToAbort } from "@/utils/abort";
import { logError } from "@/utils/log-error";
import { createGuidanceRunner, type GuidanceDependencies } from "./guidance-runner";
import { loadTracePlan, TraceTooShortError } from "./load-trace-plan";

const FIX_TIMEOUT_MS = 10_000;

/**
 * Each way of starting resolves to whether guidance started, and cancels any earlier start that is still pending.
 * A failure is reported through `routeRequestAtom` for a destination, and as a notice for a trace.
 */
interface NavigationService {
  startRoute: (destination: Destination) => Promise<boolean>;
  startStraightLine: (destination: Destination) => Promise<boolean>;
  followTrace: (traceId: string, direction: TraceDirection) => Promise<boolean>;
  /** Follows the active trace in reverse, without its side trips. */
  retraceToStart: () => Promise<boolean>;
  cancelStart: () => void;
  endNavigation: () => void;
}

function toFailedRequest(error: unknown): RouteRequest {
  if (error instanceof RoutingError) {
    return { state: "failed", failure: error.failure, requiredGrade: error.requiredGrade };
  }
  if (error instanceof TimeoutError) return { state: "failed", failure: "noFix", requiredGrade: null };
  logError(error);
  return { state: "failed", failure: "invalidReply", requiredGrade: null };
}

export async function createNavigationService(
  context: ServiceContext,
  dependencies: GuidanceDependencies,
): Promise<NavigationService> {
  const { store, clock, scheduler } = context;
  const runner = await createGuidanceRunner(context, dependencies);
  let startController = new AbortController();

  function cancelStart(): void {
    startController.abort();
    startController = new AbortController();
    store.set(routeRequestAtom, { state: "none" });
  }

  async function startPlan(
    loadPlan: (signal: AbortSignal) => Promise<GuidancePlan>,
    reportFailure: (error: unknown) => void = (error) => store.set(routeRequestAtom, toFailedRequest(error)),
  ): Promise<boolean> {
    cancelStart();
    const { signal } = startController;
    try {
      const plan = await loadPlan(signal);
      if (signal.aborted) return false;
      runner.startGuidance(plan);
      store.set(routeRequestAtom, { state: "none" });
      return true;
    } catch (error) {
      if (!signal.aborted) reportFailure(error);
      return false;
    }
  }

  /** Rejects with `TimeoutError`. An old fix from a delayed batch never becomes the live one. */
  async function waitForFix(signal: AbortSignal): Promise<Fix> {
    const liveFix = store.get(liveFixAtom);
    if (liveFix) return liveFix;

    store.set(routeRequestAtom, { state: "locating" });
    const cleanups = [dependencies.location.requestUpdates("foreground")];
    const nextFix = new Promise<Fix>((resolve, reject) => {
      function resolveLiveFix(): void {
        const fix = store.get(liveFixAtom);
        if (fix) resolve(fix);
      }
      cleanups.push(store.sub(liveFixAtom, resolveLiveFix));
      cleanups.push(subscribeToAbort(signal, () => reject(signal.reason as Error)));
    });
    try {
      return await scheduler.runWithTimeout(FIX_TIMEOUT_MS, () => nextFix);
    } finally {
      for (const cleanUp of cleanups) cleanUp();
    }
  }

  /** Resolves to the user's answer, and rejects when `signal` aborts. */
  async function promptForServerUse(signal: AbortSignal): Promise<boolean> {
    signal.throwIfAborted();
    const isAllowed = await new Promise<boolean>((resolve) => {
      subscribeToAbort(signal, () => resolve(false));
      store.set(routeRequestAtom, { state: "confirmingServerUse", onAnswer: resolve });
    });
    signal.throwIfAborted();
    store.set(routeRequestAtom, { state: "routing" });
    return isAllowed;
  }

  async function loadRoutePlan(destination: Destination, signal: AbortSignal): Promise<GuidancePlan> {
    const origin = await waitForFix(signal);
    signal.throwIfAborted();
    store.set(routeRequestAtom, { state: "routing" });
    const { travelMode } = store.get(settingsAtom);
    const route = await dependencies.router.route(origin, destination, travelMode, store.get(languageAtom), {
      signal,
      confirmServerUse: () => promptForServerUse(signal),
    });
    return createRoutePlan(route, destination, travelMode);
  }

  async function loadReturnPlan(traceId: string, signal: AbortSignal): Promise<GuidancePlan> {
    // The active trace lacks its latest fixes until the recovery at launch has stored them.
    await store.get(tripRecoveryAtom);
    const label = i18n.t("navigation.trace.start");
    const plan = await loadTracePlan(context, { traceId, direction: "reverse", label }, signal);
    return removeSideTrips(plan, createYielder(clock, signal));
  }

  function reportTraceFailure(error: unknown): void {
    const isTooShort = error instanceof TraceTooShortError;
    if (!isTooShort) logError(error);
    store.set(noticeAtom, { message: i18n.t(`navigation.trace.${isTooShort ? "tooShort" : "unreadable"}`) });
  }

  // A failure or a late reply belongs to the destination that it was requested for.
  store.sub(selectedDestinationAtom, cancelStart);

  return {
    startRoute: (destination) => startPlan((signal) => loadRoutePlan(destination, signal)),
    startStraightLine: (destination) =>
      startPlan(async (signal) =>
        createStraightLinePlan(await waitForFix(signal), destination, store.get(settingsAtom).travelMode),
      ),
    followTrace: (traceId, direction) =>
      startPlan((signal) => loadTracePlan(context, { traceId, direction }, signal), reportTraceFailure),
    async retraceToStart() {
      const traceId = store.get(tripAtom).activeTraceId;
      return traceId !== null && startPlan((signal) => loadReturnPlan(traceId, signal), reportTraceFailure);
    },
    cancelStart,
    endNavigation() {
      cancelStart();
      runner.endGuidance();
    },
  };
}

import uuid from "react-native-uuid";
import { isAppActiveAtom } from "@/atoms/device-atoms";
import { locationAccessAtom } from "@/atoms/location-atoms";
import { noticeAtom } from "@/atoms/notice-atoms";
import { settingsAtom } from "@/atoms/settings-atoms";
import { isTripRunningAtom, tripAtom, tripInterruptionAtom, tripRecoveryAtom } from "@/atoms/trip-atoms";
import type { Trace } from "@/domain/traces/trace";
import type { TripEvent } from "@/domain/trip/reduce-trip";
import type { TripAction } from "@/domain/trip/trip";
import { i18n } from "@/i18n";
import type { Clock } from "@/ports/clock";
import type { Unsubscribe } from "@/ports/subscription";
import type { LocationService } from "@/services/location/location-service";
import { readClock } from "@/services/location/read-clock";
import type { ServiceContext } from "@/services/service-context";
import { createEventEmitter } from "@/utils/event-emitter";
import { logError } from "@/utils/log-error";
import { getDefaultTraceName } from "./default-trace-name";
import { createTripRecorder } from "./trip-recorder";
import { isTraceDiscarded } from "./trip-writer";

/** A system dialog puts the app in the background for a moment, which deserves no warning. */
const MIN_REPORTED_SUSPENSION_MS = 5000;
/** Hours of waiting fixes take seconds to record. After this long, the screens open and the recovery continues. */
const MAX_LAUNCH_DELAY_MS = 500;

/** `needsApp`: recording cannot begin until the user opens the app, for example from the background. */
export type TripCommandResult = "applied" | "ignored" | "needsApp";

export interface TripService {
  /**
   * Buttons, watch commands and fixes take effect in call order, because `action` is applied synchronously.
   * During the long recovery of a running trip, it applies after the waiting fixes.
   * Never rejects: a failed write is reported through `hasWriteFailedAtom` and retried.
   */
  runCommand: (action: TripAction) => Promise<TripCommandResult>;
  dismissInterruption: () => void;
  /** Called after a trace has been committed as complete. */
  subscribeToSavedTraces: (listener: (traceId: string) => void) => Unsubscribe;
}

function createCommandEvent(action: TripAction, clock: Clock): TripEvent {
  const { timeMs: unixTimeMs, monotonicMs: timeMs } = readClock(clock);
  switch (action) {
    case "start": {
      const traceName = getDefaultTraceName(unixTimeMs);
      return { type: action, timeMs, startedAt: unixTimeMs, traceId: uuid.v4(), traceName };
    }
    case "stop":
    case "reset":
      return { type: action, timeMs, endedAt: unixTimeMs };
    default:
      return { type: action, timeMs };
  }
}

export async function createTripService(
  context: ServiceContext,
  { location }: { location: LocationService },
): Promise<TripService> {
  const { store, clock, scheduler } = context;
  const savedTraces = createEventEmitter<string>();
  const recorder = await createTripRecorder(context, location, reportFinishedTrace);
  const locationRequest = location.createRequest("background");
  let isRecovered = false;

  function reportFinishedTrace(trace: Trace): void {
    if (isTraceDiscarded(trace)) {
      store.set(noticeAtom, { message: i18n.t("trip.traceDiscarded") });
    } else {
      store.set(noticeAtom, { message: i18n.t("trip.traceSaved", { name: trace.name }) });
      savedTraces.emit(trace.id);
    }
  }

  function dispatchNow(type: "tick" | "settingsChanged" | "suspend" | "unsuspend"): void {
    void recorder.dispatchEvent({ type, timeMs: readClock(clock).monotonicMs });
  }

  /** A pause keeps the request, because updates could not start again when a watch resumes from the background. */
  function updateLocationRequest(): void {
    const { state, isAutoPaused } = store.get(tripAtom);
    if (state === "running" || isAutoPaused) locationRequest.acquire();
    if (state === "idle") locationRequest.release();
  }

  function updateSuspension(): void {
    const canRecord = store.get(isAppActiveAtom) || store.get(locationAccessAtom).permission === "background";
    const phase = recorder.getPhase();
    if (canRecord && phase.name === "suspended") {
      const gapMs = readClock(clock).monotonicMs - phase.sinceMs;
      if (gapMs >= MIN_REPORTED_SUSPENSION_MS) store.set(tripInterruptionAtom, { cause: "foregroundOnly", gapMs });
    }
    dispatchNow(canRecord ? "unsuspend" : "suspend");
  }

  async function startRecording(): Promise<void> {
    const backlog = location.takeBacklog(recorder.lastCommitAt).catch((error: unknown) => {
      logError(error);
      return [];
    });
    // Start and Resume must not wait for fixes that they do not use: updates cannot start once the phone is locked.
    await recorder.recoverStoredTrip(store.get(isTripRunningAtom) ? await backlog : []);
    // The user may have finished a trip that returns paused, so it must not keep the receiver on.
    if (recorder.getPhase().name === "paused") locationRequest.release();
    store.sub(tripAtom, updateLocationRequest);
    store.sub(isAppActiveAtom, updateSuspension);
    store.sub(locationAccessAtom, updateSuspension);
    store.sub(settingsAtom, () => dispatchNow("settingsChanged"));
    clock.subscribeToTicks(() => dispatchNow("tick"));
    updateLocationRequest();
    updateSuspension();
    // The process may have died between storing a setting and storing the trip.
    dispatchNow("settingsChanged");
    isRecovered = true;

    await backlog;
    location.startDelivery((accepted) => recorder.dispatchEvent({ type: "fix", accepted }));
  }

  const recovery = startRecording();
  await Promise.race([recovery, new Promise<void>((resolve) => scheduler.scheduleTask(MAX_LAUNCH_DELAY_MS, resolve))]);
  store.set(tripRecoveryAtom, recovery.catch(logError));
  if (!isRecovered) {
    // Without the trip's request, a screen's own would end the background updates.
    updateLocationRequest();
    if (store.get(isTripRunningAtom)) store.set(noticeAtom, { message: i18n.t("trip.recovering") });
  }

  return {
    subscribeToSavedTraces: savedTraces.subscribe,
    async runCommand(action) {
      if (!isRecovered) await recovery;
      const trip = store.get(tripAtom);
      const beginsRecording =
        (action === "start" && trip.state === "idle") || (action === "resume" && trip.state === "paused");
      if (beginsRecording && !location.canDeliverFixes()) return "needsApp";

      const { isApplied } = await recorder.dispatchEvent(createCommandEvent(action, clock));
      return isApplied ? "applied" : "ignored";
    },
    dismissInterruption() {
      store.set(tripInterruptionAtom, null);
      void recorder.commitChanges();
    },
  };
}

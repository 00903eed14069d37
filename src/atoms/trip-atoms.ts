import { atom } from "jotai";
import { IDLE_TRIP, type TripInterruption } from "@/domain/trip/trip";
import { settingsAtom } from "./settings-atoms";

export const tripAtom = atom(IDLE_TRIP);

/** True from a failed write until its retry succeeds. */
export const hasWriteFailedAtom = atom(false);

export const tripInterruptionAtom = atom<TripInterruption | null>(null);

/** Resolves once the fixes that waited for the launch have been recorded. Never rejects. */
export const tripRecoveryAtom = atom(Promise.resolve());

export const isTripActiveAtom = atom((get) => get(tripAtom).state !== "idle");
export const isTripRunningAtom = atom((get) => get(tripAtom).state === "running");
export const hasTripTotalsAtom = atom((get) => get(tripAtom).startedAt !== null);
export const hasActiveTraceAtom = atom((get) => get(tripAtom).activeTraceId !== null);
export const isLoggingAtom = atom((get) => get(isTripRunningAtom) && get(hasActiveTraceAtom));
export const altitudeProfileAtom = atom((get) => get(tripAtom).altitudeProfile);

export const tripStatusAtom = atom((get) => {
  const { state, isAutoPaused } = get(tripAtom);
  const { loggingEnabled } = get(settingsAtom);
  if (state === "paused") return isAutoPaused ? "autoPaused" : "paused";
  if (state === "running") return loggingEnabled ? "logging" : "running";
  return loggingEnabled ? "ready" : "notLogging";
});

/** A failed write takes precedence, so that the screen never says that it is logging meanwhile. */
export const recordingStatusAtom = atom((get) => (get(hasWriteFailedAtom) ? "notSaved" : get(tripStatusAtom)));

import { atom } from "jotai";
import { findLocationBlocker } from "@/domain/location/location-access";
import { gpsStatusAtom, liveFixAtom, locationAccessAtom } from "./location-atoms";
import { formatterAtom, settingsAtom } from "./settings-atoms";
import { tripAtom } from "./trip-atoms";

export const isTripActiveAtom = atom((get) => get(tripAtom).state !== "idle");
export const hasTripTotalsAtom = atom((get) => get(tripAtom).startedAt !== null);
export const hasActiveTraceAtom = atom((get) => get(tripAtom).activeTraceId !== null);
export const altitudeProfileAtom = atom((get) => get(tripAtom).altitudeProfile);

export const tripStatusAtom = atom((get) => {
  const { state, isAutoPaused } = get(tripAtom);
  const { loggingEnabled } = get(settingsAtom);
  if (state === "paused") return isAutoPaused ? "autoPaused" : "paused";
  if (state === "running") return loggingEnabled ? "logging" : "running";
  return loggingEnabled ? "ready" : "notLogging";
});

export const locationBlockerAtom = atom((get) => findLocationBlocker(get(locationAccessAtom)));
export const gpsStateAtom = atom((get) => get(gpsStatusAtom).state);

export const accuracyTextAtom = atom((get) => {
  const status = get(gpsStatusAtom);
  return get(formatterAtom).formatAltitude(status.state === "waiting" ? null : status.hAccM).text;
});

export const roundedCourseDegAtom = atom((get) => {
  const courseDeg = get(liveFixAtom)?.courseDeg ?? null;
  return courseDeg === null ? null : Math.round(courseDeg);
});

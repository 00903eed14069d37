import { atom } from "jotai";
import type { Fix } from "@/domain/location/fix";
import { findLocationBlocker, type LocationAccess } from "@/domain/location/location-access";
import { formatterAtom } from "./settings-atoms";

/** The newest accepted fix, with speed and course derived where the receiver gave none. Null after 10 s without one. */
export const liveFixAtom = atom<Fix | null>(null);

/** The newest accepted fix, however old. It survives a restart. */
export const lastKnownFixAtom = atom<Fix | null>(null);

/** `weak`: fixes arrive but are too inaccurate to use. `waiting`: none has arrived for 10 s. */
export type GpsStatus = { state: "waiting" } | { state: "weak" | "good"; hAccM: number };

export const gpsStatusAtom = atom<GpsStatus>({ state: "waiting" });

export const locationAccessAtom = atom<LocationAccess>({
  permission: "undetermined",
  isPrecise: true,
  areServicesEnabled: true,
  canRequestBackground: true,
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

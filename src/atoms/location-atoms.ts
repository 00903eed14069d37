import { atom } from "jotai";
import type { Fix } from "@/domain/location/fix";
import type { LocationAccess } from "@/domain/location/location-access";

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

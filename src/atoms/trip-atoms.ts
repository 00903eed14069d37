import { atom } from "jotai";
import { IDLE_TRIP } from "@/domain/trip/trip";

export const tripAtom = atom(IDLE_TRIP);

/** True from a failed write until its retry succeeds. */
export const hasWriteFailedAtom = atom(false);

/** A period in which a running trip recorded nothing. It is shown until dismissed or until the trip ends. */
export interface TripInterruption {
  cause: "processDeath" | "foregroundOnly";
  gapMs: number;
}

export const tripInterruptionAtom = atom<TripInterruption | null>(null);

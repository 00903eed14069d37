import { atom } from "jotai";
import { IDLE_TRIP, type TripInterruption } from "@/domain/trip/trip";

export const tripAtom = atom(IDLE_TRIP);

/** True from a failed write until its retry succeeds. */
export const hasWriteFailedAtom = atom(false);

export const tripInterruptionAtom = atom<TripInterruption | null>(null);

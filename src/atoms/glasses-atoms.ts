import { atom } from "jotai";

/** For the Dashboard's chip. */
export const glassesStateAtom = atom<"notPaired" | "disconnected" | "connecting" | "connected">("notPaired");

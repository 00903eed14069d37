import { atom } from "jotai";
import type { Coordinates } from "@/domain/geo/coordinates";
import type { Destination } from "@/domain/navigation/destination";
import type { Directions } from "@/domain/navigation/directions";

/** Null when not navigating. */
export const directionsAtom = atom<Directions | null>(null);

/** The line being followed. Its identity changes only with a new route. */
export const routeLineAtom = atom<Coordinates[] | null>(null);

/** The destination being navigated to, or else the one selected on the Navigate screen. */
export const markedDestinationAtom = atom<Destination | null>(null);

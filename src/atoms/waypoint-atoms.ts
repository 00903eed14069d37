import { atom } from "jotai";
import type { Waypoint } from "@/domain/waypoints/waypoint";

export type WaypointView = "details" | "editor" | "deletion";

/** The waypoint whose sheet or dialog is open. */
export const openedWaypointAtom = atom<{ waypoint: Waypoint; view: WaypointView } | null>(null);

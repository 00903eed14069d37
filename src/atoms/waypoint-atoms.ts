import { atom } from "jotai";
import type { Waypoint } from "@/domain/waypoints/waypoint";

export const waypointsAtom = atom<Waypoint[]>([]);

/** The waypoint whose sheet or editor is open. */
export const openedWaypointAtom = atom<{ waypointId: string; view: "details" | "editor" | "deletion" } | null>(null);

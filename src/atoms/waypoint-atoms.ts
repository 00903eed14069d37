import { atom } from "jotai";
import type { Waypoint } from "@/domain/waypoints/waypoint";

export const waypointsAtom = atom<Waypoint[]>([]);

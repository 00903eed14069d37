import { atom } from "jotai";
import type { Coordinates } from "@/domain/geo/coordinates";
import type { Destination } from "@/domain/navigation/destination";
import type { Directions } from "@/domain/navigation/directions";
import type { Guidance } from "@/domain/navigation/guidance";
import type { RoutingFailure } from "@/domain/routing/route";
import { formatDirections } from "@/i18n/directions-formatter";
import { selectedDestinationAtom } from "./destination-atoms";
import { languageAtom } from "./device-atoms";
import { liveFixAtom } from "./location-atoms";
import { tripAtom } from "./trip-atoms";

/** Null when not navigating. It changes with each fix. */
export const guidanceAtom = atom<Guidance | null>(null);

/** Changes only with a new route. */
export const guidancePlanAtom = atom((get) => get(guidanceAtom)?.plan ?? null);

export const stepIndexAtom = atom((get) => get(guidanceAtom)?.navState.stepIndex ?? 0);

/** Null when not navigating. */
export const directionsAtom = atom((get): Directions | null => {
  const guidance = get(guidanceAtom);
  return guidance && formatDirections(guidance, get(liveFixAtom), get(languageAtom));
});

/** The line being followed. Its identity changes only with a new route. */
export const routeLineAtom = atom((get): Coordinates[] | null => get(guidancePlanAtom)?.vertices ?? null);

/** The destination being navigated to, or else the one selected on the Navigate screen. */
export const markedDestinationAtom = atom(
  (get): Destination | null => get(guidancePlanAtom)?.destination ?? get(selectedDestinationAtom),
);

/** In metres: the trip's distance, or guidance's own when it runs without a trip. */
export const travelledDistanceAtom = atom((get) => {
  const trip = get(tripAtom);
  return trip.state === "idle" ? (get(guidanceAtom)?.travelledM ?? trip.distanceM) : trip.distanceM;
});

export type StartFailure = RoutingFailure | "noFix";

/** The latest press of Go. It is separate from `guidanceAtom`, because running guidance continues meanwhile. */
export type RouteRequest =
  | { state: "none" | "locating" | "routing" }
  | { state: "confirmingServerUse"; onAnswer: (isAllowed: boolean) => void }
  | { state: "failed"; failure: StartFailure; requiredGrade: number | null };

export const routeRequestAtom = atom<RouteRequest>({ state: "none" });

/** Returns to `none` once the user is on a route again. */
export const rerouteStateAtom = atom<"none" | "routing" | "failed">("none");

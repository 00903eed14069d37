import type { Bounds } from "@/domain/geo/bounds";
import type { Coordinates } from "@/domain/geo/coordinates";
import type { CameraTarget } from "./camera";
import { extendBounds } from "./map-bounds";

export const FOLLOW_MODES = ["position", "activeTrace", "storedTrace"] as const;

export type FollowMode = (typeof FOLLOW_MODES)[number];

/** Resuming keeps the user's zoom, unless it is too low to walk by. */
const MIN_KEPT_ZOOM = 11;

export interface FollowState {
  mode: FollowMode;
  /** Null while following. `bounds` is an area that another screen asked to show, or null after a gesture. */
  suspension: { bounds: Bounds | null } | null;
  /** Null until the user has chosen a zoom. */
  positionZoom: number | null;
}

export const INITIAL_FOLLOW_STATE: FollowState = { mode: "position", suspension: null, positionZoom: null };

export type FollowEvent =
  | { type: "selectMode"; mode: FollowMode }
  | { type: "gesture" }
  | { type: "showBounds"; bounds: Bounds }
  | { type: "resume"; zoom: number };

export function reduceFollowState(state: FollowState, event: FollowEvent): FollowState {
  switch (event.type) {
    case "selectMode":
      return { ...state, mode: event.mode, suspension: null };
    case "gesture":
      return { ...state, suspension: { bounds: null } };
    case "showBounds":
      return { ...state, suspension: { bounds: event.bounds } };
    case "resume":
      if (state.mode !== "position") return { ...state, suspension: null };
      return { ...state, suspension: null, positionZoom: event.zoom >= MIN_KEPT_ZOOM ? event.zoom : null };
  }
}

export interface FollowSubjects {
  position: Coordinates | null;
  activeTraceBounds: Bounds | null;
  storedTraceBounds: Bounds | null;
  defaultZoom: number;
}

/** Null leaves the camera where it is. A trace mode follows the position for as long as it has no trace. */
export function getFollowTarget(state: FollowState, subjects: FollowSubjects): CameraTarget | null {
  const { position, activeTraceBounds, storedTraceBounds, defaultZoom } = subjects;
  if (state.suspension) return state.suspension.bounds && { kind: "bounds", bounds: state.suspension.bounds };
  if (state.mode === "storedTrace" && storedTraceBounds) return { kind: "bounds", bounds: storedTraceBounds };
  if (state.mode === "activeTrace" && activeTraceBounds) {
    return { kind: "bounds", bounds: position ? extendBounds(activeTraceBounds, position) : activeTraceBounds };
  }
  return position && { kind: "point", point: position, zoom: state.positionZoom ?? defaultZoom };
}

import { type Bounds, extendBounds } from "@/domain/geo/bounds";
import type { Coordinates } from "@/domain/geo/coordinates";
import type { CameraTarget } from "./camera";

export const FOLLOW_MODES = ["position", "activeTrace", "storedTrace"] as const;

export type FollowMode = (typeof FOLLOW_MODES)[number];

/** Resuming keeps the user's zoom, unless it is too low to walk by. */
const MIN_KEPT_ZOOM = 11;

interface FollowState {
  mode: FollowMode;
  /** Null while following. `target` is what is shown instead, or null after a gesture. */
  suspension: { target: CameraTarget | null } | null;
  /** Null until the user has chosen a zoom. */
  positionZoom: number | null;
}

export const INITIAL_FOLLOW_STATE: FollowState = { mode: "position", suspension: null, positionZoom: null };

export type FollowEvent =
  | { type: "selectMode"; mode: FollowMode }
  | { type: "gesture" }
  | { type: "showTarget"; target: CameraTarget }
  | { type: "resume"; zoom: number };

export function reduceFollowState(state: FollowState, event: FollowEvent): FollowState {
  switch (event.type) {
    case "selectMode":
      return { ...state, mode: event.mode, suspension: null };
    case "gesture":
      return { ...state, suspension: { target: null } };
    case "showTarget":
      return { ...state, suspension: { target: event.target } };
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
  if (state.suspension) return state.suspension.target;
  if (state.mode === "storedTrace" && storedTraceBounds) return { kind: "bounds", bounds: storedTraceBounds };
  if (state.mode === "activeTrace" && activeTraceBounds) {
    return { kind: "bounds", bounds: position ? extendBounds(activeTraceBounds, position) : activeTraceBounds };
  }
  return position && { kind: "point", point: position, zoom: state.positionZoom ?? defaultZoom };
}

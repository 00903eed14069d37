import { type Coordinates, getBearingDeg, getDistanceM, offsetCoordinates } from "@/domain/geo/coordinates";
import type { Fix } from "@/domain/location/fix";
import { KMH_PER_MPS } from "@/domain/units/units";

/** Esplanadi park. */
export const HELSINKI_START: Coordinates = { lat: 60.16748, lon: 24.94775 };

export const WALKING_SPEED_MPS = 5 / KMH_PER_MPS;

/** A person with an exact receiver. It is plain data: change a field to change what the next fix reports. */
export interface Walker {
  position: Coordinates;
  courseDeg: number;
  /** The vertices still ahead. The walker stands still when there are none. */
  path: Coordinates[];
  /** Appends each vertex to `path` again on reaching it. */
  isLooping: boolean;
  speedMps: number;
  /** Displaces fixes to the right of the path. */
  driftM: number;
  altM: number;
  hAccM: number;
  hasSignal: boolean;
}

export function createWalker(): Walker {
  return {
    position: HELSINKI_START,
    courseDeg: 0,
    path: [],
    isLooping: false,
    speedMps: WALKING_SPEED_MPS,
    driftM: 0,
    altM: 12,
    hAccM: 4,
    hasSignal: true,
  };
}

/** Moves `walker` to where its drift has displaced the fixes, and ends the drift. */
export function applyDrift(walker: Walker): void {
  walker.position = offsetCoordinates(walker.position, walker.driftM, walker.courseDeg + 90);
  walker.driftM = 0;
}

/** Moves `walker` along its path and returns the distance covered. */
function moveWalker(walker: Walker, maxDistanceM: number): number {
  let remainingM = maxDistanceM;
  for (let target = walker.path[0]; target && remainingM > 0; target = walker.path[0]) {
    const distanceToTargetM = getDistanceM(walker.position, target);
    if (distanceToTargetM > 0) walker.courseDeg = getBearingDeg(walker.position, target);
    if (distanceToTargetM > remainingM) {
      walker.position = offsetCoordinates(walker.position, remainingM, walker.courseDeg);
      return maxDistanceM;
    }
    remainingM -= distanceToTargetM;
    walker.position = target;
    walker.path = walker.isLooping ? [...walker.path.slice(1), target] : walker.path.slice(1);
  }
  return maxDistanceM - remainingM;
}

/** Advances `walker` by `durationMs` and returns its fix at `timeMs`, or null when it has no signal. */
export function advanceWalker(walker: Walker, durationMs: number, timeMs: number): Fix | null {
  const durationSec = durationMs / 1000;
  const distanceM = moveWalker(walker, walker.speedMps * durationSec);
  if (!walker.hasSignal) return null;
  return {
    ...offsetCoordinates(walker.position, walker.driftM, walker.courseDeg + 90),
    altM: walker.altM,
    speedMps: distanceM / durationSec,
    courseDeg: distanceM > 0 ? walker.courseDeg : null,
    hAccM: walker.hAccM,
    vAccM: 1.5,
    ts: timeMs,
  };
}

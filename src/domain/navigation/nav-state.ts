import { min } from "d3-array";
import type { Coordinates } from "@/domain/geo/coordinates";
import { getLineLengthM, getSegmentLengthM, interpolateVertex } from "@/domain/geo/line";
import type { Fix } from "@/domain/location/fix";
import { isAtDestination, isAtRoadEnd, isShortcutToDestination, isStopAtDestination } from "./arrival";
import { reduceDeparture } from "./departure";
import {
  getOffRouteDistanceM,
  getStepEnd,
  getStepStart,
  type GuidancePlan,
  isOffPathStep,
  OFF_ROUTE_DISTANCE_M,
} from "./guidance-plan";
import { advanceLookAheadM } from "./look-ahead";
import { getDistanceToStartM, isBetweenLoopEnds, isOnFirstSection, isOnLastSection } from "./loop-ends";
import { findOppositePasses } from "./opposite-passes";
import {
  createJoiningTracker,
  createProgressTracker,
  type ProgressMatch,
  type ProgressTracker,
  trackProgress,
} from "./progress-tracker";
import { measureProgress } from "./step-progress";
import { createTravelDirection, isProgressJump, type TravelDirection, updateTravelDirection } from "./travel-direction";

const OFF_ROUTE_FIX_COUNT = 3;
/** Less than `OFF_ROUTE_DISTANCE_M`, so that travel along that boundary raises one alarm and not many. */
const REJOIN_DISTANCE_M = 30;

/** Passes whose distances differ by less than this are equally good to return to. */
const REJOIN_TIE_DISTANCE_M = 10;

/** A user this near the start is setting off: even when a loop's last leg is nearer, or after turning back. */
const START_AREA_RADIUS_M = 200;

/** A pass that costs less than this above the matched one can overtake it within about 100 m of travel. */
const AMBIGUITY_COST_MARGIN = 60;

export interface NavState {
  state: "active" | "offRoute" | "arrived";
  stepIndex: number;
  distToStepM: number;
  remainingM: number;
  /** Distance along the line. Off route, it is that of the point to return to. */
  progressM: number;
  /** The distance along the line of the point that the arrow leads to. */
  lookAheadM: number;
  /** False until a fix has been on the line. */
  hasJoined: boolean;
  /** True while progress is on a return leg because the user turned back early. */
  hasTurnedBack: boolean;
  /** True while progress has been only on a loop's first and last sections. The last then leads to its start. */
  isBeforeLoop: boolean;
  offRouteFixCount: number;
  /** At a route's start, it rises with each course that opposes the route, and falls with each other course. */
  opposingFixCount: number;
  direction: TravelDirection;
  tracker: ProgressTracker;
}

export function createNavState(plan: GuidancePlan, progressM = 0): NavState {
  const position = interpolateVertex(plan.vertices, progressM);
  return {
    state: "active",
    ...measureProgress(plan, 0, progressM, position),
    lookAheadM: advanceLookAheadM(plan.vertices, 0, progressM, position),
    hasJoined: progressM > 0,
    hasTurnedBack: false,
    isBeforeLoop: plan.kind === "trace" && plan.isLoop === true && isOnFirstSection(plan, progressM),
    offRouteFixCount: 0,
    opposingFixCount: 0,
    direction: createTravelDirection(progressM),
    tracker: createProgressTracker(progressM),
  };
}

/** A fix whose `hAccM` exceeds its distance from the line may still be on the line. */
function matchLine(plan: GuidancePlan, navState: NavState, fix: Fix): ProgressMatch | null {
  const radiusM = navState.state === "offRoute" ? REJOIN_DISTANCE_M : getOffRouteDistanceM(fix.hAccM);
  const findProjections = (position: Coordinates) => plan.lineIndex.findProjections(position, radiusM);
  const isJoiningMidway = !navState.hasJoined && getDistanceToStartM(plan, fix) > START_AREA_RADIUS_M;
  const tracker = isJoiningMidway
    ? createJoiningTracker(findProjections(fix), getLineLengthM(plan.vertices))
    : navState.tracker;
  return trackProgress(tracker, fix, findProjections);
}

/** An off-path step has no line to keep to: any way towards its end is on route. */
function matchOffPathStep(plan: GuidancePlan, { stepIndex }: NavState, fix: Fix): ProgressMatch | null {
  if (!isOffPathStep(plan, stepIndex)) return null;
  const startM = getStepStart(plan, stepIndex).progressM;
  const stepEnd = getStepEnd(plan, stepIndex);
  const advanceM = stepEnd.progressM - startM - getSegmentLengthM(fix, stepEnd);
  if (plan.kind !== "straightLine" && advanceM < -OFF_ROUTE_DISTANCE_M) return null;

  const progressM = startM + Math.max(0, advanceM);
  return { progressM, tracker: createProgressTracker(progressM), laterPasses: [] };
}

function reduceOffRouteFix(plan: GuidancePlan, navState: NavState, fix: Fix): NavState {
  const offRouteFixCount = navState.offRouteFixCount + 1;
  if (navState.hasJoined && offRouteFixCount < OFF_ROUTE_FIX_COUNT) return { ...navState, offRouteFixCount };

  const projections = plan.lineIndex.findNearestProjections(fix);
  const nearestOffsetM = min(projections, ({ offsetM }) => offsetM) ?? 0;
  const nearestProjections = projections.filter(({ offsetM }) => offsetM <= nearestOffsetM + REJOIN_TIE_DISTANCE_M);
  const { progressM } = trackProgress(navState.tracker, fix, () => nearestProjections) ?? navState;
  const remainingM = nearestOffsetM + getLineLengthM(plan.vertices) - progressM;
  const direction = createTravelDirection(progressM);
  return { ...navState, state: "offRoute", offRouteFixCount, progressM, remainingM, direction };
}

function updateDirection(plan: GuidancePlan, navState: NavState, progressM: number, fix: Fix): TravelDirection {
  const wasOnLine = navState.hasJoined && navState.state === "active";
  if (!wasOnLine || isProgressJump(plan.vertices, navState.progressM, progressM)) {
    return createTravelDirection(progressM);
  }
  return updateTravelDirection(navState.direction, navState.progressM, progressM, fix.hAccM);
}

/**
 * For a user who travels against the line. On the outbound leg of an out-and-back line that is an early turn back, and
 * a second turn undoes it. Null when it is a wrong way.
 */
function reduceTurnBack(plan: GuidancePlan, navState: NavState, fix: Fix): NavState | null {
  const { progressM, direction, hasTurnedBack, tracker } = navState;
  if (direction.turningPointM <= START_AREA_RADIUS_M) return null;
  const passes = findOppositePasses(plan, progressM, fix).filter((pass) => hasTurnedBack || pass.progressM > progressM);
  const match = trackProgress(tracker, fix, () => passes);
  return match && { ...createNavState(plan, match.progressM), hasTurnedBack: match.progressM > progressM };
}

function followLine(plan: GuidancePlan, navState: NavState, fix: Fix): NavState {
  const match = matchLine(plan, navState, fix) ?? matchOffPathStep(plan, navState, fix);
  if (!match) return reduceOffRouteFix(plan, navState, fix);

  const direction = updateDirection(plan, navState, match.progressM, fix);
  const turnedState = direction.isWrongWay ? reduceTurnBack(plan, navState, fix) : null;
  if (turnedState) return turnedState;
  // Travel backwards along one pass can be travel forwards along the next, as on a short spur.
  const isAmbiguous = direction.isWrongWay && match.laterPasses.some(({ cost }) => cost < AMBIGUITY_COST_MARGIN);

  const isAtLineEnd = isShortcutToDestination(plan, match, fix) || isStopAtDestination(plan, match, fix);
  const progressM = isAtLineEnd ? getLineLengthM(plan.vertices) : match.progressM;
  const progress = measureProgress(plan, navState.stepIndex, progressM, fix);
  const hasArrived = progress.stepIndex === plan.steps.length - 1 && isAtDestination(plan, progressM, fix);
  return {
    state: hasArrived || isAtRoadEnd(plan, progressM, fix) ? "arrived" : "active",
    ...progress,
    lookAheadM: advanceLookAheadM(plan.vertices, navState.lookAheadM, progressM, fix),
    hasJoined: true,
    hasTurnedBack: navState.hasTurnedBack,
    isBeforeLoop: navState.isBeforeLoop && (isOnFirstSection(plan, progressM) || isOnLastSection(plan, progressM)),
    offRouteFixCount: 0,
    opposingFixCount: navState.opposingFixCount,
    direction: isAmbiguous ? navState.direction : direction,
    tracker: match.tracker,
  };
}

export function isApproachingStart(plan: GuidancePlan, { isBeforeLoop, progressM }: NavState): boolean {
  return isBeforeLoop && isOnLastSection(plan, progressM);
}

/** Keeps progress at the loop's start. Until its first section is in range, the arrow leads there. */
function startLoop(plan: GuidancePlan, navState: NavState, fix: Fix): NavState {
  const initialState = createNavState(plan);
  const joinedState = followLine(plan, initialState, fix);
  if (!isOnLastSection(plan, joinedState.progressM)) return joinedState;
  if (navState.hasJoined && isOnFirstSection(plan, navState.progressM)) return navState;
  return { ...initialState, state: "offRoute", remainingM: getDistanceToStartM(plan, fix) + initialState.remainingM };
}

/** Advances guidance along a route, a trace or a straight line by one fix. */
export function reduceNavState(plan: GuidancePlan, navState: NavState, fix: Fix): NavState {
  if (navState.state === "arrived") return navState;
  const nextState = followLine(plan, navState, fix);
  if (plan.kind === "route") return reduceDeparture(plan, nextState, fix);
  const isAtLoopStart = isApproachingStart(plan, nextState) && isBetweenLoopEnds(plan, fix, navState.hasJoined);
  return isAtLoopStart ? startLoop(plan, navState, fix) : nextState;
}

import type { Fix } from "@/domain/location/fix";
import type { AcceptedFix } from "@/domain/location/fix-pipeline";
import { measureSample, type SegmentMeter } from "@/domain/trip/segment-meter";
import type { GuidancePlan } from "./guidance-plan";
import { createNavState, isApproachingStart, type NavState, reduceNavState } from "./nav-state";
import { smoothSpeedRatio } from "./travel-time";

/** One journey, from Go to End navigation. It outlasts reroutes. */
export interface Guidance {
  plan: GuidancePlan;
  navState: NavState;
  travelledM: number;
  /** Recent moving speed ÷ planned speed. */
  speedRatio: number;
  /** The trip computer's filters, so that `travelledM` is measured as a trip's distance is. */
  meter: SegmentMeter | null;
}

/** What is needed, with the plan, to continue after process death. */
export interface GuidanceProgress {
  progressM: number;
  travelledM: number;
}

/** What earlier fixes showed about the user's travel, and a position alone does not. */
export type TravelState = Pick<NavState, "hasTurnedBack" | "direction"> & Pick<Guidance, "speedRatio">;

export function createGuidance(plan: GuidancePlan, progress?: GuidanceProgress): Guidance {
  return {
    plan,
    navState: createNavState(plan, progress?.progressM),
    travelledM: progress?.travelledM ?? 0,
    speedRatio: 1,
    meter: null,
  };
}

export function replacePlan(guidance: Guidance, plan: GuidancePlan): Guidance {
  return { ...guidance, plan, navState: createNavState(plan) };
}

export function getGuidanceProgress({ plan, navState, travelledM }: Guidance): GuidanceProgress {
  const hasDeparted = navState.hasJoined && !isApproachingStart(plan, navState);
  return { progressM: hasDeparted ? navState.progressM : 0, travelledM };
}

export function getTravelState({ navState: { hasTurnedBack, direction }, speedRatio }: Guidance): TravelState {
  return { hasTurnedBack, direction, speedRatio };
}

export function restoreTravelState(
  guidance: Guidance,
  { hasTurnedBack, direction, speedRatio }: TravelState,
): Guidance {
  return { ...guidance, navState: { ...guidance.navState, hasTurnedBack, direction }, speedRatio };
}

export function reduceGuidance(guidance: Guidance, fix: Fix): Guidance {
  // A receiver at rest reports speeds that overlap with those of a slow walk.
  const isResting = guidance.meter?.motionDetector.motion === "stationary";
  return {
    ...guidance,
    navState: reduceNavState(guidance.plan, guidance.navState, fix),
    speedRatio: isResting ? guidance.speedRatio : smoothSpeedRatio(guidance, fix.speedMps),
  };
}

export function measureTravel(guidance: Guidance, { sample, relocatedFrom }: AcceptedFix): Guidance {
  const meter = relocatedFrom ? measureSample(null, relocatedFrom) : guidance.meter;
  const nextMeter = measureSample(meter, sample);
  const stepM = nextMeter.odometer.distanceM - (meter?.odometer.distanceM ?? 0);
  return { ...guidance, travelledM: guidance.travelledM + stepM, meter: nextMeter };
}

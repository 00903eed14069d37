import type { Fix } from "@/domain/location/fix";
import { measureSample, type SegmentMeter } from "@/domain/trip/segment-meter";
import type { GuidancePlan } from "./guidance-plan";
import { createNavState, type NavState, reduceNavState } from "./nav-state";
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

export function getGuidanceProgress({ navState, travelledM }: Guidance): GuidanceProgress {
  return { progressM: navState.hasJoined ? navState.progressM : 0, travelledM };
}

export function reduceGuidance(guidance: Guidance, fix: Fix): Guidance {
  const { plan, navState, travelledM } = guidance;
  // A meter's time must not decrease, so a new meter starts when the clock has been set back.
  const meter = guidance.meter && fix.ts >= guidance.meter.lastSample.timeMs ? guidance.meter : null;
  const nextMeter = measureSample(meter, { ...fix, timeMs: fix.ts });
  return {
    plan,
    navState: reduceNavState(plan, navState, fix),
    travelledM: travelledM + nextMeter.odometer.distanceM - (meter?.odometer.distanceM ?? 0),
    speedRatio: smoothSpeedRatio(guidance, fix.speedMps),
    meter: nextMeter,
  };
}

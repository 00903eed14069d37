import { randomLcg, randomUniform } from "d3-random";
import { unprojectFromPlane } from "@/domain/geo/local-plane";
import type { Fix } from "@/domain/location/fix";
import {
  createPolylinePlan,
  generatePathFixes,
  type Offset,
  parsePath,
  toCoordinates,
} from "@dev/navigation/simulate-guidance";
import type { Walker } from "@dev/simulation/walker";
import type { GuidancePlan } from "../guidance-plan";
import { createNavState, type NavState, reduceNavState } from "../nav-state";

export function createTestPlan(path: string): GuidancePlan {
  return createPolylinePlan(parsePath(path));
}

export function createFix(offset: Offset, changes: Partial<Fix> = {}): Fix {
  return { ...toCoordinates(offset), altM: 0, speedMps: 1.4, courseDeg: 0, hAccM: 5, vAccM: 3, ts: 0, ...changes };
}

export function walkThrough(path: string, walkerOptions?: Partial<Walker>): Fix[] {
  return generatePathFixes(parsePath(path), walkerOptions);
}

/** Displaces each fix independently by up to `amplitudeM` along each axis. */
export function addWhiteNoise(fixes: Fix[], amplitudeM: number, seed: number): Fix[] {
  const getErrorM = randomUniform.source(randomLcg(seed))(-amplitudeM, amplitudeM);
  return fixes.map((fix) => ({ ...fix, ...unprojectFromPlane(fix, { x: getErrorM(), y: getErrorM() }) }));
}

export function applyFixes(plan: GuidancePlan, fixes: Fix[]): NavState {
  return fixes.reduce((navState, fix) => reduceNavState(plan, navState, fix), createNavState(plan));
}

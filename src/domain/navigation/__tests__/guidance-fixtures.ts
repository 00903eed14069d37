import { randomLcg, randomUniform } from "d3-random";
import { projectToPlane, unprojectFromPlane } from "@/domain/geo/local-plane";
import type { Fix } from "@/domain/location/fix";
import type { TracePoint } from "@/domain/traces/trace";
import {
  createPolylinePlan,
  generatePathFixes,
  type Offset,
  parsePath,
  toCoordinates,
} from "@dev/navigation/simulate-guidance";
import type { Walker } from "@dev/simulation/walker";
import { generateWalk, measureWalk } from "@dev/traces/generate-trace";
import { createReceiverNoise } from "@dev/trip/receiver-noise";
import { createFix } from "@dev/trip/synthetic-fixes";
import { fc } from "@test/seeded-properties";
import type { GuidancePlan } from "../guidance-plan";
import { createNavState, type NavState, reduceNavState } from "../nav-state";
import { createTracePlanBuilder, type TraceDirection } from "../trace-plan";

export function createTestPlan(path: string): GuidancePlan {
  return createPolylinePlan(parsePath(path));
}

export function createTraceSegment(path: string, segment = 0): TracePoint[] {
  return measureWalk(generateWalk({ path: parsePath(path) }), "ridge").points.map((point) => ({ ...point, segment }));
}

export function buildTracePlan(pages: TracePoint[][], direction: TraceDirection = "forward"): GuidancePlan {
  const builder = createTracePlanBuilder(direction);
  pages.forEach(builder.addPoints);
  const plan = builder.buildPlan("Ridge");
  if (!plan) throw new Error("pages have too few points");
  return plan;
}

export function createFixAt(offset: Offset, changes: Partial<Fix> = {}): Fix {
  return createFix({ ...toCoordinates(offset), speedMps: 1.4, courseDeg: 0, ts: 0, ...changes });
}

export function generateWalkFixes(path: string, walkerOptions?: Partial<Walker>): Fix[] {
  return generatePathFixes(parsePath(path), walkerOptions);
}

/** Displaces each fix independently by up to `amplitudeM` along each axis. */
export function addWhiteNoise(fixes: Fix[], amplitudeM: number, seed: number): Fix[] {
  const getErrorM = randomUniform.source(randomLcg(seed))(-amplitudeM, amplitudeM);
  return fixes.map((fix) => ({ ...fix, ...unprojectFromPlane(fix, { x: getErrorM(), y: getErrorM() }) }));
}

/** Forest reception, with its 5 m position error and its `hAccM` scaled to `sigmaM` per axis. */
export function addCorrelatedNoise(fixes: Fix[], sigmaM: number, seed: number): Fix[] {
  const addNoise = createReceiverNoise("forest", seed);
  const scale = sigmaM / 5;
  return fixes.map((fix) => {
    const noisyFix = addNoise(fix);
    const { x, y } = projectToPlane(fix, noisyFix);
    return { ...noisyFix, ...unprojectFromPlane(fix, { x: scale * x, y: scale * y }), hAccM: scale * noisyFix.hAccM };
  });
}

export function assertForSeeds(assertSeed: (seed: number) => void): void {
  fc.assert(fc.property(fc.noShrink(fc.integer({ min: 1 })), assertSeed), { numRuns: 20 });
}

export function hasAlarm(states: NavState[]): boolean {
  return states.some(({ state, direction }) => state === "offRoute" || direction.isWrongWay);
}

export function applyFixes(plan: GuidancePlan, fixes: Fix[]): NavState {
  return fixes.reduce((navState, fix) => reduceNavState(plan, navState, fix), createNavState(plan));
}

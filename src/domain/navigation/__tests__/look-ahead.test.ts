import { offsetCoordinates } from "@/domain/geo/coordinates";
import { getLineLengthM } from "@/domain/geo/line";
import { WALKING_SPEED_MPS } from "@dev/simulation/walker";
import type { GuidancePlan } from "../guidance-plan";
import { createNavState, type NavState, reduceNavState } from "../nav-state";
import { getTarget } from "../target";
import { applyFixes, buildTracePlan, createFixAt, createTraceSegment, generateWalkFixes } from "./guidance-fixtures";

/** Walks the length of the line by the arrow alone, as in fog. */
function followArrow(plan: GuidancePlan): NavState {
  let fix = createFixAt([0, 0], { speedMps: WALKING_SPEED_MPS });
  let navState = createNavState(plan);
  for (let walkedM = 0; walkedM < getLineLengthM(plan.vertices); walkedM += WALKING_SPEED_MPS) {
    navState = reduceNavState(plan, navState, fix);
    const courseDeg = getTarget(plan, navState, fix).bearingDeg;
    fix = { ...fix, ...offsetCoordinates(fix, WALKING_SPEED_MPS, courseDeg), courseDeg, ts: fix.ts + 1000 };
  }
  return navState;
}

it.each([
  ["an out-and-back line", "0,0 0,300 0,0"],
  ["a line with a spur", "0,0 0,100 40,100 0,100 0,300"],
  ["a narrow switchback", "0,0 100,5 0,10 0,200"],
])("leads a user who follows only the arrow to the end of %s", (_description, path) => {
  expect(followArrow(buildTracePlan([createTraceSegment(path)])).state).toBe("arrived");
});

it("points at the far end of an out-and-back line from 20 m before it", () => {
  const plan = buildTracePlan([createTraceSegment("0,0 300,0 0,0")]);
  const navState = applyFixes(plan, generateWalkFixes("0,0 280,0"));

  expect(getTarget(plan, navState, createFixAt([280, 0])).bearingDeg).toBeCloseTo(90, 0);
});

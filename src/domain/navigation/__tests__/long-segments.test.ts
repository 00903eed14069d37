import { range } from "d3-array";
import { simulateGuidance, toCoordinates } from "@dev/navigation/simulate-guidance";
import { generateWalk, measureWalk } from "@dev/traces/generate-trace";
import { getStepEnd } from "../guidance-plan";
import {
  applyFixes,
  buildTracePlan,
  createFixAt,
  createTestPlan,
  hasAlarm,
  generateWalkFixes,
} from "./guidance-fixtures";

describe("a route with a 78 km segment", () => {
  const PATH = "0,0 60000,50000 60000,49000";
  const plan = createTestPlan(PATH);

  it("raises no alarm along the segment's great circle", () => {
    expect(hasAlarm(simulateGuidance(plan, generateWalkFixes(PATH, { speedMps: 200 })))).toBe(false);
  });

  it("keeps the turn at the segment's end", () => {
    expect(getStepEnd(plan, 0)).toMatchObject(toCoordinates([60_000, 50_000]));
  });
});

it("stays active on a trace that runs 60 km along a parallel, which is no great circle", () => {
  const path = range(0, 60_001, 1000).map((x) => toCoordinates([x, 0]));
  const plan = buildTracePlan([measureWalk(generateWalk({ path, intervalSec: 360 }), "road").points]);

  expect(applyFixes(plan, [createFixAt([30_000, 0])]).state).toBe("active");
});

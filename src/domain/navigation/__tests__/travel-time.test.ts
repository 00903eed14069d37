import { createGuidance, type Guidance, reduceGuidance } from "../guidance";
import { createPlan } from "../guidance-plan";
import { estimateRemainingMs } from "../travel-time";
import { createFix, createTestPlan, walkThrough } from "./guidance-fixtures";

const routePlan = createTestPlan("0,0 0,4500");

function getRemainingMinutes({ plan, navState, movingSpeedMps }: Guidance): number {
  return estimateRemainingMs(plan, navState, movingSpeedMps) / 60_000;
}

it("starts from the router's duration", () => {
  expect(getRemainingMinutes(createGuidance(routePlan))).toBeCloseTo(4500 / 1.4 / 60, 1);
});

it("adds an hour for 600 m of ascent to 4.5 km/h on a trace", () => {
  const vertices = routePlan.vertices.map((vertex) => ({ ...vertex, ascentM: (600 * vertex.progressM) / 4500 }));
  const plan = createPlan({ ...routePlan, kind: "trace" }, vertices);

  expect(getRemainingMinutes(createGuidance(plan))).toBeCloseTo(120, 1);
});

it("adapts to a slow walker", () => {
  const guidance = walkThrough("0,0 0,1500", { speedMps: 0.8 }).reduce(reduceGuidance, createGuidance(routePlan));

  expect(getRemainingMinutes(guidance)).toBeCloseTo(3000 / 0.8 / 60, -1);
});

it("is not changed by a rest", () => {
  const restFixes = Array.from({ length: 600 }, (_, index) => createFix([0, 0], { speedMps: 0.1, ts: index * 1000 }));
  const guidance = createGuidance(routePlan);

  expect(getRemainingMinutes(restFixes.reduce(reduceGuidance, guidance))).toBeCloseTo(getRemainingMinutes(guidance), 3);
});

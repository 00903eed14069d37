import type { Fix } from "@/domain/location/fix";
import { parsePath, toCoordinates } from "@dev/navigation/simulate-guidance";
import { buildRouteFromPolyline } from "@dev/routing/polyline-route";
import { createGuidance, type Guidance, measureTravel, reduceGuidance } from "../guidance";
import { createPlan, createRoutePlan, createStraightLinePlan } from "../guidance-plan";
import { estimateRemainingMs } from "../travel-time";
import {
  buildTracePlan,
  createFixAt,
  createTestPlan,
  createTraceSegment,
  generateWalkFixes,
} from "./guidance-fixtures";

const routePlan = createTestPlan("0,0 0,4500");

function applyFix(guidance: Guidance, fix: Fix): Guidance {
  return reduceGuidance(measureTravel(guidance, { fix, sample: { ...fix, timeMs: fix.ts }, relocatedFrom: null }), fix);
}

function getRemainingMinutes(guidance: Guidance): number {
  return estimateRemainingMs(guidance) / 60_000;
}

it("starts from the router's duration", () => {
  expect(getRemainingMinutes(createGuidance(routePlan))).toBeCloseTo(4500 / 1.4 / 60, 1);
});

it("adds an hour for 600 m of ascent to 4.5 km/h on a trace", () => {
  const vertices = routePlan.vertices.map((vertex) => ({ ...vertex, ascentM: (600 * vertex.progressM) / 4500 }));
  const plan = createPlan({ ...routePlan, kind: "trace" }, vertices);

  expect(getRemainingMinutes(createGuidance(plan))).toBeCloseTo(120, 1);
});

it.each([
  // 1.5 km and 300 m of ascent are planned to take 20 + 30 minutes.
  ["a climb on foot", 1500 / (50 * 60)],
  ["a chairlift", 2.5],
])("does not apply the speed of %s to the level way after it", (_description, speedMps) => {
  const points = createTraceSegment("0,0 0,6000").map((point) => ({
    ...point,
    ascentM: Math.min(point.distanceM / 5, 300),
  }));
  const fixes = generateWalkFixes("0,0 0,1500", { speedMps });

  const guidance = fixes.reduce(applyFix, createGuidance(buildTracePlan([points])));

  expect(getRemainingMinutes(guidance)).toBeCloseTo(60, -1);
});

it.each([0.8, 0.4])("adapts to a walker at %d m/s", (speedMps) => {
  const guidance = generateWalkFixes("0,0 0,1500", { speedMps }).reduce(applyFix, createGuidance(routePlan));

  expect(getRemainingMinutes(guidance)).toBeCloseTo(3000 / speedMps / 60, -1);
});

describe("on a route of two 1.2 km steps", () => {
  const route = buildRouteFromPolyline(parsePath("0,0 0,1200 1200,1200"));
  const destination = { ...routePlan.destination, ...toCoordinates([1200, 1200]) };

  function createTimedGuidance(stepMinutes: number[]): Guidance {
    const steps = route.steps.map((step, index) => ({ ...step, durationMs: (stepMinutes[index] ?? 0) * 60_000 }));
    return createGuidance(createRoutePlan({ ...route, steps, durationMs: 45 * 60_000 }, destination, "walk"));
  }

  it("keeps the time of a slow step while a quick one is walked as planned", () => {
    const fixes = generateWalkFixes("0,0 0,1120", { speedMps: 1200 / (15 * 60) });

    expect(getRemainingMinutes(fixes.reduce(applyFix, createTimedGuidance([15, 30])))).toBeCloseTo(1 + 30, 0);
  });

  it("uses the route's duration when its steps have none", () => {
    expect(getRemainingMinutes(createTimedGuidance([0, 0]))).toBeCloseTo(45, 1);
  });
});

it("is not changed by a rest", () => {
  const restFixes = Array.from({ length: 600 }, (_, index) => createFixAt([0, 0], { speedMps: 0.1, ts: index * 1000 }));
  const guidance = createGuidance(routePlan);

  expect(getRemainingMinutes(restFixes.reduce(applyFix, guidance))).toBeCloseTo(getRemainingMinutes(guidance), 3);
});

it.each([
  ["along the line", "0,0 0,3000", 15],
  ["to the line in slow traffic", "0,-3000 0,-50", 5],
])("is not shortened by a ride %s", (_, path, speedMps) => {
  const guidance = generateWalkFixes(path, { speedMps }).reduce(applyFix, createGuidance(routePlan));

  expect(getRemainingMinutes(guidance)).toBeCloseTo(guidance.navState.remainingM / 1.4 / 60, 1);
});

it("adapts to a driver on a straight line", () => {
  const destination = { ...routePlan.destination, ...toCoordinates([0, 75_000]) };
  const plan = createStraightLinePlan(toCoordinates([0, 0]), destination, "drive");

  const guidance = generateWalkFixes("0,0 0,60000", { speedMps: 25 }).reduce(applyFix, createGuidance(plan));

  expect(getRemainingMinutes(guidance)).toBeCloseTo(15_000 / 25 / 60, 0);
});

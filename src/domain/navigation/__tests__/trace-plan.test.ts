import type { TracePoint } from "@/domain/traces/trace";
import { parsePath } from "@dev/navigation/simulate-guidance";
import { generateWalk, measureWalk } from "@dev/traces/generate-trace";
import type { GuidancePlan } from "../guidance-plan";
import { getLastVertex } from "../line";
import { removeSideTrips } from "../side-trips";
import { createTracePlanBuilder, type TraceDirection } from "../trace-plan";
import { applyFixes, walkThrough } from "./guidance-fixtures";

function createSegment(path: string, segment = 0): TracePoint[] {
  return measureWalk(generateWalk({ path: parsePath(path) }), "ridge").points.map((point) => ({ ...point, segment }));
}

function buildPlan(pages: TracePoint[][], direction: TraceDirection = "forward"): GuidancePlan {
  const builder = createTracePlanBuilder(direction);
  pages.forEach(builder.addPoints);
  const plan = builder.buildPlan("Ridge");
  if (!plan) throw new Error("pages have too few points");
  return plan;
}

it("keeps only the vertices that shape the line", () => {
  expect(buildPlan([createSegment("0,0 0,500 500,500")]).vertices).toHaveLength(3);
});

it("has no turn steps", () => {
  expect(buildPlan([createSegment("0,0 0,500 500,500")]).steps).toHaveLength(1);
});

it("excludes the jitter of a rest", () => {
  const points = createSegment("0,0 0,500").flatMap((point) => [point, { ...point, lon: point.lon + 0.0002 }]);

  expect(getLastVertex(buildPlan([points]).vertices).progressM).toBeCloseTo(500, 0);
});

it("arrives without repeating a walk around the end", () => {
  const plan = buildPlan([createSegment("0,0 20,0 20,-20 -20,-20 -20,0 0,10 0,500")], "reverse");

  expect(applyFixes(plan, walkThrough("0,500 0,0")).state).toBe("arrived");
});

it("joins segments across a short pause", () => {
  const plan = buildPlan([createSegment("0,0 0,200"), createSegment("0,290 0,500", 1)]);

  expect(plan.steps).toMatchObject([{ isOffPath: false }]);
});

describe("a 1 km gap between segments", () => {
  const pages = [createSegment("200,0 0,0 0,200"), createSegment("0,1200 0,1400", 1)];

  it.each([
    ["forward", "0,100 0,200 300,700"],
    ["reverse", "0,1300 0,1200 300,700"],
  ] as const)("can be crossed %s by any way", (direction, path) => {
    expect(applyFixes(buildPlan(pages, direction), walkThrough(path))).toMatchObject({ state: "active", stepIndex: 1 });
  });

  it("is off route for a walker who moves away from its far end", () => {
    expect(applyFixes(buildPlan(pages), walkThrough("0,100 0,200 -100,200 -200,100")).state).toBe("offRoute");
  });
});

describe("without side trips", () => {
  const buildShortPlan = (...pages: TracePoint[][]) => removeSideTrips(buildPlan(pages), () => Promise.resolve());

  it.each([
    ["leaves out a spur", "0,0 0,500 500,500 0,500 0,1000", 1000],
    ["has nothing left of a closed loop", "0,0 0,500 500,500 500,0 0,0", 0],
    ["keeps a tight switchback", "0,-100 0,0 100,0 100,8 0,8 0,500", 800],
    ["leaves out a turn back of 60 m at the user's position", "0,0 0,60 5,60 5,-500", 505],
    ["leaves out a long spur whose passes are 18 m apart", "0,0 0,500 18,500 18,-500", 518],
  ])("%s", async (_description, path, expectedM) => {
    const plan = await buildShortPlan(createSegment(path));

    expect(Math.abs(getLastVertex(plan.vertices).progressM - expectedM)).toBeLessThan(10);
  });

  it("leaves out the ascent of a spur", async () => {
    const points = createSegment("0,0 0,500 500,500 0,500 0,1000").map((point) => ({
      ...point,
      ascentM: point.distanceM / 10,
    }));

    expect(getLastVertex((await buildShortPlan(points)).vertices).ascentM).toBeCloseTo(100, -1);
  });

  it("keeps a later gap as an off-path leg", async () => {
    const plan = await buildShortPlan(createSegment("0,0 500,0 0,0 0,500"), createSegment("0,1000 0,1500", 1));

    expect(plan.steps.map(({ isOffPath }) => isOffPath)).toEqual([false, true, false]);
  });
});

import { getLastVertex, getLineLengthM } from "@/domain/geo/line";
import type { TracePoint } from "@/domain/traces/trace";
import type { GuidancePlan } from "../guidance-plan";
import { removeSideTrips } from "../side-trips";
import { getTarget } from "../target";
import { applyFixes, buildTracePlan, createFixAt, createTraceSegment } from "./guidance-fixtures";

/** The user is at the first point of `pages`. */
function buildReturnPlan(...pages: TracePoint[][]): Promise<GuidancePlan> {
  return removeSideTrips(buildTracePlan(pages), () => Promise.resolve());
}

it.each([
  ["leaves out a spur", "0,0 0,500 500,500 0,500 0,1000", 1000],
  ["has nothing left of a closed loop", "0,0 0,500 500,500 500,0 0,0", 0],
  ["keeps a tight switchback", "0,-100 0,0 100,0 100,8 0,8 0,500", 800],
  ["keeps a switchback at the user's position", "0,0 45,0 45,15 0,15 0,500", 590],
  ["keeps a long switchback whose legs are 30 m apart", "0,0 400,0 400,30 0,30 0,500", 1300],
  ["keeps a loop that passes 30 m from the user", "0,0 0,500 500,500 500,0 30,0 30,-500", 2470],
  ["leaves out a turn back of 60 m at the user's position", "0,0 0,60 5,60 5,-500", 500],
  ["leaves out a turn back of 15 m at the user's position", "0,0 0,15 1,15 1,-500", 500],
  ["leaves out a turn back of 100 m whose passes are 16 m apart", "0,0 8,100 16,0 16,-500", 500],
  ["keeps a switchback of 100 m whose legs spread to 18 m", "0,0 9,100 18,0 18,-500", 700],
  ["leaves out a way down that strayed 75 m from the way up", "30,0 75,100 0,200 0,600 0,-500", 500],
  ["keeps a way down that strayed 85 m from the way up", "30,0 85,100 0,200 0,600 0,-500", 945],
  ["keeps a way down that ends 45 m from the way up", "45,0 0,200 0,600 0,-500", 905],
  ["leaves out a long spur whose passes are 18 m apart", "0,0 0,500 18,500 18,-500", 500],
])("%s", async (_description, path, expectedM) => {
  const plan = await buildReturnPlan(createTraceSegment(path));

  expect(Math.abs(getLineLengthM(plan.vertices) - expectedM)).toBeLessThan(10);
});

it.each([
  ["the way down has drifted 30 m from the way up", "0,0 30,200 30,600 30,-500"],
  ["the way up bends 35 m beside the user", "0,0 35,200 35,600 35,0 60,-20 0,-500"],
  ["the user has walked about during a rest", "0,0 0,35 -30,30 -30,15 30,35 20,-500"],
])("begins towards a start in the south when %s", async (_description, path) => {
  const plan = await buildReturnPlan(createTraceSegment(path));
  const fix = createFixAt([0, 0]);

  const { bearingDeg } = getTarget(plan, applyFixes(plan, [fix]), fix);

  expect(Math.abs(bearingDeg - 180)).toBeLessThan(50);
});

it("leaves out the ascent of a spur", async () => {
  const points = createTraceSegment("0,0 0,500 500,500 0,500 0,1000").map((point) => ({
    ...point,
    ascentM: point.distanceM / 10,
  }));

  expect(getLastVertex((await buildReturnPlan(points)).vertices).ascentM).toBeCloseTo(100, -1);
});

it("keeps a later gap as an off-path leg", async () => {
  const plan = await buildReturnPlan(createTraceSegment("0,0 500,0 0,0 0,500"), createTraceSegment("0,1000 0,1500", 1));

  expect(plan.steps.map(({ isOffPath }) => isOffPath)).toEqual([false, true, false]);
});

it("continues across a gap that the user is already walking back along", async () => {
  const plan = await buildReturnPlan(
    createTraceSegment("20,-200 0,0 0,500 0,0"),
    createTraceSegment("0,-500 0,-1000", 1),
  );

  expect(getLineLengthM(plan.vertices)).toBeCloseTo(800, -1);
});

import { getLastVertex } from "@/domain/geo/line";
import { applyFixes, buildTracePlan, createTraceSegment, generateWalkFixes } from "./guidance-fixtures";

it("keeps only the vertices that shape the line", () => {
  expect(buildTracePlan([createTraceSegment("0,0 0,500 500,500")]).vertices).toHaveLength(3);
});

it("has no turn steps", () => {
  expect(buildTracePlan([createTraceSegment("0,0 0,500 500,500")]).steps).toHaveLength(1);
});

it("excludes the jitter of a rest", () => {
  const points = createTraceSegment("0,0 0,500").flatMap((point) => [point, { ...point, lon: point.lon + 0.0002 }]);

  expect(getLastVertex(buildTracePlan([points]).vertices).progressM).toBeCloseTo(500, 0);
});

it("arrives without repeating a walk around the end", () => {
  const plan = buildTracePlan([createTraceSegment("0,0 20,0 20,-20 -20,-20 -20,0 0,10 0,500")], "reverse");

  expect(applyFixes(plan, generateWalkFixes("0,500 0,0")).state).toBe("arrived");
});

it.each([
  [55, "arrived"],
  [65, "active"],
])("at the first pass of an end that the trace then overshoots by %d m is %s", (overshootM, expectedState) => {
  const plan = buildTracePlan([createTraceSegment(`0,-500 0,${overshootM} 5,${overshootM} 5,0`)]);

  expect(applyFixes(plan, generateWalkFixes("0,-200 0,0")).state).toBe(expectedState);
});

it("does not arrive at the start of a loop that stays within 60 m of its end", () => {
  const plan = buildTracePlan([createTraceSegment("0,0 0,40 40,40 40,0 8,0")]);

  expect(applyFixes(plan, generateWalkFixes("0,0 0,10")).state).toBe("active");
});

it("joins segments across a short pause", () => {
  const plan = buildTracePlan([createTraceSegment("0,0 0,200"), createTraceSegment("0,290 0,500", 1)]);

  expect(plan.steps).toMatchObject([{ isOffPath: false }]);
});

describe("a 1 km gap between segments", () => {
  const pages = [createTraceSegment("200,0 0,0 0,200"), createTraceSegment("0,1200 0,1400", 1)];

  it.each([
    ["forward", "0,100 0,200 300,700"],
    ["reverse", "0,1300 0,1200 300,700"],
  ] as const)("can be crossed %s by any way", (direction, path) => {
    expect(applyFixes(buildTracePlan(pages, direction), generateWalkFixes(path))).toMatchObject({
      state: "active",
      stepIndex: 1,
    });
  });

  it.each([
    { direction: "forward", endAltM: 700, ascentM: 200 },
    { direction: "forward", endAltM: 300, ascentM: 0 },
    { direction: "reverse", endAltM: 300, ascentM: 200 },
    { direction: "reverse", endAltM: null, ascentM: 0 },
  ] as const)("from 500 m to $endAltM m adds $ascentM m of ascent $direction", ({ direction, endAltM, ascentM }) => {
    const points = pages.flat().map((point) => ({ ...point, altM: point.segment === 0 ? 500 : endAltM }));

    expect(getLastVertex(buildTracePlan([points], direction).vertices).ascentM).toBe(ascentM);
  });

  it("is off route for a walker who moves away from its far end", () => {
    expect(applyFixes(buildTracePlan(pages), generateWalkFixes("0,100 0,200 -100,200 -200,100")).state).toBe(
      "offRoute",
    );
  });
});

it.each([
  { source: "recorded", hAccM: 5, intervalSec: 61, isOffPath: true },
  { source: "recorded", hAccM: 5, intervalSec: 60, isOffPath: false },
  { source: "imported", hAccM: null, intervalSec: 600, isOffPath: false },
])(
  "has isOffPath $isOffPath for $source points 500 m and $intervalSec s apart",
  ({ hAccM, intervalSec, isOffPath }) => {
    const points = createTraceSegment("0,0 0,500")
      .filter((_point, index, { length }) => index === 0 || index === length - 1)
      .map((point, index) => ({ ...point, hAccM, ts: index * intervalSec * 1000 }));

    expect(buildTracePlan([points]).steps).toMatchObject([{ isOffPath }]);
  },
);

import {
  createPolylinePlan,
  generatePathFixes,
  simulateGuidance,
  toCoordinates,
} from "@dev/navigation/simulate-guidance";
import { createStraightLinePlan } from "../guidance-plan";
import { createNavState, reduceNavState } from "../nav-state";
import { getTarget } from "../target";
import { applyFixes, createFixAt, createTestPlan, generateWalkFixes } from "./guidance-fixtures";

const CORNER = "0,0 0,200 200,200";
const cornerPlan = createTestPlan(CORNER);

function applyDrift(offsetsM: number[], hAccM = 5) {
  return applyFixes(cornerPlan, [createFixAt([0, 50]), ...offsetsM.map((x) => createFixAt([x, 50], { hAccM }))]);
}

describe("steps", () => {
  it("measures the distances to the next turn and to the destination along the route", () => {
    const { distToStepM, remainingM } = applyFixes(cornerPlan, [createFixAt([10, 50])]);

    expect([Math.round(distToStepM), Math.round(remainingM)]).toEqual([150, 350]);
  });

  it.each([
    [15.1, 0],
    [14.9, 1],
  ])("at %d m from the first turn is on step %d", (distanceM, expectedIndex) => {
    expect(applyFixes(cornerPlan, [createFixAt([0, 200 - distanceM])]).stepIndex).toBe(expectedIndex);
  });

  it("does not return to a step because of jitter", () => {
    expect(applyFixes(cornerPlan, [createFixAt([0, 190]), createFixAt([0, 170])]).stepIndex).toBe(1);
  });

  it("returns to a step when the user walks back along it", () => {
    expect(applyFixes(cornerPlan, generateWalkFixes("0,0 0,195 0,120")).stepIndex).toBe(0);
  });

  it("skips the turns passed during a gap in the fixes", () => {
    const plan = createTestPlan("0,0 0,200 200,200 200,400 400,400");

    expect(applyFixes(plan, [createFixAt([0, 10]), createFixAt([300, 400])]).stepIndex).toBe(3);
  });

  it("passes every turn at motorway speed", () => {
    const path = "0,0 0,1000 1000,1000 1000,2000";
    const states = simulateGuidance(createTestPlan(path), generateWalkFixes(path, { speedMps: 35 }));

    expect([...new Set(states.map(({ stepIndex }) => stepIndex))]).toEqual([0, 1, 2]);
  });
});

describe("arrival", () => {
  it.each([
    [20.1, "active"],
    [19.9, "arrived"],
  ])("at %d m from the destination is %s", (distanceM, expectedState) => {
    const fixes = [createFixAt([150, 200]), createFixAt([200 - distanceM, 200])];

    expect(applyFixes(cornerPlan, fixes).state).toBe(expectedState);
  });

  it("is final", () => {
    expect(applyFixes(cornerPlan, generateWalkFixes(`${CORNER} 400,200`)).state).toBe("arrived");
  });

  it("is immediate when the route starts at its destination", () => {
    expect(applyFixes(createTestPlan("0,0 0,0"), [createFixAt([0, 0])]).state).toBe("arrived");
  });

  it("does not happen while passing the destination on an earlier leg", () => {
    const plan = createTestPlan("0,0 0,300 15,300 15,100");

    expect(applyFixes(plan, generateWalkFixes("0,0 0,200")).state).toBe("active");
  });

  it("happens after a shortcut too short to leave the route", () => {
    const plan = createTestPlan("0,0 0,300 35,300 35,100");

    expect(applyFixes(plan, generateWalkFixes("0,0 0,100 35,100")).state).toBe("arrived");
  });
});

describe("25 m beside the destination", () => {
  const navState = applyFixes(cornerPlan, generateWalkFixes("100,225 202,225"));

  it("has 25 m remaining", () => {
    expect(navState).toMatchObject({ state: "active", remainingM: expect.closeTo(25, 0) });
  });

  it("points straight at it", () => {
    expect(getTarget(cornerPlan, navState, createFixAt([200, 225]))).toMatchObject({
      reason: "straightLine",
      bearingDeg: expect.closeTo(180, 0),
    });
  });
});

describe("off route", () => {
  it.each([
    { description: "three fixes at 40.1 m", offsetsM: [40.1, 40.1, 40.1], expectedState: "offRoute" },
    { description: "three fixes at 39.9 m", offsetsM: [39.9, 39.9, 39.9], expectedState: "active" },
    { description: "two fixes at 60 m", offsetsM: [60, 60], expectedState: "active" },
    { description: "three fixes at 60 m that are not consecutive", offsetsM: [60, 60, 0, 60], expectedState: "active" },
    { description: "a return to 35 m", offsetsM: [60, 60, 60, 35], expectedState: "offRoute" },
    { description: "a return to 29 m", offsetsM: [60, 60, 60, 29], expectedState: "active" },
  ])("after $description the state is $expectedState", ({ offsetsM, expectedState }) => {
    expect(applyDrift(offsetsM).state).toBe(expectedState);
  });

  it("does not count fixes whose accuracy covers their distance from the route", () => {
    expect(applyDrift([45, 45, 45], 48).state).toBe("active");
  });

  it("includes the way back in remainingM", () => {
    expect(applyDrift([-60, -60, -60]).remainingM).toBeCloseTo(410, 0);
  });

  it("leads to the line from the first fix when the user has not been on it", () => {
    expect(applyFixes(cornerPlan, [createFixAt([-500, 100])])).toMatchObject({ state: "offRoute", hasJoined: false });
  });

  it("accepts a shortcut to a later part of the route", () => {
    expect(applyFixes(cornerPlan, generateWalkFixes("0,0 0,50 120,200")).remainingM).toBeCloseTo(80, 0);
  });
});

describe("wrong way", () => {
  it.each([
    { description: "30 m back", path: "0,0 0,150 0,120", isWrongWay: false },
    { description: "60 m back", path: "0,0 0,150 0,90", isWrongWay: true },
    { description: "60 m back and 20 m forward", path: "0,0 0,150 0,90 0,110", isWrongWay: false },
  ])("is $isWrongWay after $description", ({ path, isWrongWay }) => {
    expect(applyFixes(cornerPlan, generateWalkFixes(path)).direction.isWrongWay).toBe(isWrongWay);
  });

  it("is not raised by one outlier", () => {
    const fixes = [createFixAt([0, 150]), createFixAt([0, 151]), createFixAt([0, 80])];

    expect(applyFixes(cornerPlan, fixes).direction.isWrongWay).toBe(false);
  });

  it("is detected from fixes that are 70 m apart", () => {
    const fixes = generateWalkFixes("0,900 0,600", { speedMps: 70 });

    expect(applyFixes(createTestPlan("0,0 0,1000"), fixes).direction.isWrongWay).toBe(true);
  });
});

describe("straight line", () => {
  const destination = { ...toCoordinates([0, 1000]), label: "Hut", source: "map" as const };
  const plan = createStraightLinePlan(toCoordinates([0, 0]), destination, "walk");

  it("is never off route", () => {
    expect(applyFixes(plan, generateWalkFixes("0,0 300,-300")).state).toBe("active");
  });

  it("measures the direct distance to the destination", () => {
    expect(applyFixes(plan, [createFixAt([300, 600])]).remainingM).toBeCloseTo(500, 0);
  });

  it("arrives from any side", () => {
    expect(applyFixes(plan, generateWalkFixes("0,0 300,1100 10,1010")).state).toBe("arrived");
  });
});

it("follows a route across the antimeridian", () => {
  const path = [
    { lat: -16.8, lon: 179.997 },
    { lat: -16.8, lon: -179.997 },
  ];
  const states = simulateGuidance(createPolylinePlan(path), generatePathFixes(path));

  expect([...new Set(states.map(({ state }) => state))]).toEqual(["active", "arrived"]);
});

it("resumes on the return leg from stored progress", () => {
  const plan = createTestPlan("0,0 0,1000 0,0");

  expect(reduceNavState(plan, createNavState(plan, 1690), createFixAt([0, 300])).remainingM).toBeCloseTo(300, 0);
});

import type { Maneuver } from "@/domain/routing/route";
import { buildRoute } from "@/services/routing/build-route";
import { parsePath, toCoordinates } from "@dev/navigation/simulate-guidance";
import { createRoutePlan } from "../guidance-plan";
import { findPrompt } from "../prompt";
import { getTarget } from "../target";
import { applyFixes, createFixAt, generateWalkFixes } from "./guidance-fixtures";

/** 100 m north to the entry, and then 120 m around a square island to the exit. */
const PATH_TO_EXIT = "0,0 0,100 20,100 20,140 -20,140 -20,120";

/** The maneuver begins at index 1. The route ends `lastLegM` west of the exit. */
function createManeuverPlan(maneuver: Maneuver, endIndex: number, lastLegM = 300, path = PATH_TO_EXIT) {
  const to = toCoordinates([-20 - lastLegM, 120]);
  const maneuvers = [{ maneuver, startIndex: 1, endIndex, elapsedMs: 0, name: null, exitNumber: null }];
  const rawRoute = {
    polyline: [...parsePath(path), to],
    maneuvers,
    startName: null,
    durationMs: 0,
    hardestGrade: null,
  };
  const route = buildRoute(rawRoute, { from: toCoordinates([0, 0]), to, lang: "en", fetchedAt: 0 });
  return createRoutePlan(route, { ...to, label: "Hut", source: "map" }, "walk");
}

describe("a roundabout", () => {
  const plan = createManeuverPlan("roundabout", 5);
  const stateBeforeExit = applyFixes(plan, generateWalkFixes("0,0 0,100 20,100 20,140 -20,140 -20,125"));

  it("stays the current step, counting down to its exit", () => {
    expect(stateBeforeExit).toMatchObject({ stepIndex: 0, distToStepM: expect.closeTo(5, 0) });
  });

  it("keeps the remaining distance falling", () => {
    expect(stateBeforeExit.remainingM).toBeCloseTo(305, 0);
  });

  it("has no prompt for the next step inside it", () => {
    expect(findPrompt(plan, stateBeforeExit, createFixAt([-20, 125]))).toMatchObject({
      turn: { maneuver: "roundabout" },
    });
  });

  it("is not announced as lying ahead once it has been entered", () => {
    const navState = applyFixes(plan, generateWalkFixes("0,0 0,100 20,100"));

    expect(findPrompt(plan, navState, createFixAt([20, 100]))?.kind).toBe("turnNow");
  });

  it("does not lead back to its entry after an off-path first leg", () => {
    const offPathPlan = createManeuverPlan("roundabout", 5, 300, PATH_TO_EXIT.replace("0,0", "0,98"));
    const navState = applyFixes(offPathPlan, generateWalkFixes("0,0 0,100 20,100 20,135"));

    expect(getTarget(offPathPlan, navState, createFixAt([20, 135])).reason).toBe("followLine");
  });

  it("gives way to the next step at its exit", () => {
    expect(applyFixes(plan, generateWalkFixes(`${PATH_TO_EXIT} -22,120`)).stepIndex).toBe(1);
  });

  it("is announced together with a step that ends soon after its exit", () => {
    const shortPlan = createManeuverPlan("roundabout", 5, 40);
    const navState = applyFixes(shortPlan, generateWalkFixes("0,0 0,80"));

    expect(findPrompt(shortPlan, navState, createFixAt([0, 80]))).toMatchObject({
      closeNextTurn: { maneuver: "arrive" },
    });
  });

  it("does not delay arrival at a destination beside its exit", () => {
    const fixes = generateWalkFixes("0,0 0,100 20,100 20,140 -20,140 -20,135");

    expect(applyFixes(createManeuverPlan("roundabout", 5, 2), fixes).state).toBe("arrived");
  });
});

it.each([
  ["0,0 0,100", 0],
  ["0,0 0,100 20,100 20,109", 0],
  ["0,0 0,100 20,100 20,111", 1],
])("keeps a ferry's step until 30 m from the quay: after %s, stepIndex is %d", (path, expectedIndex) => {
  expect(applyFixes(createManeuverPlan("ferry", 1), generateWalkFixes(path)).stepIndex).toBe(expectedIndex);
});

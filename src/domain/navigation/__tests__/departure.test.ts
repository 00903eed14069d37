import { simulateGuidance } from "@dev/navigation/simulate-guidance";
import { applyFixes, createFixAt, createTestPlan, generateWalkFixes, hasAlarm } from "./guidance-fixtures";

const northboundPlan = createTestPlan("0,0 0,200 200,200");

/** A null course stands for a fix at rest. */
function createFixesAtStart(coursesDeg: (number | null)[]) {
  return coursesDeg.map((courseDeg, index) => createFixAt([0, 0], { courseDeg, ts: index * 1000 }));
}

it.each([
  ["three opposing courses", [121, 180, 239], true],
  ["two opposing courses", [180, 180], false],
  ["courses across the route", [119, 119, 119], false],
  ["a course that swings about", [180, 180, 20, 170, 300, 190], false],
  ["opposing courses between rests", [180, 180, null, 180, 180], false],
  ["a sharp turn after a correct start", [0, 0, 0, 0, 150, 150, 150], false],
  ["a stop after the alarm", [180, 180, 180, null, null, null], true],
  ["two stray courses after the alarm", [180, 180, 180, 0, 0], true],
  ["turning around after the alarm", [180, 180, 180, 0, 0, 0], false],
])("at a route's start, with %s (%j), isWrongWay is %s", (_description, coursesDeg, expectedIsWrongWay) => {
  expect(applyFixes(northboundPlan, createFixesAtStart(coursesDeg)).direction.isWrongWay).toBe(expectedIsWrongWay);
});

it("raises no alarm along a route that starts with a hairpin", () => {
  const path = "0,0 0,-6 3,-6 3,200";

  expect(hasAlarm(simulateGuidance(createTestPlan(path), generateWalkFixes(path)))).toBe(false);
});

it("raises the alarm when the route turns just behind the user", () => {
  const navState = applyFixes(createTestPlan("0,0 0,8 200,8"), generateWalkFixes("0,0 0,-6"));

  expect(navState.direction.isWrongWay).toBe(true);
});

it.each([
  [9, false],
  [10, true],
])("after a rest and %d opposing courses, isWrongWay is %s", (fixCount, expectedIsWrongWay) => {
  const fixes = createFixesAtStart([null, ...Array<number>(fixCount).fill(180)]);

  expect(applyFixes(northboundPlan, fixes).direction.isWrongWay).toBe(expectedIsWrongWay);
});

it("keeps the wrong-way alarm around a bend on the way back to the start", () => {
  const states = simulateGuidance(createTestPlan("0,0 0,15 300,15"), generateWalkFixes("0,0 0,15 90,15 0,15 0,0"));
  const alarmIndex = states.findIndex(({ direction }) => direction.isWrongWay);

  expect(states.slice(alarmIndex).filter(({ direction }) => !direction.isWrongWay)).toHaveLength(0);
});

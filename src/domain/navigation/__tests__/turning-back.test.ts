import { simulateGuidance } from "@dev/navigation/simulate-guidance";
import {
  addCorrelatedNoise,
  applyFixes,
  assertForSeeds,
  createTestPlan,
  hasAlarm,
  generateWalkFixes,
} from "./guidance-fixtures";

describe.each([1000, 5000])("%d m out and back on one line", (lengthM) => {
  const plan = createTestPlan(`0,0 0,${lengthM} 0,0`);

  it("moves to the return leg within 60 m of an early turn back", () => {
    expect(applyFixes(plan, generateWalkFixes("0,0 0,600 0,540")).remainingM).toBeCloseTo(540, 0);
  });

  it("raises no alarm for an early turn back", () => {
    const fixes = generateWalkFixes("0,0 0,300 0,200");

    assertForSeeds((seed) => expect(hasAlarm(simulateGuidance(plan, addCorrelatedNoise(fixes, 5, seed)))).toBe(false));
  });

  it("returns to the outbound leg when the user turns again", () => {
    expect(applyFixes(plan, generateWalkFixes("0,0 0,600 0,300 0,360")).progressM).toBeCloseTo(360, 0);
  });

  it.each([
    [200, true],
    [210, false],
  ])("after a turn back at %d m has isWrongWay %s", (turnM, isWrongWay) => {
    expect(applyFixes(plan, generateWalkFixes(`0,0 0,${turnM} 0,140`)).direction.isWrongWay).toBe(isWrongWay);
  });
});

it("raises the wrong-way alarm when the user turns away from the start on the return leg", () => {
  const fixes = generateWalkFixes("0,0 0,800 0,300 0,360");

  expect(applyFixes(createTestPlan("0,0 0,800 0,0"), fixes).direction.isWrongWay).toBe(true);
});

describe("a loop at the end of an out-and-back section", () => {
  const plan = createTestPlan("0,0 0,500 -500,500 -500,1500 500,1500 500,500 0,500 0,0");

  it("is the wrong way after a turn back on the loop", () => {
    expect(applyFixes(plan, generateWalkFixes("0,0 0,500 -200,500 -100,500")).direction.isWrongWay).toBe(true);
  });

  it("moves to the return leg once the user is back on the shared section", () => {
    expect(applyFixes(plan, generateWalkFixes("0,0 0,500 -100,500 0,500 0,480")).remainingM).toBeCloseTo(480, 0);
  });
});

it("raises no alarm when the user turns back before the end of a short spur", () => {
  const plan = createTestPlan("0,0 0,100 200,100 0,100 0,300");

  expect(hasAlarm(simulateGuidance(plan, generateWalkFixes("0,0 0,100 100,100 0,100 0,200")))).toBe(false);
});

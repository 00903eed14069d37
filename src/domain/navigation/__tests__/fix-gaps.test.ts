import { max, range } from "d3-array";
import type { Fix } from "@/domain/location/fix";
import { type Offset, simulateGuidance } from "@dev/navigation/simulate-guidance";
import { WALKING_SPEED_MPS } from "@dev/simulation/walker";
import {
  addCorrelatedNoise,
  applyFixes,
  assertForSeeds,
  createFixAt,
  createTestPlan,
  generateWalkFixes,
} from "./guidance-fixtures";

function createStationaryFixes(offset: Offset, startSec: number): Fix[] {
  return range(startSec, startSec + 10).map((timeSec) => createFixAt(offset, { speedMps: 0, ts: timeSec * 1000 }));
}

describe("a drive at 14 m/s that passes its destination on the other carriageway", () => {
  const plan = createTestPlan("0,0 0,700 12,700 12,500");
  const fixesBeforeGap = generateWalkFixes("0,0 0,420", { speedMps: 14 }).slice(0, 29);

  it("arrives when the fixes resume at the destination", () => {
    const fixes = [...fixesBeforeGap, ...createStationaryFixes([12, 500], 66)];

    assertForSeeds((seed) => expect(applyFixes(plan, addCorrelatedNoise(fixes, 5, seed)).state).toBe("arrived"));
  });

  it("does not arrive when the gap is too short for the U-turn", () => {
    expect(applyFixes(plan, [...fixesBeforeGap, ...createStationaryFixes([0, 500], 40)]).state).toBe("active");
  });

  it("does not arrive during a stop on the first pass", () => {
    const fixes = [...generateWalkFixes("0,0 0,500", { speedMps: 14 }), ...createStationaryFixes([0, 500], 37)];

    assertForSeeds((seed) => expect(applyFixes(plan, addCorrelatedNoise(fixes, 5, seed)).state).toBe("active"));
  });
});

it("arrives at a stop that two passes explain equally well", () => {
  const plan = createTestPlan("0,0 0,560 12,560 12,500");
  const fixes = [createFixAt([0, 0], { speedMps: 14 }), ...createStationaryFixes([0, 500], 45)];

  expect(applyFixes(plan, fixes).state).toBe("arrived");
});

it("has a whole 2 km loop remaining after an hour without fixes at its start", () => {
  const plan = createTestPlan("0,0 0,500 500,500 500,0 8,0");
  const fixes = [createFixAt([0, 5]), ...createStationaryFixes([7, 0], 3600)];

  expect(applyFixes(plan, fixes).remainingM).toBeCloseTo(1992, 0);
});

it("follows switchbacks from one fix in 12 s", () => {
  const path = "0,0 80,0 80,15 0,15 0,30 80,30 80,45 0,45 0,60 200,60";
  const fixes = generateWalkFixes(path).filter(({ ts }) => ts % 12_000 === 0 && ts < 360_000);

  const states = simulateGuidance(createTestPlan(path), fixes);

  expect(
    max(states, ({ progressM }, index) => Math.abs(progressM - (index + 1) * 12 * WALKING_SPEED_MPS)),
  ).toBeLessThan(5);
});

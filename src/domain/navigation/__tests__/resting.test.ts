import type { Fix } from "@/domain/location/fix";
import type { Offset } from "@dev/navigation/simulate-guidance";
import { measureMotion } from "../motion";
import { applyFixes, createFixAt, createTestPlan, generateWalkFixes } from "./guidance-fixtures";

const plan = createTestPlan("0,0 80,0 80,15 0,15 0,30 80,30 80,45 0,45 0,60 80,60");

function generateZeroSpeedFixes(path: string, speedMps: number): Fix[] {
  return generateWalkFixes(path, { speedMps }).map((fix) => ({ ...fix, speedMps: 0 }));
}

function createRestFixes(offset: Offset, durationSec: number): Fix[] {
  return Array.from({ length: durationSec }, () => createFixAt(offset, { speedMps: 0 }));
}

function assignTimes(fixes: Fix[]): Fix[] {
  return fixes.map((fix, index) => ({ ...fix, ts: index * 1000 }));
}

/** The position settles 20 m before the first hairpin, and stays there for 90 s before `laterFixes`. */
function getProgressAfterRestM(laterFixes: Fix[]): number {
  const fixes = [...generateWalkFixes("0,0 63,0"), ...createRestFixes([60, 0], 90), ...laterFixes];
  const inaccurateFixes = fixes.map((fix) => ({ ...fix, hAccM: 15 }));
  return applyFixes(plan, assignTimes(inaccurateFixes)).progressM;
}

it("stays on its leg when the position drifts around a hairpin during a rest", () => {
  expect(getProgressAfterRestM(generateZeroSpeedFixes("60,0 78,0 78,15 60,15 60,0", 0.2))).toBeCloseTo(60, 0);
});

it("follows a slow walk with a reported speed around a hairpin after a rest", () => {
  expect(getProgressAfterRestM(generateWalkFixes("60,0 80,0 80,15 60,15", { speedMps: 0.4 }))).toBeCloseTo(115, 0);
});

it("follows a walk that reports a speed of 0 around a hairpin after a rest", () => {
  expect(getProgressAfterRestM(generateZeroSpeedFixes("60,0 80,0 80,15 20,15", 0.8))).toBeCloseTo(155, 0);
});

it("finds the return leg within 30 m of a rest at the point of joining", () => {
  const fixes = [
    ...generateWalkFixes("0,600 0,603"),
    ...createRestFixes([0, 600], 300),
    ...generateWalkFixes("0,600 0,570"),
  ];

  expect(applyFixes(createTestPlan("0,0 0,1000 0,0"), assignTimes(fixes)).remainingM).toBeCloseTo(570, 0);
});

it.each([0, null])("stays on the next leg when the first fix after a gap reports a speed of %p", (speedMps) => {
  const fixesBeforeGap = generateWalkFixes("0,0 25,0", { speedMps: 1 });
  const fixesAfterGap = generateWalkFixes("25,15 15,15", { speedMps: 1 }).map((fix, index) => ({
    ...fix,
    ts: fix.ts + 150_000,
    speedMps: index === 0 ? speedMps : fix.speedMps,
  }));

  expect(applyFixes(plan, [...fixesBeforeGap, ...fixesAfterGap]).progressM).toBeCloseTo(160, 0);
});

it.each([
  [10, 10],
  [11, 0],
])("counts an interval of %d s as %d s of staying still", (intervalSec, expectedSec) => {
  const fix = createFixAt([0, 0], { speedMps: 0 });

  expect(measureMotion(fix, { ...fix, ts: intervalSec * 1000 }).stationarySec).toBe(expectedSec);
});

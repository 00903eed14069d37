import type { Fix } from "@/domain/location/fix";
import { measureFixes } from "@dev/trip/measure-fixes";
import { createLeg, generateFixes } from "@dev/trip/synthetic-fixes";

function addAltitudeError(fixes: Fix[], getErrorM: (second: number) => number): Fix[] {
  return fixes.map((fix, second) => ({ ...fix, altM: (fix.altM ?? 0) + getErrorM(second) }));
}

function getOscillationM(second: number): number {
  return 4 * Math.sin((2 * Math.PI * second) / 60);
}

describe("with exact altitudes", () => {
  const levelRun = generateFixes([{ durationSec: 40, speedMps: 4 }], { vAccM: 0 });

  it.each([
    [2.9, 0],
    [3.1, 3.1],
  ])("counts a rise of %d m as %d m", (riseM, expectedM) => {
    const fixes = addAltitudeError(levelRun, (second) => (second >= 20 ? riseM : 0));

    expect(measureFixes(fixes).ascentM).toBeCloseTo(expectedM);
  });

  it("smooths over five fixes", () => {
    const fixes = addAltitudeError(levelRun, (second) => (second === 20 || second === 21 ? 10 : 0));

    expect(measureFixes(fixes).ascentM).toBeCloseTo((2 * 10) / 5);
  });

  it("counts ascent and descent separately", () => {
    const legs = [
      createLeg(500, 5, { climbM: 50 }),
      createLeg(50, 5),
      createLeg(300, 5, { climbM: -20 }),
      createLeg(50, 5),
    ];

    expect(measureFixes(generateFixes(legs, { vAccM: 0 }))).toMatchObject({
      ascentM: expect.closeTo(50),
      descentM: expect.closeTo(20),
      altMaxM: expect.closeTo(450),
      altMinM: 400,
    });
  });
});

describe.each([5, 3, null])("with an altitude that oscillates by 4 m and vAccM %s", (vAccM) => {
  it("adds under 20 m in a level hour", () => {
    const fixes = addAltitudeError(generateFixes([createLeg(5000, 5)], { vAccM }), getOscillationM);

    expect(measureFixes(fixes).ascentM).toBeLessThan(20);
  });

  it("measures a 300 m climb within 10 percent", () => {
    const fixes = addAltitudeError(generateFixes([createLeg(2000, 3, { climbM: 300 })], { vAccM }), getOscillationM);

    expect(Math.abs(measureFixes(fixes).ascentM - 300)).toBeLessThan(30);
  });
});

it.each([1, 30])("ignores a 200 m spike that lasts %d fixes", (fixCount) => {
  const isSpike = (second: number) => second >= 100 && second < 100 + fixCount;
  const fixes = addAltitudeError(generateFixes([createLeg(500, 5)]), (second) => (isSpike(second) ? 200 : 0));

  expect(measureFixes(fixes)).toMatchObject({ ascentM: 0, descentM: 0, altMaxM: 400 });
});

it("discards a wrong first altitude", () => {
  const fixes = addAltitudeError(generateFixes([createLeg(1000, 5)]), (second) => (second === 0 ? -150 : 0));

  expect(measureFixes(fixes)).toMatchObject({ ascentM: 0, altMinM: 400 });
});

it("discards a cached altitude that the phone repeats at the start", () => {
  const fixes = addAltitudeError(generateFixes([createLeg(1000, 5)]), (second) => (second < 70 ? -65 : 0));

  expect(measureFixes(fixes)).toMatchObject({ ascentM: 0, altMinM: 400 });
});

it("adds no ascent while the altitude converges during a wait at the start", () => {
  const fixes = generateFixes([{ durationSec: 120, speedMps: 0 }, createLeg(200, 5)]);

  expect(measureFixes(addAltitudeError(fixes, (second) => Math.min(0, second - 60))).ascentM).toBe(0);
});

it("adds nothing during a rest", () => {
  const rest = generateFixes([{ durationSec: 900, speedMps: 0 }]);

  expect(measureFixes(addAltitudeError(rest, (second) => 25 * Math.sin(second / 60))).ascentM).toBe(0);
});

it.each([
  ["a cable car", { durationSec: 200, speedMps: 6, climbM: 1000 }],
  ["an airliner", { durationSec: 600, speedMps: 150, climbM: 9000 }],
])("follows %s", (_vehicle, leg) => {
  const { ascentM } = measureFixes(generateFixes([leg, { ...leg, durationSec: 60, climbM: 0 }]));

  expect(ascentM).toBeCloseTo(leg.climbM, 0);
});

it("has no highest or lowest altitude when no fix has an altitude", () => {
  const trip = measureFixes(generateFixes([createLeg(100, 5)], { altM: null }));

  expect(trip).toMatchObject({ altMaxM: null, altMinM: null, altitudeProfile: [] });
});

import { range } from "d3-array";
import { measureFixes } from "@dev/trip/measure-fixes";
import { createReceiverNoise } from "@dev/trip/receiver-noise";
import { createLeg, generateFixes, type Leg } from "@dev/trip/synthetic-fixes";

const WALK = createLeg(100, 5);

function createRest(durationSec: number): Leg {
  return { durationSec, speedMps: 0 };
}

it.each([
  [9, false],
  [10, true],
])("%d s after the first slow fix, isAutoPaused is %s", (elapsedSec, expected) => {
  const fixes = generateFixes([WALK, createRest(1 + elapsedSec)]);

  expect(measureFixes(fixes, { autoPauseKmh: 1 }).isAutoPaused).toBe(expected);
});

it.each([
  [2.9, true],
  [3, false],
])("at %d km/h with a threshold of 3 km/h, isAutoPaused is %s", (speedKmh, expected) => {
  const fixes = generateFixes([{ durationSec: 30, speedMps: speedKmh / 3.6 }]);

  expect(measureFixes(fixes, { autoPauseKmh: 3 }).isAutoPaused).toBe(expected);
});

it("does not pause when auto-pause is off", () => {
  expect(measureFixes(generateFixes([WALK, createRest(60)])).state).toBe("running");
});

it("keeps the first metres and their time when it resumes", () => {
  const trip = measureFixes(generateFixes([WALK, createRest(120), WALK]), { autoPauseKmh: 1 });

  expect(trip).toMatchObject({ state: "running", distanceM: expect.closeTo(200, 0), movingMs: (72 + 11 + 72) * 1000 });
});

it("pauses only for the rest in a slow walk whose speed is reported as 0", () => {
  const legs = [{ durationSec: 600, speedMps: 0.4 }, createRest(120), { durationSec: 500, speedMps: 0.4 }];

  const trip = measureFixes(generateFixes(legs, { speedMps: 0, courseDeg: null }), { autoPauseKmh: 0.5 });

  expect(trip.points.at(-1)?.segment).toBe(1);
  expect(Math.abs(trip.distanceM - 440)).toBeLessThan(5);
});

it("stays paused through a noisy rest", () => {
  const fixes = generateFixes([WALK, createRest(900)]).map(createReceiverNoise("open", 1));

  const trip = measureFixes(fixes, { autoPauseKmh: 1 });

  expect(trip.isAutoPaused).toBe(true);
  expect(trip.points.at(-1)?.segment).toBe(0);
});

it("excludes a rest during which the platform sent no fixes", () => {
  const fixes = generateFixes([WALK, createRest(1800), WALK]);
  fixes.splice(100, 1773);

  expect(measureFixes(fixes, { autoPauseKmh: 1 }).movingMs).toBe((72 + 11 + 72) * 1000);
});

it("excludes a rest whose fixes end before the pause is due", () => {
  const fixes = generateFixes([WALK, createRest(1800), WALK]);
  fixes.splice(75, 1798);

  expect(measureFixes(fixes, { autoPauseKmh: 1 }).movingMs).toBe((72 + 11 + 72) * 1000);
});

it("keeps one segment when the first fix after the due time shows an earlier departure", () => {
  const fixes = generateFixes([WALK, createRest(5), WALK]);
  fixes.splice(78, 10);

  expect(measureFixes(fixes, { autoPauseKmh: 1 }).points.at(-1)?.segment).toBe(0);
});

describe("a departure at the fix that begins the pause", () => {
  const fixes = generateFixes([WALK, createRest(11), WALK]);
  const { points } = measureFixes(fixes, { autoPauseKmh: 1, logIntervalSec: 1 });

  it("logs each fix once", () => {
    expect(points.map((point) => point.ts)).toEqual(fixes.map((fix) => fix.ts));
  });

  it("keeps one segment", () => {
    expect(points.at(-1)?.segment).toBe(0);
  });
});

it("does not change the ascent of a climb with many rests", () => {
  const fixes = generateFixes(range(20).flatMap(() => [createLeg(50, 2, { climbM: 15 }), createRest(30)]));

  const trip = measureFixes(fixes, { autoPauseKmh: 1 });

  expect(trip.points.at(-1)?.segment).toBe(19);
  expect(Math.abs(trip.ascentM - measureFixes(fixes).ascentM)).toBeLessThan(2);
});

it("counts neither the distance nor the time of a stretch below the threshold", () => {
  const trip = measureFixes(generateFixes([WALK, createLeg(300, 1.8), WALK]), { autoPauseKmh: 3 });

  expect(trip).toMatchObject({ distanceM: expect.closeTo(200 + 11 * 0.5, 0), movingMs: (72 + 11 + 72) * 1000 });
});

it("counts the ascent of a stretch below the threshold", () => {
  const fixes = generateFixes([WALK, createLeg(300, 1.8, { climbM: 100 }), WALK]);

  expect(measureFixes(fixes, { autoPauseKmh: 3 }).ascentM).toBeCloseTo(100, 0);
});

it("drops an altitude spike that spans the departure", () => {
  const fixes = generateFixes([{ ...WALK, climbM: 5 }, createRest(30), WALK]);
  const spikedFixes = fixes.map((fix, index) => (index >= 100 && index < 110 ? { ...fix, altM: 500 + index } : fix));

  expect(measureFixes(spikedFixes, { autoPauseKmh: 1 })).toMatchObject({ ascentM: 0, altMaxM: expect.closeTo(405) });
});

it("counts no ascent while the altitude converges during a wait at the start", () => {
  const fixes = generateFixes([{ ...createRest(120), climbM: 30 }, WALK]);

  expect(measureFixes(fixes, { autoPauseKmh: 1 }).ascentM).toBe(0);
});

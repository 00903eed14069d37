import { pairs, sum } from "d3-array";
import { getDistanceM } from "@/domain/geo/coordinates";
import { measureFixes } from "@dev/trip/measure-fixes";
import { createLeg, generateFixes, START_TIME_MS } from "@dev/trip/synthetic-fixes";

it.each([
  [1, 61],
  [5, 13],
  [30, 3],
])("with logIntervalSec %d, logs %d points in a minute", (logIntervalSec, expectedCount) => {
  const fixes = generateFixes([{ durationSec: 60, speedMps: 1.4 }]);

  expect(measureFixes(fixes, { logIntervalSec }).points).toHaveLength(expectedCount);
});

it("does not skip a fix that comes a millisecond early", () => {
  const fixes = generateFixes([{ durationSec: 60, speedMps: 1.4 }]).map((fix, index) => ({
    ...fix,
    ts: START_TIME_MS + index * 999,
  }));

  expect(measureFixes(fixes, { logIntervalSec: 1 }).points).toHaveLength(61);
});

it.each([2, 4, 4.6, 5])("logs a line whose length is within 1 percent of the total at %d km/h", (speedKmh) => {
  const { points, distanceM } = measureFixes(generateFixes([createLeg(1000, speedKmh)]));

  expect(Math.abs(sum(pairs(points, getDistanceM)) - distanceM)).toBeLessThan(10);
});

it("measures a zigzag the same at every logging interval", () => {
  const legs = Array.from({ length: 20 }, (_, index) => createLeg(20, 5, { courseDeg: index % 2 ? 315 : 45 }));
  const fixes = generateFixes(legs);

  expect(measureFixes(fixes, { logIntervalSec: 30 }).distanceM).toBe(
    measureFixes(fixes, { logIntervalSec: 1 }).distanceM,
  );
});

it("keeps speed, accuracy and running totals in each point", () => {
  const { points } = measureFixes(generateFixes([{ durationSec: 10, speedMps: 2 }], { hAccM: 4, vAccM: 6 }));

  expect(points.at(-1)).toMatchObject({
    seq: 2,
    speedMps: 2,
    hAccM: 4,
    vAccM: 6,
    movingMs: 10_000,
    distanceM: expect.closeTo(20),
  });
});

it("measures without logging", () => {
  const trip = measureFixes(generateFixes([createLeg(100, 5)]), { loggingEnabled: false });

  expect(trip).toMatchObject({ points: [], activeTraceId: null, distanceM: expect.closeTo(100) });
});

import { pairs, sum } from "d3-array";
import { getDistanceM, offsetCoordinates } from "@/domain/geo/coordinates";
import type { TracePoint } from "@/domain/traces/trace";
import { measureFixes } from "@dev/trip/measure-fixes";
import { createReceiverNoise } from "@dev/trip/receiver-noise";
import { createLeg, generateFixes, ORIGIN, START_TIME_MS } from "@dev/trip/synthetic-fixes";
import { fc } from "@test/seeded-properties";
import { createTraceMeter, type UnmeasuredPoint } from "../trace-meter";

function createPoint(
  northM: number,
  timeSec: number | null,
  overrides: Partial<UnmeasuredPoint> = {},
): UnmeasuredPoint {
  const ts = timeSec === null ? null : START_TIME_MS + timeSec * 1000;
  const unknownValues = { altM: null, speedMps: null, hAccM: null, vAccM: null };
  return { ...offsetCoordinates(ORIGIN, northM, 0), ...unknownValues, segment: 0, ts, ...overrides };
}

function measurePoints(inputPoints: UnmeasuredPoint[]) {
  const points: TracePoint[] = [];
  const meter = createTraceMeter((point) => points.push(point));
  inputPoints.forEach(meter.addPoint);
  return { ...meter.finishTrace(), points };
}

it("gives the same totals as the live trip for the same fixes", () => {
  const fixes = generateFixes([createLeg(1000, 4, { climbM: 120 })])
    .map(createReceiverNoise("open", 1))
    .map((fix) => ({ ...fix, courseDeg: null, segment: 0 }));
  const { distanceM, ascentM, descentM, maxSpeedMps, movingMs } = measureFixes(fixes);

  expect(measurePoints(fixes)).toMatchObject({ distanceM, ascentM, descentM, maxSpeedMps, durationMs: movingMs });
});

it.each([null, 0])("measures the geometric length of any line whose times are all %s", (timeSec) => {
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.nat(30), fc.nat(359))), (offsets) => {
      const points = offsets.map((offset) => createPoint(0, timeSec, offsetCoordinates(ORIGIN, ...offset)));

      expect(measurePoints(points).distanceM).toBeCloseTo(sum(pairs(points, getDistanceM)));
    }),
  );
});

it("has no duration or speed without times", () => {
  expect(measurePoints([createPoint(0, null), createPoint(500, null)])).toMatchObject({
    durationMs: null,
    maxSpeedMps: 0,
  });
});

it("does not smooth away the summit of a planned route", () => {
  const points = [100, 500, 200].map((altM, index) => createPoint(index * 2000, null, { altM }));

  expect(measurePoints(points)).toMatchObject({ ascentM: 400, descentM: 300, altMaxM: 500 });
});

it("takes no speed from the times at which a route was drawn", () => {
  const points = [0, 1, 2, 3].map((index) => createPoint(index * 5000, index * 6));

  expect(measurePoints(points)).toMatchObject({ distanceM: expect.closeTo(15_000), maxSpeedMps: 0 });
});

it("counts neither distance nor time between segments", () => {
  const secondSegment = [createPoint(900, 600, { segment: 1 }), createPoint(1000, 660, { segment: 1 })];

  const totals = measurePoints([createPoint(0, 0), createPoint(100, 60), ...secondSegment]);

  expect(totals).toMatchObject({ distanceM: expect.closeTo(200), durationMs: 120_000 });
});

it("emits every point with its running totals", () => {
  const { points } = measurePoints([createPoint(0, 0), createPoint(100, 60), createPoint(250, 180)]);

  expect(points).toMatchObject([
    { seq: 0, distanceM: 0, movingMs: 0 },
    { seq: 1, distanceM: expect.closeTo(100), movingMs: 60_000 },
    { seq: 2, distanceM: expect.closeTo(250), movingMs: 180_000 },
  ]);
});

it("keeps a position outlier as a point but not as distance", () => {
  const totals = measurePoints([createPoint(0, 0), createPoint(9000, 5), createPoint(11, 10)]);

  expect(totals).toMatchObject({ pointCount: 3, distanceM: expect.closeTo(11) });
});

it.each([-6e10, 6e10])("ignores a single time that is %d s off", (corruptTimeSec) => {
  expect(measurePoints([createPoint(0, 0), createPoint(1, corruptTimeSec), createPoint(2, 2)]).durationMs).toBe(2000);
});

it("keeps counting after the clock was set back", () => {
  const points = [0, 60, -540, -480].map((timeSec, index) => createPoint(index * 50, timeSec));

  expect(measurePoints(points).durationMs).toBe(120_000);
});

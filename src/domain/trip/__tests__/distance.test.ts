import { randomLcg } from "d3-random";
import { offsetCoordinates } from "@/domain/geo/coordinates";
import type { Fix } from "@/domain/location/fix";
import { measureFixes } from "@dev/trip/measure-fixes";
import { createFix, createLeg, generateFixes, ORIGIN, START_TIME_MS } from "@dev/trip/synthetic-fixes";
import { getRelativeError } from "@test/relative-error";

const RECEIVERS: [string, Partial<Fix>][] = [
  ["speed and course", {}],
  ["no course", { courseDeg: null }],
  ["no speed", { speedMps: null, courseDeg: null }],
  ["a speed stuck at 0", { speedMps: 0, courseDeg: null }],
];

function createFixesAt(positions: [lat: number, lon: number][], intervalMs: number): Fix[] {
  return positions.map(([lat, lon], index) => createFix({ lat, lon, ts: START_TIME_MS + index * intervalMs }));
}

describe.each(RECEIVERS)("an exact 1 km walk with %s", (_name, overrides) => {
  it.each([1.5, 2, 4, 4.6, 5, 6])("is within 0.5 percent at %d km/h", (speedKmh) => {
    const { distanceM } = measureFixes(generateFixes([createLeg(1000, speedKmh)], overrides));

    expect(getRelativeError(distanceM, 1000)).toBeLessThan(0.005);
  });
});

describe.each(RECEIVERS.slice(0, 3))("a vehicle with %s", (_name, overrides) => {
  it.each([
    ["bicycle", 7],
    ["train", 80],
    ["airliner", 250],
  ])("is measured within 0.2 percent from standstill: %s", (_vehicle, cruiseSpeedMps) => {
    const legs = Array.from({ length: 600 }, (_, second) => ({
      durationSec: 1,
      speedMps: Math.min(second, cruiseSpeedMps),
      courseDeg: second / 10,
    }));
    const expectedM = legs.reduce((sumM, leg) => sumM + leg.speedMps, 0);

    expect(getRelativeError(measureFixes(generateFixes(legs, overrides)).distanceM, expectedM)).toBeLessThan(0.002);
  });
});

it.each([2, 5, 30, 120])("measures the same walk with one fix every %d s", (intervalSec) => {
  const fixes = generateFixes([createLeg(1000, 5)]).filter((_, index) => index % intervalSec === 0);

  expect(measureFixes(fixes).distanceM).toBeCloseTo(1000, 0);
});

it.each([
  [2.99, 0],
  [3.01, 3.01],
])("counts a single step of %d m as %d m", (stepM, expectedM) => {
  expect(measureFixes(generateFixes([{ durationSec: 1, speedMps: stepM }])).distanceM).toBeCloseTo(expectedM);
});

it("follows switchbacks", () => {
  const legs = Array.from({ length: 20 }, (_, index) => createLeg(41, 3, { courseDeg: index % 2 ? 285 : 75 }));

  expect(getRelativeError(measureFixes(generateFixes(legs)).distanceM, 820)).toBeLessThan(0.04);
});

it.each([0, null])("adds nothing within 4 m of one point when speedMps is %s", (speedMps) => {
  const getUniform = randomLcg(0.5);
  const fixes = generateFixes([{ durationSec: 1800, speedMps: 0 }], { speedMps }).map((fix) => ({
    ...fix,
    ...offsetCoordinates(ORIGIN, 4 * getUniform(), 360 * getUniform()),
  }));

  expect(measureFixes(fixes).distanceM).toBe(0);
});

it.each([
  [120, 12],
  [121, 0],
])("without a reported speed, counts a 12 m displacement after %d s as %d m", (elapsedSec, expectedM) => {
  const fixes = generateFixes([{ durationSec: elapsedSec, speedMps: 12 / elapsedSec }], {
    speedMps: null,
    courseDeg: null,
  });

  expect(measureFixes(fixes.filter((_, second) => second % elapsedSec === 0)).distanceM).toBeCloseTo(expectedM);
});

it("adds nothing while a receiver that has just started converges", () => {
  const fixes = generateFixes([{ durationSec: 60, speedMps: 0 }]).map((fix, second) =>
    second < 5 ? { ...fix, ...offsetCoordinates(fix, 35, 0), hAccM: 40 } : fix,
  );

  expect(measureFixes(fixes).distanceM).toBe(0);
});

it("adds no drift when one fix of a rest reports a walking speed", () => {
  const fixes = generateFixes([{ durationSec: 100, speedMps: 0.08 }], { speedMps: 0 });

  expect(measureFixes(fixes.map((fix, second) => (second === 90 ? { ...fix, speedMps: 1 } : fix))).distanceM).toBe(0);
});

it("counts a tunnel as a straight line", () => {
  const fixes = generateFixes([createLeg(500, 5), { durationSec: 300, speedMps: 400 / 300 }, createLeg(500, 5)]);
  fixes.splice(361, 299);

  expect(measureFixes(fixes).distanceM).toBeCloseTo(1400, 0);
});

it("counts an underground ride between two walks", () => {
  const fixes = generateFixes([createLeg(100, 5), { durationSec: 600, speedMps: 15 }, createLeg(100, 5)]);
  fixes.splice(73, 600);

  expect(measureFixes(fixes)).toMatchObject({ distanceM: expect.closeTo(9200, 0), maxSpeedMps: expect.closeTo(15, 0) });
});

it("takes the short way across the antimeridian", () => {
  const fixes = [createFix({ lat: 0, lon: 179.999 }), createFix({ lat: 0, lon: -179.999, ts: START_TIME_MS + 60_000 })];

  expect(measureFixes(fixes).distanceM).toBeCloseTo(222.6, 0);
});

describe.each<[string, [number, number]]>([
  ["(0, 0)", [0, 0]],
  ["another continent", [10, 10]],
])("a wrong position at %s", (_name, wrongPosition) => {
  const from: [number, number] = [68.4, 23.6];
  const to: [number, number] = [68.4001, 23.6];

  it.each([
    ["between two good fixes", [from, wrongPosition, to]],
    ["before two good fixes", [wrongPosition, from, to]],
  ])("adds no distance or speed %s", (_order, positions) => {
    const trip = measureFixes(createFixesAt(positions, 5000));

    expect(trip.distanceM).toBeCloseTo(11.1, 0);
    expect(trip.maxSpeedMps).toBeLessThan(3);
  });
});

it.each([1, 5])("ignores a 60 m jump that lasts %d fixes", (fixCount) => {
  const fixes = generateFixes([createLeg(200, 5)]).map((fix, index) =>
    index >= 50 && index < 50 + fixCount ? { ...fix, ...offsetCoordinates(fix, 60, 90) } : fix,
  );

  expect(measureFixes(fixes).distanceM).toBeCloseTo(200, 0);
});

it("keeps measuring after a lasting jump that nobody could have travelled", () => {
  const fixes = generateFixes([createLeg(1000, 5)]).map((fix, index) =>
    index >= 100 ? { ...fix, ...offsetCoordinates(fix, 50_000, 0) } : fix,
  );

  expect(getRelativeError(measureFixes(fixes).distanceM, 1000)).toBeLessThan(0.01);
});

it("without a reported speed, does not take a slow walk with an hAccM of 50 for a rest", () => {
  const fixes = generateFixes([createLeg(150, 2)], { speedMps: null, courseDeg: null, hAccM: 50 });

  expect(measureFixes(fixes).distanceM).toBeGreaterThanOrEqual(100);
});

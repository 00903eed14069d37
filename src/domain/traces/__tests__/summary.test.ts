import { sum } from "d3-array";
import {
  createStraightPath,
  type GeneratedTrace,
  generateWalk,
  measureWalk,
  type WalkOptions,
} from "@dev/traces/generate-trace";
import { fc } from "@test/seeded-properties";
import { findNearestSample, listProfileQuantities } from "../profile";
import { createSummaryBuilder, type TraceSummary } from "../summary";

function summarizeTrace({ trace, points }: GeneratedTrace): TraceSummary {
  const [firstPoint, lastPoint] = [points[0], points.at(-1)];
  if (!firstPoint || !lastPoint) throw new RangeError("points must not be empty");
  const builder = createSummaryBuilder(trace, { firstPoint, lastPoint });
  builder.addPoints(points);
  return builder.getSummary();
}

function createWalk(distanceM: number, options: WalkOptions = {}): GeneratedTrace {
  return measureWalk(generateWalk({ path: createStraightPath(distanceM), ...options }), "walk");
}

describe("splits", () => {
  it.each([
    ["km", [1000, 1000, 1000, 1000]],
    ["mi", [1609, 1609, 781]],
    ["nmi", [1852, 1852, 296]],
  ] as const)("divide 4 km by the %s", (unit, expectedDistancesM) => {
    const { splits } = summarizeTrace(createWalk(4000));

    expect(splits[unit].map((split) => Math.round(split.distanceM))).toEqual(expectedDistancesM);
  });

  it("interpolate the time at a boundary between two points", () => {
    const { splits } = summarizeTrace(createWalk(2400, { intervalSec: 600, getSpeedMps: () => 2 }));

    expect(splits.km.map((split) => split.movingMs)).toEqual([500_000, 500_000, expect.any(Number)]);
  });

  it.each([
    [2009, 2],
    [2011, 3],
  ])("of %d m number %d, because a remainder under 10 m joins the last one", (distanceM, expectedCount) => {
    expect(summarizeTrace(createWalk(distanceM, { startTimeMs: null })).splits.km).toHaveLength(expectedCount);
  });

  it.each([
    [99_900, 1000],
    [100_100, 2000],
    [1_200_000, 20_000],
  ])("of %d m are %d m long", (distanceM, expectedLengthM) => {
    const { splits } = summarizeTrace(createWalk(distanceM, { intervalSec: 3600 }));

    expect(splits.km[0]?.distanceM).toBe(expectedLengthM);
  });

  it("count the wait for the first fix in the first split", () => {
    const { trace, points } = createWalk(2500, { getSpeedMps: () => 2 });

    const { splits } = summarizeTrace({
      trace: { ...trace, durationMs: (trace.durationMs ?? 0) + 30_000 },
      points: points.map((point) => ({ ...point, movingMs: point.movingMs + 30_000 })),
    });

    expect(splits.km[0]?.movingMs).toBe(530_000);
  });

  it("number at most 100 when the running distance is too large to be incremented", () => {
    const { trace, points } = createWalk(100);

    const { splits } = summarizeTrace({ trace, points: points.map((point) => ({ ...point, distanceM: 1e20 })) });

    expect(splits.km.length).toBeLessThanOrEqual(100);
  });

  it("add up to the trace's totals", () => {
    fc.assert(
      fc.property(fc.integer({ min: 20, max: 9000 }), fc.integer({ min: 20, max: 900 }), (distanceM, intervalSec) => {
        const walk = createWalk(distanceM, { intervalSec, getAltitudeM: (_, alongM) => 60 * Math.sin(alongM / 400) });

        const splits = summarizeTrace(walk).splits.mi;

        expect(sum(splits, (split) => split.distanceM)).toBeCloseTo(walk.trace.distanceM);
        expect(sum(splits, (split) => split.movingMs)).toBe(walk.trace.durationMs);
        expect(sum(splits, (split) => split.ascentM)).toBeCloseTo(walk.trace.ascentM);
        expect(sum(splits, (split) => split.descentM)).toBeCloseTo(walk.trace.descentM);
      }),
    );
  });
});

describe("the profile", () => {
  const walkThenBus = { getSpeedMps: (distanceM: number) => (distanceM < 5000 ? 1.4 : 20) };

  it("spans the whole distance", () => {
    const walk = createWalk(3000);

    const { profile } = summarizeTrace(walk);

    expect([profile[0]?.distanceM, profile.at(-1)?.distanceM]).toEqual([0, walk.trace.distanceM]);
  });

  it("has at most 400 samples between its ends", () => {
    const { profile } = summarizeTrace(createWalk(30_000, { ...walkThenBus, intervalSec: 1 }));

    expect(profile.length).toBeLessThanOrEqual(402);
  });

  it("keeps detail in a walk that is followed by a ride 20 times as long", () => {
    const { profile } = summarizeTrace(createWalk(105_000, walkThenBus));

    expect(profile.filter((sample) => sample.distanceM < 5000).length).toBeGreaterThan(50);
  });

  it.each([
    [2000, 1.4],
    [8000, 20],
  ])("gives the speed at %d m as %d m/s", (distanceM, expectedSpeedMps) => {
    const { profile } = summarizeTrace(createWalk(10_000, walkThenBus));

    expect(findNearestSample(profile, distanceM)?.speedMps).toBeCloseTo(expectedSpeedMps);
  });

  it("leaves out an altitude spike that the trace's extremes exclude", () => {
    const walk = generateWalk().map((point, index) => (index === 70 ? { ...point, altM: -9999 } : point));

    const { profile } = summarizeTrace(measureWalk(walk, "walk"));

    expect(profile.find((sample) => sample.seq === 70)?.altM).toBeNull();
  });

  it("has no speed without times", () => {
    expect(listProfileQuantities(summarizeTrace(createWalk(500, { startTimeMs: null })).profile)).toEqual(["altM"]);
  });

  it("has no altitude without altitudes", () => {
    const { profile } = summarizeTrace(createWalk(500, { getAltitudeM: () => null }));

    expect(listProfileQuantities(profile)).toEqual(["speedMps"]);
  });

  it("has nothing to draw for a trace that never moved", () => {
    expect(listProfileQuantities(summarizeTrace(createWalk(0)).profile)).toEqual([]);
  });
});

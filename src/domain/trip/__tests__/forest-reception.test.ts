import { median, range } from "d3-array";
import { FOREST_WALKS, measureForestErrors } from "@dev/trip/forest-walks";
import { measureFixes } from "@dev/trip/measure-fixes";
import { createReceiverNoise } from "@dev/trip/receiver-noise";
import { generateFixes } from "@dev/trip/synthetic-fixes";

const SEED_COUNT = 20;

describe("the 95th percentile of error under forest reception", () => {
  it("is within 4 percent on a straight 1 km walk", () => {
    expect(measureForestErrors(FOREST_WALKS.straight, SEED_COUNT).distanceM).toBeLessThan(40);
  });

  it("is within 12 percent of the distance on a climb at 1.5 km/h", () => {
    expect(measureForestErrors(FOREST_WALKS.slowClimb, SEED_COUNT).distanceM).toBeLessThan(0.12 * 1000);
  });

  it("is within 8 percent of the ascent on a climb at 1.5 km/h", () => {
    expect(measureForestErrors(FOREST_WALKS.slowClimb, SEED_COUNT).ascentM).toBeLessThan(0.08 * 350);
  });

  it("is within 25 m in a 30-minute rest", () => {
    expect(measureForestErrors(FOREST_WALKS.rest, SEED_COUNT).distanceM).toBeLessThan(25);
  });
});

it("adds nothing in most 30-minute forest rests without a reported speed", () => {
  const exactFixes = generateFixes([FOREST_WALKS.rest]);

  const distancesM = range(1, SEED_COUNT + 1).map((seed) => {
    const fixes = exactFixes.map(createReceiverNoise("forest", seed));
    return measureFixes(fixes.map((fix) => ({ ...fix, speedMps: null, courseDeg: null }))).distanceM;
  });

  expect(median(distancesM)).toBe(0);
});

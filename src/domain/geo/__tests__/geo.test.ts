import { normalizeSignedAngleDeg } from "@/domain/geo/angles";
import { getLineBounds } from "@/domain/geo/bounds";
import { getDistanceM, offsetCoordinates } from "@/domain/geo/coordinates";
import { projectToPlane, unprojectFromPlane } from "@/domain/geo/local-plane";
import { fc } from "@test/seeded-properties";

const originArbitrary = fc.record({ lat: fc.integer({ min: -80, max: 80 }), lon: fc.integer({ min: -180, max: 180 }) });
const bearingArbitrary = fc.integer({ min: 0, max: 359 });
const WEST_OF_ANTIMERIDIAN = { lat: 0, lon: 179.999 };
const EAST_OF_ANTIMERIDIAN = { lat: 0, lon: -179.999 };

it("measures a step of a fraction of a metre without rounding", () => {
  fc.assert(
    fc.property(originArbitrary, bearingArbitrary, (origin, bearingDeg) => {
      expect(getDistanceM(origin, offsetCoordinates(origin, 0.42, bearingDeg))).toBeCloseTo(0.42, 4);
    }),
  );
});

it("measures the short way across the antimeridian", () => {
  expect(getDistanceM(WEST_OF_ANTIMERIDIAN, EAST_OF_ANTIMERIDIAN)).toBeCloseTo(222.6, 1);
});

it("gives local bounds to a line across the antimeridian", () => {
  expect(getLineBounds([WEST_OF_ANTIMERIDIAN, EAST_OF_ANTIMERIDIAN])).toEqual([
    179.999,
    0,
    expect.closeTo(180.001, 6),
    0,
  ]);
});

it("restores a projected point", () => {
  fc.assert(
    fc.property(originArbitrary, bearingArbitrary, (origin, bearingDeg) => {
      const point = offsetCoordinates(origin, 500, bearingDeg);

      expect(getDistanceM(point, unprojectFromPlane(origin, projectToPlane(origin, point)))).toBeLessThan(0.001);
    }),
  );
});

it.each([
  [180, -180],
  [-180, -180],
  [350, -10],
  [-350, 10],
])("normalises the angle %d to %d", (angleDeg, expectedDeg) => {
  expect(normalizeSignedAngleDeg(angleDeg)).toBe(expectedDeg);
});

import { fc } from "@test/seeded-properties";
import { getMetresPerPixel } from "../camera";
import { getScaleBar } from "../scale-bar";

it("has 1.19 m per pixel at zoom 15 and latitude 60°", () => {
  expect(getMetresPerPixel(60, 15)).toBeCloseTo(1.194, 3);
});

it.each([
  ["kmh", 2.5, { length: 200, unit: "m", width: 80 }],
  ["kmh", 10, { length: 1, unit: "km", width: 100 }],
  ["mph", 2, { length: 500, unit: "ft", width: 76.2 }],
  ["mph", 40, { length: 2, unit: "mi", width: 80.4672 }],
  ["knots", 20, { length: 1, unit: "nmi", width: 92.6 }],
] as const)("follows the speed unit %s at %f m per pixel", (speedUnit, metresPerPixel, expected) => {
  expect(getScaleBar(metresPerPixel, speedUnit)).toEqual({ ...expected, width: expect.closeTo(expected.width) });
});

it("is between 40 and 100 pixels wide at any scale", () => {
  const scaleArbitrary = fc.double({ min: 0.01, max: 40_000, noNaN: true });
  fc.assert(
    fc.property(scaleArbitrary, fc.constantFrom("kmh", "mph", "knots"), (scale, speedUnit) => {
      const width = Math.round(getScaleBar(scale, speedUnit).width);

      expect(width).toBeGreaterThanOrEqual(40);
      expect(width).toBeLessThanOrEqual(100);
    }),
  );
});

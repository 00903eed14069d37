import type { Bounds } from "@/domain/geo/bounds";
import { fc } from "@test/seeded-properties";
import { getWaypointArea } from "../map-area";

const degreesArbitrary = (min: number, max: number) => fc.double({ min, max, noNaN: true });

const boundsArbitrary = fc
  .tuple(degreesArbitrary(-200, 180), degreesArbitrary(-85, 0), degreesArbitrary(0, 360), degreesArbitrary(0, 85))
  .map(([west, south, widthDeg, heightDeg]): Bounds => [west, south, west + widthDeg, south + heightDeg]);

it("leaves a margin on every side of the visible bounds", () => {
  fc.assert(
    fc.property(boundsArbitrary, (bounds) => {
      const [west, south, east, north] = getWaypointArea(bounds);

      expect(Math.min(bounds[0] - west, bounds[1] - south, east - bounds[2], north - bounds[3])).toBeGreaterThan(0);
    }),
  );
});

it("is unchanged when the map moves by a few metres", () => {
  expect(getWaypointArea([24.9301, 60.1601, 24.9501, 60.1751])).toEqual(getWaypointArea([24.93, 60.16, 24.95, 60.175]));
});

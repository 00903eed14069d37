import { getPosition } from "suncalc";
import { findDarknessWarning, getDaylight, isDarkAt } from "@/domain/daylight/daylight";
import { fc } from "@test/seeded-properties";

const HELSINKI = { lat: 60.17, lon: 24.94 };
const UTSJOKI = { lat: 69.91, lon: 27.03 };

/** Matches a time within 2 minutes of `isoTime`. */
function createTimeMatcher(isoTime: string) {
  return expect.closeTo(Date.parse(isoTime), -Math.log10(4 * 60_000));
}

it("ends Helsinki's longest day at 22:50", () => {
  expect(getDaylight(HELSINKI, Date.parse("2026-06-21T12:00+03:00"))).toEqual({
    state: "day",
    endsAt: createTimeMatcher("2026-06-21T22:50+03:00"),
  });
});

it("gives the next morning's sunrise after sunset", () => {
  expect(getDaylight(HELSINKI, Date.parse("2026-12-21T18:00+02:00"))).toEqual({
    state: "night",
    endsAt: createTimeMatcher("2026-12-22T09:24+02:00"),
  });
});

it("reports polar day at midnight", () => {
  expect(getDaylight(UTSJOKI, Date.parse("2026-06-21T00:00+03:00"))).toEqual({ state: "polarDay" });
});

it("reports polar night at noon", () => {
  expect(getDaylight(UTSJOKI, Date.parse("2026-12-21T12:00+02:00"))).toEqual({ state: "polarNight" });
});

it.each([
  ["2026-06-21T22:30+03:00", null],
  ["2026-06-21T23:30+03:00", "afterDark"],
  ["2026-06-22T05:00+03:00", "sunsetBeforeArrival"],
])("gives a midsummer evening's walk that arrives at %s the warning %s", (arrivalTime, expectedWarning) => {
  const timeMs = Date.parse("2026-06-21T21:00+03:00");

  expect(findDarknessWarning(HELSINKI, timeMs, Date.parse(arrivalTime))).toBe(expectedWarning);
});

it("agrees with the sun's altitude wherever the sun is not at the horizon", () => {
  const coordinatesArbitrary = fc.record({
    lat: fc.integer({ min: -89, max: 89 }),
    lon: fc.integer({ min: -180, max: 180 }),
  });
  const timeArbitrary = fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2027, 0) });
  fc.assert(
    fc.property(coordinatesArbitrary, timeArbitrary, (coordinates, timeMs) => {
      const { altitude } = getPosition(new Date(timeMs), coordinates.lat, coordinates.lon);
      fc.pre(Math.abs(altitude) > 0.5);

      expect(isDarkAt(coordinates, timeMs)).toBe(altitude < 0);
    }),
    { numRuns: 3000 },
  );
});

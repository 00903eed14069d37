import { measureFixes } from "@dev/trip/measure-fixes";
import { createLeg, generateFixes } from "@dev/trip/synthetic-fixes";
import { convertPosition, type ReportedPosition } from "../convert-position";

const POSITION: ReportedPosition = {
  coordinates: { latitude: 68.07, longitude: 24.08 },
  timestamp: 1000,
  horizontalAccuracy: 4,
};

it("converts a complete position", () => {
  const position = { ...POSITION, altitude: 840, mslAltitude: 809, speed: 1.4, heading: 87, verticalAccuracy: 6 };

  expect(convertPosition(position)).toEqual({
    lat: 68.07,
    lon: 24.08,
    altM: 809,
    speedMps: 1.4,
    courseDeg: 87,
    hAccM: 4,
    vAccM: 6,
    ts: 1000,
  });
});

it("rounds the timestamp to a millisecond", () => {
  expect(convertPosition({ ...POSITION, timestamp: 1000.6 })?.ts).toBe(1001);
});

it("reads omitted fields as null", () => {
  expect(convertPosition(POSITION)).toMatchObject({ altM: null, speedMps: null, courseDeg: null, vAccM: null });
});

it("returns null for a position without horizontal accuracy", () => {
  expect(convertPosition({ ...POSITION, horizontalAccuracy: null })).toBeNull();
});

describe("when positions with and without mslAltitude alternate", () => {
  function measureLevelWalk() {
    const fixes = generateFixes([createLeg(300, 5)]).flatMap(({ lat, lon, ts }, index) => {
      const mslAltitude = index % 60 < 30 ? 809 : null;
      const coordinates = { latitude: lat, longitude: lon };
      return convertPosition({ ...POSITION, coordinates, timestamp: ts, altitude: 834.2, mslAltitude }) ?? [];
    });
    return measureFixes(fixes);
  }

  it("converts both to the same altitude", () => {
    expect(measureLevelWalk()).toMatchObject({ altMinM: expect.closeTo(809, 0), altMaxM: expect.closeTo(809, 0) });
  });

  it("adds no ascent", () => {
    expect(measureLevelWalk().ascentM).toBe(0);
  });
});

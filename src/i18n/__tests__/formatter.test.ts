import { createTestFormatter } from "./create-test-formatter";

it.each([
  ["kmh", "36.0 km/h"],
  ["mph", "22.4 mph"],
  ["knots", "19.4 kn"],
  ["mps", "10.0 m/s"],
] as const)("converts speed to %s", (speedUnit, expectedText) => {
  expect(createTestFormatter({ speedUnit }).formatSpeed(10).text).toBe(expectedText);
});

it.each([
  ["kmh", "10.00 km"],
  ["mph", "6.21 mi"],
  ["knots", "5.40 NM"],
  ["mps", "10.00 km"],
] as const)("chooses the distance unit for %s", (speedUnit, expectedText) => {
  expect(createTestFormatter({ speedUnit }).formatDistance(10_000).text).toBe(expectedText);
});

it("converts altitude to feet", () => {
  expect(createTestFormatter({ altitudeUnit: "ft" }).formatAltitude(2108).text).toBe("6,916 ft");
});

it("never writes a negative zero", () => {
  expect(createTestFormatter().formatAltitude(-0.2).text).toBe("0 m");
});

it("uses the decimal comma in Finnish", () => {
  expect(createTestFormatter({ locale: "fi-FI" }).formatDistance(12_840).text).toBe("12,84 km");
});

it.each([
  [82, "80 m"],
  [994, "990 m"],
  [996, "1.0 km"],
  [130_400, "130 km"],
])("rounds a distance of %d m to %s", (distanceM, expectedText) => {
  expect(createTestFormatter().formatRoundedDistance(distanceM).text).toBe(expectedText);
});

it("writes a course just short of north as 0°", () => {
  expect(createTestFormatter().formatCourse(359.7).text).toBe("0°");
});

it.each([
  [11, "N"],
  [12, "NNE"],
  [142, "SE"],
  [350, "N"],
])("names the course %d° as %s", (courseDeg, expectedText) => {
  expect(createTestFormatter({ courseUnit: "compassPoints" }).formatCourse(courseDeg).text).toBe(expectedText);
});

it("does not wrap a duration at 24 hours", () => {
  expect(createTestFormatter().formatDuration(120 * 3_600_000 + 61_000).text).toBe("120:01:01");
});

it("has no pace at a standstill", () => {
  expect(createTestFormatter().formatPace(0).value).toBe("—");
});

it("follows the device's 24-hour setting over its locale", () => {
  const formatter = createTestFormatter({ locale: "en-US", uses24HourClock: true });

  expect(formatter.formatTime(new Date(2026, 8, 12, 19, 48).getTime())).toBe("19:48");
});

it("never rounds unfinished work up to 100%", () => {
  expect(createTestFormatter().formatPercentage(0.999)).toBe("99%");
});

it.each([
  [59_999, "59 s"],
  [60_000, "1 min"],
  [3_599_999, "59 min"],
  [3_900_000, "1:05 h"],
])("formats an age of %i ms as %s", (ageMs, expectedText) => {
  expect(createTestFormatter().formatAge(ageMs).text).toBe(expectedText);
});

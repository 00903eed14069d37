import { formatCoordinates } from "@/domain/coordinates/format-coordinates";
import { HELSINKI, TORRES_DEL_PAINE } from "./sample-coordinates";

it.each([
  ["decimalDegrees", "60.16990° N, 24.93840° E"],
  ["degreesMinutes", "60° 10.194′ N, 24° 56.304′ E"],
  ["degreesMinutesSeconds", "60° 10′ 11.6″ N, 24° 56′ 18.2″ E"],
  ["mgrs", "35V LG 85611 72118"],
] as const)("writes %s", (format, expectedText) => {
  expect(formatCoordinates(HELSINKI, format).text).toBe(expectedText);
});

// The expected values are from PROJ's cs2cs.
it.each([
  ["Helsinki", HELSINKI, "35V 385611 E 6672118 N"],
  ["Bergen, in the widened zone 32", { lat: 60.39299, lon: 5.32415 }, "32V 297477 E 6700830 N"],
  ["Longyearbyen", { lat: 78.2232, lon: 15.6267 }, "33X 514279 E 8683355 N"],
  ["Torres del Paine", TORRES_DEL_PAINE, "18F 611930 E 4355383 N"],
])("agrees with PROJ on the UTM position of %s", (_place, coordinates, expectedText) => {
  expect(formatCoordinates(coordinates, "utm").text).toBe(expectedText);
});

it("agrees with PROJ on ETRS-TM35FIN far from its central meridian", () => {
  expect(formatCoordinates({ lat: 69.06, lon: 20.5486 }, "tm35fin").text).toBe("N 7674579 E 243090");
});

it("writes the southern and western hemispheres as letters", () => {
  expect(formatCoordinates(TORRES_DEL_PAINE, "decimalDegrees").text).toBe("50.94230° S, 73.40680° W");
});

it("carries rounded seconds into the degrees", () => {
  expect(formatCoordinates({ lat: 59.999999, lon: 0 }, "degreesMinutesSeconds").lines[0]).toBe("60° 00′ 00.0″ N");
});

it.each([
  ["tm35fin", TORRES_DEL_PAINE],
  ["utm", { lat: 89, lon: 10 }],
  ["mgrs", { lat: -85, lon: 10 }],
] as const)("falls back to decimal degrees outside the area of %s", (format, coordinates) => {
  expect(formatCoordinates(coordinates, format).format).toBe("decimalDegrees");
});

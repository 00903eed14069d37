import { catchError, readPoint } from "./read-gpx";

const POSITION = 'lat="68.1" lon="24.1"';

describe("coordinates", () => {
  it.each([
    ['lat="90" lon="-180"', 90, -180],
    ['lat="-90" lon="180"', -90, -180],
    ["lon='5e-7'\n lat=' +68.5 '", 68.5, 0.0000005],
    ['lat="68,4123" lon="−23,5"', 68.4123, -23.5],
  ])("reads %j", (attributes, lat, lon) => {
    expect(readPoint(attributes)).toMatchObject({ lat, lon });
  });

  it.each([
    ['lat="90.0001" lon="0"', "invalidLatitude", "90.0001"],
    ['lat="0" lon="-180.0001"', "invalidLongitude", "-180.0001"],
    ['lat="68.4N" lon="24"', "invalidLatitude", "68.4N"],
    ['lat="NaN" lon="24"', "invalidLatitude", "NaN"],
    ['lat="68,412,3" lon="24"', "invalidLatitude", "68,412,3"],
    ['lat=" " lon="24"', "missingCoordinate", ""],
    ['lat="68"', "missingCoordinate", ""],
  ])("refuses %s as %s", (attributes, code, value) => {
    expect(catchError(() => readPoint(attributes))).toMatchObject({ code, value });
  });
});

describe("altitudes", () => {
  it.each([
    ["0", 0],
    ["\n  -12.5\n", -12.5],
    ["−12,5", -12.5],
    ["", null],
    ["NaN", null],
    ["Infinity", null],
    ["-9999", null],
    ["1e25", null],
  ])("reads %j as %p", (text, altM) => {
    expect(readPoint(POSITION, `<ele>${text}</ele>`)?.altM).toBe(altM);
  });

  it.each([
    ["1,234", "ambiguousAltitude"],
    ["1,234.5", "invalidAltitude"],
    ["120 ft", "invalidAltitude"],
  ])("refuses %j as %s", (value, code) => {
    expect(catchError(() => readPoint(POSITION, `<ele>${value}</ele>`))).toMatchObject({ code, value });
  });

  it("reads 1,234 as a decimal when the coordinates have decimal commas", () => {
    expect(readPoint('lat="68,1" lon="24,1"', "<ele>1,234</ele>")?.altM).toBe(1.234);
  });
});

describe("times", () => {
  it.each([
    ["2026-09-12T10:00:00", "2026-09-12T10:00:00Z"],
    ["2026-09-12T12:00:00+02:00", "2026-09-12T10:00:00Z"],
    ["2026-09-12T04:30:00-0530", "2026-09-12T10:00:00Z"],
    ["2026-09-12T13:00:00+03", "2026-09-12T10:00:00Z"],
    ["2026-09-12T10:00:00.5Z", "2026-09-12T10:00:00.500Z"],
    ["2026-09-12T10:00:00.1234567Z", "2026-09-12T10:00:00.123Z"],
    ["2026-09-12T10:00Z", "2026-09-12T10:00:00Z"],
    ["\n 2026-09-12 10:00:00 UTC\n", "2026-09-12T10:00:00Z"],
    ["2004-04-15T12:00:00Z", "2004-04-15T12:00:00Z"],
  ])("reads %j as %s", (text, expectedTime) => {
    expect(readPoint(POSITION, `<time>${text}</time>`)?.ts).toBe(Date.parse(expectedTime));
  });

  it.each([
    "",
    "yesterday",
    "0000-00-00T00:00:00Z",
    "0001-01-01T00:00:00",
    "1970-01-01T00:00:00Z",
    "2026-13-01T00:00:00Z",
  ])("discards %j", (text) => {
    expect(readPoint(POSITION, `<time>${text}</time>`)?.ts).toBeNull();
  });
});

import { parseFixLog } from "../fix-log";

const HEADER = "ts,lat,lon";
const FIRST_ROW = "2026-09-12T09:00:00Z,68.07,24.08";
const SECOND_ROW = "2026-09-12T09:00:01Z,68.07,24.09";

it.each([
  { format: "CRLF", text: `${HEADER}\r\n${FIRST_ROW}\r\n${SECOND_ROW}\r\n` },
  { format: "mixed line endings", text: `${HEADER}\r\n${FIRST_ROW}\n${SECOND_ROW}\n` },
  { format: "a byte order mark", text: `\uFEFF${HEADER}\n${FIRST_ROW}\n${SECOND_ROW}` },
  { format: "a blank last line", text: `${HEADER}\n${FIRST_ROW}\n${SECOND_ROW}\n\n` },
])("reads a log with $format", ({ text }) => {
  expect(parseFixLog(text)).toMatchObject([
    { ts: Date.UTC(2026, 8, 12, 9, 0, 0), lon: 24.08 },
    { ts: Date.UTC(2026, 8, 12, 9, 0, 1), lon: 24.09 },
  ]);
});

describe("a row whose optional fields are empty", () => {
  const text = "ts,lat,lon,altM,speedMps,courseDeg,hAccM,vAccM\r\n1970-01-01T00:00:01Z,60,25,0,,,,\r\n";

  it("has null for each unknown value", () => {
    expect(parseFixLog(text)).toEqual([
      { ts: 1000, lat: 60, lon: 25, altM: 0, speedMps: null, courseDeg: null, hAccM: expect.any(Number), vAccM: null },
    ]);
  });

  it("has an hAccM of 5 m", () => {
    expect(parseFixLog(text)[0]?.hAccM).toBe(5);
  });
});

it("names the missing columns", () => {
  expect(() => parseFixLog("time,lat\n1,2")).toThrow("fix log lacks the columns ts, lon");
});

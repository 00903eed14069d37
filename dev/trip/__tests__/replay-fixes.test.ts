import { parseFixLog } from "../fix-log";
import { replayFixes } from "../replay-fixes";
import { createLeg, generateFixes } from "../synthetic-fixes";

const WALK = generateFixes([createLeg(100, 5)]);

it("reads empty fields as unknown, and a missing accuracy as 5 m", () => {
  const fixes = parseFixLog("ts,lat,lon,altM,speedMps,courseDeg,hAccM,vAccM\r\n1970-01-01T00:00:01Z,60,25,0,,,,\r\n");

  expect(fixes).toEqual([
    { ts: 1000, lat: 60, lon: 25, altM: 0, speedMps: null, courseDeg: null, hAccM: 5, vAccM: null },
  ]);
});

it("names the missing columns", () => {
  expect(() => parseFixLog("time,lat\n1,2")).toThrow("fix log lacks the columns ts, lon");
});

it("rejects a log without rows", async () => {
  await expect(replayFixes([])).rejects.toThrow("must have a row with a valid ts");
});

it("records a log from its first row to its last", async () => {
  expect(await replayFixes(WALK)).toMatchObject({ distanceM: expect.closeTo(100), movingMs: 72_000, pointCount: 16 });
});

it.each([
  ["one time far in the future", (index: number) => (index === 30 ? 1e12 : 0)],
  ["one unreadable time", (index: number) => (index === 30 ? NaN : 0)],
  ["a clock that is set back", (index: number) => (index >= 30 ? -600_000 : 0)],
])("replays a log with %s", async (_fault, getErrorMs) => {
  const fixes = WALK.map((fix, index) => ({ ...fix, ts: fix.ts + getErrorMs(index) }));

  expect(await replayFixes(fixes)).toMatchObject({ distanceM: expect.closeTo(100), movingMs: 72_000 });
});

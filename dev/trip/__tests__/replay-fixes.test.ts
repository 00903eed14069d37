import { replayFixes } from "../replay-fixes";
import { createLeg, generateFixes } from "../synthetic-fixes";

const WALK = generateFixes([createLeg(100, 5)]);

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

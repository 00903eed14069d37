import { tripInterruptionAtom } from "@/atoms/trip-atoms";
import type { Fix } from "@/domain/location/fix";
import { DAY_MS, HOUR_MS } from "@/domain/units/durations";
import { launchApp, type SimulatedApp } from "@dev/simulation/simulated-app";
import { generateFixes, START_TIME_MS } from "@dev/trip/synthetic-fixes";
import { getTrip, readPoints, relaunchWithFixes, startWalk } from "./trip-fixtures";

const GAP_MS = 60_000;
const RECORDED_MS = 72_000;
const WALK = generateFixes([{ durationSec: 120, speedMps: 1 }]);
const EXPECTED_TOTALS = { distanceM: expect.closeTo(100 + 120), movingMs: RECORDED_MS + 120_000 };

function stepClock(fixes: Fix[], firstIndex: number, stepMs: number): Fix[] {
  return fixes.map((fix, index) => (index < firstIndex ? fix : { ...fix, ts: fix.ts + stepMs }));
}

/** A trip that logs every fix ends `GAP_MS` before `WALK`. The app is opened at the end of `WALK`. */
async function relaunchAfterWalk(fixes: Fix[], totalStepMs = 0): Promise<SimulatedApp> {
  const app = await startWalk({ snapshot: { timeMs: START_TIME_MS - GAP_MS - RECORDED_MS } });
  await app.runtime.settings.updateSettings({ logIntervalSec: 1 });
  return relaunchWithFixes(app, fixes, START_TIME_MS + 120_000 + totalStepMs);
}

async function readRecoveredTimes(app: SimulatedApp): Promise<(number | null)[]> {
  return (await readPoints(app)).filter((point) => point.segment > 0).map((point) => point.ts);
}

describe.each([-2000, -65_000, -HOUR_MS, -2 * DAY_MS])("a clock step of %d ms", (stepMs) => {
  describe.each([
    ["before the first waiting fix", 0],
    ["after the third", 3],
    ["halfway", 60],
    ["before the last three", 118],
    ["after the last", 121],
  ])("%s", (_, firstIndex) => {
    const fixes = stepClock(WALK, firstIndex, stepMs);

    it("loses no fix", async () => {
      expect(await readRecoveredTimes(await relaunchAfterWalk(fixes, stepMs))).toEqual(fixes.map((fix) => fix.ts));
    });

    it("changes no total", async () => {
      expect(getTrip(await relaunchAfterWalk(fixes, stepMs))).toMatchObject(EXPECTED_TOTALS);
    });
  });
});

describe.each([-HOUR_MS, HOUR_MS, 2 * DAY_MS])("a clock step of %d ms during a walk", (stepMs) => {
  it("changes no total", async () => {
    const app = await relaunchAfterWalk(stepClock(WALK, 60, stepMs), stepMs);

    expect(getTrip(app)).toMatchObject(EXPECTED_TOTALS);
  });

  it("does not change the reported gap", async () => {
    const { runtime } = await relaunchAfterWalk(stepClock(WALK, 60, stepMs), stepMs);

    expect(runtime.store.get(tripInterruptionAtom)?.gapMs).toBe(GAP_MS);
  });

  it("leaves the trip recording live fixes", async () => {
    const app = await relaunchAfterWalk(stepClock(WALK, 60, stepMs), stepMs);
    Object.assign(app.walker, { position: WALK.at(-1) });

    await app.walkStraight(100);

    expect(getTrip(app).distanceM).toBeCloseTo(100 + 120 + 100, 0);
  });
});

it("keeps the trip running after a step back that follows the last waiting fix", async () => {
  expect(getTrip(await relaunchAfterWalk(WALK, -HOUR_MS)).state).toBe("running");
});

it("changes no total when the clock steps forward and back again", async () => {
  const fixes = stepClock(stepClock(WALK, 40, HOUR_MS), 80, -HOUR_MS);

  expect(getTrip(await relaunchAfterWalk(fixes))).toMatchObject(EXPECTED_TOTALS);
});

it("loses no fix to a step back among fixes that are 5 s apart", async () => {
  const fixes = stepClock(WALK, 60, -HOUR_MS).filter((_, index) => index % 5 === 0);

  expect(await readRecoveredTimes(await relaunchAfterWalk(fixes, -HOUR_MS))).toEqual(fixes.map((fix) => fix.ts));
});

it("drops a time in the far future beside a step back", async () => {
  const fixes = stepClock(WALK, 60, -HOUR_MS).map((fix, index) => (index === 59 ? { ...fix, ts: 8e15 } : fix));

  expect(await readRecoveredTimes(await relaunchAfterWalk(fixes, -HOUR_MS))).toHaveLength(WALK.length - 1);
});

it("counts a tunnel that contains a step back at the reported speed", async () => {
  const fixes = stepClock(WALK, 60, -HOUR_MS);
  fixes.splice(40, 40);

  expect(getTrip(await relaunchAfterWalk(fixes, -HOUR_MS))).toMatchObject(EXPECTED_TOTALS);
});

it.each([
  [8999, 8999],
  [9000, 0],
])("counts a step forward of %d ms as %d ms", async (stepMs, expectedMs) => {
  const app = await relaunchAfterWalk(stepClock(WALK, 60, stepMs), stepMs);

  expect(getTrip(app).movingMs).toBe(EXPECTED_TOTALS.movingMs + expectedMs);
});

describe("a real gap keeps its duration", () => {
  const leg = { durationSec: 40, speedMps: 1 };
  const rest = { durationSec: 40, speedMps: 0 };

  it.each([
    { name: "a tunnel", legs: [leg, leg, leg], lastIndex: 40 },
    { name: "a rest", legs: [leg, rest, leg], lastIndex: 41 },
    { name: "a visit indoors", legs: [leg, rest, { ...leg, courseDeg: 180 }], lastIndex: 40 },
  ])("$name", async ({ legs, lastIndex }) => {
    const fixes = generateFixes(legs).filter((_, index) => index <= lastIndex || index > 80);

    expect(getTrip(await relaunchAfterWalk(fixes)).movingMs).toBe(EXPECTED_TOTALS.movingMs);
  });
});

describe.each([0, START_TIME_MS + HOUR_MS, 8e15, NaN])("the corrupt time %d", (ts) => {
  it.each([[[0]], [[60]], [[60, 61]], [[120]]])("at indexes %j drops only those fixes", async (indexes) => {
    const app = await relaunchAfterWalk(WALK.map((fix, index) => (indexes.includes(index) ? { ...fix, ts } : fix)));

    const expectedFixes = WALK.filter((_, index) => !indexes.includes(index));
    expect(await readRecoveredTimes(app)).toEqual(expectedFixes.map((fix) => fix.ts));
  });
});

it.each([
  ["each fix is duplicated", WALK.flatMap((fix) => [fix, fix])],
  ["a batch is duplicated", [...WALK.slice(0, 60), ...WALK.slice(30)]],
  ["the newest fix also arrives before older ones", [...WALK.slice(0, 60), ...WALK.slice(-1), ...WALK.slice(60)]],
])("stores each waiting fix once when %s", async (_, fixes) => {
  expect(await readRecoveredTimes(await relaunchAfterWalk(fixes))).toEqual(WALK.map((fix) => fix.ts));
});

it.each([
  ["a late fix", [...WALK.slice(0, 60), ...WALK.slice(61, 65), ...WALK.slice(60, 61), ...WALK.slice(65)]],
  ["a late fix that duplicates follow", [...WALK.slice(0, 60), ...WALK.slice(61, 65), ...WALK.slice(60)]],
  ["a late batch", [...WALK.slice(0, 30), ...WALK.slice(60, 90), ...WALK.slice(30, 60), ...WALK.slice(90)]],
])("does not take %s for a step back", async (_, fixes) => {
  expect(getTrip(await relaunchAfterWalk(fixes))).toMatchObject(EXPECTED_TOTALS);
});

it("does not take a step back for a late batch when a fix is missing where the clock catches up", async () => {
  const fixes = stepClock(WALK, 60, -10_000).toSpliced(69, 1);

  expect(await readRecoveredTimes(await relaunchAfterWalk(fixes))).toEqual(fixes.map((fix) => fix.ts));
});

it("does not take a cached fix from before process death for a step back", async () => {
  const app = await relaunchAfterWalk([...stepClock(WALK.slice(0, 1), 0, -HOUR_MS), ...WALK]);

  expect(getTrip(app)).toMatchObject(EXPECTED_TOTALS);
});

it.each([0, 5])("does not take repeats that end %d s before the last recorded fix for a step back", async (lagSec) => {
  const recordedFixes: Fix[] = [];
  const previousApp = await launchApp();
  previousApp.runtime.location.subscribeToFixes(({ fix }) => recordedFixes.push(fix));
  await previousApp.runtime.trip.runCommand("start");
  await previousApp.walkStraight(100);
  const launchTimeMs = previousApp.adapters.clock.getTimeMs() + GAP_MS;

  const app = await relaunchWithFixes(previousApp, recordedFixes.slice(0, 72 - lagSec), launchTimeMs);

  expect(await readRecoveredTimes(app)).toEqual([]);
});

it.each([25, 26, 60])("records none of %d repeats that span a step back", async (repeatCount) => {
  const recordedFixes: Fix[] = [];
  const previousApp = await startWalk();
  previousApp.runtime.location.subscribeToFixes(({ fix }) => recordedFixes.push(fix));
  await previousApp.walkStraight(100);
  previousApp.adapters.clock.shiftWallClock(-30_000);
  await previousApp.walkStraight(14);
  const launchTimeMs = previousApp.adapters.clock.getTimeMs() + GAP_MS;

  const app = await relaunchWithFixes(previousApp, recordedFixes.slice(-repeatCount), launchTimeMs);

  expect(await readRecoveredTimes(app)).toEqual([]);
});

it("loses no fix to a step back during a rest whose positions differ by a centimetre", async () => {
  const fixes = stepClock(generateFixes([{ durationSec: 120, speedMps: 0.01 / 30 }]), 60, -30_000);

  expect(await readRecoveredTimes(await relaunchAfterWalk(fixes, -30_000))).toEqual(fixes.map((fix) => fix.ts));
});

it("does not take repeats from an auto-pause for a step back", async () => {
  const handledFixes: Fix[] = [];
  const previousApp = await startWalk({ settings: { autoPauseKmh: 1 } });
  previousApp.runtime.location.subscribeToFixes(({ fix }) => handledFixes.push(fix));
  await previousApp.advanceTime(60_000);
  const launchTimeMs = previousApp.adapters.clock.getTimeMs() + GAP_MS;

  const app = await relaunchWithFixes(previousApp, handledFixes.slice(30, 50), launchTimeMs);

  expect(getTrip(app).movingMs).toBe(getTrip(previousApp).movingMs);
});

it("does not take a device clock that was already ahead of the receiver for a step back", async () => {
  const previousApp = await launchApp({ snapshot: { timeMs: START_TIME_MS + HOUR_MS } });
  const { clock, locationProvider } = previousApp.adapters;
  await previousApp.runtime.trip.runCommand("start");
  for (const fix of WALK.slice(0, 60)) {
    await locationProvider.emitFix(fix);
    clock.advanceTime(1000);
  }

  const app = await relaunchWithFixes(previousApp, WALK.slice(-3), clock.getTimeMs() + GAP_MS);

  expect(getTrip(app).state).toBe("running");
});

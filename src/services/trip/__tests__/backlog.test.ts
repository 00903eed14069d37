import { range } from "d3-array";
import { lastKnownFixAtom } from "@/atoms/location-atoms";
import { tripInterruptionAtom } from "@/atoms/trip-atoms";
import { offsetCoordinates } from "@/domain/geo/coordinates";
import { DAY_MS, HOUR_MS } from "@/domain/units/durations";
import { launchApp, type SimulatedApp } from "@dev/simulation/simulated-app";
import { createFix, generateFixes, ORIGIN, START_TIME_MS } from "@dev/trip/synthetic-fixes";
import { getTrip, readPoints, readTraces, relaunchWithFixes, startWalk } from "./trip-fixtures";

/** The process dies. After `gapMs` the system collects `fixCount` fixes at 1 Hz. The app is opened `ageMs` later. */
function relaunchWithBacklog(
  app: SimulatedApp,
  { gapMs = 60_000, fixCount = 601, ageMs = 0, speedMps = 1, timeErrorMs = 0 },
): Promise<SimulatedApp> {
  const firstFixTs = app.adapters.clock.getTimeMs() + gapMs;
  const fixes = generateFixes([{ durationSec: fixCount - 1, speedMps }]);
  app.walker.position = offsetCoordinates(ORIGIN, speedMps * (fixCount - 1 + ageMs / 1000), 0);
  return relaunchWithFixes(
    app,
    fixes.map((fix) => ({ ...fix, ts: fix.ts - START_TIME_MS + firstFixTs + timeErrorMs })),
    firstFixTs + (fixCount - 1) * 1000 + ageMs,
  );
}

describe.each([60_000, HOUR_MS])("a backlog that begins %d ms after process death", (gapMs) => {
  it("adds its distance and time to a trip that keeps running", async () => {
    const app = await relaunchWithBacklog(await startWalk(), { gapMs });

    expect(getTrip(app)).toMatchObject({ state: "running", distanceM: expect.closeTo(700), movingMs: 672_000 });
  });

  it("is stored once, as a segment of the same trace", async () => {
    const app = await relaunchWithBacklog(await startWalk(), { gapMs });

    expect(await readTraces(app)).toMatchObject([{ pointCount: 16 + 121 }]);
    expect((await readPoints(app)).map((point) => point.segment)).toEqual(range(137).map((seq) => (seq < 16 ? 0 : 1)));
  });

  it("is not part of the reported gap", async () => {
    const { runtime } = await relaunchWithBacklog(await startWalk(), { gapMs });

    expect(runtime.store.get(tripInterruptionAtom)).toEqual({ cause: "processDeath", gapMs });
  });
});

it.each([
  [29, "paused"],
  [30, "running"],
])("with %d waiting fixes after a long gap, the trip is %s", async (fixCount, expectedState) => {
  const app = await relaunchWithBacklog(await startWalk(), { gapMs: HOUR_MS, fixCount });

  expect(getTrip(app).state).toBe(expectedState);
});

it("counts the time of a few waiting fixes with their distance", async () => {
  const app = await relaunchWithBacklog(await startWalk(), { fixCount: 21 });

  expect(getTrip(app)).toMatchObject({ distanceM: expect.closeTo(120), movingMs: 92_000 });
});

it("counts the walk between the last waiting fix and the first live one", async () => {
  const app = await relaunchWithBacklog(await startWalk(), { fixCount: 61, ageMs: 300_000 });

  await app.walkStraight(100);

  expect(getTrip(app)).toMatchObject({
    distanceM: expect.closeTo(100 + 60 + 300 + 100, 0),
    movingMs: (72 + 60 + 300 + 72) * 1000,
  });
});

it("pauses the trip at the last waiting fix when that is over 10 minutes old", async () => {
  const app = await relaunchWithBacklog(await startWalk(), { fixCount: 63, ageMs: 600_001 });

  expect(getTrip(app)).toMatchObject({ state: "paused", movingMs: (72 + 62) * 1000, pointCount: 16 + 14 });
});

it("takes the last known position from the newest waiting fix", async () => {
  const app = await relaunchWithBacklog(await startWalk(), { fixCount: 61, ageMs: 300_000 });

  expect(app.runtime.store.get(lastKnownFixAtom)).toEqual(getTrip(app).lastFix);
});

it("auto-resumes in the background after a backlog that ends in an auto-pause", async () => {
  const previousApp = await startWalk();
  await previousApp.runtime.settings.updateSettings({ autoPauseKmh: 1 });
  const app = await relaunchWithBacklog(previousApp, { speedMps: 0 });
  expect(getTrip(app).isAutoPaused).toBe(true);

  app.adapters.device.setAppActive(false);
  await app.walkStraight(100);

  expect(getTrip(app)).toMatchObject({ state: "running", distanceM: expect.closeTo(200, 0) });
});

it("adds nothing to a paused trip", async () => {
  const pausedApp = await startWalk();
  await pausedApp.runtime.trip.runCommand("pause");

  expect(getTrip(await relaunchWithBacklog(pausedApp, { gapMs: HOUR_MS }))).toEqual(getTrip(pausedApp));
});

it.each([
  [2 * DAY_MS, 700],
  [31 * DAY_MS - 600_000, 700],
  [31 * DAY_MS + 1, 100],
])("when the app is opened %d ms after the backlog, the trip has %d m", async (ageMs, expectedDistanceM) => {
  const app = await relaunchWithBacklog(await startWalk(), { ageMs });

  expect(getTrip(app).distanceM).toBeCloseTo(expectedDistanceM);
});

it("does not count two days of downtime between an unhandled fix and a new one", async () => {
  const previousApp = await startWalk();
  const deathTimeMs = previousApp.adapters.clock.getTimeMs();
  const fixes = [1000, 2 * DAY_MS].map((delayMs) => createFix({ ts: deathTimeMs + delayMs }));

  const app = await relaunchWithFixes(previousApp, fixes, deathTimeMs + 2 * DAY_MS);

  expect(getTrip(app)).toMatchObject({ state: "paused", movingMs: 72_000 });
});

it("corrects a week rollover in a backlog that is two days old", async () => {
  const previousApp = await startWalk();
  const expectedTs = previousApp.adapters.clock.getTimeMs() + 660_000;

  const app = await relaunchWithBacklog(previousApp, { ageMs: 2 * DAY_MS, timeErrorMs: -1024 * 7 * DAY_MS });

  expect((await readPoints(app)).at(-1)?.ts).toBe(expectedTs);
});

it("drops a backlog that is stamped over 24 h before the last commit", async () => {
  const app = await relaunchWithBacklog(await startWalk(), { ageMs: 2 * DAY_MS, timeErrorMs: -DAY_MS - HOUR_MS });

  expect(getTrip(app).distanceM).toBeCloseTo(100);
});

it("keeps background updates running when a waiting fix ends guidance in the background", async () => {
  const previousApp = await startWalk();
  const destination = offsetCoordinates(previousApp.walker.position, 100, 0);
  await previousApp.runtime.navigation.startStraightLine({ ...destination, label: "Hut", source: "map" });
  await previousApp.adapters.clock.yieldToEventLoop();
  const timeMs = previousApp.adapters.clock.getTimeMs() + 60_000;

  const app = await launchApp({
    snapshot: { ...previousApp.takeSnapshot(), timeMs },
    configure({ adapters: { device, locationProvider } }) {
      device.setAppActive(false);
      locationProvider.notification = { title: "From the previous process", body: "" };
      void locationProvider.emitFix(createFix({ ...destination, ts: timeMs }));
    },
  });

  expect(app.adapters.locationProvider.notification).not.toBeNull();
});

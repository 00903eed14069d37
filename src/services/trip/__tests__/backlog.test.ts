import { range } from "d3-array";
import { tripInterruptionAtom } from "@/atoms/trip-atoms";
import { HOUR_MS } from "@/domain/units/durations";
import { launchApp, type SimulatedApp } from "@dev/simulation/simulated-app";
import { generateFixes, START_TIME_MS } from "@dev/trip/synthetic-fixes";
import { getTrip, readPoints, readTraces, startWalk } from "./trip-fixtures";

/** The process dies. After `gapMs` the system collects `fixCount` fixes at 1 m/s, and then the app is opened. */
function relaunchWithBacklog(app: SimulatedApp, gapMs: number, fixCount = 601): Promise<SimulatedApp> {
  const snapshot = app.takeSnapshot();
  const firstFixTs = snapshot.timeMs + gapMs;
  const fixes = generateFixes([{ durationSec: fixCount - 1, speedMps: 1 }]);
  return launchApp({
    snapshot: { ...snapshot, timeMs: firstFixTs + (fixCount - 1) * 1000 },
    configure({ adapters: { locationProvider } }) {
      locationProvider.notification = { title: "From the previous process", body: "" };
      for (const fix of fixes) void locationProvider.emitFix({ ...fix, ts: fix.ts - START_TIME_MS + firstFixTs });
    },
  });
}

describe.each([60_000, HOUR_MS])("a backlog that begins %d ms after process death", (gapMs) => {
  it("adds its distance and time to a trip that keeps running", async () => {
    const app = await relaunchWithBacklog(await startWalk(), gapMs);

    expect(getTrip(app)).toMatchObject({ state: "running", distanceM: expect.closeTo(700), movingMs: 672_000 });
  });

  it("is stored once, as a segment of the same trace", async () => {
    const app = await relaunchWithBacklog(await startWalk(), gapMs);

    expect(await readTraces(app)).toMatchObject([{ pointCount: 16 + 121 }]);
    expect((await readPoints(app)).map((point) => point.segment)).toEqual(range(137).map((seq) => (seq < 16 ? 0 : 1)));
  });

  it("is not part of the reported gap", async () => {
    const { runtime } = await relaunchWithBacklog(await startWalk(), gapMs);

    expect(runtime.store.get(tripInterruptionAtom)).toEqual({ cause: "processDeath", gapMs });
  });
});

it.each([
  [29, "paused"],
  [30, "running"],
])("with %d waiting fixes after a long gap, the trip is %s", async (fixCount, expectedState) => {
  const app = await relaunchWithBacklog(await startWalk(), HOUR_MS, fixCount);

  expect(getTrip(app).state).toBe(expectedState);
});

it("adds nothing to a paused trip", async () => {
  const pausedApp = await startWalk();
  await pausedApp.runtime.trip.runCommand("pause");

  expect(getTrip(await relaunchWithBacklog(pausedApp, HOUR_MS))).toEqual(getTrip(pausedApp));
});

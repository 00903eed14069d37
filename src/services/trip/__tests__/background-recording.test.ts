import { tripAtom, tripInterruptionAtom } from "@/atoms/trip-atoms";
import type { Fix } from "@/domain/location/fix";
import { launchApp, type LaunchOptions, type SimulatedApp } from "@dev/simulation/simulated-app";
import { createReceiverNoise } from "@dev/trip/receiver-noise";
import { createLeg, generateFixes, START_TIME_MS } from "@dev/trip/synthetic-fixes";
import { getTrip, readPoints, readTraces, startWalk } from "./trip-fixtures";

describe("with background permission", () => {
  it("records with the screen off", async () => {
    const app = await startWalk();

    app.adapters.device.setAppActive(false);
    await app.walkStraight(100);

    expect(getTrip(app)).toMatchObject({ distanceM: expect.closeTo(200), pointCount: 29 });
  });

  it("resumes from the background", async () => {
    const app = await startWalk();
    app.adapters.device.setAppActive(false);
    await app.runtime.trip.runCommand("pause");

    expect(await app.runtime.trip.runCommand("resume")).toBe("applied");
  });

  it("cannot start from the background", async () => {
    const app = await launchApp();
    app.adapters.device.setAppActive(false);

    expect(await app.runtime.trip.runCommand("start")).toBe("needsApp");
  });

  it("ends location updates at Stop", async () => {
    const app = await startWalk();

    await app.runtime.trip.runCommand("stop");

    expect(app.adapters.locationProvider).toMatchObject({ isWatching: false, notification: null });
  });
});

describe("with foreground-only permission", () => {
  const options: LaunchOptions = {
    configure: ({ adapters }) => adapters.locationProvider.setAccess({ permission: "foreground" }),
  };

  async function walkInBackground(distanceM: number): Promise<SimulatedApp> {
    const app = await startWalk(options);
    app.adapters.device.setAppActive(false);
    await app.walkStraight(distanceM);
    app.adapters.device.setAppActive(true);
    return app;
  }

  it("excludes the time in the background from the totals", async () => {
    const app = await walkInBackground(100);
    await app.walkStraight(100);

    expect(getTrip(app)).toMatchObject({ distanceM: expect.closeTo(200), movingMs: 144_000 });
  });

  it("continues in a new segment on return", async () => {
    const app = await walkInBackground(100);
    await app.walkStraight(100);

    expect((await readPoints(app)).at(-1)?.segment).toBe(1);
  });

  it("reports the gap on return", async () => {
    const app = await walkInBackground(100);

    expect(app.runtime.store.get(tripInterruptionAtom)).toEqual({ cause: "foregroundOnly", gapMs: 72_000 });
  });

  it("does not report a suspension of 2 s, as a system dialog causes", async () => {
    const app = await walkInBackground(3);

    expect(app.runtime.store.get(tripInterruptionAtom)).toBeNull();
  });
});

describe("without any clock tick", () => {
  const legs = [createLeg(100, 5, { climbM: 15 }), { durationSec: 35, speedMps: 0 }, createLeg(100, 5)];
  const fixes = generateFixes(legs).map(createReceiverNoise("open", 1));

  /** Each batch arrives at the time of its last fix, and its handlers overlap. */
  async function recordBatches(batches: Fix[][], autoPauseKmh: number | null) {
    const app = await launchApp({
      snapshot: { timeMs: START_TIME_MS },
      settings: { logIntervalSec: 10, autoPauseKmh },
    });
    const { clock, locationProvider } = app.adapters;
    await app.runtime.trip.runCommand("start");
    for (const batch of batches) {
      clock.advanceTime(Math.max(...batch.map((fix) => fix.ts)) - clock.getTimeMs());
      await Promise.all(batch.map(locationProvider.emitFix));
    }
    await app.runtime.trip.runCommand("stop");
    return { trip: getTrip(app), segments: (await readPoints(app)).map((point) => point.segment) };
  }

  const singleFixes = fixes.map((fix) => [fix]);

  it("logs by the fixes' own times", async () => {
    expect((await recordBatches([fixes], null)).segments).toHaveLength(19);
  });

  it("pauses and resumes by the fixes' own times", async () => {
    expect((await recordBatches(singleFixes, 1)).segments.at(-1)).toBe(1);
  });

  it.each([
    ["as one batch", [fixes]],
    ["from two sources", fixes.map((fix) => [fix, fix])],
    ["singly and then again as a batch", [...singleFixes, fixes]],
  ])("records the same trip when fixes arrive %s", async (_delivery, batches) => {
    expect(await recordBatches(batches, 1)).toEqual(await recordBatches(singleFixes, 1));
  });
});

it("runs no more SQL late in a trip than early", async () => {
  const app = await startWalk();
  const run = jest.spyOn(app.adapters.sqlDatabase, "run");
  const query = jest.spyOn(app.adapters.sqlDatabase, "query");
  app.adapters.device.setAppActive(false);
  async function countStatements(distanceM: number): Promise<number> {
    jest.clearAllMocks();
    await app.walkStraight(distanceM);
    return run.mock.calls.length + query.mock.calls.length;
  }

  // 450 fixes, which fill a whole number of key blocks.
  const earlyCount = await countStatements(625);
  await countStatements(2000);

  expect(await countStatements(625)).toBe(earlyCount);
});

it("keeps recording when subscribers throw", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  const app = await startWalk();
  function throwError(): never {
    throw new Error("subscriber failed");
  }
  app.runtime.location.subscribeToFixes(throwError);
  app.runtime.store.sub(tripAtom, throwError);

  await app.walkStraight(100);

  expect(await readTraces(app)).toMatchObject([{ pointCount: 29 }]);
});

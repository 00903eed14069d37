import { noticeAtom } from "@/atoms/notice-atoms";
import { hasWriteFailedAtom } from "@/atoms/trip-atoms";
import { launchApp, type SimulatedApp } from "@dev/simulation/simulated-app";
import { createFix } from "@dev/trip/synthetic-fixes";
import { getTrip, readPoints, readTraces, startWalk } from "./trip-fixtures";

/** 100 m that were committed, then 100 m that were not. */
async function walkUntilDiskIsFull(): Promise<SimulatedApp> {
  jest.spyOn(console, "warn").mockImplementation();
  const app = await startWalk();
  app.adapters.sqlDatabase.setDiskFull(true);
  await app.walkStraight(100);
  return app;
}

async function freeDisk(app: SimulatedApp): Promise<void> {
  app.adapters.sqlDatabase.setDiskFull(false);
  app.walker.hasSignal = false;
  await app.advanceTime(5000);
}

it("reports the failed write", async () => {
  const app = await walkUntilDiskIsFull();

  expect(app.runtime.store.get(hasWriteFailedAtom)).toBe(true);
});

it("keeps measuring while no point can be written", async () => {
  const app = await walkUntilDiskIsFull();

  expect(getTrip(app)).toMatchObject({ distanceM: expect.closeTo(200), pointCount: 15 });
});

it("writes every point once there is space", async () => {
  const app = await walkUntilDiskIsFull();

  await freeDisk(app);

  expect(app.runtime.store.get(hasWriteFailedAtom)).toBe(false);
  expect(await readPoints(app)).toHaveLength(29);
});

it("writes a fix that arrives during the retry", async () => {
  const app = await walkUntilDiskIsFull();
  const { clock, sqlDatabase, locationProvider } = app.adapters;
  sqlDatabase.setDiskFull(false);
  clock.advanceTime(5000);
  const { run } = sqlDatabase;
  jest.spyOn(sqlDatabase, "run").mockImplementationOnce((sql, parameters) => {
    void locationProvider.emitFix(createFix({ ...app.walker.position, ts: clock.getTimeMs() }));
    return run(sql, parameters);
  });

  clock.emitTick();
  await clock.yieldToEventLoop();

  expect((await readPoints(app)).at(-1)?.ts).toBe(clock.getTimeMs());
});

it("shows the saved notice only after the trace is committed", async () => {
  const app = await walkUntilDiskIsFull();

  await app.runtime.trip.runCommand("stop");
  expect(app.runtime.store.get(noticeAtom)).toBeNull();

  await freeDisk(app);
  expect(app.runtime.store.get(noticeAtom)?.message).toMatch(/^Saved as/);
});

it("saves two trips that both ended while the disk was full", async () => {
  const app = await walkUntilDiskIsFull();
  await app.runtime.trip.runCommand("stop");
  await app.runtime.trip.runCommand("start");
  await app.walkStraight(100);
  await app.runtime.trip.runCommand("stop");

  await freeDisk(app);

  expect(await readTraces(app)).toMatchObject([
    { status: "complete", pointCount: 30 },
    { status: "complete", pointCount: 16 },
  ]);
  expect(await readPoints(app)).toHaveLength(46);
});

it("returns to the last commit when the process dies meanwhile", async () => {
  const app = await (await walkUntilDiskIsFull()).relaunchApp();

  expect(getTrip(app)).toMatchObject({ distanceM: expect.closeTo(100), pointCount: 16 });
});

it("restores the trip when the disk is full at launch", async () => {
  const snapshot = (await walkUntilDiskIsFull()).takeSnapshot();

  const app = await launchApp({ snapshot, configure: ({ adapters }) => adapters.sqlDatabase.setDiskFull(true) });

  expect(getTrip(app)).toMatchObject({ state: "running", distanceM: expect.closeTo(100) });
});

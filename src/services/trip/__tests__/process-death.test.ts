import { range } from "d3-array";
import { tripInterruptionAtom } from "@/atoms/trip-atoms";
import { DAY_MS } from "@/domain/units/durations";
import { launchApp, type SimulatedApp } from "@dev/simulation/simulated-app";
import { createReceiverNoise } from "@dev/trip/receiver-noise";
import { createFix } from "@dev/trip/synthetic-fixes";
import { recordQueries } from "@test/record-queries";
import { getTrip, readPoints, readTraces, startWalk } from "./trip-fixtures";

const MINUTE_MS = 60_000;

/** Lets `statementCount` more statements run. The next one never returns. */
function haltAfterStatements({ adapters: { sqlDatabase } }: SimulatedApp, statementCount: number): void {
  const { run, runScript } = sqlDatabase;
  let remainingCount = statementCount;
  const neverSettled = new Promise<void>(() => {});
  sqlDatabase.run = (sql, parameters) => (remainingCount-- > 0 ? run(sql, parameters) : neverSettled);
  sqlDatabase.runScript = (sql) => (remainingCount-- > 0 ? runScript(sql) : neverSettled);
}

it("restores the trip as it was", async () => {
  const app = await startWalk({ settings: { logIntervalSec: 1 } });

  expect(getTrip(await app.relaunchApp())).toEqual(getTrip(app));
});

it("keeps every committed point, and ends the segment with its last fix", async () => {
  const app = await startWalk();
  const committedPoints = await readPoints(app);

  const points = await readPoints(await app.relaunchApp());

  expect(points).toEqual([...committedPoints, expect.objectContaining({ ts: getTrip(app).lastFix?.ts, segment: 0 })]);
});

it("ends a trace at its last fix when it is stopped days after process death", async () => {
  const app = await (await startWalk()).relaunchApp(3 * DAY_MS);

  await app.runtime.trip.runCommand("stop");

  expect(await readTraces(app)).toMatchObject([{ endedAt: getTrip(app).lastFix?.ts }]);
});

it("does not read the points to restore the trip", async () => {
  const statements: string[] = [];
  const app = await startWalk({ configure: ({ adapters }) => recordQueries(adapters.sqlDatabase, statements) });

  expect(getTrip(await app.relaunchApp()).distanceM).toBeCloseTo(100);
  expect(statements).toContainEqual(expect.stringContaining("FROM trip"));
  expect(statements.filter((sql) => sql.includes("tracePoints"))).toEqual([]);
});

it.each([
  [10 * MINUTE_MS, "running"],
  [10 * MINUTE_MS + 1, "paused"],
  [-60 * MINUTE_MS, "paused"],
])("after %d ms the trip is %s", async (downtimeMs, expectedState) => {
  const app = await startWalk();

  expect(getTrip(await app.relaunchApp(downtimeMs)).state).toBe(expectedState);
});

it("commits the duration at the first tick after a fix that arrived late", async () => {
  const app = await startWalk();
  const { clock, locationProvider } = app.adapters;
  const lateFix = createFix({ ...app.walker.position, ts: clock.getTimeMs() + 1000 });
  clock.advanceTime(60_000);

  await locationProvider.emitFix(lateFix);
  clock.emitTick();
  await clock.yieldToEventLoop();

  expect(getTrip(await app.relaunchApp()).movingMs).toBe(72_000 + 60_000);
});

it("continues the same trace in a new segment, without the gap", async () => {
  const app = await (await startWalk()).relaunchApp(20 * MINUTE_MS);

  await app.runtime.trip.runCommand("resume");
  await app.walkStraight(100);
  await app.runtime.trip.runCommand("stop");

  expect(await readTraces(app)).toMatchObject([{ distanceM: expect.closeTo(200), durationMs: 144_000 }]);
  expect((await readPoints(app)).at(-1)).toMatchObject({ segment: 1, seq: 31 });
});

describe("the interruption", () => {
  it("gives the length of the gap, also after a headless launch", async () => {
    const headlessApp = await (await startWalk()).relaunchApp(20 * MINUTE_MS);

    const { runtime } = await headlessApp.relaunchApp();

    expect(runtime.store.get(tripInterruptionAtom)).toEqual({ cause: "processDeath", gapMs: 20 * MINUTE_MS });
  });

  it("stays dismissed", async () => {
    const app = await (await startWalk()).relaunchApp(20 * MINUTE_MS);

    app.runtime.trip.dismissInterruption();
    await app.advanceTime(1000);

    expect((await app.relaunchApp()).runtime.store.get(tripInterruptionAtom)).toBeNull();
  });

  it("ends with the trip", async () => {
    const { runtime } = await (await startWalk()).relaunchApp(MINUTE_MS);

    await runtime.trip.runCommand("stop");

    expect(runtime.store.get(tripInterruptionAtom)).toBeNull();
  });

  it("is not reported for a paused trip", async () => {
    const app = await startWalk();
    await app.runtime.trip.runCommand("pause");

    const relaunchedApp = await app.relaunchApp(MINUTE_MS);

    expect(getTrip(relaunchedApp).state).toBe("paused");
    expect(relaunchedApp.runtime.store.get(tripInterruptionAtom)).toBeNull();
  });
});

it("loses at most 5 s of duration while there is no signal", async () => {
  const app = await startWalk();
  app.walker.hasSignal = false;
  await app.advanceTime(64_000);

  expect(getTrip(await app.relaunchApp()).movingMs).toBe(72_000 + 60_000);
});

it.each(range(6))("loses nothing when the process dies after %d statements of Stop", async (statementCount) => {
  const dyingApp = await startWalk();
  haltAfterStatements(dyingApp, statementCount);
  void dyingApp.runtime.trip.runCommand("stop");
  await dyingApp.adapters.clock.yieldToEventLoop();
  // SQLite rolls an open transaction back when its process dies. The statement fails when none is open.
  await dyingApp.adapters.sqlDatabase.query("ROLLBACK").catch(() => undefined);

  const app = await dyingApp.relaunchApp();
  await app.runtime.trip.runCommand("stop");

  expect(await readTraces(app)).toMatchObject([{ status: "complete", distanceM: expect.closeTo(100), pointCount: 16 }]);
  expect(await readPoints(app)).toHaveLength(16);
});

it("has identical totals before Stop, in the saved trace and after a relaunch", async () => {
  const app = await launchApp();
  const addNoise = createReceiverNoise("forest", 1);
  const startTimeMs = app.adapters.clock.getTimeMs();
  app.receiver.transformFix = (fix) => addNoise({ ...fix, altM: (fix.ts - startTimeMs) / 4000 });
  await app.runtime.trip.runCommand("start");
  await app.walkStraight(400);
  const { distanceM, ascentM, descentM, maxSpeedMps } = getTrip(app);
  const expectedTotals = { distanceM, ascentM, descentM, maxSpeedMps };

  await app.runtime.trip.runCommand("stop");

  expect(ascentM).toBeGreaterThan(30);
  expect(await readTraces(app)).toMatchObject([expectedTotals]);
  expect(getTrip(await app.relaunchApp())).toMatchObject(expectedTotals);
});

it("records a fix that wakes the process before the runtime is ready", async () => {
  const snapshot = (await startWalk()).takeSnapshot();
  const ts = snapshot.timeMs + MINUTE_MS;

  const app = await launchApp({
    snapshot: { ...snapshot, timeMs: ts + 2000 },
    configure({ adapters: { device, locationProvider }, walker }) {
      device.setAppActive(false);
      locationProvider.notification = { title: "From the previous process", body: "" };
      void locationProvider.emitFix(createFix({ ...walker.position, ts }));
    },
  });

  expect((await readPoints(app)).at(-1)).toMatchObject({ ts, segment: 1 });
});

it("does not record the previous process's last fix again", async () => {
  const app = await (await startWalk()).relaunchApp(MINUTE_MS);
  const restoredPoints = await readPoints(app);

  await app.adapters.locationProvider.emitFix(createFix({ ...getTrip(app).lastFix }));

  expect(await readPoints(app)).toEqual(restoredPoints);
});

it("does not record a fix from before a step back again, although its time is the newest", async () => {
  const previousApp = await startWalk({ settings: { logIntervalSec: 1 } });
  const recordedFix = createFix({ ...getTrip(previousApp).lastFix });
  previousApp.adapters.clock.shiftWallClock(-8000);
  await previousApp.walkStraight(5);
  const app = await previousApp.relaunchApp();
  const restoredPoints = await readPoints(app);

  await app.adapters.locationProvider.emitFix(recordedFix);

  expect(await readPoints(app)).toEqual(restoredPoints);
});

it("completes the trace when the stored trip is unreadable", async () => {
  const app = await startWalk();
  await app.adapters.sqlDatabase.run("UPDATE trip SET snapshot = '{'");

  const relaunchedApp = await app.relaunchApp();

  expect(getTrip(relaunchedApp).state).toBe("idle");
  expect(await readTraces(relaunchedApp)).toMatchObject([{ status: "complete", pointCount: 15 }]);
});

it("reads a trip that version 1.0 stored", async () => {
  const app = await launchApp();
  const totals = `{"distanceM":5200,"movingMs":3600000,"ascentM":80,"descentM":20,"maxSpeedMps":2,"altMaxM":480,"altMinM":400}`;
  await app.adapters.sqlDatabase.run("INSERT OR REPLACE INTO trip VALUES (1, ?)", [
    `{"status":"paused","savedAt":2,"startedAt":1,"closedTotals":${totals},"isLogging":true,"closingPoints":[],
      "trace":{"id":"a","name":"Trek","createdAt":1,"closedTotals":${totals},"pointCount":0,"segmentIndex":0},
      "lastFix":null,"altitudeProfile":[[0,400]],"interruption":null}`,
  ]);

  expect(getTrip(await app.relaunchApp())).toMatchObject({ state: "paused", distanceM: 5200, activeTraceId: "a" });
});

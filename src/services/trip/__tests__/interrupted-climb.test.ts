import { getDistanceM } from "@/domain/geo/coordinates";
import type { Settings } from "@/domain/settings/settings";
import type { Trace } from "@/domain/traces/trace";
import { getOnlyTrace } from "@/services/gpx/__tests__/stored-content";
import { exportTrace, importFiles } from "@dev/gpx/transfer-files";
import { launchApp, type SimulatedApp } from "@dev/simulation/simulated-app";
import { HELSINKI_START } from "@dev/simulation/walker";
import { getTrip, readTraces } from "./trip-fixtures";

const LEG_M = 50;
const GRADIENT = 0.3;
const START_ALT_M = 400;
/** Two legs climb 30 m, of which the altitude smoother still holds back the last 3.6 m. */
const EXPECTED_ASCENT_M = 26.4;

/** A trip that has climbed one leg at 2 km/h. */
async function startClimb(settings: Partial<Settings> = {}): Promise<SimulatedApp> {
  const app = await launchApp({
    settings,
    configure({ walker, receiver }) {
      Object.assign(walker, { speedMps: LEG_M / 90, altM: START_ALT_M });
      receiver.transformFix = (fix) => ({
        ...fix,
        altM: walker.altM + GRADIENT * getDistanceM(HELSINKI_START, fix),
        vAccM: 5,
      });
    },
  });
  await app.runtime.trip.runCommand("start");
  await app.walkStraight(LEG_M);
  return app;
}

/** Stops the trip, and imports its GPX file on another phone. */
async function transferTrace(app: SimulatedApp): Promise<Trace> {
  const traceId = getTrip(app).activeTraceId ?? "";
  await app.runtime.trip.runCommand("stop");
  const otherApp = await launchApp();
  await importFiles(otherApp, { "climb.gpx": (await exportTrace(app, traceId)).bytes });
  return getOnlyTrace(otherApp);
}

/** Ascent is counted once per horizontal step, which climbs about 1 m. */
function expectFullAscent({ ascentM }: { ascentM: number }): void {
  expect(Math.abs(ascentM - EXPECTED_ASCENT_M)).toBeLessThan(1.5);
}

it("measures an uninterrupted climb", async () => {
  const app = await startClimb();

  await app.walkStraight(LEG_M);

  expectFullAscent(getTrip(app));
});

it.each([0, 500])("measures the same ascent with a pause in which the altitude changes by %d m", async (changeM) => {
  const app = await startClimb();

  await app.runtime.trip.runCommand("pause");
  app.walker.altM += changeM;
  await app.runtime.trip.runCommand("resume");
  await app.walkStraight(LEG_M);

  expectFullAscent(getTrip(app));
});

it("measures the same ascent when the first altitude after a pause is a spike", async () => {
  const app = await startClimb();
  await app.runtime.trip.runCommand("pause");
  await app.runtime.trip.runCommand("resume");

  app.walker.altM += 100;
  await app.advanceTime(1000);
  app.walker.altM -= 100;
  await app.walkStraight(LEG_M);

  expectFullAscent(getTrip(app));
});

it("measures the same ascent across process death", async () => {
  const app = await (await startClimb()).relaunchApp();

  await app.walkStraight(LEG_M);

  expectFullAscent(getTrip(app));
});

it("measures the same ascent when accuracy is poor during an auto-pause", async () => {
  const app = await startClimb({ autoPauseKmh: 1 });

  app.walker.hAccM = 12;
  await app.advanceTime(15_000);
  app.walker.hAccM = 4;
  await app.walkStraight(LEG_M);

  expectFullAscent(getTrip(app));
});

describe("a climb of 60 m during an auto-pause", () => {
  const SLOW_CLIMB_M = 60;

  async function climbSlowly(app: SimulatedApp, ascentM: number): Promise<void> {
    for (let climbedM = 0; climbedM < ascentM; climbedM += 1) {
      app.walker.altM += 1;
      await app.advanceTime(10_000);
    }
  }

  async function startAutoPause(): Promise<SimulatedApp> {
    const app = await startClimb({ autoPauseKmh: 1 });
    await app.advanceTime(15_000);
    return app;
  }

  async function expectSlowClimbAfterNextLeg(app: SimulatedApp): Promise<void> {
    await app.walkStraight(LEG_M);
    expectFullAscent({ ascentM: getTrip(app).ascentM - SLOW_CLIMB_M });
  }

  it("counts when a segment without a step interrupts it", async () => {
    const app = await startAutoPause();

    await climbSlowly(app, SLOW_CLIMB_M / 2);
    await app.runtime.trip.runCommand("resume");
    await climbSlowly(app, SLOW_CLIMB_M / 2);

    await expectSlowClimbAfterNextLeg(app);
  });

  it("counts up to a manual pause", async () => {
    const app = await startAutoPause();
    await climbSlowly(app, SLOW_CLIMB_M);

    await app.runtime.trip.runCommand("resume");
    await app.runtime.trip.runCommand("pause");
    await climbSlowly(app, 20);
    await app.runtime.trip.runCommand("resume");

    await expectSlowClimbAfterNextLeg(app);
  });

  it("counts after process death", async () => {
    const app = await startAutoPause();
    await climbSlowly(app, SLOW_CLIMB_M);

    await expectSlowClimbAfterNextLeg(await app.relaunchApp());
  });
});

it("measures the same ascent when Resume ends a long auto-pause during a spike", async () => {
  const app = await startClimb({ autoPauseKmh: 1 });
  await app.advanceTime(120_000);

  app.walker.altM += 40;
  await app.runtime.trip.runCommand("resume");
  await app.advanceTime(2000);
  app.walker.altM -= 40;
  await app.walkStraight(LEG_M);

  expectFullAscent(getTrip(app));
});

it("keeps unlogged altitudes out of a trace whose logging begins during an auto-pause", async () => {
  const app = await startClimb({ autoPauseKmh: 1, loggingEnabled: false });
  await app.advanceTime(15_000);

  await app.runtime.settings.updateSettings({ loggingEnabled: true });
  await app.walkStraight(LEG_M);

  expect(await readTraces(app)).toMatchObject([{ altMinM: expect.closeTo(START_ALT_M + GRADIENT * LEG_M) }]);
});

it("imports the export of a paused climb with the same ascent", async () => {
  const app = await startClimb();
  await app.runtime.trip.runCommand("pause");
  await app.runtime.trip.runCommand("resume");
  await app.walkStraight(LEG_M);

  expectFullAscent(await transferTrace(app));
});

it("imports the export of a climb without the time of an auto-pause that had no fixes", async () => {
  const app = await startClimb({ autoPauseKmh: 1 });
  await app.advanceTime(11_000);
  app.adapters.clock.advanceTime(1_800_000);
  await app.walkStraight(LEG_M);
  const { movingMs } = getTrip(app);

  // The first point is logged a second after Start.
  expect((await transferTrace(app)).durationMs).toBe(movingMs - 1000);
});

it("measures the same ascent with two pauses and no step between them", async () => {
  const app = await startClimb();

  for (const command of ["pause", "resume", "pause", "resume"] as const) {
    await app.runtime.trip.runCommand(command);
    await app.advanceTime(2000);
  }
  await app.walkStraight(LEG_M);

  expectFullAscent(getTrip(app));
});

it("adds no ascent when the altitude converges at the start and a pause precedes the first step", async () => {
  const app = await launchApp();
  await app.runtime.trip.runCommand("start");
  for (let second = 0; second < 60; second += 1) {
    app.walker.altM += 1;
    await app.advanceTime(1000);
  }

  await app.runtime.trip.runCommand("pause");
  await app.runtime.trip.runCommand("resume");
  await app.walkStraight(LEG_M);

  expect(getTrip(app).ascentM).toBe(0);
});

import { measurementAtoms } from "@/atoms/measurement-atoms";
import { noticeAtom } from "@/atoms/notice-atoms";
import { tripAtom } from "@/atoms/trip-atoms";
import { offsetCoordinates } from "@/domain/geo/coordinates";
import { IDLE_TRIP } from "@/domain/trip/trip";
import { launchApp } from "@dev/simulation/simulated-app";
import { createFix } from "@dev/trip/synthetic-fixes";
import { getTrip, readPoints, readTraces, startWalk } from "./trip-fixtures";

describe("Stop", () => {
  it("completes the trace with the trip's totals", async () => {
    const app = await startWalk();

    await app.runtime.trip.runCommand("stop");

    expect(await readTraces(app)).toMatchObject([
      { status: "complete", distanceM: expect.closeTo(100), durationMs: 72_000, pointCount: 16 },
    ]);
  });

  it("notifies subscribers of the saved trace", async () => {
    const app = await startWalk();
    const { activeTraceId } = getTrip(app);
    const listener = jest.fn();
    app.runtime.trip.subscribeToSavedTraces(listener);

    await app.runtime.trip.runCommand("stop");

    expect(listener.mock.calls).toEqual([[activeTraceId]]);
  });

  it.each([
    ["en-GB", 9, "Saved as “Saturday morning trek”"],
    ["en-GB", 12, "Saved as “Saturday afternoon trek”"],
    ["en-GB", 22, "Saved as “Saturday night trek”"],
    ["fi-FI", 17, "Tallennettu nimellä ”Lauantain iltaretki”"],
  ])("names the trace in %s after its start at hour %d", async (locale, hour, expectedMessage) => {
    const app = await startWalk({
      snapshot: { timeMs: new Date(2026, 8, 12, hour).getTime() },
      locale,
    });

    await app.runtime.trip.runCommand("stop");

    expect(app.runtime.store.get(noticeAtom)?.message).toBe(expectedMessage);
  });

  it.each([
    [0, 0],
    [1, 0],
    [2, 1],
  ])("after %d fixes leaves %d traces", async (fixCount, expectedCount) => {
    const app = await launchApp();
    await app.runtime.trip.runCommand("start");
    await app.advanceTime(fixCount * 1000);

    await app.runtime.trip.runCommand("stop");

    expect(await readTraces(app)).toHaveLength(expectedCount);
  });
});

it("saves the trace before Reset clears the totals", async () => {
  const app = await startWalk();

  await app.runtime.trip.runCommand("reset");

  expect(getTrip(app)).toEqual(IDLE_TRIP);
  expect(await readTraces(app)).toMatchObject([{ status: "complete", distanceM: expect.closeTo(100) }]);
});

describe("commands", () => {
  it("applies only the first of two simultaneous Starts", async () => {
    const { trip } = (await launchApp()).runtime;

    expect(await Promise.all([trip.runCommand("start"), trip.runCommand("start")])).toEqual(["applied", "ignored"]);
  });

  it("applies a command before its write has finished", async () => {
    const app = await startWalk();

    void app.runtime.trip.runCommand("pause");

    expect(getTrip(app).state).toBe("paused");
  });

  it("cannot start without location permission", async () => {
    const app = await launchApp({
      configure: ({ adapters }) => adapters.locationProvider.setAccess({ permission: "denied" }),
    });

    expect(await app.runtime.trip.runCommand("start")).toBe("needsApp");
  });
});

describe("settings that change during a trip", () => {
  it("leaves the unlogged part out of the trace, but not out of the trip", async () => {
    const app = await startWalk();

    await app.runtime.settings.updateSettings({ loggingEnabled: false });
    await app.walkStraight(100);
    await app.runtime.settings.updateSettings({ loggingEnabled: true });
    await app.walkStraight(100);
    await app.runtime.trip.runCommand("stop");

    expect(getTrip(app).distanceM).toBeCloseTo(300);
    expect(await readTraces(app)).toMatchObject([{ distanceM: expect.closeTo(200), durationMs: 144_000 }]);
    expect((await readPoints(app)).at(-1)).toMatchObject({ segment: 1, distanceM: expect.closeTo(200) });
  });

  it("saves what was logged when logging is off at Stop", async () => {
    const app = await startWalk();
    await app.runtime.settings.updateSettings({ loggingEnabled: false });

    await app.runtime.trip.runCommand("stop");

    expect(await readTraces(app)).toMatchObject([{ status: "complete", pointCount: 16 }]);
  });

  it("resumes when auto-pause is turned off", async () => {
    const app = await startWalk({ settings: { autoPauseKmh: 1 } });
    await app.advanceTime(20_000);
    expect(getTrip(app).isAutoPaused).toBe(true);

    await app.runtime.settings.updateSettings({ autoPauseKmh: null });

    expect(getTrip(app).state).toBe("running");
  });
});

it("stores no trace and shows no notice when logging is off throughout", async () => {
  const app = await startWalk({ settings: { loggingEnabled: false } });

  await app.runtime.trip.runCommand("stop");

  expect(await readTraces(app)).toEqual([]);
  expect(app.runtime.store.get(noticeAtom)).toBeNull();
});

it("ignores a cached fix from before Start", async () => {
  const app = await launchApp();
  await app.runtime.trip.runCommand("start");
  const ts = app.adapters.clock.getTimeMs() - 600_000;

  await app.adapters.locationProvider.emitFix(createFix({ ...offsetCoordinates(app.walker.position, 2000, 0), ts }));
  await app.advanceTime(3000);

  expect(getTrip(app)).toMatchObject({ distanceM: 0, pointCount: 1 });
});

it("counts a walk without signal at the first fix after it", async () => {
  const app = await startWalk({ settings: { autoPauseKmh: 1 } });
  app.walker.hasSignal = false;
  await app.walkStraight(400);

  app.walker.hasSignal = true;
  await app.advanceTime(1000);

  expect(getTrip(app)).toMatchObject({ movingMs: 361_000, distanceM: expect.closeTo(500) });
});

it("shows no maximum speed below the average when the receiver reports 10 % too little", async () => {
  const app = await launchApp();
  const { store, trip } = app.runtime;
  app.receiver.transformFix = (fix) => ({ ...fix, speedMps: 0.9 * (fix.speedMps ?? 0) });
  await trip.runCommand("start");

  await app.walkStraight(300);

  expect(store.get(measurementAtoms.maxSpeed)).toEqual(store.get(measurementAtoms.averageSpeed));
});

describe("duration", () => {
  it("continues through signal loss, without an auto-pause", async () => {
    const app = await startWalk({ settings: { autoPauseKmh: 1 } });

    app.walker.hasSignal = false;
    await app.walkStraight(400);
    expect(getTrip(app)).toMatchObject({ state: "running", movingMs: 360_000 });
  });

  it("ends at the auto-pause although the device sleeps through it", async () => {
    const app = await startWalk({ settings: { autoPauseKmh: 1 } });
    await app.advanceTime(1000);

    app.adapters.clock.advanceTime(3_600_000);
    app.adapters.clock.emitTick();

    expect(getTrip(app)).toMatchObject({ isAutoPaused: true, movingMs: 73_000 + 10_000 });
  });

  it.each([-600_000, 3_600_000])("is not affected by a clock correction of %d ms", async (shiftMs) => {
    const app = await startWalk();

    app.adapters.clock.shiftWallClock(shiftMs);
    await app.walkStraight(100);

    expect(getTrip(app)).toMatchObject({ movingMs: 144_000, distanceM: expect.closeTo(200), pointCount: 29 });
  });

  it("is published once a second however often the clock ticks", async () => {
    const app = await startWalk();
    const listener = jest.fn();
    app.runtime.store.sub(tripAtom, listener);
    app.walker.hasSignal = false;

    for (let tickIndex = 0; tickIndex < 8; tickIndex += 1) await app.advanceTime(250);

    expect(listener).toHaveBeenCalledTimes(2);
  });
});

import { TRIP_ACTIONS } from "@/domain/trip/trip";
import { getTrip, readTraces } from "@/services/trip/__tests__/trip-fixtures";
import { fc } from "@test/seeded-properties";
import { createCommand, launchWithWatch, pollSnapshot, sendAction, sendCommand, walkWithWatch } from "./watch-requests";

describe("a current command", () => {
  it("starts a trip", async () => {
    const app = await launchWithWatch();

    await sendAction(app, "start");

    expect(getTrip(app).state).toBe("running");
  });

  it.each(["stop", "reset"] as const)("saves the trace on %s", async (action) => {
    const app = await walkWithWatch();

    await sendAction(app, action);

    expect(await readTraces(app)).toMatchObject([{ status: "complete" }]);
  });

  it("resumes while the phone is locked", async () => {
    const app = await walkWithWatch();
    app.adapters.device.setAppActive(false);
    await sendAction(app, "pause");
    await app.advanceTime(60_000);

    await sendAction(app, "resume");

    expect(getTrip(app).state).toBe("running");
  });

  it("stops a trip that the phone has paused since the snapshot", async () => {
    const app = await walkWithWatch();
    const stop = await createCommand(app, "stop");
    await app.runtime.trip.runCommand("pause");

    expect(await sendCommand(app, stop)).toMatchObject({ result: "applied", snapshot: { tripState: "idle" } });
  });

  it("is unaffected by a correction of the phone's clock", async () => {
    const app = await walkWithWatch();
    const pause = await createCommand(app, "pause");
    app.adapters.clock.shiftWallClock(3_600_000);

    expect(await sendCommand(app, pause)).toMatchObject({ result: "applied" });
  });
});

describe("a late command", () => {
  it.each([
    [-1, "stale"],
    [10_000, "applied"],
    [10_001, "stale"],
  ])("at an age of %i ms is %s", async (ageMs, result) => {
    const app = await walkWithWatch();
    const pause = await createCommand(app, "pause");

    expect(await sendCommand(app, { ...pause, phoneTimeMs: pause.phoneTimeMs - ageMs })).toMatchObject({ result });
  });

  it("never changes a later trip, even within the same millisecond", async () => {
    const actionArbitrary = fc.constantFrom(...TRIP_ACTIONS);
    await fc.assert(
      fc.asyncProperty(actionArbitrary, fc.constantFrom("stop", "reset"), async (lateAction, endingAction) => {
        const app = await launchWithWatch();
        await app.runtime.trip.runCommand("start");
        const lateCommand = await createCommand(app, lateAction);
        await app.runtime.trip.runCommand(endingAction);
        await app.runtime.trip.runCommand("start");

        const reply = await sendCommand(app, lateCommand);

        expect(reply).toMatchObject({ result: "stale", snapshot: { tripState: "running" } });
      }),
      { numRuns: 25 },
    );
  });

  it("is checked after phone commands that have not been written yet", async () => {
    const app = await walkWithWatch();
    const stop = await createCommand(app, "stop");

    await Promise.all([
      app.runtime.trip.runCommand("stop"),
      app.runtime.trip.runCommand("start"),
      sendCommand(app, stop),
    ]);

    expect(getTrip(app).state).toBe("running");
  });

  it("is stale after process death, although the trip continues", async () => {
    const app = await walkWithWatch();
    const stop = await createCommand(app, "stop");
    const relaunchedApp = await app.relaunchApp();
    const { phoneTimeMs } = await pollSnapshot(relaunchedApp);

    const reply = await sendCommand(relaunchedApp, { ...stop, phoneTimeMs });

    expect(reply).toMatchObject({ result: "stale", snapshot: { tripState: "running" } });
  });
});

describe("a duplicate command", () => {
  it.each([0, 10_000, 21_000])("does not pause a resumed trip %i ms later", async (delayMs) => {
    const app = await walkWithWatch();
    const pause = await createCommand(app, "pause");
    await sendCommand(app, pause);
    await app.runtime.trip.runCommand("resume");
    await app.advanceTime(delayMs);

    await sendCommand(app, pause);

    expect(getTrip(app).state).toBe("running");
  });

  it("gets the result of the original that is still in progress", async () => {
    const app = await walkWithWatch();
    const stop = await createCommand(app, "stop");

    const replies = await Promise.all([sendCommand(app, stop), sendCommand(app, stop)]);

    expect(replies).toMatchObject([{ result: "applied" }, { result: "applied" }]);
  });
});

describe("Start on a locked phone", () => {
  it("asks for the app when location updates cannot begin", async () => {
    jest.spyOn(console, "warn").mockImplementation(() => {});
    const app = await launchWithWatch();
    app.adapters.device.setAppActive(false);

    expect(await sendAction(app, "start")).toMatchObject({ result: "needsApp", snapshot: { tripState: "idle" } });
  });

  it("is applied while the watch is keeping location updates on", async () => {
    const app = await launchWithWatch();
    await pollSnapshot(app);
    await app.advanceTime(1000);
    app.adapters.device.setAppActive(false);

    expect(await sendAction(app, "start")).toMatchObject({ result: "applied" });
  });
});

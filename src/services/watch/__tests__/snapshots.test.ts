import { startGuidance } from "@dev/navigation/start-guidance";
import messages from "@test/fixtures/watch-messages.json";
import { launchWithWatch, pollSnapshot, walkWithWatch } from "./watch-requests";

it("formats values in the user's units", async () => {
  const app = await walkWithWatch({ settings: { speedUnit: "mph", altitudeUnit: "ft", courseUnit: "compassPoints" } });

  expect(await pollSnapshot(app)).toMatchObject({
    speed: { value: "3.1", unit: "mph" },
    distance: { value: "0.06", unit: "mi" },
    course: { value: "N" },
    altitude: { value: "6,916", unit: "ft" },
  });
});

it("gains no field while the phone is navigating", async () => {
  const app = await walkWithWatch();
  await startGuidance(app);

  expect(Object.keys(await pollSnapshot(app))).toEqual(Object.keys(messages.replies.running.snapshot));
});

it("keeps only the distance when a poll wakes the phone 10 s after its last fix", async () => {
  const app = await walkWithWatch();

  app.adapters.clock.advanceTime(10_000);

  expect(await pollSnapshot(app)).toMatchObject({
    status: "waitingForGps",
    speed: { value: "—" },
    course: { value: "—" },
    altitude: { value: "—" },
    distance: { value: "0.10" },
  });
});

it("refers the user to the phone while the trip cannot be saved", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  const app = await walkWithWatch();

  app.adapters.sqlDatabase.setDiskFull(true);
  await app.walkStraight(10);

  expect(await pollSnapshot(app)).toMatchObject({ status: "needsApp" });
});

it("does not report logging for a trip with logging off", async () => {
  const app = await walkWithWatch({ settings: { loggingEnabled: false } });

  expect(await pollSnapshot(app)).toMatchObject({ status: "running" });
});

it("reports an automatic pause", async () => {
  const app = await walkWithWatch({ settings: { autoPauseKmh: 1 } });

  await app.advanceTime(15_000);

  expect(await pollSnapshot(app)).toMatchObject({ tripState: "paused", status: "autoPaused" });
});

it("asks for the app when foreground-only permission has suspended the trip", async () => {
  const app = await walkWithWatch({
    configure: ({ adapters }) => adapters.locationProvider.setAccess({ permission: "foreground" }),
  });

  app.adapters.device.setAppActive(false);

  expect(await pollSnapshot(app)).toMatchObject({ status: "needsApp" });
});

describe("without a trip", () => {
  it("has live values, also after the phone is locked", async () => {
    const app = await launchWithWatch();
    await pollSnapshot(app);
    await app.advanceTime(1000);

    app.adapters.device.setAppActive(false);
    await app.walkStraight(25);

    expect(await pollSnapshot(app)).toMatchObject({ status: "ready", speed: { value: "5.0" } });
  });

  it("leaves the receiver off for a watch that is not polling", async () => {
    const app = await launchWithWatch();

    expect(app.adapters.locationProvider.isWatching).toBe(false);
  });

  it.each([
    [29_999, true],
    [30_000, false],
  ])("%i ms after the last poll has isWatching %s", async (delayMs, isWatching) => {
    const app = await launchWithWatch();
    await pollSnapshot(app);
    await app.advanceTime(5000);
    await pollSnapshot(app);

    await app.advanceTime(delayMs);

    expect(app.adapters.locationProvider.isWatching).toBe(isWatching);
  });
});

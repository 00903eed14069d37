import { glassesBatteryPercentAtom, glassesBrightnessAtom } from "@/atoms/glasses-atoms";
import { startGuidance } from "@dev/navigation/start-guidance";
import { launchWithGlasses } from "./launch-with-glasses";

afterEach(() => jest.useRealTimers());

it("sends nothing while nothing changes", async () => {
  const { app, emulator } = await launchWithGlasses();
  emulator.receivedByteCount = 0;

  await app.advanceTime(60_000);

  expect(emulator.receivedByteCount).toBe(0);
});

it("refreshes once per second when values change ten times per second", async () => {
  const { app, emulator } = await launchWithGlasses();
  const refreshTimesMs: number[] = [];
  emulator.subscribeToPictureChanges(() => refreshTimesMs.push(app.adapters.clock.getMonotonicMs()));
  await app.runtime.trip.runCommand("start");

  for (let stepIndex = 0; stepIndex < 35; stepIndex += 1) {
    app.walker.altM += 1;
    await app.advanceTime(100);
  }

  expect(refreshTimesMs).toEqual([2000, 3000, 4000]);
});

it("keeps showing live values without a trip, in the background with JS timers frozen", async () => {
  const { app, getText } = await launchWithGlasses();
  jest.useFakeTimers();
  app.adapters.device.setAppActive(false);

  await app.walkStraight(50, 90);

  expect(getText()).toContain("12 m 90 5.0 km/h");
});

describe("while navigating", () => {
  it("shows data in the data-only layout", async () => {
    const { app, getText } = await launchWithGlasses();
    await startGuidance(app);

    await app.runtime.settings.updateSettings({ glassesLayout: "data" });
    await app.advanceTime(1000);

    expect(getText()).toContain("Altitude Course");
  });

  it("shows the error when the wearer has left the route", async () => {
    const { app, getText } = await launchWithGlasses();
    const server = await startGuidance(app);
    server.behaviour = "refuse";

    app.walker.driftM = 60;
    await app.advanceTime(10_000);

    expect(getText()).toContain("60 m OFF ROUTE");
  });

  it("removes the directions when the fix turns stale", async () => {
    const { app, getText } = await launchWithGlasses();
    await startGuidance(app);

    app.walker.hasSignal = false;
    await app.advanceTime(11_000);

    expect(getText()).toContain("-- m Waiting for GPS");
  });

  it("removes the directions within a second of entering the background without background permission", async () => {
    const { app, getText } = await launchWithGlasses();
    app.adapters.locationProvider.setAccess({ permission: "foreground" });
    await app.runtime.location.requestForegroundPermission();
    await startGuidance(app);

    app.adapters.device.setAppActive(false);
    await app.advanceTime(1000);

    expect(getText()).toContain("-- m Open Taival");
  });
});

describe("brightness and battery", () => {
  it("adopts the brightness that the glasses have stored", async () => {
    const { store, emulator } = await launchWithGlasses();

    expect([store.get(glassesBrightnessAtom), emulator.state.luma]).toEqual([11, 11]);
  });

  it("sends only the last value of a slider drag", async () => {
    const { app, emulator } = await launchWithGlasses();
    emulator.receivedByteCount = 0;

    [9, 6, 3, 0].forEach(app.runtime.glasses.setBrightness);
    await app.advanceTime(5000);

    expect(emulator).toMatchObject({ state: { luma: 0 }, receivedByteCount: 6 });
  });

  it.each([-1, 16, 2.5])("rejects a brightness of %d", async (brightness) => {
    const { app } = await launchWithGlasses();

    expect(() => app.runtime.glasses.setBrightness(brightness)).toThrow(RangeError);
  });

  it("ignores a battery level over 100", async () => {
    const { store, emulator } = await launchWithGlasses();

    emulator.setBatteryPercent(255);

    expect(store.get(glassesBatteryPercentAtom)).toBe(82);
  });
});

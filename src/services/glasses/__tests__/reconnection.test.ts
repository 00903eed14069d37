import { glassesConnectionAtom, glassesStateAtom } from "@/atoms/glasses-atoms";
import { launchWithGlasses } from "./launch-with-glasses";

/** Takes the glasses out of range, and records the delay before each connection attempt. */
async function launchAndLoseLink() {
  const setup = await launchWithGlasses();
  const { app, transport } = setup;
  const { connect } = transport;
  const delaysSec: number[] = [];
  let previousMs = app.adapters.clock.getMonotonicMs();
  transport.connect = (...parameters) => {
    const nowMs = app.adapters.clock.getMonotonicMs();
    delaysSec.push((nowMs - previousMs) / 1000);
    previousMs = nowMs;
    return connect(...parameters);
  };
  transport.setInRange(false);
  return { ...setup, delaysSec };
}

beforeEach(() => void jest.spyOn(console, "warn").mockImplementation());
afterEach(() => jest.useRealTimers());

it("logs the error of a failed attempt", async () => {
  const { app } = await launchAndLoseLink();

  await app.advanceTime(2000);

  expect(console.warn).toHaveBeenCalledWith(
    expect.objectContaining({ message: expect.stringContaining("unreachable") }),
  );
});

it("backs off from 2 s to 60 s in the background with JS timers frozen", async () => {
  const { app, delaysSec } = await launchAndLoseLink();
  jest.useFakeTimers();
  app.adapters.device.setAppActive(false);

  await app.advanceTime(182_000);

  expect(delaysSec).toEqual([2, 4, 8, 16, 32, 60, 60]);
});

it("starts from 2 s again after a successful connection", async () => {
  const { app, transport, delaysSec } = await launchAndLoseLink();
  await app.advanceTime(6000);
  transport.setInRange(true);
  await app.advanceTime(8000);

  transport.dropLink();
  await app.advanceTime(2000);

  expect(delaysSec).toEqual([2, 4, 8, 2]);
});

it("replaces the outdated picture on reconnection", async () => {
  const { app, transport, getText } = await launchAndLoseLink();
  await app.runtime.settings.updateSettings({ speedUnit: "mph" });

  transport.setInRange(true);
  await app.advanceTime(2000);

  expect(getText()).toBe("Altitude Course 12 m -- 0.0 mph 0.00 mi 0:00 :00");
});

it("connects at once on retryNow, and only once", async () => {
  const { app, transport, delaysSec } = await launchAndLoseLink();
  transport.setInRange(true);

  app.runtime.glasses.retryNow();
  app.runtime.glasses.retryNow();
  await app.advanceTime(60_000);

  expect(delaysSec).toEqual([0]);
});

it("retries at once when the user returns to the app", async () => {
  const { app, delaysSec } = await launchAndLoseLink();

  app.adapters.device.setAppActive(false);
  app.adapters.device.setAppActive(true);

  expect(delaysSec).toEqual([0]);
});

it("assumes that the glasses have switched off once an attempt fails after 3 minutes", async () => {
  const { app, store } = await launchAndLoseLink();

  await app.advanceTime(179_000);
  expect(store.get(glassesConnectionAtom)).toMatchObject({ isProbablyPoweredOff: false });
  await app.advanceTime(3000);
  expect(store.get(glassesConnectionAtom)).toMatchObject({ isProbablyPoweredOff: true });
});

it("keeps location updates running until the glasses have switched off", async () => {
  const { app } = await launchAndLoseLink();

  await app.advanceTime(179_000);
  expect(app.adapters.locationProvider.isWatching).toBe(true);
  await app.advanceTime(3000);
  expect(app.adapters.locationProvider.isWatching).toBe(false);
});

it.each([
  [170_000, false],
  [190_000, true],
])("after %d ms without Bluetooth on a locked phone, asking to open the app is %s", async (outageMs, expected) => {
  const { app, transport, getText } = await launchWithGlasses();
  app.adapters.device.setAppActive(false);
  transport.setBluetoothState("off");
  await app.advanceTime(outageMs);

  transport.setBluetoothState("on");
  await app.advanceTime(20_000);

  expect(getText().includes("Open Taival")).toBe(expected);
});

it("makes no attempt while Bluetooth is off", async () => {
  const { app, transport, delaysSec } = await launchAndLoseLink();

  transport.setBluetoothState("off");
  await app.advanceTime(120_000);

  expect(delaysSec).toEqual([]);
});

it("reconnects as soon as Bluetooth is on again", async () => {
  const { app, store, transport } = await launchWithGlasses();
  transport.setBluetoothState("off");
  await app.advanceTime(120_000);

  transport.setBluetoothState("on");
  await app.adapters.clock.yieldToEventLoop();

  expect(store.get(glassesStateAtom)).toBe("connected");
});

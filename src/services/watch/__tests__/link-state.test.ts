import { watchStateAtom } from "@/atoms/watch-atoms";
import { launchApp, type SimulatedApp } from "@dev/simulation/simulated-app";
import { pollSnapshot } from "./watch-requests";

async function readState({ runtime, adapters }: SimulatedApp) {
  await adapters.clock.yieldToEventLoop();
  return runtime.store.get(watchStateAtom);
}

it.each<[string, (app: SimulatedApp) => unknown]>([
  ["2 s after launch", (app) => app.advanceTime(2000)],
  ["at the watch's first request", pollSnapshot],
  ["when the app returns to the foreground", (app) => [false, true].forEach(app.adapters.device.setAppActive)],
])("finds an unannounced watch %s", async (_description, triggerRead) => {
  const app = await launchApp();
  app.adapters.watchLink.state = "reachable";

  await triggerRead(app);

  expect(await readState(app)).toBe("reachable");
});

it("discards a read that finishes after a newer one", async () => {
  const app = await launchApp();
  const { watchLink, clock } = app.adapters;
  const oldStatus = await watchLink.getStatus();
  jest.spyOn(watchLink, "getStatus").mockReturnValueOnce(clock.yieldToEventLoop().then(() => oldStatus));

  app.runtime.watch.refreshState();
  watchLink.setState("reachable");

  expect(await readState(app)).toBe("reachable");
});

it("launches without a watch when the link fails to start", async () => {
  jest.spyOn(console, "warn").mockImplementation(() => {});

  const app = await launchApp({
    configure: ({ adapters }) =>
      jest.spyOn(adapters.watchLink, "startListening").mockRejectedValue(new Error("native module not found")),
  });

  expect(await readState(app)).toBe("notPaired");
});

it("never calls the link on a tablet", async () => {
  const watchLink = { system: "watchOs" as const, startListening: jest.fn(), getStatus: jest.fn() };
  const app = await launchApp({
    deviceName: "tablet",
    createAdapters: () => ({ watchLink }),
  });

  app.runtime.watch.refreshState();
  await app.advanceTime(2000);

  expect(watchLink.startListening).not.toHaveBeenCalled();
  expect(watchLink.getStatus).not.toHaveBeenCalled();
});

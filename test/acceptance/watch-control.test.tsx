import { act, screen } from "@testing-library/react-native";
import { walkWithWatch } from "@/services/watch/__tests__/watch-requests";
import { createWatchSession } from "@dev/watch/watch-session";
import { advanceTime, pressTestId, renderApp } from "@test/render-app";

async function showTripOnBothDevices() {
  const app = await walkWithWatch();
  const watch = createWatchSession(app);
  watch.startPolling();
  await app.advanceTime(1000);
  await renderApp(app);
  return { app, watch };
}

it("shows paused on both devices within 2 s of Pause on the watch", async () => {
  const { app, watch } = await showTripOnBothDevices();

  await act(async () => void watch.pressButton("pause"));
  await advanceTime(app, 2000);

  expect(watch.getDisplay().status).toBe("paused");
  expect(screen.getByTestId("logging-chip")).toHaveTextContent("Paused");
});

it("shows paused on the watch within 2 s of Pause on the phone", async () => {
  const { app, watch } = await showTripOnBothDevices();

  await pressTestId("trip-pause");
  await advanceTime(app, 2000);

  expect(watch.getDisplay().status).toBe("paused");
});

it("resets both devices only once the watch has confirmed", async () => {
  const { watch } = await showTripOnBothDevices();

  await act(() => watch.pressButton("reset"));
  expect(screen.getByTestId("distance-value")).toHaveTextContent("0.10");

  await act(watch.confirmReset);
  expect(screen.getByTestId("distance-value")).toHaveTextContent("—");
  expect(watch.getDisplay().snapshot?.distance.value).toBe("—");
});

it("does not apply a Stop that was pressed out of range when the link returns", async () => {
  const { app, watch } = await showTripOnBothDevices();
  await act(async () => app.adapters.watchLink.setState("notReachable"));
  await watch.pressButton("stop");

  await act(async () => app.adapters.watchLink.setState("reachable"));
  await advanceTime(app, 3000);

  expect(watch.getDisplay().status).toBe("commandFailed");
  expect(screen.getByTestId("logging-chip")).toHaveTextContent("Logging");
});

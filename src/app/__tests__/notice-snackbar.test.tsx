import { act, screen } from "@testing-library/react-native";
import { noticeAtom } from "@/atoms/notice-atoms";
import { launchApp, type SimulatedApp } from "@dev/simulation/simulated-app";
import { advanceTime, renderApp } from "@test/render-app";

let app: SimulatedApp;

function showNotice(): Promise<void> {
  return act(async () => app.runtime.store.set(noticeAtom, { message: "Saved" }));
}

beforeEach(async () => {
  app = await launchApp();
  await renderApp(app);
  await showNotice();
});

it.each([
  [4000, 1],
  [5000, 0],
])("after %i ms shows %i notices", async (elapsedMs, expectedCount) => {
  await advanceTime(app, elapsedMs);

  expect(screen.queryAllByText("Saved")).toHaveLength(expectedCount);
});

it("restarts the timeout when a notice is repeated", async () => {
  await advanceTime(app, 4000);

  await showNotice();
  await advanceTime(app, 4000);

  expect(screen.getByText("Saved")).toBeOnTheScreen();
});

it("keeps a notice until the app returns from the background", async () => {
  await act(async () => app.adapters.device.setAppActive(false));
  await advanceTime(app, 60_000);

  await act(async () => app.adapters.device.setAppActive(true));
  await advanceTime(app, 1000);

  expect(screen.getByText("Saved")).toBeOnTheScreen();
});

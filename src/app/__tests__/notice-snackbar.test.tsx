import { DeviceEventEmitter } from "react-native";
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

describe("with the keyboard open", () => {
  const KEYBOARD_TOP = 300;
  const getWrapper = () => screen.getByTestId("notice-outer-layer").parent;

  function emitKeyboardEvent(name: "keyboardDidShow" | "keyboardDidHide"): Promise<void> {
    return act(async () => DeviceEventEmitter.emit(name, { endCoordinates: { screenY: KEYBOARD_TOP } }));
  }

  beforeEach(() => emitKeyboardEvent("keyboardDidShow"));
  afterEach(() => emitKeyboardEvent("keyboardDidHide"));

  it("moves a visible notice above it", () => {
    expect(getWrapper()).toHaveStyle({ minHeight: KEYBOARD_TOP });
  });

  it("shows a new notice above it", async () => {
    await act(async () => app.runtime.store.set(noticeAtom, { message: "Deleted" }));

    expect(getWrapper()).toHaveStyle({ minHeight: KEYBOARD_TOP });
  });

  it("lowers the notice when it closes", async () => {
    await emitKeyboardEvent("keyboardDidHide");

    expect(getWrapper()).not.toHaveStyle({ minHeight: KEYBOARD_TOP });
  });
});

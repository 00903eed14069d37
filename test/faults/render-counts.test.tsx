import { act, render, screen } from "@testing-library/react-native";
import { Profiler } from "react";
import { App } from "@/app/app";
import * as metric from "@/components/common/metric";
import { pairEmulatedGlasses } from "@dev/glasses/pair-emulated-glasses";
import { startGuidance } from "@dev/navigation/start-guidance";
import { launchApp, type SimulatedApp } from "@dev/simulation/simulated-app";
import { createReceiverNoise } from "@dev/trip/receiver-noise";
import { advanceTime, openTab, pressTestId } from "@test/render-app";

/** Longer than any animation or delayed load of a screen that has just opened. */
const TRANSITION_SEC = 2;

const onCommit = jest.fn();
let app: SimulatedApp;

async function renderProfiledApp(): Promise<void> {
  await render(
    <Profiler id="app" onRender={onCommit}>
      <App runtime={Promise.resolve(app.runtime)} onRestart={jest.fn()} />
    </Profiler>,
  );
  await screen.findByTestId("tab-Dashboard", { includeHiddenElements: true });
  await advanceSeconds(TRANSITION_SEC);
}

/** Each second has its own `act`, because React merges the updates within one. */
async function advanceSeconds(durationSec: number): Promise<void> {
  for (let second = 0; second < durationSec; second += 1) {
    await advanceTime(app, 1000);
    await act(() => jest.advanceTimersByTime(1000));
  }
}

async function countCommits(durationSec: number): Promise<number> {
  onCommit.mockClear();
  await advanceSeconds(durationSec);
  return onCommit.mock.calls.length;
}

beforeEach(async () => {
  app = await launchApp();
  await app.runtime.trip.runCommand("start");
  await app.advanceTime(5000);
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

describe("a fix on the Dashboard", () => {
  it("renders only the metrics whose text has changed", async () => {
    const renderMetric = jest.spyOn(metric, "Metric");
    await renderProfiledApp();
    renderMetric.mockClear();

    app.walker.altM += 1;
    await advanceTime(app, 1000);

    expect(renderMetric.mock.calls.map(([{ label }]) => label).sort()).toEqual(["Altitude", "Duration", "Highest"]);
  });

  it("renders nothing when it changes no text", async () => {
    await app.runtime.trip.runCommand("pause");
    await renderProfiledApp();

    app.walker.altM += 0.1;

    expect(await countCommits(10)).toBe(0);
  });
});

describe("with a trip, guidance and glasses running", () => {
  beforeEach(async () => {
    await pairEmulatedGlasses(app);
    await renderProfiledApp();
    await act(() => startGuidance(app));
    app.receiver.transformFix = createReceiverNoise("open", 1);
  });

  async function countBackgroundCommits(): Promise<number> {
    await advanceSeconds(TRANSITION_SEC);
    await act(() => app.adapters.device.setAppActive(false));
    // Long enough to pass a turn and a change of minute.
    return countCommits(180);
  }

  it("renders once for each fix in the foreground", async () => {
    await advanceSeconds(TRANSITION_SEC);

    expect(await countCommits(10)).toBe(10);
  });

  it.each(["Dashboard", "Map", "Navigate", "Traces", "Devices"] as const)(
    "renders nothing in the background with %s open",
    async (tabName) => {
      await openTab(tabName);

      expect(await countBackgroundCommits()).toBe(0);
    },
  );

  it.each([
    { screenName: "Navigation", testId: "guidance-bar" },
    { screenName: "the heads-up screen", testId: "main-panel" },
  ])("renders nothing in the background with $screenName open", async ({ testId }) => {
    await pressTestId(testId);

    expect(await countBackgroundCommits()).toBe(0);
  });
});

import { act, screen } from "@testing-library/react-native";
import { recordHelsinkiWalk } from "@dev/dashboard/helsinki-walk";
import { launchApp, type LaunchOptions } from "@dev/simulation/simulated-app";
import { advanceTime, openTab, pressButton, pressTestId, renderApp } from "@test/render-app";

async function launchRunningTrip(options?: LaunchOptions) {
  const app = await launchApp(options);
  await recordHelsinkiWalk(app, 1);
  return app;
}

async function renderRunningTrip(options?: LaunchOptions) {
  const app = await launchRunningTrip(options);
  await renderApp(app);
  return app;
}

describe("reception", () => {
  it("shows dashes and waits for GPS before the first fix", async () => {
    await renderApp(await launchApp());

    expect(screen.getByTestId("speed-value")).toHaveTextContent("—");
    expect(screen.getByText("Waiting for GPS")).toBeOnTheScreen();
  });

  it("keeps the totals when the signal is lost", async () => {
    const app = await renderRunningTrip();
    app.walker.hasSignal = false;

    await advanceTime(app, 11_000);

    expect(screen.getByTestId("speed-value")).toHaveTextContent("—");
    expect(screen.getByTestId("distance-value")).toHaveTextContent("0.08");
  });

  it("says how inaccurate a weak fix is", async () => {
    const app = await renderRunningTrip();
    app.walker.hAccM = 85;

    await advanceTime(app, 11_000);

    expect(screen.getByText("Weak GPS (±85 m)")).toBeOnTheScreen();
  });
});

describe("controls", () => {
  it("keeps the trip running when Reset is cancelled", async () => {
    await renderRunningTrip();

    await pressTestId("trip-reset");
    await pressTestId("dialog-cancel");

    expect(screen.getByTestId("trip-pause")).toBeOnTheScreen();
  });

  it("clears the totals when Reset is confirmed", async () => {
    await renderRunningTrip();

    await pressTestId("trip-reset");
    await pressTestId("dialog-confirm");

    expect(await screen.findByLabelText("Distance — km")).toBeOnTheScreen();
  });

  it("leaves the totals on screen after Stop", async () => {
    await renderRunningTrip();

    await pressTestId("trip-stop");

    expect(await screen.findByTestId("trip-start")).toBeOnTheScreen();
    expect(screen.getByTestId("distance-value")).toHaveTextContent("0.08");
  });

  it("offers Start trip once logging is switched off from its chip", async () => {
    await renderApp(await launchApp());

    await pressTestId("logging-chip");
    await pressTestId("logging-switch");
    await pressTestId("sheet-close");

    expect(screen.getByRole("button", { name: "Start trip" })).toBeOnTheScreen();
  });
});

describe("status", () => {
  it("says that a pause is automatic", async () => {
    const app = await renderRunningTrip({ settings: { autoPauseKmh: 1 } });
    app.walker.path = [];

    await advanceTime(app, 40_000);

    expect(screen.getByText("Auto-paused")).toBeOnTheScreen();
  });

  it("shows a running trip on the other tabs", async () => {
    await renderRunningTrip();

    await openTab("Devices");

    expect(screen.getByTestId("trip-status-bar")).toHaveTextContent("Logging0.08 km · 0:01:00");
  });

  it("shows a failed write", async () => {
    jest.spyOn(console, "warn").mockImplementation();
    const app = await renderRunningTrip();
    app.adapters.sqlDatabase.setDiskFull(true);

    await advanceTime(app, 6000);

    expect(screen.getByTestId("write-failed-banner")).toBeOnTheScreen();
  });

  it("gives the length of the gap in a recovered trip", async () => {
    await renderApp(await (await launchRunningTrip()).relaunchApp(20 * 60_000));

    expect(screen.getByTestId("recovery-banner")).toHaveTextContent(/closed for 20 min/);
  });

  it("states no duration for a gap during which the clock was set back", async () => {
    await renderApp(await (await launchRunningTrip()).relaunchApp(-20 * 60_000));

    expect(screen.getByTestId("recovery-banner")).toHaveTextContent(/after Taival was closed\. Resume/);
  });

  it("links a recovered trip to the battery settings", async () => {
    const app = await (await launchRunningTrip()).relaunchApp(20 * 60_000);
    await renderApp(app);

    await pressButton("Battery settings");

    expect(app.adapters.device.openedSettings).toEqual(["battery"]);
  });

  it("releases the receiver when the idle app goes to the background", async () => {
    const app = await launchApp();
    await renderApp(app);

    await act(() => app.adapters.device.setAppActive(false));
    await advanceTime(app, 10_000);

    expect(app.adapters.locationProvider.isWatching).toBe(false);
  });
});

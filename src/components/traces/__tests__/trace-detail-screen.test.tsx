import { screen } from "@testing-library/react-native";
import type { Settings } from "@/domain/settings/settings";
import { launchApp } from "@dev/simulation/simulated-app";
import { HELSINKI_START } from "@dev/simulation/walker";
import { createStraightPath, storeGeneratedTrace, type WalkOptions } from "@dev/traces/generate-trace";
import { fireAccessibilityAction, openTab, pressButton, pressTestId, renderApp } from "@test/render-app";

/** Opens a level 2.5 km walk whose points are 10 m and 5 s apart. */
async function openDetail(walk: WalkOptions = {}, settings: Partial<Settings> = {}) {
  const app = await launchApp({ settings });
  await storeGeneratedTrace(app, {
    id: "pallas",
    name: "Pallas",
    path: createStraightPath(2499.9),
    getSpeedMps: () => 2,
    ...walk,
  });
  await renderApp(app);
  await openTab("Traces");
  await pressTestId("trace-row-pallas");
  await screen.findByTestId("trace-detail");
  return app;
}

function adjustSlider(testId: string, actionName: "increment" | "decrement") {
  return fireAccessibilityAction(screen.getByTestId(testId), actionName);
}

describe("the detail", () => {
  it("shows the trace's statistics", async () => {
    await openDetail();

    expect(screen.getByTestId("trace-distance")).toHaveTextContent("2.50");
    expect(screen.getByTestId("trace-duration")).toHaveTextContent("0:20:50");
    expect(screen.getByTestId("trace-average-speed")).toHaveTextContent("7.2");
    expect(screen.getByTestId("trace-highest")).toHaveTextContent("12");
  });

  it("splits by the mile when speed is in mph", async () => {
    await openDetail({}, { speedUnit: "mph" });

    expect(screen.getAllByTestId("split-row")[0]).toHaveAccessibleName("1 mi, min/mi 13:25, Ascent 0 m, Descent 0 m");
  });

  it("shows the duration of a trace without times as unknown", async () => {
    await openDetail({ startTimeMs: null });

    expect(screen.getByTestId("trace-duration")).toHaveTextContent("—");
    expect(screen.getByText(/This trace has no times/)).toBeOnTheScreen();
  });

  it("charts speed when the trace has no altitudes", async () => {
    await openDetail({ getAltitudeM: () => null });

    expect(screen.getByTestId("profile-chart")).toHaveAccessibleName("Speed");
  });

  it("mirrors the profile's cursor on the map", async () => {
    const app = await openDetail();

    await adjustSlider("profile-chart", "increment");

    expect(app.adapters.mapRenderer.getProps().overlays.cursor?.features).toMatchObject([
      { geometry: { coordinates: [HELSINKI_START.lon, HELSINKI_START.lat] } },
    ]);
  });

  it("reads the speed at the cursor from the speed profile", async () => {
    await openDetail();
    await adjustSlider("profile-chart", "increment");

    await pressTestId("profile-speedMps");

    expect(screen.getByTestId("profile-chart")).toHaveAccessibilityValue({ text: "7.2 km/h at 0.00 km" });
  });

  it("shows the trace on the Map tab", async () => {
    await openDetail();

    await pressButton("Show on map");

    expect(await screen.findByTestId("map-stored-trace")).toHaveTextContent(/Pallas/);
  });

  it("returns to the list when the trace is deleted", async () => {
    await openDetail();
    await pressTestId("open-trace-menu");
    await pressTestId("trace-action-delete");

    await pressTestId("dialog-confirm");

    expect(await screen.findByTestId("traces-empty")).toBeOnTheScreen();
  });
});

describe("trimming", () => {
  async function openTrimScreen() {
    const app = await openDetail();
    await pressTestId("open-trace-menu");
    await pressTestId("trace-action-trim");
    await screen.findByTestId("trim-screen");
    return app;
  }

  it("is disabled until a handle has moved", async () => {
    await openTrimScreen();

    expect(screen.getByTestId("trim-trace")).toBeDisabled();
  });

  it("dims the part to be cut on the map", async () => {
    const app = await openTrimScreen();

    await adjustSlider("trim-end", "decrement");

    expect(app.adapters.mapRenderer.getProps().overlays.dimmedTrace?.features).toHaveLength(1);
  });

  it("says what will be cut before it asks for confirmation", async () => {
    await openTrimScreen();
    await pressTestId("trim-start-later");

    await pressTestId("trim-trace");

    expect(await screen.findByText(/^0.01 km \(5 s\) will be cut, leaving 2.49 km \(21 min\)/)).toBeOnTheScreen();
  });

  it("returns to the detail of the shortened trace", async () => {
    await openTrimScreen();
    await pressTestId("trim-end-earlier");
    await pressTestId("trim-trace");

    await pressTestId("dialog-confirm");

    expect(await screen.findByTestId("trace-distance")).toHaveTextContent("2.49");
  });
});

import { act, screen } from "@testing-library/react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";
import type { DeviceName } from "@dev/simulation/fake-device";
import { launchApp, type SimulatedApp } from "@dev/simulation/simulated-app";
import { HELSINKI_START } from "@dev/simulation/walker";
import { storeGeneratedTrace } from "@dev/traces/generate-trace";
import { advanceTime, openTab, pressTestId, renderApp } from "@test/render-app";

async function renderTablet(deviceName: DeviceName): Promise<SimulatedApp> {
  jest.mocked(useSafeAreaFrame).mockReturnValue({ x: 0, y: 0, width: 1180, height: 820 });
  const app = await launchApp({ deviceName });
  await storeGeneratedTrace(app, { id: "pallas", name: "Pallas" });
  await renderApp(app);
  return app;
}

// The cellular tablet proves that each test looks where the control would be.
describe.each([
  { deviceName: "wifi-tablet", verb: "hides", controlCount: 0 },
  { deviceName: "tablet", verb: "offers", controlCount: 1 },
] as const)("a $deviceName", ({ deviceName, verb, controlCount }) => {
  it(`${verb} the Navigate screen`, async () => {
    await renderTablet(deviceName);

    await openTab("Navigate");

    expect(screen.queryAllByTestId("destination-search")).toHaveLength(controlCount);
  });

  it(`${verb} navigation to a map pin`, async () => {
    const app = await renderTablet(deviceName);
    await openTab("Map");

    await act(() => app.adapters.mapRenderer.getProps().onPress?.(HELSINKI_START));
    await screen.findByTestId("map-pin-card");

    expect(screen.queryAllByTestId("map-pin-navigate")).toHaveLength(controlCount);
  });

  it(`${verb} navigation to a waypoint`, async () => {
    const app = await renderTablet(deviceName);
    await openTab("Map");
    await advanceTime(app, 1000);
    await pressTestId("map-mark-position");

    const { overlays, onWaypointPress } = app.adapters.mapRenderer.getProps();
    await act(() => onWaypointPress?.(String(overlays.waypoints?.features[0]?.properties?.id)));
    await screen.findByTestId("waypoint-sheet");

    expect(screen.queryAllByTestId("waypoint-navigate")).toHaveLength(controlCount);
  });

  it(`${verb} following a trace`, async () => {
    await renderTablet(deviceName);

    await openTab("Traces");
    await screen.findByTestId("export-gpx");

    expect(screen.queryAllByTestId("follow-trace")).toHaveLength(controlCount);
  });

  it(`${verb} navigation to a geo link`, async () => {
    const app = await renderTablet(deviceName);

    await act(async () => app.adapters.device.openUrl("geo:60.17,24.95"));
    await advanceTime(app, 1000);

    expect(screen.queryAllByTestId("selected-destination")).toHaveLength(controlCount);
  });

  it(`${verb} the navigation settings`, async () => {
    await renderTablet(deviceName);

    await pressTestId("open-settings");
    await screen.findByTestId("open-about");

    expect(screen.queryAllByTestId("travel-mode-walk")).toHaveLength(controlCount);
  });

  it("says that watches are not supported", async () => {
    await renderTablet(deviceName);

    await openTab("Devices");

    expect(screen.getByTestId("watch-panel")).toHaveTextContent(/Not supported on tablets/);
  });

  it("has no watch chip", async () => {
    await renderTablet(deviceName);

    await screen.findByTestId("glasses-chip");

    expect(screen.queryByTestId("watch-chip")).not.toBeOnTheScreen();
  });
});

it("explains on Navigate that a tablet needs cellular hardware", async () => {
  await renderTablet("wifi-tablet");

  await openTab("Navigate");

  expect(screen.getByText("Navigation needs a cellular-capable tablet")).toBeOnTheScreen();
});

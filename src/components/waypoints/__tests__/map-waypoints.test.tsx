import { act } from "@testing-library/react-native";
import { MAX_MAP_WAYPOINT_COUNT } from "@/storage/waypoint-map-repository";
import { importWaypointGrid } from "@dev/gpx/transfer-files";
import { launchApp, type SimulatedApp } from "@dev/simulation/simulated-app";
import { advanceTime, openTab, renderApp } from "@test/render-app";

let app: SimulatedApp;

const getOverlay = () => app.adapters.mapRenderer.getProps().overlays.waypoints;

/** Reports a view about 200 m wide. */
async function moveMap(lat: number, lon: number): Promise<void> {
  const { onViewportChange } = app.adapters.mapRenderer.getProps();
  await act(() =>
    onViewportChange({ center: { lat, lon }, zoom: 17, bounds: [lon - 0.002, lat - 0.001, lon + 0.002, lat + 0.001] }),
  );
}

beforeEach(async () => {
  app = await launchApp();
  await importWaypointGrid(app, MAX_MAP_WAYPOINT_COUNT + 1);
  app.runtime.gpx.dismissResult();
  await renderApp(app);
  await openTab("Map");
  await moveMap(60.17, 24.94);
});

it("draws the waypoints of the area that the map moves to", async () => {
  await moveMap(60.17, 25.94);

  expect(getOverlay()?.features).toMatchObject([{ properties: { name: "Hut 51" } }]);
});

it("keeps its waypoint overlay when a fix moves the map by a metre", async () => {
  const overlay = getOverlay();

  await advanceTime(app, 1000);
  await moveMap(60.17001, 24.94);

  expect(getOverlay()).toBe(overlay);
});

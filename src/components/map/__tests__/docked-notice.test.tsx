import { act, fireEvent, screen } from "@testing-library/react-native";
import { RADIUS } from "@/constants/layout";
import { DETAIL_MIN_ZOOM } from "@/domain/map/detail-sources";
import { installBlankRegion } from "@dev/map/install-blank-region";
import { LIBRARY } from "@dev/navigation/sample-destinations";
import { createFakeTileSource } from "@dev/regions/fake-tile-source";
import { VECTOR_TILE_DATA } from "@dev/regions/sample-tiles";
import type { SimulatedApp } from "@dev/simulation/simulated-app";
import { createStraightPath, storeGeneratedTrace } from "@dev/traces/generate-trace";
import { launchWithTileSource } from "@test/region-fixtures";
import { advanceTime, openTab, pressButton, pressTestId, renderApp } from "@test/render-app";

const NOTICE_HEIGHT = 48;

let app: SimulatedApp;

function fireLayout(testId: string, height: number): Promise<void> {
  return fireEvent(screen.getByTestId(testId), "layout", { nativeEvent: { layout: { width: 320, height } } });
}

function getZoom(): number | undefined {
  return app.adapters.mapRenderer.getProps().camera?.zoom;
}

async function openTraceDetail(traceId = "walk"): Promise<void> {
  await openTab("Traces");
  await pressTestId(`trace-row-${traceId}`);
  await screen.findByTestId("trace-detail");
}

async function openTrim(): Promise<void> {
  await openTab("Traces");
  await pressTestId("trace-actions-walk");
  await pressTestId("trace-action-trim");
}

async function openDestination(): Promise<void> {
  await act(async () => app.runtime.destinations.selectDestination(LIBRARY));
  await openTab("Navigate");
}

async function openGuidance(mapHeight = 400): Promise<void> {
  await act(() => app.runtime.navigation.followTrace("walk", "forward"));
  await advanceTime(app, 1000);
  await pressTestId("guidance-bar");
  await fireLayout("guidance-map-area", mapHeight);
}

beforeEach(async () => {
  app = await launchWithTileSource(createFakeTileSource(VECTOR_TILE_DATA));
  await installBlankRegion(app);
  await storeGeneratedTrace(app, { id: "walk" });
  await renderApp(app);
});

describe.each([
  ["Trace detail", openTraceDetail],
  ["Trim", openTrim],
  ["Navigate", openDestination],
  ["guidance", openGuidance],
])("where a region is blank, the map of %s", (_screenName, openScreen) => {
  it("shows the notice", async () => {
    await openScreen();

    expect(await screen.findByText("The offline map is blank here")).toBeOnTheScreen();
  });

  it("makes no request", async () => {
    await openScreen();
    await screen.findByText("The offline map is blank here");

    expect(app.adapters.network.requests).toEqual([]);
  });

  it("draws the tile source after Load online", async () => {
    await openScreen();

    await pressButton("Load online");

    expect(app.adapters.mapRenderer.getProps().mapStyle.specification.sources).toHaveProperty("online");
  });
});

it("reports that Load online has failed", async () => {
  await act(async () => app.adapters.network.setOnline(false));
  await openTraceDetail();

  await pressButton("Load online");

  expect(await screen.findByText("Map detail isn’t loading")).toBeOnTheScreen();
});

it("is absent without a tile source", async () => {
  await act(() => app.runtime.settings.updateSettings({ tileSourceUrl: "" }));

  await openTraceDetail();

  expect(screen.queryByTestId("map-missing-detail")).toBeNull();
});

it("leaves the trace fitted in the height above it", async () => {
  await openTraceDetail();
  await fireLayout("map-canvas", 200);
  const expectedZoom = getZoom();

  await fireLayout("map-canvas", 200 + NOTICE_HEIGHT);
  await fireLayout("map-docked-notice", NOTICE_HEIGHT);

  expect(getZoom()).toBe(expectedZoom);
});

it("stays when its own height takes the zoom below that of detail", async () => {
  await act(async () => app.adapters.network.setOnline(false));
  await act(() => storeGeneratedTrace(app, { id: "trek", path: createStraightPath(60_000), intervalSec: 600 }));
  await openTraceDetail("trek");
  await fireLayout("map-canvas", 200);

  await fireLayout("map-docked-notice", NOTICE_HEIGHT);

  expect(getZoom()).toBeLessThan(DETAIL_MIN_ZOOM);
  expect(screen.getByTestId("map-missing-detail")).toBeOnTheScreen();
});

it.each([
  [119, 0],
  [120, 1],
])("on a guidance map with %i dp uncovered, the notice count is %i", async (uncoveredHeight, noticeCount) => {
  await openGuidance(uncoveredHeight + RADIUS);

  expect(screen.queryAllByTestId("map-missing-detail")).toHaveLength(noticeCount);
});

import { act, screen } from "@testing-library/react-native";
import { getDistanceM } from "@/domain/geo/coordinates";
import { OVERLAY_IDS } from "@/domain/map/style/overlay-layers";
import { startGuidance } from "@dev/navigation/start-guidance";
import { installRegionFile } from "@dev/regions/install-region-file";
import type { SimulatedApp } from "@dev/simulation/simulated-app";
import { HELSINKI_START } from "@dev/simulation/walker";
import { createStraightPath, storeGeneratedTrace } from "@dev/traces/generate-trace";
import { advanceTime, openTab, pressButton, pressTestId } from "@test/render-app";
import { openMap } from "./open-map";

const startTrip = (app: SimulatedApp) => app.runtime.trip.runCommand("start");
const storeKilometreTrace = (app: SimulatedApp) => storeGeneratedTrace(app, { id: "ridge", name: "Ridge" });

function getCameraOffsetM({ adapters }: SimulatedApp): number | null {
  const { camera } = adapters.mapRenderer.getProps();
  return camera && getDistanceM(HELSINKI_START, camera.center);
}

async function pickStoredTrace(): Promise<void> {
  await pressTestId("map-follow-storedTrace");
  await pressTestId("pick-trace-ridge");
  await screen.findByTestId("map-stored-trace");
}

it("keeps the position in the middle", async () => {
  const { app, walkStraight } = await openMap();

  await walkStraight(100);

  expect(getCameraOffsetM(app)).toBeCloseTo(100, 0);
});

it("stops following at a gesture", async () => {
  const { getProps, startGesture, walkStraight } = await openMap();

  await startGesture();
  await walkStraight(10);

  expect(getProps().camera).toBeNull();
});

it("resumes following with one button", async () => {
  const { app, startGesture, walkStraight } = await openMap();
  await startGesture();
  await walkStraight(100);

  await pressButton("Resume following");

  expect(getCameraOffsetM(app)).toBeCloseTo(100, 0);
});

it("centres the active trace", async () => {
  const { app, walkStraight } = await openMap({ prepare: startTrip });
  await walkStraight(100);

  await pressTestId("map-follow-activeTrace");

  expect(getCameraOffsetM(app)).toBeCloseTo(50, 0);
});

it("centres the stored trace that is picked", async () => {
  const { app } = await openMap({ prepare: storeKilometreTrace });

  await pickStoredTrace();

  expect(getCameraOffsetM(app)).toBeCloseTo(500, -1);
});

it("keeps drawing a stored trace while following the position", async () => {
  const { listFeatures } = await openMap({ prepare: storeKilometreTrace });
  await pickStoredTrace();

  await pressTestId("map-follow-position");

  expect(listFeatures("storedTrace")).toHaveLength(1);
});

it("removes a stored trace on request", async () => {
  const { listFeatures } = await openMap({ prepare: storeKilometreTrace });
  await pickStoredTrace();

  await pressButton("Hide trace");

  expect(listFeatures("storedTrace")).toEqual([]);
});

it("gives no ascent for a stored trace without altitudes", async () => {
  await openMap({
    prepare: (app) => storeGeneratedTrace(app, { id: "ridge", name: "Ridge", getAltitudeM: () => null }),
  });

  await pickStoredTrace();

  expect(screen.getByTestId("map-stored-trace")).toHaveTextContent("Ridge1.0 km12 min");
});

it("opens the detail of a stored trace from its card", async () => {
  await openMap({ prepare: storeKilometreTrace });
  await pickStoredTrace();

  await pressTestId("map-open-trace");

  expect(await screen.findByTestId("trace-detail")).toBeOnTheScreen();
});

it("draws the route and its destination", async () => {
  const { app, listFeatures } = await openMap();

  await act(() => startGuidance(app));

  expect([listFeatures("route")?.length, listFeatures("destination")?.length]).toEqual([1, 1]);
});

describe("a new fix", () => {
  async function openMapWhileWalking() {
    const map = await openMap({
      async prepare(app) {
        await installRegionFile(app);
        await storeKilometreTrace(app);
        await startTrip(app);
        app.walker.path = createStraightPath(10_000);
      },
    });
    await advanceTime(map.app, 10_000);
    return map;
  }

  it("changes neither the style nor any overlay but the tail and the position", async () => {
    const { app, getProps } = await openMapWhileWalking();
    const { mapStyle, overlays } = getProps();

    await advanceTime(app, 10_000);

    expect(getProps().mapStyle).toBe(mapStyle);
    expect(OVERLAY_IDS.filter((id) => getProps().overlays[id] !== overlays[id])).toEqual([
      "activeTraceTail",
      "position",
    ]);
  });

  it("does not move a camera that follows a stored trace", async () => {
    const { app, getProps } = await openMapWhileWalking();
    await pickStoredTrace();
    const { camera } = getProps();

    await advanceTime(app, 10_000);

    expect(getProps().camera).toBe(camera);
  });

  it("renders no map behind another tab", async () => {
    const { app } = await openMapWhileWalking();
    await openTab("Devices");
    const { renderCount } = app.adapters.mapRenderer;

    await advanceTime(app, 10_000);

    expect(app.adapters.mapRenderer.renderCount).toBe(renderCount);
  });

  it("renders no map during an hour in the background", async () => {
    const { app } = await openMapWhileWalking();
    await act(() => app.adapters.device.setAppActive(false));
    const { renderCount } = app.adapters.mapRenderer;

    await advanceTime(app, 3_600_000);

    expect(app.adapters.mapRenderer.renderCount).toBe(renderCount);
  });
});

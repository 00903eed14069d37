import { readFileSync } from "node:fs";
import { act, screen } from "@testing-library/react-native";
import { startHelsinkiLoop } from "@dev/dashboard/helsinki-walk";
import { HELSINKI_REGION_PATH, installRegionFile } from "@dev/regions/install-region-file";
import { createTileServer, TILE_JSON_PATH } from "@dev/regions/tile-server";
import type { SimulatedApp } from "@dev/simulation/simulated-app";
import { HELSINKI_START } from "@dev/simulation/walker";
import { advanceTime, pressButton, pressTestId } from "@test/render-app";
import { openMap } from "./open-map";

const TILE_ORIGIN = "https://tiles.test";
const settings = { tileSourceUrl: TILE_ORIGIN + TILE_JSON_PATH };

async function startTileServer({ adapters }: SimulatedApp): Promise<void> {
  adapters.network.servers.set(TILE_ORIGIN, await createTileServer(readFileSync(HELSINKI_REGION_PATH)));
}

describe("map detail", () => {
  it("comes from the tile source outside installed regions", async () => {
    const { getProps } = await openMap({ settings, prepare: startTileServer });

    expect(getProps().mapStyle.specification.sources.online).toMatchObject({ tiles: [`${TILE_ORIGIN}/{z}/{x}/{y}`] });
  });

  it("takes no request during a trip inside an installed region", async () => {
    const { app, getProps } = await openMap({ settings, prepare: installRegionFile });
    startHelsinkiLoop(app.walker);
    app.walker.speedMps = 15;

    await act(() => app.runtime.trip.runCommand("start"));
    for (const mode of ["position", "activeTrace"]) {
      await pressTestId(`map-follow-${mode}`);
      await advanceTime(app, 80_000);
    }
    await act(() => app.runtime.trip.runCommand("stop"));

    expect(app.adapters.network.requests).toEqual([]);
    expect(JSON.stringify(getProps().mapStyle)).not.toContain(TILE_ORIGIN);
  });

  it("has a notice that leads to Offline maps where there is none", async () => {
    await openMap();

    await pressTestId("map-missing-detail-action");

    expect(await screen.findByTestId("offline-maps-screen")).toBeOnTheScreen();
  });

  it("has a notice for as long as the tile source is unreachable", async () => {
    const { app } = await openMap({ settings });
    expect(screen.getByTestId("map-missing-detail")).toHaveTextContent(/Map detail isn’t loading/);

    await startTileServer(app);
    await advanceTime(app, 30_000);

    expect(screen.queryByTestId("map-missing-detail")).not.toBeOnTheScreen();
  });

  it("can be downloaded for the visible area", async () => {
    const { getProps } = await openMap({ settings, prepare: startTileServer });
    await act(() =>
      getProps().onViewportChange({ center: HELSINKI_START, zoom: 15, bounds: [24.94, 60.165, 24.95, 60.17] }),
    );

    await pressTestId("map-layers");
    await pressTestId("download-area");

    expect(await screen.findByTestId("download-plan", {}, { timeout: 30_000 })).toBeOnTheScreen();
  });
});

it("says that it is waiting for GPS once the fix is stale", async () => {
  const { app } = await openMap();

  app.walker.hasSignal = false;
  await advanceTime(app, 11_000);

  expect(screen.getByTestId("map-no-fix")).toHaveTextContent("Waiting for GPS");
});

it("says that there is no active trace to follow", async () => {
  await openMap();

  await pressTestId("map-follow-activeTrace");

  expect(screen.getByText("No trace is being logged")).toBeOnTheScreen();
});

it("leads to the system's settings when location is denied", async () => {
  const { app } = await openMap({
    configure: ({ adapters }) => adapters.locationProvider.setAccess({ permission: "denied" }),
  });

  await pressButton("Open settings");

  expect(app.adapters.device.openedSettings).toEqual(["app"]);
});

it("draws the map on a retry after its files could not be unpacked", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  await openMap({
    configure: ({ adapters }) =>
      jest.spyOn(adapters.mapRenderer, "prepareAssets").mockRejectedValueOnce(new Error("ENOSPC")),
  });

  await pressTestId("map-retry");

  expect(await screen.findByTestId("map-credit")).toBeOnTheScreen();
});

import { screen } from "@testing-library/react-native";
import { useEffect } from "react";
import { View } from "react-native";
import type { MapRenderer } from "@/ports/map-renderer";
import { followGuidance } from "@dev/navigation/start-guidance";
import { FAKE_TILE_SOURCE_URL } from "@dev/regions/fake-tile-source";
import { installRegionFile } from "@dev/regions/install-region-file";
import { FAKE_ROUTER_URL } from "@dev/routing/fake-valhalla-server";
import { launchApp, type SimulatedApp } from "@dev/simulation/simulated-app";
import { advanceTime, openTab, pressTestId, renderApp, user } from "@test/render-app";

/** The native map fetches the URLs in its style by itself, without the network port. */
function createRecordingMapView(urls: string[]): MapRenderer["MapView"] {
  return function RecordingMapView({ mapStyle }) {
    useEffect(() => void urls.push(...(JSON.stringify(mapStyle).match(/(?<!\\)"https?:[^"]+"/g) ?? [])), [mapStyle]);
    return <View testID="map-view" />;
  };
}

async function advanceTimeOnMap(app: SimulatedApp): Promise<void> {
  await screen.findByTestId("map-view");
  await advanceTime(app, 60_000);
}

async function walkToPlace(app: SimulatedApp, placeName: string): Promise<void> {
  await openTab("Navigate");
  await user.paste(await screen.findByTestId("destination-search"), placeName);
  await pressTestId("match-0");
  await pressTestId("go");
  await screen.findByTestId("guidance-screen", {}, { timeout: 60_000 });

  followGuidance(app);
  while (app.walker.path.length > 0) await advanceTime(app, 30_000);
  await pressTestId("finish-navigation");
}

it("makes no network request during a whole trip inside an installed region, though both servers are set", async () => {
  const mapUrls: string[] = [];
  const app = await launchApp({
    settings: { routerUrl: FAKE_ROUTER_URL, tileSourceUrl: FAKE_TILE_SOURCE_URL },
    createAdapters: ({ adapters }) => ({
      mapRenderer: { ...adapters.mapRenderer, MapView: createRecordingMapView(mapUrls) },
    }),
  });
  const { network, geocoder } = app.adapters;
  await installRegionFile(app);
  await renderApp(app);

  await pressTestId("trip-start");
  await openTab("Map");
  await advanceTimeOnMap(app);
  await walkToPlace(app, "Ateneum");
  await openTab("Map");
  await advanceTimeOnMap(app);
  await openTab("Dashboard");
  await pressTestId("trip-stop");
  await openTab("Traces");
  await user.press(await screen.findByTestId(/^trace-row/));
  await advanceTimeOnMap(app);

  expect([...network.requests, ...geocoder.queries, ...mapUrls]).toEqual([]);
});

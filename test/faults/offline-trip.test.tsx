import { BLANK_CORNER, installRegionWithBlankCorner } from "@test/region-fixtures";
import { act, screen } from "@testing-library/react-native";
import { useEffect } from "react";
import { View } from "react-native";
import { guidancePlanAtom } from "@/atoms/navigation-atoms";
import { HOUR_MS } from "@/domain/units/durations";
import type { MapRenderer } from "@/ports/map-renderer";
import { followGuidance } from "@dev/navigation/start-guidance";
import { FAKE_TILE_SOURCE_URL } from "@dev/regions/fake-tile-source";
import { installRegionFile } from "@dev/regions/install-region-file";
import { FAKE_ROUTER_URL } from "@dev/routing/fake-valhalla-server";
import { launchApp, type SimulatedApp } from "@dev/simulation/simulated-app";
import { advanceTime, openTab, pressTestId, renderApp, user } from "@test/render-app";

const ROUTING_TIMEOUT_MS = 60_000;

/** Far enough to cause a reroute. */
const DETOUR = { distanceM: 150, courseDeg: 225 };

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

async function requestRoute(searchText: string): Promise<void> {
  await openTab("Navigate");
  await user.paste(await screen.findByTestId("destination-search"), searchText);
  await pressTestId("match-0");
  await pressTestId("go");
}

async function walkToDestination(app: SimulatedApp): Promise<void> {
  await screen.findByTestId("guidance-screen", {}, { timeout: ROUTING_TIMEOUT_MS });
  const { store, clock } = app.runtime;
  const firstPlan = store.get(guidancePlanAtom);
  await act(() => app.walkStraight(DETOUR.distanceM, DETOUR.courseDeg));
  if (store.get(guidancePlanAtom) === firstPlan) throw new Error("DETOUR must cause a reroute");

  followGuidance(app);
  const deadlineMs = clock.getMonotonicMs() + HOUR_MS;
  while (app.walker.path.length > 0 && clock.getMonotonicMs() < deadlineMs) await advanceTime(app, 30_000);
  await pressTestId("finish-navigation");
}

/** Runs a trip with a map, guidance, a reroute and the saved trace, while both servers are set. */
async function listTripRequests(
  installRegion: (app: SimulatedApp) => Promise<unknown>,
  startGuidance: () => Promise<void>,
): Promise<unknown[]> {
  const mapUrls: string[] = [];
  const app = await launchApp({
    settings: { routerUrl: FAKE_ROUTER_URL, tileSourceUrl: FAKE_TILE_SOURCE_URL },
    createAdapters: ({ adapters }) => ({
      mapRenderer: { ...adapters.mapRenderer, MapView: createRecordingMapView(mapUrls) },
    }),
  });
  const { network, geocoder } = app.adapters;
  await installRegion(app);
  await renderApp(app);

  await pressTestId("trip-start");
  await openTab("Map");
  await advanceTimeOnMap(app);
  await startGuidance();
  await walkToDestination(app);
  await openTab("Map");
  await advanceTimeOnMap(app);
  await openTab("Dashboard");
  await pressTestId("trip-stop");
  await openTab("Traces");
  await user.press(await screen.findByTestId(/^trace-row/));
  await advanceTimeOnMap(app);

  return [...network.requests, ...geocoder.queries, ...mapUrls];
}

it("makes no network request during a whole trip inside an installed region", async () => {
  expect(await listTripRequests(installRegionFile, () => requestRoute("Ateneum"))).toEqual([]);
});

it("makes no network request during a whole trip into a blank corner of a region", async () => {
  const requests = await listTripRequests(installRegionWithBlankCorner, async () => {
    await requestRoute(`${BLANK_CORNER.lat}, ${BLANK_CORNER.lon}`);
    await user.press(await screen.findByTestId("decline-server-use", {}, { timeout: ROUTING_TIMEOUT_MS }));
  });

  expect(requests).toEqual([]);
});

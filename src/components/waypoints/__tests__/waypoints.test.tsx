import { act, screen } from "@testing-library/react-native";
import { markedDestinationAtom } from "@/atoms/navigation-atoms";
import { offsetCoordinates } from "@/domain/geo/coordinates";
import { MAX_LISTED_WAYPOINT_COUNT } from "@/domain/waypoints/waypoint";
import { importWaypointGrid } from "@dev/gpx/transfer-files";
import { launchApp, type SimulatedApp } from "@dev/simulation/simulated-app";
import { HELSINKI_START } from "@dev/simulation/walker";
import { listWaypoints } from "@test/list-waypoints";
import { advanceTime, pressButton, pressTestId, renderApp, user } from "@test/render-app";

/** Opens the list with one waypoint at each of `distancesM` to the north. */
async function openWaypoints(distancesM: number[] = []) {
  const app = await launchApp();
  for (const distanceM of distancesM) {
    await app.runtime.waypoints.markMapPoint(offsetCoordinates(HELSINKI_START, distanceM, 0));
  }
  await renderApp(app);
  await advanceTime(app, 3000);
  await pressTestId("position-row");
  await pressTestId("position-waypoints");
  return app;
}

async function importHuts(app: SimulatedApp, waypointCount: number) {
  await act(() => importWaypointGrid(app, waypointCount));
  await act(app.runtime.gpx.dismissResult);
}

async function editName(name: string) {
  await pressTestId("waypoint-row");
  await pressTestId("waypoint-edit");
  await user.paste(await screen.findByTestId("name-input"), name);
}

it("marks the current position in one tap", async () => {
  await openWaypoints();

  await pressTestId("waypoints-mark");

  expect(await screen.findByTestId("waypoint-row")).toHaveTextContent(/^Waypoint 1Flag0 m/);
});

it("does not mark an outdated position", async () => {
  const app = await openWaypoints();
  app.walker.hasSignal = false;
  await advanceTime(app, 11_000);

  await pressTestId("waypoints-mark");

  expect(await listWaypoints(app)).toEqual([]);
});

it("leads to the location settings when a position is marked with location off", async () => {
  const app = await openWaypoints();
  app.adapters.locationProvider.setAccess({ areServicesEnabled: false });
  await advanceTime(app, 15_000);

  await pressTestId("waypoints-mark");
  await pressButton("Open settings");

  expect(app.adapters.device.openedSettings).toEqual(["location"]);
});

it("lists the nearest waypoint first", async () => {
  await openWaypoints([900, 200]);

  expect(screen.getAllByTestId("waypoint-row")[0]).toHaveTextContent(/Waypoint 2.*200 m N/);
});

it("lists only the waypoints that match the search", async () => {
  await openWaypoints([200, 900]);

  await user.paste(screen.getByTestId("waypoint-search"), "2");

  expect(screen.getByTestId("waypoint-row")).toHaveTextContent(/^Waypoint 2/);
});

it("offers to clear a search that has no match", async () => {
  await openWaypoints([200, 900]);
  await user.paste(screen.getByTestId("waypoint-search"), "sauna");

  await pressButton("Clear search");

  expect(screen.getAllByTestId("waypoint-row")).toHaveLength(2);
});

it.each([
  { waypointCount: MAX_LISTED_WAYPOINT_COUNT, hintCount: 0 },
  { waypointCount: MAX_LISTED_WAYPOINT_COUNT + 1, hintCount: 1 },
])("shows $hintCount hints to search with $waypointCount waypoints", async ({ waypointCount, hintCount }) => {
  const app = await openWaypoints();

  await importHuts(app, waypointCount);

  expect(screen.queryAllByText(/Search by name to find the others/)).toHaveLength(hintCount);
});

it("loads the list again after a failure", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  const app = await openWaypoints([200]);
  jest.spyOn(app.adapters.sqlDatabase, "query").mockRejectedValueOnce(new Error("disk I/O error"));
  await act(async () => app.runtime.waypoints.emitChange());

  await pressButton("Try again");

  expect(await screen.findByTestId("waypoint-row")).toBeOnTheScreen();
});

it("stores an edited name, symbol and note", async () => {
  const app = await openWaypoints([200]);

  await editName("Pöyris'); DROP TABLE waypoints");
  await pressTestId("symbol-water");
  await user.paste(screen.getByTestId("note-input"), "Boil first");
  await pressTestId("dialog-confirm");

  expect(await listWaypoints(await app.relaunchApp())).toMatchObject([
    { name: "Pöyris'); DROP TABLE waypoints", symbol: "Drinking Water", note: "Boil first" },
  ]);
});

it("keeps the typed name when saving fails", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  const app = await openWaypoints([200]);
  await editName("Camp");
  app.adapters.sqlDatabase.setDiskFull(true);

  await pressTestId("dialog-confirm");

  expect(await screen.findByText(/Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByTestId("name-input")).toHaveDisplayValue("Camp");
});

it("deletes a waypoint after confirmation", async () => {
  await openWaypoints([200]);

  await pressTestId("waypoint-row");
  await pressTestId("waypoint-delete");
  await pressTestId("dialog-confirm");

  expect(await screen.findByText("No waypoints yet")).toBeOnTheScreen();
});

describe("deleting many waypoints", () => {
  it("deletes all of them without a search", async () => {
    await openWaypoints([200, 900]);

    await pressButton("Delete all waypoints");
    await pressTestId("dialog-confirm");

    expect(await screen.findByText("No waypoints yet")).toBeOnTheScreen();
  });

  it("leaves those that the search does not match", async () => {
    await openWaypoints([200, 900]);
    await user.paste(screen.getByTestId("waypoint-search"), "2");

    await pressButton("Delete the matching waypoints");
    await pressTestId("dialog-confirm");

    expect(await screen.findByTestId("waypoint-row")).toHaveTextContent(/^Waypoint 1/);
  });

  it("counts the matches beyond the list's limit in the confirmation dialog", async () => {
    const app = await openWaypoints([200]);
    await importHuts(app, MAX_LISTED_WAYPOINT_COUNT + 2);
    await user.paste(screen.getByTestId("waypoint-search"), "hut");

    await pressButton("Delete the matching waypoints");

    expect(await screen.findByText("Delete 502 waypoints?")).toBeOnTheScreen();
  });

  it("deletes nothing when it is cancelled", async () => {
    const app = await openWaypoints([200, 900]);

    await pressButton("Delete all waypoints");
    await pressTestId("dialog-cancel");

    expect(await listWaypoints(app)).toHaveLength(2);
  });
});

it("makes a waypoint the destination", async () => {
  const app = await openWaypoints([200]);

  await pressTestId("waypoint-row");
  await pressTestId("waypoint-navigate");

  expect(app.runtime.store.get(markedDestinationAtom)).toMatchObject({ label: "Waypoint 1", source: "waypoint" });
});

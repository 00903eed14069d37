import { screen } from "@testing-library/react-native";
import { markedDestinationAtom } from "@/atoms/navigation-atoms";
import { waypointsAtom } from "@/atoms/waypoint-atoms";
import { offsetCoordinates } from "@/domain/geo/coordinates";
import { launchApp } from "@dev/simulation/simulated-app";
import { HELSINKI_START } from "@dev/simulation/walker";
import { advanceTime, pressTestId, renderApp, user } from "@test/render-app";

/** Opens the list with one waypoint at each of `distancesM` to the north. */
async function openWaypoints(distancesM: number[] = []) {
  const app = await launchApp();
  for (const distanceM of distancesM)
    await app.runtime.waypoints.markMapPoint(offsetCoordinates(HELSINKI_START, distanceM, 0));
  await renderApp(app);
  await advanceTime(app, 3000);
  await pressTestId("position-row");
  await pressTestId("position-waypoints");
  return app;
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

  expect(app.runtime.store.get(waypointsAtom)).toEqual([]);
});

it("lists the nearest waypoint first", async () => {
  await openWaypoints([900, 200]);

  expect(screen.getAllByTestId("waypoint-row")[0]).toHaveTextContent(/Waypoint 2.*200 m N/);
});

it("stores an edited name, symbol and note", async () => {
  const app = await openWaypoints([200]);

  await editName("Pöyris'); DROP TABLE waypoints");
  await pressTestId("symbol-water");
  await user.paste(screen.getByTestId("note-input"), "Boil first");
  await pressTestId("dialog-confirm");

  const { runtime } = await app.relaunchApp();
  expect(runtime.store.get(waypointsAtom)).toMatchObject([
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

it("makes a waypoint the destination", async () => {
  const app = await openWaypoints([200]);

  await pressTestId("waypoint-row");
  await pressTestId("waypoint-navigate");

  expect(app.runtime.store.get(markedDestinationAtom)).toMatchObject({ label: "Waypoint 1", source: "waypoint" });
});

import { formatterAtom, settingsAtom } from "@/atoms/settings-atoms";
import { getDistanceM } from "@/domain/geo/coordinates";
import { HOUR_MS } from "@/domain/units/durations";
import { parsePath, toCoordinates } from "@dev/navigation/simulate-guidance";
import { startGuidance, startGuidanceAlong } from "@dev/navigation/start-guidance";
import { buildRouteFromPolyline } from "@dev/routing/polyline-route";
import { launchApp, type SimulatedApp } from "@dev/simulation/simulated-app";
import { advanceTime, pressButton, pressTestId, renderApp } from "@test/render-app";
import { act, screen } from "@testing-library/react-native";

let app: SimulatedApp;

async function openGuidance(): Promise<void> {
  await renderApp(app);
  await pressTestId("guidance-bar");
}

async function startStraightLineEast(distanceM: number): Promise<void> {
  void app.runtime.navigation.startStraightLine({ ...toCoordinates([distanceM, 0]), label: "Hut", source: "map" });
  await app.advanceTime(1000);
}

beforeEach(async () => {
  app = await launchApp();
});

describe("100 m along a 600 m route", () => {
  beforeEach(async () => {
    await startGuidance(app);
    await app.advanceTime(72_000);
    await openGuidance();
  });

  it("shows the distance to the turn, the distance remaining, the distance travelled and the speed", () => {
    expect(screen.getByTestId("guidance-headline")).toHaveTextContent("100 m");
    expect(screen.getByLabelText("Remaining 500 m")).toBeOnTheScreen();
    expect(screen.getByLabelText("Travelled 0.10 km")).toBeOnTheScreen();
    expect(screen.getByLabelText("Speed 5.0 km/h")).toBeOnTheScreen();
  });

  it("shows the following turn", () => {
    expect(screen.getByLabelText("Then, after 200 m: Turn left onto Aleksanterinkatu")).toBeOnTheScreen();
  });

  it("shows the arrival time", () => {
    const expectedTime = app.runtime.store.get(formatterAtom).formatTime(app.adapters.clock.getTimeMs() + 360_000);

    expect(screen.getByTestId("guidance-arrival")).toHaveTextContent(expectedTime);
  });

  it("keeps the screen awake", () => {
    expect(app.adapters.device.keepAwakeCount).toBe(1);
  });

  it("mutes speech", async () => {
    await pressButton("Mute spoken instructions");

    expect(app.runtime.store.get(settingsAtom).voiceEnabled).toBe(false);
  });

  it("keeps guiding above the tabs when minimised", async () => {
    await pressTestId("minimise-guidance");
    await advanceTime(app, 36_000);

    expect(screen.getByTestId("guidance-bar")).toHaveTextContent("50 mTurn right onto Mikonkatu");
  });

  it("returns to the Dashboard when navigation is ended", async () => {
    await pressButton("End navigation");

    expect(await screen.findByRole("tab", { name: "Dashboard" })).toBeSelected();
    expect(screen.queryByTestId("guidance-bar")).not.toBeOnTheScreen();
  });

  it("says to turn around, without a distance, after a walk back along the route", async () => {
    await act(() => app.walkStraight(70, 180));

    expect(screen.getByTestId("instruction-card")).toHaveTextContent(/^Wrong wayTurn around/);
  });

  it("lists the next step without a distance while off route", async () => {
    app.walker.driftM = 60;
    await advanceTime(app, 3000);

    await pressTestId("open-steps");

    expect(screen.getAllByTestId("step-row")[0]).toHaveTextContent("Turn right onto Mikonkatu— m");
  });

  it("replaces the turn when the fix is lost", async () => {
    app.walker.hasSignal = false;

    await advanceTime(app, 10_000);

    expect(screen.getByTestId("guidance-headline")).toHaveTextContent("Waiting for GPS");
  });
});

describe("on arrival", () => {
  beforeEach(async () => {
    await startGuidance(app);
    await app.advanceTime(430_000);
    await openGuidance();
  });

  it("names the destination", () => {
    expect(screen.getByTestId("instruction-card")).toHaveTextContent("You have arrivedKirkkokatu 18");
  });

  it("centres the whole route", () => {
    const { camera } = app.adapters.mapRenderer.getProps();

    expect(camera && getDistanceM(camera.center, toCoordinates([100, 200]))).toBeLessThan(1);
  });
});

it("shows the route's hardest grade", async () => {
  const route = { ...buildRouteFromPolyline(parsePath("0,0 200,400")), hardestGrade: 3 };
  jest.spyOn(app.runtime.routing, "route").mockResolvedValue(route);
  await startGuidance(app);

  await openGuidance();

  expect(screen.getByText("Hardest section T3")).toBeOnTheScreen();
});

it.each([
  [1000, 0],
  [20_000, 1],
])("two hours before sunset, a walk of %d m gets %d warnings of darkness", async (distanceM, expectedCount) => {
  app.adapters.clock.shiftWallClock(5 * HOUR_MS);
  await startStraightLineEast(distanceM);

  await openGuidance();

  expect(screen.queryAllByText("Arrival after dark")).toHaveLength(expectedCount);
});

it.each([
  { caption: "Arrow follows GPS", path: parsePath("0,-100"), compassDeg: 45, rotate: "-90deg" },
  { caption: "Arrow follows compass", path: [], compassDeg: 45, rotate: "45deg" },
  { caption: "North is up", path: [], compassDeg: null, rotate: "90deg" },
])("turns an arrow to the east by $rotate and says $caption", async ({ caption, path, compassDeg, rotate }) => {
  app.walker.path = path;
  app.adapters.compass.setHeading(compassDeg);
  await startStraightLineEast(1000);

  await openGuidance();

  expect(screen.getByTestId("bearing-arrow")).toHaveStyle({ transform: [{ rotate }] });
  expect(screen.getByText(caption)).toBeOnTheScreen();
});

it("turns the map with a compass arrow", async () => {
  app.adapters.compass.setHeading(45);
  await startStraightLineEast(1000);

  await openGuidance();

  expect(app.adapters.mapRenderer.getProps().camera?.bearingDeg).toBe(45);
});

it("lists a turn just after the start as the current step", async () => {
  await startGuidanceAlong(app, parsePath("0,0 0,10 200,10"), toCoordinates([200, 10]));
  await openGuidance();

  await pressTestId("open-steps");

  const [firstRow, secondRow] = screen.getAllByTestId("step-row");
  expect(firstRow).toHaveTextContent(/^Turn right\D*10 m$/);
  expect(secondRow).toHaveTextContent(/^Arrive\D*200 m$/);
});

it("draws a leg off the paths apart from the rest of the route", async () => {
  const [pathEnd, destination] = [toCoordinates([0, 100]), toCoordinates([0, 600])];
  await startGuidanceAlong(app, parsePath("0,0 0,100"), destination);

  await openGuidance();

  const { route, offPathRoute } = app.adapters.mapRenderer.getProps().overlays;
  const [expectedPathEnd, expectedDestination] = [pathEnd, destination].map(({ lat, lon }): unknown => [
    expect.closeTo(lon, 5),
    expect.closeTo(lat, 5),
  ]);
  expect(route?.features).toMatchObject([{ geometry: { coordinates: [expect.anything(), expectedPathEnd] } }]);
  expect(offPathRoute?.features).toMatchObject([{ geometry: { coordinates: [expectedPathEnd, expectedDestination] } }]);
});

it("words the corrective turn by the compass while standing still", async () => {
  await startGuidance(app);
  await app.walkStraight(45, 270);
  await app.advanceTime(2000);
  app.adapters.compass.setHeading(180);

  await openGuidance();

  expect(screen.getByTestId("guidance-instruction")).toHaveTextContent("Turn left to reach the route");
});

describe("with foreground-only permission", () => {
  beforeEach(async () => {
    app = await launchApp({
      configure: ({ adapters }) =>
        adapters.locationProvider.setAccess({ permission: "foreground", canRequestBackground: true }),
    });
    await startGuidance(app);
    await openGuidance();
    await pressButton(/^Allow location/);
  });

  it("explains background permission before the system prompt", () => {
    expect(screen.getByText("Keep going with the screen off")).toBeOnTheScreen();
    expect(app.adapters.locationProvider.shownPrompts).toEqual([]);
  });

  it("shows the system prompt once the explanation is accepted", async () => {
    await pressButton("Continue");

    expect(app.adapters.locationProvider.shownPrompts).toEqual(["background"]);
  });
});

it("zooms for the travel mode of the plan, not of the settings", async () => {
  await startGuidance(app);
  await app.runtime.settings.updateSettings({ travelMode: "drive" });

  await openGuidance();
  await advanceTime(app, 1000);

  expect(app.adapters.mapRenderer.getProps().camera).toMatchObject({ zoom: 16.5 });
});

it("keeps north up on the map of a straight line until there is a course", async () => {
  await startStraightLineEast(500);

  await openGuidance();
  await advanceTime(app, 1000);

  expect(app.adapters.mapRenderer.getProps().camera).toMatchObject({ bearingDeg: 0 });
});

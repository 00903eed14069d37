import { least, range } from "d3-array";
import { guidanceAtom, routeLineAtom } from "@/atoms/navigation-atoms";
import { type Coordinates, getDistanceM, offsetCoordinates } from "@/domain/geo/coordinates";
import { createNearbyDestination, startGuidance } from "@dev/navigation/start-guidance";
import type { FakeValhallaServer } from "@dev/routing/fake-valhalla-server";
import { launchApp, type SimulatedApp } from "@dev/simulation/simulated-app";

const SOUTH_DEG = 180;
const TURN_AROUND_TEXT = "You are going the wrong way. Turn around.";

let app: SimulatedApp;
let server: FakeValhallaServer;

const countTurnAroundPrompts = () =>
  app.adapters.announcer.spokenTexts.filter((text) => text === TURN_AROUND_TEXT).length;

function serveSouthboundRoutes(): void {
  server.createPolyline = (from, to) => [
    from,
    offsetCoordinates(from, 500, SOUTH_DEG),
    offsetCoordinates(from, 700, 135),
    to,
  ];
}

beforeEach(async () => {
  app = await launchApp();
  server = await startGuidance(app);
});

describe("when a route starts behind a walker", () => {
  beforeEach(async () => {
    app.walker.path = [offsetCoordinates(app.walker.position, 1000, SOUTH_DEG)];
    await app.advanceTime(2000);
    app.adapters.announcer.spokenTexts.length = 0;
    await app.runtime.navigation.startRoute(createNearbyDestination(app));
  });

  it("says to turn around instead of giving the first turn", async () => {
    await app.advanceTime(2000);

    expect(app.adapters.announcer.spokenTexts).toEqual([TURN_AROUND_TEXT]);
  });

  it("does not vibrate", async () => {
    await app.advanceTime(20_000);

    expect(app.adapters.announcer.vibrations).toEqual([]);
  });

  it("gives the first turn once they have turned around", async () => {
    await app.advanceTime(10_000);

    await app.walkStraight(6, 0);

    expect(app.adapters.announcer.spokenTexts).toEqual([TURN_AROUND_TEXT, "In 200 metres: Turn right onto Mikonkatu"]);
  });

  it("finds a new route once they stop off route", async () => {
    await app.advanceTime(70_000);

    app.walker.path = [];
    await app.advanceTime(60_000);

    expect(app.runtime.store.get(guidanceAtom)?.navState.state).toBe("active");
  });

  it("does not start the same route again while they walk on", async () => {
    await app.advanceTime(150_000);

    expect(countTurnAroundPrompts()).toBe(1);
  });
});

describe("when a walker goes back along the route", () => {
  beforeEach(() => app.walkStraight(190));

  it("changes to a route that continues their way", async () => {
    serveSouthboundRoutes();

    await app.walkStraight(80, SOUTH_DEG);

    expect(app.adapters.announcer.spokenTexts.at(-1)).toBe("In 500 metres: Turn left onto Mikonkatu");
  });

  it("changes to an equally long route that continues their way", async () => {
    const routeLine = app.runtime.store.get(routeLineAtom);
    server.createPolyline = (from, to) => {
      const remainingM = app.runtime.store.get(guidanceAtom)?.navState.remainingM ?? 0;
      const corners = range(41, 200).map((distanceM) => offsetCoordinates(from, distanceM, 135));
      const getErrorM = (corner: Coordinates) =>
        Math.abs(getDistanceM(from, corner) + getDistanceM(corner, to) - remainingM);
      return [from, least(corners, getErrorM) ?? from, to];
    };

    await app.walkStraight(80, SOUTH_DEG);

    expect(app.runtime.store.get(routeLineAtom)).not.toBe(routeLine);
  });

  it("keeps the route when the router finds the same one", async () => {
    const routeLine = app.runtime.store.get(routeLineAtom);

    await app.walkStraight(160, SOUTH_DEG);

    expect(app.runtime.store.get(routeLineAtom)).toBe(routeLine);
  });

  it("makes no further request during a rest", async () => {
    await app.walkStraight(80, SOUTH_DEG);

    await app.advanceTime(120_000);

    expect(server.routeRequests.slice(1)).toHaveLength(1);
  });

  it("repeats a failed request no more than once per 30 s", async () => {
    server.behaviour = "refuse";
    await app.walkStraight(70, SOUTH_DEG);

    await app.advanceTime(45_000);

    expect(server.routeRequests.slice(1)).toHaveLength(2);
  });
});

it("reroutes a driver who goes back along the route, in the direction of the car", async () => {
  await app.runtime.settings.updateSettings({ travelMode: "drive" });
  await app.runtime.navigation.startRoute({
    ...offsetCoordinates(app.walker.position, 5000, 0),
    label: "Hut",
    source: "map",
  });
  app.walker.speedMps = 15;
  await app.walkStraight(900);

  await app.walkStraight(150, SOUTH_DEG);

  expect(app.adapters.network.requests.at(-1)?.jsonBody).toHaveProperty("locations.0.heading", SOUTH_DEG);
});

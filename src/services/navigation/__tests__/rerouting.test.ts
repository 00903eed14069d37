import { rerouteStateAtom, routeLineAtom, travelledDistanceAtom } from "@/atoms/navigation-atoms";
import { parsePath } from "@dev/navigation/simulate-guidance";
import { createNearbyDestination, startGuidance } from "@dev/navigation/start-guidance";
import type { FakeValhallaServer } from "@dev/routing/fake-valhalla-server";
import { launchApp, type SimulatedApp } from "@dev/simulation/simulated-app";
import { getDirections } from "./navigation-fixtures";

const WEST_DEG = 270;

let app: SimulatedApp;
let server: FakeValhallaServer;

const getRerouteCount = () => server.routeRequests.length - 1;

beforeEach(async () => {
  app = await launchApp();
  server = await startGuidance(app);
});

describe("after three fixes over 40 m from the route", () => {
  beforeEach(async () => {
    await app.walkStraight(50);
    await app.walkStraight(43, WEST_DEG);
  });

  it("gives a corrective turn and the distance back", () => {
    expect(getDirections(app)).toMatchObject({
      kind: "offRoute",
      instruction: "Turn around to reach the route",
      distanceM: expect.closeTo(43, 0),
    });
  });

  it("gives a compass direction while standing still", async () => {
    await app.advanceTime(3000);

    expect(getDirections(app)).toMatchObject({ arrowDeg: null, instruction: "Head east to reach the route" });
  });

  it("is on a new route 10 s later", async () => {
    await app.advanceTime(10_000);

    expect(getDirections(app)?.kind).toBe("turn");
  });

  it("keeps the distance travelled across the reroute", async () => {
    await app.advanceTime(10_000);

    expect(app.runtime.store.get(travelledDistanceAtom)).toBeCloseTo(93, -1);
  });

  it("does not reroute a walker who turns back at once", async () => {
    app.walker.speedMps = 2;

    await app.walkStraight(43, 90);

    expect(getRerouteCount()).toBe(0);
  });

  it.each([
    [29_000, 1],
    [30_000, 2],
  ])("%d ms after a failed reroute has made %d requests", async (durationMs, expectedCount) => {
    server.behaviour = "refuse";

    await app.advanceTime(10_000 + durationMs);

    expect(getRerouteCount()).toBe(expectedCount);
  });

  it.each([
    [29_000, 0],
    [30_000, 1],
  ])("%d ms after a failed reroute and process death has made %d more requests", async (durationMs, expectedCount) => {
    server.behaviour = "refuse";
    await app.advanceTime(10_000);

    app = await app.relaunchApp();
    await app.advanceTime(durationMs);

    expect(app.adapters.network.requests).toHaveLength(expectedCount);
  });

  it("keeps the cached route when the reroute fails", async () => {
    const routeLine = app.runtime.store.get(routeLineAtom);
    app.adapters.network.setOnline(false);

    await app.advanceTime(15_000);

    expect(app.runtime.store.get(rerouteStateAtom)).toBe("failed");
    expect(app.runtime.store.get(routeLineAtom)).toBe(routeLine);
  });

  it("discards a reroute that arrives after the user has rejoined", async () => {
    const routeLine = app.runtime.store.get(routeLineAtom);
    server.behaviour = "stall";
    await app.advanceTime(10_000);
    app.walker.speedMps = 3;
    await app.walkStraight(21, 90);

    server.releaseReplies();
    await app.advanceTime(1000);

    expect(app.runtime.store.get(routeLineAtom)).toBe(routeLine);
  });

  it("discards a reroute that arrives after navigation has ended", async () => {
    server.behaviour = "stall";
    await app.advanceTime(10_000);
    app.runtime.navigation.endNavigation();

    server.releaseReplies();
    await app.advanceTime(1000);

    expect(getDirections(app)).toBeNull();
  });
});

it("allows any way along the final off-path leg of a route that ends short", async () => {
  server.createPolyline = () => parsePath("0,0 0,100");
  await app.runtime.navigation.startRoute(createNearbyDestination(app));

  await app.walkStraight(400);

  expect(getDirections(app)).toMatchObject({
    kind: "straightLine",
    instruction: "No path here. Follow the arrow",
    distanceM: expect.closeTo(200, 0),
  });
});

it("names the street to head for when a route starts away from the user", async () => {
  server.createPolyline = () => parsePath("200,0 200,400");

  await app.runtime.navigation.startRoute(createNearbyDestination(app));

  expect(getDirections(app)).toMatchObject({ kind: "straightLine", instruction: "No path here. Head to Kaivokatu" });
});

import { directionsAtom, guidancePlanAtom, routeRequestAtom } from "@/atoms/navigation-atoms";
import type { Destination } from "@/domain/navigation/destination";
import { createNearbyDestination } from "@dev/navigation/start-guidance";
import { FAKE_ROUTER_URL, type FakeValhallaServer, startFakeValhallaServer } from "@dev/routing/fake-valhalla-server";
import { launchApp, type SimulatedApp } from "@dev/simulation/simulated-app";
import { createFix } from "@dev/trip/synthetic-fixes";

let app: SimulatedApp;
let server: FakeValhallaServer;
let destination: Destination;

async function requestRoute(target = destination): Promise<void> {
  void app.runtime.navigation.startRoute(target);
  await app.adapters.clock.yieldToEventLoop();
}

async function releaseReplies(): Promise<void> {
  server.releaseReplies();
  await app.advanceTime(1000);
}

const getRequest = () => app.runtime.store.get(routeRequestAtom);
const getPlan = () => app.runtime.store.get(guidancePlanAtom);

beforeEach(async () => {
  app = await launchApp({ settings: { routerUrl: FAKE_ROUTER_URL } });
  server = startFakeValhallaServer(app.adapters.network);
  destination = createNearbyDestination(app);
});

describe("without a fix", () => {
  it("starts once one arrives", async () => {
    await requestRoute();

    await app.advanceTime(1000);

    expect(getPlan()?.kind).toBe("route");
  });

  it.each([
    [9999, { state: "locating" }],
    [10_000, { state: "failed", failure: "noFix" }],
  ])("after %d ms the request is %j", async (durationMs, expectedRequest) => {
    app.walker.hasSignal = false;
    await requestRoute();

    await app.advanceTime(durationMs);

    expect(getRequest()).toMatchObject(expectedRequest);
  });

  it("does not route from a fix that was delivered 20 minutes late", async () => {
    app.runtime.location.requestUpdates("foreground");
    await app.advanceTime(1000);
    const delayedFix = createFix({ ...app.walker.position, ts: app.adapters.clock.getTimeMs() + 1000 });
    app.walker.hasSignal = false;
    await app.advanceTime(20 * 60_000);
    await requestRoute();

    await app.adapters.locationProvider.emitFix(delayedFix);
    await app.advanceTime(1000);

    expect(server.routeRequests).toEqual([]);
  });

  it("stops location updates when it is cancelled", async () => {
    app.walker.hasSignal = false;
    await requestRoute();

    app.runtime.navigation.cancelStart();
    await app.advanceTime(1000);

    expect(app.adapters.locationProvider.isWatching).toBe(false);
  });

  it("sends no request when it was cancelled before the fix", async () => {
    await requestRoute();

    app.runtime.navigation.cancelStart();
    await app.advanceTime(1000);

    expect(server.routeRequests).toEqual([]);
  });
});

describe("with a fix", () => {
  beforeEach(async () => {
    app.runtime.location.requestUpdates("foreground");
    await app.advanceTime(1000);
  });

  it("requests the travel mode from the settings", async () => {
    await app.runtime.settings.updateSettings({ travelMode: "drive" });

    await requestRoute();

    expect(server.routeRequests[0]?.costing).toBe("auto");
  });

  it.each([
    ["refuse", "noConnection"],
    ["noRoute", "noRoute"],
    ["tooFar", "tooFar"],
    ["invalidReply", "invalidReply"],
  ] as const)("reports the server behaviour %s as %s", async (behaviour, failure) => {
    server.behaviour = behaviour;

    await requestRoute();

    expect(getRequest()).toMatchObject({ state: "failed", failure });
  });

  it("times out on a stalled server without retrying", async () => {
    server.behaviour = "stall";
    await requestRoute();

    await app.advanceTime(120_000);

    expect(getRequest()).toMatchObject({ failure: "noConnection" });
    expect(server.routeRequests).toHaveLength(1);
  });

  it("does not let a late reply replace a newer request", async () => {
    server.behaviour = "stall";
    await requestRoute();
    server.behaviour = "ok";
    await requestRoute({ ...destination, label: "Newer" });

    await releaseReplies();

    expect(getPlan()?.destination.label).toBe("Newer");
  });

  it("ignores the reply once another destination is selected", async () => {
    server.behaviour = "stall";
    await requestRoute();

    app.runtime.destinations.selectDestination({ ...destination, label: "Other" });
    await releaseReplies();

    expect(getPlan()).toBeNull();
  });

  it("keeps running guidance when a new request fails", async () => {
    await requestRoute();
    server.behaviour = "noRoute";

    await requestRoute({ ...destination, label: "Unreachable" });

    expect(getPlan()?.destination.label).toBe(destination.label);
  });

  it("guides in a straight line, labelled as such, without a request", async () => {
    await app.runtime.navigation.startStraightLine(destination);

    expect(app.runtime.store.get(directionsAtom)).toMatchObject({
      kind: "straightLine",
      instruction: "Straight line to Kirkkokatu 18",
      distanceM: expect.closeTo(447, 0),
    });
    expect(app.adapters.network.requests).toEqual([]);
  });
});

import { guidanceAtom, markedDestinationAtom, routeLineAtom, travelledDistanceAtom } from "@/atoms/navigation-atoms";
import { tripAtom } from "@/atoms/trip-atoms";
import { HOUR_MS } from "@/domain/units/durations";
import { createNearbyDestination, startGuidance } from "@dev/navigation/start-guidance";
import { launchApp, type SimulatedApp } from "@dev/simulation/simulated-app";
import { WALKING_SPEED_MPS } from "@dev/simulation/walker";
import { getDirections, WALK_100_M_MS } from "./navigation-fixtures";

let app: SimulatedApp;

beforeEach(async () => {
  app = await launchApp();
});

describe("running guidance", () => {
  beforeEach(() => startGuidance(app));

  it("publishes the next turn", async () => {
    await app.advanceTime(WALK_100_M_MS);

    expect(getDirections(app)).toMatchObject({
      kind: "turn",
      instruction: "Turn right onto Mikonkatu",
      arrowDeg: expect.closeTo(90, 0),
      distToStepM: expect.closeTo(100, 0),
    });
  });

  it("keeps the identity of the route line between fixes", async () => {
    const routeLine = app.runtime.store.get(routeLineAtom);

    await app.advanceTime(5000);

    expect(app.runtime.store.get(routeLineAtom)).toBe(routeLine);
  });

  it("marks its destination in preference to a selected one", () => {
    app.runtime.destinations.selectDestination({ label: "Pin", lat: 60, lon: 25, source: "map" });

    expect(app.runtime.store.get(markedDestinationAtom)?.label).toBe("Kirkkokatu 18");
  });

  it("gives no directions from a stale fix", async () => {
    app.walker.hasSignal = false;

    await app.advanceTime(10_000);

    expect(getDirections(app)).toEqual({ kind: "noFix" });
  });

  it("measures the distance travelled without a trip", async () => {
    await app.advanceTime(WALK_100_M_MS);

    expect(app.runtime.store.get(travelledDistanceAtom)).toBeCloseTo(100, -1);
  });

  it.each([
    [300, 3],
    [3000, 40],
  ])("adds no distance for a position that jumps %d m for %d s", async (driftM, durationSec) => {
    app.adapters.network.setOnline(false);
    await app.advanceTime(WALK_100_M_MS);

    app.walker.driftM = driftM;
    await app.advanceTime(durationSec * 1000);
    app.walker.driftM = 0;
    await app.advanceTime(WALK_100_M_MS - durationSec * 1000);

    expect(app.runtime.store.get(travelledDistanceAtom)).toBeCloseTo(200, -1.5);
  });

  it("arrives with the screen off and no trip", async () => {
    app.adapters.device.setAppActive(false);

    await app.advanceTime(6 * WALK_100_M_MS);

    expect(getDirections(app)).toEqual({ kind: "arrived" });
  });

  it("stops location updates on arrival", async () => {
    await app.advanceTime(6 * WALK_100_M_MS);

    expect(app.adapters.locationProvider).toMatchObject({ isWatching: false, notification: null });
  });

  it.each([
    [299_000, { kind: "arrived" }],
    [300_000, null],
  ])("%d ms after arrival has the directions %j", async (durationMs, expectedDirections) => {
    // The 20 m arrival radius is reached by the last fix of this walk.
    await app.advanceTime(6 * WALK_100_M_MS - 14_000);

    await app.advanceTime(durationMs);

    expect(getDirections(app)).toEqual(expectedDirections);
  });

  it("stops location updates when it is ended", async () => {
    app.runtime.navigation.endNavigation();
    await app.advanceTime(1000);

    expect(app.adapters.locationProvider).toMatchObject({ isWatching: false, notification: null });
  });
});

describe("during a trip", () => {
  beforeEach(async () => {
    await app.runtime.trip.runCommand("start");
    await app.walkStraight(100);
    await startGuidance(app);
  });

  it("shows the trip's distance as the distance travelled", () => {
    expect(app.runtime.store.get(travelledDistanceAtom)).toBeGreaterThan(90);
  });

  it("leaves the trip running when navigation ends", () => {
    app.runtime.navigation.endNavigation();

    expect(app.runtime.store.get(tripAtom).state).toBe("running");
  });
});

describe("after process death", () => {
  it("continues from the same step without a network request", async () => {
    await startGuidance(app);
    await app.advanceTime(3 * WALK_100_M_MS);

    const relaunchedApp = await app.relaunchApp();
    await relaunchedApp.advanceTime(1000);

    expect(getDirections(relaunchedApp)).toMatchObject({
      instruction: "Turn left onto Aleksanterinkatu",
      distToStepM: expect.closeTo(100, -1),
    });
    expect(relaunchedApp.adapters.network.requests).toEqual([]);
  });

  it("keeps the wording of a first turn that stays on its street", async () => {
    const server = await startGuidance(app);
    server.streetNames = ["Kaivokatu"];
    await app.runtime.navigation.startRoute(createNearbyDestination(app));
    await app.advanceTime(1000);

    const relaunchedApp = await app.relaunchApp();
    await relaunchedApp.advanceTime(1000);

    expect(getDirections(relaunchedApp)).toMatchObject({ instruction: "Turn right to stay on Kaivokatu" });
  });

  it("loses at most 10 s of the distance travelled", async () => {
    await startGuidance(app);
    await app.advanceTime(WALK_100_M_MS + 7000);
    const travelledM = app.runtime.store.get(travelledDistanceAtom);

    const { runtime } = await app.relaunchApp();

    expect(travelledM - runtime.store.get(travelledDistanceAtom)).toBeLessThanOrEqual(10 * WALKING_SPEED_MPS);
  });

  it("continues a plan whose first save failed", async () => {
    jest.spyOn(console, "warn").mockImplementation();
    app.adapters.sqlDatabase.setDiskFull(true);
    await startGuidance(app);
    app.adapters.sqlDatabase.setDiskFull(false);
    await app.advanceTime(11_000);

    const { runtime } = await app.relaunchApp();

    expect(runtime.store.get(markedDestinationAtom)?.label).toBe("Kirkkokatu 18");
  });

  it.each([
    [23, true],
    [25, false],
  ])("after %d hours, restores guidance: %s", async (hourCount, isRestored) => {
    await startGuidance(app);

    const { runtime } = await app.relaunchApp(hourCount * HOUR_MS);

    expect(runtime.store.get(guidanceAtom) !== null).toBe(isRestored);
  });

  it("does not restore guidance that was ended", async () => {
    await startGuidance(app);
    app.runtime.navigation.endNavigation();
    await app.advanceTime(1000);

    expect((await app.relaunchApp()).runtime.store.get(guidanceAtom)).toBeNull();
  });

  it("does not restore guidance that has arrived", async () => {
    await startGuidance(app);
    await app.advanceTime(6 * WALK_100_M_MS);

    expect((await app.relaunchApp()).runtime.store.get(guidanceAtom)).toBeNull();
  });

  it("launches without guidance when the stored plan is corrupt", async () => {
    await startGuidance(app);
    await app.adapters.sqlDatabase.runScript("UPDATE guidancePlan SET detailsJson = '{'");

    expect((await app.relaunchApp()).runtime.store.get(guidanceAtom)).toBeNull();
  });
});

import { parsePath, toCoordinates } from "@dev/navigation/simulate-guidance";
import { launchApp, type SimulatedApp } from "@dev/simulation/simulated-app";
import { storeGeneratedTrace } from "@dev/traces/generate-trace";
import { getDirections, getRemainingMs } from "./navigation-fixtures";

let app: SimulatedApp;

async function relaunchAndWaitForFix(): Promise<void> {
  app = await app.relaunchApp();
  await app.advanceTime(1000);
}

beforeEach(async () => {
  app = await launchApp();
  await storeGeneratedTrace(app, { id: "summit", path: parsePath("0,0 0,1000 0,0") });
  await app.runtime.navigation.followTrace("summit", "forward");
});

describe("process death on an out-and-back trace", () => {
  // The distances cover one save interval.
  it.each([250, 255, 260])("keeps the return leg just after a turn back at %d m", async (turnM) => {
    await app.walkStraight(turnM);
    await app.walkStraight(55, 180);

    await relaunchAndWaitForFix();

    expect(getDirections(app)).toMatchObject({
      bearingDeg: expect.closeTo(180, -1),
      distanceM: expect.closeTo(turnM - 55, -1),
    });
  });

  it("recognises a turn back that began before it", async () => {
    await app.walkStraight(230);
    await app.walkStraight(45, 180);
    await relaunchAndWaitForFix();

    await app.walkStraight(15, 180);

    expect(getDirections(app)).toMatchObject({ distanceM: expect.closeTo(170, -1) });
  });

  describe("when the user turns a second time afterwards", () => {
    beforeEach(async () => {
      await app.walkStraight(350);
      await app.walkStraight(100, 180);
      await relaunchAndWaitForFix();
      await app.walkStraight(60);
    });

    it("returns to the outbound leg", () => {
      expect(getDirections(app)).toMatchObject({ distanceM: expect.closeTo(1690, -1.5) });
    });

    it("raises no alarm", () => {
      expect(app.adapters.announcer.vibrations).toEqual([]);
    });
  });

  it("repeats the wrong-way alarm", async () => {
    await app.walkStraight(150);
    await app.walkStraight(80, 180);

    await relaunchAndWaitForFix();

    expect(app.adapters.announcer.vibrations).toEqual(["offRoute"]);
  });

  it("raises no wrong-way alarm when a detour rejoins the line farther back", async () => {
    await app.walkStraight(150);
    await app.walkStraight(60, 90);
    await app.walkStraight(100, 180);
    app = await app.relaunchApp();

    app.walker.position = toCoordinates([0, 50]);
    await app.walkStraight(10);

    expect(app.adapters.announcer.vibrations).toEqual([]);
  });

  it("raises no alarm from the travel state of earlier guidance", async () => {
    jest.spyOn(console, "warn").mockImplementation();
    await app.walkStraight(150);
    await app.walkStraight(80, 180);
    jest.spyOn(app.adapters.keyValueStore, "setItem").mockRejectedValue(new Error("disk full"));
    await app.runtime.navigation.followTrace("summit", "forward");
    await app.advanceTime(1000);

    await relaunchAndWaitForFix();

    expect(getDirections(app)).toMatchObject({ kind: "alongLine" });
    expect(app.adapters.announcer.vibrations).toEqual([]);
  });
});

it("keeps a slow walker's remaining time after process death", async () => {
  app.walker.speedMps = 0.75;
  await app.walkStraight(450);
  const remainingMs = getRemainingMs(app);

  await relaunchAndWaitForFix();

  expect(getRemainingMs(app) / remainingMs).toBeCloseTo(1, 1.7);
});

it("deletes the travel state when navigation ends", async () => {
  await app.walkStraight(20);

  app.runtime.navigation.endNavigation();
  await app.advanceTime(1000);

  expect(app.adapters.keyValueStore.exportItems()).not.toHaveProperty("travelState");
});

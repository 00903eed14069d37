import { guidanceAtom } from "@/atoms/navigation-atoms";
import { noticeAtom } from "@/atoms/notice-atoms";
import type { TraceDirection } from "@/domain/navigation/trace-plan";
import { getRemainingAscentM } from "@/domain/navigation/travel-time";
import { HOUR_MS } from "@/domain/units/durations";
import { deleteTrace } from "@/storage/trace-repository";
import { type Offset, parsePath, toCoordinates } from "@dev/navigation/simulate-guidance";
import { FAKE_ROUTER_URL } from "@dev/routing/fake-valhalla-server";
import { launchApp, type SimulatedApp } from "@dev/simulation/simulated-app";
import { createStraightPath, storeGeneratedTrace } from "@dev/traces/generate-trace";
import { createReceiverNoise } from "@dev/trip/receiver-noise";
import { getDirections, getRemainingMs } from "./navigation-fixtures";

let app: SimulatedApp;

function getAscentM(): number | null {
  const guidance = app.runtime.store.get(guidanceAtom);
  return guidance && getRemainingAscentM(guidance.plan, guidance.navState);
}

beforeEach(async () => {
  app = await launchApp({ settings: { routerUrl: FAKE_ROUTER_URL } });
});

describe("a 5 km trace that climbs 300 m in 3 km and then descends 200 m", () => {
  async function followFrom(offset: Offset, direction: TraceDirection): Promise<void> {
    app.walker.position = toCoordinates(offset);
    await app.runtime.navigation.followTrace("ridge", direction);
    await app.advanceTime(1000);
  }

  beforeEach(() =>
    storeGeneratedTrace(app, {
      id: "ridge",
      path: createStraightPath(5000),
      getAltitudeM: (_position, distanceM) => 300 - Math.abs(distanceM - 3000) / 10,
    }),
  );

  it.each([
    ["forward", 3000],
    ["reverse", 2000],
  ] as const)("joined at 2 km and followed %s has %d m remaining", async (direction, expectedM) => {
    await followFrom([0, 2000], direction);

    expect(getDirections(app)).toMatchObject({ kind: "alongLine", distanceM: expect.closeTo(expectedM, -1) });
  });

  it.each([
    ["forward", 2000, 100],
    ["reverse", 4500, 150],
  ] as const)("followed %s from %d m has %d m of ascent remaining", async (direction, joinM, expectedM) => {
    await followFrom([0, joinM], direction);

    expect(getAscentM()).toBeCloseTo(expectedM, -1);
  });

  it("points the arrow along the reversed line", async () => {
    await followFrom([0, 2000], "reverse");

    expect(getDirections(app)).toMatchObject({ bearingDeg: expect.closeTo(180, 0) });
  });

  it("leads to its nearest point, without an alarm, from far beside it", async () => {
    await followFrom([800, 2000], "forward");

    expect(getDirections(app)).toMatchObject({
      bearingDeg: expect.closeTo(270, 0),
      distanceM: expect.closeTo(800, -1),
    });
    expect(app.adapters.announcer.vibrations).toEqual([]);
  });

  it("alerts off route without a network request", async () => {
    await followFrom([0, 2000], "reverse");

    await app.walkStraight(90, 90);

    expect(app.adapters.announcer.vibrations).toEqual(["offRoute"]);
    expect(app.adapters.network.requests).toEqual([]);
  });

  it("continues after process death, even when the trace has been deleted", async () => {
    await followFrom([0, 4500], "reverse");
    await app.runtime.database.runTransaction((transaction) => deleteTrace(transaction, "ridge"));

    app = await app.relaunchApp();
    await app.advanceTime(1000);

    expect(getAscentM()).toBeCloseTo(150, -1);
  });

  it("keeps its remaining time within 5 % during an hour's rest in a forest", async () => {
    app.receiver.transformFix = createReceiverNoise("forest", 1);
    await followFrom([0, 2000], "forward");
    const remainingMs = getRemainingMs(app);

    await app.advanceTime(HOUR_MS);

    expect(getRemainingMs(app) / remainingMs).toBeCloseTo(1, 1);
  });

  it("speaks only the way back to it after process death off route", async () => {
    await followFrom([0, 2000], "forward");
    await app.walkStraight(90, 90);

    app = await app.relaunchApp();
    await app.advanceTime(5000);

    expect(app.adapters.announcer.spokenTexts).toEqual([
      "Off route. Head west to reach the route. It is 90 metres away.",
    ]);
  });

  it("does not start when it is cancelled while loading", async () => {
    const hasStarted = app.runtime.navigation.followTrace("ridge", "forward");

    app.runtime.navigation.cancelStart();

    expect(await hasStarted).toBe(false);
  });
});

it("announces the remaining distance after an early turn back on an out-and-back trace", async () => {
  await storeGeneratedTrace(app, { id: "summit", path: parsePath("0,0 0,1000 0,0") });
  await app.runtime.navigation.followTrace("summit", "forward");
  await app.walkStraight(350);

  await app.walkStraight(60, 180);

  expect(app.adapters.announcer.spokenTexts.slice(1)).toEqual(["Follow the trace for 300 metres."]);
});

describe("back to start", () => {
  beforeEach(() => app.runtime.trip.runCommand("start"));

  async function walkCornerAndTurnBack(): Promise<void> {
    await app.walkStraight(200);
    await app.walkStraight(200, 90);
    await app.runtime.navigation.retraceToStart();
  }

  it("retraces the way that was walked and not the direct line", async () => {
    await walkCornerAndTurnBack();

    expect(getDirections(app)).toMatchObject({
      bearingDeg: expect.closeTo(270, -1),
      distanceM: expect.closeTo(400, -1.5),
    });
  });

  it("arrives at the start", async () => {
    await walkCornerAndTurnBack();

    await app.walkStraight(200, 270);
    await app.walkStraight(190, 180);

    expect(getDirections(app)).toEqual({ kind: "arrived" });
  });

  it("does not repeat a part that has already been walked back", async () => {
    await app.walkStraight(400);
    await app.walkStraight(200, 180);

    await app.runtime.navigation.retraceToStart();

    expect(getDirections(app)).toMatchObject({
      bearingDeg: expect.closeTo(180, -1),
      distanceM: expect.closeTo(200, -1.5),
    });
  });

  it("raises no alarm on a corner that was walked without signal", async () => {
    await app.walkStraight(100);
    app.walker.hasSignal = false;
    await app.walkStraight(150);
    await app.walkStraight(150, 90);
    app.walker.hasSignal = true;
    await app.walkStraight(100, 90);
    await app.runtime.navigation.retraceToStart();

    await app.walkStraight(250, 270);

    expect(getDirections(app)).toMatchObject({ kind: "straightLine", bearingDeg: expect.closeTo(180, -1) });
  });

  it("shows a notice when nothing has been walked yet", async () => {
    await app.advanceTime(20_000);

    await app.runtime.navigation.retraceToStart();

    expect(app.runtime.store.get(noticeAtom)?.message).toBe("This trace is too short to follow.");
  });
});

describe("a 4 km loop that is joined 300 m before its start", () => {
  beforeEach(async () => {
    await storeGeneratedTrace(app, { id: "loop", path: parsePath("0,0 0,1000 1000,1000 1000,0 0,0") });
    app.walker.position = toCoordinates([300, 0]);
    await app.runtime.navigation.followTrace("loop", "forward");
    await app.walkStraight(100, 270);
  });

  it("is announced again at the start", async () => {
    await app.walkStraight(200, 270);

    expect(app.adapters.announcer.spokenTexts).toEqual([
      "Follow the trace for 300 metres.",
      "Follow the trace for 4.0 kilometres.",
    ]);
  });

  it("continues from the start after a relaunch on the way there", async () => {
    app = await app.relaunchApp();

    await app.walkStraight(200, 270);

    expect(getDirections(app)).toMatchObject({ kind: "alongLine", distanceM: expect.closeTo(4000, -1) });
  });
});

it("arrives when Back to start on an unfinished loop is left for a shortcut", async () => {
  await app.runtime.trip.runCommand("start");
  for (const courseDeg of [0, 90, 180]) await app.walkStraight(300, courseDeg);
  await app.walkStraight(150, 270);
  await app.runtime.navigation.retraceToStart();

  await app.walkStraight(150, 270);

  expect(getDirections(app)).toEqual({ kind: "arrived" });
});

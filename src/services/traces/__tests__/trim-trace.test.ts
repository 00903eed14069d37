import { range, sum } from "d3-array";
import type { UnmeasuredPoint } from "@/domain/trip/trace-meter";
import { launchApp, type SimulatedApp } from "@dev/simulation/simulated-app";
import { createStraightPath, generateWalk, insertTrace, measureWalk } from "@dev/traces/generate-trace";
import { readAllPoints } from "@test/read-all-points";

const START_TIME_MS = Date.UTC(2026, 8, 6, 9);

/** A steady 5 % climb. Points 0 to 200 are 10 m and 5 s apart; after them a bus drives 3 km. */
const WALK_THEN_BUS = generateWalk({
  path: createStraightPath(5000),
  startTimeMs: START_TIME_MS,
  getSpeedMps: (distanceM) => (distanceM < 2000 ? 2 : 15),
  getAltitudeM: (_position, distanceM) => 100 + distanceM / 20,
});
const KEPT_RANGE = { firstSeq: 50, lastSeq: 200 };

let app: SimulatedApp;

async function launchWithWalk(walk: UnmeasuredPoint[] = WALK_THEN_BUS) {
  app = await launchApp();
  await insertTrace(app, measureWalk(walk, "walk"));
  await app.runtime.traces.registerTraces(["walk"]);
  return app.runtime.traces;
}

async function loadDetail() {
  const detail = await app.runtime.traces.loadDetail("walk");
  if (!detail) throw new Error("the trace does not exist");
  return detail;
}

async function trimWalk(walk?: UnmeasuredPoint[]) {
  await (await launchWithWalk(walk)).trimTrace("walk", KEPT_RANGE);
  return loadDetail();
}

it("keeps exactly the points in the range", async () => {
  await trimWalk();
  const points = await readAllPoints(app, "walk");

  expect(points.map(({ seq }) => seq)).toEqual(range(50, 201));
});

it("gives the trace the totals of the kept part", async () => {
  const { trace } = await trimWalk();

  expect(trace).toMatchObject({
    pointCount: 151,
    distanceM: expect.closeTo(1500, 0),
    durationMs: 750_000,
    ascentM: expect.closeTo(75, -1),
  });
});

it("moves the start and end times to the kept points", async () => {
  const { trace } = await trimWalk();

  expect(trace).toMatchObject({ createdAt: START_TIME_MS + 250_000, endedAt: START_TIME_MS + 1_000_000 });
});

it("removes the bus from the maximum speed", async () => {
  expect((await trimWalk()).trace.maxSpeedMps).toBeCloseTo(2, 1);
});

it("measures the altitude extremes of the kept part", async () => {
  expect((await trimWalk()).trace).toMatchObject({
    altMinM: expect.closeTo(125, -1),
    altMaxM: expect.closeTo(200, -1),
  });
});

it("does not turn a rejected altitude spike into an extreme", async () => {
  const { trace } = await trimWalk(WALK_THEN_BUS.map((point, seq) => (seq === 100 ? { ...point, altM: 900 } : point)));

  expect(trace.altMaxM).toBeCloseTo(200, -1);
});

it("starts the splits at the new start", async () => {
  const { splits } = await trimWalk();

  expect(splits.km.map((split) => split.movingMs)).toEqual([500_000, 250_000]);
});

it("starts the profile at the new start", async () => {
  expect((await trimWalk()).profile[0]).toMatchObject({ seq: 50, distanceM: 0 });
});

it("leaves the duration unknown when the points have no times", async () => {
  const { trace } = await trimWalk(WALK_THEN_BUS.map((point) => ({ ...point, ts: null })));

  expect(trace).toMatchObject({ durationMs: null, endedAt: null, maxSpeedMps: 0 });
});

it("excludes a pause inside the kept part of a recording", async () => {
  app = await launchApp();
  const { trip, traces } = app.runtime;
  await trip.runCommand("start");
  await app.walkStraight(100);
  await trip.runCommand("pause");
  await app.advanceTime(60_000);
  await trip.runCommand("resume");
  await app.walkStraight(100);
  await trip.runCommand("stop");
  const [{ id = "", pointCount = 0 } = {}] = (await traces.listTraces("", 1)).items;

  await traces.trimTrace(id, { firstSeq: 1, lastSeq: pointCount - 1 });

  expect((await traces.loadDetail(id))?.trace.durationMs).toBeCloseTo(138_000, -4);
});

it("trims a trimmed trace again without restoring what was cut", async () => {
  await trimWalk();

  await app.runtime.traces.trimTrace("walk", { firstSeq: 0, lastSeq: 100 });

  expect(sum((await loadDetail()).splits.km, (split) => split.distanceM)).toBeCloseTo(500, 0);
});

it("keeps a name that was changed while the trim ran", async () => {
  const traces = await launchWithWalk();

  await traces.trimTrace("walk", KEPT_RANGE, { onProgress: () => void traces.renameTrace("walk", "Pallas") });

  expect((await loadDetail()).trace.name).toBe("Pallas");
});

it("rejects a range with fewer than 2 points", async () => {
  const traces = await launchWithWalk();

  await expect(traces.trimTrace("walk", { firstSeq: 7, lastSeq: 7 })).rejects.toThrow(RangeError);
});

it("changes nothing when it is cancelled", async () => {
  const traces = await launchWithWalk();
  const originalDetail = await loadDetail();
  const controller = new AbortController();

  const trim = traces.trimTrace("walk", KEPT_RANGE, {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  await expect(trim).rejects.toThrow("aborted");
  expect(await loadDetail()).toEqual(originalDetail);
});

it("changes nothing when the write fails", async () => {
  const traces = await launchWithWalk();
  const originalDetail = await loadDetail();
  app.adapters.sqlDatabase.setDiskFull(true);

  await expect(traces.trimTrace("walk", KEPT_RANGE)).rejects.toThrow("disk is full");
  expect(await loadDetail()).toEqual(originalDetail);
});

import { getLineBounds } from "@/domain/geo/bounds";
import { launchApp, type SimulatedApp } from "@dev/simulation/simulated-app";
import { generateWalk, insertTrace, measureWalk, storeGeneratedTrace } from "@dev/traces/generate-trace";
import { HELSINKI_LOOP } from "@dev/traces/helsinki-paths";
import { recordQueries } from "@test/record-queries";
import { POINTS_PER_SLICE } from "../scan-points";
import { RECOVERY_DELAY_MS } from "../trace-service";

let app: SimulatedApp;

beforeEach(async () => {
  app = await launchApp();
});

async function loadNewestThumbnailPath() {
  return (await app.runtime.traces.listTraces("", 1)).items[0]?.thumbnailPath;
}

function insertTraceWithoutSummary() {
  return insertTrace(app, measureWalk(generateWalk(), "walk"));
}

it("summarises a recording after Stop", async () => {
  await app.runtime.trip.runCommand("start");
  await app.walkStraight(100);

  await app.runtime.trip.runCommand("stop");
  await app.advanceTime(2000);

  expect(await loadNewestThumbnailPath()).toBe("M50,100L50,0");
});

it("builds a summary that process death left missing, shortly after the next launch", async () => {
  await insertTraceWithoutSummary();

  app = await app.relaunchApp();
  await app.advanceTime(RECOVERY_DELAY_MS + 2000);

  expect(await loadNewestThumbnailPath()).toBe("M50,100L50,0");
});

it("launches, lists and opens a trace without reading its points", async () => {
  await storeGeneratedTrace(app, { id: "walk" });
  const statements: string[] = [];
  const { runtime } = await launchApp({
    snapshot: app.takeSnapshot(),
    configure: ({ adapters }) => recordQueries(adapters.sqlDatabase, statements),
  });

  await runtime.traces.listTraces("", 10);
  await runtime.traces.loadDetail("walk");

  expect(statements).toContainEqual(expect.stringContaining("traceSummaries"));
  expect(statements).not.toContainEqual(expect.stringContaining("tracePoints"));
});

it("builds an unreadable summary again when the trace is opened", async () => {
  await storeGeneratedTrace(app, { id: "walk" });
  await app.adapters.sqlDatabase.run("UPDATE traceSummaries SET summaryJson = '{}'");

  expect((await app.runtime.traces.loadDetail("walk"))?.segments).toHaveLength(1);
});

it("opens a trace whose summary cannot be stored", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  await insertTraceWithoutSummary();
  app.adapters.sqlDatabase.setDiskFull(true);

  expect((await app.runtime.traces.loadDetail("walk"))?.segments).toHaveLength(1);
});

it("yields to the event loop after each slice of points", async () => {
  const yieldToEventLoop = jest.spyOn(app.adapters.clock, "yieldToEventLoop");

  const { pointCount } = await storeGeneratedTrace(app, { id: "walk", intervalSec: 1 });

  expect(yieldToEventLoop.mock.calls.length).toBeGreaterThanOrEqual(pointCount / POINTS_PER_SLICE);
});

it("stores each vertex of the overview with the position of the point that has its seq", async () => {
  const walk = measureWalk(generateWalk({ path: HELSINKI_LOOP }), "loop");
  await insertTrace(app, walk);
  await app.runtime.traces.registerTraces(["loop"]);

  const vertices = (await app.runtime.traces.loadDetail("loop"))?.segments.flat() ?? [];

  expect(vertices.length).toBeGreaterThan(20);
  for (const { seq, lat, lon } of vertices) {
    expect(walk.points[seq]).toMatchObject({ lat: expect.closeTo(lat, 5), lon: expect.closeTo(lon, 5) });
  }
});

it("gives a trace across the antimeridian local bounds", async () => {
  const path = [179.999, -179.999].map((lon) => ({ lat: 0, lon }));
  await storeGeneratedTrace(app, { id: "walk", path });

  const detail = await app.runtime.traces.loadDetail("walk");

  expect(getLineBounds(detail?.segments.flat() ?? [])).toEqual(
    [179.999, 0, 180.001, 0].map((degrees) => expect.closeTo(degrees, 5)),
  );
});

it("has no detail for an unknown trace", async () => {
  expect(await app.runtime.traces.loadDetail("unknown")).toBeNull();
});

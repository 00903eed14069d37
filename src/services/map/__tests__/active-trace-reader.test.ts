import { activeTraceLineAtom } from "@/atoms/map-atoms";
import { tripAtom } from "@/atoms/trip-atoms";
import { launchApp, type SimulatedApp } from "@dev/simulation/simulated-app";

async function startWatchedTrip() {
  const app = await launchApp({ settings: { logIntervalSec: 1 } });
  const stopWatching = app.runtime.map.watchActiveTrace();
  await app.runtime.trip.runCommand("start");
  await app.walkStraight(50);
  return { app, stopWatching };
}

function getTail({ runtime }: SimulatedApp) {
  return runtime.store.get(activeTraceLineAtom).tail;
}

function expectEveryPointDrawn(app: SimulatedApp): void {
  expect(getTail(app).flat()).toHaveLength(app.runtime.store.get(tripAtom).pointCount);
}

it("draws each logged point once", async () => {
  const { app } = await startWatchedTrip();

  expectEveryPointDrawn(app);
});

it("breaks the line at a pause", async () => {
  const { app } = await startWatchedTrip();

  await app.runtime.trip.runCommand("pause");
  await app.walkStraight(50);
  await app.runtime.trip.runCommand("resume");
  await app.walkStraight(50);

  expect(getTail(app)).toHaveLength(2);
});

it("reads one row for a new point", async () => {
  const { app } = await startWatchedTrip();
  const query = jest.spyOn(app.runtime.database, "query");

  await app.walkStraight(app.walker.speedMps);

  const pages = await Promise.all(query.mock.results.map(({ value }) => value));
  expect(pages.flat()).toHaveLength(1);
});

it("reads nothing while no map watches", async () => {
  const { app, stopWatching } = await startWatchedTrip();
  stopWatching();
  const query = jest.spyOn(app.runtime.database, "query");

  await app.walkStraight(50);

  expect(query).not.toHaveBeenCalled();
});

it("catches up when a map watches again", async () => {
  const { app, stopWatching } = await startWatchedTrip();
  stopWatching();
  await app.walkStraight(50);

  app.runtime.map.watchActiveTrace();
  await app.advanceTime(2000);

  expectEveryPointDrawn(app);
});

it("keeps reading while a second map watches", async () => {
  const { app, stopWatching } = await startWatchedTrip();
  app.runtime.map.watchActiveTrace();

  stopWatching();
  await app.walkStraight(50);

  expectEveryPointDrawn(app);
});

it("clears the line at Stop", async () => {
  const { app } = await startWatchedTrip();

  await app.runtime.trip.runCommand("stop");
  await app.advanceTime(1000);

  expect(getTail(app)).toEqual([]);
});

import { range } from "d3-array";
import { offsetCoordinates } from "@/domain/geo/coordinates";
import type { Fix } from "@/domain/location/fix";
import { MAX_FIX_KEY_COUNT } from "@/domain/location/fix-key";
import { loadFixKeys } from "@/storage/fix-key-repository";
import { loadTripSnapshot } from "@/storage/trip-repository";
import { launchApp, type SimulatedApp } from "@dev/simulation/simulated-app";
import { createFix } from "@dev/trip/synthetic-fixes";
import { getTrip, readPoints, relaunchWithFixes } from "./trip-fixtures";

let app: SimulatedApp;
let deliveredFixes: Fix[];

async function emitFixes({ adapters }: SimulatedApp, fixes: Fix[]): Promise<void> {
  for (const fix of fixes) await adapters.locationProvider.emitFix(fix);
}

function relaunchWithBacklog(fixes: Fix[]): Promise<SimulatedApp> {
  return relaunchWithFixes(app, fixes, app.adapters.clock.getTimeMs() + 2000);
}

beforeEach(async () => {
  app = await launchApp();
  await app.runtime.settings.updateSettings({ logIntervalSec: 1 });
  deliveredFixes = [];
  app.receiver.transformFix = (fix) => {
    deliveredFixes.push(fix);
    return fix;
  };
  await app.runtime.trip.runCommand("start");
  await app.walkStraight(250);
});

it("ignores a long repeated batch after a step back", async () => {
  app.adapters.clock.shiftWallClock(-30_300);
  await app.walkStraight(7);
  app.adapters.clock.advanceTime(3000);
  const expectedPoints = await readPoints(app);

  await emitFixes(app, deliveredFixes);

  expect(await readPoints(app)).toEqual(expectedPoints);
});

it("ignores a long repeated batch after a step back and a relaunch", async () => {
  app.adapters.clock.shiftWallClock(-30_000);
  await app.walkStraight(14);
  const relaunchedApp = await relaunchWithBacklog([]);
  const expectedPoints = await readPoints(relaunchedApp);

  await emitFixes(relaunchedApp, deliveredFixes.slice(-60));

  expect(await readPoints(relaunchedApp)).toEqual(expectedPoints);
});

it("does not take waiting fixes from two minutes before the last commit for a step back", async () => {
  const relaunchedApp = await relaunchWithBacklog(deliveredFixes.slice(0, 60));

  expect(getTrip(relaunchedApp).distanceM).toBe(getTrip(app).distanceM);
});

it("does not take new fixes among the repeated ones for a step back", async () => {
  const undeliveredFixes = deliveredFixes.slice(20, 23).map((fix) => ({ ...fix, ts: fix.ts + 1 }));

  const relaunchedApp = await relaunchWithBacklog(deliveredFixes.toSpliced(20, 3, ...undeliveredFixes));

  expect(await readPoints(relaunchedApp)).toEqual(await readPoints(app));
});

it("drops new fixes that lead up to the repeated ones across a gap", async () => {
  const undeliveredFixes = deliveredFixes.slice(0, 30).map((fix) => ({ ...fix, ts: fix.ts + 1 }));

  const relaunchedApp = await relaunchWithBacklog([...undeliveredFixes.toSpliced(10, 10), ...deliveredFixes.slice(30)]);

  expect(await readPoints(relaunchedApp)).toEqual(await readPoints(app));
});

it.each([3_600_000, 52_000])("keeps the fixes between a step back of %i ms and a late repeat", async (stepMs) => {
  const lastFix = createFix(deliveredFixes.at(-1));
  const newFixes = range(1, 101).map((index) => ({
    ...lastFix,
    ...offsetCoordinates(lastFix, index * 1.4, 0),
    ts: lastFix.ts - stepMs + index * 1000,
  }));

  const relaunchedApp = await relaunchWithFixes(app, newFixes.toSpliced(50, 0, lastFix), lastFix.ts - stepMs + 100_000);

  expect(getTrip(relaunchedApp).pointCount).toBe(getTrip(app).pointCount + newFixes.length);
});

it("does not record the repeated fixes of a pause after a relaunch", async () => {
  await app.runtime.trip.runCommand("pause");
  await app.walkStraight(100);
  const pausedFixes = deliveredFixes.slice(-60);
  await app.runtime.trip.runCommand("resume");
  await app.walkStraight(100);

  expect(await readPoints(await relaunchWithBacklog(pausedFixes))).toEqual(await readPoints(app));
});

it("does not record the fixes around an auto-resume again after a relaunch", async () => {
  await app.runtime.settings.updateSettings({ autoPauseKmh: 1 });
  await app.advanceTime(30_000);
  app.adapters.clock.advanceTime(5000);
  await app.walkStraight(10);
  app.adapters.clock.shiftWallClock(-14_000);
  const relaunchedApp = await relaunchWithBacklog([]);

  await emitFixes(relaunchedApp, deliveredFixes.slice(-12));

  expect(await readPoints(relaunchedApp)).toEqual(await readPoints(app));
});

it("recognises a fix after two relaunches", async () => {
  const lastFixes = deliveredFixes.slice(-4);
  app = await app.relaunchApp();
  await app.walkStraight(100);

  expect(await readPoints(await relaunchWithBacklog(lastFixes))).toEqual(await readPoints(app));
});

it("stores the keys of the last hour only", async () => {
  app.adapters.device.setAppActive(false);
  await app.walkStraight(5000);

  const blocks = await app.runtime.database.query<{ fixKeys: string }>("SELECT fixKeys FROM fixKeyBlocks");

  expect(blocks.flatMap(({ fixKeys }) => fixKeys.split(" "))).toHaveLength(MAX_FIX_KEY_COUNT);
});

it("deletes the keys at Stop", async () => {
  const { database } = app.runtime;

  await app.runtime.trip.runCommand("stop");

  expect(await loadFixKeys(database)).toEqual([]);
  expect(await loadTripSnapshot(database)).toMatchObject({ recordedFixKeys: [] });
});

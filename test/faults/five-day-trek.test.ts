import { range } from "d3-array";
import { glassesStateAtom } from "@/atoms/glasses-atoms";
import { tripAtom } from "@/atoms/trip-atoms";
import type { Trace, TracePoint } from "@/domain/traces/trace";
import { findCompleteTrace } from "@/storage/trace-repository";
import { pairEmulatedGlasses } from "@dev/glasses/pair-emulated-glasses";
import { exportTrace, importFiles } from "@dev/gpx/transfer-files";
import { launchApp, type SimulatedApp } from "@dev/simulation/simulated-app";
import { advanceWalker } from "@dev/simulation/walker";
import { createLongTrek } from "@dev/traces/long-trek";
import { createReceiverNoise } from "@dev/trip/receiver-noise";
import { readAllPoints } from "../read-all-points";
import { getRelativeError } from "../relative-error";

/** A divisor of 30. A phone's own rate, 1, takes several minutes. */
const FIX_INTERVAL_SEC = Number(process.env.TREK_FIX_INTERVAL_SEC ?? 30);
const DAY_COUNT = 5;
const WALKING_HOURS_PER_DAY = 8;
const WALKING_SEC = DAY_COUNT * WALKING_HOURS_PER_DAY * 3600;
const SPEED_MPS = 1;
const GRADIENT = 0.03;

let app: SimulatedApp;
let trace: Trace;
const glassesStates = { outOfRange: new Set<string>(), backInRange: new Set<string>() };

/** No timer fires and the clock never ticks: only fixes wake the app. */
async function deliverFixes(durationMin: number, speedMps: number): Promise<void> {
  const { adapters, walker, receiver } = app;
  walker.speedMps = speedMps;
  for (let elapsedSec = 0; elapsedSec < durationMin * 60; elapsedSec += FIX_INTERVAL_SEC) {
    adapters.clock.advanceTime(FIX_INTERVAL_SEC * 1000);
    walker.altM += GRADIENT * speedMps * FIX_INTERVAL_SEC;
    const exactFix = advanceWalker(walker, FIX_INTERVAL_SEC * 1000, adapters.clock.getTimeMs());
    const fix = exactFix && receiver.transformFix(exactFix);
    if (fix) await adapters.locationProvider.emitFix(fix);
    await adapters.clock.yieldToEventLoop();
  }
}

async function walkHourWithDropout(): Promise<void> {
  app.adapters.glassesTransport.setInRange(false);
  await deliverFixes(10, SPEED_MPS);
  glassesStates.outOfRange.add(app.runtime.store.get(glassesStateAtom));
  app.adapters.glassesTransport.setInRange(true);
  await deliverFixes(2, SPEED_MPS);
  glassesStates.backInRange.add(app.runtime.store.get(glassesStateAtom));
  await deliverFixes(48, SPEED_MPS);
}

async function walkDay(): Promise<void> {
  await app.runtime.trip.runCommand("resume");
  for (let hour = 0; hour < WALKING_HOURS_PER_DAY; hour += 1) await walkHourWithDropout();
  await app.runtime.trip.runCommand("pause");
  app.adapters.glassesTransport.setInRange(false);
  await deliverFixes((24 - WALKING_HOURS_PER_DAY) * 60, 0);
}

async function recordTrek(): Promise<Trace> {
  // Each failed attempt to reconnect the glasses is logged.
  jest.spyOn(console, "warn").mockImplementation();
  const { runtime, adapters, walker, receiver } = app;
  const { path = [] } = createLongTrek(FIX_INTERVAL_SEC);
  Object.assign(walker, { position: path[0], path });
  receiver.transformFix = createReceiverNoise("open", 1);
  adapters.network.setOnline(false);
  await pairEmulatedGlasses(app);
  await runtime.trip.runCommand("start");
  const { activeTraceId } = runtime.store.get(tripAtom);

  adapters.device.setAppActive(false);
  for (let day = 0; day < DAY_COUNT; day += 1) await walkDay();
  adapters.device.setAppActive(true);
  await runtime.trip.runCommand("stop");

  const savedTrace = await findCompleteTrace(runtime.database, activeTraceId ?? "");
  if (!savedTrace) throw new Error(`Stop saved no trace for activeTraceId ${activeTraceId}`);
  return savedTrace;
}

jest.setTimeout(120_000 + 1_800_000 / FIX_INTERVAL_SEC);

beforeAll(async () => {
  app = await launchApp({ settings: { logIntervalSec: FIX_INTERVAL_SEC } });
  jest.useFakeTimers();
  trace = await recordTrek();
  jest.useRealTimers();
});

describe("a five-day trek in the background, with timers frozen and no network", () => {
  it("logs every fix of the walking hours", async () => {
    expect(await readAllPoints(app, trace.id)).toHaveLength(WALKING_SEC / FIX_INTERVAL_SEC);
  });

  it("has one segment for each day", async () => {
    const points = await readAllPoints(app, trace.id);

    expect([...new Set(points.map((point) => point.segment))]).toEqual(range(DAY_COUNT));
  });

  it("excludes the nights from the duration", () => {
    expect(trace.durationMs).toBe(WALKING_SEC * 1000);
  });

  it("measures the distance within 1 percent", () => {
    expect(getRelativeError(trace.distanceM, WALKING_SEC * SPEED_MPS)).toBeLessThan(0.01);
  });

  it("measures the ascent within 3 percent", () => {
    expect(getRelativeError(trace.ascentM, WALKING_SEC * SPEED_MPS * GRADIENT)).toBeLessThan(0.03);
  });

  it("reconnects the glasses within two minutes after every dropout", () => {
    expect(glassesStates).toEqual({ outOfRange: new Set(["disconnected"]), backInRange: new Set(["connected"]) });
  });
});

describe("that trek, exported and then imported on another phone", () => {
  let importedTrace: Trace | null;
  let importedPoints: TracePoint[];

  beforeAll(async () => {
    const { bytes } = await exportTrace(app, trace.id);
    const otherApp = await launchApp();
    const traceId = (await importFiles(otherApp, { "trek.gpx": bytes })).traces[0]?.id ?? "";
    importedTrace = await findCompleteTrace(otherApp.runtime.database, traceId);
    importedPoints = await readAllPoints(otherApp, traceId);
  });

  it.each(["distanceM", "durationMs", "ascentM"] as const)("measures the same %s within 1 percent", (total) => {
    expect(getRelativeError(importedTrace?.[total] ?? NaN, trace[total])).toBeLessThan(0.01);
  });

  it("keeps each point's segment, time and position", async () => {
    const points = await readAllPoints(app, trace.id);

    const changedPoints = points.filter(({ segment, ts, lat, lon }, index) => {
      const copy = importedPoints[index];
      return !(copy?.segment === segment && copy.ts === ts && Math.hypot(copy.lat - lat, copy.lon - lon) < 1e-6);
    });
    expect(changedPoints).toHaveLength(0);
  });
});

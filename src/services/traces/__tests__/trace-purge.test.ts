import { pairs, range } from "d3-array";
import { tripAtom } from "@/atoms/trip-atoms";
import { PURGE_BATCH_SIZE } from "@/storage/trace-purge";
import { launchApp, type SimulatedApp } from "@dev/simulation/simulated-app";
import type { Snapshot } from "@dev/simulation/simulator";
import { createStraightPath, storeGeneratedTrace } from "@dev/traces/generate-trace";
import { readAllPoints } from "@test/read-all-points";
import { RECOVERY_DELAY_MS } from "../trace-service";

const KEPT_RANGE = { firstSeq: 5000, lastSeq: 5099 };

let snapshot: Snapshot;
let app: SimulatedApp;

beforeAll(async () => {
  const setupApp = await launchApp();
  await storeGeneratedTrace(setupApp, { id: "long", path: createStraightPath(70_000) });
  snapshot = setupApp.takeSnapshot();
});

beforeEach(async () => {
  app = await launchApp({ snapshot });
});

async function countTableRows(table: string): Promise<number> {
  const [row] = await app.adapters.sqlDatabase.query<{ rowCount: number }>(`SELECT count(*) AS rowCount FROM ${table}`);
  return row?.rowCount ?? 0;
}

/** The purge gets no further than its first batch, because it then waits for the event loop. */
async function relaunchDuringPurge(): Promise<void> {
  await app.adapters.clock.yieldToEventLoop();
  app = await app.relaunchApp();
  expect(await countTableRows("tracePoints")).toBeGreaterThan(PURGE_BATCH_SIZE);
}

describe("deleting a long trace", () => {
  it("leaves none of its rows", async () => {
    await app.runtime.traces.deleteTrace("long");
    await app.advanceTime(10_000);

    expect(await Promise.all(["traces", "tracePoints", "traceSummaries"].map(countTableRows))).toEqual([0, 0, 0]);
  });

  it("removes at most one batch of points per transaction", async () => {
    const { database, traces } = app.runtime;
    const { runTransaction } = database;
    const pointCounts: number[] = [];
    database.runTransaction = async (work) => {
      pointCounts.push(await countTableRows("tracePoints"));
      return runTransaction(work);
    };

    await traces.deleteTrace("long");
    await traces.purgeRemovedPoints();

    expect(Math.max(...pairs(pointCounts, (before, after) => before - after))).toBe(PURGE_BATCH_SIZE);
  });

  it("lets a running trip commit points before the purge has finished", async () => {
    app = await launchApp({ snapshot, settings: { logIntervalSec: 1 } });
    await app.runtime.trip.runCommand("start");
    await app.walkStraight(20);
    const { pointCount } = app.runtime.store.get(tripAtom);

    await app.runtime.traces.deleteTrace("long");
    await app.walkStraight(1.4);

    expect(await countTableRows("tracePoints")).toBeGreaterThan(PURGE_BATCH_SIZE);
    expect(app.runtime.store.get(tripAtom).pointCount).toBeGreaterThan(pointCount);
  });

  it("stays deleted after process death", async () => {
    await app.runtime.traces.deleteTrace("long");

    await relaunchDuringPurge();

    expect(await app.runtime.traces.listTraces("", 10)).toMatchObject({ items: [], totals: { traceCount: 0 } });
  });

  it("finishes the purge after process death", async () => {
    await app.runtime.traces.deleteTrace("long");
    await relaunchDuringPurge();

    await app.advanceTime(RECOVERY_DELAY_MS + 10_000);

    expect(await countTableRows("tracePoints")).toBe(0);
  });
});

describe("trimming a long trace", () => {
  beforeEach(async () => {
    await app.runtime.traces.trimTrace("long", KEPT_RANGE);
    await relaunchDuringPurge();
  });

  it("hides the cut points from readers after process death", async () => {
    const points = await readAllPoints(app, "long");

    expect(points.map(({ seq }) => seq)).toEqual(range(5000, 5100));
  });

  it("finishes the purge after process death", async () => {
    await app.advanceTime(RECOVERY_DELAY_MS + 10_000);

    expect(await Promise.all(["tracePoints", "pendingTrims"].map(countTableRows))).toEqual([100, 0]);
  });
});

import { launchApp, type SimulatedApp } from "@dev/simulation/simulated-app";
import { storeGeneratedTrace } from "@dev/traces/generate-trace";

let app: SimulatedApp;

beforeEach(async () => {
  app = await launchApp();
  await storeGeneratedTrace(app, { id: "july", name: "Steg to Pfälzerhütte", startTimeMs: Date.UTC(2026, 6, 1) });
  await storeGeneratedTrace(app, { id: "august", name: "Hetta–Pallas 100%", startTimeMs: Date.UTC(2026, 7, 1) });
  await storeGeneratedTrace(app, { id: "june", name: "ÄKÄSLOMPOLO", startTimeMs: Date.UTC(2026, 5, 1) });
});

async function listTraceIds(searchText = "", limit = 10): Promise<string[]> {
  const { items } = await app.runtime.traces.listTraces(searchText, limit);
  return items.map(({ id }) => id);
}

async function loadTotals() {
  return (await app.runtime.traces.listTraces("", 1)).totals;
}

describe("the list", () => {
  it("has the newest traces first, up to the limit", async () => {
    expect(await listTraceIds("", 2)).toEqual(["august", "july"]);
  });

  it("leaves out the trace that is being recorded", async () => {
    await app.runtime.trip.runCommand("start");
    await app.walkStraight(50);

    expect(await listTraceIds()).toHaveLength(3);
  });
});

describe("search", () => {
  it.each([
    ["ignores diacritics", "pfalzerhutte", ["july"]],
    ["ignores case beyond ASCII", "äkäs", ["june"]],
    ["matches words in any order", " hütte  steg ", ["july"]],
    ["requires every word", "steg pallas", []],
    ["takes SQL wildcards literally", "%", ["august"]],
  ])("%s", async (_title, searchText, expectedIds) => {
    expect(await listTraceIds(searchText)).toEqual(expectedIds);
  });

  it("finds a renamed trace by its new name", async () => {
    await app.runtime.traces.renameTrace("june", "Ylläs");

    expect(await listTraceIds("yllas")).toEqual(["june"]);
  });
});

describe("the totals", () => {
  it("cover all traces, not only the loaded page", async () => {
    expect(await loadTotals()).toMatchObject({ traceCount: 3, distanceM: expect.closeTo(3000, 0) });
  });

  it("gain a recording when it stops", async () => {
    await app.runtime.trip.runCommand("start");
    await app.walkStraight(100);

    await app.runtime.trip.runCommand("stop");

    expect(await loadTotals()).toMatchObject({ traceCount: 4, distanceM: expect.closeTo(3098, -1) });
  });

  it("lose a deleted trace once, not again when it is purged", async () => {
    await app.runtime.traces.deleteTrace("july");
    await app.runtime.traces.purgeRemovedPoints();

    expect(await loadTotals()).toMatchObject({ traceCount: 2, distanceM: expect.closeTo(2000, 0) });
  });

  it("follow a trim", async () => {
    await app.runtime.traces.trimTrace("july", { firstSeq: 0, lastSeq: 72 });

    expect((await loadTotals()).distanceM).toBeCloseTo(2500, 0);
  });

  it("keep their duration when a trace has no times", async () => {
    const { durationMs } = await loadTotals();

    await storeGeneratedTrace(app, { id: "planned", startTimeMs: null });

    expect((await loadTotals()).durationMs).toBe(durationMs);
  });
});

describe("the totals of traces with missing data", () => {
  beforeEach(async () => {
    for (const traceId of await listTraceIds()) await app.runtime.traces.deleteTrace(traceId);
  });

  it("have no duration when no trace has times", async () => {
    await storeGeneratedTrace(app, { id: "planned", startTimeMs: null });

    expect((await loadTotals()).durationMs).toBeNull();
  });

  it("have no ascent when no trace has altitudes", async () => {
    await storeGeneratedTrace(app, { id: "planned", getAltitudeM: () => null });

    expect((await loadTotals()).ascentM).toBeNull();
  });

  it("have an ascent of 0 when the only trace with altitudes is level", async () => {
    await storeGeneratedTrace(app, { id: "planned", getAltitudeM: () => null });
    await storeGeneratedTrace(app, { id: "level", getAltitudeM: () => 12 });

    expect((await loadTotals()).ascentM).toBe(0);
  });

  it("stay unknown during a recording", async () => {
    await storeGeneratedTrace(app, { id: "planned", startTimeMs: null, getAltitudeM: () => null });

    await app.runtime.trip.runCommand("start");
    await app.walkStraight(50);

    expect(await loadTotals()).toMatchObject({ durationMs: null, ascentM: null });
  });
});

describe("renaming", () => {
  it.each([1, 60])("accepts %d characters", async (length) => {
    await app.runtime.traces.renameTrace("june", "ä".repeat(length));

    expect((await app.runtime.traces.loadDetail("june"))?.trace.name).toBe("ä".repeat(length));
  });

  it.each([0, 61])("rejects %d characters", async (length) => {
    await expect(app.runtime.traces.renameTrace("june", "ä".repeat(length))).rejects.toThrow(RangeError);
  });

  it("does not restore a deleted trace", async () => {
    await Promise.all([app.runtime.traces.deleteTrace("june"), app.runtime.traces.renameTrace("june", "Ylläs")]);

    expect(await listTraceIds()).not.toContain("june");
  });
});

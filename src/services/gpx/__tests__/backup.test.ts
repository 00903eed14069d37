import { strFromU8, unzipSync } from "fflate";
import { tripAtom } from "@/atoms/trip-atoms";
import { IMPORT_LIMITS } from "@/domain/gpx/import-error";
import { PAGE_SIZE } from "@/storage/row-pages";
import { createGpx, createPointElement, createWaypointElement } from "@dev/gpx/sample-gpx";
import { exportBackup, importFiles, importWaypointGrid } from "@dev/gpx/transfer-files";
import { launchApp, type SimulatedApp } from "@dev/simulation/simulated-app";
import { storeGeneratedTrace } from "@dev/traces/generate-trace";
import { listWaypoints } from "@test/list-waypoints";
import { countRowsAfterPurge, getOnlyTrace, listPoints, listTraces, runBeforeSecondChunk } from "./stored-content";

let app: SimulatedApp;
beforeEach(async () => {
  app = await launchApp({ settings: { logIntervalSec: 30 } });
});

/** Uphill, with a pause. The logged points cut the corners, so the totals cannot be recomputed from them. */
async function recordZigzag(): Promise<void> {
  app.receiver.transformFix = (fix) => ({ ...fix, altM: (fix.lat - 60) * 20_000 });
  for (const command of ["start", "resume"] as const) {
    await app.runtime.trip.runCommand(command);
    for (const bearingDeg of [60, 300, 60, 300, 60, 300]) await app.walkStraight(25, bearingDeg);
    await app.runtime.trip.runCommand("pause");
  }
  await app.runtime.trip.runCommand("stop");
}

async function restoreOnNewPhone(content?: string | Uint8Array): Promise<SimulatedApp> {
  const newApp = await launchApp({ snapshot: { timeMs: Date.UTC(2027, 5) } });
  await importFiles(newApp, { backup: content ?? (await exportBackup(app)).bytes });
  return newApp;
}

function omitId<Row extends { id: string }>({ id, ...fields }: Row) {
  return fields;
}

describe("restoring on a new phone", () => {
  it("accepts more waypoints than one GPX file may have", async () => {
    await importWaypointGrid(app, 4);
    jest.replaceProperty(IMPORT_LIMITS, "waypointCount", 3);

    expect(await listWaypoints(await restoreOnNewPhone())).toHaveLength(4);
  });

  it("gives a recorded trace its name, dates and exact totals", async () => {
    await recordZigzag();

    const newApp = await restoreOnNewPhone();

    expect(omitId(await getOnlyTrace(newApp))).toEqual(omitId(await getOnlyTrace(app)));
  });

  it("gives each point its segment, measurements and running totals", async () => {
    await recordZigzag();
    const expectedPoints = (await listPoints(app)).map((point) =>
      Object.fromEntries(Object.entries(point).map(([field, value]) => [field, expect.closeTo(Number(value), 2)])),
    );

    expect(await listPoints(await restoreOnNewPhone())).toEqual(expectedPoints);
  });

  it("keeps a trim", async () => {
    await storeGeneratedTrace(app, { id: "walk" });
    await app.runtime.traces.trimTrace("walk", { firstSeq: 10, lastSeq: 100 });

    expect(omitId(await getOnlyTrace(await restoreOnNewPhone()))).toEqual(omitId(await getOnlyTrace(app)));
  });

  it("keeps the date of a trace without times", async () => {
    const { createdAt } = await storeGeneratedTrace(app, { id: "plan", startTimeMs: null });

    expect(await getOnlyTrace(await restoreOnNewPhone())).toMatchObject({ createdAt, durationMs: null });
  });

  it("restores waypoints, even when there is no trace", async () => {
    await app.runtime.waypoints.markMapPoint({ lat: 68.07, lon: 24.08 });

    const restoredWaypoints = await listWaypoints(await restoreOnNewPhone());

    expect(restoredWaypoints.map(omitId)).toEqual((await listWaypoints(app)).map(omitId));
  });

  it.each([PAGE_SIZE, PAGE_SIZE + 1])("restores all of %i waypoints", async (waypointCount) => {
    await importWaypointGrid(app, waypointCount);

    expect(await countRowsAfterPurge(await restoreOnNewPhone())).toMatchObject({ waypoints: waypointCount });
  });

  it("restores both of two waypoints that have the same name and position", async () => {
    await importFiles(app, { "huts.gpx": createGpx(createWaypointElement("Hut").repeat(2)) });

    expect(await listWaypoints(await restoreOnNewPhone())).toHaveLength(2);
  });

  it("restores both of two traces that have the same points", async () => {
    await storeGeneratedTrace(app, { id: "first" });
    await storeGeneratedTrace(app, { id: "second" });

    expect(await listTraces(await restoreOnNewPhone())).toMatchObject([{ name: "second" }, { name: "first" }]);
  });
});

it("gives each trace a file of its own", async () => {
  await app.runtime.waypoints.markMapPoint({ lat: 68.07, lon: 24.08 });
  for (const [index, name] of ["Pyhä", "Pyhä", "Waypoints"].entries()) {
    await storeGeneratedTrace(app, { id: `${index}`, name });
  }

  const fileNames = Object.keys(unzipSync((await exportBackup(app)).bytes));

  expect(fileNames).toEqual(["waypoints.gpx", "Pyhä.gpx", "Pyhä (2).gpx", "Waypoints (2).gpx"]);
});

it("adds nothing to the phone that made the backup, even after a waypoint was renamed", async () => {
  await recordZigzag();
  await app.runtime.waypoints.markMapPoint(app.walker.position);
  const { bytes } = await exportBackup(app);
  for (const waypoint of await listWaypoints(app)) {
    await app.runtime.waypoints.updateWaypoint({ ...waypoint, name: "Camp" });
  }

  expect(await importFiles(app, { "backup.zip": bytes })).toMatchObject({
    traces: [],
    waypointCount: 0,
    duplicateCount: 2,
  });
});

describe("a backup file that another program has edited", () => {
  async function exportBackupLines(): Promise<string[]> {
    await storeGeneratedTrace(app, { id: "walk" });
    return strFromU8(unzipSync((await exportBackup(app)).bytes)["walk.gpx"] ?? new Uint8Array()).split("\n");
  }

  it("is measured again when half of its points are gone", async () => {
    const lines = await exportBackupLines();
    lines.splice(lines.indexOf("<trkseg>") + 1, 72);

    expect((await getOnlyTrace(await restoreOnNewPhone(lines.join("\n")))).distanceM).toBeCloseTo(500, -1);
  });

  it("is measured again when a running total is implausibly large", async () => {
    const content = (await exportBackupLines()).join("\n").replace(/pointDetails>\[[^,]+/, "pointDetails>[1e14");

    expect((await listPoints(await restoreOnNewPhone(content)))[0]).toMatchObject({ distanceM: 0 });
  });

  it("is measured again when the trace's total is implausibly large", async () => {
    const content = (await exportBackupLines()).join("\n").replace(/"distanceM":[^,]+/, '"distanceM":1e20');

    expect((await getOnlyTrace(await restoreOnNewPhone(content))).distanceM).toBeCloseTo(1000, -2);
  });

  it("is a duplicate when only its trace's totals have been removed", async () => {
    const content = (await exportBackupLines())
      .join("\n")
      .replace(/<taival:traceDetails>.*<\/taival:traceDetails>/, "");

    expect(await importFiles(app, { "walk.gpx": content })).toMatchObject({ traces: [], duplicateCount: 1 });
  });

  it("is stored once when a point has been added", async () => {
    const lines = await exportBackupLines();
    lines.splice(lines.indexOf("</trkseg>"), 0, createPointElement(0));

    const rowCounts = await countRowsAfterPurge(await restoreOnNewPhone(lines.join("\n")));

    expect(rowCounts).toMatchObject({ traces: 1, tracePoints: (await getOnlyTrace(app)).pointCount + 1 });
  });
});

describe("during a trip", () => {
  beforeEach(async () => {
    await app.runtime.trip.runCommand("start");
    await app.walkStraight(300);
  });

  it("includes the trace as it was when its export began", async () => {
    const { pointCount } = app.runtime.store.get(tripAtom);
    app.adapters.traceFiles.beforeAccess = () => app.walkStraight(100);

    expect(await getOnlyTrace(await restoreOnNewPhone())).toMatchObject({
      pointCount,
      distanceM: expect.closeTo(300, -2),
    });
  });

  it("keeps recording during the export", async () => {
    runBeforeSecondChunk(app, () => app.walkStraight(200));

    await exportBackup(app);

    expect(app.runtime.store.get(tripAtom)).toMatchObject({ state: "running", distanceM: expect.closeTo(500, -1) });
  });

  it.each(["pause", "stop"] as const)(
    "does not add the partial trace back after more walking and %s",
    async (command) => {
      const { bytes } = await exportBackup(app);
      await app.walkStraight(200);
      await app.runtime.trip.runCommand(command);

      expect(await importFiles(app, { "backup.zip": bytes })).toMatchObject({ traces: [], duplicateCount: 1 });
    },
  );
});

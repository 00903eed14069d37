import { noticeAtom } from "@/atoms/notice-atoms";
import { transferAtom } from "@/atoms/transfer-atoms";
import { tripAtom } from "@/atoms/trip-atoms";
import { createGpx, createTrackElement, createWaypointElement } from "@dev/gpx/sample-gpx";
import { importFiles, selectFiles } from "@dev/gpx/transfer-files";
import { launchApp, type SimulatedApp } from "@dev/simulation/simulated-app";
import { countRowsAfterPurge, listTraces, NO_ROWS, runBeforeSecondChunk } from "./stored-content";

/** Long enough for a waypoint, a whole trace and part of another to be staged before the second read. */
const LONG_FILE = createGpx(createWaypointElement("Hut") + createTrackElement(10) + createTrackElement(3000));

let app: SimulatedApp;
beforeEach(async () => {
  app = await launchApp();
});

function importLongFile(midwayAction: () => unknown): Promise<void> {
  selectFiles(app, { "long.gpx": LONG_FILE });
  runBeforeSecondChunk(app, midwayAction);
  return app.runtime.gpx.importPickedFiles();
}

/** Resolves in the middle of an import that never continues. */
function stallImport(): Promise<void> {
  return new Promise((resolve) => void importLongFile(() => new Promise(() => resolve())));
}

describe("during an import", () => {
  it("lists none of its traces", async () => {
    await stallImport();

    expect(await countRowsAfterPurge(app)).toMatchObject({ traces: 2 });
    expect(await listTraces(app)).toEqual([]);
  });

  it("reports the fraction of the file that has been read", async () => {
    await stallImport();

    const fraction = expect.closeTo((256 * 1024) / LONG_FILE.length, 1);
    expect(app.runtime.store.get(transferAtom)).toMatchObject({ phase: "importing", fileName: "long.gpx", fraction });
  });

  it("commits a running trip's points", async () => {
    await app.runtime.trip.runCommand("start");
    await stallImport();

    await app.walkStraight(100);

    expect(app.runtime.store.get(tripAtom).pointCount).toBeGreaterThanOrEqual(14);
  });

  it("keeps the screen on until the end", async () => {
    const keepAwakeCounts: number[] = [];

    await importLongFile(() => keepAwakeCounts.push(app.adapters.device.keepAwakeCount));

    expect([...keepAwakeCounts, app.adapters.device.keepAwakeCount]).toEqual([1, 0]);
  });
});

describe("all or nothing", () => {
  it.each([
    ["truncated", LONG_FILE.slice(0, -10)],
    ["invalidLatitude", LONG_FILE.replace("</gpx>", '<wpt lat="91" lon="0"/></gpx>')],
    ["empty", ""],
    ["malformed", LONG_FILE.replace("UTF-8", "ISO-2022-KR")],
    ["notGpx", Uint8Array.of(0xff, 0xd8, 0xff, 0xe0)],
    ["nothingToImport", createGpx(createTrackElement(1))],
  ])("stores nothing from a file that fails as %s", async (code, content) => {
    const { failures } = await importFiles(app, { "bad.gpx": content });

    expect(failures).toMatchObject([{ fileName: "bad.gpx", code }]);
    expect(await countRowsAfterPurge(app)).toEqual(NO_ROWS);
  });

  it("stores nothing after cancelling", async () => {
    await importLongFile(app.runtime.gpx.cancelTransfer);

    expect(app.runtime.store.get(noticeAtom)?.message).toBe("Import cancelled. Nothing was added.");
    expect(await countRowsAfterPurge(app)).toEqual(NO_ROWS);
  });

  it("discards the files that a cancelled import had not opened", async () => {
    const discardUnopenedFile = jest.spyOn(app.adapters.traceFiles, "discardUnopenedFile");
    selectFiles(app, { "long.gpx": LONG_FILE, "next.gpx": LONG_FILE });
    runBeforeSecondChunk(app, app.runtime.gpx.cancelTransfer);

    await app.runtime.gpx.importPickedFiles();

    expect(discardUnopenedFile.mock.calls).toEqual([[expect.stringContaining("next.gpx")]]);
  });

  it("stores nothing after a read error", async () => {
    await importLongFile(() => Promise.reject(new Error("EIO")));

    expect(app.runtime.store.get(transferAtom)).toMatchObject({ failures: [{ code: "unreadable" }] });
    expect(await countRowsAfterPurge(app)).toEqual(NO_ROWS);
  });

  it("stores nothing after process death", async () => {
    await stallImport();

    expect(await countRowsAfterPurge(await app.relaunchApp())).toEqual(NO_ROWS);
  });

  it("reports a full disk", async () => {
    jest.spyOn(console, "warn").mockImplementation();

    await importLongFile(() => app.adapters.sqlDatabase.setDiskFull(true));

    expect(app.runtime.store.get(transferAtom)).toMatchObject({ failures: [{ code: "storage" }] });
  });

  it("does not commit what a full disk left staged with the next import", async () => {
    jest.spyOn(console, "warn").mockImplementation();
    await importLongFile(() => app.adapters.sqlDatabase.setDiskFull(true));
    app.adapters.sqlDatabase.setDiskFull(false);

    await importFiles(app, { "short.gpx": createGpx(createTrackElement(5)) });

    expect(await countRowsAfterPurge(app)).toEqual({ ...NO_ROWS, traces: 1, tracePoints: 5 });
  });

  it("imports the other picked files when one fails", async () => {
    await importFiles(app, { "bad.gpx": LONG_FILE.slice(0, -10), "good.gpx": createGpx(createTrackElement(5)) });

    expect(await countRowsAfterPurge(app)).toEqual({ ...NO_ROWS, traces: 1, tracePoints: 5 });
  });

  it("closes a file that fails", async () => {
    await importFiles(app, { "bad.gpx": "<kml/>" });

    expect(app.adapters.traceFiles.openFileCount).toBe(0);
  });
});

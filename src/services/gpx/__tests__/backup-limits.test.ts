import { transferAtom } from "@/atoms/transfer-atoms";
import { BACKUP_LIMITS } from "@/domain/gpx/backup-limits";
import { formatWaypoint } from "@/domain/gpx/gpx-writer";
import { BYTES_PER_GB, IMPORT_LIMITS } from "@/domain/gpx/import-error";
import { createGpx, createTrackElement } from "@dev/gpx/sample-gpx";
import { exportBackup, importFiles, importWaypointGrid } from "@dev/gpx/transfer-files";
import { launchApp, type SimulatedApp } from "@dev/simulation/simulated-app";

let app: SimulatedApp;
beforeEach(async () => {
  app = await launchApp();
  await importFiles(app, { "days.gpx": createGpx(createTrackElement(2, "Day 1") + createTrackElement(30, "Day 2")) });
  await importWaypointGrid(app, 4);
});

async function getLimitMessage(): Promise<string | undefined> {
  await app.runtime.gpx.exportAll();
  const transfer = app.runtime.store.get(transferAtom);
  return transfer?.type === "exportFailure" ? transfer.limitMessage : undefined;
}

describe.each([
  ["traceCount", 2, "at most 1 traces"],
  ["pointCount", 32, "at most 31 trace points"],
  ["pointsPerTrace", 30, "at most 29 points"],
  ["waypointCount", 4, "at most 3 waypoints"],
] as const)("%s", (limit, storedCount, expectedText) => {
  it("may equal its limit", async () => {
    jest.replaceProperty(BACKUP_LIMITS, limit, storedCount);

    expect(await exportBackup(app)).toMatchObject({ type: "zip" });
  });

  it("is named when it exceeds its limit", async () => {
    jest.replaceProperty(BACKUP_LIMITS, limit, storedCount - 1);

    expect(await getLimitMessage()).toContain(expectedText);
  });

  it("is checked before a file is created", async () => {
    jest.replaceProperty(BACKUP_LIMITS, limit, storedCount - 1);
    const createExportFile = jest.spyOn(app.adapters.traceFiles, "createExportFile");

    await app.runtime.gpx.exportAll();

    expect(createExportFile).not.toHaveBeenCalled();
  });
});

it.each([
  ["fileSizeGB", 500, "The backup would be larger"],
  ["unzippedSizeGB", 2000, "The backup would hold more"],
  ["entrySizeGB", 2000, "“Day 2.gpx”"],
] as const)("names %s when the zip exceeds it", async (limit, maxByteCount, expectedText) => {
  jest.replaceProperty(BACKUP_LIMITS, limit, maxByteCount / BYTES_PER_GB);

  expect(await getLimitMessage()).toContain(expectedText);
});

it("discards a zip whose last byte exceeds fileSizeGB", async () => {
  const { bytes } = await exportBackup(app);
  jest.replaceProperty(BACKUP_LIMITS, "fileSizeGB", (bytes.length - 1) / BYTES_PER_GB);

  await app.runtime.gpx.exportAll();

  expect(app.adapters.traceFiles).toMatchObject({ sharedFiles: [], openFileCount: 0 });
});

it("keeps every trace and waypoints.gpx within zipEntryCount", () => {
  expect(BACKUP_LIMITS.traceCount + 1).toBeLessThanOrEqual(IMPORT_LIMITS.zipEntryCount);
});

describe("a waypoint with a long note", () => {
  async function importLongWaypoint(elementLength: number): Promise<void> {
    const waypoint = { lat: 68, lon: 24, altM: null, createdAt: null, name: "Diary", symbol: "", note: "a" };
    const note = "a".repeat(1 + elementLength - formatWaypoint(waypoint).length);
    await importFiles(app, { "diary.gpx": createGpx(formatWaypoint({ ...waypoint, note })) });
  }

  it("is restored when its element has the largest allowed length", async () => {
    await importLongWaypoint(BACKUP_LIMITS.waypointLength);

    const result = await importFiles(await launchApp(), { "backup.zip": (await exportBackup(app)).bytes });

    expect(result.waypointCount).toBe(5);
  });

  it("is named when its element is one character longer", async () => {
    await importLongWaypoint(BACKUP_LIMITS.waypointLength + 1);

    expect(await getLimitMessage()).toContain("The note of the waypoint “Diary” is too long");
  });

  it("is refused before a file is created", async () => {
    await importLongWaypoint(BACKUP_LIMITS.waypointLength + 1);
    const createExportFile = jest.spyOn(app.adapters.traceFiles, "createExportFile");

    await app.runtime.gpx.exportAll();

    expect(createExportFile).not.toHaveBeenCalled();
  });

  it("is refused when only escaping makes it too long", async () => {
    const note = "&".repeat(BACKUP_LIMITS.waypointLength / "&amp;".length);
    await importFiles(app, { "diary.gpx": createGpx(`<wpt lat="68" lon="24"><desc><![CDATA[${note}]]></desc></wpt>`) });

    expect(await getLimitMessage()).toContain("is too long");
  });
});

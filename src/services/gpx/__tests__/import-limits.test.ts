import { strToU8, zipSync } from "fflate";
import { IMPORT_LIMITS } from "@/domain/gpx/import-error";
import { createGpx, createTrackElement, createWaypointElement, createWaypointGridElements } from "@dev/gpx/sample-gpx";
import { importFiles } from "@dev/gpx/transfer-files";
import { launchApp, type SimulatedApp } from "@dev/simulation/simulated-app";

let app: SimulatedApp;
beforeEach(async () => {
  app = await launchApp();
});

/** A staged row that is rolled back changes twice. */
async function countRowChanges(): Promise<number | undefined> {
  return (await app.runtime.database.query<{ count: number }>("SELECT total_changes() AS count"))[0]?.count;
}

it("refuses an oversized file without opening it", async () => {
  jest.spyOn(app.adapters.traceFiles, "getByteCount").mockReturnValue(4e9 + 1);
  const openFile = jest.spyOn(app.adapters.traceFiles, "openFile");

  const { failures } = await importFiles(app, { "film 1.mp4": "" });

  expect(failures).toMatchObject([
    { fileName: "film 1.mp4", message: expect.stringContaining("larger than 4\u00a0GB") },
  ]);
  expect(openFile).not.toHaveBeenCalled();
});

const EXCESSIVE_WAYPOINTS = createGpx(createWaypointGridElements(3001));

it.each([
  ["traces", "traceCount", createGpx(createTrackElement(2).repeat(3001))],
  ["points", "pointsPerTrace", createGpx(createTrackElement(3001))],
  ["waypoints", "waypointCount", EXCESSIVE_WAYPOINTS],
  ["waypoints in UTF-16", "waypointCount", Buffer.from(`\ufeff${EXCESSIVE_WAYPOINTS}`, "utf16le")],
  ["zipped waypoints", "zipWaypointCount", zipSync({ "waypoints.gpx": strToU8(EXCESSIVE_WAYPOINTS) })],
] as const)("refuses too many %s before a tenth of them is staged", async (_description, limit, content) => {
  jest.replaceProperty(IMPORT_LIMITS, limit, 3000);

  const { failures } = await importFiles(app, { picked: content });

  expect(failures).toMatchObject([{ fileName: "picked", code: limit }]);
  expect(await countRowChanges()).toBeLessThan(300);
});

it("refuses too many waypoints after a long description before half of them are staged", async () => {
  jest.replaceProperty(IMPORT_LIMITS, "waypointCount", 3000);
  const gpx = EXCESSIVE_WAYPOINTS.replace("<wpt", `<desc>${"a".repeat(100_000)}</desc><wpt`);

  const { failures } = await importFiles(app, { "a.gpx": gpx });

  expect(failures).toMatchObject([{ code: "waypointCount" }]);
  expect(await countRowChanges()).toBeLessThan(3000);
});

it("does not count the rest of a file whose waypoints are all at its start", async () => {
  jest.replaceProperty(IMPORT_LIMITS, "waypointCount", 3000);
  const beforeAccess = jest.spyOn(app.adapters.traceFiles, "beforeAccess");

  await importFiles(app, { "a.gpx": createGpx(createWaypointGridElements(200) + createTrackElement(3000)) });

  expect(beforeAccess.mock.calls.filter(([offset]) => offset > 0)).toHaveLength(1);
});

it("does not count a track of one point as a trace", async () => {
  jest.replaceProperty(IMPORT_LIMITS, "traceCount", 1);

  const { traces } = await importFiles(app, { "a.gpx": createGpx(createTrackElement(2) + createTrackElement(1)) });

  expect(traces).toHaveLength(1);
});

describe.each([
  ["pointsPerTrace", (count: number) => createTrackElement(count)],
  ["traceCount", (count: number) => createTrackElement(2).repeat(count)],
  ["waypointCount", (count: number) => createWaypointElement("Hut").repeat(count)],
] as const)("with %s lowered to 3", (limit, createContent) => {
  beforeEach(() => void jest.replaceProperty(IMPORT_LIMITS, limit, 3));

  it("accepts 3", async () => {
    expect((await importFiles(app, { "a.gpx": createGpx(createContent(3)) })).failures).toEqual([]);
  });

  it("refuses 4", async () => {
    expect((await importFiles(app, { "a.gpx": createGpx(createContent(4)) })).failures).toMatchObject([
      { code: limit },
    ]);
  });
});

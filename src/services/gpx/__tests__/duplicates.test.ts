import { range } from "d3-array";
import { strToU8, zipSync } from "fflate";
import { PAGE_SIZE } from "@/storage/row-pages";
import { createGpx, createPointElement, createTrackElement, createWaypointElement } from "@dev/gpx/sample-gpx";
import { exportTrace, importFiles } from "@dev/gpx/transfer-files";
import { launchApp, type SimulatedApp } from "@dev/simulation/simulated-app";
import { storeGeneratedTrace } from "@dev/traces/generate-trace";
import { countRowsAfterPurge, getOnlyTrace } from "./stored-content";

const HIKE = createGpx(createWaypointElement("Hut") + createTrackElement(600));
const LATE_POINT = createPointElement(550);

let app: SimulatedApp;
let traceId: string;
beforeEach(async () => {
  app = await launchApp();
  await importFiles(app, { "hike.gpx": HIKE });
  traceId = (await getOnlyTrace(app)).id;
});

async function countAddedTraces(content: string | Uint8Array): Promise<number> {
  const { traces, failures } = await importFiles(app, { "again.gpx": content });
  if (failures[0]) throw new Error(failures[0].message);
  return traces.length;
}

function createLoopElement(index: number): string {
  return `<rte><rtept lat="68" lon="24"/><rtept lat="68.01" lon="${24 + index / 100}"/><rtept lat="68" lon="24"/></rte>`;
}

it("adds nothing from a file that is imported again", async () => {
  const rowCounts = await countRowsAfterPurge(app);

  expect(await importFiles(app, { "copy.gpx": HIKE })).toMatchObject({
    traces: [],
    waypointCount: 0,
    duplicateCount: 2,
  });
  expect(await countRowsAfterPurge(app)).toEqual(rowCounts);
});

it("recognises a trace that was stored after a whole page of others", async () => {
  const elements = range(PAGE_SIZE).map((index) => createTrackElement(2, "Leg", index));
  jest.spyOn(app.runtime.traces, "registerTraces").mockResolvedValue();
  await importFiles(app, { "legs.gpx": createGpx(elements.join("")) });

  expect(await countAddedTraces(createGpx(elements.at(-1) ?? ""))).toBe(0);
});

describe("with many stored loops that have the same start and length", () => {
  beforeEach(() => importFiles(app, { "loops.gpx": createGpx(range(50).map(createLoopElement).join("")) }));

  it("adds only a new loop", async () => {
    expect(await countAddedTraces(createGpx([0, 49, 50].map(createLoopElement).join("")))).toBe(1);
  });

  it("does not compare every pair of loops", async () => {
    const query = jest.spyOn(app.adapters.sqlDatabase, "query");

    await countAddedTraces(createGpx(range(50).map(createLoopElement).join("")));

    expect(query.mock.calls.length).toBeLessThan((50 * 50) / 2);
  });
});

it("recognises a trace that has been renamed", async () => {
  await app.runtime.traces.renameTrace(traceId, "Day 1");

  expect(await countAddedTraces(HIKE)).toBe(0);
});

it("recognises the export of a trace with unrounded coordinates", async () => {
  await storeGeneratedTrace(app, { id: "recorded" });

  expect(await countAddedTraces((await exportTrace(app, "recorded")).bytes)).toBe(0);
});

it("recognises the export of a trimmed trace", async () => {
  await app.runtime.traces.trimTrace(traceId, { firstSeq: 30, lastSeq: 590 });

  expect(await countAddedTraces((await exportTrace(app, traceId)).bytes)).toBe(0);
});

it("imports the original of a trimmed trace", async () => {
  await app.runtime.traces.trimTrace(traceId, { firstSeq: 0, lastSeq: 590 });

  expect(await countAddedTraces(HIKE)).toBe(1);
});

it("imports a trace again after its deletion", async () => {
  await app.runtime.traces.deleteTrace(traceId);

  expect(await countAddedTraces(HIKE)).toBe(1);
});

it("adds only the new track of a file that has grown", async () => {
  expect(await countAddedTraces(HIKE.replace("</gpx>", `${createTrackElement(5)}</gpx>`))).toBe(1);
});

it.each([
  ["position", LATE_POINT.replace('lon="24.', 'lon="24.0')],
  ["altitude", LATE_POINT.replace("<ele>", "<ele>1")],
  ["time", LATE_POINT.replace("Z<", ".5Z<")],
  ["segment", `</trkseg><trkseg>${LATE_POINT}`],
])("imports a track that differs in one point's %s", async (_field, changedPoint) => {
  expect(await countAddedTraces(HIKE.replace(LATE_POINT, changedPoint))).toBe(1);
});

it.each([
  ["name", createWaypointElement("Sauna")],
  ["position", createWaypointElement("Hut", 1)],
])("imports a waypoint that has another %s", async (_field, element) => {
  expect((await importFiles(app, { "more.gpx": createGpx(element) })).waypointCount).toBe(1);
});

it("recognises each of several waypoints whose latitudes differ by less than an export's rounding", async () => {
  const createElements = (latStepDeg: number) =>
    range(3).map((index) => `<wpt lat="${60 + index * latStepDeg}" lon="24"><name>Cairn ${index}</name></wpt>`);
  await importFiles(app, { "cairns.gpx": createGpx(createElements(1e-10).join("")) });

  expect((await importFiles(app, { "rounded.gpx": createGpx(createElements(0).join("")) })).duplicateCount).toBe(3);
});

describe("within one zip", () => {
  const LEG = createTrackElement(5, "Leg", 1000);
  const CAIRN = createWaypointElement("Cairn", 1000);
  const SPRING = createWaypointElement("Spring", 2000);

  function importZip(entryContents: string[]) {
    const entries = entryContents.map((content, index) => [`${index}.gpx`, strToU8(createGpx(content))] as const);
    return importFiles(app, { "trek.zip": zipSync(Object.fromEntries(entries)) });
  }

  it("skips a track that an earlier file has", async () => {
    const result = await importZip([LEG, CAIRN, LEG.replace("Leg", "Copy")]);

    expect(result).toMatchObject({ traces: [{ name: "Leg" }], duplicateCount: 1 });
  });

  it("skips the waypoints that earlier files have", async () => {
    expect(await importZip([CAIRN, LEG, SPRING, CAIRN + SPRING])).toMatchObject({
      waypointCount: 2,
      duplicateCount: 2,
    });
  });

  it("skips a repeated waypoint after a file whose waypoints are all stored", async () => {
    const result = await importZip([createWaypointElement("Hut"), CAIRN, CAIRN]);

    expect(result).toMatchObject({ waypointCount: 1, duplicateCount: 2 });
  });

  it("skips the repeats among many loops from one point", async () => {
    expect((await importZip([...range(10), 0, 9].map(createLoopElement))).duplicateCount).toBe(2);
  });

  it("keeps a track that one file has twice", async () => {
    expect((await importZip([CAIRN, LEG + LEG])).traces).toHaveLength(2);
  });

  it("keeps a waypoint that one file has twice", async () => {
    expect((await importZip([SPRING, CAIRN + CAIRN])).waypointCount).toBe(3);
  });
});

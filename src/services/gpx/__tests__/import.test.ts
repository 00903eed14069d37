import { transferAtom } from "@/atoms/transfer-atoms";
import { createGpx, createTrackElement, createWaypointElement, SAMPLE_START_TIME_MS } from "@dev/gpx/sample-gpx";
import { importFiles } from "@dev/gpx/transfer-files";
import { launchApp, type SimulatedApp } from "@dev/simulation/simulated-app";
import { listWaypoints } from "@test/list-waypoints";
import { getOnlyTrace, listPoints, listTraces } from "./stored-content";

const HIKE = createGpx(createWaypointElement("Hut") + createTrackElement(10, "Pyhä"));
const ROUTE = '<rte><rtept lat="68" lon="24"/><rtept lat="68.001" lon="24"/></rte>';

let app: SimulatedApp;
beforeEach(async () => {
  app = await launchApp();
});

function createTimedTrack(times: (string | null)[]): string {
  const points = times.map(
    (time, index) => `<trkpt lat="68.0000${index}" lon="24">${time ? `<time>${time}</time>` : ""}</trkpt>`,
  );
  return createGpx(`<trk><trkseg>${points.join("")}</trkseg></trk>`);
}

function waitForResult({ runtime: { store } }: SimulatedApp): Promise<void> {
  return new Promise((resolve) => {
    store.sub(transferAtom, () => store.get(transferAtom)?.type === "importResult" && resolve());
  });
}

describe("content", () => {
  it.each([
    ["first", [0, 1], "2025-07-01T08:02:00Z", 5],
    ["middle", [3, 4], "2025-07-01T08:00:00Z", 4],
  ])(
    "dates and times a track whose %s two points are 20 years early",
    async (_, indexes, expectedStart, expectedMinutes) => {
      const times = [0, 1, 2, 3, 4, 5, 6].map(
        (index) => `${indexes.includes(index) ? 2005 : 2025}-07-01T08:0${index}:00Z`,
      );

      const { traces } = await importFiles(app, { "walk.gpx": createTimedTrack(times) });

      expect(traces).toMatchObject([{ createdAt: Date.parse(expectedStart), durationMs: expectedMinutes * 60_000 }]);
    },
  );

  it("keeps the dates of a track whose points are months apart", async () => {
    const times = ["2025-05-01T00:00:00Z", "2025-07-01T00:00:00Z", "2025-09-01T00:00:00Z"];

    const { traces } = await importFiles(app, { "summer.gpx": createTimedTrack(times) });

    expect(traces).toMatchObject([{ createdAt: Date.UTC(2025, 4), durationMs: Date.UTC(2025, 8) - Date.UTC(2025, 4) }]);
  });

  it("stores a track with its name, dates and totals", async () => {
    await importFiles(app, { "hike.gpx": HIKE });

    expect(await getOnlyTrace(app)).toMatchObject({
      name: "Pyhä",
      createdAt: SAMPLE_START_TIME_MS,
      endedAt: SAMPLE_START_TIME_MS + 9000,
      durationMs: 9000,
      pointCount: 10,
    });
  });

  it.each([2, 499, 500, 501, 1500])("keeps all %i points of a track in order", async (pointCount) => {
    await importFiles(app, { "hike.gpx": createGpx(createTrackElement(pointCount)) });

    const expectedTimes = Array.from({ length: pointCount }, (_value, index) => SAMPLE_START_TIME_MS + index * 1000);
    expect((await listPoints(app)).map(({ ts }) => ts)).toEqual(expectedTimes);
  });

  it("makes a trace of each track and route that has at least 2 points", async () => {
    const { traces } = await importFiles(app, {
      "all.gpx": createGpx(ROUTE + createTrackElement(1) + createTrackElement(3)),
    });

    expect(traces.map(({ pointCount }) => pointCount)).toEqual([2, 3]);
  });

  it("stores the waypoints", async () => {
    await importFiles(app, { "huts.gpx": createGpx(createWaypointElement("Hut") + createWaypointElement("Sauna", 1)) });

    expect((await listWaypoints(app)).map(({ name }) => name)).toEqual(["Hut", "Sauna"]);
  });

  it("names an unnamed waypoint", async () => {
    await importFiles(app, { "huts.gpx": createGpx(createWaypointElement("")) });

    expect(await listWaypoints(app)).toMatchObject([{ name: "Waypoint" }]);
  });

  it("names an unnamed trace after its file", async () => {
    await importFiles(app, { "Day 2.GPX": createGpx(ROUTE) });

    expect((await getOnlyTrace(app)).name).toBe("Day 2");
  });

  it("shortens a name to 60 characters", async () => {
    await importFiles(app, { "hike.gpx": createGpx(createTrackElement(2, "ä".repeat(61))) });

    expect((await getOnlyTrace(app)).name).toBe("ä".repeat(60));
  });

  it("gives a trace without times today's date and an unknown duration", async () => {
    await importFiles(app, { "plan.gpx": createGpx(ROUTE) });

    expect(await getOnlyTrace(app)).toMatchObject({ createdAt: app.runtime.clock.getTimeMs(), durationMs: null });
  });

  it.each([null, "0000-01-01T00:00:00Z", "2046-04-28T09:00:01Z"])(
    "stores no time for a middle time of %p",
    async (time) => {
      await importFiles(app, { "hike.gpx": createTimedTrack(["2026-09-12T09:00:00Z", time, "2026-09-12T09:00:02Z"]) });

      expect(await listPoints(app)).toMatchObject([{ movingMs: 0 }, { ts: null }, { movingMs: 2000 }]);
    },
  );

  it("measures the short way across the antimeridian", async () => {
    await importFiles(app, {
      "fiji.gpx": createGpx('<rte><rtept lat="0" lon="179.999"/><rtept lat="0" lon="-179.999"/></rte>'),
    });

    expect((await getOnlyTrace(app)).distanceM).toBeCloseTo(222.6, 0);
  });

  it.each([
    ["UTF-8 with a byte order mark", Buffer.from(`\ufeff${HIKE}`)],
    ["UTF-8 without a declaration", Buffer.from(HIKE.replace(/<\?.*\?>/, ""))],
    ["UTF-8 that is declared as UTF-16", Buffer.from(HIKE.replace("UTF-8", "utf-16"))],
    ["UTF-16LE", Buffer.from(`\ufeff${HIKE}`, "utf16le")],
    ["UTF-16BE", Buffer.from(`\ufeff${HIKE}`, "utf16le").swap16()],
    ["Latin-1", Buffer.from(HIKE.replace("UTF-8", "ISO-8859-1"), "latin1")],
    [
      "Latin-1 with a long declaration",
      Buffer.from(HIKE.replace('encoding="UTF-8"', `${" ".repeat(900)}encoding="ISO-8859-1"`), "latin1"),
    ],
  ])("decodes %s", async (_encoding, bytes) => {
    await importFiles(app, { "hike.gpx": bytes });

    expect((await getOnlyTrace(app)).name).toBe("Pyhä");
  });

  it("decodes Shift JIS", async () => {
    const text = HIKE.replace("UTF-8", "Shift_JIS").replace("Pyhä", "\x95\x78\x8e\x6d\x8e\x52");

    await importFiles(app, { "fuji.gpx": Buffer.from(text, "latin1") });

    expect((await getOnlyTrace(app)).name).toBe("富士山");
  });

  it("decodes characters that are split between slices", async () => {
    const note = "€".repeat(20_000);

    await importFiles(app, { "hut.gpx": createGpx(`<wpt lat="68" lon="24"><desc>${note}</desc></wpt>`) });

    expect((await listWaypoints(app))[0]?.note).toBe(note);
  });
});

describe("sources", () => {
  it("shows nothing when the picker is cancelled", async () => {
    await app.runtime.gpx.importPickedFiles();

    expect(app.runtime.store.get(transferAtom)).toBeNull();
  });

  it("imports a file that another app opens with Taival", async () => {
    app.adapters.device.openUrl(app.adapters.traceFiles.addFile("attachment.bin", HIKE));
    await waitForResult(app);

    expect(await listTraces(app)).toHaveLength(1);
  });

  it("reports two files that are opened in succession together", async () => {
    app.adapters.device.openUrl(app.adapters.traceFiles.addFile("bad.gpx", "<kml/>"));
    app.adapters.device.openUrl(app.adapters.traceFiles.addFile("hike.gpx", HIKE));

    await new Promise<void>((resolve) => app.runtime.traces.subscribeToChanges(resolve));

    expect(app.runtime.store.get(transferAtom)).toMatchObject({
      traces: [{ name: "Pyhä" }],
      failures: [{ fileName: "bad.gpx" }],
    });
  });

  it("imports the file that launched the app", async () => {
    const launchedApp = await launchApp({
      configure({ adapters }) {
        adapters.device.launchUrl = adapters.traceFiles.addFile("hike.gpx", HIKE);
      },
    });
    await waitForResult(launchedApp);

    expect(await listTraces(launchedApp)).toHaveLength(1);
  });

  it.each(["geo:68.07,24.08", "taival://open"])("ignores the URL %s", async (url) => {
    app.adapters.device.openUrl(url);
    await app.advanceTime(1000);

    expect(app.runtime.store.get(transferAtom)).toBeNull();
  });
});

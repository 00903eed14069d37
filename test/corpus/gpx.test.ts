import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { pairs, sum } from "d3-array";
import { unzipSync } from "fflate";
import { EARTH_RADIUS_M, getDistanceM } from "@/domain/geo/coordinates";
import type { TracePoint } from "@/domain/traces/trace";
import { createGpx, createWaypointElement } from "@dev/gpx/sample-gpx";
import { exportBackup, exportTrace, importFiles } from "@dev/gpx/transfer-files";
import { launchApp } from "@dev/simulation/simulated-app";
import { readAllPoints } from "../read-all-points";
import { getCorpusPath } from "./corpus-path";

/** The sphere on which the expected lengths were measured. */
const MEAN_EARTH_RADIUS_M = 6_371_008.8;

interface ExpectedContent {
  trackPointCount: number;
  routePointCount: number;
  waypointCount: number;
  lengthM: number;
  routeLengthM: number;
  firstTime: string | null;
  lastTime: string | null;
}

const expectedByFile = JSON.parse(readFileSync(getCorpusPath("gpx/expected.json"), "utf8")) as Record<
  string,
  ExpectedContent
>;

const corpusFiles = Object.entries(expectedByFile).map(([name, expected]) => {
  const pointCount = expected.trackPointCount + expected.routePointCount;
  // A single point is not a trace.
  return {
    name,
    content: readFileSync(getCorpusPath("gpx", name)),
    ...expected,
    pointCount: pointCount < 2 ? 0 : pointCount,
  };
});
const importableFiles = corpusFiles.filter((file) => file.pointCount + file.waypointCount > 0);

const EDGE_CASES = createGpx(`${createWaypointElement("Hut")}
  <trk><name>Pöyris &amp; &lt;Näkkälä&gt;</name>
    <trkseg><trkpt lat="68.4123" lon="5e-7"><time>2026-09-12T10:00:00</time><ele>-12.5</ele></trkpt></trkseg>
    <trkseg><trkpt lat="0" lon="180"/><trkpt lat="0" lon="179.9999999999"/></trkseg>
  </trk>`);

async function importIntoEmptyApp(content: string | Uint8Array) {
  const app = await launchApp();
  return { app, ...(await importFiles(app, { "file.gpx": content })) };
}

function getRawLengthM(points: TracePoint[]): number {
  const lengthM = sum(pairs(points), ([from, to]) => (from.segment === to.segment ? getDistanceM(from, to) : 0));
  return (lengthM * MEAN_EARTH_RADIUS_M) / EARTH_RADIUS_M;
}

function validateSchema(input: Uint8Array): void {
  execFileSync("xmllint", ["--noout", "--nonet", "--schema", getCorpusPath("gpx/gpx-1.1.xsd"), "-"], {
    input,
    stdio: "pipe",
  });
}

function countPointsWithGpsBabel(input: Uint8Array): number {
  const output = execFileSync("gpsbabel", ["-i", "gpx", "-f", "-", "-o", "gpx", "-F", "-"], { input, stdio: "pipe" });
  return output.toString().match(/<(trkpt|wpt) /g)?.length ?? 0;
}

it.each(importableFiles)("stores every point, segment and waypoint of $name", async (file) => {
  const { app, traces, waypointCount } = await importIntoEmptyApp(file.content);
  const pointLists = await Promise.all(traces.map(({ id }) => readAllPoints(app, id)));

  expect({ pointCount: pointLists.flat().length, waypointCount, lengthM: sum(pointLists, getRawLengthM) }).toEqual({
    pointCount: file.pointCount,
    waypointCount: file.waypointCount,
    lengthM: expect.closeTo(file.lengthM + file.routeLengthM, 2),
  });
});

it.each(corpusFiles.filter((file) => file.pointCount > 0 && file.firstTime))(
  "stores the times of $name",
  async (file) => {
    const { app, traces } = await importIntoEmptyApp(file.content);
    const points = (await Promise.all(traces.map(({ id }) => readAllPoints(app, id)))).flat();
    const times = points.flatMap(({ ts }) => (ts === null ? [] : new Date(ts).toISOString()));

    expect([times[0], times.at(-1)]).toEqual([file.firstTime, file.lastTime]);
  },
);

it.each(corpusFiles.filter((file) => !importableFiles.includes(file)))(
  "finds nothing to import in $name",
  async (file) => {
    expect((await importIntoEmptyApp(file.content)).failures).toMatchObject([{ code: "nothingToImport" }]);
  },
);

describe.each([...importableFiles, { name: "edge cases", content: EDGE_CASES }])(
  "the exports of $name",
  ({ content }) => {
    let imported: Awaited<ReturnType<typeof importIntoEmptyApp>>;
    let backup: Uint8Array;
    const singleFiles: Uint8Array[] = [];
    beforeAll(async () => {
      imported = await importIntoEmptyApp(content);
      backup = (await exportBackup(imported.app)).bytes;
      for (const { id } of imported.traces) singleFiles.push((await exportTrace(imported.app, id)).bytes);
    });

    it("are valid GPX 1.1", () => {
      for (const file of [...singleFiles, ...Object.values(unzipSync(backup))]) {
        expect(() => validateSchema(file)).not.toThrow();
      }
    });

    it("are read back by GPSBabel", () => {
      const pointCounts = imported.traces.map(({ pointCount }) => pointCount);

      expect(singleFiles.map(countPointsWithGpsBabel)).toEqual(pointCounts);
      expect(sum(Object.values(unzipSync(backup)), countPointsWithGpsBabel)).toBe(
        sum(pointCounts) + imported.waypointCount,
      );
    });

    it("restore the same traces from the backup", async () => {
      const { traces } = await importIntoEmptyApp(backup);

      expect(traces).toHaveLength(imported.traces.length);
      expect(traces).toEqual(
        expect.arrayContaining(imported.traces.map(({ id, ...trace }) => expect.objectContaining(trace))),
      );
    });
  },
);

import { readFileSync } from "node:fs";
import path from "node:path";
import { strToU8, Zip, ZipPassThrough, zipSync } from "fflate";
import { IMPORT_LIMITS } from "@/domain/gpx/import-error";
import { createGpx, createTrackElement, createWaypointGridElements } from "@dev/gpx/sample-gpx";
import { importFiles } from "@dev/gpx/transfer-files";
import { launchApp, type SimulatedApp } from "@dev/simulation/simulated-app";
import { fc } from "@test/seeded-properties";
import { countRowsAfterPurge, NO_ROWS } from "./stored-content";

const FIRST_DAY = strToU8(createGpx(createTrackElement(20, "Day 1")));
const SECOND_DAY = strToU8(createGpx(createTrackElement(1200, "Day 2")));
const DIRECTORY_SIGNATURE = "PK\x01\x02";
const DIRECTORY_FIELD_OFFSETS = { flags: 8, method: 10, byteCount: 24 };

let app: SimulatedApp;
beforeEach(async () => {
  app = await launchApp();
});

async function getFailureCode(zip: Uint8Array) {
  return (await importFiles(app, { "trek.zip": zip })).failures[0]?.code;
}

function createPatchedZip(field: keyof typeof DIRECTORY_FIELD_OFFSETS, value: number): Uint8Array {
  const zip = Buffer.from(zipSync({ "1.gpx": FIRST_DAY }));
  zip.writeUInt16LE(value, zip.indexOf(DIRECTORY_SIGNATURE) + DIRECTORY_FIELD_OFFSETS[field]);
  return zip;
}

it.each([0, 9] as const)("imports the GPX files in a zip of compression level %i", async (level) => {
  const otherFiles = { "photo.jpg": strToU8("JPEG"), "__MACOSX/._1.gpx": strToU8("metadata") };
  const zip = zipSync({ "1.gpx": FIRST_DAY, "later/2.GPX": SECOND_DAY, ...otherFiles }, { level });

  expect((await importFiles(app, { "trek.zip": zip })).traces).toMatchObject([
    { name: "Day 1", pointCount: 20 },
    { name: "Day 2", pointCount: 1200 },
  ]);
});

it("imports a streamed entry whose data contains a zip signature", async () => {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((_error, bytes) => chunks.push(bytes ?? new Uint8Array()));
  const entry = new ZipPassThrough("1.gpx");
  zip.add(entry);
  entry.push(strToU8(createGpx(`<!-- PK\x07\x08 -->${createTrackElement(20)}`)), true);
  zip.end();

  expect((await importFiles(app, { "trek.zip": Buffer.concat(chunks) })).traces).toHaveLength(1);
});

it("imports a Zip64 archive with a comment, written by Python's zipfile", async () => {
  const zip = readFileSync(path.join(__dirname, "zip64.zip"));

  expect((await importFiles(app, { "trek.zip": zip })).waypointCount).toBe(1);
});

describe("a zip with one truncated entry", () => {
  const zip = zipSync({ "1.gpx": FIRST_DAY, "later/2.gpx": SECOND_DAY.subarray(0, -10) });

  it("fails with that entry's name", async () => {
    const { failures } = await importFiles(app, { "trek.zip": zip });

    expect(failures).toMatchObject([{ fileName: "2.gpx", code: "truncated" }]);
  });

  it("stores none of the other entries", async () => {
    await importFiles(app, { "trek.zip": zip });

    expect(await countRowsAfterPurge(app)).toEqual(NO_ROWS);
  });
});

it("refuses a zip that is cut off after a whole entry", async () => {
  const zip = Buffer.from(zipSync({ "1.gpx": FIRST_DAY }));

  expect(await getFailureCode(zip.subarray(0, zip.indexOf(DIRECTORY_SIGNATURE)))).toBe("truncated");
});

it("refuses an entry in which one digit has changed", async () => {
  const zip = Buffer.from(zipSync({ "1.gpx": FIRST_DAY }, { level: 0 }));
  zip.write('lat="67', zip.indexOf('lat="68'));

  expect(await getFailureCode(zip)).toBe("damagedZip");
});

it.each([
  ["an encrypted entry", createPatchedZip("flags", 1), "unsupportedZip"],
  ["an LZMA entry", createPatchedZip("method", 14), "unsupportedZip"],
  ["an entry that is larger than it declares", createPatchedZip("byteCount", 100), "damagedZip"],
  ["no GPX file", zipSync({ "doc.kml": strToU8("<kml/>") }), "zipWithoutGpx"],
  ["no entry", zipSync({}), "zipWithoutGpx"],
])("refuses a zip with %s", async (_description, zip, code) => {
  expect(await getFailureCode(zip)).toBe(code);
});

it.each([
  ["zipEntryCount", 1],
  ["unzippedSizeGB", 1e-6],
] as const)("checks %s before it reads any entry", async (limit, value) => {
  jest.replaceProperty(IMPORT_LIMITS, limit, value);

  expect(await getFailureCode(zipSync({ "1.gpx": strToU8("not GPX"), "2.gpx": FIRST_DAY }))).toBe(limit);
});

it("limits the waypoints of all entries together", async () => {
  jest.replaceProperty(IMPORT_LIMITS, "zipWaypointCount", 3);
  const twoWaypoints = strToU8(createGpx(createWaypointGridElements(2)));

  expect(await getFailureCode(zipSync({ "1.gpx": twoWaypoints, "2.gpx": twoWaypoints }))).toBe("zipWaypointCount");
});

it("never imports changed points from a zip with a corrupt byte", async () => {
  const zip = zipSync({ "1.gpx": FIRST_DAY }, { mtime: "2026-09-12" });
  await importFiles(app, { "trek.zip": zip });

  await fc.assert(
    fc.asyncProperty(fc.nat(zip.length - 1), fc.nat(255), async (index, byte) => {
      const { traces, failures } = await importFiles(app, { "corrupt.zip": zip.with(index, byte) });

      expect(traces).toEqual([]);
      expect(failures[0]?.code).not.toBe("storage");
    }),
  );
});

import { readFileSync } from "node:fs";
import { gzipSync, strToU8 } from "fflate";
import { installedRegionsAtom, regionImportAtom } from "@/atoms/region-atoms";
import type { RegionFailure } from "@/domain/regions/region-error";
import { MAX_REGION_FILE_BYTES, MAX_TILE_BYTES, RESERVED_STORAGE_BYTES } from "@/domain/regions/region-limits";
import type { PickedRegionFile } from "@/ports/region-file-store";
import { createMbtiles, editMbtiles } from "@dev/regions/create-mbtiles";
import { importPickedFile } from "@dev/regions/install-region";
import { HELSINKI_REGION_PATH } from "@dev/regions/install-region-file";
import { createPickedFile } from "@dev/regions/picked-file";
import { createVectorTiles } from "@dev/regions/sample-tiles";
import { launchApp, type SimulatedApp } from "@dev/simulation/simulated-app";

const HELSINKI_BYTES = Uint8Array.from(readFileSync(HELSINKI_REGION_PATH));
const ENDLESS_ROWS = "WITH RECURSIVE numbers(n) AS (SELECT 0 UNION ALL SELECT n + 1 FROM numbers)";

let app: SimulatedApp;

beforeEach(async () => {
  app = await launchApp();
});

const createEditedFileFactory = (sql: string) => () => editMbtiles(HELSINKI_BYTES, sql);
const getImportState = () => app.runtime.store.get(regionImportAtom);

function importBytes(bytes: Uint8Array, overrides: Partial<PickedRegionFile> = {}): Promise<void> {
  return importPickedFile(app, { ...createPickedFile("map.mbtiles", bytes), ...overrides });
}

function expectRolledBackImport(failure: RegionFailure): void {
  expect(getImportState()).toEqual({ status: "failed", fileName: "map.mbtiles", failure });
  expect(app.runtime.store.get(installedRegionsAtom)).toEqual([]);
  expect(app.adapters.regionFiles.listFiles()).toEqual([]);
}

it.each<[string, RegionFailure, () => Promise<Uint8Array>]>([
  ["an empty file", "notMbtiles", async () => new Uint8Array()],
  ["a GPX file", "notMbtiles", async () => strToU8('<?xml version="1.0"?><gpx version="1.1"></gpx>')],
  ["a database without tiles", "notMbtiles", createEditedFileFactory("DROP TABLE tiles")],
  ["a database without metadata", "notMbtiles", createEditedFileFactory("DROP TABLE metadata")],
  ["another app's tile database", "notMbtiles", createEditedFileFactory("ALTER TABLE tiles RENAME tile_data TO image")],
  [
    "an endless tiles view",
    "notMbtiles",
    createEditedFileFactory(`DROP TABLE tiles; CREATE VIEW tiles (zoom_level, tile_column, tile_row, tile_data)
      AS ${ENDLESS_ROWS} SELECT n, n, n, n FROM numbers`),
  ],
  [
    "an endless metadata view",
    "notMbtiles",
    createEditedFileFactory(
      `DROP TABLE metadata; CREATE VIEW metadata (name, value) AS ${ENDLESS_ROWS} SELECT n, NULL FROM numbers`,
    ),
  ],
  ["a file cut within its header", "truncated", async () => HELSINKI_BYTES.slice(0, 50)],
  ["a file cut at a page boundary", "truncated", async () => HELSINKI_BYTES.slice(0, -4096)],
  ["a file without its last byte", "truncated", async () => HELSINKI_BYTES.slice(0, -1)],
  [
    "a file whose second half is zeros",
    "damaged",
    async () => HELSINKI_BYTES.slice().fill(0, HELSINKI_BYTES.length / 2),
  ],
  [
    "a corrupt compressed tile",
    "damaged",
    createEditedFileFactory("UPDATE tiles SET tile_data = substr(tile_data, 1, 99) WHERE zoom_level = 12"),
  ],
  [
    "an image among vector tiles",
    "damaged",
    createEditedFileFactory("UPDATE tiles SET tile_data = x'89504e47' WHERE zoom_level = 12"),
  ],
  [
    "an oversized tile",
    "tileTooLarge",
    createEditedFileFactory(`UPDATE tiles SET tile_data = zeroblob(${MAX_TILE_BYTES + 1}) WHERE zoom_level = 12`),
  ],
  ["a map with no tiles", "noTiles", createEditedFileFactory("DELETE FROM tiles")],
  ["TIFF tiles", "unsupportedFormat", createEditedFileFactory("UPDATE tiles SET tile_data = x'49492a00'")],
  [
    "metadata that declares another schema",
    "unsupportedSchema",
    createEditedFileFactory(`UPDATE metadata SET value = '{"vector_layers":[{"id":"streets"}]}' WHERE name = 'json'`),
  ],
  [
    "tiles of another schema",
    "unsupportedSchema",
    () => createMbtiles(createVectorTiles([{ layerName: "pois", lat: 1, lon: 1, properties: {} }])),
  ],
])("rejects %s as %s", async (_description, expectedFailure, createBytes) => {
  await importBytes(await createBytes());

  expectRolledBackImport(expectedFailure);
});

it.each([
  ["as stored", `zeroblob(${MAX_TILE_BYTES + 1})`],
  ["when decompressed", `x'${Buffer.from(gzipSync(new Uint8Array(MAX_TILE_BYTES + 1))).toString("hex")}'`],
])("finds a tile that is oversized %s before it verifies the tiles that precede it", async (_description, dataSql) => {
  const sql = `
    UPDATE tiles SET tile_data = x'00' WHERE zoom_level = 12;
    UPDATE tiles SET tile_data = ${dataSql} WHERE zoom_level = 13`;

  await importBytes(await editMbtiles(HELSINKI_BYTES, sql));

  expectRolledBackImport("tileTooLarge");
});

it("rejects a file one byte above the size limit", async () => {
  await importBytes(HELSINKI_BYTES, { sizeBytes: MAX_REGION_FILE_BYTES + 1 });

  expectRolledBackImport("fileTooLarge");
});

it("rejects a file that ends before its reported size", async () => {
  await importBytes(HELSINKI_BYTES, { sizeBytes: MAX_REGION_FILE_BYTES });

  expectRolledBackImport("truncated");
});

it("rejects a file that would take the storage reserved for recording", async () => {
  app.adapters.regionFiles.capacityBytes = RESERVED_STORAGE_BYTES + HELSINKI_BYTES.length - 1;

  await importBytes(HELSINKI_BYTES);

  expectRolledBackImport("storageFull");
});

it("reports a file that its provider cannot deliver", async () => {
  jest.spyOn(console, "warn").mockImplementation();

  await importBytes(new Uint8Array(), { sizeBytes: 5000 });

  expectRolledBackImport("fileAccess");
});

it("closes the picked file after a failure", async () => {
  const close = jest.fn();

  await importBytes(new Uint8Array(), { close });

  expect(close).toHaveBeenCalledTimes(1);
});

describe.each(["copying", "checking"])("while %s", (status) => {
  /** Runs `action` once, when the import has made some progress in `status`. */
  function runOnImportProgress(action: () => void): void {
    const unsubscribe = app.runtime.store.sub(regionImportAtom, () => {
      if (getImportState()?.status !== status || app.adapters.regionFiles.listFiles().length === 0) return;
      unsubscribe();
      action();
    });
  }

  it("a disk that fills up is reported", async () => {
    runOnImportProgress(() => (app.adapters.regionFiles.isDiskFull = true));

    await importBytes(HELSINKI_BYTES);

    expectRolledBackImport("storageFull");
  });

  it("cancelling leaves no file and no message", async () => {
    runOnImportProgress(() => void app.runtime.regions.cancelImport());

    await importBytes(HELSINKI_BYTES);

    expect(getImportState()).toBeNull();
    expect(app.adapters.regionFiles.listFiles()).toEqual([]);
  });

  it("process death leaves no file after the next launch", async () => {
    const relaunchedApp = new Promise<SimulatedApp>((resolve) => runOnImportProgress(() => resolve(app.relaunchApp())));

    await importBytes(HELSINKI_BYTES);

    expect((await relaunchedApp).adapters.regionFiles.listFiles()).toEqual([]);
  });
});

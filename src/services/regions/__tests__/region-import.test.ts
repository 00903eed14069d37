import { readFileSync } from "node:fs";
import { gzipSync } from "node:zlib";
import { range } from "d3-array";
import { noticeAtom } from "@/atoms/notice-atoms";
import { installedRegionsAtom, regionImportAtom } from "@/atoms/region-atoms";
import { createMbtiles } from "@dev/regions/create-mbtiles";
import { importPickedFile, installRegion } from "@dev/regions/install-region";
import { HELSINKI_REGION_PATH, installRegionFile } from "@dev/regions/install-region-file";
import { createPickedFile } from "@dev/regions/picked-file";
import { PNG_TILE_DATA, VECTOR_TILE_DATA } from "@dev/regions/sample-tiles";
import { launchApp, type SimulatedApp } from "@dev/simulation/simulated-app";
import { installRasterRegion, RASTER_TILE } from "@test/region-fixtures";

let app: SimulatedApp;

beforeEach(async () => {
  app = await launchApp();
});

describe("an imported file", () => {
  it("is routable when it was built with Taival's profile", async () => {
    expect(await installRegionFile(app)).toMatchObject({ name: "Helsinki", format: "vector", isRoutable: true });
  });

  it("is not routable when another profile built it", async () => {
    const bytes = await createMbtiles([{ zoom: 14, x: 0, y: 0, data: VECTOR_TILE_DATA }]);

    expect(await installRegion(app, "Alps.mbtiles", bytes)).toMatchObject({ format: "vector", isRoutable: false });
  });

  it("gets its format and zoom range from its tiles, whatever its metadata says", async () => {
    const region = await installRasterRegion(app, {
      format: "pbf",
      minzoom: "low",
      maxzoom: "19",
      taival_profile: "1",
    });

    expect(region).toMatchObject({ format: "raster", minZoom: 2, maxZoom: 2, isRoutable: false });
  });

  it.each(["", "a,b,c,d", "-180,-85,180,85", "-70,-40,-60,-30"])(
    "gets the bounds of its tiles in place of %j",
    async (bounds) => {
      expect((await installRasterRegion(app, { bounds })).bounds).toEqual([0, 0, 90, expect.closeTo(66.51)]);
    },
  );

  it("is named after the file when another tool wrote it", async () => {
    expect((await installRasterRegion(app, { name: "OpenMapTiles" })).name).toBe("Topo");
  });

  it("is named from its metadata when the picker hides the file's name", async () => {
    expect((await installRegion(app, "", await createMbtiles([RASTER_TILE], { name: "Sarek" }))).name).toBe("Sarek");
  });

  it("is confirmed with a notice", async () => {
    await importPickedFile(app, createPickedFile("Topo.mbtiles", await createMbtiles([RASTER_TILE])));

    expect(app.runtime.store.get(noticeAtom)?.message).toBe("Topo is ready to use offline.");
  });

  it.each([
    ["has no index", "CREATE TABLE copy AS SELECT * FROM tiles; DROP TABLE tiles; ALTER TABLE copy RENAME TO tiles"],
    ["has rows outside the grid", "INSERT INTO tiles VALUES (0, 0, -1, x'00'), (2, 4, 0, x'00'), (99, 0, 0, x'00')"],
    ["has empty rows", "INSERT INTO tiles VALUES (2, 0, 0, x''), (2, 1, 0, NULL)"],
    [
      "is a view of deduplicated images",
      `CREATE TABLE images AS SELECT 'a' AS tile_id, tile_data FROM tiles;
       CREATE TABLE map AS SELECT zoom_level, tile_column, tile_row, 'a' AS tile_id FROM tiles;
       CREATE UNIQUE INDEX map_index ON map (zoom_level, tile_column, tile_row);
       CREATE UNIQUE INDEX images_id ON images (tile_id);
       DROP TABLE tiles;
       CREATE VIEW tiles AS SELECT zoom_level, tile_column, tile_row, tile_data FROM map JOIN images USING (tile_id);
       ANALYZE`,
    ],
  ])("is readable when its tiles table %s", async (_description, sql) => {
    const region = await installRasterRegion(app, {}, sql);

    expect(await app.runtime.regions.readStoredTile(region, RASTER_TILE)).toEqual(PNG_TILE_DATA);
  });

  it.each([
    ["rows", ""],
    ["a view", "ALTER TABLE metadata RENAME TO hidden; CREATE VIEW metadata AS SELECT * FROM hidden"],
    [
      "a trigger",
      `CREATE TRIGGER restore AFTER INSERT ON metadata WHEN new.name = 'format'
       BEGIN INSERT INTO metadata VALUES ('json', '{"tiles":["https://tracker.test/{z}/{x}/{y}"]}'); END`,
    ],
  ])("leaves MapLibre no URL from metadata in %s", async (_description, sql) => {
    const metadata = {
      json: JSON.stringify({ tiles: ["https://tracker.test/{z}/{x}/{y}"] }),
      tiles: "https://tracker.test/{z}/{x}/{y}",
      attribution: '<img src="https://tracker.test/pixel">© Survey',
    };

    const region = await installRasterRegion(app, metadata, sql);

    const storedFile = await app.adapters.regionFiles.openDatabase(region.fileName);
    expect(JSON.stringify([region, await storedFile.query("SELECT * FROM metadata")])).not.toContain("tracker.test");
  });
});

describe("importing", () => {
  it("makes no network request", async () => {
    await installRegionFile(app);

    expect(app.adapters.network.requests).toEqual([]);
  });

  it("copies a large file in chunks of at most 4 MB", async () => {
    const largeImage = new Uint8Array(3_000_000);
    largeImage.set(PNG_TILE_DATA);
    const bytes = await createMbtiles(range(3).map((x) => ({ zoom: 2, x, y: 0, data: largeImage })));
    const appendBytes = jest.spyOn(app.adapters.regionFiles, "appendBytes");

    await installRegion(app, "Large.mbtiles", bytes);

    expect(Math.max(...appendBytes.mock.calls.map(([, chunk]) => chunk.length))).toBe(4_000_000);
  });

  it("needs no free storage for a second copy when the picker has already made one", async () => {
    const bytes = await createMbtiles([RASTER_TILE]);
    const moveToStore = (fileName: string) => app.adapters.regionFiles.appendBytes(fileName, bytes);
    app.adapters.regionFiles.capacityBytes = 1e9;

    await importPickedFile(app, { ...createPickedFile("Topo.mbtiles", bytes), sizeBytes: 5e9, moveToStore });

    expect(app.runtime.store.get(installedRegionsAtom)).toHaveLength(1);
  });

  it("reports copying and then checking", async () => {
    const { store } = app.runtime;
    const statuses = new Set<string | undefined>();
    store.sub(regionImportAtom, () => statuses.add(store.get(regionImportAtom)?.status));

    await importPickedFile(app, createPickedFile("helsinki.mbtiles", readFileSync(HELSINKI_REGION_PATH)));

    expect([...statuses]).toEqual(["copying", "checking", undefined]);
  });

  it("opens one picker for a double tap", async () => {
    const pickFile = jest.spyOn(app.adapters.regionFiles, "pickFile");

    await Promise.all([app.runtime.regions.importRegion(), app.runtime.regions.importRegion()]);

    expect(pickFile).toHaveBeenCalledTimes(1);
  });

  it("reports nothing when the picker is cancelled", async () => {
    await app.runtime.regions.importRegion();

    expect(app.runtime.store.get(regionImportAtom)).toBeNull();
  });
});

describe("readStoredTile", () => {
  it("returns a vector tile still compressed", async () => {
    const data = Uint8Array.from(gzipSync(VECTOR_TILE_DATA));
    const bytes = await createMbtiles([{ ...RASTER_TILE, data }]);
    const region = await installRegion(app, "Alps.mbtiles", bytes);

    expect(await app.runtime.regions.readStoredTile(region, RASTER_TILE)).toEqual(data);
  });

  it("returns null for a tile that the region lacks", async () => {
    expect(
      await app.runtime.regions.readStoredTile(await installRasterRegion(app), { ...RASTER_TILE, y: 2 }),
    ).toBeNull();
  });
});

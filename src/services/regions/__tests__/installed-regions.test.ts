import { sum } from "d3-array";
import type { Region } from "@/domain/regions/region";
import { installRegionFile } from "@dev/regions/install-region-file";
import { launchApp, type SimulatedApp } from "@dev/simulation/simulated-app";
import { getRegions, installRasterRegion, RASTER_TILE } from "@test/region-fixtures";

let app: SimulatedApp;
let region: Region;

beforeEach(async () => {
  app = await launchApp();
  region = await installRasterRegion(app);
});

it("lists a region again after a relaunch", async () => {
  expect(getRegions(await app.relaunchApp())).toEqual([region]);
});

it("does not list a region whose files are gone", async () => {
  expect(getRegions(await launchApp({ snapshot: { ...app.takeSnapshot(), regionFiles: {} } }))).toEqual([]);
});

it("deletes the row of a region whose files are gone", async () => {
  const { runtime } = await launchApp({ snapshot: { ...app.takeSnapshot(), regionFiles: {} } });

  expect(await runtime.database.query("SELECT id FROM regions")).toEqual([]);
});

it("counts all of a region's files in its size", () => {
  expect(region.sizeBytes).toBe(sum(app.adapters.regionFiles.listFiles(), (file) => file.sizeBytes));
});

it("stores a new name", async () => {
  await app.runtime.regions.renameRegion(region.id, "  Sarek  ");

  expect(getRegions(await app.relaunchApp())).toMatchObject([{ name: "Sarek" }]);
});

it("rejects an empty name", async () => {
  await expect(app.runtime.regions.renameRegion(region.id, " ")).rejects.toThrow(RangeError);
});

it("deletes a region's files with it", async () => {
  await app.runtime.regions.deleteRegion(region.id);

  expect(app.adapters.regionFiles.listFiles()).toEqual([]);
});

it("keeps the other regions when one is deleted", async () => {
  const otherRegion = await installRasterRegion(app);

  await app.runtime.regions.deleteRegion(region.id);

  expect(getRegions(await app.relaunchApp())).toEqual([otherRegion]);
});

it("reads no tile from a deleted region", async () => {
  await app.runtime.regions.deleteRegion(region.id);

  expect(await app.runtime.regions.readStoredTile(region, RASTER_TILE)).toBeNull();
});

it("frees a region's storage even when the disk is too full to update the database", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  app.adapters.sqlDatabase.setDiskFull(true);

  await app.runtime.regions.deleteRegion(region.id);

  expect(app.adapters.regionFiles.listFiles()).toEqual([]);
});

it("builds a raster region's thumbnail from its images", async () => {
  const { images } = await app.runtime.regions.getThumbnail(region);

  expect(images).toMatchObject([
    { size: expect.closeTo(144), dataUri: expect.stringMatching(/^data:image\/png;base64,iVBOR/) },
  ]);
});

it.each(["majorRoad", "vegetation", "water"] as const)("draws %s in a vector region's thumbnail", async (layerName) => {
  const { paths } = await app.runtime.regions.getThumbnail(await installRegionFile(app));

  expect(paths[layerName]).toMatch(/^M/);
});

import { tileCoveragesAtom } from "@/atoms/region-atoms";
import type { Coordinates } from "@/domain/geo/coordinates";
import { hasRegionData } from "@/domain/map/detail-sources";
import { listTiles } from "@/domain/regions/tile-pyramid";
import { createMbtiles } from "@dev/regions/create-mbtiles";
import { createFakeTileSource, replyWithStatus, startAreaDownload } from "@dev/regions/fake-tile-source";
import { installRegion } from "@dev/regions/install-region";
import { getGridTileCenter, installTileGrid } from "@dev/regions/install-tile-grid";
import { PNG_TILE_DATA, VECTOR_TILE_DATA } from "@dev/regions/sample-tiles";
import { launchApp, type SimulatedApp } from "@dev/simulation/simulated-app";
import { createArea, getRegions, launchWithTileSource } from "@test/region-fixtures";

async function hasDataAt(app: SimulatedApp, point: Coordinates): Promise<boolean> {
  await app.runtime.regions.loadCoverages();
  const coverages = app.runtime.store.get(tileCoveragesAtom);
  return getRegions(app).some(({ id, bounds }) => hasRegionData(bounds, coverages.get(id), point, null));
}

describe("an imported region", () => {
  // prettier-ignore
  const GRID = [
    "..####",
    "..#..#",
    "###..#",
    "######",
    "#..###",
  ];
  let app: SimulatedApp;

  beforeEach(async () => {
    app = await launchApp();
    await installTileGrid(app, GRID);
  });

  it.each([
    ["a stored tile", 2, 0],
    ["empty tiles that stored ones surround", 3, 1],
    ["empty tiles that reach its edge", 1, 4],
  ])("covers %s", async (_description, column, row) => {
    expect(await hasDataAt(app, getGridTileCenter(column, row))).toBe(true);
  });

  it("does not cover a corner beyond its tiles", async () => {
    expect(await hasDataAt(app, getGridTileCenter(1, 1))).toBe(false);
  });

  it("does not cover that corner after a relaunch either", async () => {
    expect(await hasDataAt(await app.relaunchApp(), getGridTileCenter(1, 1))).toBe(false);
  });

  it("is read once", async () => {
    await app.runtime.regions.loadCoverages();
    const expectedCoverages = app.runtime.store.get(tileCoveragesAtom);

    await app.runtime.regions.loadCoverages();

    expect(app.runtime.store.get(tileCoveragesAtom)).toBe(expectedCoverages);
  });
});

it.each([179, -179, 181])("covers longitude %i of a region that crosses the antimeridian", async (lon) => {
  const app = await launchApp();
  const addresses = listTiles({ bounds: [177, -19, 182, -16], minZoom: 8, maxZoom: 8 });
  const tiles = addresses.map((address) => ({ ...address, data: PNG_TILE_DATA }));
  await installRegion(app, "Fiji.mbtiles", await createMbtiles(tiles, { bounds: "177,-19,-178,-16" }));

  expect(await hasDataAt(app, { lat: -17, lon })).toBe(true);
});

it("covers the empty corner of a downloaded area", async () => {
  const source = createFakeTileSource(VECTOR_TILE_DATA);
  source.tileJson = { ...source.tileJson, minzoom: 14 };
  const app = await launchWithTileSource(source);
  const regionId = await startAreaDownload(app, createArea(3, 3), "Sarek");
  Object.assign(source, { remainingTileCount: 7, onFault: replyWithStatus(204) });

  await app.runtime.regions.resumeDownload(regionId);

  expect(await hasDataAt(app, getGridTileCenter(2, 2))).toBe(true);
});

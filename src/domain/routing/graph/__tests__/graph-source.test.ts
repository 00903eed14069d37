import { range } from "d3-array";
import { createRegionTiles } from "@dev/routing/create-region-tiles";
import { createGraphSource, type GraphLimits } from "../graph-source";
import { createTileCache } from "../tile-cache";

/** A straight path that gives each tile east of the prime meridian one edge of 2 points. */
const coordinates = [-1, 1].map((lon) => [lon, -0.01]);
const region = createRegionTiles([
  { type: "Feature", geometry: { type: "LineString", coordinates }, properties: { highway: "path" } },
]);

function getAddress(column: number) {
  return { zoom: 14, x: 8192 + column, y: 8192 };
}

async function loadTiles(columns: number[], limits: Partial<GraphLimits> = {}, cache = createTileCache(Infinity)) {
  const source = createGraphSource({
    readTileVersions: async (address) => [(await region.readTile(address)) ?? new Uint8Array()],
    cache,
    limits: { maxTileCount: Infinity, maxPointCount: Infinity, ...limits },
    yieldOrAbort: async () => {},
  });
  const tiles = [];
  for (const column of columns) tiles.push(await source.loadTile(getAddress(column)));
  return tiles;
}

describe.each([{ maxTileCount: 3 }, { maxPointCount: 6 }])("with the limit %j", (limits) => {
  it("loads tiles up to it", async () => {
    expect(await loadTiles(range(3), limits)).toHaveLength(3);
  });

  it("reports one more tile as too far", async () => {
    await expect(loadTiles(range(4), limits)).rejects.toMatchObject({ failure: "tooFar" });
  });
});

it("keeps a request's tile after the cache has evicted it", async () => {
  const [firstTile, , reloadedTile] = await loadTiles([0, 1, 0], {}, createTileCache(0));

  expect(reloadedTile).toBe(firstTile);
});

it("evicts the least recently used tile", async () => {
  const twoTileCache = createTileCache(110);
  await loadTiles([0, 1], {}, twoTileCache);

  await loadTiles([0, 2], {}, twoTileCache);

  expect(range(3).filter((column) => twoTileCache.getTile(getAddress(column)))).toEqual([0, 2]);
});

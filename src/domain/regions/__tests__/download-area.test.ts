import { pointToTile } from "@mapbox/tilebelt";
import { sum } from "d3-array";
import { type Bounds, WORLD_BOUNDS } from "@/domain/geo/bounds";
import { WORLD_TILE_SOURCE } from "@dev/map/map-fixtures";
import { fc } from "@test/seeded-properties";
import { canSupplyRegion, chooseTileSamples, getDownloadPyramid } from "../download-area";
import { countTiles, listTiles, type TilePyramid } from "../tile-pyramid";
import type { TileSource } from "../tile-source";

const WORLD_SOURCE: TileSource = { ...WORLD_TILE_SOURCE, bounds: WORLD_BOUNDS, maxZoom: 20 };
const HELSINKI_BOUNDS: Bounds = [24.93, 60.16, 24.96, 60.18];

/** Up to 0.2° a side, in any of three copies of the world. */
const visibleBoundsArbitrary = fc
  .tuple(
    fc.integer({ min: -540_000, max: 540_000 }),
    fc.integer({ min: -80_000, max: 80_000 }),
    fc.integer({ min: 1, max: 200 }),
  )
  .map(([west, south, side]): Bounds => [west / 1000, south / 1000, (west + side) / 1000, (south + side) / 1000]);

function createPyramid(bounds: Bounds, source: Partial<TileSource> = {}): TilePyramid {
  const pyramid = getDownloadPyramid(bounds, { ...WORLD_SOURCE, ...source });
  if (!pyramid) throw new Error(`source must cover bounds ${bounds.join()}`);
  return pyramid;
}

describe("the tiles of a visible area", () => {
  it("include the tile under its centre", () => {
    fc.assert(
      fc.property(visibleBoundsArbitrary, (bounds) => {
        const [x, y] = pointToTile((bounds[0] + bounds[2]) / 2, (bounds[1] + bounds[3]) / 2, 14);
        expect(listTiles(createPyramid(bounds))).toContainEqual({ zoom: 14, x, y });
      }),
    );
  });

  it("are distinct and as many as counted", () => {
    fc.assert(
      fc.property(visibleBoundsArbitrary, (bounds) => {
        const pyramid = createPyramid(bounds);
        expect(new Set(listTiles(pyramid).map((tile) => JSON.stringify(tile))).size).toBe(countTiles(pyramid));
      }),
    );
  });

  it("are all represented by the weights of the samples", () => {
    fc.assert(
      fc.property(visibleBoundsArbitrary, (bounds) => {
        const pyramid = createPyramid(bounds);
        expect(sum(chooseTileSamples(pyramid), (sample) => sample.weight)).toBe(countTiles(pyramid));
      }),
    );
  });

  it("wrap across the antimeridian", () => {
    const tiles = listTiles(createPyramid([179.99, 0.001, 180.01, 0.002], { minZoom: 14 }));

    expect(tiles.map(({ x }) => x)).toEqual([16_383, 0]);
  });

  it("cover the world once when the view shows several copies of it", () => {
    expect(countTiles(createPyramid([-500, -90, 500, 90], { maxZoom: 2 }))).toBe(1 + 4 + 16);
  });

  it.each([
    ["vector", 14],
    ["raster", 16],
  ] as const)("of a %s source end at zoom %d", (format, expectedZoom) => {
    expect(createPyramid(HELSINKI_BOUNDS, { format }).maxZoom).toBe(expectedZoom);
  });

  it("are limited to the source's coverage", () => {
    expect(createPyramid([20, 55, 30, 65], { bounds: HELSINKI_BOUNDS }).bounds).toEqual(HELSINKI_BOUNDS);
  });
});

describe("canSupplyRegion", () => {
  const createRegion = (bounds: Bounds) => ({ ...WORLD_SOURCE, ...createPyramid(bounds), id: "id", name: "Name" });

  it("accepts the source that the region was planned from", () => {
    fc.assert(
      fc.property(visibleBoundsArbitrary, (bounds) => {
        expect(canSupplyRegion(WORLD_SOURCE, createRegion(bounds))).toBe(true);
      }),
    );
  });

  it.each<Partial<TileSource>>([
    { format: "raster" },
    { isRoutable: true },
    { maxZoom: 12 },
    { bounds: [9, 47, 10, 48] },
  ])("refuses a source that has changed to %j", (changes) => {
    expect(canSupplyRegion({ ...WORLD_SOURCE, ...changes }, createRegion(HELSINKI_BOUNDS))).toBe(false);
  });
});

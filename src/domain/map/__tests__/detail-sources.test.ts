import { range } from "d3-array";
import { createRegion, WORLD_TILE_SOURCE } from "@dev/map/map-fixtures";
import {
  createOnlineSource,
  createRegionSource,
  getCredit,
  getMissingDetailCause,
  isTileSourceNeeded,
  type MapFocus,
  MAX_DRAWN_REGION_COUNT,
  selectDrawnRegions,
} from "../detail-sources";

const REGION = createRegion({ bounds: [24, 60, 25, 61] });
const INSIDE: MapFocus = { center: { lat: 60.5, lon: 24.5 }, zoom: 15, browsedBounds: null };
const OUTSIDE: MapFocus = { ...INSIDE, center: { lat: 60.5, lon: 25.001 } };

describe("the tile source", () => {
  it("is needed outside every region", () => {
    expect(isTileSourceNeeded([REGION], OUTSIDE)).toBe(true);
  });

  it("is not needed at a zoom that the base has", () => {
    expect(isTileSourceNeeded([], { ...OUTSIDE, zoom: 5.9 })).toBe(false);
  });

  it("is not needed while following inside a region, however wide the view", () => {
    expect(isTileSourceNeeded([REGION], { ...INSIDE, zoom: 6 })).toBe(false);
  });

  it("is not needed inside a region that crosses the antimeridian", () => {
    const fiji = createRegion({ bounds: [177, -19, 182, -16] });

    expect(isTileSourceNeeded([fiji], { ...INSIDE, center: { lat: -17, lon: -179 } })).toBe(false);
  });

  it("is not needed while a region fills a quarter of a browsed view", () => {
    expect(isTileSourceNeeded([REGION], { ...INSIDE, browsedBounds: [23.5, 59.5, 25.5, 61.5] })).toBe(false);
  });

  it("is needed once the user has zoomed out further", () => {
    expect(isTileSourceNeeded([REGION], { ...INSIDE, browsedBounds: [23.4, 59.5, 25.6, 61.5] })).toBe(true);
  });
});

describe("the cause of missing detail", () => {
  const RASTER_REGION = createRegion({ format: "raster", minZoom: 12 });

  it.each([
    ["raster", 10.4, "zoomTooLow"],
    ["raster", 10.5, null],
    ["vector", 11.9, "zoomTooLow"],
    ["vector", 12, null],
    ["vector", 5.9, null],
  ] as const)("in a %s region that starts at zoom 12 is, at zoom %d, %s", (format, zoom, expectedCause) => {
    const region = createRegion({ format, minZoom: 12 });

    expect(getMissingDetailCause([region], { ...INSIDE, zoom }, false)).toBe(expectedCause);
  });

  it("is null while another region is drawn at that zoom", () => {
    expect(getMissingDetailCause([RASTER_REGION, REGION], { ...INSIDE, zoom: 8 }, false)).toBeNull();
  });

  it("is the zoom rather than a failing tile source, because zooming in needs no connection", () => {
    expect(getMissingDetailCause([RASTER_REGION], { ...INSIDE, zoom: 8 }, true)).toBe("zoomTooLow");
  });
});

describe("drawn regions", () => {
  it("are ordered from the largest to the smallest", () => {
    const country = createRegion({ id: "country", bounds: [20, 59, 31, 70] });

    expect(selectDrawnRegions([REGION, country], INSIDE.center)).toEqual([country, REGION]);
  });

  it("are the nearest ones when there are too many", () => {
    const regions = range(MAX_DRAWN_REGION_COUNT + 1).map((lon) =>
      createRegion({ id: `${lon}`, bounds: [lon, 60, lon + 1, 61] }),
    );

    expect(selectDrawnRegions(regions, INSIDE.center)).toEqual(regions.slice(1));
  });

  it("have a percent-encoded file URL", () => {
    expect(createRegionSource(REGION, "/My Maps/a.mbtiles").location).toEqual({
      url: "mbtiles:///My%20Maps/a.mbtiles",
    });
  });
});

describe("the credit", () => {
  const regionSource = createRegionSource(REGION, "/a.mbtiles");

  it("shows each attribution in view once", () => {
    const sources = [createOnlineSource(WORLD_TILE_SOURCE, true), regionSource, regionSource];

    expect(getCredit(sources, [24.9, 60.9, 25.5, 61.5], 10)).toBe("© Tile server · © Region maker");
  });

  it("shows the base's attribution when no detail is in view", () => {
    expect(getCredit([regionSource], [25.1, 60.9, 25.5, 61.5], 10)).toBe("Natural Earth, GeoNames");
  });

  it("shows a raster map's attribution from the lowest zoom at which it is drawn", () => {
    expect(getCredit([{ ...regionSource, format: "raster", minZoom: 15 }], REGION.bounds, 13.5)).toBe("© Region maker");
  });

  it("names OpenStreetMap for a vector region that has no attribution", () => {
    expect(getCredit([{ ...regionSource, attribution: "" }], REGION.bounds, 10)).toContain(
      "© OpenStreetMap contributors",
    );
  });
});

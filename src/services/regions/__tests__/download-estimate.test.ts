import { RESERVED_STORAGE_BYTES } from "@/domain/regions/region-limits";
import {
  createFakeTileSource,
  FAKE_TILE_SOURCE_URL,
  type FakeTileSource,
  replyWithStatus,
} from "@dev/regions/fake-tile-source";
import { VECTOR_TILE_DATA } from "@dev/regions/sample-tiles";
import type { SimulatedApp } from "@dev/simulation/simulated-app";
import { createArea, launchWithTileSource } from "@test/region-fixtures";

let app: SimulatedApp;
let source: FakeTileSource;

beforeEach(async () => {
  source = createFakeTileSource(VECTOR_TILE_DATA);
  source.tileJson = { ...source.tileJson, minzoom: 14 };
  app = await launchWithTileSource(source);
});

function estimateArea(bounds = createArea(10, 10)) {
  return app.runtime.regions.estimateDownload(bounds, new AbortController().signal);
}

describe("estimateDownload", () => {
  it("extrapolates the size to the whole area", async () => {
    expect(await estimateArea()).toMatchObject({
      plan: { tileCount: 100, estimatedBytes: 100 * VECTOR_TILE_DATA.length },
    });
  });

  it("samples 16 tiles at the highest zoom", async () => {
    await estimateArea();

    expect(source.servedTileUrls).toHaveLength(16);
  });

  it("accepts an area of exactly 20,000 tiles", async () => {
    expect(await estimateArea(createArea(200, 100))).toMatchObject({ status: "ready", plan: { tileCount: 20_000 } });
  });

  it("refuses an area of 20,001 tiles", async () => {
    expect(await estimateArea(createArea(177, 113))).toEqual({ status: "tooManyTiles", tileCount: 20_001 });
  });

  it("refuses the whole world without requesting a tile", async () => {
    expect(await estimateArea([-180, -90, 180, 90])).toMatchObject({ status: "tooManyTiles" });
    expect(source.servedTileUrls).toEqual([]);
  });

  it("refuses an area that does not fit in storage", async () => {
    app.adapters.regionFiles.capacityBytes = RESERVED_STORAGE_BYTES + 1000;

    expect(await estimateArea()).toMatchObject({ status: "insufficientStorage", availableBytes: 1000 });
  });

  it("needs a tile source", async () => {
    await app.runtime.settings.updateSettings({ tileSourceUrl: "" });

    expect(await estimateArea()).toEqual({ status: "failed", failure: "noTileSource" });
  });

  it("reports an area outside the source's bounds", async () => {
    source.tileJson = { ...source.tileJson, bounds: [9, 47, 10, 48] };

    expect(await estimateArea()).toEqual({ status: "failed", failure: "outsideCoverage" });
  });

  it("reports an area whose tiles are all empty", async () => {
    Object.assign(source, { remainingTileCount: 0, onFault: replyWithStatus(204) });

    expect(await estimateArea()).toEqual({ status: "failed", failure: "outsideCoverage" });
  });

  it("is still pending 9,999 ms after the server stalled", async () => {
    source.remainingTileCount = 0;
    const onSettled = jest.fn();
    void estimateArea().finally(onSettled);
    await app.adapters.clock.yieldToEventLoop();

    await app.advanceTime(9999);

    expect(onSettled).not.toHaveBeenCalled();
  });

  it("times out after 10 s when the server stalls", async () => {
    source.remainingTileCount = 0;
    const estimate = estimateArea();
    await app.adapters.clock.yieldToEventLoop();

    await app.advanceTime(10_000);

    expect(await estimate).toEqual({ status: "failed", failure: "unreachable" });
  });
});

describe("testTileSource", () => {
  it("accepts TileJSON", async () => {
    expect(await app.runtime.regions.testTileSource(FAKE_TILE_SOURCE_URL)).toBe("ok");
  });

  it("reports other JSON as an unexpected reply", async () => {
    source.tileJson = { version: 8, layers: [] };

    expect(await app.runtime.regions.testTileSource(FAKE_TILE_SOURCE_URL)).toBe("unexpectedReply");
  });

  it("reports status 403 as refused", async () => {
    app.adapters.network.servers.set(new URL(FAKE_TILE_SOURCE_URL).origin, replyWithStatus(403));

    expect(await app.runtime.regions.testTileSource(FAKE_TILE_SOURCE_URL)).toBe("refused");
  });

  it("reports a server as unreachable while offline", async () => {
    app.adapters.network.setOnline(false);

    expect(await app.runtime.regions.testTileSource(FAKE_TILE_SOURCE_URL)).toBe("unreachable");
  });
});

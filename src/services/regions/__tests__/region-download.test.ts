import { strToU8 } from "fflate";
import { regionDownloadsAtom } from "@/atoms/region-atoms";
import type { RegionFailure } from "@/domain/regions/region-error";
import { RESERVED_STORAGE_BYTES } from "@/domain/regions/region-limits";
import { listTiles } from "@/domain/regions/tile-pyramid";
import {
  createFakeTileSource,
  type FakeTileSource,
  replyWithStatus,
  stallRequest,
  startAreaDownload,
} from "@dev/regions/fake-tile-source";
import { PNG_TILE_DATA, VECTOR_TILE_DATA } from "@dev/regions/sample-tiles";
import type { RequestHandler } from "@dev/simulation/fake-network";
import type { SimulatedApp } from "@dev/simulation/simulated-app";
import { createArea, getRegions, launchWithTileSource } from "@test/region-fixtures";

/** 100 tiles at the source's only zoom. */
const AREA = createArea(10, 10);
/** Longer than three timeouts and the delays between them. */
const ALL_ATTEMPTS_MS = 110_000;

let app: SimulatedApp;
let source: FakeTileSource;

async function launchWithTiles(tileData: Uint8Array, format: string): Promise<void> {
  source = createFakeTileSource(tileData);
  source.tileJson = { ...source.tileJson, minzoom: 14, format };
  app = await launchWithTileSource(source);
}

beforeEach(() => launchWithTiles(VECTOR_TILE_DATA, "pbf"));

const getDownloads = () => app.runtime.store.get(regionDownloadsAtom);

/** The server answers 70 tiles, of which two batches of 32 are saved, and then `onFault` takes over. */
async function startFaultyDownload(onFault: RequestHandler = stallRequest): Promise<string> {
  const regionId = await startAreaDownload(app, AREA, "Sarek");
  Object.assign(source, { remainingTileCount: 70, onFault });
  await app.adapters.clock.yieldToEventLoop();
  return regionId;
}

function clearServerFault(): void {
  Object.assign(source, { remainingTileCount: Infinity, servedTileUrls: [] });
}

async function expectCompleteRegion(tileData = VECTOR_TILE_DATA): Promise<void> {
  const tiles = getRegions(app).flatMap((region) =>
    listTiles(region).map((address) => app.runtime.regions.readStoredTile(region, address)),
  );
  expect(await Promise.all(tiles)).toEqual(Array(100).fill(tileData));
  expect(getDownloads()).toEqual([]);
}

function expectPausedDownload(failure: RegionFailure | null): void {
  expect(getDownloads()).toMatchObject([{ status: "paused", failure, completedTileCount: 64 }]);
  expect(getRegions(app)).toEqual([]);
}

it("installs every tile of the area", async () => {
  await app.runtime.regions.resumeDownload(await startAreaDownload(app, AREA, "Sarek"));

  await expectCompleteRegion();
});

it("installs raster tiles", async () => {
  await launchWithTiles(PNG_TILE_DATA, "png");

  await app.runtime.regions.resumeDownload(await startAreaDownload(app, AREA, "Sarek"));

  await expectCompleteRegion(PNG_TILE_DATA);
});

it.each([204, 404])("treats status %d as an empty tile", async (status) => {
  await app.runtime.regions.resumeDownload(await startFaultyDownload(replyWithStatus(status)));

  expect(getRegions(app)).toMatchObject([{ name: "Sarek" }]);
});

it("does not treat status 404 as an empty tile when the TileJSON is missing too", async () => {
  await startFaultyDownload((request) => {
    source.tileJson = null;
    return replyWithStatus(404)(request);
  });

  expectPausedDownload("unexpectedReply");
});

it.each<[string, RegionFailure, RequestHandler]>([
  ["stalls", "unreachable", stallRequest],
  ["drops the connection", "unreachable", () => Promise.reject(new TypeError("connection reset"))],
  ["fails", "serverError", replyWithStatus(500)],
  ["limits the request rate", "serverError", replyWithStatus(429)],
  ["rejects the key", "refused", replyWithStatus(403)],
  ["is replaced by a login page", "unexpectedReply", replyWithStatus(200, "<html>Sign in</html>")],
])("pauses when the server %s, with failure %s", async (_description, expectedFailure, onFault) => {
  await startFaultyDownload(onFault);

  await app.advanceTime(ALL_ATTEMPTS_MS);

  expectPausedDownload(expectedFailure);
});

it("completes by itself after a brief server failure", async () => {
  await startFaultyDownload(replyWithStatus(503));
  clearServerFault();

  await app.advanceTime(30_000);

  await expectCompleteRegion();
});

it("has at most four requests open", async () => {
  const onFault = jest.fn(stallRequest);

  await startFaultyDownload(onFault);

  expect(onFault).toHaveBeenCalledTimes(4);
});

it.each([
  ["a stalled request", stallRequest],
  ["the delay before a retry", replyWithStatus(503)],
])("pauses at once during %s", async (_description, onFault) => {
  await app.runtime.regions.pauseDownload(await startFaultyDownload(onFault));

  expectPausedDownload(null);
});

it("keeps the screen awake only while it runs", async () => {
  const regionId = await startFaultyDownload();
  expect(app.adapters.device.keepAwakeCount).toBe(1);

  await app.runtime.regions.pauseDownload(regionId);

  expect(app.adapters.device.keepAwakeCount).toBe(0);
});

it("deletes the files of a cancelled download", async () => {
  await app.runtime.regions.deleteRegion(await startFaultyDownload());

  expect(app.adapters.regionFiles.listFiles()).toEqual([]);
});

it("does not list a cancelled download after a relaunch", async () => {
  await app.runtime.regions.deleteRegion(await startFaultyDownload());

  app = await app.relaunchApp();

  expect(getDownloads()).toEqual([]);
});

it("finishes without a connection a download that was paused during indexing", async () => {
  const { store, regions } = app.runtime;
  const unsubscribe = store.sub(regionDownloadsAtom, () => {
    const [download] = getDownloads();
    if (download?.status === "indexing") void regions.pauseDownload(download.region.id);
  });
  const regionId = await startAreaDownload(app, AREA, "Sarek");
  await regions.resumeDownload(regionId);
  unsubscribe();
  expect(getDownloads()).toMatchObject([{ status: "paused" }]);
  app.adapters.network.setOnline(false);

  await Promise.all([regions.resumeDownload(regionId), app.advanceTime(ALL_ATTEMPTS_MS)]);

  await expectCompleteRegion();
});

describe("after the tile source in Settings has changed", () => {
  const NEW_ORIGIN = "https://new-tiles.test";

  async function selectNewTileSource(tileJsonFields = {}): Promise<void> {
    const tileJson = JSON.stringify({ ...source.tileJson, tiles: [`${NEW_ORIGIN}/{z}/{x}/{y}`], ...tileJsonFields });
    app.adapters.network.servers.set(NEW_ORIGIN, async ({ url }) => ({
      status: 200,
      body: url.endsWith(".json") ? strToU8(tileJson) : VECTOR_TILE_DATA,
    }));
    await app.runtime.settings.updateSettings({ tileSourceUrl: `${NEW_ORIGIN}/tiles.json` });
  }

  it("resumes a refused download from the new source", async () => {
    const regionId = await startFaultyDownload(replyWithStatus(403));
    await selectNewTileSource();

    await app.runtime.regions.resumeDownload(regionId);

    await expectCompleteRegion();
  });

  it("resumes from the new source when the original one is unreachable", async () => {
    const regionId = await startFaultyDownload();
    await app.advanceTime(ALL_ATTEMPTS_MS);
    await selectNewTileSource();

    await Promise.all([app.runtime.regions.resumeDownload(regionId), app.advanceTime(ALL_ATTEMPTS_MS)]);

    await expectCompleteRegion();
  });

  it.each([{ format: "png" }, { attribution: "© Another provider" }])(
    "does not mix in the tiles of a new source with %j",
    async (tileJsonFields) => {
      const regionId = await startFaultyDownload(replyWithStatus(403));
      await selectNewTileSource(tileJsonFields);

      await app.runtime.regions.resumeDownload(regionId);

      expectPausedDownload("refused");
    },
  );

  it("does not mix in raster tiles from another address", async () => {
    await launchWithTiles(PNG_TILE_DATA, "png");
    const regionId = await startFaultyDownload(replyWithStatus(403));
    await selectNewTileSource();

    await app.runtime.regions.resumeDownload(regionId);

    expectPausedDownload("refused");
  });

  it("resumes from the original source while that still answers", async () => {
    const regionId = await startFaultyDownload(replyWithStatus(403));
    await selectNewTileSource();
    clearServerFault();

    await app.runtime.regions.resumeDownload(regionId);

    expect(source.servedTileUrls).toHaveLength(36);
  });
});

describe("after process death", () => {
  let regionId: string;

  beforeEach(async () => {
    regionId = await startFaultyDownload();
    app = await app.relaunchApp();
    clearServerFault();
  });

  it("returns paused", () => {
    expectPausedDownload(null);
  });

  it("resumes with only the tiles that it lacks", async () => {
    await app.runtime.regions.resumeDownload(regionId);

    await expectCompleteRegion();
    expect(source.servedTileUrls).toHaveLength(36);
  });

  it("does not mix in tiles of a different map", async () => {
    source.tileJson = { ...source.tileJson, taival_profile: undefined };

    await app.runtime.regions.resumeDownload(regionId);

    expectPausedDownload("sourceChanged");
  });

  it.each([
    ["the disk is full", { isDiskFull: true }],
    ["only the storage reserved for recording is left", { capacityBytes: RESERVED_STORAGE_BYTES }],
  ])("pauses again when %s", async (_description, storageState) => {
    Object.assign(app.adapters.regionFiles, storageState);

    await app.runtime.regions.resumeDownload(regionId);

    expectPausedDownload("storageFull");
  });
});

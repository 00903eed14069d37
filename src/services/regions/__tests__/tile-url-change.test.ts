import { listTiles } from "@/domain/regions/tile-pyramid";
import { createFakeTileSource, stallRequest, startAreaDownload } from "@dev/regions/fake-tile-source";
import { VECTOR_TILE_DATA } from "@dev/regions/sample-tiles";
import { createArea, getRegions, launchWithTileSource } from "@test/region-fixtures";

const TILE_COUNT = 100;

interface Server {
  /** The version that the TileJSON names. */
  listedVersion: number;
  /** The tiles of earlier versions have status 404. */
  minServedVersion: number;
  isStalled: boolean;
}

/** `onRequest` changes the server before it answers a tile request. */
async function startDownload(onRequest: (server: Server, requestCount: number) => void, emptyTilePath = "none") {
  const server: Server = { listedVersion: 1, minServedVersion: 1, isStalled: false };
  const source = createFakeTileSource(VECTOR_TILE_DATA);
  const createTileJson = () => ({ ...source.tileJson, minzoom: 14, tiles: [`/v${server.listedVersion}/{z}/{x}/{y}`] });
  source.tileJson = createTileJson();
  const app = await launchWithTileSource(source);
  const { regions } = app.runtime;
  const regionId = await startAreaDownload(app, createArea(10, 10), "Sarek");

  let requestCount = 0;
  source.remainingTileCount = 0;
  source.onFault = async (request) => {
    requestCount += 1;
    onRequest(server, requestCount);
    source.tileJson = createTileJson();
    if (server.isStalled) return stallRequest(request);
    const version = Number(/\/v(\d+)\//.exec(request.url)?.[1]);
    const hasTile = version >= server.minServedVersion && !request.url.endsWith(emptyTilePath);
    return { status: hasTile ? 200 : 404, body: VECTOR_TILE_DATA };
  };
  await app.adapters.clock.yieldToEventLoop();

  /** Resolves to the number of tiles in the installed region. */
  async function finishDownload(): Promise<number> {
    await regions.resumeDownload(regionId);
    const tiles = getRegions(app).flatMap((region) =>
      listTiles(region).map((address) => regions.readStoredTile(region, address)),
    );
    return (await Promise.all(tiles)).filter(Boolean).length;
  }

  return { server, finishDownload, pauseDownload: () => regions.pauseDownload(regionId) };
}

function releaseVersion(server: Server): void {
  server.listedVersion += 1;
  server.minServedVersion = server.listedVersion;
}

it.each([1, 35, TILE_COUNT])("installs every tile when the tile URL changes at request %i", async (changeCount) => {
  const { finishDownload } = await startDownload((server, requestCount) => {
    if (requestCount === changeCount) releaseVersion(server);
  });

  expect(await finishDownload()).toBe(TILE_COUNT);
});

it("installs every tile when the tile URL changes repeatedly", async () => {
  const { finishDownload } = await startDownload((server, requestCount) => {
    if (requestCount % 20 === 0) releaseVersion(server);
  });

  expect(await finishDownload()).toBe(TILE_COUNT);
});

it("installs every tile when the TileJSON names the new URL several batches late", async () => {
  const { finishDownload } = await startDownload((server, requestCount) => {
    if (requestCount === 10) server.minServedVersion = 2;
    if (requestCount === 80) server.listedVersion = 2;
  });

  expect(await finishDownload()).toBe(TILE_COUNT);
});

it("installs every tile when the TileJSON names the new URL during a pause", async () => {
  const download = await startDownload((server, requestCount) => {
    if (requestCount === 10) server.minServedVersion = 2;
    if (requestCount === 80) server.isStalled = true;
  });
  await download.pauseDownload();

  Object.assign(download.server, { listedVersion: 2, isStalled: false });

  expect(await download.finishDownload()).toBe(TILE_COUNT);
});

it("accepts an empty tile from a server that names another URL in every TileJSON", async () => {
  const { finishDownload } = await startDownload((server) => (server.listedVersion += 1), "/14/9005/4005");

  expect(await finishDownload()).toBe(TILE_COUNT - 1);
});

import { strToU8 } from "fflate";
import { tileSourceCheckAtom } from "@/atoms/map-atoms";
import type { MapFocus } from "@/domain/map/detail-sources";
import { WORLD_TILE_SOURCE } from "@dev/map/map-fixtures";
import { VECTOR_TILE_DATA } from "@dev/regions/sample-tiles";
import { launchApp } from "@dev/simulation/simulated-app";

const ORIGIN = "https://tiles.test";
const TILE_JSON_URL = `${ORIGIN}/tiles.json`;
const TILE_JSON = strToU8(JSON.stringify({ tiles: [WORLD_TILE_SOURCE.urlTemplate], maxzoom: 14 }));

async function watchServer(tileStatus: number | "stalled") {
  const app = await launchApp({ settings: { tileSourceUrl: TILE_JSON_URL } });
  const server = { tileStatus };
  app.adapters.network.servers.set(ORIGIN, async ({ url }) => {
    if (url === TILE_JSON_URL) return { status: 200, body: TILE_JSON };
    return server.tileStatus === "stalled"
      ? new Promise(() => undefined)
      : { status: server.tileStatus, body: new Uint8Array() };
  });
  const focus: MapFocus = { center: { lat: 60.17, lon: 24.94 }, zoom: 15, browsedBounds: null };
  const stopWatching = app.runtime.map.watchTileSource(() => focus);
  await app.adapters.clock.yieldToEventLoop();
  return {
    app,
    server,
    focus,
    stopWatching,
    getCheck: () => app.runtime.store.get(tileSourceCheckAtom),
    listRequestedUrls: () => app.adapters.network.requests.map(({ url }) => url),
  };
}

it("requests only the TileJSON and the middle tile while the map is at rest", async () => {
  const { app, listRequestedUrls } = await watchServer(200);

  await app.advanceTime(120_000);

  expect(listRequestedUrls()).toEqual([TILE_JSON_URL, `${ORIGIN}/14/9327/4742.pbf`]);
});

it.each([
  [200, true],
  [204, true],
  [404, true],
  [403, false],
  [503, false],
])("maps tile status %i to isAvailable %s", async (status, isAvailable) => {
  const { getCheck } = await watchServer(status);

  expect(getCheck()).toMatchObject({ source: { isAvailable } });
});

it("reports a stalled tile after 10 s", async () => {
  const { app, getCheck } = await watchServer("stalled");

  await app.advanceTime(9000);
  expect(getCheck()).toBeNull();
  await app.advanceTime(1000);
  expect(getCheck()).toMatchObject({ source: { isAvailable: false } });
});

it("retries a failing source after 30 s", async () => {
  const { app, server, getCheck } = await watchServer(503);
  server.tileStatus = 200;

  await app.advanceTime(29_000);
  expect(getCheck()).toMatchObject({ source: { isAvailable: false } });
  await app.advanceTime(1000);
  expect(getCheck()).toMatchObject({ source: { isAvailable: true } });
});

it("notices a lost connection once the map has moved to another tile", async () => {
  const { app, focus, getCheck } = await watchServer(200);
  app.adapters.network.setOnline(false);

  focus.center = { lat: 61, lon: 25 };
  await app.advanceTime(30_000);

  expect(getCheck()).toMatchObject({ source: { isAvailable: false } });
});

it("makes no request while no map watches", async () => {
  const { app, stopWatching, listRequestedUrls } = await watchServer(503);
  const expectedUrls = listRequestedUrls();

  stopWatching();
  await app.advanceTime(60_000);

  expect(listRequestedUrls()).toEqual(expectedUrls);
});

it("discards a check of the previous address", async () => {
  const { app, getCheck } = await watchServer("stalled");

  await app.runtime.settings.updateSettings({ tileSourceUrl: "https://other.test/tiles.json" });
  await app.advanceTime(15_000);

  expect(getCheck()).toEqual({ source: null });
});

describe("after the TileJSON has named another tile URL", () => {
  const NEW_TEMPLATE = `${ORIGIN}/v2/{z}/{x}/{y}.pbf`;

  /** Resolves to the source that the map draws a minute after it has moved. */
  async function changeTileUrl(oldUrlStatus: number, newUrlStatus: number) {
    const { app, focus, getCheck } = await watchServer(200);
    const tileJson = strToU8(JSON.stringify({ tiles: [NEW_TEMPLATE], maxzoom: 14 }));
    app.adapters.network.servers.set(ORIGIN, async ({ url }) => {
      if (url === TILE_JSON_URL) return { status: 200, body: tileJson };
      return { status: url.includes("/v2/") ? newUrlStatus : oldUrlStatus, body: VECTOR_TILE_DATA };
    });
    focus.center = { lat: 61, lon: 25 };
    await app.advanceTime(60_000);
    return getCheck()?.source;
  }

  it.each([404, 403, 410])("adopts it when the old URL has status %i", async (status) => {
    expect(await changeTileUrl(status, 200)).toMatchObject({ location: { tiles: [NEW_TEMPLATE] }, isAvailable: true });
  });

  it.each([200, 404])("keeps the old URL while both have status %i", async (status) => {
    expect(await changeTileUrl(status, status)).toMatchObject({ location: { tiles: [WORLD_TILE_SOURCE.urlTemplate] } });
  });
});

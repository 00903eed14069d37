import { readFileSync } from "node:fs";
import type { RequestListener, Server } from "node:http";
import { installedRegionsAtom } from "@/atoms/region-atoms";
import type { Bounds } from "@/domain/geo/bounds";
import { sendHttpRequest } from "@/platform/system/http-request";
import { startAreaDownload } from "@dev/regions/fake-tile-source";
import { HELSINKI_REGION_PATH } from "@dev/regions/install-region-file";
import { createTileServer } from "@dev/regions/tile-server";
import { launchApp, type SimulatedApp } from "@dev/simulation/simulated-app";
import { createRequestListener, startHttpServer } from "../http-tile-server";

const VISIBLE_BOUNDS: Bounds = [24.9, 60.15, 25, 60.2];

let app: SimulatedApp;
let server: Server;
/** Answers the next request for a zoom 14 tile. */
let nextFault: RequestListener | null;

beforeEach(async () => {
  const serveRequest = createRequestListener(await createTileServer(readFileSync(HELSINKI_REGION_PATH)));
  nextFault = null;
  const httpServer = await startHttpServer((request, response) => {
    const fault = request.url?.startsWith("/14/") ? nextFault : null;
    if (fault) nextFault = null;
    (fault ?? serveRequest)(request, response);
  });
  server = httpServer.server;
  app = await launchApp({
    settings: { tileSourceUrl: httpServer.tileSourceUrl },
    configure: ({ adapters }) => void (adapters.network.fallbackHandler = sendHttpRequest),
  });
});

afterEach(() => {
  server.close().closeAllConnections();
});

const getRegions = () => app.runtime.store.get(installedRegionsAtom);

it("listens on loopback by default", () => {
  expect(server.address()).toMatchObject({ address: "127.0.0.1" });
});

it("lets the app suggest the area's most prominent place as its name", async () => {
  const estimate = await app.runtime.regions.estimateDownload(VISIBLE_BOUNDS, new AbortController().signal);

  expect(estimate).toMatchObject({ plan: { suggestedName: "Helsinki" } });
});

it("passes the routing profile and the credit on to a downloaded region", async () => {
  await app.runtime.regions.resumeDownload(await startAreaDownload(app, VISIBLE_BOUNDS, "Centre"));

  expect(getRegions()).toMatchObject([{ isRoutable: true, attribution: expect.stringContaining("OpenStreetMap") }]);
});

it.each<[string, RequestListener]>([
  ["status 500", (_request, response) => response.writeHead(500).end()],
  ["a reset connection", (request) => request.socket.destroy()],
  ["no reply", () => undefined],
  ["a body that stalls", (_request, response) => response.writeHead(200, { "Content-Length": 5000 }).write("\x1a")],
])("supplies a searchable region although one tile first gets %s", async (_description, answerWithFault) => {
  const regionId = await startAreaDownload(app, VISIBLE_BOUNDS, "Centre");
  await new Promise((resolve) => (nextFault = (request, response) => resolve(answerWithFault(request, response))));

  // Simulated time runs at 200 times real time, so that the timeout passes while sockets still get to answer.
  const playback = setInterval(() => void app.advanceTime(1000), 5);
  await app.runtime.regions.resumeDownload(regionId).finally(() => clearInterval(playback));

  expect(await app.runtime.places.searchPlaces("Ateneum", null)).toContainEqual(
    expect.objectContaining({ label: "Ateneum" }),
  );
});

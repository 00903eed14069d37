import { readFileSync } from "node:fs";
import type { RequestListener, Server } from "node:http";
import type { Bounds } from "@/domain/geo/bounds";
import { sendHttpRequest } from "@/platform/system/http-request";
import type { HttpRequest, HttpResponse } from "@/ports/network";
import { startAreaDownload } from "@dev/regions/fake-tile-source";
import { HELSINKI_REGION_PATH } from "@dev/regions/install-region-file";
import { createTileServer } from "@dev/regions/tile-server";
import { launchApp, type SimulatedApp } from "@dev/simulation/simulated-app";
import { getRegions } from "@test/region-fixtures";
import { createRequestListener, startHttpServer } from "../http-tile-server";

const VISIBLE_BOUNDS: Bounds = [24.9, 60.15, 25, 60.2];

let app: SimulatedApp;
let server: Server;
/** Answers the next request for a zoom 14 tile. */
let nextFault: RequestListener | null;
/** The paths of the unanswered requests, except the one that gets the fault. */
const pendingPaths = new Set<string>();

function sendTrackedRequest(request: HttpRequest): Promise<HttpResponse> {
  const { pathname } = new URL(request.url);
  pendingPaths.add(pathname);
  return sendHttpRequest(request).finally(() => pendingPaths.delete(pathname));
}

beforeEach(async () => {
  const serveRequest = createRequestListener(await createTileServer(readFileSync(HELSINKI_REGION_PATH)));
  nextFault = null;
  const httpServer = await startHttpServer((request, response) => {
    const fault = request.url?.startsWith("/14/") ? nextFault : null;
    if (fault) {
      nextFault = null;
      pendingPaths.delete(request.url ?? "");
    }
    (fault ?? serveRequest)(request, response);
  });
  server = httpServer.server;
  app = await launchApp({
    settings: { tileSourceUrl: httpServer.tileSourceUrl },
    configure: ({ adapters }) => void (adapters.network.fallbackHandler = sendTrackedRequest),
  });
});

afterEach(() => {
  server.close().closeAllConnections();
});

it("listens on loopback by default", () => {
  expect(server.address()).toMatchObject({ address: "127.0.0.1" });
});

it("lets the app suggest the area's most prominent place as its name", async () => {
  const estimate = await app.runtime.regions.estimateDownload(VISIBLE_BOUNDS, new AbortController().signal);

  expect(estimate).toMatchObject({ plan: { suggestedName: "Helsinki" } });
});

it("passes the routing profile and the credit on to a downloaded region", async () => {
  await app.runtime.regions.resumeDownload(await startAreaDownload(app, VISIBLE_BOUNDS, "Centre"));

  expect(getRegions(app)).toMatchObject([{ isRoutable: true, attribution: expect.stringContaining("OpenStreetMap") }]);
});

it.each<[string, RequestListener]>([
  ["status 500", (_request, response) => response.writeHead(500).end()],
  ["a reset connection", (request) => request.socket.destroy()],
  ["no reply", () => undefined],
  ["a body that stalls", (_request, response) => response.writeHead(200, { "Content-Length": 5000 }).write("\x1a")],
])("supplies a searchable region although one tile first gets %s", async (_description, answerWithFault) => {
  const regionId = await startAreaDownload(app, VISIBLE_BOUNDS, "Centre");
  await new Promise((resolve) => (nextFault = (request, response) => resolve(answerWithFault(request, response))));

  // Simulated time stands still during a healthy request, which therefore cannot time out on a slow machine.
  const playback = setInterval(() => {
    if (pendingPaths.size === 0) void app.advanceTime(1000);
  }, 5);
  await app.runtime.regions.resumeDownload(regionId).finally(() => clearInterval(playback));

  expect(await app.runtime.places.searchPlaces("Ateneum", null)).toContainEqual(
    expect.objectContaining({ label: "Ateneum" }),
  );
});

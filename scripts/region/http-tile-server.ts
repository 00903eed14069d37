import { once } from "node:events";
import { createServer, type IncomingMessage, type RequestListener, type Server, type ServerResponse } from "node:http";
import { type AddressInfo, isIPv6 } from "node:net";
import { gzipSync } from "node:zlib";
import { TILE_JSON_PATH, type TileServer } from "@dev/regions/tile-server";

export const LOOPBACK_HOST = "127.0.0.1";

async function sendResponse(tileServer: TileServer, request: IncomingMessage, response: ServerResponse): Promise<void> {
  // Behind a TLS proxy, the tile URLs in the TileJSON must use HTTPS too.
  const scheme = request.headers["x-forwarded-proto"] === "https" ? "https" : "http";
  const { status, body, mediaType } = await tileServer({ url: `${scheme}://${request.headers.host}${request.url}` });
  const shouldCompress = mediaType?.startsWith("application/") && request.headers["accept-encoding"]?.includes("gzip");
  response.writeHead(status, {
    // The browser preview runs on another origin.
    "Access-Control-Allow-Origin": "*",
    Vary: "Accept-Encoding",
    ...(mediaType && { "Content-Type": mediaType }),
    ...(shouldCompress && { "Content-Encoding": "gzip" }),
  });
  response.end(shouldCompress ? gzipSync(body) : body);
}

export function createRequestListener(tileServer: TileServer): RequestListener {
  return (request, response) => {
    sendResponse(tileServer, request, response).catch((error: unknown) => response.writeHead(500).end(String(error)));
  };
}

/** Port 0 selects a free port. */
export async function startHttpServer(
  listener: RequestListener,
  { host = LOOPBACK_HOST, port = 0 } = {},
): Promise<{ server: Server; tileSourceUrl: string }> {
  const server = createServer(listener).listen(port, host);
  await once(server, "listening");
  const address = server.address() as AddressInfo;
  return { server, tileSourceUrl: `http://${isIPv6(host) ? `[${host}]` : host}:${address.port}${TILE_JSON_PATH}` };
}

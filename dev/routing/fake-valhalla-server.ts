import { encode } from "@mapbox/polyline";
import { strToU8 } from "fflate";
import { z } from "zod/v3";
import type { Coordinates } from "@/domain/geo/coordinates";
import { projectToPlane, unprojectFromPlane } from "@/domain/geo/local-plane";
import { measureLine } from "@/domain/routing/steps/measured-line";
import type { HttpRequest, HttpResponse } from "@/ports/network";
import type { RequestHandler } from "../simulation/fake-network";
import { findCornerManeuvers } from "./polyline-route";

export const FAKE_ROUTER_URL = "https://router.test";

const STREET_NAMES = ["Kaivokatu", "Mikonkatu", "Aleksanterinkatu", "Fabianinkatu"];
const SPEEDS_MPS = { pedestrian: 1.4, auto: 10 };
const MANEUVER_TYPES = { start: 1, arrive: 4, right: 10, left: 15 };

export const SERVER_BEHAVIOURS = ["ok", "refuse", "stall", "noRoute", "tooFar", "invalidReply"] as const;

export interface FakeValhallaServer {
  /** `stall` holds each request until `releaseReplies`, even after its signal aborts, as a late reply needs. */
  behaviour: (typeof SERVER_BEHAVIOURS)[number];
  /** The line between two points. Each of its corners becomes a turn. */
  createPolyline: (from: Coordinates, to: Coordinates) => Coordinates[];
  /** The legs take these names in turn. */
  streetNames: string[];
  /** Every route request received. */
  routeRequests: RouteRequest[];
  /** Answers the stalled requests with their routes. */
  releaseReplies: () => void;
}

const locationSchema = z.object({ lat: z.number(), lon: z.number() });
const routeRequestSchema = z.object({
  locations: z.tuple([locationSchema, locationSchema]),
  costing: z.enum(["pedestrian", "auto"]),
});

type RouteRequest = z.infer<typeof routeRequestSchema>;

/** Half of the longer axis, all of the shorter one, then the other half. */
function createGridPolyline(from: Coordinates, to: Coordinates): Coordinates[] {
  const { x, y } = projectToPlane(from, to);
  if (Math.min(Math.abs(x), Math.abs(y)) < 1) return [from, to];

  const isMostlyNorthSouth = Math.abs(y) >= Math.abs(x);
  const firstCorner = isMostlyNorthSouth ? { x: 0, y: y / 2 } : { x: x / 2, y: 0 };
  const secondCorner = isMostlyNorthSouth ? { x, y: y / 2 } : { x: x / 2, y };
  return [from, unprojectFromPlane(from, firstCorner), unprojectFromPlane(from, secondCorner), to];
}

function createJsonResponse(status: number, body: unknown): HttpResponse {
  return { status, body: strToU8(JSON.stringify(body)) };
}

function createRouteResponse(polyline: Coordinates[], speedMps: number, streetNames: string[]): HttpResponse {
  const turns = findCornerManeuvers(polyline).map(({ maneuver, startIndex }) => ({
    type: /right/i.test(maneuver) ? MANEUVER_TYPES.right : MANEUVER_TYPES.left,
    begin_shape_index: startIndex,
  }));
  const namedManeuvers = [{ type: MANEUVER_TYPES.start, begin_shape_index: 0 }, ...turns].map((maneuver, index) => ({
    ...maneuver,
    street_names: [streetNames[index % streetNames.length]],
  }));
  const arrival = { type: MANEUVER_TYPES.arrive, begin_shape_index: polyline.length - 1 };
  const line = measureLine(polyline);
  const maneuvers = [...namedManeuvers, arrival].map((maneuver, index) => {
    const next = namedManeuvers[index + 1] ?? arrival;
    const lengthM = line.getOffsetM(next.begin_shape_index) - line.getOffsetM(maneuver.begin_shape_index);
    return { ...maneuver, time: lengthM / speedMps };
  });
  const positions = polyline.map(({ lat, lon }): [number, number] => [lat, lon]);
  const summary = { time: line.totalM / speedMps };
  return createJsonResponse(200, { trip: { summary, legs: [{ shape: encode(positions, 6), maneuvers }] } });
}

/** Serves Valhalla's protocol at `FAKE_ROUTER_URL`, on an imaginary street grid. It replaces any earlier server. */
export function startFakeValhallaServer(network: { servers: Map<string, RequestHandler> }): FakeValhallaServer {
  const stalledReplies: (() => void)[] = [];

  async function handleRequest({ url, jsonBody }: HttpRequest): Promise<HttpResponse> {
    const { behaviour } = server;
    const request = new URL(url).pathname === "/route" ? routeRequestSchema.parse(jsonBody) : null;
    if (request) server.routeRequests.push(request);

    if (behaviour === "refuse") throw new TypeError(`connection refused for url ${url}`);
    if (behaviour === "stall") await new Promise<void>((resolve) => stalledReplies.push(resolve));
    if (behaviour === "invalidReply") return { status: 200, body: strToU8("<html>Sign in to this network</html>") };
    if (!request) return createJsonResponse(200, { version: "3.9.2", tileset_last_modified: 0 });
    if (behaviour === "noRoute") return createJsonResponse(400, { error_code: 442 });
    if (behaviour === "tooFar") return createJsonResponse(400, { error_code: 154 });
    return createRouteResponse(
      server.createPolyline(...request.locations),
      SPEEDS_MPS[request.costing],
      server.streetNames,
    );
  }

  const server: FakeValhallaServer = {
    behaviour: "ok",
    createPolyline: createGridPolyline,
    streetNames: STREET_NAMES,
    routeRequests: [],
    releaseReplies: () => stalledReplies.splice(0).forEach((sendReply) => sendReply()),
  };
  network.servers.set(FAKE_ROUTER_URL, handleRequest);
  return server;
}

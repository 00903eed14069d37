import { encode } from "@mapbox/polyline";
import { strToU8 } from "fflate";
import { offsetCoordinates } from "@/domain/geo/coordinates";
import type { Settings } from "@/domain/settings/settings";
import { FAKE_ROUTER_URL, startFakeValhallaServer } from "@dev/routing/fake-valhalla-server";
import { launchApp } from "@dev/simulation/simulated-app";
import { listInstructions } from "./test-map";

const FROM = { lat: 60, lon: 25 };
const TO = { lat: 60.01, lon: 25.005 };

async function launchClient(settings: Partial<Settings> = {}) {
  const app = await launchApp({ settings: { routerUrl: FAKE_ROUTER_URL, ...settings } });
  const { network } = app.adapters;
  const { routing } = app.runtime;
  return {
    app,
    network,
    routing,
    server: startFakeValhallaServer(network),
    requestWalk: (signal?: AbortSignal) => routing.route(FROM, TO, "walk", "en", { signal }),
    setReply(status: number, body: unknown) {
      network.servers.set(FAKE_ROUTER_URL, async () => ({ status, body: strToU8(JSON.stringify(body)) }));
    },
  };
}

function createTripReply(
  maneuvers: object[],
  points = [FROM, { lat: 60.005, lon: 25 }, { lat: 60.0052, lon: 25 }, TO],
) {
  const positions = points.map(({ lat, lon }): [number, number] => [lat, lon]);
  const timedManeuvers = maneuvers.map((maneuver) => ({ time: 0, ...maneuver }));
  return { trip: { summary: { time: 90 }, legs: [{ shape: encode(positions, 6), maneuvers: timedManeuvers }] } };
}

describe("the request", () => {
  it("holds the two positions, a snap limit and the difficulty from Settings, and nothing else", async () => {
    const { routing, network } = await launchClient({ maxHikingDifficulty: 5 });
    const fix = { ...FROM, altM: 12, timeMs: 1 };

    await routing.route(fix, TO, "walk", "en");

    expect(network.requests[0]?.jsonBody).toEqual({
      locations: [FROM, TO].map((point) => ({ ...point, search_cutoff: 2000 })),
      costing: "pedestrian",
      costing_options: { pedestrian: { max_hiking_difficulty: 5 } },
      directions_type: "maneuvers",
    });
  });

  it("asks for a car route when driving", async () => {
    const { routing, server } = await launchClient();

    await routing.route(FROM, TO, "drive", "en");

    expect(server.routeRequests).toMatchObject([{ costing: "auto" }]);
  });

  it.each([
    ["drive", 3, { heading: 0 }],
    ["drive", 2.9, {}],
    ["walk", 3, {}],
  ] as const)("for a %s at %d m/s adds %j to the start", async (mode, speedMps, expectedOptions) => {
    const { routing, network } = await launchClient();

    await routing.route({ ...FROM, speedMps, courseDeg: 359.7 }, TO, mode, "en");

    expect(network.requests[0]?.jsonBody).toHaveProperty("locations.0", {
      ...FROM,
      search_cutoff: expect.any(Number),
      ...expectedOptions,
    });
  });

  it.each([
    ["https://router.test/", "https://router.test/route"],
    ["https://router.test/route", "https://router.test/route"],
    ["https://router.test/valhalla?api_key=a/b", "https://router.test/valhalla/route?api_key=a/b"],
  ])("goes from the address %s to %s", async (routerUrl, expectedUrl) => {
    const { requestWalk, network, setReply } = await launchClient({ routerUrl });
    setReply(200, createTripReply([]));

    await requestWalk();

    expect(network.requests[0]?.url).toBe(expectedUrl);
  });

  it("is aborted when the caller cancels", async () => {
    const { requestWalk, server, network } = await launchClient();
    const controller = new AbortController();
    server.behaviour = "stall";
    void requestWalk(controller.signal);

    controller.abort();

    expect(network.requests[0]?.signal.aborted).toBe(true);
  });
});

describe("a route reply", () => {
  it("is worded in the requested language", async () => {
    const { routing } = await launchClient();

    expect(listInstructions(await routing.route(FROM, TO, "walk", "fi"))).toEqual([
      "Käänny oikealle: Mikonkatu",
      "Käänny vasemmalle: Aleksanterinkatu",
      "Saavut määränpäähän",
    ]);
  });

  it("makes one step of a roundabout's entry and exit", async () => {
    const { requestWalk, setReply } = await launchClient();
    const entry = { type: 26, begin_shape_index: 1, roundabout_exit_count: 2, street_names: ["Adlerkreisel"] };
    setReply(200, createTripReply([entry, { type: 27, begin_shape_index: 2, street_names: ["Äulestrasse"] }]));

    expect(listInstructions(await requestWalk())).toEqual([
      "At the roundabout, take the second exit onto Äulestrasse",
      "Arrive at your destination",
    ]);
  });

  it("gives each step its own duration", async () => {
    const { requestWalk, setReply } = await launchClient();
    const start = { type: 1, begin_shape_index: 0, time: 20 };
    setReply(200, createTripReply([start, { type: 10, begin_shape_index: 2, time: 70 }]));

    expect((await requestWalk()).steps.map(({ durationMs }) => durationMs)).toEqual([20_000, 70_000]);
  });

  it("is accepted when it ends 1,990 m short", async () => {
    const { requestWalk, server } = await launchClient();
    server.createPolyline = (from, to) => [from, offsetCoordinates(to, 1990, 90)];

    expect((await requestWalk()).steps.at(-1)).toMatchObject({ isOffPath: true, endLat: TO.lat, endLon: TO.lon });
  });

  it("is no route when it ends 2,010 m short", async () => {
    const { requestWalk, server } = await launchClient();
    server.createPolyline = (from, to) => [from, offsetCoordinates(to, 2010, 90)];

    await expect(requestWalk()).rejects.toMatchObject({ failure: "noRoute" });
  });

  it.each([
    ["no trip", {}],
    ["an empty shape", createTripReply([], [])],
    ["a latitude out of range", createTripReply([], [FROM, { lat: 600, lon: 25 }, TO])],
    ["a maneuver beyond the shape", createTripReply([{ type: 10, begin_shape_index: 4 }])],
    ["maneuvers out of order", createTripReply([2, 1].map((index) => ({ type: 10, begin_shape_index: index })))],
  ])("is invalid with %s", async (_description, body) => {
    const { requestWalk, setReply } = await launchClient();
    setReply(200, body);

    await expect(requestWalk()).rejects.toMatchObject({ failure: "invalidReply" });
  });

  it("is invalid with a time that overflows to infinity", async () => {
    const { requestWalk, network } = await launchClient();
    const json = JSON.stringify(createTripReply([])).replace('"time":90', '"time":1e999');
    network.servers.set(FAKE_ROUTER_URL, async () => ({ status: 200, body: strToU8(json) }));

    await expect(requestWalk()).rejects.toMatchObject({ failure: "invalidReply" });
  });
});

describe("a failure", () => {
  it.each(["noRoute", "tooFar", "invalidReply"] as const)("is reported as %s", async (failure) => {
    const { requestWalk, server } = await launchClient();
    server.behaviour = failure;

    await expect(requestWalk()).rejects.toMatchObject({ failure });
  });

  it("is no connection when a proxy reports that the server is down", async () => {
    const { requestWalk, setReply } = await launchClient();
    setReply(502, "Bad Gateway");

    await expect(requestWalk()).rejects.toMatchObject({ failure: "noConnection" });
  });

  it("is not retried", async () => {
    const { requestWalk, server, app } = await launchClient();
    server.behaviour = "refuse";

    await expect(requestWalk()).rejects.toMatchObject({ failure: "noConnection" });
    await app.advanceTime(60_000);

    expect(server.routeRequests).toHaveLength(1);
  });

  it.each([
    [9999, { status: "fulfilled" }],
    [10_000, { status: "rejected", reason: { failure: "noConnection" } }],
  ])("after a delay of %i ms is %j", async (delayMs, expectedOutcome) => {
    const { requestWalk, server, app } = await launchClient();
    server.behaviour = "stall";
    const outcomes = Promise.allSettled([requestWalk()]);

    await app.advanceTime(delayMs);
    server.releaseReplies();

    expect(await outcomes).toMatchObject([expectedOutcome]);
  });
});

it.each([
  ["ok", "ok"],
  ["refuse", "unreachable"],
  ["invalidReply", "unexpectedReply"],
] as const)("tests a server whose behaviour is %s as %s", async (behaviour, expectedResult) => {
  const { routing, server } = await launchClient({ routerUrl: "" });
  server.behaviour = behaviour;

  expect(await routing.testServer(FAKE_ROUTER_URL)).toBe(expectedResult);
});

it.each([
  [401, "refused"],
  [503, "serverError"],
])("tests a server that replies with status %i as %s", async (status, expectedResult) => {
  const { routing, setReply } = await launchClient();
  setReply(status, {});

  expect(await routing.testServer(FAKE_ROUTER_URL)).toBe(expectedResult);
});

it("announces a departure by ferry", async () => {
  const { requestWalk, setReply } = await launchClient();
  setReply(200, createTripReply([{ type: 1, begin_shape_index: 0, ferry: true }]));

  expect((await requestWalk()).startTurn?.instruction).toBe("Take the ferry");
});

import { createStore } from "jotai";
import { installedRegionsAtom } from "@/atoms/region-atoms";
import { settingsAtom } from "@/atoms/settings-atoms";
import { DEFAULT_SETTINGS } from "@/domain/settings/settings";
import { createScheduler } from "@/services/scheduler/scheduler";
import { installRegionFile } from "@dev/regions/install-region-file";
import { createRegionTiles } from "@dev/routing/create-region-tiles";
import { FAKE_ROUTER_URL, startFakeValhallaServer } from "@dev/routing/fake-valhalla-server";
import { describeRegion } from "@dev/routing/standalone-router";
import { createFakeClock } from "@dev/simulation/fake-clock";
import { createFakeNetwork } from "@dev/simulation/fake-network";
import { launchApp } from "@dev/simulation/simulated-app";
import { createRoutingService } from "../routing-service";
import { createWay, expectLengthM, getBounds, getCoordinates, type Position } from "./test-map";

const ON_PATH: Position = [400, 0];
const ON_ALPINE_PATH: Position = [400, 400];
const FAR_FROM_WAYS: Position = [4000, 4000];
const OUTSIDE_REGION: Position = [6000, 0];

const regionTiles = createRegionTiles(
  [createWay({}, [0, 0], ON_PATH), createWay({ sac_scale: "alpine_hiking" }, ON_PATH, ON_ALPINE_PATH)],
  getBounds([-5000, -5000], [5000, 5000]),
);

function createService({ routerUrl = FAKE_ROUTER_URL, isRoutable = true, readTile = regionTiles.readTile } = {}) {
  const [store, clock, network] = [createStore(), createFakeClock(0), createFakeNetwork()];
  store.set(settingsAtom, { ...DEFAULT_SETTINGS, routerUrl });
  store.set(installedRegionsAtom, [{ ...describeRegion(regionTiles, 0), isRoutable }]);
  const routing = createRoutingService(
    { store, clock, network, scheduler: createScheduler(clock) },
    { regions: { readStoredTile: (_region, address) => readTile(address) } },
  );
  const confirmServerUse = jest.fn(async () => true);
  const requestRoute = (to: Position, mode: "walk" | "drive" = "walk", signal?: AbortSignal) =>
    routing.route(getCoordinates([0, 0]), getCoordinates(to), mode, "en", { signal, confirmServerUse });
  return { network, server: startFakeValhallaServer(network), routing, requestRoute, confirmServerUse };
}

it("routes a walk inside a region without a request", async () => {
  const { requestRoute, network } = createService();

  expectLengthM(await requestRoute(ON_PATH), 400);
  expect(network.requests).toEqual([]);
});

describe("the server", () => {
  it.each<[string, Position, "walk" | "drive"]>([
    ["a drive", ON_PATH, "drive"],
    ["a walk that leaves the region", OUTSIDE_REGION, "walk"],
    ["a walk for which the region has no way", FAR_FROM_WAYS, "walk"],
  ])("routes %s", async (_description, to, mode) => {
    const { requestRoute, server } = createService();

    await requestRoute(to, mode);

    expect(server.routeRequests).toHaveLength(1);
  });

  it("routes a walk in a region that was built with another profile", async () => {
    const { requestRoute, server } = createService({ isRoutable: false });

    await requestRoute(ON_PATH);

    expect(server.routeRequests).toHaveLength(1);
  });

  it("receives no request from a region that is not routable when its use is declined", async () => {
    const { requestRoute, network, confirmServerUse } = createService({ isRoutable: false });
    confirmServerUse.mockResolvedValue(false);

    await expect(requestRoute(ON_PATH)).rejects.toMatchObject({ failure: "noRoute" });
    expect(network.requests).toEqual([]);
  });

  it("receives no request for a walk that is too difficult", async () => {
    const { requestRoute, network } = createService();

    await expect(requestRoute(ON_ALPINE_PATH)).rejects.toMatchObject({ failure: "tooDifficult" });
    expect(network.requests).toEqual([]);
  });

  it("receives no request for a cancelled walk", async () => {
    const { requestRoute, network } = createService();

    await expect(requestRoute(ON_PATH, "walk", AbortSignal.abort())).rejects.toMatchObject({ name: "AbortError" });
    expect(network.requests).toEqual([]);
  });
});

it.each([
  [190, 0],
  [210, 1],
])("a walk that ends %i m from the nearest way asks %i times about the server", async (distanceM, expectedCount) => {
  const { requestRoute, confirmServerUse } = createService();

  await requestRoute([400 + distanceM, 0]);

  expect(confirmServerUse).toHaveBeenCalledTimes(expectedCount);
});

describe("a walk that ends 1.5 km from the region's nearest way", () => {
  const ON_BLANK_GROUND: Position = [1900, 0];

  it("is routed by the server once that is confirmed", async () => {
    const { steps } = await createService().requestRoute(ON_BLANK_GROUND);

    expect(steps.at(-1)?.isOffPath).toBe(false);
  });

  it("is routed by the server when that way is too difficult", async () => {
    expect(await createService().requestRoute([400, 1900])).toMatchObject({ isFromServer: true });
  });

  it("makes no request when the server's use is declined", async () => {
    const { requestRoute, network, confirmServerUse } = createService();
    confirmServerUse.mockResolvedValue(false);

    await requestRoute(ON_BLANK_GROUND);

    expect(network.requests).toEqual([]);
  });

  it("keeps the device's route when the server's use is declined", async () => {
    const { requestRoute, confirmServerUse } = createService();
    confirmServerUse.mockResolvedValue(false);

    expectLengthM(await requestRoute(ON_BLANK_GROUND), 1900);
  });

  it("makes no request by default", async () => {
    const { routing, network } = createService();

    await routing.route(getCoordinates([0, 0]), getCoordinates(ON_BLANK_GROUND), "walk", "en");

    expect(network.requests).toEqual([]);
  });

  it("asks nothing when no server is set", async () => {
    const { requestRoute, confirmServerUse } = createService({ routerUrl: "" });

    await requestRoute(ON_BLANK_GROUND);

    expect(confirmServerUse).not.toHaveBeenCalled();
  });

  it("asks nothing in airplane mode", async () => {
    const { requestRoute, network, confirmServerUse } = createService();
    network.setOnline(false);

    await requestRoute(ON_BLANK_GROUND);

    expect(confirmServerUse).not.toHaveBeenCalled();
  });

  it.each(["refuse", "noRoute"] as const)(
    "keeps the device's route when the server's behaviour is %s",
    async (behaviour) => {
      const { requestRoute, server } = createService();
      server.behaviour = behaviour;

      expect((await requestRoute(ON_BLANK_GROUND)).steps.at(-1)?.isOffPath).toBe(true);
    },
  );
});

it("stays too difficult when the server's route would leave the paths before the difficult one", async () => {
  const { requestRoute, server } = createService();
  server.createPolyline = () => [getCoordinates([0, 0]), getCoordinates(ON_PATH)];

  await expect(requestRoute([400, 700])).rejects.toMatchObject({ failure: "tooDifficult" });
  expect(server.routeRequests).toHaveLength(1);
});

it("stays too difficult when the server improves only the start of the walk", async () => {
  const { routing, server, confirmServerUse } = createService();
  const from = getCoordinates([-1500, 0]);
  server.createPolyline = () => [from, getCoordinates(ON_PATH)];

  const route = routing.route(from, getCoordinates(ON_ALPINE_PATH), "walk", "en", { confirmServerUse });

  await expect(route).rejects.toMatchObject({ failure: "tooDifficult" });
  expect(server.routeRequests).toHaveLength(1);
});

it("reports an unreachable server for a walk that the device cannot route", async () => {
  const { requestRoute, server } = createService();
  server.behaviour = "refuse";

  await expect(requestRoute(FAR_FROM_WAYS)).rejects.toMatchObject({ failure: "noConnection" });
});

describe("in airplane mode", () => {
  it.each([
    [OUTSIDE_REGION, "noConnection"],
    [FAR_FROM_WAYS, "noRoute"],
  ])("a walk to %j fails as %s", async (to, failure) => {
    const { requestRoute, network } = createService();
    network.setOnline(false);

    await expect(requestRoute(to)).rejects.toMatchObject({ failure });
  });

  it("a walk across the installed Helsinki region follows named streets", async () => {
    const app = await launchApp();
    await installRegionFile(app);
    app.adapters.network.setOnline(false);
    const [station, marketSquare] = [
      { lat: 60.1708, lon: 24.9414 },
      { lat: 60.1676, lon: 24.952 },
    ];

    const route = await app.runtime.routing.route(station, marketSquare, "walk", "en");

    expect(route.steps.map(({ name }) => name)).toContain("Kaivokatu");
  });
});

it("reports a missing address for a walk outside the regions", async () => {
  const { requestRoute } = createService({ routerUrl: "" });

  await expect(requestRoute(OUTSIDE_REGION)).rejects.toMatchObject({ failure: "notConfigured" });
});

describe("a damaged tile", () => {
  const options = { routerUrl: "", readTile: async () => new Uint8Array(40).fill(0x1f) };

  beforeEach(() => void jest.spyOn(console, "warn").mockImplementation());

  it("is reported as noRoute", async () => {
    await expect(createService(options).requestRoute(ON_PATH)).rejects.toMatchObject({ failure: "noRoute" });
  });

  it("is logged once", async () => {
    await Promise.allSettled([createService(options).requestRoute(ON_PATH)]);

    expect(console.warn).toHaveBeenCalledTimes(1);
  });
});

import { guidancePlanAtom, rerouteStateAtom, routeRequestAtom } from "@/atoms/navigation-atoms";
import { FAKE_ROUTER_URL, type FakeValhallaServer, startFakeValhallaServer } from "@dev/routing/fake-valhalla-server";
import { launchApp, type SimulatedApp } from "@dev/simulation/simulated-app";
import { BLANK_CORNER, getRegions, installRegionWithBlankCorner } from "@test/region-fixtures";

const SOUTH_WEST_DEG = 225;

let app: SimulatedApp;
let server: FakeValhallaServer;
let hasStarted: Promise<boolean>;
let answerPrompt: (isAllowed: boolean) => void;

const getPlan = () => app.runtime.store.get(guidancePlanAtom);
const leaveRoute = () => app.walkStraight(150, SOUTH_WEST_DEG);

function waitForPrompt({ runtime: { store } }: SimulatedApp): Promise<typeof answerPrompt> {
  return new Promise((resolve) => {
    store.sub(routeRequestAtom, () => {
      const request = store.get(routeRequestAtom);
      if (request.state === "confirmingServerUse") resolve(request.onAnswer);
    });
  });
}

async function startWithAnswer(isAllowed: boolean): Promise<void> {
  answerPrompt(isAllowed);
  await hasStarted;
}

beforeEach(async () => {
  app = await launchApp({ settings: { routerUrl: FAKE_ROUTER_URL } });
  server = startFakeValhallaServer(app.adapters.network);
  await installRegionWithBlankCorner(app);
  const prompt = waitForPrompt(app);
  hasStarted = app.runtime.navigation.startRoute(BLANK_CORNER);
  await app.advanceTime(1000);
  answerPrompt = await prompt;
});

describe("when the server's use is declined", () => {
  beforeEach(() => startWithAnswer(false));

  it("guidance follows the device's route", () => {
    expect(getPlan()?.steps.at(-1)?.isOffPath).toBe(true);
  });

  it("a reroute makes no request", async () => {
    const firstPlan = getPlan();

    await leaveRoute();

    expect(getPlan()).not.toBe(firstPlan);
    expect(server.routeRequests).toEqual([]);
  });

  it("a reroute makes no request outside every region", async () => {
    for (const { id } of getRegions(app)) await app.runtime.regions.deleteRegion(id);

    await leaveRoute();

    expect(app.runtime.store.get(rerouteStateAtom)).toBe("failed");
    expect(server.routeRequests).toEqual([]);
  });
});

describe("when the server's use is allowed", () => {
  beforeEach(() => startWithAnswer(true));

  it("guidance follows the server's route", () => {
    expect(getPlan()).toMatchObject({ isFromServer: true });
  });

  it("a reroute uses the server", async () => {
    await leaveRoute();

    expect(server.routeRequests.length).toBeGreaterThan(1);
  });

  it("a reroute uses the server after a relaunch", async () => {
    app = await app.relaunchApp();
    server = startFakeValhallaServer(app.adapters.network);

    await leaveRoute();

    expect(server.routeRequests).not.toEqual([]);
  });
});

it("starts nothing when the prompt is cancelled", async () => {
  app.runtime.navigation.cancelStart();

  expect(await hasStarted).toBe(false);
});

it("clears the route request when the prompt is cancelled", async () => {
  app.runtime.navigation.cancelStart();
  await hasStarted;

  expect(app.runtime.store.get(routeRequestAtom)).toEqual({ state: "none" });
});

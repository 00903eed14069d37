import { cumsum } from "d3-array";
import { directionsAtom, guidanceAtom, rerouteStateAtom } from "@/atoms/navigation-atoms";
import { isDarkAt } from "@/domain/daylight/daylight";
import { offsetCoordinates } from "@/domain/geo/coordinates";
import { interpolateVertex } from "@/domain/geo/line";
import type { NavState } from "@/domain/navigation/nav-state";
import type { Route, Step } from "@/domain/routing/route";
import type { Language } from "@/domain/settings/language";
import { HOUR_MS } from "@/domain/units/durations";
import { addInstructions } from "@/services/routing/build-route";
import type { Scenario } from "@dev/browser/feature-preview";
import type { FakeValhallaServer } from "@dev/routing/fake-valhalla-server";
import type { SimulatedApp } from "@dev/simulation/simulated-app";
import { applyDrift } from "@dev/simulation/walker";
import { SAMPLE_TRACE_ID } from "@dev/traces/sample-traces";
import { LIBRARY, NATIONAL_PARK } from "./sample-destinations";
import { parsePath } from "./simulate-guidance";
import { followGuidance, startGuidance, startGuidanceAlong } from "./start-guidance";

const MAX_WALK_SEC = 3600;
const MIN_SHOWN_PROGRESS_M = 150;
const SHOWN_TURN_DISTANCE_M = 80;

export async function walkUntil(app: SimulatedApp, isReached: (navState: NavState) => boolean): Promise<void> {
  for (let elapsedSec = 0; elapsedSec < MAX_WALK_SEC; elapsedSec += 1) {
    const guidance = app.runtime.store.get(guidanceAtom);
    if (guidance && isReached(guidance.navState)) return;
    await app.advanceTime(1000);
  }
  throw new Error(`isReached was still false after ${MAX_WALK_SEC} s`);
}

export async function walkTowardsTurn(app: SimulatedApp): Promise<void> {
  await startGuidance(app, LIBRARY);
  await walkUntil(
    app,
    ({ progressM, distToStepM }) =>
      progressM > MIN_SHOWN_PROGRESS_M && Math.abs(distToStepM - SHOWN_TURN_DISTANCE_M) < 2,
  );
}

/** A stage that drives off along `path`. A walk would be routed in the sample region instead. */
export function createRouteStartStage(path: string) {
  return async (app: SimulatedApp) => {
    const polyline = parsePath(path, app.walker.position);
    app.walker.path = [];
    await app.runtime.settings.updateSettings({ travelMode: "drive" });
    await startGuidanceAlong(app, polyline, polyline.at(-1) ?? LIBRARY);
  };
}

/** The destination is outside the sample region, so the server routes the walk. Its path ends 500 m short. */
export async function walkBeyondLastPath(app: SimulatedApp): Promise<void> {
  const getPointSouth = (distanceM: number) => offsetCoordinates(app.walker.position, distanceM, 180);
  app.walker.path = [];
  await startGuidanceAlong(app, [getPointSouth(0), getPointSouth(100)], getPointSouth(600));
  await walkUntil(app, ({ progressM }) => progressM > 120);
}

export async function leaveRoute(app: SimulatedApp): Promise<void> {
  app.walker.driftM = 60;
  await walkUntil(app, ({ state }) => state === "offRoute");
}

/** A stage that turns an off-route walker until the route is `arrowDeg` to the right. */
export function turnFromRoute(arrowDeg: number) {
  return async (app: SimulatedApp) => {
    const directions = app.runtime.store.get(directionsAtom);
    if (directions?.kind !== "offRoute") throw new Error(`kind must be offRoute, received ${directions?.kind}`);
    applyDrift(app.walker);
    app.walker.path = [offsetCoordinates(app.walker.position, 100, directions.bearingDeg - arrowDeg)];
    await app.advanceTime(2000);
  };
}

/** Runs `stages` in order, then shows the Guidance screen. */
export function createGuidanceScenario(
  stages: ((app: SimulatedApp) => Promise<unknown>)[],
  changes: Scenario = {},
): Scenario {
  async function runStages(app: SimulatedApp): Promise<void> {
    for (const runStage of stages) await runStage(app);
  }
  return { tab: "Navigate", screen: { name: "Guidance" }, prepare: runStages, ...changes };
}

export async function requestReroute(app: SimulatedApp, behaviour: FakeValhallaServer["behaviour"]): Promise<void> {
  const server = await startGuidance(app, NATIONAL_PARK);
  await app.advanceTime(60_000);
  server.behaviour = behaviour;
  await leaveRoute(app);
  await walkUntil(app, () => app.runtime.store.get(rerouteStateAtom) !== "none");
}

/** A stage that gives routes what the sample region lacks, such as a mountain path or a roundabout. */
export function editRoutes(editRoute: (route: Route, language: Language) => Route) {
  return async ({ runtime: { routing } }: SimulatedApp) => {
    const { route } = routing;
    routing.route = async (from, to, mode, language) => editRoute(await route(from, to, mode, language), language);
  };
}

/** Changes the step on which `walkTowardsTurn` ends. */
export function editShownStep(changes: Partial<Step>) {
  return editRoutes((route, language) => {
    const stepEndsM = cumsum(route.steps, ({ distanceM }) => distanceM);
    const shownIndex = stepEndsM.findIndex((endM) => endM > MIN_SHOWN_PROGRESS_M + SHOWN_TURN_DISTANCE_M);
    const steps = route.steps.map((step, index) => (index === shownIndex ? { ...step, ...changes } : step));
    return { ...route, steps: addInstructions(steps, language, null) };
  });
}

export async function loseSignal(app: SimulatedApp): Promise<void> {
  app.walker.hasSignal = false;
  await app.advanceTime(11_000);
}

export async function disableLocationServices(app: SimulatedApp): Promise<void> {
  app.adapters.locationProvider.setAccess({ areServicesEnabled: false });
  await app.advanceTime(15_000);
}

export async function waitForDarkness({ adapters: { clock } }: SimulatedApp): Promise<void> {
  while (!isDarkAt(LIBRARY, clock.getTimeMs())) clock.shiftWallClock(HOUR_MS);
}

export async function startTrace(app: SimulatedApp): Promise<void> {
  await app.runtime.navigation.followTrace(SAMPLE_TRACE_ID, "forward");
}

export async function joinTrace(app: SimulatedApp): Promise<void> {
  app.walker.position = interpolateVertex(app.runtime.store.get(guidanceAtom)?.plan.vertices ?? [], 1000);
  app.walker.path = [];
  await app.advanceTime(10_000);
  followGuidance(app);
  await app.advanceTime(120_000);
}

export async function turnBack(app: SimulatedApp): Promise<void> {
  const guidance = app.runtime.store.get(guidanceAtom);
  app.walker.path =
    guidance?.plan.vertices.filter(({ progressM }) => progressM < guidance.navState.progressM).reverse() ?? [];
  await walkUntil(app, ({ direction }) => direction.isWrongWay);
  // Continues to a straight street, where the arrow points backwards.
  await app.advanceTime(85_000);
}

export async function standStill(app: SimulatedApp): Promise<void> {
  app.walker.path = [];
  await app.advanceTime(3000);
}

export async function standWithCompass(app: SimulatedApp): Promise<void> {
  await Promise.all([app.runtime.navigation.startStraightLine(LIBRARY), app.advanceTime(30_000)]);
  app.walker.courseDeg = 275;
  await standStill(app);
}

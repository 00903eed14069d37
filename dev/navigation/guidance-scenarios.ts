import { cumsum } from "d3-array";
import { guidanceAtom, rerouteStateAtom } from "@/atoms/navigation-atoms";
import { isDarkAt } from "@/domain/daylight/daylight";
import { interpolateVertex } from "@/domain/geo/line";
import type { NavState } from "@/domain/navigation/nav-state";
import type { Route, Step } from "@/domain/routing/route";
import type { Language } from "@/domain/settings/language";
import { HOUR_MS } from "@/domain/units/durations";
import { addInstructions } from "@/services/routing/build-route";
import type { Scenario } from "@dev/browser/feature-preview";
import { PAN_MAP } from "@dev/map/pan-map";
import type { FakeValhallaServer } from "@dev/routing/fake-valhalla-server";
import type { SimulatedApp } from "@dev/simulation/simulated-app";
import { SAMPLE_TRACE_ID } from "@dev/traces/sample-traces";
import { LIBRARY, NATIONAL_PARK } from "./sample-destinations";
import { followGuidance, startGuidance } from "./start-guidance";

const MAX_WALK_SEC = 3600;
const MIN_SHOWN_PROGRESS_M = 150;
const SHOWN_TURN_DISTANCE_M = 80;

async function walkUntil(app: SimulatedApp, isReached: (navState: NavState) => boolean): Promise<void> {
  for (let elapsedSec = 0; elapsedSec < MAX_WALK_SEC; elapsedSec += 1) {
    const guidance = app.runtime.store.get(guidanceAtom);
    if (guidance && isReached(guidance.navState)) return;
    await app.advanceTime(1000);
  }
  throw new Error(`isReached was still false after ${MAX_WALK_SEC} s`);
}

async function walkTowardsTurn(app: SimulatedApp): Promise<void> {
  await startGuidance(app, LIBRARY);
  await walkUntil(
    app,
    ({ progressM, distToStepM }) =>
      progressM > MIN_SHOWN_PROGRESS_M && Math.abs(distToStepM - SHOWN_TURN_DISTANCE_M) < 2,
  );
}

async function leaveRoute(app: SimulatedApp): Promise<void> {
  app.walker.driftM = 60;
  await walkUntil(app, ({ state }) => state === "offRoute");
}

/** Runs `stages` in order, then shows the Guidance screen. */
function createScenario(stages: ((app: SimulatedApp) => Promise<unknown>)[], changes: Scenario = {}): Scenario {
  async function runStages(app: SimulatedApp): Promise<void> {
    for (const runStage of stages) await runStage(app);
  }
  return { tab: "Navigate", screen: { name: "Guidance" }, prepare: runStages, ...changes };
}

async function requestReroute(app: SimulatedApp, behaviour: FakeValhallaServer["behaviour"]): Promise<void> {
  const server = await startGuidance(app, NATIONAL_PARK);
  await app.advanceTime(60_000);
  server.behaviour = behaviour;
  await leaveRoute(app);
  await walkUntil(app, () => app.runtime.store.get(rerouteStateAtom) !== "none");
}

/** A stage that gives routes what the sample region lacks, such as a mountain path or a roundabout. */
function editRoutes(editRoute: (route: Route, language: Language) => Route) {
  return async ({ runtime: { routing } }: SimulatedApp) => {
    const { route } = routing;
    routing.route = async (from, to, mode, language) => editRoute(await route(from, to, mode, language), language);
  };
}

/** Changes the step on which `walkTowardsTurn` ends. */
function editShownStep(changes: Partial<Step>) {
  return editRoutes((route, language) => {
    const stepEndsM = cumsum(route.steps, ({ distanceM }) => distanceM);
    const shownIndex = stepEndsM.findIndex((endM) => endM > MIN_SHOWN_PROGRESS_M + SHOWN_TURN_DISTANCE_M);
    const steps = route.steps.map((step, index) => (index === shownIndex ? { ...step, ...changes } : step));
    return { ...route, steps: addInstructions(steps, language, null) };
  });
}

async function loseSignal(app: SimulatedApp): Promise<void> {
  app.walker.hasSignal = false;
  await app.advanceTime(11_000);
}

async function disableLocationServices(app: SimulatedApp): Promise<void> {
  app.adapters.locationProvider.setAccess({ areServicesEnabled: false });
  await app.advanceTime(15_000);
}

async function waitForDarkness({ adapters: { clock } }: SimulatedApp): Promise<void> {
  while (!isDarkAt(LIBRARY, clock.getTimeMs())) clock.shiftWallClock(HOUR_MS);
}

async function startTrace(app: SimulatedApp): Promise<void> {
  await app.runtime.navigation.followTrace(SAMPLE_TRACE_ID, "forward");
}

async function joinTrace(app: SimulatedApp): Promise<void> {
  app.walker.position = interpolateVertex(app.runtime.store.get(guidanceAtom)?.plan.vertices ?? [], 1000);
  app.walker.path = [];
  await app.advanceTime(10_000);
  followGuidance(app);
  await app.advanceTime(120_000);
}

async function turnBack(app: SimulatedApp): Promise<void> {
  const guidance = app.runtime.store.get(guidanceAtom);
  app.walker.path =
    guidance?.plan.vertices.filter(({ progressM }) => progressM < guidance.navState.progressM).reverse() ?? [];
  await walkUntil(app, ({ direction }) => direction.isWrongWay);
  // Continues to a straight street, where the arrow points backwards.
  await app.advanceTime(85_000);
}

async function standWithCompass(app: SimulatedApp): Promise<void> {
  await Promise.all([app.runtime.navigation.startStraightLine(LIBRARY), app.advanceTime(30_000)]);
  app.walker.path = [];
  app.walker.courseDeg = 275;
  await app.advanceTime(3000);
}

function createManeuverScenario(maneuver: Step["maneuver"]): Scenario {
  return createScenario([editShownStep({ maneuver }), walkTowardsTurn]);
}

const NOT_JOINED = createScenario([startTrace, (app) => app.advanceTime(10_000)], {
  configure: ({ walker }) => (walker.position = { lat: 60.1785, lon: 24.9505 }),
});

const FOREGROUND_ONLY = createScenario([walkTowardsTurn], {
  configure: ({ adapters }) =>
    adapters.locationProvider.setAccess({ permission: "foreground", canRequestBackground: true }),
});

export const GUIDANCE_SCENARIOS = {
  "guidance-turn": createScenario([walkTowardsTurn]),
  "guidance-steps": createScenario([walkTowardsTurn], {
    interactions: [{ optionalTestId: "open-steps" }],
  }),
  "guidance-overview": createScenario([walkTowardsTurn], { interactions: ["toggle-overview", "toggle-voice"] }),
  "guidance-minimised": createScenario([walkTowardsTurn], { screen: undefined }),
  "guidance-minimised-no-fix": createScenario([walkTowardsTurn, loseSignal], { screen: undefined }),
  "guidance-minimised-wrong-way": createScenario([startTrace, joinTrace, turnBack], { screen: undefined }),
  "guidance-minimised-not-joined": { ...NOT_JOINED, screen: undefined },
  "guidance-panned": createScenario([walkTowardsTurn], { interactions: [PAN_MAP], isClockStopped: true }),
  "guidance-off-route": createScenario([walkTowardsTurn, leaveRoute], { isClockStopped: true }),
  "guidance-rerouting": createScenario([(app) => requestReroute(app, "stall")], { isClockStopped: true }),
  "guidance-reroute-failed": createScenario([(app) => requestReroute(app, "refuse")]),
  "guidance-alpine": createScenario([editRoutes((route) => ({ ...route, hardestGrade: 4 })), walkTowardsTurn]),
  "guidance-roundabout": createScenario([
    editShownStep({ maneuver: "roundabout", exitNumber: 3, name: "Kaisaniemenkatu" }),
    walkTowardsTurn,
  ]),
  "guidance-sharp-turn": createManeuverScenario("sharpRight"),
  "guidance-fork": createManeuverScenario("keepRight"),
  "guidance-exit": createManeuverScenario("exitRight"),
  "guidance-u-turn": createManeuverScenario("uTurn"),
  "guidance-merge": createManeuverScenario("merge"),
  "guidance-ferry": createManeuverScenario("ferry"),
  "guidance-stairs": createManeuverScenario("stairs"),
  "guidance-off-path": createScenario([editShownStep({ isOffPath: true }), walkTowardsTurn]),
  "guidance-no-fix": createScenario([walkTowardsTurn, loseSignal]),
  "guidance-access-lost": createScenario([walkTowardsTurn, disableLocationServices]),
  "guidance-last-step": createScenario(
    [(app) => startGuidance(app), (app) => walkUntil(app, ({ remainingM }) => remainingM < 100)],
    { settings: { travelMode: "drive" } },
  ),
  "guidance-arrived": createScenario([walkTowardsTurn, (app) => walkUntil(app, ({ state }) => state === "arrived")]),
  "guidance-trace": createScenario([startTrace, joinTrace]),
  "guidance-wrong-way": createScenario([startTrace, joinTrace, turnBack]),
  "guidance-after-dark": createScenario([waitForDarkness, startTrace, joinTrace]),
  "guidance-not-joined": NOT_JOINED,
  "guidance-straight-line": createScenario([standWithCompass]),
  "guidance-no-compass": createScenario([standWithCompass], {
    configure: ({ adapters }) => (adapters.compass.setHeading = () => undefined),
  }),
  "guidance-foreground-only": FOREGROUND_ONLY,
  "guidance-background-permission": { ...FOREGROUND_ONLY, interactions: ["background-location-action"] },
} satisfies Record<string, Scenario>;

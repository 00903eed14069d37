import type { Scenario } from "@dev/browser/feature-preview";
import { PAN_MAP } from "@dev/map/pan-map";
import {
  createGuidanceScenario,
  disableLocationServices,
  editRoutes,
  joinTrace,
  leaveRoute,
  loseSignal,
  requestReroute,
  standWithCompass,
  createRouteStartStage,
  startTrace,
  turnBack,
  waitForDarkness,
  walkTowardsTurn,
  walkUntil,
} from "./guidance-stages";
import { DISTANT_HUT } from "./sample-destinations";
import { startGuidance } from "./start-guidance";

const NOT_JOINED = createGuidanceScenario([startTrace, (app) => app.advanceTime(10_000)], {
  configure: ({ walker }) => (walker.position = { lat: 60.1785, lon: 24.9505 }),
});

const FOREGROUND_ONLY = createGuidanceScenario([walkTowardsTurn], {
  configure: ({ adapters }) =>
    adapters.locationProvider.setAccess({ permission: "foreground", canRequestBackground: true }),
});

export const GUIDANCE_SCENARIOS = {
  "guidance-turn": createGuidanceScenario([walkTowardsTurn]),
  "guidance-steps": createGuidanceScenario([walkTowardsTurn], {
    interactions: [{ optionalTestId: "open-steps" }],
  }),
  "guidance-overview": createGuidanceScenario([walkTowardsTurn], { interactions: ["toggle-overview", "toggle-voice"] }),
  "guidance-minimised": createGuidanceScenario([walkTowardsTurn], { screen: undefined }),
  "guidance-minimised-no-fix": createGuidanceScenario([walkTowardsTurn, loseSignal], { screen: undefined }),
  "guidance-minimised-wrong-way": createGuidanceScenario([startTrace, joinTrace, turnBack], { screen: undefined }),
  "guidance-minimised-not-joined": { ...NOT_JOINED, screen: undefined },
  "guidance-panned": createGuidanceScenario([walkTowardsTurn], { interactions: [PAN_MAP], isClockStopped: true }),
  "guidance-off-route": createGuidanceScenario([walkTowardsTurn, leaveRoute], { isClockStopped: true }),
  "guidance-rerouting": createGuidanceScenario([(app) => requestReroute(app, "stall")], { isClockStopped: true }),
  "guidance-reroute-failed": createGuidanceScenario([(app) => requestReroute(app, "refuse")]),
  "guidance-starts-behind": createGuidanceScenario([
    createRouteStartStage("0,0 0,200 200,200"),
    (app) => app.walkStraight(20, 180),
  ]),
  "guidance-start-turn": createGuidanceScenario([
    createRouteStartStage("0,0 0,15 200,15 200,200"),
    (app) => app.walkStraight(4),
  ]),
  "guidance-join-turn": createGuidanceScenario([
    createRouteStartStage("0,60 -200,60 -200,200"),
    (app) => app.walkStraight(40),
  ]),
  "guidance-alpine": createGuidanceScenario([editRoutes((route) => ({ ...route, hardestGrade: 4 })), walkTowardsTurn]),
  "guidance-no-fix": createGuidanceScenario([walkTowardsTurn, loseSignal]),
  "guidance-access-lost": createGuidanceScenario([walkTowardsTurn, disableLocationServices]),
  "guidance-last-step": createGuidanceScenario(
    [(app) => startGuidance(app), (app) => walkUntil(app, ({ remainingM }) => remainingM < 100)],
    { settings: { travelMode: "drive" } },
  ),
  "guidance-arrived": createGuidanceScenario([
    walkTowardsTurn,
    (app) => walkUntil(app, ({ state }) => state === "arrived"),
  ]),
  "guidance-trace": createGuidanceScenario([startTrace, joinTrace]),
  "guidance-wrong-way": createGuidanceScenario([startTrace, joinTrace, turnBack]),
  "guidance-after-dark": createGuidanceScenario([waitForDarkness, startTrace, joinTrace]),
  "guidance-arrival-day": createGuidanceScenario([
    (app) => Promise.all([app.runtime.navigation.startStraightLine(DISTANT_HUT), app.advanceTime(3000)]),
  ]),
  "guidance-not-joined": NOT_JOINED,
  "guidance-straight-line": createGuidanceScenario([standWithCompass]),
  "guidance-no-compass": createGuidanceScenario([standWithCompass], {
    configure: ({ adapters }) => (adapters.compass.setHeading = () => undefined),
  }),
  "guidance-foreground-only": FOREGROUND_ONLY,
  "guidance-background-permission": { ...FOREGROUND_ONLY, interactions: ["background-location-action"] },
} satisfies Record<string, Scenario>;

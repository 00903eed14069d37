import type { Maneuver, Step } from "@/domain/routing/route";
import { createScenarios } from "@dev/browser/create-scenarios";
import type { Scenario } from "@dev/browser/feature-preview";
import {
  createGuidanceScenario,
  editRoutes,
  editShownStep,
  joinTrace,
  leaveRoute,
  standStill,
  startTrace,
  turnFromRoute,
  walkBeyondLastPath,
  walkTowardsTurn,
} from "./guidance-stages";

/** A typical change of direction for each maneuver. */
export const MANEUVER_BEARINGS_DEG: Record<Exclude<Maneuver, "arrive">, number> = {
  continue: 0,
  slightLeft: -35,
  left: -90,
  sharpLeft: -140,
  slightRight: 35,
  right: 90,
  sharpRight: 140,
  uTurn: -175,
  keepLeft: -15,
  keepRight: 15,
  exitLeft: -25,
  exitRight: 25,
  merge: -10,
  roundabout: -90,
  ferry: 0,
  stairs: 0,
  leavePath: 60,
};

/** Steps that are worded differently from their maneuver alone. */
const STEP_VARIANTS: Record<string, Partial<Step>> = {
  continueNamed: { maneuver: "continue", maneuverBearingDeg: 0, name: "Kaisaniemenkatu" },
  ferryNamed: { maneuver: "ferry", name: "Kauppatori–Suomenlinna" },
  stairsLeft: { maneuver: "stairs", maneuverBearingDeg: -90, name: null },
  stairsRight: { maneuver: "stairs", maneuverBearingDeg: 90, name: null },
  roundaboutOrdinal: { maneuver: "roundabout", exitNumber: 3, name: "Kaisaniemenkatu" },
  roundaboutNumbered: { maneuver: "roundabout", exitNumber: 7, name: null },
  offPath: { isOffPath: true, name: null },
  offPathNamed: { isOffPath: true, name: "Kaisaniemenkatu" },
};

const CORRECTIVE_TURNS_DEG = { ahead: 0, left: -90, right: 90, around: 180 };

export function createStepScenario(changes: Partial<Step>): Scenario {
  return createGuidanceScenario([editShownStep(changes), walkTowardsTurn]);
}

export function createManeuverScenario(maneuver: Maneuver, maneuverBearingDeg: number): Scenario {
  return createStepScenario({ maneuver, maneuverBearingDeg, name: null });
}

export const INSTRUCTION_SCENARIOS = {
  ...createScenarios("instruction", MANEUVER_BEARINGS_DEG, createManeuverScenario),
  ...createScenarios("instruction", STEP_VARIANTS, (_name, changes) => createStepScenario(changes)),
  ...createScenarios("instruction-corrective", CORRECTIVE_TURNS_DEG, (_name, arrowDeg) =>
    createGuidanceScenario([startTrace, joinTrace, leaveRoute, turnFromRoute(arrowDeg)], { isClockStopped: true }),
  ),
  "instruction-corrective-cardinal": createGuidanceScenario([startTrace, joinTrace, leaveRoute, standStill], {
    configure: ({ adapters }) => (adapters.compass.setHeading = () => undefined),
  }),
  "instruction-same-way": createGuidanceScenario([
    editRoutes((route) => ({ ...route, steps: route.steps.map((step) => ({ ...step, name: "Rantareitti" })) })),
    editShownStep({ maneuver: "right" }),
    walkTowardsTurn,
  ]),
  "instruction-off-path-to-destination": createGuidanceScenario([walkBeyondLastPath]),
  "instruction-off-path-steps": {
    ...createStepScenario({ isOffPath: true }),
    interactions: [{ optionalTestId: "open-steps" }],
  },
};

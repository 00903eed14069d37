import type { Coordinates } from "@/domain/geo/coordinates";
import {
  createGreatCircleVertices,
  createVertices,
  getVertex,
  type LineVertex,
  MAX_PLANAR_DISTANCE_M,
} from "@/domain/geo/line";
import type { Route, Step } from "@/domain/routing/route";
import type { Settings } from "@/domain/settings/settings";
import type { Destination } from "./destination";
import { createLineIndex, type LineIndex } from "./line-index";

/** A user within this distance of the line is on it. */
export const OFF_ROUTE_DISTANCE_M = 40;

/** A fix that is within `hAccM` of the line may still be on it. */
export function getOffRouteDistanceM(hAccM: number): number {
  return Math.max(OFF_ROUTE_DISTANCE_M, hAccM);
}

/** A step without a maneuver. Traces and straight lines have no known junctions, so they have no turns. */
export type Leg = Pick<Step, "endIndex" | "isOffPath">;

type RouteDetails = Omit<Route, "polyline" | "totalM" | "fetchedAt">;

export type PlanDetails = { destination: Destination; travelMode: Settings["travelMode"] } & (
  ({ kind: "route" } & RouteDetails) | { kind: "trace" | "straightLine"; steps: Leg[]; isLoop?: boolean }
);

/** What is being followed. It never changes: a reroute makes a new plan. */
export type GuidancePlan = PlanDetails & { vertices: LineVertex[]; lineIndex: LineIndex };

/**
 * Matching and the map treat a segment as straight on a plane, which a long great circle is not. Off-path steps stay
 * whole, because they have no line to keep to.
 */
function subdivideLongSegments<Details extends PlanDetails>(details: Details, vertices: readonly LineVertex[]) {
  const subdividedVertices = vertices.slice(0, 1);
  let index = 1;
  const steps = details.steps.map((step) => {
    for (; index <= step.endIndex; index += 1) {
      const start = getVertex(vertices, index - 1);
      const end = getVertex(vertices, index);
      const isLong = end.progressM - start.progressM > MAX_PLANAR_DISTANCE_M;
      if (isLong && !step.isOffPath) subdividedVertices.push(...createGreatCircleVertices(start, end));
      subdividedVertices.push(end);
    }
    return { ...step, endIndex: subdividedVertices.length - 1 };
  });
  return { ...details, steps, vertices: subdividedVertices.concat(vertices.slice(index)) };
}

export function createPlan(details: PlanDetails, vertices: readonly LineVertex[]): GuidancePlan {
  const plan = subdivideLongSegments(details, vertices);
  return { ...plan, lineIndex: createLineIndex(plan.vertices) };
}

export function createRoutePlan(
  { polyline, totalM, fetchedAt, ...routeDetails }: Route,
  destination: Destination,
  travelMode: Settings["travelMode"],
): GuidancePlan {
  // A route between identical points can consist of that one point.
  const vertices = createVertices(polyline.length > 1 ? polyline : [destination, destination]);
  return createPlan({ kind: "route", destination, travelMode, ...routeDetails }, vertices);
}

export function createStraightLinePlan(
  origin: Coordinates,
  destination: Destination,
  travelMode: Settings["travelMode"],
): GuidancePlan {
  const steps = [{ endIndex: 1, isOffPath: true }];
  return createPlan({ kind: "straightLine", destination, travelMode, steps }, createVertices([origin, destination]));
}

/** The step's maneuver, or null when `plan` has no turns or no such step. */
export function findTurn(plan: GuidancePlan, stepIndex: number): Step | null {
  return plan.kind === "route" ? (plan.steps[stepIndex] ?? null) : null;
}

/** The turn from an off-path step onto the path, or null when the step has none. */
export function findJoinTurn(plan: GuidancePlan, stepIndex: number): Step | null {
  const turn = findTurn(plan, stepIndex);
  return turn?.isOffPath && turn.maneuver !== "arrive" ? turn : null;
}

export function isOffPathStep(plan: GuidancePlan, stepIndex: number): boolean {
  return plan.steps[stepIndex]?.isOffPath ?? false;
}

export function getStepStart(plan: GuidancePlan, stepIndex: number): LineVertex {
  return getVertex(plan.vertices, plan.steps[stepIndex - 1]?.endIndex ?? 0);
}

export function getStepEnd(plan: GuidancePlan, stepIndex: number): LineVertex {
  return getStepStart(plan, stepIndex + 1);
}

/** The parts of the plan's line that are off the paths, or else those that are on them. */
export function listSections({ steps, vertices }: GuidancePlan, { isOffPath }: Pick<Leg, "isOffPath">): LineVertex[][] {
  const lastSteps = steps.filter((step, index) => step.isOffPath !== steps[index + 1]?.isOffPath);
  return lastSteps.flatMap((step, index) =>
    step.isOffPath === isOffPath ? [vertices.slice(lastSteps[index - 1]?.endIndex ?? 0, step.endIndex + 1)] : [],
  );
}

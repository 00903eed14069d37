import { normalizeSignedAngleDeg } from "@/domain/geo/angles";
import { type Coordinates, getBearingDeg, getDistanceM } from "@/domain/geo/coordinates";
import { KMH_PER_MPS } from "@/domain/units/units";
import type { RawRoute } from "../raw-route";
import type { Route, Step, Turn } from "../route";
import { classifyTurn, DIRECTION_SAMPLE_M } from "./classify-turn";
import { condenseManeuvers, findStartName, LANDMARK_MANEUVERS, MIN_LEG_M } from "./condense-maneuvers";
import { type MeasuredLine, measureLine } from "./measured-line";

/** Below the 40 m at which guidance reports off route, and above the gap between a door and its street. */
const MIN_START_LEG_M = 30;
const OFF_PATH_SPEED_MPS = 3 / KMH_PER_MPS;

/** A destination closer than this to the last point adds no segment, whose direction would be arbitrary. */
const MIN_SEGMENT_M = 1;

export type StepWithoutText = Omit<Step, "instruction">;
export type RouteWithoutText = Omit<Route, "steps" | "startTurn" | "fetchedAt"> & {
  steps: StepWithoutText[];
  startTurn: Omit<Turn, "instruction"> | null;
};

/** The end of a step, located on the raw polyline. */
interface StepEnd extends Omit<Turn, "instruction" | "distanceM"> {
  index: number;
  offsetM: number;
  elapsedMs: number;
}

const DEFAULT_STEP_END = {
  name: null,
  exitNumber: null,
  roundaboutLengthM: 0,
  maneuverBearingDeg: 0,
  isOffPath: false,
};

const getOffPathTimeMs = (lengthM: number) => (lengthM / OFF_PATH_SPEED_MPS) * 1000;

/** `closeTurn` follows within `MIN_LEG_M`, so the two become one, like any other close maneuvers. */
function describeJoin(
  line: MeasuredLine,
  offPathBearingDeg: number,
  name: string | null,
  closeTurn?: StepEnd,
): StepEnd {
  const { offsetM, ...turn } = closeTurn ?? { ...DEFAULT_STEP_END, maneuver: "continue" as const, name, offsetM: 0 };
  const exitM = offsetM + turn.roundaboutLengthM;
  const departureDeg = line.getDirectionDeg(exitM, exitM + DIRECTION_SAMPLE_M);
  const maneuverBearingDeg = normalizeSignedAngleDeg(departureDeg - offPathBearingDeg);
  return {
    ...turn,
    index: 0,
    offsetM: 0,
    elapsedMs: 0,
    maneuver: LANDMARK_MANEUVERS.includes(turn.maneuver) ? turn.maneuver : classifyTurn(maneuverBearingDeg),
    maneuverBearingDeg,
    roundaboutLengthM: turn.maneuver === "roundabout" ? exitM : 0,
    isOffPath: true,
  };
}

function describeStartTurn({ index, offsetM, elapsedMs, ...description }: StepEnd): RouteWithoutText["startTurn"] {
  return { ...description, distanceM: offsetM };
}

function describeTurns(rawRoute: RawRoute, line: MeasuredLine, endM: number): StepEnd[] {
  const maneuvers = condenseManeuvers(rawRoute, line, endM);
  return maneuvers.map(({ maneuver, name, exitNumber, startIndex, endIndex, elapsedMs, turnDeg }) => ({
    index: startIndex,
    offsetM: line.getOffsetM(startIndex),
    elapsedMs,
    maneuver,
    maneuverBearingDeg: turnDeg,
    name,
    exitNumber,
    roundaboutLengthM: maneuver === "roundabout" ? line.getOffsetM(endIndex) - line.getOffsetM(startIndex) : 0,
    isOffPath: false,
  }));
}

function describeLeave({ polyline, durationMs }: RawRoute, line: MeasuredLine, offPathBearingDeg: number): StepEnd {
  const approachDeg = line.getDirectionDeg(line.totalM - DIRECTION_SAMPLE_M, line.totalM);
  const maneuverBearingDeg = normalizeSignedAngleDeg(offPathBearingDeg - approachDeg);
  const pathEnd = { index: polyline.length - 1, offsetM: line.totalM, elapsedMs: durationMs };
  return { ...DEFAULT_STEP_END, ...pathEnd, maneuver: "leavePath", maneuverBearingDeg };
}

/** Condenses `rawRoute` into steps, and adds an off-path leg at each end that it does not reach. */
export function assembleRoute(rawRoute: RawRoute, from: Coordinates, to: Coordinates): RouteWithoutText {
  const line = measureLine(rawRoute.polyline);
  const lastIndex = rawRoute.polyline.length - 1;
  const [pathStart = from, pathEnd = to] = [rawRoute.polyline[0], rawRoute.polyline[lastIndex]];

  const startGapM = getDistanceM(from, pathStart);
  const endGapM = getDistanceM(pathEnd, to);
  const hasStartLeg = startGapM >= MIN_START_LEG_M;
  if (hasStartLeg && getDistanceM(from, to) <= startGapM + endGapM) {
    // Walking straight there means less walking off-path than going to the nearest way and leaving it again.
    return assembleRoute(
      { polyline: [from], startName: null, maneuvers: [], durationMs: 0, hardestGrade: null },
      from,
      to,
    );
  }

  const hasEndLeg = endGapM >= MIN_LEG_M;
  const hasEndSegment = endGapM >= MIN_SEGMENT_M;
  const hasMappedLeg = line.totalM >= MIN_LEG_M;
  const startLegM = hasStartLeg ? startGapM : 0;
  const endLegM = hasEndSegment ? endGapM : 0;
  const polyline = [...(hasStartLeg ? [from] : []), ...rawRoute.polyline, ...(hasEndSegment ? [to] : [])];

  const startName = findStartName(rawRoute, line);
  const stepEnds = describeTurns(rawRoute, line, hasEndLeg ? line.totalM : line.totalM + endLegM);
  const closeTurn = stepEnds[0] && stepEnds[0].offsetM < MIN_LEG_M ? stepEnds.shift() : undefined;
  if (hasMappedLeg && hasStartLeg) {
    stepEnds.unshift(describeJoin(line, getBearingDeg(from, pathStart), startName, closeTurn));
  }
  if (hasMappedLeg && hasEndLeg) stepEnds.push(describeLeave(rawRoute, line, getBearingDeg(pathEnd, to)));
  stepEnds.push({
    ...DEFAULT_STEP_END,
    index: hasEndSegment ? lastIndex + 1 : lastIndex,
    offsetM: line.totalM + endLegM,
    elapsedMs: rawRoute.durationMs + getOffPathTimeMs(endLegM),
    maneuver: "arrive",
    isOffPath: hasEndLeg || (hasStartLeg && !hasMappedLeg),
  });

  const routeStart = { offsetM: -startLegM, elapsedMs: -getOffPathTimeMs(startLegM) };
  const steps = stepEnds.map((stepEnd, stepIndex) => {
    const { index, offsetM, elapsedMs, ...description } = stepEnd;
    const stepStart = stepEnds[stepIndex - 1] ?? routeStart;
    const endIndex = hasStartLeg ? index + 1 : index;
    const { lat: endLat, lon: endLon } = polyline[endIndex] ?? to;
    const distanceM = offsetM - stepStart.offsetM;
    const durationMs = elapsedMs - stepStart.elapsedMs;
    return { ...description, distanceM, durationMs, endIndex, endLat, endLon };
  });

  return {
    steps,
    polyline,
    totalM: startLegM + line.totalM + endLegM,
    endGapM: endLegM,
    durationMs: Math.round(rawRoute.durationMs + getOffPathTimeMs(startLegM + endLegM)),
    startName,
    startTurn: closeTurn && !hasStartLeg ? describeStartTurn(closeTurn) : null,
    hardestGrade: rawRoute.hardestGrade,
  };
}

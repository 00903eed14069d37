import { normalizeSignedAngleDeg } from "@/domain/geo/angles";
import { type Coordinates, getBearingDeg, getDistanceM } from "@/domain/geo/coordinates";
import { KMH_PER_MPS } from "@/domain/units/units";
import type { RawRoute } from "../raw-route";
import type { Route, Step } from "../route";
import { classifyTurn, DIRECTION_SAMPLE_M } from "./classify-turn";
import { condenseManeuvers, MIN_LEG_M } from "./condense-maneuvers";
import { type MeasuredLine, measureLine } from "./measured-line";

/** Below the 40 m at which guidance reports off route, and above the gap between a door and its street. */
const MIN_OFF_PATH_LEG_M = 30;
const OFF_PATH_SPEED_MPS = 3 / KMH_PER_MPS;

/** A destination closer than this to the last point adds no segment, whose direction would be arbitrary. */
const MIN_SEGMENT_M = 1;

export type StepWithoutText = Omit<Step, "instruction">;
type RouteWithoutText = Omit<Route, "steps" | "fetchedAt"> & { steps: StepWithoutText[] };

/** The end of a step, located on the raw polyline. */
interface StepEnd extends Pick<Step, "maneuver" | "name" | "exitNumber" | "maneuverBearingDeg" | "isOffPath"> {
  index: number;
  offsetM: number;
  elapsedMs: number;
}

const DEFAULT_STEP_END = { name: null, exitNumber: null, maneuverBearingDeg: 0, isOffPath: false };

const getOffPathTimeMs = (lengthM: number) => (lengthM / OFF_PATH_SPEED_MPS) * 1000;

function describeJoin(line: MeasuredLine, offPathBearingDeg: number, name: string | null): StepEnd {
  const maneuverBearingDeg = normalizeSignedAngleDeg(line.getDirectionDeg(0, DIRECTION_SAMPLE_M) - offPathBearingDeg);
  const maneuver = classifyTurn(maneuverBearingDeg);
  return {
    ...DEFAULT_STEP_END,
    index: 0,
    offsetM: 0,
    elapsedMs: 0,
    maneuver,
    maneuverBearingDeg,
    name,
    isOffPath: true,
  };
}

function describeTurns(rawRoute: RawRoute, line: MeasuredLine): StepEnd[] {
  return condenseManeuvers(rawRoute, line).map(({ maneuver, name, exitNumber, startIndex, elapsedMs, turnDeg }) => ({
    index: startIndex,
    offsetM: line.getOffsetM(startIndex),
    elapsedMs,
    maneuver,
    maneuverBearingDeg: turnDeg,
    name,
    exitNumber,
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
  const hasStartLeg = startGapM >= MIN_OFF_PATH_LEG_M;
  if (hasStartLeg && getDistanceM(from, to) <= startGapM + endGapM) {
    // Walking straight there means less walking off-path than going to the nearest way and leaving it again.
    return assembleRoute(
      { polyline: [from], startName: null, maneuvers: [], durationMs: 0, hardestGrade: null },
      from,
      to,
    );
  }

  const hasEndLeg = endGapM >= MIN_OFF_PATH_LEG_M;
  const hasEndSegment = endGapM >= MIN_SEGMENT_M;
  const hasMappedLeg = line.totalM >= MIN_LEG_M;
  const startLegM = hasStartLeg ? startGapM : 0;
  const endLegM = hasEndSegment ? endGapM : 0;
  const polyline = [...(hasStartLeg ? [from] : []), ...rawRoute.polyline, ...(hasEndSegment ? [to] : [])];

  const stepEnds = describeTurns(rawRoute, line);
  if (hasMappedLeg && hasStartLeg) {
    stepEnds.unshift(describeJoin(line, getBearingDeg(from, pathStart), rawRoute.startName));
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
    const { index, offsetM, elapsedMs, maneuver, name, exitNumber, maneuverBearingDeg, isOffPath } = stepEnd;
    const stepStart = stepEnds[stepIndex - 1] ?? routeStart;
    const endIndex = hasStartLeg ? index + 1 : index;
    const { lat: endLat, lon: endLon } = polyline[endIndex] ?? to;
    const distanceM = offsetM - stepStart.offsetM;
    const durationMs = elapsedMs - stepStart.elapsedMs;
    return {
      maneuver,
      name,
      exitNumber,
      maneuverBearingDeg,
      isOffPath,
      distanceM,
      durationMs,
      endIndex,
      endLat,
      endLon,
    };
  });

  return {
    steps,
    polyline,
    totalM: startLegM + line.totalM + endLegM,
    durationMs: Math.round(rawRoute.durationMs + getOffPathTimeMs(startLegM + endLegM)),
    startName: rawRoute.startName,
    hardestGrade: rawRoute.hardestGrade,
  };
}
